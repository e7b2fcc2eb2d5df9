import { formatDayHeading, formatRelativeTime } from "../formatDate";
import { formatClockTime, formatDuration } from "../formatDuration";
import { formatBytes, formatQuantity } from "../formatNumber";

const getLocalTime = (dateTime) => new Date(dateTime).getTime();
const NOW = getLocalTime("2027-01-10T12:00:00");

test.each([
    ["2027-01-10T12:05:00", "just now"],
    ["2027-01-10T11:59:01", "just now"],
    ["2027-01-10T11:54:00", "6 min ago"],
    ["2027-01-09T12:00:01", "23 h ago"],
    ["2027-01-08T23:00:00", "2 d ago"],
    ["2027-01-03T12:00:00", "Jan 3"],
    ["2026-12-24T12:00:00", "Dec 24, 2026"],
    ["2027-03-01T12:00:00", "Mar 1"],
])("formatRelativeTime formats %s as %s", (dateTime, expected) => {
    expect(formatRelativeTime(getLocalTime(dateTime), NOW)).toBe(expected);
});

test.each([
    ["2027-01-10T00:00:00", "Today"],
    ["2027-01-09T23:59:59", "Yesterday"],
    ["2027-01-04T08:00:00", "Monday"],
    ["2027-01-03T08:00:00", "January 3"],
    ["2026-12-24T08:00:00", "December 24, 2026"],
])("formatDayHeading formats %s as %s", (dateTime, expected) => {
    expect(formatDayHeading(getLocalTime(dateTime), NOW)).toBe(expected);
});

test.each([
    [NaN, "0 s", "0:00"],
    [-3, "0 s", "0:00"],
    [59.9, "59 s", "0:59"],
    [245, "4 min", "4:05"],
    [3590, "1 h", "59:50"],
    [3723, "1 h 2 min", "1:02:03"],
])("%d seconds is the duration %s and the clock time %s", (seconds, expectedDuration, expectedClockTime) => {
    expect([formatDuration(seconds), formatClockTime(seconds)]).toEqual([expectedDuration, expectedClockTime]);
});

test.each([
    [0, "0 B"],
    [999_999, "1 MB"],
    [4_240_000, "4.2 MB"],
    [74_400_000, "74 MB"],
])("formatBytes formats %d as %s", (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
    [0, "0 feeds"],
    [1, "1 feed"],
    [1204, "1,204 feeds"],
])("formatQuantity formats %d as %s", (count, expected) => {
    expect(formatQuantity(count, "feed")).toBe(expected);
});
