import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import { suggestItems } from '@forepeak/domain/check/report';

import { openLatestCatalogue } from '../releases/latestCatalogue';

export interface SuggestionTask {
  releasesDirectory: string;
  descriptions: string[];
}

type SuggestionEntry = [description: string, items: ItemSummary[]];

/** Starting a process takes about as long as this many searches. */
const MIN_SEARCH_COUNT_PER_PROCESS = 75;

export async function runSuggestionTask(task: SuggestionTask): Promise<SuggestionEntry[]> {
  const catalogue = await openLatestCatalogue(task.releasesDirectory);
  try {
    const entries: SuggestionEntry[] = [];
    for (const description of task.descriptions) {
      entries.push([description, await suggestItems({ description }, catalogue)]);
    }
    return entries;
  } finally {
    await catalogue.close();
  }
}

function runInChildProcess(task: SuggestionTask): Promise<SuggestionEntry[]> {
  return new Promise((resolve, reject) => {
    const child = fork(path.join(__dirname, 'suggestionWorker.ts'), {
      cwd: __dirname,
      execArgv: ['--import', 'tsx'],
    });
    child.once('message', entries => {
      resolve(entries as SuggestionEntry[]);
      child.disconnect();
    });
    child.once('error', reject);
    child.once('exit', exitCode =>
      reject(new Error(`suggestion worker exited with code ${exitCode}`)),
    );
    child.send(task);
  });
}

/** Returns the close matches of each description. A long list is divided among the cores. */
export async function findSuggestions(
  releasesDirectory: string,
  lineDescriptions: string[],
): Promise<Map<string, ItemSummary[]>> {
  const descriptions = [...new Set(lineDescriptions)];
  const processCount = Math.min(
    availableParallelism(),
    Math.floor(descriptions.length / MIN_SEARCH_COUNT_PER_PROCESS),
  );
  if (processCount < 2)
    return new Map(await runSuggestionTask({ releasesDirectory, descriptions }));

  const tasks = Array.from({ length: processCount }, (_, taskIndex) => ({
    releasesDirectory: path.resolve(releasesDirectory),
    descriptions: descriptions.filter((_, index) => index % processCount === taskIndex),
  }));
  return new Map((await Promise.all(tasks.map(runInChildProcess))).flat());
}
