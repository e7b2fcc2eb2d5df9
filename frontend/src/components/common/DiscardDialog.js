import { ConfirmationDialog } from "./ConfirmationDialog";

/** Asks before unsaved edits are dropped. */
export const DiscardDialog = ({ isVisible, onConfirm, onClose }) => (
    <ConfirmationDialog
        isVisible={isVisible}
        icon="create-outline"
        title="Discard changes?"
        message="Your edits haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onConfirm}
        onClose={onClose}
    />
);
