import { readFileSync } from 'node:fs';

import { createForm } from '@test/factories/forms';
import { readWorkbookRows } from '@test/support/readWorkbook';
import { createTestPublisher } from '@test/support/testPublisher';

import { createPreviewFormCommand } from './previewForm';

let formFile;

beforeEach(async () => {
  formFile = createTestPublisher().writeFile('form.xlsx', await createForm());
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

function runPreviewForm(outputFile, lineCount) {
  return createPreviewFormCommand()
    .exitOverride()
    .configureOutput({ writeErr: console.error })
    .parseAsync([formFile, '--output', outputFile, '--line-count', lineCount], { from: 'user' });
}

it('writes the headings and the requested number of lines', async () => {
  const outputFile = `${formFile}.filled.xlsx`;

  await runPreviewForm(outputFile, '7');

  expect(await readWorkbookRows(readFileSync(outputFile))).toHaveLength(8);
});

it.each(['0', '1000', '1.5', 'many'])('rejects the line count %s', async lineCount => {
  await expect(runPreviewForm(`${formFile}.filled.xlsx`, lineCount)).rejects.toThrow(
    'from 1 to 999',
  );
});

it('does not overwrite the form', async () => {
  await expect(runPreviewForm(formFile, '1')).rejects.toThrow('would overwrite the form');
});
