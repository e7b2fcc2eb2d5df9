import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useMarkReadOnScroll } from "../../hooks/useMarkReadOnScroll";
import { useOpenItem } from "../../hooks/useOpenItem";
import { useSetting } from "../../hooks/useSettings";
import { formatDayHeading } from "../../utils/formatDate";
import { AppText } from "../common/AppText";
import { buildListRows } from "./buildListRows";
import { ItemMenuSheet } from "./ItemMenuSheet";
import { ItemRow } from "./ItemRow";

// The padding lets the last row scroll clear of a toast.
const CONTENT_STYLE = { paddingBottom: SPACING.xl * 2 };
// FlashList keeps its first visible row in position when rows are inserted. At the top of the list that is this spacer,
// so new rows come into view there, while further down they leave the visible rows unmoved.
const ANCHOR_ROW = { type: "anchor", key: "anchor" };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

const ListHeading = ({ title }) => (
    <AppText
        role="heading"
        aria-level={2}
        variant="secondary"
        weight="semibold"
        color="textMuted"
        className="pl-8 pr-4 pt-4"
    >
        {title}
    </AppText>
);

/**
 * The virtualized rows of `items`, which belong to `scope`. `dayField` names the time field for day headings.
 * `emptyState` replaces the list when there is no item and no `header`. The words of `query` are highlighted.
 */
export const ItemList = ({ items, scope, dayField, query, marksReadOnScroll, header, emptyState, refreshControl }) => {
    const listRef = useRef(null);
    const now = useCurrentTime();
    const isCompact = useSetting("compact");
    const openItem = useOpenItem();
    const [menuItemKey, setMenuItemKey] = useState(null);
    const [isScrollEnabled, setScrollEnabled] = useState(true);
    const rows = useMemo(() => [ANCHOR_ROW, ...buildListRows(items, dayField)], [items, dayField]);
    const itemKeys = useMemo(() => items.map((item) => item.key), [items]);
    const markPassedRows = useMarkReadOnScroll(listRef, rows);
    const openListedItem = useCallback((item) => openItem(item, itemKeys), [openItem, itemKeys]);
    useScrollToTop(listRef);

    const showsSource = scope.type !== "feed";
    const headingPrefix = dayField === "savedAt" ? "Saved " : "";
    const renderRow = useCallback(
        ({ item: row }) => {
            if (row.type === "anchor") return <View className="h-1" />;
            if (row.type === "heading") return <ListHeading title={headingPrefix + formatDayHeading(row.time, now)} />;
            return (
                <ItemRow
                    listedItem={row.item}
                    now={now}
                    query={query}
                    isCompact={isCompact}
                    showsSource={showsSource}
                    onOpen={openListedItem}
                    onOpenMenu={setMenuItemKey}
                    setScrollEnabled={setScrollEnabled}
                />
            );
        },
        [now, headingPrefix, query, isCompact, showsSource, openListedItem],
    );

    return (
        <>
            {items.length === 0 && !header ? (
                <ScrollView
                    contentContainerClassName="grow justify-center pb-8"
                    keyboardShouldPersistTaps="handled"
                    refreshControl={refreshControl}
                >
                    {emptyState}
                </ScrollView>
            ) : (
                <FlashList
                    ref={listRef}
                    testID="item-list"
                    data={rows}
                    renderItem={renderRow}
                    keyExtractor={getRowKey}
                    getItemType={getRowType}
                    ListHeaderComponent={header}
                    contentContainerStyle={CONTENT_STYLE}
                    scrollEnabled={isScrollEnabled}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    refreshControl={refreshControl}
                    onScroll={marksReadOnScroll ? markPassedRows : undefined}
                />
            )}
            <ItemMenuSheet itemKey={menuItemKey} items={items} scope={scope} onClose={() => setMenuItemKey(null)} />
        </>
    );
};
