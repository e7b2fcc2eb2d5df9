import { createAppError } from "../../utils/createAppError";
import { decodeText } from "../content/decodeText";
import { parseJson } from "../feeds/parsing/parseJson";

const MAX_CHAPTER_COUNT = 1000;
const MAX_TITLE_LENGTH = 300;

/** Returns the valid `chapters` in playing order, one per start time and each with a title. */
export const normalizeChapters = (chapters) =>
    chapters
        .filter(({ startSec }) => Number.isFinite(startSec) && startSec >= 0)
        .sort((first, second) => first.startSec - second.startSec)
        .filter(({ startSec }, index, sortedChapters) => startSec !== sortedChapters[index - 1]?.startSec)
        .slice(0, MAX_CHAPTER_COUNT)
        .map(({ startSec, title }, index) => ({
            startSec,
            title: (typeof title === "string" && title.trim().slice(0, MAX_TITLE_LENGTH)) || `Chapter ${index + 1}`,
        }));

/** Parses a Podcasting 2.0 chapter file into `[{ startSec, title }]`. Throws "invalid-chapters". */
export const parseChapters = ({ bytes, contentType }) => {
    const entries = parseJson(decodeText(bytes, contentType))?.chapters;
    if (!Array.isArray(entries)) throw createAppError("invalid-chapters", 'The file has no "chapters" array');
    // `toc: false` marks an entry that only changes the artwork or link.
    const listedEntries = entries.filter((entry) => entry?.toc !== false);
    const chapters = normalizeChapters(
        listedEntries.map((entry) => ({ startSec: entry?.startTime, title: entry?.title })),
    );
    if (chapters.length === 0 && listedEntries.length > 0) {
        throw createAppError("invalid-chapters", 'No chapter has a non-negative numeric "startTime"');
    }
    return chapters;
};
