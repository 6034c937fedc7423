/**
 * Calls `runTask` for each input, at most `workerCount` at a time. After a failure it starts no
 * more, and rejects once the running ones have settled. On abort it rejects without waiting.
 */
export async function runWorkerPool<Input>(
  inputs: Input[],
  workerCount: number,
  signal: AbortSignal,
  runTask: (input: Input) => Promise<void>,
): Promise<void> {
  signal.throwIfAborted();
  const sharedIterator = inputs.values();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    for (const input of sharedIterator) {
      if (signal.aborted || errors.length > 0) return;
      await runTask(input).catch((error: unknown) => errors.push(error));
    }
  }

  await new Promise<void>(resolve => {
    function stopWaiting(): void {
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
    signal.addEventListener('abort', stopWaiting);
    void Promise.all(Array.from({ length: workerCount }, runWorker)).then(stopWaiting);
  });
  signal.throwIfAborted();
  if (errors.length > 0) throw errors[0];
}
