import { cpSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { publishCatalogue } from '@forepeak/publisher/publishCatalogue';

import { startDevBackend } from '@dev/backend/devBackend';
import { launchApp } from '@test/support/app';
import { addCleanupTask, createTemporaryDirectory } from '@test/support/cleanup';
import { pressButton } from '@test/support/interactions';
import { createTestDevice } from '@test/support/testDevice';
import { VERSION_1_RELEASES_DIRECTORY } from '@test/support/version1Device';

import { openOfflineImages } from '../images/imageFlows';
import {
  expectHomeScreen,
  expectOnlyDatabase,
  getFileRequests,
  installFile,
  openSettings,
} from './support';
import { OFFER_ROW } from './updateFlows';

const HOME_TEXT = /^Version 2027\.2 .* 6 items$/;

/** Launches a fresh install whose backend serves a copy of version 1.0.0's releases. */
async function launchWithVersion1Backend() {
  const releasesDirectory = createTemporaryDirectory();
  cpSync(VERSION_1_RELEASES_DIRECTORY, releasesDirectory, { recursive: true });
  const backend = await startDevBackend({ releasesDirectory });
  addCleanupTask(() => backend.close());
  const device = createTestDevice(backend.url);
  await launchApp(device);
  return { backend, device, releasesDirectory };
}

it('is installed by download', async () => {
  await launchWithVersion1Backend();

  await pressButton('Download');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

it('is installed from its file', async () => {
  const { device, releasesDirectory } = await launchWithVersion1Backend();

  await installFile(device, `${releasesDirectory}/catalogue/forepeak-2027.2-6ff62a89fed34cc2.zip`);

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

it('provides its images', async () => {
  await launchWithVersion1Backend();
  await pressButton('Download');
  await openOfflineImages();

  await pressButton('Download all');

  expect(await screen.findByText('All images are saved')).toBeOnTheScreen();
});

it('is the base of a patch to a release of the current publisher', async () => {
  const { backend, device, releasesDirectory } = await launchWithVersion1Backend();
  await pressButton('Download');
  await expectHomeScreen();
  const itemsFile = `${createTemporaryDirectory()}/items.csv`;
  writeFileSync(itemsFile, 'code,name,unit\n230410,Bow shackle,PCS');
  const { release } = await publishCatalogue({
    itemsFile,
    version: '2027.3',
    releasesDirectory,
    allowRemovals: true,
  });
  await openSettings();
  await pressButton('Check for update');

  await pressButton(OFFER_ROW);

  await expectOnlyDatabase(device, release);
  expect(getFileRequests(backend).at(-1)!.url).toMatch(/^\/catalogue\/patch-/);
});
