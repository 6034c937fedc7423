import { screen } from '@testing-library/react-native';

import { launchWithCatalogue, setIsConnected } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';

import { createIllustratedRelease } from './imageFixtures';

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
