import { useRouter } from "expo-router";
import { ScrollView, View } from "react-native";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useOpmlImport } from "../../hooks/useOpmlImport";
import { AppText } from "../common/AppText";
import { EmptyState } from "../common/EmptyState";
import { Touchable } from "../common/Touchable";

const TextButton = ({ label, onPress }) => (
    <Touchable className="min-h-touch justify-center px-4" onPress={onPress}>
        <AppText variant="secondary" weight="medium" color="textMuted" className="text-center">
            {label}
        </AppText>
    </Touchable>
);

export const NoFeedsState = () => {
    const router = useRouter();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const { importOpml } = useOpmlImport();

    return (
        <ScrollView contentContainerClassName="grow justify-center pb-4" alwaysBounceVertical={false}>
            <EmptyState
                isInline
                icon="newspaper-outline"
                title="No feeds yet"
                message="Follow the sites and podcasts you like. Only what you choose appears here."
                action={{ label: "Discover", icon: "compass-outline", onPress: () => router.navigate("/discover") }}
                secondaryAction={{
                    label: "Add by URL",
                    icon: "link-outline",
                    isDisabled: isOffline,
                    onPress: () => router.push("/add-feed"),
                }}
            />
            <View className="-mt-5 items-center">
                <TextButton label="Import an OPML file" onPress={importOpml} />
                <TextButton label="Sync from another device" onPress={() => router.push("/join-sync")} />
            </View>
        </ScrollView>
    );
};
