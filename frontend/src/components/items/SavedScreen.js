import { useRouter } from "expo-router";
import { useItemList } from "../../hooks/useItemList";
import { formatQuantity } from "../../utils/formatNumber";
import { getScopeHref } from "../../utils/listScope";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { TabHeader } from "../common/TabHeader";
import { ItemList } from "./ItemList";
import { ItemListSkeleton } from "./ItemListSkeleton";

const SAVED_SCOPE = { type: "saved" };

export const SavedScreen = () => {
    const router = useRouter();
    const { items } = useItemList(SAVED_SCOPE);
    const hasItems = items?.length > 0;

    const searchButton = (
        <IconButton
            icon="search"
            variant="filled"
            iconSize={20}
            label="Search Saved"
            onPress={() => router.push(getScopeHref("/search", SAVED_SCOPE))}
        />
    );
    const emptyState = (
        <EmptyState
            isInline
            icon="bookmark-outline"
            title="Nothing saved"
            message="Swipe an item to the left, or tap the bookmark while you read, to keep it here."
            action={{ label: "Browse unread", onPress: () => router.push(getScopeHref("/items", { type: "unread" })) }}
        />
    );

    return (
        <Screen
            header={
                <TabHeader
                    title="Saved"
                    subtitle={hasItems && formatQuantity(items.length, "item")}
                    actions={hasItems && searchButton}
                />
            }
        >
            {items ? (
                <ItemList items={items} scope={SAVED_SCOPE} dayField="savedAt" emptyState={emptyState} />
            ) : (
                <ItemListSkeleton />
            )}
        </Screen>
    );
};
