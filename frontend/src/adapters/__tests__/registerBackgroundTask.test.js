import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { registerBackgroundTask } from "../registerBackgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
}));

const runDefinedTask = () => defineTask.mock.lastCall[1]();

test("the defined task is scheduled every 15 minutes", async () => {
    await registerBackgroundTask(async () => {});
    expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test("the task reports success after runTask resolves", async () => {
    const runTask = jest.fn(async () => {});
    await registerBackgroundTask(runTask);
    expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
    expect(runTask).toHaveBeenCalledTimes(1);
});

test("the task reports failure after runTask rejects", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await registerBackgroundTask(() => Promise.reject(new Error("Storage is unavailable")));
    expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
