import { useLocalSearchParams } from "expo-router";
import { ItemListScreen } from "../src/components/items/ItemListScreen";
import { parseScopeParams } from "../src/utils/listScope";

const ItemsRoute = () => <ItemListScreen scope={parseScopeParams(useLocalSearchParams())} />;

export default ItemsRoute;
