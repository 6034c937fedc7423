/** Runs one task at a time, so that no two tasks work on the same files. */
export interface TaskRunner {
  /** Aborts the previous task, waits until it has settled, and then runs `task`. */
  runTask<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  abortTask(): void;
}

export function createTaskRunner(): TaskRunner {
  let controller = new AbortController();
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    runTask(task) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const result = lastTask.then(() => task(signal));
      lastTask = Promise.allSettled([result]);
      return result;
    },
    abortTask: () => controller.abort(),
  };
}
