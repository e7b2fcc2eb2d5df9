import { MONTH_BY_PREFIX, OFFSET_MINUTES_BY_ZONE } from "./dateNames";

const MAX_DATE_LENGTH = 100;
const MIN_YEAR = 1000;
const TWO_DIGIT_YEAR_PIVOT = 70;

// Nearly all dates have one of these two forms, so they are tried before the general parser.
const RFC_822_PATTERN = /^(?:\w{3}, )?(\d\d?) (\w{3}) (\d{4}) (\d\d):(\d\d):(\d\d) (?:([+-])(\d\d)(\d\d)|([A-Z]+))$/;
const RFC_3339_PATTERN = /^(\d{4})-(\d\d)-(\d\d)T(\d\d):(\d\d):(\d\d)(\.\d+)?(?:Z|([+-])(\d\d):(\d\d))$/;

const UNIX_TIME_PATTERN = /^(\d{9,10})(\d{3})?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d)?)?(?!\d)/;
const TIME_PATTERN = /(\d\d?)[:h时時](\d\d?)(?:[:分](\d\d?)([.,:]\d+)?)?(?:\s*([ap])\.?m\b\.?)?/;
const DOTTED_TIME_PATTERN = /(\d{4}[\s,]+\d\d?)\.(\d\d)(?:\.(\d\d))?(?![\d.])/;
const OFFSET_PATTERN = /^\s*(?:[a-z]{1,4}\s*)?([+-])\s*(\d\d?)(?::?(\d\d))?(?!\d)/;
const ZONE_NAME_PATTERN = /\b(eastern|central|mountain|pacific) (standard|daylight) time\b/;

const getOffsetMinutes = (sign, hours = 0, minutes = 0) => (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes));

/** Returns an ISO string, or null when a component is out of range. Components are numbers or digit strings. */
const formatDate = (year, month, day, hour, minute, second, fraction, offsetMinutes) => {
    if (!(year >= MIN_YEAR && year <= 9999 && month >= 1 && month <= 12 && day >= 1)) return null;
    if (hour > 24 || minute > 59 || second > 60 || Math.abs(offsetMinutes) > 24 * 60) return null;
    if (day > 28 && Date.UTC(year, month - 1, day) >= Date.UTC(year, month)) return null;
    const milliseconds = fraction ? fraction.slice(1, 4).padEnd(3, "0") : 0;
    const timeMs = Date.UTC(year, month - 1, day, hour, minute - offsetMinutes, second, milliseconds);
    // Generators write the Unix epoch for an unset date.
    return timeMs === 0 ? null : new Date(timeMs).toISOString();
};

const parseStandardDate = (text) => {
    const rfc822 = RFC_822_PATTERN.exec(text);
    if (rfc822) {
        const month = MONTH_BY_PREFIX.get(rfc822[2].toLowerCase());
        const offsetMinutes =
            OFFSET_MINUTES_BY_ZONE.get(rfc822[10]?.toLowerCase()) ?? getOffsetMinutes(rfc822[7], rfc822[8], rfc822[9]);
        return formatDate(+rfc822[3], month, +rfc822[1], +rfc822[4], +rfc822[5], +rfc822[6], "", offsetMinutes);
    }
    const rfc3339 = RFC_3339_PATTERN.exec(text);
    return rfc3339 && formatDate(...rfc3339.slice(1, 8), getOffsetMinutes(...rfc3339.slice(8)));
};

const parseUnixTime = (text) => {
    const match = UNIX_TIME_PATTERN.exec(text);
    return match && new Date(match[1] * 1000 + Number(match[2] ?? 0)).toISOString();
};

/** Rewrites the less common spellings to the ones that the other patterns expect. */
const normalizeDateText = (text) =>
    text
        .toLowerCase()
        .normalize("NFKD")
        .replace(/\p{M}/gu, "")
        .replace(/[\u2010-\u2015\u2212]/g, "-")
        .replace(ZONE_NAME_PATTERN, (_, region, season) => `${region[0]}${season[0]}t`)
        .replace(
            COMPACT_PATTERN,
            (_, year, month, day, hour = 0, minute = 0, second = 0) =>
                `${year}-${month}-${day} ${hour}:${minute}:${second}`,
        )
        .replace(DOTTED_TIME_PATTERN, (_, start, minute, second = 0) => `${start}:${minute}:${second}`)
        .replace(/(^|\s)(\d\d?)\s*([ap]m)\b/, "$1$2:00$3");

const getWords = (text) => text.match(/\p{L}+/gu) ?? [];

/** The last month name wins, since a weekday can look like one: "mar" is Tuesday in French, Italian and Spanish. */
const findMonth = (text) =>
    getWords(text)
        .map((word) => MONTH_BY_PREFIX.get(word.slice(0, 4)) ?? MONTH_BY_PREFIX.get(word.slice(0, 3)))
        .findLast(Boolean);

const expandYear = (year) => (year?.length > 2 ? year : Number(year) + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900));

/** Returns [year, month, day] from `text`, which holds no time. */
const parseCalendarDate = (text, monthFromName) => {
    const [first, second, third] = text.match(/\d+/g) ?? [];
    if (first?.length === 4)
        return monthFromName ? [first, monthFromName, second ?? 1] : [first, second ?? 1, third ?? 1];
    if (monthFromName && !third) return [expandYear(second), monthFromName, first];
    // "01/02/2024" has the month first, as in the United States; "01.02.2024" and "01-02-2024" have the day first.
    const isMonthFirst = second > 12 || (text.includes("/") && first <= 12);
    return isMonthFirst ? [expandYear(third), first, second] : [expandYear(third), second, first];
};

/** Returns the offset that follows the time, and the rest of `text`. A missing or unknown zone is UTC. */
const parseZone = (text) => {
    const offset = OFFSET_PATTERN.exec(text);
    if (offset) return { offsetMinutes: getOffsetMinutes(...offset.slice(1)), remainder: text.slice(offset[0].length) };
    const zone = getWords(text).find((word) => OFFSET_MINUTES_BY_ZONE.has(word));
    return { offsetMinutes: OFFSET_MINUTES_BY_ZONE.get(zone) ?? 0, remainder: text };
};

const convertTo24Hours = (hour, meridiem) =>
    meridiem && hour <= 12 ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour;

const parseFreeFormDate = (rawText) => {
    const text = normalizeDateText(rawText);
    const time = TIME_PATTERN.exec(text);
    const [timeText = "", hour = 0, minute = 0, second = 0, fraction, meridiem] = time ?? [];
    const textBeforeTime = text.slice(0, time?.index);
    const { offsetMinutes, remainder } = parseZone(text.slice(textBeforeTime.length + timeText.length));
    // The date follows the time in "14:30, 5 March 2024", and the year does in "Tue Mar 5 14:30:00 UTC 2024".
    const hasCompleteDate = /\d{4}|\d+\D+\d/.test(textBeforeTime);
    const dateText = hasCompleteDate ? textBeforeTime : `${textBeforeTime} ${remainder}`;
    const [year, month, day] = parseCalendarDate(dateText, findMonth(dateText));
    return formatDate(year, month, day, convertTo24Hours(hour, meridiem), minute, second, fraction, offsetMinutes);
};

/** Returns the trimmed feed date `text` as an ISO string in UTC, or null. It does not depend on the device's zone. */
export const parseDate = (text) => {
    if (!text || text.length > MAX_DATE_LENGTH) return null;
    return parseStandardDate(text) ?? parseUnixTime(text) ?? parseFreeFormDate(text);
};
