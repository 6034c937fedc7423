import { expect } from '@jest/globals';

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
  await phone.pressButton(/^More details/);
  await phone.pressButton(/^Required by/);

  await page.getByLabel('Calendar').focus();
  await page.getByRole('combobox', { name: 'Department' }).focus();

  expect(pageErrors).toEqual([]);
});

it('moves the focus with Next through a sheet that is longer than the screen', async () => {
  const lineCount = 20;
  const { page } = await openPreviewPage((await startTestBackend()).url);
  const phone = createPhoneDriver(page);
  await phone.installCatalogue();
  await phone.openTab('Cart');
  await phone.pressButton('Paste a list');
  const rows = Array.from({ length: lineCount }, (_, index) => `Spare ${index}\tPCS\t1`);
  await phone.enterText('Your list', ['Description\tUnit\tQty', ...rows].join('\n'));
  await phone.pressButton('Check list');
  await phone.pressButton(`Import ${lineCount} lines`);
  await phone.chooseAction('Add to cart');
  await phone.pressButton('Quantities');
  await page.getByLabel('Order: Spare 0').click();

  for (let index = 1; index < lineCount; index++) await phone.pressButton('Next');
  await page.keyboard.type('75');

  expect(await page.getByLabel('Order: Spare 19').inputValue()).toBe('75');
});
