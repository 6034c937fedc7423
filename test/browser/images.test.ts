import type { Page } from 'playwright-core';

import { createIllustratedRelease, getImageRequests } from '@test/app/images/imageFixtures';
import { GLOVES, SHACKLE, type TestItem } from '@test/factories/items';
import { startTestBackend } from '@test/support/testBackend';

import { openPreviewPage } from './previewPage';

const TOUCH_STEP_COUNT = 12;

/** A finger's horizontal movement. */
interface Stroke {
  startX: number;
  endX: number;
  y: number;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function waitForText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).waitFor();
}

async function launchWithImages() {
  const backend = await startTestBackend(await createIllustratedRelease());
  const preview = await openPreviewPage(backend.url);
  await pressButton(preview.page, 'Download');
  await preview.page.getByRole('heading', { name: 'Categories' }).waitFor();
  return { ...preview, backend };
}

async function openViewer(page: Page, item: TestItem) {
  await page.getByLabel('Search tab').click();
  await page.getByRole('searchbox').fill(item.code);
  await pressButton(page, new RegExp(`^${item.name}`));
  await pressButton(page, /^Image 1 of \d$/);
  await page.getByRole('button', { name: 'Zoom in', disabled: false }).waitFor();
}

/** Sends touch events through Chromium's input pipeline, one finger for each stroke. */
async function dragFingers(page: Page, strokes: Stroke[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const touchPoints = strokes.map(({ startX, endX, y }, id) => ({
      id,
      x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
      y,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function pinchOpen(page: Page, focalX: number) {
  return dragFingers(page, [
    { startX: focalX - 5, endX: focalX - 150, y: 420 },
    { startX: focalX + 5, endX: focalX + 150, y: 420 },
  ]);
}

function swipeLeft(page: Page) {
  return dragFingers(page, [{ startX: 370, endX: 20, y: 420 }]);
}

/** Waits for any animation to end, and returns the position of the current image on screen. */
async function getRestingBox(page: Page) {
  const image = page.getByRole('img', { name: /, image \d of \d$/ });
  let box = await image.boundingBox();
  let previousBox;
  do {
    previousBox = box;
    await page.waitForTimeout(300);
    box = await image.boundingBox();
  } while (box!.x !== previousBox!.x || box!.width !== previousBox!.width);
  return box!;
}

it('zooms to at most 4× about the point between the fingers, however often they pinch', async () => {
  const { page, pageErrors } = await launchWithImages();
  await openViewer(page, SHACKLE);
  const fittedBox = await getRestingBox(page);
  const focalX = 155;

  await pinchOpen(page, focalX);
  await pinchOpen(page, focalX);

  const zoomedBox = await getRestingBox(page);
  expect(zoomedBox.width / fittedBox.width).toBeCloseTo(4);
  expect((focalX - zoomedBox.x) / zoomedBox.width).toBeCloseTo(focalX / fittedBox.width, 1);
  expect(pageErrors).toEqual([]);
});

it('zooms on a double tap', async () => {
  const { page } = await launchWithImages();
  await openViewer(page, SHACKLE);
  const session = await page.context().newCDPSession(page);
  const sendTap = () => [
    session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 200, y: 420 }],
    }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];

  // Awaiting each event could exceed the time limit of a double tap.
  await Promise.all([...sendTap(), ...sendTap()]);

  expect((await getRestingBox(page)).width / page.viewportSize()!.width).toBeCloseTo(2.5);
});

it('swipes to the next image', async () => {
  const { page } = await launchWithImages();
  await openViewer(page, SHACKLE);

  await swipeLeft(page);

  await waitForText(page, '2 of 3');
  expect((await getRestingBox(page)).x).toBeCloseTo(0);
});

it('pans a zoomed image as far as its edge, and stays on it', async () => {
  const { page } = await launchWithImages();
  await openViewer(page, SHACKLE);
  await pressButton(page, 'Zoom in');
  await getRestingBox(page);

  await swipeLeft(page);
  await swipeLeft(page);

  const { x, width } = await getRestingBox(page);
  expect(x + width).toBeCloseTo(page.viewportSize()!.width);
  expect(await page.getByText('1 of 3', { exact: true }).isVisible()).toBe(true);
});

it('opens a never-viewed image offline after its category was downloaded', async () => {
  const { page, backend } = await launchWithImages();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Offline images/);
  await page.getByRole('checkbox', { name: /^Clothing/ }).click();
  await pressButton(page, 'Download');
  await waitForText(page, '1 image saved');
  await page.context().setOffline(true);

  await openViewer(page, GLOVES);

  const image = page.getByRole('img', { name: `${GLOVES.name}, image 1 of 1` }).locator('img');
  expect(await image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBe(400);
  expect(getImageRequests(backend)).toEqual([]);
});
