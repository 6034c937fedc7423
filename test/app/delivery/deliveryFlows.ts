import { screen } from '@testing-library/react-native';

import type { Requisition } from '@forepeak/domain/requisition/schema';

import { GLOVES, ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import { createLine, createTestRequisition, markExported } from '@test/factories/requisitions';
import { relaunchApp } from '@test/support/app';
import { chooseAction, openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import type { TestDevice } from '@test/support/testDevice';

const CART = createTestRequisition([createLine(ONIONS)], { reference: 'NEXT' });
export const ORDER = markExported(
  createTestRequisition(
    [
      createLine(GLOVES, { quantity: 24 }),
      createLine(ROPE, { quantity: 50 }),
      createLine(SHACKLE, { quantity: 12 }),
    ],
    { reference: 'D7', vesselName: 'Aurora' },
  ),
);

/** Starts on the Cart. */
export async function chooseRequisitionAction(name: string, action: string): Promise<void> {
  await pressButton('Requisitions');
  await pressButton(`Actions for ${name}`);
  await chooseAction(action);
}

/** Starts on the Cart. */
export async function openDelivery(): Promise<void> {
  await chooseRequisitionAction('D7 (Deck)', 'Receive stores');
  await screen.findByLabelText(`Received: ${GLOVES.name}`);
}

/** Opens the deliveries of `order` while another requisition is the cart. */
export async function launchOnDelivery(order: Requisition = ORDER): Promise<TestDevice> {
  const { device } = await launchWithCart(CART, order);
  await openDelivery();
  return device;
}

export async function reopenAfterKill(device: TestDevice): Promise<void> {
  await relaunchApp(device);
  await openTab('Cart');
  await openDelivery();
}
