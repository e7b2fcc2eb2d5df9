import { useEffect } from "react";

import { DetailHeader } from "../../src/components/common/DetailHeader";
import { Screen } from "../../src/components/common/Screen";
import { Skeleton, SkeletonGroup } from "../../src/components/common/Skeleton";
import { JoinSyncScreen } from "../../src/components/sync/JoinSyncScreen";
import { SyncControls } from "../../src/components/sync/SyncControls";
import { SyncSetup } from "../../src/components/sync/SyncSetup";
import { useServices } from "../../src/hooks/AppContext";
import { useAction } from "../../src/hooks/useAction";
import { useSyncDetails } from "../../src/hooks/useSyncStatus";

const SyncRoute = () => {
    const { sync } = useServices();
    const { isEnabled, syncKey } = useSyncDetails();
    const runAction = useAction();

    useEffect(() => {
        runAction(sync.loadSyncKey);
    }, [runAction, sync]);

    // A phone that was restored from a backup has its settings but not its key.
    if (isEnabled && syncKey === null) return <JoinSyncScreen />;

    return (
        <Screen isScrollable hasMiniPlayer header={<DetailHeader title="Sync" />}>
            {syncKey === undefined && (
                <SkeletonGroup label="Loading sync settings">
                    <Skeleton className="h-36 w-full" />
                </SkeletonGroup>
            )}
            {syncKey === null && <SyncSetup />}
            {Boolean(syncKey) && <SyncControls />}
        </Screen>
    );
};

export default SyncRoute;
