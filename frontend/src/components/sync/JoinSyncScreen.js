import { useState } from "react";
import { useForm } from "react-hook-form";

import { useAdapters, useServices } from "../../hooks/AppContext";
import { useAction, usePendingAction } from "../../hooks/useAction";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { useSyncDetails } from "../../hooks/useSyncStatus";
import { parseServerUrl } from "../../services/sync/parseServerUrl";
import { parseSyncKey } from "../../services/sync/syncKey";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ConfirmationDialog } from "../common/ConfirmationDialog";
import { DetailHeader } from "../common/DetailHeader";
import { DiscardDialog } from "../common/DiscardDialog";
import { FormScreen } from "../common/FormScreen";
import { FormTextField } from "../common/FormTextField";
import { IconButton } from "../common/IconButton";
import { formatServerUrl, SERVER_FIELD_PROPS } from "./serverField";

const KEY_ERROR_CODES = ["sync-key-unknown", "sync-deleted"];

/** Returns a react-hook-form `validate` function that shows the error which `parseText` throws. */
const createValidator = (parseText) => (text) => {
    try {
        parseText(text);
        return true;
    } catch (error) {
        return getErrorMessage(error);
    }
};

/** Asks for a key and a server, and joins after a confirmation that names the server. A join link prefills both. */
export const JoinSyncScreen = ({ initialKey = "", initialServerAddress, onJoined }) => {
    const { clipboard, config } = useAdapters();
    const { sync } = useServices();
    const { isEnabled, serverUrl, syncKey } = useSyncDetails();
    const runAction = useAction();
    const [runJoin, isJoining] = usePendingAction();
    const [submittedFields, setSubmittedFields] = useState(null);
    const { control, handleSubmit, setError, setValue, formState } = useForm({
        defaultValues: { keyText: initialKey, serverAddress: initialServerAddress ?? serverUrl },
    });
    const { dialogProps, leaveScreen } = useDiscardPrompt(formState.isDirty);
    const isKeyMissing = isEnabled && syncKey === null;

    const askToJoin = handleSubmit(({ keyText, serverAddress }) =>
        setSubmittedFields({ keyText, serverAddress: parseServerUrl(serverAddress, config) }),
    );

    const joinDataSet = async () => {
        try {
            await sync.joinDataSet(submittedFields);
            if (onJoined) leaveScreen(onJoined);
        } catch (error) {
            if (!error.code?.startsWith("sync-")) throw error;
            const fieldName = KEY_ERROR_CODES.includes(error.code) ? "keyText" : "serverAddress";
            setError(fieldName, { message: getErrorMessage(error) });
        }
    };

    const pasteKey = async () => setValue("keyText", (await clipboard.getText()).trim(), { shouldValidate: true });

    const consequence = syncKey ? " This device stops using its current key." : "";

    return (
        <FormScreen
            header={<DetailHeader title="Join Sync" />}
            footer={<Button label="Join" isLoading={isJoining} onPress={askToJoin} />}
        >
            {isKeyMissing && (
                <Banner
                    tone="warning"
                    message={getErrorMessage({ code: "sync-key-missing" })}
                    action={{ label: "Turn off", onPress: () => runAction(() => sync.setEnabled(false)) }}
                />
            )}
            <AppText color="textSecondary">
                On a device that already syncs, open Settings › Sync › Add a device to see your key.
            </AppText>
            <FormTextField
                control={control}
                name="keyText"
                label="Sync key"
                placeholder="32 letters and digits"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                multiline
                submitBehavior="blurAndSubmit"
                enterKeyHint="done"
                rules={{ required: "Enter your sync key.", validate: createValidator(parseSyncKey) }}
                trailing={<IconButton icon="clipboard-outline" label="Paste key" onPress={() => runAction(pasteKey)} />}
            />
            <FormTextField
                control={control}
                name="serverAddress"
                {...SERVER_FIELD_PROPS}
                rules={{
                    ...SERVER_FIELD_PROPS.rules,
                    validate: createValidator((text) => parseServerUrl(text, config)),
                }}
                hint="The same address as on your other device."
                enterKeyHint="go"
                onSubmitEditing={askToJoin}
            />
            <ConfirmationDialog
                isVisible={submittedFields !== null}
                icon="sync-outline"
                title="Join this sync?"
                message={`This device's library is merged with the one on ${formatServerUrl(submittedFields?.serverAddress ?? "")}. Anyone with the key can then see it, so only use a key that is yours.${consequence}`}
                confirmLabel="Join and merge"
                onConfirm={() => runJoin(joinDataSet)}
                onClose={() => setSubmittedFields(null)}
            />
            <DiscardDialog {...dialogProps} />
        </FormScreen>
    );
};
