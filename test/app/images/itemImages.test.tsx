import { readdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { GLOVES, ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import { relaunchApp, setIsConnected } from '@test/support/app';
import { installFakeClock } from '@test/support/fakeClock';
import { pressButton } from '@test/support/interactions';
import { matchRow, openItem, searchCatalogue } from '@test/support/userFlows';

import { FIRST_RETRY_DELAY_MS } from '../download/support';
import { getImageRequests } from './imageFixtures';
import { launchWithImages } from './imageFlows';

const OFFLINE_TEXT = 'Image available when online';

async function launchWithCachedRope() {
  const session = await launchWithImages();
  await openItem(ROPE);
  await screen.findByTestId('diagram');
  await relaunchApp(session.device);
  return session;
}

describe('item screen', () => {
  it('shows a thumbnail for each diagram and raster image', async () => {
    await launchWithImages();

    await openItem(SHACKLE);

    await waitFor(() => expect(screen.getAllByTestId('diagram')).toHaveLength(2));
    expect((await screen.findByTestId('cached-image')).props.source.uri).toMatch(/^file:/);
  });

  it('has no image group for an item without images', async () => {
    await launchWithImages();

    await openItem(ONIONS);

    expect(screen.queryByRole('heading', { name: /^Image/ })).toBeNull();
  });

  it('replaces the offline placeholder with the image when the network returns', async () => {
    const { device } = await launchWithImages();
    await setIsConnected(device, false);
    await openItem(ROPE);
    await screen.findByText(OFFLINE_TEXT);

    await setIsConnected(device, true);

    expect(await screen.findByTestId('diagram')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  });

  it('loads the image on a timed retry, without a connectivity event', async () => {
    const { backend } = await launchWithImages();
    const clock = installFakeClock();
    backend.setFaults({ loginPage: true });
    await openItem(ROPE);
    await screen.findByText(OFFLINE_TEXT);

    backend.setFaults({});
    await clock.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(await screen.findByTestId('diagram')).toBeOnTheScreen();
  });

  it('shows a viewed image offline after a restart', async () => {
    const { device } = await launchWithCachedRope();
    await setIsConnected(device, false);

    await openItem(ROPE);

    expect(await screen.findByTestId('diagram')).toBeOnTheScreen();
  });

  it('downloads an image again if its cached file is corrupt', async () => {
    const { device } = await launchWithCachedRope();
    const directory = `${device.services.fileSystem.dataDirectory}/images`;
    writeFileSync(`${directory}/${readdirSync(directory).find(name => name.endsWith('.svg'))}`, '');

    await openItem(ROPE);
    await fireEvent(await screen.findByTestId('cached-image'), 'error');

    expect(await screen.findByTestId('diagram')).toBeOnTheScreen();
  });

  it('shows a placeholder, and sends no new request, if an intact image fails to decode', async () => {
    const { backend } = await launchWithImages();
    await openItem(GLOVES);

    await fireEvent(await screen.findByTestId('cached-image'), 'error');

    expect(await screen.findByText('Image cannot be shown')).toBeOnTheScreen();
    expect(getImageRequests(backend)).toHaveLength(1);
  });

  it('downloads a corrupt raster image again after it fails to decode', async () => {
    const { backend } = await launchWithImages();
    await openItem(GLOVES);
    const image = await screen.findByTestId('cached-image');
    writeFileSync(fileURLToPath(image.props.source.uri), 'corrupt');

    await fireEvent(image, 'error');

    await waitFor(() => expect(getImageRequests(backend)).toHaveLength(2));
    expect(await screen.findByTestId('cached-image')).toBeOnTheScreen();
  });

  it('offers Retry in the viewer after an error status for an image', async () => {
    const { backend } = await launchWithImages();
    backend.setFaults({ errorStatus: 503 });
    await openItem(ROPE);
    await pressButton('Image 1 of 1, Image could not be downloaded');
    await screen.findByRole('button', { name: 'Retry' });
    backend.setFaults({});

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', { name: 'Zoom in', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('list rows', () => {
  it('neither show nor request an image that is not cached', async () => {
    const { backend } = await launchWithImages();

    await searchCatalogue(GLOVES.code);
    await screen.findByRole('button', { name: matchRow(GLOVES.name) });

    expect(screen.queryByTestId('cached-image')).toBeNull();
    expect(getImageRequests(backend)).toEqual([]);
  });

  it.each([
    ['section', ['Rope & Hawsers']],
    ['subsection', ['Rope & Hawsers', 'Fibre ropes']],
  ])('show a cached image for a %s', async (level, parentNames) => {
    await launchWithCachedRope();

    for (const name of parentNames) await pressButton(matchRow(name));

    const row = await screen.findByRole('button', { name: matchRow(ROPE[level]) });
    expect(await within(row).findByTestId('cached-image')).toBeOnTheScreen();
  });

  it('show a cached image', async () => {
    await launchWithCachedRope();

    await searchCatalogue(ROPE.code);

    expect(await screen.findByTestId('cached-image')).toBeOnTheScreen();
  });
});

it('launches and searches while a read of the cache directory never ends', async () => {
  const { device } = await launchWithCachedRope();
  const { fileSystem } = device.services;
  const { listDirectory } = fileSystem;
  fileSystem.listDirectory = path =>
    path.endsWith('/images') ? new Promise(() => undefined) : listDirectory(path);

  await relaunchApp(device);
  await searchCatalogue(GLOVES.code);

  expect(await screen.findByRole('button', { name: matchRow(GLOVES.name) })).toBeOnTheScreen();
});
