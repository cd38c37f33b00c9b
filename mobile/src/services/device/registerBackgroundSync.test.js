import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from './registerBackgroundSync.js';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function registerTask(runSync) {
  registerBackgroundSync(runSync);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask };
}

test('registers the task that it defines', () => {
  const { taskName } = registerTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('reports success when the sync resolves', async () => {
  expect(await registerTask(async () => {}).runTask()).toBe('success');
});

test('reports failure when the sync rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { runTask } = registerTask(() => Promise.reject(new Error('Network Error')));

  expect(await runTask()).toBe('failed');
});
