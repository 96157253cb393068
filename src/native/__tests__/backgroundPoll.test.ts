import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { startBackgroundPoll } from '../backgroundPoll';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it('asks for a run every quarter of an hour and tells the system how each went', async () => {
  const poll = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Offline'));
  await startBackgroundPoll(poll);
  const [name, task] = defineTask.mock.lastCall;

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(await task()).toBe(BackgroundTaskResult.Success);
  expect(await task()).toBe(BackgroundTaskResult.Failed);
});
