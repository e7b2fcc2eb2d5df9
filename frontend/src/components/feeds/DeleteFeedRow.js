import { useState } from "react";
import { useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useToast } from "../../hooks/useToast";
import { Card } from "../common/Card";
import { ConfirmationDialog } from "../common/ConfirmationDialog";
import { Row } from "../common/Row";

export const DeleteFeedRow = ({ feed, onDeleted }) => {
    const { feedRemover } = useServices();
    const { showMessage } = useToast();
    const runAction = useAction();
    const [isConfirming, setIsConfirming] = useState(false);

    const deleteFeed = async () => {
        // The deletion takes effect in memory even when it cannot be written.
        if (await runAction(() => feedRemover.deleteFeed(feed.id))) showMessage(`Deleted ${feed.title}`);
        onDeleted();
    };

    return (
        <Card>
            <Row icon="trash-outline" title="Delete feed" isDestructive onPress={() => setIsConfirming(true)} />
            <ConfirmationDialog
                isVisible={isConfirming}
                isDestructive
                title={`Delete ${feed.title}?`}
                message="Its unsaved items, queue entries, downloads and password are removed. Items you saved stay in Saved."
                confirmLabel="Delete"
                onConfirm={deleteFeed}
                onClose={() => setIsConfirming(false)}
            />
        </Card>
    );
};
