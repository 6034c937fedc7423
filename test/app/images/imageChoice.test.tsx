import { screen } from '@testing-library/react-native';

import { relaunchApp } from '@test/support/app';
import { pressButton } from '@test/support/interactions';

import { OFFER_ROW } from '../download/updateFlows';
import { createIllustratedRelease, getArchiveRequests, getImageRequests } from './imageFixtures';
import {
  downloadCategory,
  expectText,
  launchWithImages,
  openOfflineImages,
  RIGGING_ROW,
  ROPE_ROW,
  startStalledDownload,
  toggleCategory,
} from './imageFlows';

/** Publishes a release that adds one image to Rigging, and leaves its offer on screen. */
async function offerUpdate({ backend, device }) {
  const release = await createIllustratedRelease('large.svg;added.svg');
  await backend.publishRelease({ ...release, version: '2027.2' });
  await relaunchApp(device);
  await pressButton('Settings');
  await pressButton('Check for update');
  await screen.findByText('Download update');
}

async function relaunchWithCancelledDownload() {
  const session = await startStalledDownload();
  await pressButton('Cancel');
  await screen.findByText('Paused');
  await relaunchApp(session.device);
  return session;
}

describe('the choice of categories', () => {
  it('survives a relaunch', async () => {
    const { device } = await launchWithImages();
    await openOfflineImages();
    await toggleCategory(ROPE_ROW);

    await relaunchApp(device);
    await openOfflineImages();

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(ROPE_ROW);
  });

  it('starts with the complete categories after an upgrade from format 1', async () => {
    const { device } = await launchWithImages();
    await downloadCategory(ROPE_ROW);
    const value = { job: null, fetchedArchiveList: null };
    device.storedValues.set('images', JSON.stringify({ formatVersion: 1, value }));

    await relaunchApp(device);
    await openOfflineImages();

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(ROPE_ROW);
  });
});

it('does not resume a job of format 1 that an update had ended', async () => {
  const { device, backend } = await launchWithImages();
  const totalSize = { imageCount: 4, sizeBytes: 19_000 };
  const job = { catalogueSha256: '0'.repeat(64), categoryIds: ['23'], totalSize, isPaused: false };
  const value = { job, fetchedArchiveList: null };
  device.storedValues.set('images', JSON.stringify({ formatVersion: 1, value }));

  await relaunchApp(device);
  await openOfflineImages();

  await expectText('Paused');
  expect(getArchiveRequests(backend)).toEqual([]);
});

describe('a finished category', () => {
  it('is confirmed by name', async () => {
    await launchWithImages();

    await downloadCategory(ROPE_ROW);

    expect(screen.getByRole('alert')).toHaveTextContent(/Saved: Rope/);
  });

  it('leaves no button for a second tap to start', async () => {
    await launchWithImages();

    await downloadCategory(ROPE_ROW);

    expect(screen.getByRole('button', { name: /^Download/ })).toBeDisabled();
  });
});

describe('a cancelled download', () => {
  it('can be dismissed', async () => {
    await relaunchWithCancelledDownload();
    await openOfflineImages();

    await pressButton('Dismiss');

    expect(screen.queryByText('Paused')).toBeNull();
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('is not dismissed by a double tap on Cancel', async () => {
    await startStalledDownload();
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now());

    await pressButton('Cancel');
    await pressButton('Dismiss');
    nowSpy.mockRestore();

    await expectText('Paused');
  });

  it('stays paused after an update', async () => {
    await offerUpdate(await relaunchWithCancelledDownload());

    await pressButton(OFFER_ROW);
    await screen.findByText('2027.2');
    await pressButton(/^Offline images/);

    await expectText('Paused');
  });
});

describe('the Settings row', () => {
  it('counts all missing images while no category is chosen', async () => {
    await launchWithImages();

    await pressButton('Settings');

    await expectText('6 of 6 images missing');
  });

  it('counts the missing images of the chosen categories', async () => {
    await relaunchWithCancelledDownload();

    await pressButton('Settings');

    await expectText('4 of 4 chosen images missing');
  });
});

describe('an update', () => {
  it('offers the new images of a chosen category with their size', async () => {
    const session = await launchWithImages();
    await downloadCategory(RIGGING_ROW);

    await offerUpdate(session);

    await expectText(/ \d KB \+ 9 KB for 1 image$/);
  });

  it('downloads only the new images of a chosen category', async () => {
    const session = await launchWithImages();
    await downloadCategory(RIGGING_ROW);
    await offerUpdate(session);

    await pressButton(OFFER_ROW);

    await expectText('5 chosen images, none missing');
    expect(getImageRequests(session.backend)).toHaveLength(1);
    expect(getArchiveRequests(session.backend)).toHaveLength(1);
  });

  it('offers no images of a category that is not chosen', async () => {
    const session = await launchWithImages();
    await downloadCategory(ROPE_ROW);

    await offerUpdate(session);

    await expectText(/^Version 2027\.2 · [^+]+$/);
  });

  it('continues an unfinished image download', async () => {
    const session = await startStalledDownload();
    session.backend.setFaults({ stallAfterBytes: 1_000, filesOnly: true });
    await offerUpdate(session);
    await screen.findByText(/^9 KB of \d+ KB$/);
    session.backend.setFaults({});

    await pressButton(OFFER_ROW);

    await expectText('5 chosen images, none missing');
  });
});

it('shows an image download on Home', async () => {
  const { backend, device } = await startStalledDownload();
  backend.setFaults({ stallConnection: true });

  await relaunchApp(device);

  expect(await screen.findByRole('progressbar', { name: 'Downloading images' })).toBeOnTheScreen();
});
