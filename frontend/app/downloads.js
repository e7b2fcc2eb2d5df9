export { DownloadsScreen as default } from "../src/components/audio/downloads/DownloadsScreen";
