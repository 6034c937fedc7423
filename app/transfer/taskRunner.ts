import pLimit from 'p-limit';

/** Runs one task at a time, so that no two tasks work on the same files. */
export interface TaskRunner {
  /** Aborts the previous task, waits until it has settled, and then runs `task`. */
  replaceTask<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  abortTask(): void;
}

export function createTaskRunner(): TaskRunner {
  const runInOrder = pLimit(1);
  let controller = new AbortController();

  return {
    replaceTask(task) {
      controller.abort();
      controller = new AbortController();
      return runInOrder(task, controller.signal);
    },
    abortTask: () => controller.abort(),
  };
}
