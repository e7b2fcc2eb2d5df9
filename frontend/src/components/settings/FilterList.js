import { useRouter } from "expo-router";
import { useAppStore, useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useHiddenItemCounts } from "../../hooks/useHiddenItemCounts";
import { useFilters } from "../../hooks/useLibrary";
import { useToast } from "../../hooks/useToast";
import { formatQuantity } from "../../utils/formatNumber";
import { getScopeHref } from "../../utils/listScope";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Row } from "../common/Row";
import { Section } from "../common/Section";

const describeFields = ({ matchTitle, matchBody }) => {
    if (matchTitle && matchBody) return "Anywhere";
    return matchTitle ? "In titles" : "In text";
};

export const FilterList = () => {
    const router = useRouter();
    const { addFilter, deleteFilter } = useServices().filters;
    const filters = useFilters();
    const progress = useAppStore("filterProgress", (state) => state.progress);
    const isApplying = progress !== null;
    const hiddenCounts = useHiddenItemCounts(isApplying);
    const runAction = useAction();
    const { showUndo } = useToast();

    const removeFilter = (filter) => {
        showUndo(`Deleted the filter “${filter.term}”`, () => runAction(() => addFilter(filter)));
        return runAction(() => deleteFilter(filter.id));
    };

    const describeEffect = (filter) =>
        isApplying ? "Checking items…" : `Hides ${formatQuantity(hiddenCounts.get(filter.id) ?? 0, "item")}`;

    if (filters.length === 0) {
        return (
            <EmptyState
                isInline
                icon="funnel-outline"
                title="No filters"
                message="Add a word above to keep items that mention it out of your lists."
            />
        );
    }
    return (
        <Section
            title="Your filters"
            footer="Filters match whole words in any letter case. Saved and the queue are never filtered."
        >
            {filters.map((filter) => (
                <Row
                    key={filter.id}
                    title={filter.term}
                    subtitle={`${describeFields(filter)} · ${describeEffect(filter)}`}
                    hasChevron
                    onPress={() => router.push(getScopeHref("/items", { type: "filter", id: filter.id }))}
                    trailing={
                        <IconButton
                            icon="trash-outline"
                            color="textMuted"
                            label={`Delete ${filter.term}`}
                            onPress={() => removeFilter(filter)}
                        />
                    }
                />
            ))}
            {isApplying && <ProgressBar progress={progress} label="Applying filters" height={2} />}
        </Section>
    );
};
