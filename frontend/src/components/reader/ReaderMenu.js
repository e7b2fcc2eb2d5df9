import { useState } from "react";
import { useStore } from "zustand";
import { useAdapters, useServices } from "../../hooks/AppContext";
import { useAction, usePendingAction } from "../../hooks/useAction";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useToast } from "../../hooks/useToast";
import { canFetchFullText } from "../../services/content/createFullText";
import { getArticleTitle } from "../../services/reader/renderArticle";
import { ActionMenuSheet } from "../common/ActionMenuSheet";
import { IconButton } from "../common/IconButton";

/** The toolbar's last button and its menu of further actions on the article in view. */
export const ReaderMenu = ({ session }) => {
    const { sharing } = useAdapters();
    const { articleRenderer } = useServices();
    const { showMessage } = useToast();
    const runAction = useAction();
    const [runPendingAction, isPending] = usePendingAction();
    const [isVisible, setIsVisible] = useState(false);
    const isOnline = useAppStatus((status) => status.isOnline);
    const { item, isShowingFullText, isKeptUnread } = useStore(session.store);
    const needsConnection = !isOnline && item.fullFile === null;

    const showFullText = async () => {
        if (!(await session.showFullText())) showMessage("The feed already has the full text");
    };
    const toggleUnread = async () => {
        await session.setKeptUnread(!isKeptUnread);
        showMessage(isKeptUnread ? "Marked as read" : "Marked as unread");
    };
    const shareFile = async () =>
        sharing.shareFile(await articleRenderer.buildFile(item, { prefersFeedText: !isShowingFullText }));

    const actions = [
        isShowingFullText && {
            label: "Show feed text",
            icon: "reader-outline",
            onPress: () => runAction(session.showFeedText),
        },
        !isShowingFullText &&
            canFetchFullText(item) && {
                label: "Load full article",
                subtitle: needsConnection ? "Unavailable offline" : undefined,
                icon: "newspaper-outline",
                isDisabled: needsConnection,
                onPress: () => runPendingAction(showFullText),
            },
        {
            label: isKeptUnread ? "Mark as read" : "Mark as unread",
            icon: isKeptUnread ? "mail-open-outline" : "mail-unread-outline",
            onPress: () => runAction(toggleUnread),
        },
        { label: "Share as file", icon: "document-outline", onPress: () => runAction(shareFile) },
    ];

    return (
        <>
            <IconButton
                icon="ellipsis-horizontal"
                color="onInverse"
                label="More actions"
                isLoading={isPending}
                onPress={() => setIsVisible(true)}
            />
            <ActionMenuSheet
                title={getArticleTitle(item)}
                actions={actions}
                isVisible={isVisible}
                onClose={() => setIsVisible(false)}
            />
        </>
    );
};
