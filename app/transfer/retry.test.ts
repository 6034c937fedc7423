import { runWithRetry } from './retry';
import { type FailureReason, TransferError } from './transferError';

const HOUR_MS = 3_600_000;

/** Every attempt fails with `reason`. `getProgress` receives the number of attempts so far. */
function startFailingJob(
  reason: FailureReason,
  getProgress: (attemptCount: number) => number = () => 0,
  receivedBytes = 0,
) {
  const controller = new AbortController();
  const triggerListeners = new Set<() => void>();
  const attemptSeconds: number[] = [];
  const onFailure = jest.fn();
  const error = runWithRetry(
    async () => {
      attemptSeconds.push(Date.now() / 1000);
      throw Object.assign(new TransferError(reason, 'injected failure'), { receivedBytes });
    },
    {
      signal: controller.signal,
      retryTrigger(listener) {
        triggerListeners.add(listener);
        return () => triggerListeners.delete(listener);
      },
      getProgress: () => getProgress(attemptSeconds.length),
      onFailure,
    },
  ).catch(error => error);
  return { attemptSeconds, controller, error, onFailure, triggerListeners };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it.each(['noConnection', 'stalled'] as const)(
  'retries %s ten times, with backoff',
  async reason => {
    const { attemptSeconds, onFailure } = startFailingJob(reason);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(attemptSeconds).toEqual([0, 2, 7, 17, 37, 67, 127, 187, 247, 367, 487]);
    expect(onFailure).toHaveBeenLastCalledWith({ reason }, false);
  },
);

it.each(['serverRefused', 'checksumMismatch', 'insufficientSpace'] as const)(
  'does not retry %s',
  async reason => {
    const { attemptSeconds, error } = startFailingJob(reason);

    expect(await error).toMatchObject({ failure: { reason } });
    expect(attemptSeconds).toEqual([0]);
  },
);

it('restarts the backoff after an attempt that made progress', async () => {
  const { attemptSeconds } = startFailingJob('noConnection', attemptCount => attemptCount);

  await jest.advanceTimersByTimeAsync(6_000);

  expect(attemptSeconds).toEqual([0, 2, 4, 6]);
});

it('stops retrying when each attempt downloads the same bytes again', async () => {
  const { attemptSeconds } = startFailingJob('noConnection', attemptCount => attemptCount % 2);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(attemptSeconds).toHaveLength(11);
});

it('starts again on a trigger after the last timed retry', async () => {
  const { attemptSeconds, triggerListeners } = startFailingJob('noConnection');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  triggerListeners.forEach(listener => listener());
  await jest.advanceTimersByTimeAsync(2_000);

  expect(attemptSeconds.slice(11)).toEqual([3_600, 3_602]);
});

it('leaves no timer or subscription after an abort', async () => {
  const { controller, error, triggerListeners } = startFailingJob('noConnection');
  await jest.advanceTimersByTimeAsync(1_000);

  controller.abort();

  expect(await error).toBe(controller.signal.reason);
  expect([jest.getTimerCount(), triggerListeners.size]).toEqual([0, 0]);
});

it('stops retrying once attempts without progress have received 500 KB', async () => {
  const { attemptSeconds, triggerListeners } = startFailingJob('noConnection', () => 0, 300_000);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(attemptSeconds).toEqual([0, 2]);
  expect(triggerListeners.size).toBe(0);
});
