import { View } from "react-native";

import { useAdapters } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useToast } from "../../hooks/useToast";
import { createJoinLink } from "../../services/sync/syncKey";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { QrCode } from "./QrCode";

const splitIntoLines = (syncKey) => syncKey.replace(/^((?:\w+-){3}\w+)-/, "$1\n");

export const SyncKeySheet = ({ isVisible, syncKey, serverUrl, onClose }) => {
    const { clipboard } = useAdapters();
    const { showMessage } = useToast();
    const runAction = useAction();

    const copyKey = async () => {
        if (await runAction(() => clipboard.setText(syncKey))) showMessage("Key copied");
    };

    return (
        <Sheet
            isVisible={isVisible}
            title="Your sync key"
            subtitle="Scan or enter it on your other device."
            footer={<Button label="Copy key" icon="copy-outline" onPress={copyKey} />}
            onClose={onClose}
        >
            <QrCode text={createJoinLink({ syncKey, serverUrl })} label="QR code of your sync key" />
            <View className="rounded-button bg-panel px-3 py-3">
                <AppText selectable variant="heading" isTabular className="text-center">
                    {splitIntoLines(syncKey)}
                </AppText>
            </View>
            <AppText variant="caption" color="textMuted" className="text-center">
                Anyone with this key can see and change your library. Keep a copy somewhere safe: it can&apos;t be
                recovered.
            </AppText>
        </Sheet>
    );
};
