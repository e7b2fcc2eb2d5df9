import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../hooks/AppContext";
import { useAction } from "../../../hooks/useAction";
import { useAppStatus } from "../../../hooks/useAppStatus";
import { useOpenItem } from "../../../hooks/useOpenItem";
import { useDownloadedKeys, useDownloadUsage } from "../../../hooks/usePlayback";
import { formatBytes, formatQuantity } from "../../../utils/formatNumber";
import { AppText } from "../../common/AppText";
import { Card } from "../../common/Card";
import { ConfirmationDialog } from "../../common/ConfirmationDialog";
import { DetailHeader } from "../../common/DetailHeader";
import { EmptyState } from "../../common/EmptyState";
import { IconTile } from "../../common/IconTile";
import { Pill } from "../../common/Pill";
import { Screen } from "../../common/Screen";
import { SectionHeader } from "../../common/SectionHeader";
import { EpisodeMenu } from "../EpisodeMenu";
import { EpisodeSkeleton } from "../EpisodeSkeleton";
import { DownloadRow } from "./DownloadRow";
import { DownloadSettings } from "./DownloadSettings";

const CONTENT_STYLE = { paddingBottom: SPACING.lg };

const StorageCard = () => {
    const { episodeCount, byteCount } = useDownloadUsage();

    return (
        <Card accessible className="flex-row items-center gap-4 p-4">
            <IconTile icon="download-outline" size={48} isRound />
            <View className="flex-1">
                <AppText variant="headline">{formatBytes(byteCount)}</AppText>
                <AppText variant="secondary" color="textMuted">
                    {formatQuantity(episodeCount, "episode")} on this device
                </AppText>
            </View>
        </Card>
    );
};

export const DownloadsScreen = () => {
    const router = useRouter();
    const { downloads } = useServices();
    const runAction = useAction();
    const openItem = useOpenItem();
    const itemKeys = useDownloadedKeys();
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);
    const [menuItemKey, setMenuItemKey] = useState(null);
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const hasDownloads = itemKeys.length > 0;

    const listHeader = (
        <View className="gap-4 px-4 pt-2">
            {hasDownloads && <StorageCard />}
            <DownloadSettings />
            {hasDownloads && (
                <SectionHeader
                    title="Episodes"
                    action={<Pill label="Delete all" onPress={() => setIsDialogVisible(true)} />}
                />
            )}
        </View>
    );
    const emptyState = (
        <EmptyState
            isInline
            icon="download-outline"
            title="No downloads"
            message="Episodes stream until you download them to listen offline."
            action={{ label: "Go to Podcasts", onPress: () => router.dismissTo("/podcasts") }}
        />
    );

    return (
        <Screen hasMiniPlayer header={<DetailHeader title="Downloads" />}>
            <FlashList
                data={areItemsLoaded ? itemKeys : []}
                keyExtractor={(itemKey) => itemKey}
                renderItem={({ item: itemKey }) => (
                    <DownloadRow itemKey={itemKey} onOpen={openItem} onOpenMenu={setMenuItemKey} />
                )}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={areItemsLoaded ? emptyState : <EpisodeSkeleton />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={CONTENT_STYLE}
            />
            <EpisodeMenu itemKey={menuItemKey} onClose={() => setMenuItemKey(null)} />
            <ConfirmationDialog
                isVisible={isDialogVisible}
                isDestructive
                title="Delete all downloads?"
                message="The episodes stay in your library, and you can still stream them."
                confirmLabel="Delete"
                onConfirm={() => runAction(downloads.removeAll)}
                onClose={() => setIsDialogVisible(false)}
            />
        </Screen>
    );
};
