import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { PeriodicTask } from './notifierTypes';

const TASK_NAME = 'alarm-inbox';
// The shortest that Android allows. iOS takes it as a hint.
const INTERVAL_MINUTES = 15;

export const periodicTask: PeriodicTask = {
  define: (work) =>
    defineTask(TASK_NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  cancel: () => unregisterTaskAsync(TASK_NAME),
};
