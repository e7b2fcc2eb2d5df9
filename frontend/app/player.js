export { PlayerScreen as default } from "../src/components/audio/player/PlayerScreen";
