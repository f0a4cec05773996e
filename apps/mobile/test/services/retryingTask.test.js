import { createRetryingTask } from '../../src/services/sync/createRetryingTask';

const HOUR_MS = 60 * 60_000;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startFailingTask() {
  const runTimes = [];
  const task = createRetryingTask(async () => {
    runTimes.push(Date.now());
    throw new Error('Failure');
  });
  task.start();
  const getDelays = () => runTimes.slice(1).map((time, index) => time - runTimes[index]);
  return { task, getDelays };
}

test('the delay between failures grows to at most 15 seconds', async () => {
  const { getDelays } = startFailingTask();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(Math.max(...getDelays())).toBeGreaterThan(7500);
  expect(Math.max(...getDelays())).toBeLessThanOrEqual(15_000);
});

test('the task is retried however often it fails', async () => {
  startFailingTask();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(jest.getTimerCount()).toBe(1);
});

test('retryNow resets the backoff', async () => {
  const { task, getDelays } = startFailingTask();
  await jest.advanceTimersByTimeAsync(60_000);
  const runCount = getDelays().length;

  task.retryNow();
  await jest.advanceTimersByTimeAsync(500);

  expect(getDelays()).toHaveLength(runCount + 2);
});

test('a stopped task is not retried', async () => {
  const { task, getDelays } = startFailingTask();

  task.stop();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getDelays()).toEqual([]);
});

test('requests during a run cause one further run', async () => {
  const run = jest.fn(() => new Promise(resolve => setTimeout(resolve, 100)));
  const task = createRetryingTask(run);
  task.start();

  task.requestRun();
  task.requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(run).toHaveBeenCalledTimes(2);
});
