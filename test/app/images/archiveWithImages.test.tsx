import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync, zipSync } from 'fflate';

import { ROPE } from '@test/factories/items';
import { killApp, launchApp, launchWithCatalogue, relaunchApp } from '@test/support/app';
import { chooseAction, pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';
import { openItem } from '@test/support/userFlows';

import { expectHomeScreen, getArchivePath, installFile, openSettings } from '../download/support';
import { createIllustratedRelease, getArchiveWithImagesPath } from './imageFixtures';
import {
  downloadCategory,
  expectText,
  launchWithImages,
  openOfflineImages,
  ROPE_ROW,
} from './imageFlows';

async function publishArchive() {
  const backend = await startTestBackend(await createIllustratedRelease());
  return { backend, filePath: getArchiveWithImagesPath(backend) };
}

async function installOnNewDevice({ backend, filePath }) {
  const device = createTestDevice(backend.url);
  device.setIsConnected(false);
  await launchApp(device);
  await installFile(device, filePath);
  await expectHomeScreen();
  return device;
}

async function sendCatalogue(device: TestDevice) {
  await relaunchApp(device);
  await openSettings();
  await pressButton('Send catalogue to another phone');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0]!.filePath;
}

function listFileEntries(filePath: string) {
  const entryNames = Object.keys(unzipSync(readFileSync(filePath)));
  return entryNames.filter(name => !name.endsWith('/')).sort();
}

describe('Install from file', () => {
  it('reports the images that it saved', async () => {
    await installOnNewDevice(await publishArchive());

    await expectText('Catalogue 2027.1 installed with 6 images');
  });

  it('makes the images available offline', async () => {
    await installOnNewDevice(await publishArchive());

    await openItem(ROPE);

    expect(await screen.findByTestId('diagram')).toBeOnTheScreen();
  });

  it('chooses the categories that it completed', async () => {
    await installOnNewDevice(await publishArchive());

    await openOfflineImages();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('omits and reports an image that does not match its key', async () => {
    const { backend, filePath } = await publishArchive();
    const entries = unzipSync(new Uint8Array(readFileSync(filePath)));
    entries[Object.keys(entries).find(name => name.startsWith('images/'))!]!.fill(0);
    writeFileSync(filePath, zipSync(entries));

    await installOnNewDevice({ backend, filePath });

    await expectText('Catalogue 2027.1 installed with 5 of its 6 images');
  });

  it('saves no image if the user declines the install', async () => {
    const { backend, filePath } = await publishArchive();
    const newerRelease = await backend.publishRelease({ version: '2027.2' });
    const device = await installOnNewDevice({
      backend,
      filePath: getArchivePath(backend, newerRelease),
    });
    await openSettings();
    await installFile(device, filePath);

    await chooseAction('Cancel');

    await screen.findByRole('button', { name: 'Install from file', disabled: false });
    expect(existsSync(`${device.services.fileSystem.dataDirectory}/images`)).toBe(false);
  });
});

describe('Send catalogue to another phone', () => {
  it("shares the same entries as the publisher's archive", async () => {
    const { backend, filePath } = await publishArchive();
    const device = await installOnNewDevice({ backend, filePath });

    const sentPath = await sendCatalogue(device);

    expect(listFileEntries(sentPath)).toEqual(listFileEntries(filePath));
  });

  it('gives another phone the catalogue and the saved images', async () => {
    const { backend, device } = await launchWithImages();
    await downloadCategory(ROPE_ROW);
    const filePath = await sendCatalogue(device);
    await killApp();

    await installOnNewDevice({ backend, filePath });

    await expectText('Catalogue 2027.1 installed with 1 image');
  });

  it('shares a catalogue that has no images', async () => {
    const { device } = await launchWithCatalogue();

    const sentPath = await sendCatalogue(device);

    expect(listFileEntries(sentPath)).toEqual(['catalogue.sqlite', 'manifest.json']);
  });

  it('removes the file at the next launch', async () => {
    const { device } = await launchWithCatalogue();
    const sentPath = await sendCatalogue(device);

    await relaunchApp(device);

    await waitFor(() => expect(existsSync(sentPath)).toBe(false));
  });

  it('checks the free space first', async () => {
    const { device } = await launchWithCatalogue();
    device.freeBytes = 1_000;
    await openSettings();

    await pressButton('Send catalogue to another phone');

    await expectText('Free 1 MB to continue');
    expect(device.sharedFiles).toEqual([]);
  });
});
