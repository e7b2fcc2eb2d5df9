import { useRouter } from "expo-router";

import { JoinSyncScreen } from "../src/components/sync/JoinSyncScreen";
import { useTextParameter } from "../src/hooks/useTextParameter";

const JoinSyncRoute = () => {
    const router = useRouter();
    const key = useTextParameter("key");
    const server = useTextParameter("server");

    return (
        <JoinSyncScreen
            key={`${key} ${server}`}
            initialKey={key}
            initialServerAddress={server}
            onJoined={() => router.dismissTo("/settings/sync")}
        />
    );
};

export default JoinSyncRoute;
