import { useState } from "react";

import { useServices } from "../../hooks/AppContext";
import { useSyncDetails } from "../../hooks/useSyncStatus";
import { Row } from "../common/Row";
import { TextPromptSheet } from "../common/TextPromptSheet";
import { formatServerUrl, SERVER_FIELD_PROPS } from "./serverField";

export const ServerAddressRow = () => {
    const { sync } = useServices();
    const { serverUrl, syncKey } = useSyncDetails();
    const [isEditing, setIsEditing] = useState(false);

    return (
        <>
            <Row
                icon="server-outline"
                title="Server address"
                subtitle={formatServerUrl(serverUrl) || "Not set"}
                hasChevron
                onPress={() => setIsEditing(true)}
            />
            <TextPromptSheet
                isVisible={isEditing}
                title="Sync server"
                hint={
                    syncKey
                        ? "Your library is uploaded to the new server. Change the address on your other devices too."
                        : "Use the same address on each of your devices."
                }
                initialValue={serverUrl}
                onSubmit={sync.setServerAddress}
                onClose={() => setIsEditing(false)}
                {...SERVER_FIELD_PROPS}
            />
        </>
    );
};
