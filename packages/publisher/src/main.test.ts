import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@test/support/cleanup';

import { readLatestRelease } from './releases/latestCatalogue';

const NODE_ARGUMENTS = ['--import', 'tsx', path.join(__dirname, 'main.ts')];
const PUBLISH_ARGUMENTS = [
  'publish',
  'items.csv',
  '--version',
  '1',
  '--releases-directory',
  'releases',
];

function runCatalogue(callerDirectory, commandArguments) {
  return spawnSync(process.execPath, [...NODE_ARGUMENTS, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: callerDirectory },
  });
}

it('resolves relative paths from the directory where npm was called', async () => {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'items.csv'), 'code,name,unit\n230410,Shackle,PCS');

  runCatalogue(directory, PUBLISH_ARGUMENTS);

  expect(await readLatestRelease(path.join(directory, 'releases'))).toMatchObject({ version: '1' });
});

it('reports invalid input without a stack trace', () => {
  expect(runCatalogue(createTemporaryDirectory(), PUBLISH_ARGUMENTS)).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringMatching(/error: .*no such file.*items\.csv'\n$/),
  });
});

it('exits with 2 after a usage error', () => {
  expect(runCatalogue(createTemporaryDirectory(), ['publish']).status).toBe(2);
});

it('succeeds if the reader of its output has closed the pipe', async () => {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, '--help']);

  child.stdout.destroy();

  expect(await once(child, 'exit')).toEqual([0, null]);
});
