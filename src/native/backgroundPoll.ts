import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'poll-inbox';

/** The shortest that either system allows. Both may wait much longer. */
const INTERVAL_MINUTES = 15;

/** Call this as the bundle loads: the system may start the app for the task alone, with no screen. */
export function startBackgroundPoll(poll: () => Promise<unknown>) {
  defineTask(TASK, () =>
    poll().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
