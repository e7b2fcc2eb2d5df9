import { createYielder } from "../../utils/createYielder";

const VALUES_PER_STEP = 16;

/** Like `values.map(transform)`, as a generator that pauses after every few values. */
export function* mapInSteps(values, transform) {
    const results = [];
    for (let index = 0; index < values.length; index++) {
        results.push(transform(values[index]));
        if ((index + 1) % VALUES_PER_STEP === 0) yield;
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
