import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "refresh-feeds";
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Schedules `runTask` as the periodic background task. Call it while the entry module loads: the system may start the
 * app for this task alone, with no component mounted.
 */
export const registerBackgroundTask = async (runTask) => {
    defineTask(TASK_NAME, async () => {
        try {
            await runTask();
            return BackgroundTaskResult.Success;
        } catch (error) {
            console.warn(`Background task "${TASK_NAME}" failed:`, error);
            return BackgroundTaskResult.Failed;
        }
    });
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
};
