import { createYielder } from "../../utils/createYielder";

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
