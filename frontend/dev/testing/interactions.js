import { act, fireEvent, screen } from "@testing-library/react-native";

// Longer than a modal's animation and than the interval at which a list is rebuilt.
const SETTLE_MS = 600;

/** Completes the pending timers and animations of a screen. */
export const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));

export const findButton = (name) => screen.findByRole("button", { name });

/** Presses a control, and completes the work and the modal animation that it starts. */
export const pressControl = async (name, role = "button") => {
    await fireEvent.press(await screen.findByRole(role, { name }));
    await advanceTimers();
};

/** Runs an asynchronous `action` of a service or a fake adapter to completion under fake timers. */
export const completeAction = (action) =>
    act(async () => {
        const actionPromise = action();
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        await actionPromise;
    });
