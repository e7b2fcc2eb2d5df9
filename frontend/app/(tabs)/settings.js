import { Screen } from "../../src/components/common/Screen";
import { Section } from "../../src/components/common/Section";
import { TabHeader } from "../../src/components/common/TabHeader";
import { OpmlSection } from "../../src/components/settings/OpmlSection";
import { SettingsLinkRow } from "../../src/components/settings/SettingsLinkRow";
import { THEME_OPTIONS } from "../../src/constants/settings";
import { useCategories, useFilters } from "../../src/hooks/useLibrary";
import { useSetting } from "../../src/hooks/useSettings";
import { useSyncStatus } from "../../src/hooks/useSyncStatus";

const describeSync = ({ isEnabled, isPaused }) => {
    if (!isEnabled) return "Off";
    return isPaused ? "Sync paused" : "On";
};

const SettingsRoute = () => {
    const theme = useSetting("theme");
    const filters = useFilters();
    const categories = useCategories();
    const syncStatus = useSyncStatus();
    const themeLabel = THEME_OPTIONS.find((option) => option.value === theme).label;

    return (
        <Screen isScrollable header={<TabHeader title="Settings" />}>
            <Section>
                <SettingsLinkRow
                    title="Appearance"
                    value={themeLabel}
                    icon="color-palette-outline"
                    tint="pink"
                    href="/settings/appearance"
                />
                <SettingsLinkRow
                    title="Keyword Filters"
                    value={filters.length || null}
                    icon="funnel-outline"
                    tint="orange"
                    href="/settings/filters"
                />
                <SettingsLinkRow
                    title="Categories"
                    value={categories.length || null}
                    icon="folder-outline"
                    tint="amber"
                    href="/settings/categories"
                />
            </Section>
            <Section>
                <SettingsLinkRow
                    title="Sync"
                    value={describeSync(syncStatus)}
                    icon="sync-outline"
                    tint="blue"
                    href="/settings/sync"
                />
                <SettingsLinkRow title="Downloads" icon="arrow-down-circle-outline" tint="teal" href="/downloads" />
                <SettingsLinkRow title="Advanced" icon="options-outline" tint="violet" href="/settings/advanced" />
            </Section>
            <OpmlSection />
            <Section>
                <SettingsLinkRow
                    title="About Dogear"
                    icon="information-circle-outline"
                    tint="neutral"
                    href="/settings/about"
                />
            </Section>
        </Screen>
    );
};

export default SettingsRoute;
