import { useLocalSearchParams } from "expo-router";
import { EpisodeScreen } from "../../src/components/audio/episode/EpisodeScreen";

const EpisodeRoute = () => <EpisodeScreen itemKey={useLocalSearchParams().key} />;

export default EpisodeRoute;
