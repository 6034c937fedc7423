import { readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { LATEST_MANIFEST_FILE_NAME } from '@forepeak/domain/release';

import { ROPE } from '@test/factories/items';
import { launchApp, launchWithCatalogue, relaunchApp, setIsConnected } from '@test/support/app';
import { installFakeClock } from '@test/support/fakeClock';
import { chooseAction, pressButton } from '@test/support/interactions';
import { startTestBackend, type TestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';
import { openItem } from '@test/support/userFlows';

import { expectHomeScreen, FIRST_RETRY_DELAY_MS, getArchivePath } from '../download/support';
import { createIllustratedRelease, getArchiveRequests, getImageRequests } from './imageFixtures';
import {
  downloadCategory,
  expectText,
  launchWithImages,
  openOfflineImages,
  RECEIVED_BYTES,
  RIGGING_ROW,
  ROPE_ROW,
  startStalledDownload,
  toggleCategory,
} from './imageFlows';

async function expectResumedArchive(backend: TestBackend) {
  await expectText('4 images saved');
  expect(getArchiveRequests(backend).map(request => request.headers.range)).toEqual([
    'bytes=0-',
    `bytes=${RECEIVED_BYTES}-`,
  ]);
}

async function installFromFile(backend: TestBackend) {
  const device = createTestDevice(backend.url);
  device.pickedFilePath = getArchivePath(backend, backend.firstRelease);
  device.setIsConnected(false);
  await launchApp(device);
  await pressButton('Install from file');
  await expectHomeScreen();
  await setIsConnected(device, true);
  return device;
}

it('shows the sizes before it downloads anything', async () => {
  const { backend } = await launchWithImages();
  backend.requests.length = 0;

  await openOfflineImages();

  expect(screen.getByRole('checkbox', { name: /^Rigging.*4 images · \d+ KB$/ })).toBeOnTheScreen();
  await expectText(/^6 images · \d+ KB$/);
  expect(backend.requests).toEqual([]);
});

it('downloads every category with one archive each', async () => {
  const { backend } = await launchWithImages();
  await openOfflineImages();

  await pressButton('Download all');

  await expectText('All images are saved');
  expect(getArchiveRequests(backend)).toHaveLength(3);
  expect(getImageRequests(backend)).toEqual([]);
});

it('shows an image that was never viewed offline, after its category was downloaded', async () => {
  const { device } = await launchWithImages();
  await downloadCategory(ROPE_ROW);
  await setIsConnected(device, false);

  await openItem(ROPE);

  expect(await screen.findByTestId('diagram')).toBeOnTheScreen();
});

it('offers every category again after Deselect all', async () => {
  await launchWithImages();
  await openOfflineImages();
  await pressButton('Select all');

  await pressButton('Deselect all');

  expect(screen.getByRole('button', { name: 'Download all' })).toBeEnabled();
});

it('disables the download while offline', async () => {
  await launchWithCatalogue(await createIllustratedRelease());

  await openOfflineImages();

  await expectText(/needs a connection/);
  expect(screen.getByRole('button', { name: 'Download all' })).toBeDisabled();
});

it('says that a catalogue has no images', async () => {
  await launchWithCatalogue();

  await openOfflineImages();

  await expectText('This catalogue has no images');
});

it('clears the saved images after confirmation', async () => {
  await launchWithImages();
  await openOfflineImages();
  await pressButton('Download all');
  await screen.findByText('All images are saved');

  await pressButton('Clear saved images');
  await chooseAction('Clear images');

  await expectText('0 images · 0 KB of 200 MB');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

describe('an interrupted archive', () => {
  it('resumes automatically after the app was killed', async () => {
    const { device, backend } = await startStalledDownload();

    await relaunchApp(device);
    await openOfflineImages();

    await expectResumedArchive(backend);
  });

  it('shows its progress after a relaunch, before any data arrives', async () => {
    const { device, backend } = await startStalledDownload();
    backend.setFaults({ stallConnection: true });

    await relaunchApp(device);
    await openOfflineImages();

    await expectText(/^8 KB of \d+ KB$/);
  });

  it('waits for Resume after Cancel and a restart', async () => {
    const { device, backend } = await startStalledDownload();
    await pressButton('Cancel');
    await screen.findByText('Paused');
    await relaunchApp(device);
    await openOfflineImages();
    await screen.findByText(/^8 KB of \d+ KB$/);

    await pressButton('Resume');

    await expectResumedArchive(backend);
  });

  it('resumes automatically after a disconnection', async () => {
    const { backend } = await launchWithImages();
    const clock = installFakeClock();
    backend.setFaults({ failAfterBytes: RECEIVED_BYTES });
    await openOfflineImages();
    await toggleCategory(RIGGING_ROW);
    await pressButton('Download');
    await screen.findByText('Waiting for a connection');

    backend.setFaults({});
    await clock.advanceTime(FIRST_RETRY_DELAY_MS);

    await expectResumedArchive(backend);
  });
});

describe('a selection that cannot fit', () => {
  it('is rejected if it exceeds the cache', async () => {
    const backend = await startTestBackend(await createIllustratedRelease());
    const manifestPath = `${backend.releasesDirectory}/${LATEST_MANIFEST_FILE_NAME}`;
    const manifest = readFileSync(manifestPath, 'utf8');
    writeFileSync(manifestPath, manifest.replace(/("extractedBytes":) ?\d+/g, '$1 90000000'));
    await installFromFile(backend);

    await openOfflineImages();

    await expectText(/take 270\.0 MB, and Forepeak keeps at most 200 MB/);
    expect(screen.getByRole('button', { name: 'Download all' })).toBeDisabled();
  });

  it('is rejected before any request if it exceeds the free space', async () => {
    const { device, backend } = await launchWithImages();
    device.freeBytes = 10_000;
    await openOfflineImages();

    await pressButton('Download all');

    await expectText('Free 1 MB to continue');
    expect(getArchiveRequests(backend)).toEqual([]);
  });
});

describe('a catalogue installed from a file', () => {
  it('uses the archives of a backend that serves the same release', async () => {
    const backend = await startTestBackend(await createIllustratedRelease());
    await installFromFile(backend);
    await openOfflineImages();

    await pressButton('Download all');

    await expectText('All images are saved');
    expect(getArchiveRequests(backend)).toHaveLength(3);
  });

  async function openWithAnotherRelease() {
    const backend = await startTestBackend(await createIllustratedRelease());
    await installFromFile(backend);
    const release = await createIllustratedRelease('added.svg');
    await backend.publishRelease({ ...release, version: '2027.2' });
    await openOfflineImages();
    return backend;
  }

  it('states no size if the backend serves another release', async () => {
    await openWithAnotherRelease();

    await expectText('6 images · size not known');
  });

  it('downloads single images if the backend serves another release', async () => {
    const backend = await openWithAnotherRelease();

    await pressButton('Download all');

    await expectText('All images are saved');
    expect(getArchiveRequests(backend)).toEqual([]);
  });

  it('offers no download until the backend has answered', async () => {
    const backend = await startTestBackend(await createIllustratedRelease());
    await installFromFile(backend);
    backend.setFaults({ failConnection: true });

    await openOfflineImages();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Download all' })).toBeNull();
  });
});
