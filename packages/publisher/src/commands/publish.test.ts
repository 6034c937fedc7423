import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@test/support/cleanup';

import { createPublishCommand } from './publish';

let directory;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

afterEach(() => jest.restoreAllMocks());

async function runPublish(content, version, ...options) {
  const output = { stdout: '', stderr: '' };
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

it('prints the changes since the previous release', async () => {
  await runPublish('code,name,unit\n230410,Shackle,PCS\n230510,Hook,PCS', '1');

  const { stdout } = await runPublish('code,name,unit\n000140,Leeks,KG\n230410,Shackle,SET', '2');

  expect(stdout).toContain(
    [
      'Since version 1: 1 added, 1 changed, 1 removed.',
      '  added    000140  Leeks',
      '  changed  230410  Shackle (unit PCS -> SET)',
      '  removed  230510  Hook',
    ].join('\n'),
  );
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

it('says when the list names images but no directory is given', async () => {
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
  await runPublish('code,name,unit\n230410,Shackle,PCS', '1');
  const content = Buffer.from('code,name,unit\n000140,Purée,KG', 'latin1');

  const { stdout } = await runPublish(content, '2', '--encoding', 'windows-1252');

  expect(stdout).toContain('000140  Purée');
});
