import { assertFileSize } from "../../../utils/assertFileSize";
import { throwTooManyElements } from "../../../utils/markupLimits";
import { mapInSteps } from "../../xml/runSteps";

export const MAX_FEED_BYTES = 50 * 1024 * 1024;
/** An item takes many times the memory of an element. Long-running podcasts have several thousand episodes. */
const MAX_ITEM_COUNT = 50_000;
/** In a longer document, one item can be large enough to fill a step. */
const MAX_BATCHED_TEXT_LENGTH = 2_000_000;

/** Like `mapInSteps`, for the items of the document `text`. Throws "too-large" past the limits. */
export const mapItems = (sources, text, readItem) => {
    if (sources.length > MAX_ITEM_COUNT) throwTooManyElements(MAX_ITEM_COUNT);
    let bodyLength = 0;
    const readBoundedItem = (source) => {
        const item = readItem(source);
        // Escaping can make plain text five times as long.
        bodyLength += item.excerptHtml.length;
        assertFileSize(bodyLength, MAX_FEED_BYTES);
        return item;
    };
    return mapInSteps(sources, readBoundedItem, text.length > MAX_BATCHED_TEXT_LENGTH ? 1 : undefined);
};
