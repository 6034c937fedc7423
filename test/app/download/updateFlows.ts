import { screen } from '@testing-library/react-native';

import type { PatchArchive, Release } from '@forepeak/domain/release';

import { GLOVES, ROPE } from '@test/factories/items';
import { pressButton } from '@test/support/interactions';

import { launchOnSettings, type Session } from './support';

export const UPDATE = { version: '2027.2', items: [GLOVES, { ...ROPE, unit: 'C/L' }] };
export const UP_TO_DATE_TEXT = 'The catalogue is up to date';
export const OFFER_ROW = /^Download update, /;

/** Leaves the app online on Settings, with `UPDATE` on offer. */
export async function launchWithOfferedUpdate(): Promise<
  Session & { release: Release; patch: PatchArchive }
> {
  const { backend, device } = await launchOnSettings();
  const release = await backend.publishRelease(UPDATE);
  const patch = release.patches?.[0];
  if (!patch) throw new Error(`release ${release.version} has no patch`);
  await pressButton('Check for update');
  await screen.findByText('Download update');
  return { backend, device, release, patch };
}
