import { useLocalSearchParams, useRouter } from "expo-router";

import { JoinSyncScreen } from "../src/components/sync/JoinSyncScreen";

/** A parameter that a link repeats arrives as an array. */
const getText = (parameter) => (typeof parameter === "string" ? parameter : undefined);

const JoinSyncRoute = () => {
    const router = useRouter();
    const { key, server } = useLocalSearchParams();

    return (
        <JoinSyncScreen
            key={`${key} ${server}`}
            initialKey={getText(key)}
            initialServerAddress={getText(server)}
            onJoined={() => router.dismissTo("/settings/sync")}
        />
    );
};

export default JoinSyncRoute;
