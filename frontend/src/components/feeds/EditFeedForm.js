import { useNavigation, useRouter } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { useGoBack } from "../../hooks/useGoBack";
import { useCategories } from "../../hooks/useLibrary";
import { normalizeFeedUrl } from "../../services/feeds/feedUrl";
import { FIELD_RULES } from "../../services/library/fieldRules";
import { Artwork } from "../common/Artwork";
import { Button } from "../common/Button";
import { DiscardDialog } from "../common/DiscardDialog";
import { DetailHeader } from "../common/DetailHeader";
import { FormScreen } from "../common/FormScreen";
import { FormTextField } from "../common/FormTextField";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { DeleteFeedRow } from "./DeleteFeedRow";
import { getFeedChanges, getFeedFormValues } from "./feedFormValues";
import { FeedSettingsFields } from "./FeedSettingsFields";
import { FeedSourceSheet } from "./FeedSourceSheet";
import { LastErrorNotice } from "./LastErrorNotice";

export const EditFeedForm = ({ feed }) => {
    const router = useRouter();
    const navigation = useNavigation();
    const goBack = useGoBack();
    const { subscriptions } = useServices();
    const runAction = useAction();
    const categories = useCategories();
    const { control, handleSubmit, formState } = useForm({ defaultValues: getFeedFormValues(feed, categories) });
    const { dirtyFields, isDirty, isSubmitting } = formState;
    const { leaveScreen, dialogProps } = useDiscardPrompt(isDirty);
    const [isEditingSource, setIsEditingSource] = useState(false);
    const openSourceSheet = () => setIsEditingSource(true);

    const saveChanges = handleSubmit(async (values) => {
        const isSaved = await runAction(() => subscriptions.updateFeed(feed.id, getFeedChanges(values, dirtyFields)));
        if (isSaved) leaveScreen(goBack);
    });

    // Every other screen between the tabs and this one shows the deleted feed.
    const leaveDeletedFeed = () => {
        const isAboveFailingFeeds = navigation.getState().routes.at(-2)?.name === "failing-feeds";
        leaveScreen(isAboveFailingFeeds || !router.canDismiss() ? goBack : () => router.dismissAll());
    };

    return (
        <FormScreen
            header={<DetailHeader title="Edit Feed" />}
            footer={isDirty && <Button label="Save" isLoading={isSubmitting} onPress={saveChanges} />}
        >
            {feed.lastError && <LastErrorNotice feed={feed} onEditSource={openSourceSheet} />}
            <FormTextField
                control={control}
                name="title"
                rules={{ validate: FIELD_RULES.feedTitle }}
                label="Title"
                enterKeyHint="done"
                trailing={<Artwork url={feed.iconUrl} title={feed.title} size={32} className="mr-1.5" />}
            />
            <FeedSettingsFields control={control} keepsAllEpisodes={feed.keepAllEpisodes} />
            <Section title="Source">
                <Row
                    title="Address and password"
                    subtitle={normalizeFeedUrl(feed.url)}
                    accessory={feed.hasCredentials && <Icon name="lock-closed" size={16} color="textMuted" />}
                    numberOfLines={2}
                    hasChevron
                    onPress={openSourceSheet}
                />
            </Section>
            <DeleteFeedRow feed={feed} onDeleted={leaveDeletedFeed} />
            <FeedSourceSheet feed={feed} isVisible={isEditingSource} onClose={() => setIsEditingSource(false)} />
            <DiscardDialog {...dialogProps} />
        </FormScreen>
    );
};
