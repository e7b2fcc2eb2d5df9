import { useNavigation, useRouter } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { useServices } from "../../hooks/AppContext";
import { usePendingAction } from "../../hooks/useAction";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { useFeedLookup } from "../../hooks/useFeedLookup";
import { useToast } from "../../hooks/useToast";
import { getHostname, normalizeFeedUrl, parseFeedAddress } from "../../services/feeds/feedUrl";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DetailHeader } from "../common/DetailHeader";
import { DiscardDialog } from "../common/DiscardDialog";
import { FormScreen } from "../common/FormScreen";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { AddressExamples } from "./AddressExamples";
import { AddressField } from "./AddressField";
import { AddressFieldAction } from "./AddressFieldAction";
import { CategoryPickerRow } from "./CategoryPickerRow";
import { FeedPreview } from "./FeedPreview";
import { FeedPreviewSkeleton } from "./FeedPreviewSkeleton";
import { LoginFields } from "./LoginFields";
import { LookupError } from "./LookupError";
import { getLogin } from "./sourceFields";

const NO_LOGIN = { username: "", password: "" };

export const AddFeedForm = ({ initialUrl }) => {
    const router = useRouter();
    const navigation = useNavigation();
    const { categories, library, subscriptions } = useServices();
    const { showMessage } = useToast();
    const [runAction, isSubscribing] = usePendingAction();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const { lookup, findFeed, clearLookup } = useFeedLookup();
    const form = useForm({ defaultValues: { url: initialUrl, categoryName: null, ...NO_LOGIN } });
    const [isLoginRequired, setIsLoginRequired] = useState(false);
    const [wasLoginSent, setWasLoginSent] = useState(false);
    // An address that has been refused is not worth a question, unless a login is being entered for it.
    const { leaveScreen, dialogProps } = useDiscardPrompt(form.formState.isDirty && (!lookup.error || isLoginRequired));

    const submitAddress = form.handleSubmit(async (values) => {
        const login = getLogin(values);
        Keyboard.dismiss();
        setWasLoginSent(Boolean(login));
        const { error } = await findFeed(values.url, login);
        if (error?.code === "password-required") setIsLoginRequired(true);
    });

    const clearLogin = () => {
        Object.entries(NO_LOGIN).forEach(([name, value]) => form.setValue(name, value));
        setIsLoginRequired(false);
    };

    // A login is entered for one address and must not reach the site of the next one.
    const handleAddressEdit = () => {
        clearLookup();
        clearLogin();
    };

    const replaceAddress = (text) => {
        form.setValue("url", text, { shouldValidate: text !== "" });
        form.setFocus("url");
        handleAddressEdit();
    };

    const selectChoice = ({ url }) => {
        const pageUrl = parseFeedAddress(form.getValues("url")).url;
        if (new URL(url).origin !== new URL(pageUrl).origin) clearLogin();
        form.setValue("url", url);
        submitAddress();
    };

    const subscribeToFeed = () =>
        runAction(async () => {
            const categoryName = form.getValues("categoryName");
            const categoryId = categoryName ? categories.ensureCategory(categoryName) : null;
            const feedId = await subscriptions.subscribe(lookup.download, { categoryId });
            showMessage(`Subscribed to ${library.feeds.get(feedId).title}`);
            // The user may have left while a large feed was being stored.
            if (navigation.isFocused()) leaveScreen(() => router.dismissTo("/"));
        });

    const footer = lookup.download ? (
        <Button label="Subscribe" isLoading={isSubscribing} isDisabled={isOffline} onPress={subscribeToFeed} />
    ) : (
        !lookup.choices && (
            <Button label="Find feed" isLoading={lookup.isLoading} isDisabled={isOffline} onPress={submitAddress} />
        )
    );

    return (
        <FormScreen header={<DetailHeader title="Add Feed" />} footer={footer}>
            <AddressField
                control={form.control}
                trailing={<AddressFieldAction control={form.control} onChangeText={replaceAddress} />}
                autoFocus={initialUrl === ""}
                onEdit={handleAddressEdit}
                onSubmitEditing={submitAddress}
            />
            {Object.keys(lookup).length === 0 && <AddressExamples />}
            {lookup.error && <LookupError error={lookup.error} hasLogin={wasLoginSent} />}
            {isLoginRequired && !lookup.download && !lookup.choices && (
                <LoginFields form={form} onSubmit={submitAddress} />
            )}
            {lookup.isLoading && !isLoginRequired && <FeedPreviewSkeleton />}
            {lookup.choices && (
                <Section title="This site has several feeds. Choose one.">
                    {lookup.choices.map((choice) => (
                        <Row
                            key={choice.url}
                            title={choice.title || getHostname(choice.url)}
                            subtitle={normalizeFeedUrl(choice.url)}
                            numberOfLines={2}
                            hasChevron
                            onPress={() => selectChoice(choice)}
                        />
                    ))}
                </Section>
            )}
            {lookup.download && (
                <>
                    <FeedPreview download={lookup.download} />
                    <Card>
                        <CategoryPickerRow control={form.control} />
                    </Card>
                </>
            )}
            <DiscardDialog {...dialogProps} />
        </FormScreen>
    );
};
