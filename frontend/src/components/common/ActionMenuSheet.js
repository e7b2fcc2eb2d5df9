import { useDeferredAction } from "../../hooks/useDeferredAction";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

/**
 * `actions` are `{ label, icon, onPress, subtitle?, isDestructive?, isDisabled? }`; falsy entries are skipped.
 * An action runs after the sheet has been hidden, so it may open another modal.
 */
export const ActionMenuSheet = ({ actions, onClose, ...sheetProps }) => {
    const { deferAction, runDeferredAction } = useDeferredAction();

    const selectAction = (action) => {
        deferAction(action);
        onClose();
    };

    return (
        <Sheet isPadded={false} onClose={onClose} onHidden={runDeferredAction} {...sheetProps}>
            {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
                <Row
                    key={label}
                    title={label}
                    hasSeparator={false}
                    onPress={() => selectAction(onPress)}
                    {...rowProps}
                />
            ))}
        </Sheet>
    );
};
