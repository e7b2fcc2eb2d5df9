import * as fc from "fast-check";

import { createTimeline } from "../createTimeline";

const CUTS = [
    { startSec: 10, lengthSec: 5 },
    { startSec: 20, lengthSec: 10 },
];
const timeline = createTimeline({ sourceDurationSec: 40, outputDurationSec: 25, cuts: CUTS });

test.each([
    [9, 9, 15],
    [12, 10, 13],
    [15, 10, 10],
    [25, 15, 5],
    [40, 25, 0],
])("source second %d is output second %d with %d s of silence ahead", (sourceSec, outputSec, silenceAheadSec) => {
    expect(timeline.toOutputSec(sourceSec)).toBe(outputSec);
    expect(timeline.getSilenceAheadSec(sourceSec)).toBe(silenceAheadSec);
});

test("mapping an output position to the source and back does not drift, for any cut list", () => {
    const secondsArbitrary = fc.integer({ min: 1, max: 9000 }).map((milliseconds) => milliseconds / 1000);
    const segmentsArbitrary = fc.array(fc.tuple(secondsArbitrary, secondsArbitrary), { maxLength: 300, size: "max" });
    const property = fc.property(segmentsArbitrary, fc.nat(100), (segments, percent) => {
        const cutList = { sourceDurationSec: 0, outputDurationSec: 0, cuts: [] };
        for (const [speechSec, lengthSec] of segments) {
            cutList.cuts.push({ startSec: cutList.sourceDurationSec + speechSec, lengthSec });
            cutList.sourceDurationSec += speechSec + lengthSec;
            cutList.outputDurationSec += speechSec;
        }
        const { toSourceSec, toOutputSec } = createTimeline(cutList);
        const outputSec = (cutList.outputDurationSec * percent) / 100;
        expect(toOutputSec(toSourceSec(outputSec))).toBeCloseTo(outputSec, 6);
    });
    fc.assert(property, { seed: 1 });
});
