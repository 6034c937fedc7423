import { createPhoneDriver } from '@dev/preview/phoneDriver';
import { ROPE } from '@test/factories/items';
import { startTestBackend } from '@test/support/testBackend';

import { openPreviewPage } from './previewPage';

it('focuses a date field and a picker without an error', async () => {
  const { page, pageErrors } = await openPreviewPage((await startTestBackend()).url);
  const phone = createPhoneDriver(page);
  await phone.installCatalogue();
  await phone.addItem(ROPE.code, '2');
  await phone.openTab('Cart');
  await phone.pressButton(/^Edit requisition details/);
  await phone.pressButton(/^Required by/);

  await page.getByLabel('Calendar').focus();
  await page.getByRole('combobox', { name: 'Department' }).focus();

  expect(pageErrors).toEqual([]);
});
