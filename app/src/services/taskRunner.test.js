import { createTaskRunner } from './taskRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createSlowTask = () => jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));

it('does not start a run while another is in progress', async () => {
  const task = createSlowTask();
  const runner = createTaskRunner(task);
  runner.runNow();
  await jest.advanceTimersByTimeAsync(50);

  runner.runNow();
  await jest.advanceTimersByTimeAsync(49);

  expect(task).toHaveBeenCalledTimes(1);
});

it('serves all requests made during a run with one later run', async () => {
  const task = createSlowTask();
  const runner = createTaskRunner(task);
  runner.runNow();
  await jest.advanceTimersByTimeAsync(50);

  runner.runNow();
  runner.runNow();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

it('drops a scheduled run when another run starts first', async () => {
  const task = createSlowTask();
  const runner = createTaskRunner(task);
  runner.start();

  runner.scheduleRun(500);
  runner.runNow();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});

it('sets no timer after stop', () => {
  const runner = createTaskRunner(createSlowTask());
  runner.start();
  runner.stop();

  runner.scheduleRun(500);

  expect(jest.getTimerCount()).toBe(0);
});
