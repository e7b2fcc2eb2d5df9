import { useRouter } from "expo-router";
import { DetailHeader } from "../src/components/common/DetailHeader";
import { EmptyState } from "../src/components/common/EmptyState";
import { Screen } from "../src/components/common/Screen";

const NotFoundScreen = () => {
    const router = useRouter();

    return (
        <Screen header={<DetailHeader />}>
            <EmptyState
                icon="link-outline"
                title="This link leads nowhere"
                message="It may be incomplete, or meant for a newer version of Dogear."
                action={{ label: "Go to Feeds", onPress: () => router.dismissTo("/") }}
            />
        </Screen>
    );
};

export default NotFoundScreen;
