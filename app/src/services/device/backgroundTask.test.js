import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  BackgroundTaskStatus: { Available: 'available', Restricted: 'restricted' },
  getStatusAsync: jest.fn(async () => 'available'),
  registerTaskAsync: jest.fn(),
}));

function runDefinedTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('defineBackgroundTask', () => {
  it('defines the task under the name that is registered', () => {
    defineBackgroundTask(jest.fn());

    expect(defineTask).toHaveBeenCalledWith('tideover.backgroundRefresh', expect.any(Function));
  });

  it('reports success after the refresh', async () => {
    const runRefresh = jest.fn();
    defineBackgroundTask(runRefresh);

    expect(await runDefinedTask()).toBe('success');
    expect(runRefresh).toHaveBeenCalledTimes(1);
  });

  it('reports failure when the refresh rejects', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    defineBackgroundTask(jest.fn().mockRejectedValue(new Error('Storage is locked')));

    expect(await runDefinedTask()).toBe('failed');
  });
});

describe('register', () => {
  it('requests a run every 360 minutes', async () => {
    await backgroundTask.register();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('tideover.backgroundRefresh', {
      minimumInterval: 360,
    });
  });

  it('registers nothing where background tasks are restricted', async () => {
    BackgroundTask.getStatusAsync.mockResolvedValueOnce('restricted');

    await backgroundTask.register();

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });

  it('rejects when the native module fails', async () => {
    BackgroundTask.registerTaskAsync.mockRejectedValueOnce(new Error('Not configured'));

    await expect(backgroundTask.register()).rejects.toThrow('Not configured');
  });
});
