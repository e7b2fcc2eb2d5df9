import { useDeferredValue, useState } from "react";
import { Screen } from "../../src/components/common/Screen";
import { SearchField } from "../../src/components/common/SearchField";
import { TabHeader } from "../../src/components/common/TabHeader";
import { DirectorySearchResults } from "../../src/components/discover/DirectorySearchResults";
import { TopicGrid } from "../../src/components/discover/TopicGrid";

const DiscoverRoute = () => {
    const [searchText, setSearchText] = useState("");
    const query = useDeferredValue(searchText.trim());

    return (
        <Screen header={<TabHeader title="Discover" />} avoidsKeyboard>
            <SearchField
                label="Search sites and podcasts"
                value={searchText}
                onChangeText={setSearchText}
                className="mx-4 mb-2"
            />
            {query ? <DirectorySearchResults query={query} /> : <TopicGrid />}
        </Screen>
    );
};

export default DiscoverRoute;
