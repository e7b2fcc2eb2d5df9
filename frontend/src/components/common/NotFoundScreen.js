import { useRouter } from "expo-router";
import { DetailHeader } from "./DetailHeader";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Replaces a screen whose subject does not exist, and leads back to the Feeds tab. */
export const NotFoundScreen = ({ hasMiniPlayer, ...emptyStateProps }) => {
    const router = useRouter();

    return (
        <Screen header={<DetailHeader />} hasMiniPlayer={hasMiniPlayer}>
            <EmptyState {...emptyStateProps} action={{ label: "Go to Feeds", onPress: () => router.dismissTo("/") }} />
        </Screen>
    );
};
