import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { unzipSync } from 'fflate';

import { createWorkbookFile, FIRST_SHEET_PATH } from '@test/factories/spreadsheets';
import { createTemporaryDirectory } from '@test/support/cleanup';

import { publishCatalogue } from '../publishCatalogue';
import { streamZip } from '../releases/streamZip';

const MAIN_PATH = path.join(__dirname, '..', 'main.ts');
const HEAP_LIMIT_OPTION = '--max-old-space-size=96';

async function runCheck(fileContent, ...options) {
  const directory = createTemporaryDirectory();
  const itemsFile = path.join(directory, 'items.csv');
  const requisitionFile = path.join(directory, 'requisition.csv');
  writeFileSync(itemsFile, 'code,name,unit\n000140,Red onions,KG\n230410,Bow shackle,PCS');
  writeFileSync(requisitionFile, fileContent);
  await publishCatalogue({ itemsFile, version: '1', releasesDirectory: directory });

  const checkArguments = ['check', requisitionFile, '--releases-directory', directory, ...options];
  return spawnSync(
    process.execPath,
    [HEAP_LIMIT_OPTION, '--import', 'tsx', MAIN_PATH, ...checkArguments],
    {
      encoding: 'utf8',
    },
  );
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
    '  Row 3: 23041 · Shackle · pcs · 4',
    '      Read as 4 pcs of Shackle',
    '      "23041" is not a six-digit code.',
    '      Close match: 230410 Bow shackle (PCS)',
    '',
    'OK (1)',
    '  Row 2: 140 · Onions · kg · 2',
    '      Read as 2 kg of 000140 Red onions (KG)',
    '',
    'Text cannot show hidden or struck-through rows, so every row was read.',
    'Lines that need attention: 1 of 2.',
  ]);
});

it('exits with 1 when a possible item is left out', async () => {
  expect(await runCheck('230410 x 4\nwire brush')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('Possible items left out: 1.'),
    stderr: expect.stringContaining('Row 2 may be an item, and was left out: wire brush'),
  });
});

it('exits with 2 and names --encoding for text that is not UTF-8', async () => {
  expect(await runCheck(Uint8Array.of(0xe9))).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('--encoding windows-1252'),
  });
});

describe('a file with unknown headings', () => {
  const FILE_TEXT = 'Koodi;Varasto;Määrä\n230410;1;4';

  it('exits with 2 and names --column', async () => {
    expect(await runCheck(FILE_TEXT)).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('--column quantity=K'),
    });
  });

  it('is read with columns named by heading and by letter', async () => {
    const { stdout } = await runCheck(
      FILE_TEXT,
      '--json',
      '--column',
      'code=koodi',
      '--column',
      'quantity=C',
    );

    expect(JSON.parse(stdout).lines).toMatchObject([{ code: '230410', quantity: 4, status: 'ok' }]);
  });
});

it('suggests items for every line of a long list without codes', async () => {
  const rows = Array.from({ length: 150 }, (_, index) => `Shackle ${index} mm,pcs,1`);

  const { stdout } = await runCheck(['Description,Unit,Qty', ...rows].join('\n'));

  expect(stdout.match(/Close match: 230410/g)).toHaveLength(150);
});

describe('within the heap limit', () => {
  const INFLATED_BYTES = 0x0800_0000;

  /** Returns a workbook of about 150 kB whose sheet inflates to 134 MB. */
  async function createCompressedWorkbook() {
    const parts = unzipSync(await createWorkbookFile({ Stores: [['IMPA']] }));
    parts[FIRST_SHEET_PATH] = Buffer.alloc(INFLATED_BYTES, ' ');
    return buffer(streamZip(Object.entries(parts).map(([name, content]) => ({ name, content }))));
  }

  async function createWorkbookWithFalseSize() {
    const file = await createCompressedWorkbook();
    // In the central directory, an entry's inflated size is 22 bytes before its name.
    file.writeUInt32LE(100, file.lastIndexOf(FIRST_SHEET_PATH) - 22);
    return file;
  }

  it.each([
    ['an oversized file', () => Buffer.alloc(11_000_000, 'a'), 'larger than 10 MB'],
    ['a highly compressed workbook', createCompressedWorkbook, '64 MB once uncompressed'],
    ['such a workbook with a false size', createWorkbookWithFalseSize, 'The file is damaged'],
    ['millions of rows', () => `IMPA,Qty\n${'1\n'.repeat(4_900_000)}`, 'more than 10,000 rows'],
    ['millions of empty lines', () => '\n'.repeat(9_900_000), 'more than 10,000 rows'],
    ['millions of lines of one comma', () => ',\n'.repeat(4_900_000), 'more than 10,000 rows'],
  ])('rejects %s', async (_, createContent, expectedMessage) => {
    expect(await runCheck(await createContent())).toMatchObject({
      status: 2,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
