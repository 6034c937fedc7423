import { readFile } from 'node:fs/promises';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GLOVES, ROPE, SHACKLE, type TestItem } from '@test/factories/items';
import { addDelivery } from '@test/factories/requisitions';
import { chooseAction, pressButton } from '@test/support/interactions';
import { failStorageWrites, finishSheet, typeQuantity } from '@test/support/quantitySheet';
import { readWorkbookRows } from '@test/support/readWorkbook';
import { launchWithCart } from '@test/support/storedRequisitions';
import { matchRow, saveForm } from '@test/support/userFlows';

import { launchOnDelivery, ORDER, reopenAfterKill } from './deliveryFlows';

async function pressCheckbox({ name }: TestItem): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name: `Received in full: ${name}` }));
}

function listFieldTexts(): string[] {
  return [GLOVES, ROPE, SHACKLE].map(
    ({ name }) => screen.getByLabelText(`Received: ${name}`).props.value,
  );
}

it('keeps a ticked and a typed line when the app is killed', async () => {
  const device = await launchOnDelivery();
  await pressCheckbox(GLOVES);
  await typeQuantity('Received', ROPE, '47.5');

  await reopenAfterKill(device);

  expect(listFieldTexts()).toEqual(['24', '47.5', '']);
});

it('reports a failed write, and saves the delivery on request', async () => {
  const device = await launchOnDelivery();
  const endFailure = failStorageWrites(device);
  await pressCheckbox(GLOVES);
  await screen.findByText('Your latest changes are not saved');
  endFailure();

  await pressButton('Save again');
  await reopenAfterKill(device);

  expect(listFieldTexts()).toEqual(['24', '', '']);
});

it('receives the rest without changing a typed line', async () => {
  await launchOnDelivery();
  await typeQuantity('Received', ROPE, '0');

  await pressButton('Receive the rest');

  expect(listFieldTexts()).toEqual(['24', '0', '12']);
});

it('undoes Receive all, except for a line that was changed since', async () => {
  await launchOnDelivery();
  await pressButton('Receive all');
  await typeQuantity('Received', ROPE, '40');

  await pressButton('Undo');

  expect(listFieldTexts()).toEqual(['', '40', '']);
});

it.each([
  ['20', '4 PRS short'],
  ['30', '6 PRS over'],
])('shows the difference for %s of 24 as %j', async (text, expectedText) => {
  await launchOnDelivery();

  await typeQuantity('Received', GLOVES, text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('enters only the remainder for a tick on a later day', async () => {
  await launchOnDelivery(addDelivery(ORDER, [20]));

  await pressCheckbox(GLOVES);

  expect(listFieldTexts()).toEqual(['4', '', '']);
});

it('corrects an earlier delivery', async () => {
  await launchOnDelivery(addDelivery(ORDER, [2]));

  await pressButton(matchRow('D7 (Deck)'));
  await chooseAction('Delivery 1 · 20 Jan 2026');
  await typeQuantity('Received', GLOVES, '22');

  expect(screen.getByText('2 PRS short')).toBeOnTheScreen();
});

it('shows the new status in the list, and leaves the cart as it was', async () => {
  await launchOnDelivery();

  await pressButton('Receive all');
  await finishSheet();

  expect(await screen.findByLabelText(/^D7, .*, Received$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cart tab, 1 line')).toBeOnTheScreen();
});

it('receives the cart itself without marking it as changed', async () => {
  await launchWithCart(ORDER);

  await pressButton('Receive stores');
  await pressCheckbox(GLOVES);
  await finishSheet();

  expect(screen.getByText('Partly received')).toBeOnTheScreen();
});

it('exports each delivery, the difference and the note', async () => {
  const device = await launchOnDelivery(addDelivery(ORDER, [20, 50]));
  await typeQuantity('Received', GLOVES, '1');
  await pressButton(matchRow(GLOVES.name));
  await saveForm({ Note: '=3 torn' });

  await pressButton('Export receipt');

  await waitFor(() =>
    expect(device.sharedFiles[0]?.filePath).toMatch(/\/Receipt_D7_[\d-]+\.xlsx$/),
  );
  const rows = await readWorkbookRows(await readFile(device.sharedFiles[0]!.filePath));
  expect(rows).toContainEqual([1, '190210', GLOVES.name, 'PRS', 24, 20, 1, 21, -3, '=3 torn']);
});
