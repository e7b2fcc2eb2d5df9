import { useRouter } from "expo-router";
import { useState } from "react";

import { useServices } from "../../hooks/AppContext";
import { usePendingAction } from "../../hooks/useAction";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useSyncDetails } from "../../hooks/useSyncStatus";
import { Banner } from "../common/Banner";
import { EmptyState } from "../common/EmptyState";
import { Section } from "../common/Section";
import { TextPromptSheet } from "../common/TextPromptSheet";
import { ServerAddressRow } from "./ServerAddressRow";
import { SERVER_FIELD_PROPS } from "./serverField";

/** The Sync screen of a device that has no key. */
export const SyncSetup = () => {
    const router = useRouter();
    const { sync } = useServices();
    const { serverUrl, wasDataDeleted } = useSyncDetails();
    const [runAction, isCreating] = usePendingAction();
    const { deferAction, runDeferredAction } = useDeferredAction();
    const [isAskingForServer, setIsAskingForServer] = useState(false);

    const createDataSet = () => runAction(sync.createDataSet);

    const submitServerAddress = async (serverAddress) => {
        await sync.setServerAddress(serverAddress);
        deferAction(createDataSet);
    };

    return (
        <>
            {wasDataDeleted && (
                <Banner message="Sync was turned off because its data was deleted from the server. Your library is still on this device." />
            )}
            <EmptyState
                isInline
                icon="sync-outline"
                title="One library, every device"
                message="Keep your feeds, saved articles and listening in step, with no account. A key links your devices, and only they can read your data."
                action={{
                    label: "Create a sync key",
                    isLoading: isCreating,
                    onPress: serverUrl ? createDataSet : () => setIsAskingForServer(true),
                }}
                secondaryAction={{ label: "I have a key", onPress: () => router.push("/join-sync") }}
            />
            <Section footer="The server only ever sees encrypted data.">
                <ServerAddressRow />
            </Section>
            <TextPromptSheet
                isVisible={isAskingForServer}
                title="Choose a sync server"
                hint="Enter the address of a Dogear sync server that you or someone you know runs."
                submitLabel="Continue"
                onSubmit={submitServerAddress}
                onClose={() => setIsAskingForServer(false)}
                onHidden={runDeferredAction}
                {...SERVER_FIELD_PROPS}
            />
        </>
    );
};
