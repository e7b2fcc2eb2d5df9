import { INTRO_SKIP_RANGE, SILENCE_THRESHOLDS_DBFS, SPEED_RANGE } from "../../constants/playback";
import { snapToStep } from "../../utils/snapToStep";

/** Combines the app-wide and per-podcast settings, and keeps those of the current episode in the store. */
export const createPlaybackSettings = ({ library, lifecycle, settings, playbackStore: store }) => {
    const getFeed = (item) => library.feeds.get(item?.feedId);

    const getCurrentItem = () => library.items.get(store.getState().itemKey);

    /** Returns the store fields that apply to `item`. Without an item, they are the app-wide ones. */
    const getItemSettings = (item) => {
        const getValue = (name) => getFeed(item)?.[name] ?? settings.getSetting(name);
        const silenceRemoval = getValue("silenceRemoval");
        return {
            speed: snapToStep(getValue("speed"), SPEED_RANGE),
            silenceRemoval,
            thresholdDbfs: silenceRemoval ? SILENCE_THRESHOLDS_DBFS[settings.getSetting("silenceLevel")] : null,
        };
    };

    const updateStore = () => store.setState(getItemSettings(getCurrentItem()));

    library.settings.subscribe(updateStore);
    library.feeds.subscribe(({ key }) => key === getCurrentItem()?.feedId && updateStore());
    lifecycle.store.subscribe(updateStore);

    /** `changes` holds any of `speed`, `silenceRemoval` (null follows the app-wide value) and `introSkipSec`. */
    const setPodcastSettings = (feedId, changes) => {
        const { speed, silenceRemoval, introSkipSec } = { ...library.feeds.get(feedId), ...changes };
        const fields = {
            speed: speed === null ? null : snapToStep(speed, SPEED_RANGE),
            silenceRemoval,
            introSkipSec: snapToStep(introSkipSec, { ...INTRO_SKIP_RANGE, step: 1 }),
        };
        library.feeds.update(feedId, fields, "user");
        return library.flush();
    };

    const setEffectiveValue = (name, value) => {
        const feed = getFeed(getCurrentItem());
        const hasOwnValue = feed !== undefined && feed[name] !== null;
        return hasOwnValue ? setPodcastSettings(feed.id, { [name]: value }) : settings.setSetting(name, value);
    };

    return {
        getItemSettings,
        setPodcastSettings,
        setSpeed: (speed) => setEffectiveValue("speed", snapToStep(speed, SPEED_RANGE)),
        setSilenceRemoval: (isEnabled) => setEffectiveValue("silenceRemoval", isEnabled),
    };
};
