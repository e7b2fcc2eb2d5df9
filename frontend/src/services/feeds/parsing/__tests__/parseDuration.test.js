import { parseDuration } from "../parseDuration";

test.each([
    "3723",
    "3723.4",
    "3723,4",
    "62:03",
    "1:02:03",
    "01:2:3.250",
    "0:61:63",
    "01:02:03:12",
    "1 : 02 : 03",
    "1.02.03",
    "62:03 min",
    "1h 2min 3s",
    "1 hour, 2 minutes and 3 seconds",
    "PT1H2M3S",
    "3723000ms",
])("parses %j", (text) => {
    expect(parseDuration(text)).toBe(3723);
});

test.each(["", "0", "00:00:00", "-5", "NaN:NaN", "unknown", "https://example.com/5m/1.mp3"])(
    "returns null for %j",
    (text) => {
        expect(parseDuration(text)).toBeNull();
    },
);
