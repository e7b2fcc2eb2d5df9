import { createYielder } from "../createYielder";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Moves the system time by `durationMs`, and returns whether `yieldIfDue` then waits for a timer. */
const yieldsAfter = (yieldIfDue, durationMs) => {
    jest.setSystemTime(Date.now() + durationMs);
    const timerCount = jest.getTimerCount();
    yieldIfDue();
    return jest.getTimerCount() > timerCount;
};

test("a loop yields once its time slice is used, and then gets a new one", async () => {
    const yieldIfDue = createYielder();
    expect([yieldsAfter(yieldIfDue, 11), yieldsAfter(yieldIfDue, 1)]).toEqual([false, true]);
    await jest.runAllTimersAsync();
    expect(yieldsAfter(yieldIfDue, 1)).toBe(false);
});

test("a loop gets half a slice while another is waiting", async () => {
    yieldsAfter(createYielder(), 12);
    expect(yieldsAfter(createYielder(), 6)).toBe(true);
    await jest.runAllTimersAsync();
});

test("a loop still yields after the clock has been set back", async () => {
    expect(yieldsAfter(createYielder(), -60_000)).toBe(true);
    await jest.runAllTimersAsync();
});
