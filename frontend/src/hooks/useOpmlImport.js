import { useState } from "react";
import { formatQuantity } from "../utils/formatNumber";
import { useServices } from "./AppContext";
import { usePendingAction } from "./useAction";
import { useToast } from "./useToast";

const describeImport = ({ addedCount, duplicateCount, invalidCount, failedCount }) =>
    [
        `Added ${formatQuantity(addedCount, "feed")}.`,
        duplicateCount > 0 && `Skipped ${duplicateCount} you already had.`,
        invalidCount > 0 && `Skipped ${invalidCount} without a valid address.`,
        failedCount > 0 && `${failedCount} couldn't refresh and will be tried again.`,
    ]
        .filter(Boolean)
        .join(" ");

/** Returns `{ importOpml, isImporting, report }`. The report is also a toast, which outlives the calling screen. */
export const useOpmlImport = () => {
    const { opmlTransfer } = useServices();
    const { showMessage } = useToast();
    const [runAction, isImporting] = usePendingAction();
    const [report, setReport] = useState(null);

    const importOpml = () =>
        runAction(async () => {
            const counts = await opmlTransfer.importOpml();
            if (!counts) return;
            setReport(describeImport(counts));
            showMessage(describeImport(counts));
        });

    return { importOpml, isImporting, report };
};
