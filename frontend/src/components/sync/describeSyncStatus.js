import { formatRelativeTime } from "../../utils/formatDate";
import { formatCount, formatQuantity } from "../../utils/formatNumber";
import { getErrorMessage } from "../../utils/getErrorMessage";

const describeProgress = ({ direction, completedCount, totalCount }) =>
    direction === "push"
        ? `Sent ${formatCount(completedCount)} of ${formatQuantity(totalCount, "change")}`
        : `Received ${formatQuantity(completedCount, "change")}`;

/** Returns the `{ icon, tint, title, detail }` that the status card shows for the sync store's state. */
export const describeSyncStatus = ({ isEnabled, isSyncing, error, progress, lastSyncAt }, now) => {
    const lastSyncText = lastSyncAt === null ? "Not synced yet" : `Last synced ${formatRelativeTime(lastSyncAt, now)}`;
    if (!isEnabled)
        return { icon: "cloud-offline-outline", tint: "neutral", title: "Sync is off", detail: lastSyncText };
    if (error && !progress) {
        const cause = error.code === "offline" ? "You're offline." : getErrorMessage(error);
        const detail = `${cause} Your changes are kept on this device. ${lastSyncText}.`;
        return { icon: "cloud-offline-outline", tint: "warning", title: "Sync paused", detail };
    }
    if (isSyncing || lastSyncAt === null) {
        const detail = progress ? describeProgress(progress) : lastSyncText;
        return { icon: "sync-outline", tint: "accent", title: "Syncing…", detail };
    }
    return { icon: "cloud-done-outline", tint: "green", title: "Sync is on", detail: lastSyncText };
};
