import { existsSync } from 'node:fs';

import { createForm, HEADING_ROW, LINE_ROW } from '@test/factories/forms';
import { createTestPublisher, SHACKLE } from '@test/support/testPublisher';

import { openLatestCatalogue } from '../releases/latestCatalogue';
import { loadForm } from './loadForm';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

async function writeForm(...parameters) {
  return publisher.writeFile('form.xlsx', await createForm(...parameters));
}

async function readPublishedForm() {
  const catalogue = await openLatestCatalogue(publisher.releasesDirectory);
  return catalogue.getCompanyForm().finally(() => catalogue.close());
}

it('keeps the form in a release that omits the option', async () => {
  const bytes = await createForm();
  await publisher.publishRows([SHACKLE], { formFile: publisher.writeFile('PUR-04.xlsx', bytes) });

  await publisher.publishRows([SHACKLE], { version: '2' });

  expect(await readPublishedForm()).toEqual({ fileName: 'PUR-04.xlsx', bytes });
});

it('removes the form if the option is null', async () => {
  await publisher.publishRows([SHACKLE], { formFile: await writeForm() });

  await publisher.publishRows([SHACKLE], { version: '2', formFile: null });

  expect(await readPublishedForm()).toBeNull();
});

it('rejects an empty option', async () => {
  await expect(publisher.publishRows([SHACKLE], { formFile: '' })).rejects.toThrow(
    '--form is empty',
  );
});

it('publishes nothing with a form that cannot be filled', async () => {
  const formFile = await writeForm([LINE_ROW, [{ formula: 'C1*2' }]]);

  await expect(publisher.publishRows([SHACKLE], { formFile })).rejects.toThrow('cell A2');

  expect(existsSync(publisher.releasesDirectory)).toBe(false);
});

it('says what happens to the values that have no placeholder', async () => {
  const { warnings } = await loadForm(await writeForm());

  expect(warnings).toEqual([
    expect.stringMatching(/{{line.remark}}.*appended to the description/),
    expect.stringMatching(/{{vesselName}}.*asks before it exports/),
  ]);
});

it('warns about a form that prints on one page', async () => {
  const formFile = await writeForm(
    [HEADING_ROW, LINE_ROW],
    sheet => (sheet.pageSetup.fitToPage = true),
  );

  expect((await loadForm(formFile)).warnings).toContainEqual(
    expect.stringContaining('prints too small'),
  );
});

it('warns about a form that does not import back', async () => {
  const formFile = await writeForm([['Vare', 'Enhet', 'Antall', 'Varenr'], LINE_ROW]);

  expect((await loadForm(formFile)).warnings).toContainEqual(
    expect.stringContaining('does not import'),
  );
});
