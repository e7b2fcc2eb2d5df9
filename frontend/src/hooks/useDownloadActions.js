import { useServices } from "./AppContext";
import { useAction } from "./useAction";
import { useDownload } from "./usePlayback";
import { useToast } from "./useToast";

/**
 * Returns `{ download, transferAction, removeAction }` for the episode `itemKey`. `transferAction` starts, pauses or
 * resumes the download; `removeAction` cancels or deletes it. Each is `{ label, icon, onPress }` or null.
 */
export const useDownloadActions = (itemKey) => {
    const { downloads } = useServices();
    const runAction = useAction();
    const { showMessage } = useToast();
    const download = useDownload(itemKey);

    const startDownload = () => runAction(() => downloads.download(itemKey));
    const startMeteredDownload = () => runAction(() => downloads.download(itemKey, { allowsMetered: true }));
    const pauseDownload = () => runAction(() => downloads.pause(itemKey));
    const cancelDownload = () => runAction(() => downloads.remove(itemKey));
    const deleteDownload = async () => {
        if (await cancelDownload())
            showMessage("Download deleted", { label: "Download again", onPress: startDownload });
    };

    if (!download) {
        const transferAction = { label: "Download", icon: "arrow-down-circle-outline", onPress: startDownload };
        return { download, transferAction, removeAction: null };
    }
    if (download.status === "done") {
        const removeAction = { label: "Delete download", icon: "trash-outline", onPress: deleteDownload };
        return { download, transferAction: null, removeAction };
    }
    const transferActionsByStatus = {
        paused: { label: "Resume download", icon: "arrow-down", onPress: startDownload },
        failed: { label: "Retry download", icon: "refresh", onPress: startDownload },
        "waiting-for-wifi": { label: "Download now", icon: "cellular", onPress: startMeteredDownload },
    };
    const pauseAction = { label: "Pause download", icon: "pause", onPress: pauseDownload };
    return {
        download,
        transferAction: transferActionsByStatus[download.status] ?? pauseAction,
        removeAction: { label: "Cancel download", icon: "close", onPress: cancelDownload },
    };
};
