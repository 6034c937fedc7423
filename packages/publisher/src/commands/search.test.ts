import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory } from '@test/support/cleanup';

import { publishCatalogue } from '../publishCatalogue';

const ITEM_LIST =
  'code,name,unit\n000101,Leeks,KG\n610101,Pipe wrench,PCS\n610102,Ring spanner,PCS\n' +
  '790101,Bulb for lantern,PCS\n790201,Lantern,PCS\n';

async function runSearch(commandArguments: string[], input = '') {
  const directory = createTemporaryDirectory();
  const itemsFile = path.join(directory, 'items.csv');
  const releasesDirectory = path.join(directory, 'releases');
  await writeFile(itemsFile, ITEM_LIST);
  await publishCatalogue({ itemsFile, version: '1', releasesDirectory });
  const mainFile = path.join(__dirname, '../main.ts');
  return execFileSync(
    process.execPath,
    [
      '--import',
      'tsx',
      mainFile,
      'search',
      '--releases-directory',
      releasesDirectory,
      ...commandArguments,
    ],
    { input, encoding: 'utf8' },
  );
}

it('prints the matches, then the close matches with what was searched', async () => {
  const output = await runSearch(['spanner']);

  expect(output.trimEnd().split('\n')).toEqual([
    'Matches for "spanner":',
    '610102  PCS   Ring spanner',
    'Close matches (searched "wrench" for "spanner"):',
    '610101  PCS   Pipe wrench',
  ]);
});

it('prints the best matches first', async () => {
  const output = await runSearch(['lantern']);

  expect(output).toMatch(/^Best matches:\n790201 +PCS +Lantern\nMatches for "lantern":/);
});

it('prints one line of JSON for each line of standard input', async () => {
  const output = await runSearch(['--json'], '00 01 01\r\n\r\nleaks\nlantern');

  expect(
    output
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    { query: '00 01 01', bestMatches: [], matches: ['000101'], fuzzyMatches: [] },
    { query: '', bestMatches: [], matches: [], fuzzyMatches: [] },
    { query: 'leaks', bestMatches: [], matches: [], fuzzyMatches: ['000101'] },
    { query: 'lantern', bestMatches: ['790201'], matches: ['790101', '790201'], fuzzyMatches: [] },
  ]);
});
