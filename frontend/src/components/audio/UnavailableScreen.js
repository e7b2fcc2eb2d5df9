import { useRouter } from "expo-router";
import { useAppStatus } from "../../hooks/useAppStatus";
import { DetailHeader } from "../common/DetailHeader";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { EpisodeSkeleton } from "./EpisodeSkeleton";

/** Replaces the screen of a show or an episode that is still loading or has been deleted. */
export const UnavailableScreen = ({ title, message }) => {
    const router = useRouter();
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);
    const action = { label: "Go to Podcasts", onPress: () => router.dismissTo("/podcasts") };

    return (
        <Screen hasMiniPlayer header={<DetailHeader />}>
            {areItemsLoaded ? (
                <EmptyState icon="mic-off-outline" title={title} message={message} action={action} />
            ) : (
                <EpisodeSkeleton />
            )}
        </Screen>
    );
};
