import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundSync, defineSyncTask } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

function defineTestTask(isFinished: boolean) {
  defineSyncTask(() => Promise.resolve(isFinished));
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;
  return { taskName, runTask: runTask as () => Promise<unknown> };
}

test('scheduling registers the defined task', async () => {
  const { taskName } = defineTestTask(true);

  await backgroundSync.schedule();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a run that leaves work unsent reports a failure to the system', async () => {
  expect(await defineTestTask(false).runTask()).toBe(BackgroundTaskResult.Failed);
});
