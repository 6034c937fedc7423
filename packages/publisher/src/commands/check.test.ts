import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@test/support/cleanup';

import { publishCatalogue } from '../publishCatalogue';

const MAIN_PATH = path.join(__dirname, '..', 'main.ts');

async function runCheck(fileContent, ...options) {
  const directory = createTemporaryDirectory();
  const itemsFile = path.join(directory, 'items.csv');
  const requisitionFile = path.join(directory, 'requisition.csv');
  writeFileSync(itemsFile, 'code,name,unit\n000140,Red onions,KG\n230410,Bow shackle,PCS');
  writeFileSync(requisitionFile, fileContent);
  await publishCatalogue({ itemsFile, version: '1', releasesDirectory: directory });

  const checkArguments = ['check', requisitionFile, '--releases-directory', directory, ...options];
  return spawnSync(process.execPath, ['--import', 'tsx', MAIN_PATH, ...checkArguments], {
    encoding: 'utf8',
  });
}

it('exits with 0 and prints only JSON when all lines are fine', async () => {
  const file = Buffer.from(
    'IMPA;Description;Unit;Qty\n;GALLEY;;\n140;Onions pelés;kg;2,5',
    'latin1',
  );

  const { status, stdout } = await runCheck(file, '--json', '--encoding', 'windows-1252');

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    lines: [
      { code: '000140', description: 'Onions pelés', unit: 'kg', quantity: 2.5, status: 'ok' },
    ],
  });
});

it('exits with 1 and prints a report when a line needs attention', async () => {
  const { status, stdout } = await runCheck(
    'IMPA,Description,Unit,Qty\n140,Onions,kg,2\n23041,Shackle,pcs,4',
  );

  expect(status).toBe(1);
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Unknown code (1)',
    '  Row 3: 23041 | Shackle | 4 pcs',
    '      "23041" is not a six-digit code.',
    '      Close match: 230410 Bow shackle (PCS)',
    '',
    'OK (1)',
    '  Row 2: 140 (read as 000140) | Onions | 2 kg',
    '      Catalogue: Red onions (KG)',
    '',
    'Lines that need attention: 1 of 2.',
  ]);
});

it('exits with 2 and says how to save a file that it cannot read', async () => {
  expect(await runCheck(Uint8Array.of(0xe9))).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('CSV UTF-8'),
  });
});
