import { expect } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { launchWithCatalogue, setIsConnected } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';

import { createIllustratedRelease } from './imageFixtures';

export const RIGGING_ROW = /^Rigging Equipment/;
export const ROPE_ROW = /^Rope/;
export const RECEIVED_BYTES = 8_000;

/** Installs the release of `createIllustratedRelease`, and leaves the app online on Home. */
export async function launchWithImages(): ReturnType<typeof launchWithCatalogue> {
  const { device, backend } = await launchWithCatalogue(await createIllustratedRelease());
  await setIsConnected(device, true);
  return { device, backend };
}

export async function openOfflineImages(): Promise<void> {
  await openTab('Catalogue');
  await pressButton('Settings');
  await pressButton(/^Offline images/);
  await screen.findByText('Saved on this device');
}

export async function toggleCategory(name: RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeTruthy();
}

async function startCategoryDownload(name: RegExp): Promise<void> {
  await openOfflineImages();
  await toggleCategory(name);
  await pressButton('Download');
}

export async function downloadCategory(name: RegExp): Promise<void> {
  await startCategoryDownload(name);
  await screen.findByText(/^Saved: /);
}

/** Leaves the download of Rigging stalled after `RECEIVED_BYTES`. Later requests succeed. */
export async function startStalledDownload(): ReturnType<typeof launchWithImages> {
  const session = await launchWithImages();
  session.backend.setFaults({ stallAfterBytes: RECEIVED_BYTES });
  await startCategoryDownload(RIGGING_ROW);
  await screen.findByText(/^8 KB of \d+ KB$/);
  session.backend.setFaults({});
  return session;
}
