import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { LARGE_SHACKLE, SHACKLE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { pressButton } from '@test/support/interactions';
import { finishSheet, typeQuantity } from '@test/support/quantitySheet';
import { launchWithCart } from '@test/support/storedRequisitions';
import { openItem } from '@test/support/userFlows';

import { loadStoredCart } from '../import/importFlows';

async function openShackleSheet(lines = []) {
  const { device } = await launchWithCart(createTestRequisition(lines));
  await openItem(SHACKLE);
  await pressButton('Add several');
  return device;
}

it('adds several sizes in one pass', async () => {
  const device = await openShackleSheet();

  await typeQuantity('Order', SHACKLE, '12');
  await typeQuantity('Order', LARGE_SHACKLE, '4');
  await finishSheet();

  expect((await loadStoredCart(device)).lines).toMatchObject([
    { itemCode: SHACKLE.code, quantity: 12 },
    { itemCode: LARGE_SHACKLE.code, quantity: 4 },
  ]);
});

it('shows the quantity of a size that is in the cart', async () => {
  await openShackleSheet([createLine(SHACKLE, { quantity: 6 })]);

  expect(await screen.findByLabelText(`Order: ${SHACKLE.name}`)).toHaveDisplayValue('6');
});

it('warns when a quantity contradicts the portions in its remark', async () => {
  const remark = '2 PCS: red pin | 4 PCS: blue pin';
  await openShackleSheet([createLine(SHACKLE, { quantity: 6, remark })]);

  await typeQuantity('Order', SHACKLE, '9');

  expect(screen.getByText('The remark adds up to another quantity')).toBeOnTheScreen();
});
