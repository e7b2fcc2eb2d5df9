const MAX_DURATION_LENGTH = 50;
const CLOCK_PATTERN = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:\.\d+)?)$/;
// Editors write a fourth component for frames or hundredths.
const TIMECODE_PATTERN = /^(\d+:\d+:\d+):\d+$/;
const UNIT_PATTERN = /(\d+(?:\.\d+)?)\s*(ms|[hms])/g;
const SECONDS_BY_UNIT = { h: 3600, m: 60, s: 1, ms: 0.001 };

const parseClockTime = (text) => {
    const match = CLOCK_PATTERN.exec(text);
    return match && (match[1] ?? 0) * 3600 + (match[2] ?? 0) * 60 + Number(match[3]);
};

const parseUnits = (text) => {
    const matches = [...text.matchAll(UNIT_PATTERN)];
    return matches.length > 0 ? matches.reduce((sum, [, count, unit]) => sum + count * SECONDS_BY_UNIT[unit], 0) : null;
};

/** Returns the seconds in "3723", "62:03", "1:02:03.5", "1h 2min 3s" or "PT1H2M3S", or null. */
export const parseSeconds = (text) => {
    if (!text || text.length > MAX_DURATION_LENGTH || text.startsWith("-") || text.includes("/")) return null;
    const seconds = parseClockTime(text);
    if (seconds !== null) return seconds;
    const normalizedText = text
        .toLowerCase()
        .replace(/\s*[:;]\s*/g, ":")
        .replace(/,(?=\d{1,3}$)/, ".")
        .replace(/^(\d+)\.(\d\d)\.(\d\d)$/, "$1:$2:$3")
        .replace(/^(\d+:[\d:.]+)\s*[a-z.]+$/, "$1")
        .replace(TIMECODE_PATTERN, "$1");
    return parseClockTime(normalizedText) ?? parseUnits(normalizedText);
};

/** Returns a duration in whole seconds, or null. Generators write zero for an unknown duration. */
export const parseDuration = (text) => Math.round(parseSeconds(text)) || null;
