import { useState } from "react";
import { View } from "react-native";
import { useGoBack } from "../../hooks/useGoBack";
import { useScopeTitle } from "../../hooks/useScopeTitle";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { SearchField } from "../common/SearchField";
import { SegmentedControl } from "../common/SegmentedControl";
import { SearchResults } from "./SearchResults";

const LIBRARY_SCOPE = { type: "all" };
const MAX_QUERY_LENGTH = 200;
const RANGE_OPTIONS = [
    { value: "list", label: "This list" },
    { value: "library", label: "Everywhere" },
];

/** Searches `listScope` or the whole library. Without a valid `listScope`, it offers only the latter. */
export const SearchScreen = ({ listScope }) => {
    const goBack = useGoBack();
    const listTitle = useScopeTitle(listScope);
    const [text, setText] = useState("");
    const [range, setRange] = useState("list");
    const isWithinList = listTitle !== null && range === "list";

    const header = (
        <View className="gap-1 pb-2">
            <View className="min-h-14 flex-row items-center gap-1 py-1 pl-1.5 pr-4">
                <IconButton icon="chevron-back" iconSize={26} label="Back" onPress={goBack} />
                <SearchField
                    placeholder={isWithinList ? `Search ${listTitle}` : "Search everywhere"}
                    value={text}
                    onChangeText={setText}
                    maxLength={MAX_QUERY_LENGTH}
                    autoFocus
                    className="flex-1"
                />
            </View>
            {listTitle !== null && (
                <SegmentedControl
                    label="Where to search"
                    options={RANGE_OPTIONS}
                    value={range}
                    onChange={setRange}
                    className="mx-4"
                />
            )}
        </View>
    );

    return (
        <Screen header={header} avoidsKeyboard hasMiniPlayer>
            <SearchResults
                scope={isWithinList ? listScope : LIBRARY_SCOPE}
                query={text.trim()}
                onSearchEverywhere={isWithinList ? () => setRange("library") : undefined}
            />
        </Screen>
    );
};
