import { screen } from '@testing-library/react-native';

import { GLOVES, ROPE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { relaunchApp } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { listVisibleCodes } from '@test/support/userFlows';

const CART = createTestRequisition([createLine(ROPE)], { reference: 'Q1' });
const OTHER = {
  ...createTestRequisition([createLine(GLOVES)], { reference: 'U7' }),
  updatedAt: '2099-01-01T00:00:00.000Z',
};

/** Makes `methodName` reject for the key of any requisition, and returns its spy. */
function failRequisitionCalls({ services: { keyValueStorage } }, methodName) {
  const callMethod = keyValueStorage[methodName];
  return jest.spyOn(keyValueStorage, methodName).mockImplementation(async (key, text) => {
    if (key.startsWith('requisition/')) throw new Error('database is locked');
    return callMethod(key, text);
  });
}

it('opens the same cart on Try again after its read failed at launch', async () => {
  const { device } = await launchWithCart(CART, OTHER);
  const getItem = failRequisitionCalls(device, 'getItem');
  await relaunchApp(device);
  await screen.findByText('Your saved data could not be read');
  getItem.mockRestore();

  await pressButton('Try again');
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([ROPE.code]);
});

it('opens the previous cart with a notice if a new requisition was never saved', async () => {
  const { device } = await launchWithCart(CART, OTHER);
  const setItem = failRequisitionCalls(device, 'setItem');
  await pressButton('Requisitions');
  await pressButton('New requisition');
  await screen.findByText('Your latest changes are not saved');
  setItem.mockRestore();

  await relaunchApp(device);
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([ROPE.code]);
  expect(screen.getByText('Check that this is the right requisition')).toBeOnTheScreen();
});
