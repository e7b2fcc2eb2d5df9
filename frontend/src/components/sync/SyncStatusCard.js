import { View } from "react-native";

import { useServices } from "../../hooks/AppContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useSyncDetails } from "../../hooks/useSyncStatus";
import { formatQuantity } from "../../utils/formatNumber";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { ProgressBar } from "../common/ProgressBar";
import { describeSyncStatus } from "./describeSyncStatus";

export const SyncStatusCard = () => {
    const { sync } = useServices();
    const details = useSyncDetails();
    const isLargeText = useIsLargeText();
    const { isEnabled, isPaused, isSyncing, progress, skippedRecordCount } = details;
    const { icon, tint, title, detail } = describeSyncStatus(details, useCurrentTime());
    useAnnouncement(isPaused ? title : null);

    return (
        <Card className="gap-4 p-4">
            <View className="flex-row items-center gap-4">
                {!isLargeText && <IconTile icon={icon} tint={tint} size={52} isRound />}
                <View className="flex-1 gap-0.5">
                    <AppText role="heading" aria-level={2} variant="heading">
                        {title}
                    </AppText>
                    <AppText variant="secondary" color="textMuted">
                        {detail}
                    </AppText>
                </View>
            </View>
            {Boolean(progress?.totalCount) && (
                <ProgressBar label="Sync progress" progress={progress.completedCount / progress.totalCount} />
            )}
            {skippedRecordCount > 0 && (
                <Banner
                    tone="warning"
                    message={`${formatQuantity(skippedRecordCount, "change")} couldn't be synced.`}
                />
            )}
            {isEnabled && (
                <Button
                    label={isPaused ? "Try again" : "Sync now"}
                    icon="sync-outline"
                    variant={isPaused ? "primary" : "tinted"}
                    isLoading={isSyncing}
                    onPress={sync.syncNow}
                />
            )}
        </Card>
    );
};
