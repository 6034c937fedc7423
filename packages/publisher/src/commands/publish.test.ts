import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createWorkbookFile } from '@test/factories/spreadsheets';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { createDiagram } from '@test/support/testPublisher';

import { createPublishCommand } from './publish';

const FIRST_LIST = 'code,name,unit\n230410,Shackle,PCS\n230510,Hook,PCS';
const SECOND_LIST = 'code,name,unit\n000140,Leeks,KG\n230410,Shackle,SET';

let directory;
/** The output of the last run. */
let output;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

afterEach(() => jest.restoreAllMocks());

async function runPublish(content, version, ...options) {
  output = { stdout: '', stderr: '' };
  jest.spyOn(console, 'log').mockImplementation(text => (output.stdout += `${text}\n`));
  jest.spyOn(console, 'error').mockImplementation(text => (output.stderr += `${text}\n`));
  const itemsFile = path.join(directory, 'items.csv');
  writeFileSync(itemsFile, content);

  await createPublishCommand()
    .exitOverride()
    .configureOutput({ writeErr: console.error })
    .parseAsync([itemsFile, '--version', version, '--releases-directory', directory, ...options], {
      from: 'user',
    });
  return output;
}

it('prints the changes, and then the summary', async () => {
  await runPublish(FIRST_LIST, '1', '--notice', 'Licensed');

  const { stdout } = await runPublish(SECOND_LIST, '2', '--allow-removals');

  expect(stdout.trimEnd().split('\n')).toEqual([
    '  added    000140  Leeks',
    '  changed  230410  Shackle (unit PCS -> SET)',
    '  removed  230510  Hook',
    'Published version 2 with 2 items.',
    'Since version 1: 1 added, 1 changed, 1 removed.',
    'Notice:   Licensed',
    expect.stringMatching(/^Download: \d+ kB \(\d+ kB installed\)$/),
    'Update:   1 kB from version 1',
    expect.stringMatching(/^Archive: {2}.*forepeak-2-\w{16}\.zip$/),
  ]);
});

it('names the archive with images in the summary', async () => {
  writeFileSync(path.join(directory, 'bow.svg'), createDiagram(1));
  const content = 'code,name,unit,image\n230410,Shackle,PCS,bow.svg';

  const { stdout } = await runPublish(content, '1', '--images-directory', directory);

  expect(existsSync(/^Archive with images: (.+)$/m.exec(stdout)[1])).toBe(true);
});

it('counts the warnings in the summary', async () => {
  const content = `${FIRST_LIST}\n1502XX,Pillow,PCS\n230411,Oakum,FATHOM`;

  const { stdout } = await runPublish(content, '1', '--skip-invalid');

  expect(stdout).toContain('Warnings: 1 skipped row, 1 unknown unit\n');
});

it('removes the notice with --no-notice', async () => {
  await runPublish(FIRST_LIST, '1', '--notice', 'Licensed');

  const { stdout } = await runPublish(FIRST_LIST, '2', '--no-notice');

  expect(stdout).not.toContain('Notice:');
});

describe('--dry-run', () => {
  it('writes nothing', async () => {
    await runPublish(FIRST_LIST, '1', '--dry-run');

    expect(readdirSync(directory)).toEqual(['items.csv']);
  });

  it('prints the changes, and then the summary', async () => {
    await runPublish(FIRST_LIST, '1');

    const { stdout } = await runPublish(`${FIRST_LIST}\n000140,Leeks,KG`, '2', '--dry-run');

    expect(stdout.trimEnd().split('\n')).toEqual([
      '  added    000140  Leeks',
      'Dry run of version 2 with 3 items. Nothing was written.',
      'Since version 1: 1 added, 0 changed, 0 removed.',
    ]);
  });

  it('lists excessive removals before it fails', async () => {
    await runPublish(FIRST_LIST, '1');

    await expect(runPublish(SECOND_LIST, '2', '--dry-run')).rejects.toThrow('1 of 2 items');
    expect(output.stdout).toContain('  removed  230510  Hook');
  });
});

it.each([
  ['skipped rows', '1502XX,Pillow,PCS,', 'Skipped 1 invalid row:\n  Row 3: code "1502XX"'],
  ['merged duplicates', '230410,Shackle,PCS,', 'Merged 1 identical duplicate row.'],
  ['unknown units', '230411,Oakum,FATHOM,', 'FATHOM: 1 item'],
  ['missing images', '230411,Hook,PCS,hook.png', 'Left out 1 image:\n  Row 3: hook.png: not found'],
])('reports %s on standard error', async (_subject, row, expectedText) => {
  const content = `code,name,unit,image\n230410,Shackle,PCS,\n${row}`;

  const { stderr } = await runPublish(
    content,
    '1',
    '--skip-invalid',
    '--images-directory',
    directory,
  );

  expect(stderr).toContain(expectedText);
});

describe('a workbook', () => {
  const ROWS = [
    ['code', 'name', 'unit'],
    ['230410', 'Shackle', 'PCS'],
    ['230510', 'Hook', 'PCS'],
  ];

  function createListWithStruckRow(rows) {
    return createWorkbookFile({ Deck: rows }, workbook => {
      workbook.getWorksheet('Deck').getRow(3).font = { strike: true };
    });
  }

  it('is published without its struck-through rows', async () => {
    await runPublish(FIRST_LIST, '1');

    const { stdout } = await runPublish(
      await createListWithStruckRow(ROWS),
      '2',
      '--allow-removals',
    );

    expect(stdout).toContain('  removed  230510  Hook');
  });

  it('has its struck-through rows reported', async () => {
    const { stderr } = await runPublish(await createListWithStruckRow(ROWS), '1');

    expect(stderr).toContain('Left out 1 struck-through row:\n  Sheet "Deck", row 3');
  });

  it('may list the code of a struck-through row again', async () => {
    const content = await createListWithStruckRow([...ROWS, ['230510', 'Hook', 'SET']]);

    const { stdout } = await runPublish(content, '1');

    expect(stdout).toContain('Published version 1 with 2 items.');
  });

  it('is published with its hidden rows', async () => {
    const content = await createWorkbookFile({ Deck: ROWS }, workbook => {
      workbook.getWorksheet('Deck').getRow(3).hidden = true;
    });

    const { stdout } = await runPublish(content, '1');

    expect(stdout).toContain('Published version 1 with 2 items.');
  });
});

it('warns if the list names images but no directory is given', async () => {
  const { stderr } = await runPublish('code,name,unit,image\n230410,Shackle,PCS,bow.png', '1');

  expect(stderr).toContain('The list names images for 1 item. Pass --images-directory');
});

it('reads the columns that --column names', async () => {
  const options = ['--column', 'code=Nr', '--column', 'Name=Vare', '--column', 'unit=Enhet'];

  const { stdout } = await runPublish('Nr,Vare,Enhet\n230410,Sjakkel,PCS', '1', ...options);

  expect(stdout).toContain('Published version 1 with 1 item.');
});

it.each(['price=Pris', 'code', 'code='])('rejects --column %s', async option => {
  await expect(runPublish('', '1', '--column', option)).rejects.toThrow('Expected FIELD=HEADER');
});

it('reads the encoding that --encoding names', async () => {
  await runPublish(FIRST_LIST, '1');
  const content = Buffer.from(`${FIRST_LIST}\n000140,Purée,KG`, 'latin1');

  const { stdout } = await runPublish(content, '2', '--encoding', 'windows-1252');

  expect(stdout).toContain('000140  Purée');
});
