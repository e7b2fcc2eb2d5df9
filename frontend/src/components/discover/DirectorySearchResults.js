import { useRouter } from "expo-router";
import { ScrollView } from "react-native";
import { useAppStatus } from "../../hooks/useAppStatus";
import { formatQuantity } from "../../utils/formatNumber";
import { EmptyState } from "../common/EmptyState";
import { DirectorySection } from "./DirectorySection";
import { searchDirectory } from "./searchDirectory";

const MAX_RESULT_COUNT = 30;

export const DirectorySearchResults = ({ query }) => {
    const router = useRouter();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const entries = searchDirectory(query);

    if (entries.length === 0) {
        return (
            <EmptyState
                icon="search-outline"
                title="No matches"
                message="It isn't in the directory, but you can add any site or podcast by its address."
                action={{ label: "Add by URL", isDisabled: isOffline, onPress: () => router.push("/add-feed") }}
            />
        );
    }
    return (
        <ScrollView
            contentContainerClassName="px-4 pb-6 pt-2"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        >
            <DirectorySection
                title={formatQuantity(entries.length, "result")}
                footer={
                    entries.length > MAX_RESULT_COUNT &&
                    `These are the first ${MAX_RESULT_COUNT}. Type more to narrow them down.`
                }
                showsKind
                entries={entries.slice(0, MAX_RESULT_COUNT)}
            />
        </ScrollView>
    );
};
