import { screen } from '@testing-library/react-native';

import type { Requisition } from '@forepeak/domain/requisition/schema';

import { serializeValue } from '@app/data/persistence/storedEntry';
import { ACTIVE_IDS_ENTRY, getRequisitionEntry } from '@app/data/requisitions/requisitionStorage';

import { killApp, launchApp, launchWithCatalogue } from './app';
import { openTab } from './interactions';
import type { ReleaseOptions } from './testBackend';
import type { TestDevice } from './testDevice';

/** Replaces the device's requisitions. The first one becomes the cart. */
export function storeRequisitions(
  { storedValues }: TestDevice,
  cart: Requisition,
  ...others: Requisition[]
): void {
  const keyPrefix = getRequisitionEntry('').key;
  [...storedValues.keys()]
    .filter(key => key.startsWith(keyPrefix))
    .forEach(key => storedValues.delete(key));

  for (const requisition of [cart, ...others]) {
    const entry = getRequisitionEntry(requisition.id);
    storedValues.set(entry.key, serializeValue(entry, requisition));
  }
  storedValues.set(ACTIVE_IDS_ENTRY.key, serializeValue(ACTIVE_IDS_ENTRY, [cart.id]));
}

/** Launches the app offline with the test catalogue and these requisitions, on the Cart tab. */
export function launchWithCart(
  cart: Requisition,
  ...others: Requisition[]
): ReturnType<typeof launchWithCatalogue> {
  return launchReleaseWithCart({}, cart, ...others);
}

/** `launchWithCart` for another catalogue. */
export async function launchReleaseWithCart(
  releaseOptions: ReleaseOptions,
  cart: Requisition,
  ...others: Requisition[]
): ReturnType<typeof launchWithCatalogue> {
  const { device, backend } = await launchWithCatalogue(releaseOptions);
  await killApp();
  storeRequisitions(device, cart, ...others);
  await launchApp(device);
  await openTab('Cart');
  await screen.findByRole('button', { name: 'Export to Excel' });
  return { device, backend };
}
