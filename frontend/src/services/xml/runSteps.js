import { createYielder } from "../../utils/createYielder";

const VALUES_PER_STEP = 16;

/** Like `values.map(transform)`, as a generator that pauses after every `valuesPerStep` values. */
export function* mapInSteps(values, transform, valuesPerStep = VALUES_PER_STEP) {
    const results = [];
    for (let index = 0; index < values.length; index++) {
        results.push(transform(values[index], index));
        if ((index + 1) % valuesPerStep === 0) yield;
    }
    return results;
}

/** Runs the generator `steps` to completion, yielding to the event loop between steps when due. */
export const runSteps = async (steps) => {
    const yieldIfDue = createYielder();
    let step = steps.next();
    while (!step.done) {
        await yieldIfDue();
        step = steps.next();
    }
    return step.value;
};
