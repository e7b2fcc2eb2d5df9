import { getFingerprint, getFingerprintInSegments } from "../getFingerprint";

test.each([
    ["an empty text", ""],
    ["a text of several segments", "Café 日本語 🐕 ".repeat(20_001)],
])("%s has the same fingerprint whole and in segments", async (_name, text) => {
    expect(await getFingerprintInSegments(text, async () => {})).toBe(getFingerprint(text));
});
