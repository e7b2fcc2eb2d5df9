import { useRouter } from "expo-router";
import { useState } from "react";

import { useServices } from "../../hooks/AppContext";
import { useAction, usePendingAction } from "../../hooks/useAction";
import { useSyncDetails } from "../../hooks/useSyncStatus";
import { useToast } from "../../hooks/useToast";
import { ConfirmationDialog } from "../common/ConfirmationDialog";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Spinner } from "../common/Spinner";
import { SwitchRow } from "../common/SwitchRow";
import { ServerAddressRow } from "./ServerAddressRow";
import { formatServerUrl } from "./serverField";
import { SyncKeySheet } from "./SyncKeySheet";
import { SyncStatusCard } from "./SyncStatusCard";

/** The Sync screen of a device that has a key. */
export const SyncControls = () => {
    const router = useRouter();
    const { sync } = useServices();
    const { isEnabled, syncKey, serverUrl } = useSyncDetails();
    const { showMessage } = useToast();
    const runAction = useAction();
    const [runDeletion, isDeleting] = usePendingAction();
    const [visibleModal, setVisibleModal] = useState(null);
    const closeModal = () => setVisibleModal(null);

    const deleteData = async () => {
        if (await runDeletion(sync.deleteDataSet)) showMessage("Your data was deleted from the server");
    };

    return (
        <>
            <SyncStatusCard />
            <Section footer="Feeds, categories, filters, saved articles, read states, playback positions and the queue are synced. Feed passwords stay on each device.">
                <SwitchRow
                    icon="sync-outline"
                    title="Sync this device"
                    value={isEnabled}
                    onValueChange={(value) => runAction(() => sync.setEnabled(value))}
                />
                <Row
                    icon="qr-code-outline"
                    title="Add a device"
                    subtitle="Show your sync key"
                    hasChevron
                    onPress={() => setVisibleModal("key")}
                />
            </Section>
            <Section title="Advanced">
                <ServerAddressRow />
                <Row
                    icon="key-outline"
                    title="Join with another key"
                    hasChevron
                    onPress={() => router.push("/join-sync")}
                />
                <Row
                    icon="trash-outline"
                    title="Delete data on the server"
                    isDestructive
                    isDisabled={isDeleting}
                    accessory={isDeleting && <Spinner />}
                    onPress={() => setVisibleModal("delete")}
                />
            </Section>
            <SyncKeySheet
                isVisible={visibleModal === "key"}
                syncKey={syncKey}
                serverUrl={serverUrl}
                onClose={closeModal}
            />
            <ConfirmationDialog
                isVisible={visibleModal === "delete"}
                title="Delete data on the server?"
                message={`Your data is removed from ${formatServerUrl(serverUrl)} and this key stops working. Each device keeps its library and turns sync off.`}
                confirmLabel="Delete"
                isDestructive
                onConfirm={deleteData}
                onClose={closeModal}
            />
        </>
    );
};
