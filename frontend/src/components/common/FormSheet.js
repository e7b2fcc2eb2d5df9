import { useState } from "react";
import { DiscardDialog } from "./DiscardDialog";
import { Sheet } from "./Sheet";

/** A Sheet that asks before it is dismissed with edits. The form of `renderForm(onDirtyChange)` reports them. */
export const FormSheet = ({ renderForm, onClose, ...sheetProps }) => {
    const [isDirty, setIsDirty] = useState(false);
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    return (
        <Sheet {...sheetProps} onClose={isDirty ? () => setIsDialogVisible(true) : onClose}>
            {renderForm(setIsDirty)}
            {/* iOS presents a second modal only from inside the first. */}
            <DiscardDialog isVisible={isDialogVisible} onConfirm={onClose} onClose={() => setIsDialogVisible(false)} />
        </Sheet>
    );
};
