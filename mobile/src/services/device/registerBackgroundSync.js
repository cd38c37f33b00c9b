import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'pheri-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Has the system call `runSync` when it allows. Call it from the entry point's module scope: a
 * background launch evaluates the bundle and mounts no component.
 */
export function registerBackgroundSync(runSync) {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task '${TASK_NAME}' failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    console.warn(`Could not register background task '${TASK_NAME}'`, error),
  );
}
