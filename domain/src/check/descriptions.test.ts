import { TEST_ITEMS } from '@test/factories/items';
import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import { createImportDraft } from './importDraft';
import { readRequisitionText } from './readRequisition';
import { checkRequisition } from './report';

async function checkRows(...rows) {
  const source = readRequisitionText(['IMPA;Description;Qty', ...rows].join('\n'));
  return checkRequisition(source, await createInMemoryCatalogueDb(TEST_ITEMS));
}

it.each([
  ['Mooring rope 64 mm', 'The description is unlike this item. Check the code.'],
  ['Shackles', ''],
  ['16 mm', ''],
])('gives the code of a shackle described as %j the reason %j', async (description, reason) => {
  const { lines } = await checkRows(`230410;${description};4`);

  expect(lines).toMatchObject([{ status: 'ok', reason }]);
});

it.each([
  ['Shackle with certificate', 'Listed as Shackle with certificate'],
  ['GALV BOW SHACKLES 16MM', ''],
])('imports the description %j with the remark %j', async (description, remark) => {
  const { lines } = createImportDraft(await checkRows(`230410;${description};4`));

  expect(lines).toMatchObject([{ remark }]);
});

it('keeps the quantity of each description when lines with one code merge', async () => {
  const { lines } = createImportDraft(
    await checkRows('190210;Orange gloves;10', '190210;Blue gloves;4'),
  );

  expect(lines).toMatchObject([
    { quantity: 14, remark: '10 listed as Orange gloves; 4 listed as Blue gloves' },
  ]);
});
