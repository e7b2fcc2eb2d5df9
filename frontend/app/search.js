import { useLocalSearchParams } from "expo-router";
import { SearchScreen } from "../src/components/items/SearchScreen";
import { parseScopeParams } from "../src/utils/listScope";

const SearchRoute = () => <SearchScreen listScope={parseScopeParams(useLocalSearchParams())} />;

export default SearchRoute;
