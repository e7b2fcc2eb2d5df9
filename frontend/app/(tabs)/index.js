import { Text } from "react-native";

const FeedsScreen = () => <Text className="p-4">Feeds</Text>;

export default FeedsScreen;
