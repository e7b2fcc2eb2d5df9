import { throwTooManyElements } from "../../../utils/markupLimits";
import { mapInSteps } from "../../xml/runSteps";

/** An item takes many times the memory of an element. Long-running podcasts have several thousand episodes. */
export const MAX_ITEM_COUNT = 50_000;
/** In a longer document, one item can be large enough to fill a step. */
const MAX_BATCHED_TEXT_LENGTH = 2_000_000;

/** Like `mapInSteps`, for the items of the document `text`. Throws "too-large" past MAX_ITEM_COUNT. */
export const mapItems = (items, text, readItem) => {
    if (items.length > MAX_ITEM_COUNT) throwTooManyElements(MAX_ITEM_COUNT);
    return mapInSteps(items, readItem, text.length > MAX_BATCHED_TEXT_LENGTH ? 1 : undefined);
};
