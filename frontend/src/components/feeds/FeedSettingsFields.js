import { useState } from "react";
import { useController } from "react-hook-form";
import { KEEP_LIMITS, REFRESH_INTERVAL_OPTIONS } from "../../constants/settings";
import { useAdapters } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Card } from "../common/Card";
import { PickerRow } from "../common/PickerRow";
import { Section } from "../common/Section";
import { SwitchRow } from "../common/SwitchRow";
import { CategoryPickerRow } from "./CategoryPickerRow";

const KEEP_LIMIT_OPTIONS = KEEP_LIMITS.map((limit) => ({ value: limit, label: `${limit} items` }));
const KIND_OPTIONS = [
    { value: "article", label: "Articles" },
    { value: "podcast", label: "Podcast", subtitle: "Also listed in the Podcasts tab" },
];
const PERMISSION_REFUSED_MESSAGE =
    "Notifications are turned off for Dogear. Allow them in your phone's settings, then try again.";

const PickerField = ({ control, name, ...rowProps }) => {
    const { field } = useController({ control, name });
    return <PickerRow value={field.value} onChange={field.onChange} {...rowProps} />;
};

const SwitchField = ({ control, name, ...rowProps }) => {
    const { field } = useController({ control, name });
    return <SwitchRow value={field.value} onValueChange={field.onChange} {...rowProps} />;
};

const NotificationField = ({ control }) => {
    const { notifier } = useAdapters();
    const runAction = useAction();
    const { field } = useController({ control, name: "notify" });
    const [isRefused, setIsRefused] = useState(false);
    const refusalMessage = isRefused ? PERMISSION_REFUSED_MESSAGE : null;
    useAnnouncement(refusalMessage);

    const changeValue = async (isRequested) => {
        const isEnabled = isRequested && (await notifier.requestPermission());
        setIsRefused(isRequested && !isEnabled);
        field.onChange(isEnabled);
    };

    return (
        <SwitchRow
            title="Notifications"
            subtitle={refusalMessage ?? "When new items arrive"}
            value={field.value}
            onValueChange={(isRequested) => runAction(() => changeValue(isRequested))}
        />
    );
};

/** The pickers and switches of Edit Feed. */
export const FeedSettingsFields = ({ control, keepsAllEpisodes }) => (
    <>
        <Card>
            <CategoryPickerRow control={control} />
            <PickerField control={control} name="kind" title="Type" options={KIND_OPTIONS} />
            <SwitchField control={control} name="favorite" title="Favorite" subtitle="First in its category" />
            <SwitchField control={control} name="muted" title="Muted" subtitle="Left out of All Unread" />
        </Card>
        <Section
            title="Updates"
            footer={
                keepsAllEpisodes
                    ? "This show keeps all its episodes, so the keep limit doesn't apply."
                    : "Saved, queued, downloaded and partly played items are always kept."
            }
        >
            <PickerField control={control} name="refreshMinutes" title="Refresh" options={REFRESH_INTERVAL_OPTIONS} />
            <PickerField control={control} name="keepLimit" title="Keep limit" options={KEEP_LIMIT_OPTIONS} />
            <SwitchField
                control={control}
                name="fullTextFetch"
                title="Fetch full articles"
                subtitle="When the feed has only an excerpt"
            />
            <NotificationField control={control} />
        </Section>
    </>
);
