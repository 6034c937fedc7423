import { screen, waitFor } from '@testing-library/react-native';

import {
  downloadFortyPercent,
  expectHomeScreen,
  getArchiveBytes,
  getFileRequests,
  getSentFileBytes,
  launchFirstRun,
  listCatalogueFiles,
  openSettings,
} from '@test/app/download/support';
import { SHACKLE } from '@test/factories/items';
import { launchApp, launchWithCatalogue, relaunchApp, setIsConnected } from '@test/support/app';
import { chooseAction, openTab, pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';
import { addItem } from '@test/support/userFlows';

it('check 1: a download reaches 100% and is verified', async () => {
  const { device } = await launchFirstRun();
  device.services.fileSystem.computeSha256 = () => new Promise(() => {});

  await pressButton('Download');

  expect(
    await screen.findByRole('progressbar', { name: 'Verifying', value: { now: 100 } }),
  ).toBeOnTheScreen();
});

it('check 1: after a download, Home lists categories with counts', async () => {
  await launchFirstRun();

  await pressButton('Download');

  await expectHomeScreen();
  expect(await screen.findByRole('button', { name: /23 · 5 items$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /19 · 1 item$/ })).toBeOnTheScreen();
});

it('check 2: in airplane mode, Download shows "No connection" with Retry, and no other screen', async () => {
  const backend = await startTestBackend();
  const device = createTestDevice(backend.url);
  device.setIsConnected(false);
  await launchApp(device);

  await pressButton('Download');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.queryAllByLabelText(/ tab|^Settings$|^Back$/)).toEqual([]);
});

it('check 3: a download that is killed at 40% resumes there at the next launch', async () => {
  const { backend, device } = await launchFirstRun();
  await downloadFortyPercent(backend);

  await relaunchApp(device);

  await expectHomeScreen();
  expect(getFileRequests(backend).map(request => request.headers.range)).toEqual([
    'bytes=0-',
    `bytes=${getArchiveBytes(backend.firstRelease, 0.4)}-`,
  ]);
  expect(getSentFileBytes(backend)).toBe(getArchiveBytes(backend.firstRelease));
});

async function deleteCatalogue() {
  await openSettings();
  await pressButton('Delete catalogue and re-download');
  await chooseAction('Delete catalogue');
  await screen.findByRole('button', { name: 'Download' });
}

it('check 12: deleting the catalogue removes its files and returns to the download screen', async () => {
  const { device } = await launchWithCatalogue();

  await deleteCatalogue();

  expect(screen.queryAllByLabelText(/ tab/)).toEqual([]);
  await waitFor(() => expect(listCatalogueFiles(device)).toEqual([]));
});

it('check 12: deleting the catalogue keeps the cart', async () => {
  const { device } = await launchWithCatalogue();
  await addItem(SHACKLE, '2');

  await deleteCatalogue();
  await relaunchApp(device);
  await setIsConnected(device, true);
  await pressButton('Download');
  await openTab('Cart');

  expect(await screen.findByText(SHACKLE.name)).toBeOnTheScreen();
});
