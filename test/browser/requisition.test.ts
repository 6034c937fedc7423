import { readFile } from 'node:fs/promises';

import { createPhoneDriver } from '@dev/preview/phoneDriver';
import { ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import { readWorkbookRows } from '@test/support/readWorkbook';
import { startTestBackend } from '@test/support/testBackend';

import { openPreviewPage } from './previewPage';

async function openInstalledApp() {
  const backend = await startTestBackend();
  const { page, pageErrors } = await openPreviewPage(backend.url);
  const phone = createPhoneDriver(page);
  await phone.installCatalogue();
  return { page, pageErrors, phone };
}

async function swipeLeft(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const [startX, centreY] = [x + width - 20, y + height / 2];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: startX, y: centreY }],
  });
  for (let offset = 10; offset <= distance; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: startX - offset, y: centreY }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

it('downloads, goes offline, searches, adds items and exports', async () => {
  const { page, pageErrors, phone } = await openInstalledApp();
  await page.context().setOffline(true);

  await phone.searchCatalogue('shackle 16mm');
  await phone.pressButton(/^Bow shackle, galvanised, 16 mm/);
  await phone.enterText('Quantity', '4');
  await phone.pressButton('Add to cart');
  await phone.pressButton('Back');
  await phone.addItem(ONIONS.code, '12,5');
  await phone.openTab('Cart');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton('Export to Excel'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Requisition_untitled_\d{8}-\d{4}\.xlsx$/);
  expect((await readWorkbookRows(await readFile(await download.path()))).slice(-2)).toEqual([
    [1, SHACKLE.code, SHACKLE.name, 'PCS', 4, null],
    [2, ONIONS.code, ONIONS.name, 'KG', 12.5, null],
  ]);
  expect(pageErrors).toEqual([]);
});

it('keeps the catalogue and the cart across a reload', async () => {
  const { page, phone } = await openInstalledApp();
  await phone.addItem(ROPE.code, '220');
  await phone.openTab('Cart');

  await page.reload();
  await phone.openTab('Cart');

  expect(await phone.getButton(/^Polypropylene rope/).innerText()).toContain('220 MTR');
});

it('does not pass a double tap in the quantity sheet to the tab below', async () => {
  const { page, phone } = await openInstalledApp();
  await page.clock.install({ time: 0 });
  await phone.searchCatalogue(ROPE.code);
  const { x, y, width } = await page.getByLabel(/^Cart tab/).boundingBox();
  await phone.pressButton(`Add ${ROPE.code} to cart`);
  await phone.getButton('Add to cart').waitFor();
  await page.clock.pauseAt(600_000);

  await page.touchscreen.tap(x + width / 2, y + 10);
  await phone.getButton('Add to cart').waitFor({ state: 'hidden' });
  await page.touchscreen.tap(x + width / 2, y + 10);

  expect(await page.getByLabel('Search tab').getAttribute('aria-selected')).toBe('true');
});

async function deleteFirstLineBySwipe() {
  const { page, phone } = await openInstalledApp();
  await phone.addItem(ROPE.code, '220');
  await phone.addItem(SHACKLE.code, '4');
  await phone.openTab('Cart');
  const ropeRow = phone.getButton(/^Polypropylene rope/);
  const { x: rowX } = await ropeRow.boundingBox();
  await swipeLeft(page, ropeRow, 240);
  await page.getByLabel('Cart tab, 1 line').waitFor();
  return { phone, ropeRow, rowX };
}

it('deletes a swiped line, and shows the next line unswiped', async () => {
  const { phone, rowX } = await deleteFirstLineBySwipe();

  expect((await phone.getButton(/^Bow shackle/).boundingBox()).x).toBe(rowX);
});

it('restores a swiped line unswiped on Undo', async () => {
  const { phone, ropeRow, rowX } = await deleteFirstLineBySwipe();

  await phone.pressButton('Undo');

  expect((await ropeRow.boundingBox()).x).toBe(rowX);
});

it('keeps the focused field above the Save button when the screen shrinks', async () => {
  const { page, phone } = await openInstalledApp();
  await phone.openTab('Cart');
  await phone.pressButton('Add non-catalogue item');
  const remarkField = page.getByLabel('Remark');
  await remarkField.click();

  await page.setViewportSize({ width: 390, height: 500 });

  await page.waitForFunction(() => document.activeElement.getBoundingClientRect().bottom < 420);
  const { y, height } = await remarkField.boundingBox();
  expect(y + height).toBeLessThan((await phone.getButton('Save').boundingBox()).y);
});

it('opens a confirmation from a menu', async () => {
  const { page, phone } = await openInstalledApp();
  await phone.addItem(ROPE.code, '220');
  await phone.openTab('Cart');

  await phone.pressButton('More actions');
  await phone.chooseAction('Clear cart');
  await phone.chooseAction('Remove 1 line');

  await page.getByText('The cart is empty').waitFor();
  expect(await phone.getButton('Export to Excel').isDisabled()).toBe(true);
});
