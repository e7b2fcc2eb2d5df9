import { Button } from "../common/Button";

/** Expands or collapses a list. `paging` is the result of `usePagedItems`. */
export const PagingButton = ({ paging: { nextPageCount, isExpanded, showNextPage, collapse }, listLabel }) => {
    if (nextPageCount === 0 && !isExpanded) return null;
    const label = nextPageCount > 0 ? `Show ${nextPageCount} more` : "Show fewer";

    return (
        <Button
            variant="plain"
            label={label}
            accessibilityLabel={`${label}, ${listLabel}`}
            onPress={nextPageCount > 0 ? showNextPage : collapse}
        />
    );
};
