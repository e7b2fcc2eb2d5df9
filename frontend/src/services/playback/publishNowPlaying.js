import { getFingerprint } from "../../utils/getFingerprint";
import { cleanImageUrl } from "../content/cleanUrl";
import { watchFields } from "./createPlaybackStore";
import { getMetadata } from "./getMetadata";

const MAX_ARTWORK_BYTES = 10 * 1024 * 1024;

/** Returns the listening time left at the current speed, or null while the duration is unknown. */
export const getRemainingSec = ({ durationSec, positionSec, silenceAheadSec, speed }) =>
    durationSec > 0 ? Math.max(0, durationSec - positionSec - silenceAheadSec) / speed : null;

/** Keeps `remainingSec` in the store, and publishes the episode to the lock screen and the car. */
export const publishNowPlaying = ({ adapters, library, httpClient, playbackStore: store, transport }) => {
    const { cacheStorage, clock, player } = adapters;
    let artwork = { itemKey: null, uri: null };
    let publishedSecond = null;

    const publishMetadata = () => {
        const source = transport.getSource();
        if (!source) return;
        const state = store.getState();
        publishedSecond = Math.floor(clock.getTime() / 1000);
        const metadata = {
            ...getMetadata(library, state),
            // The system's scrubber runs in the timeline of the loaded file.
            durationSec: source.timeline?.outputDurationSec ?? state.durationSec,
            elapsedSec: source.timeline?.toOutputSec(state.positionSec) ?? state.positionSec,
            artworkUri: artwork.uri,
        };
        // The next update replaces one that the system refused.
        player.updateMetadata(metadata).catch(() => {});
    };

    // Given a remote URL, the native player would fetch it with cookies on every update.
    const cacheArtwork = async (item) => {
        const imageUrl = library.feeds.get(item.feedId)?.iconUrl ?? item.imageUrl;
        const url = imageUrl && cleanImageUrl(imageUrl);
        if (!url) return null;
        const path = `artwork/${getFingerprint(url)}`;
        if ((await cacheStorage.getSize(path)) === null) {
            const { bytes } = await httpClient.fetchResource({ url, maxBytes: MAX_ARTWORK_BYTES });
            await cacheStorage.writeBytes(path, bytes);
        }
        return cacheStorage.getUri(path);
    };

    const handleLoaded = async () => {
        const { itemKey } = store.getState();
        if (artwork.itemKey === itemKey) return publishMetadata();
        const requestedArtwork = (artwork = { itemKey, uri: null });
        publishMetadata();
        requestedArtwork.uri = await cacheArtwork(library.items.get(itemKey)).catch(() => null);
        if (requestedArtwork.uri) publishMetadata();
    };

    watchFields(store, ["durationSec", "positionSec", "silenceAheadSec", "speed"], (state) => {
        store.setState({ remainingSec: getRemainingSec(state) });
        if (state.status !== "playing") publishMetadata();
    });

    transport.subscribe(({ type }) => {
        if (type === "loaded") handleLoaded();
        if (type === "progress" && Math.floor(clock.getTime() / 1000) !== publishedSecond) publishMetadata();
    });
};
