import { startPolling } from '../startPolling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSlowPoller() {
  const runs = [];
  const onError = jest.fn();
  const poller = startPolling(
    100,
    () => {
      runs.push(Promise.withResolvers());
      return runs.at(-1).promise;
    },
    onError,
  );
  return { runs, onError, poller };
}

test('runs do not overlap, and a failed one is followed by the next', async () => {
  const { runs, onError } = startSlowPoller();
  await jest.advanceTimersByTimeAsync(1000);
  expect(runs).toHaveLength(1);

  const error = new Error('task failed');
  runs[0].reject(error);
  await jest.advanceTimersByTimeAsync(99);
  expect(onError.mock.calls).toEqual([[error]]);
  expect(runs).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(runs).toHaveLength(2);
});

test('runOnce does not share a run that began before it', async () => {
  const { runs, poller } = startSlowPoller();
  await jest.advanceTimersByTimeAsync(100);
  void poller.runOnce();
  runs[0].resolve();
  await jest.advanceTimersByTimeAsync(0);
  expect(runs).toHaveLength(2);
});

test('close waits for the run in flight and leaves no timer', async () => {
  const { runs, poller } = startSlowPoller();
  await jest.advanceTimersByTimeAsync(100);
  const onClose = jest.fn();
  const closure = poller.close().then(onClose);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onClose).not.toHaveBeenCalled();

  runs[0].resolve();
  await closure;
  expect(jest.getTimerCount()).toBe(0);
});
