import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from '../expoCli';

/** The entry points in dev/. */
export const ENTRY_NAMES = ['preview', 'storybook'] as const;
type EntryName = (typeof ENTRY_NAMES)[number];

export const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bundles');

/** The bundle is not split, because a lazily fetched part would be missing offline. */
export function getMetroBundlePath(entryName: EntryName): string {
  return `/dev/${entryName}.bundle?platform=web&dev=true&hot=false&lazy=false`;
}

/** Writes a production browser bundle of a dev entry point to `BUNDLE_DIRECTORY`. */
export async function buildBundle(entryName: EntryName): Promise<void> {
  const options = {
    '--platform': 'web',
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': path.join(PROJECT_DIRECTORY, 'dev', `${entryName}.tsx`),
    '--bundle-output': path.join(BUNDLE_DIRECTORY, `${entryName}.js`),
  };
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export:embed', ...Object.entries(options).flat()],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    },
  );
}
