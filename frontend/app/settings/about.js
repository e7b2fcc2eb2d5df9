import { Image, View } from "react-native";
import { AppText } from "../../src/components/common/AppText";
import { DetailHeader } from "../../src/components/common/DetailHeader";
import { Screen } from "../../src/components/common/Screen";
import { Section } from "../../src/components/common/Section";
import { PrivacySection } from "../../src/components/settings/PrivacySection";
import { SettingsLinkRow } from "../../src/components/settings/SettingsLinkRow";
import { useAdapters } from "../../src/hooks/AppContext";

const ICON_STYLE = { width: 72, height: 72 };

const AboutRoute = () => {
    const { config } = useAdapters();

    return (
        <Screen isScrollable hasMiniPlayer header={<DetailHeader title="About" />}>
            <View className="items-center">
                <Image source={require("../../assets/images/splash-icon.png")} alt="" aria-hidden style={ICON_STYLE} />
                <AppText variant="headline" className="mt-3">
                    Dogear
                </AppText>
                <AppText variant="secondary" color="textMuted">
                    Version {config.appVersion}
                </AppText>
            </View>
            <PrivacySection />
            <Section>
                <SettingsLinkRow
                    title="Licenses"
                    icon="document-text-outline"
                    tint="neutral"
                    href="/settings/licenses"
                />
            </Section>
        </Screen>
    );
};

export default AboutRoute;
