import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach } from '@jest/globals';

const cleanupTasks: (() => unknown)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0).reverse()) await runCleanup();
});

/** Runs `task` after the current test, before the tasks that were added earlier. */
export function addCleanupTask(task: () => unknown): void {
  cleanupTasks.push(task);
}

/** Creates a directory that is removed after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'forepeak-'));
  addCleanupTask(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}
