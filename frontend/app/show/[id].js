import { useLocalSearchParams } from "expo-router";
import { ShowScreen } from "../../src/components/audio/show/ShowScreen";

const ShowRoute = () => <ShowScreen feedId={useLocalSearchParams().id} />;

export default ShowRoute;
