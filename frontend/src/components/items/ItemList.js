import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";
import { ScrollView } from "react-native";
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
// Rows inserted above do not move the visible ones, except at the top of the list, where they come into view.
const POSITION_OPTIONS = { autoscrollToTopThreshold: SPACING.sm };

const HEADING_STYLE = { textTransform: "uppercase", letterSpacing: 0.8 };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

const ListHeading = ({ title }) => (
    <AppText
        role="heading"
        aria-level={2}
        variant="caption"
        weight="semibold"
        color="textMuted"
        className="pb-0.5 pl-8 pr-4 pt-5"
        style={HEADING_STYLE}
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
    const rows = useMemo(() => buildListRows(items, dayField), [items, dayField]);
    const itemKeys = useMemo(() => items.map((item) => item.key), [items]);
    const markPassedRows = useMarkReadOnScroll(listRef, rows);
    const openListedItem = useCallback((item) => openItem(item, itemKeys), [openItem, itemKeys]);
    useScrollToTop(listRef);

    const showsSource = scope.type !== "feed";
    const renderRow = useCallback(
        ({ item: row }) =>
            row.type === "heading" ? (
                <ListHeading title={formatDayHeading(row.time, now)} />
            ) : (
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
            ),
        [now, query, isCompact, showsSource, openListedItem],
    );

    return (
        <>
            {rows.length === 0 && !header ? (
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
                    maintainVisibleContentPosition={POSITION_OPTIONS}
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
