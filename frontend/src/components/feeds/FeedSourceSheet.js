import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useServices } from "../../hooks/AppContext";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useToast } from "../../hooks/useToast";
import { Button } from "../common/Button";
import { FormSheet } from "../common/FormSheet";
import { AddressField } from "./AddressField";
import { FeedNotice } from "./FeedNotice";
import { LoginFields } from "./LoginFields";
import { describeSourceError, getLogin } from "./sourceFields";

const getLoginHint = ({ lastErrorCode, hasCredentials }) => {
    if (lastErrorCode === "password-required") return undefined;
    return hasCredentials ? "Leave both empty to keep the saved password." : "Only if the feed needs one.";
};

const SourceForm = ({ feed, onClose, onDirtyChange }) => {
    const { subscriptions } = useServices();
    const { showMessage } = useToast();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const form = useForm({ defaultValues: { url: feed.url, username: "", password: "" } });
    const [failure, setFailure] = useState(null);
    const { isDirty, isSubmitting } = form.formState;
    useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

    const changeSource = async (url, login) => {
        setFailure(null);
        try {
            await subscriptions.changeFeedSource(feed.id, url, login);
            onClose();
            showMessage("Feed updated");
        } catch (error) {
            setFailure(describeSourceError(error, Boolean(login)));
        }
    };
    const submitSource = form.handleSubmit((values) => changeSource(values.url, getLogin(values)));
    const removeLogin = form.handleSubmit(({ url }) => changeSource(url, null));

    return (
        <>
            {failure && <FeedNotice {...failure} />}
            <AddressField control={form.control} onSubmitEditing={submitSource} />
            <LoginFields form={form} hint={getLoginHint(feed)} onSubmit={submitSource} />
            <Button label="Update feed" isLoading={isSubmitting} isDisabled={isOffline} onPress={submitSource} />
            {feed.hasCredentials && (
                <Button
                    label="Remove saved password"
                    variant="plain"
                    isDisabled={isOffline || isSubmitting}
                    onPress={removeLogin}
                />
            )}
        </>
    );
};

/** Changes a feed's address or login. It is separate from the other fields because saving it fetches the feed. */
export const FeedSourceSheet = ({ feed, isVisible, onClose }) => (
    <FormSheet
        isVisible={isVisible}
        title="Address and password"
        subtitle="Your articles and episodes are kept."
        onClose={onClose}
        renderForm={(onDirtyChange) => <SourceForm feed={feed} onClose={onClose} onDirtyChange={onDirtyChange} />}
    />
);
