export { PodcastsScreen as default } from "../../src/components/audio/podcasts/PodcastsScreen";
