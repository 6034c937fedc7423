import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import type { CartLine, Requisition } from '@forepeak/domain/requisition/schema';

import { selectCart } from '@app/data/requisitions/selectors';
import { createStore } from '@app/store/createStore';
import { createTestRequisition } from '@test/factories/requisitions';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { chooseAction, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import type { TestDevice } from '@test/support/testDevice';

export const HEADINGS = 'IMPA,Description,Unit,Qty,Remarks';

export async function launchOnCart(lines: CartLine[] = []): Promise<TestDevice> {
  return (await launchWithCart(createTestRequisition(lines))).device;
}

export async function chooseCartCommand(label: string): Promise<void> {
  await pressButton('More actions');
  await chooseAction(label);
}

/** Makes a file with this content the one that the user picks next. */
export async function setPickedFile(
  device: TestDevice,
  content: string | Uint8Array,
): Promise<void> {
  device.pickedFilePath = path.join(createTemporaryDirectory(), 'stores.csv');
  await writeFile(device.pickedFilePath, content);
}

export async function pickFile(device: TestDevice, content: string | Uint8Array): Promise<void> {
  await setPickedFile(device, content);
  await chooseCartCommand('Import or check a file');
  await pressButton('Choose file');
}

/** Opens the report of a CSV file that has `rows` below `HEADINGS`, so the first line is row 2. */
export async function openReport(device: TestDevice, rows: string[]): Promise<void> {
  await pickFile(device, [HEADINGS, ...rows].join('\n'));
  await screen.findByText('stores.csv');
}

export async function launchWithReport(...rows: string[]): Promise<TestDevice> {
  const device = await launchOnCart();
  await openReport(device, rows);
  return device;
}

/** Imports the report that is on screen, and waits for the cart. */
export async function importReport(destination = 'Add to cart'): Promise<void> {
  await pressButton(/^Import \d/);
  await chooseAction(destination);
  await screen.findByRole('button', { name: 'Export to Excel' });
}

/** Returns labels such as "Unknown code: 2", in the order shown. */
export function listGroupCounts(): string[] {
  return screen.getAllByRole('checkbox').map(filter => filter.props.accessibilityLabel);
}

/** Returns the cart that the app would load at its next launch. */
export async function loadStoredCart(device: TestDevice): Promise<Requisition> {
  return selectCart((await createStore(device.services)).store.getState());
}

/** iOS draws the back button natively. This event is how it asks the navigator to go back. */
export async function goBack(): Promise<void> {
  const [visibleText] = screen.getAllByText(/./);
  if (!visibleText) throw new Error('no screen is visible');
  await fireEvent(visibleText, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}
