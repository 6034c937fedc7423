import { screen } from '@testing-library/react-native';

import { GLOVES } from '@test/factories/items';
import { addDelivery } from '@test/factories/requisitions';
import { chooseAction, pressButton, readActionSheetText } from '@test/support/interactions';
import { failStorageWrites, typeQuantity } from '@test/support/quantitySheet';
import { exportCart, listItemRowLabels, matchRow } from '@test/support/userFlows';

import {
  chooseRequisitionAction,
  launchOnDelivery,
  openDelivery,
  ORDER,
  reopenAfterKill,
} from './deliveryFlows';

const SHORT_ORDER = addDelivery(ORDER, [20, 50, 13]);

async function reorderOneLine(): Promise<void> {
  await pressButton('Reorder shortages');
  await chooseAction('Reorder 1 line');
  await screen.findByText('Shortages of D7 (Deck)');
}

async function deleteReorder(): Promise<void> {
  await chooseRequisitionAction('Untitled (Deck)', 'Delete');
  await chooseAction('Delete requisition');
  await screen.findByText('Requisition deleted');
}

it('starts a requisition with the differences', async () => {
  await launchOnDelivery(SHORT_ORDER);

  await reorderOneLine();

  expect(listItemRowLabels()).toEqual([`${GLOVES.name}, 190210, 4 PRS`]);
});

it('warns that unchecked lines count as short', async () => {
  await launchOnDelivery(addDelivery(ORDER, [24]));

  await pressButton('Reorder shortages');

  expect(await readActionSheetText()).toContain('You have not checked 2 lines.');
});

it('does not reorder while a field holds invalid text', async () => {
  await launchOnDelivery(SHORT_ORDER);

  await typeQuantity('Received', GLOVES, '1.5');

  expect(screen.getByRole('button', { name: 'Reorder shortages' })).toBeDisabled();
});

it('does not offer the same shortage again after a kill', async () => {
  const device = await launchOnDelivery(SHORT_ORDER);
  await reorderOneLine();

  await reopenAfterKill(device);

  expect(screen.getByText('4 PRS short · 4 PRS reordered')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reorder shortages' })).toBeDisabled();
});

it('reorders only the additional shortage after a correction', async () => {
  await launchOnDelivery(SHORT_ORDER);
  await reorderOneLine();
  await openDelivery();
  await pressButton(matchRow('D7 (Deck)'));
  await chooseAction('Delivery 1 · 20 Jan 2026');
  await typeQuantity('Received', GLOVES, '17');

  await reorderOneLine();

  expect(listItemRowLabels()).toEqual([`${GLOVES.name}, 190210, 3 PRS`]);
});

it('offers the shortage again if its draft reorder is deleted', async () => {
  const device = await launchOnDelivery(SHORT_ORDER);
  await reorderOneLine();

  await deleteReorder();
  await reopenAfterKill(device);

  expect(screen.getByRole('button', { name: 'Reorder shortages' })).toBeEnabled();
});

it('does not offer the shortage again if its exported reorder is deleted', async () => {
  const device = await launchOnDelivery(SHORT_ORDER);
  await reorderOneLine();
  await exportCart(device);

  await deleteReorder();
  await reopenAfterKill(device);

  expect(screen.getByRole('button', { name: 'Reorder shortages' })).toBeDisabled();
});

it('offers the shortage again if its reorder was never written', async () => {
  const device = await launchOnDelivery(SHORT_ORDER);
  failStorageWrites(device);
  await reorderOneLine();

  await reopenAfterKill(device);

  expect(screen.getByRole('button', { name: 'Reorder shortages' })).toBeEnabled();
});
