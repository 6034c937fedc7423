import { TextInput } from 'react-native';
import { screen } from '@testing-library/react-native';

import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import { createLine, createTestRequisition, markExported } from '@test/factories/requisitions';
import { relaunchApp } from '@test/support/app';
import {
  chooseAction,
  enterText,
  openTab,
  pressButton,
  readActionSheetText,
} from '@test/support/interactions';
import { failStorageWrites, finishSheet, typeQuantity } from '@test/support/quantitySheet';
import { launchWithCart } from '@test/support/storedRequisitions';
import type { TestDevice } from '@test/support/testDevice';
import { listItemRowLabels } from '@test/support/userFlows';

const CART = createTestRequisition([
  createLine(GLOVES, { quantity: 24 }),
  createLine(ROPE, { quantity: 50 }),
  createLine(SHACKLE, { quantity: 12 }),
]);
const INITIAL_QUANTITIES = ['24 PRS', '50 MTR', '12 PCS'];

async function openSheet(): Promise<TestDevice> {
  const { device } = await launchWithCart(CART);
  await pressButton('Quantities');
  return device;
}

function listQuantities(): string[] {
  return listItemRowLabels().map(label => label.replace(/.*\d{6}, /, ''));
}

async function listQuantitiesAfterKill(device: TestDevice): Promise<string[]> {
  await relaunchApp(device);
  await openTab('Cart');
  return listQuantities();
}

it('keeps typed orders and counts when the app is killed on the sheet', async () => {
  const device = await openSheet();

  await typeQuantity('Order', ROPE, '2.5');
  await typeQuantity('On board', GLOVES, '0');

  expect(await listQuantitiesAfterKill(device)).toEqual([
    '24 PRS, On board: 0 PRS',
    '2.5 MTR',
    '12 PCS',
  ]);
});

it.each(['1.5', '1,000', '1234567', '', '0'])(
  'keeps the earlier order after a kill with %j typed',
  async text => {
    const device = await openSheet();

    await typeQuantity('Order', SHACKLE, text);

    expect(await listQuantitiesAfterKill(device)).toEqual(INITIAL_QUANTITIES);
  },
);

it('does not order the digit that remained while a field was erased', async () => {
  const device = await openSheet();

  await typeQuantity('Order', SHACKLE, '1');
  await enterText(`Order: ${SHACKLE.name}`, '');

  expect(await listQuantitiesAfterKill(device)).toEqual(INITIAL_QUANTITIES);
});

it('keeps invalid text and its error while another field is edited', async () => {
  await openSheet();

  await typeQuantity('Order', SHACKLE, '1.5');
  await typeQuantity('Order', ROPE, '7');

  expect(screen.getByLabelText(`Order: ${SHACKLE.name}`)).toHaveDisplayValue('1.5');
  expect(screen.getByText('PCS needs a whole number.')).toBeOnTheScreen();
});

it('asks before closing with invalid text', async () => {
  await openSheet();
  await typeQuantity('Order', SHACKLE, '1.5');

  await pressButton('Done');

  expect(await readActionSheetText()).toMatch(/^1 number could not be saved/);
});

it('removes every line with 0 after one confirmation', async () => {
  await openSheet();
  await typeQuantity('Order', GLOVES, '0');
  await typeQuantity('Order', SHACKLE, '0');

  await pressButton('Done');
  await chooseAction('Remove 2 lines');

  expect(listQuantities()).toEqual(['50 MTR']);
});

it('focuses the same column of the next row on Next', async () => {
  await openSheet();
  await typeQuantity('On board', GLOVES, '3');

  await pressButton('Next');

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe(`On board: ${ROPE.name}`);
});

it('returns to the cart on Next in the last row', async () => {
  await openSheet();
  await typeQuantity('Order', SHACKLE, '6');

  await pressButton('Next');

  expect(listQuantities()).toEqual(['24 PRS', '50 MTR', '6 PCS']);
});

it('reports a failed write on the sheet, and saves on request', async () => {
  const device = await openSheet();
  const endFailure = failStorageWrites(device);
  await typeQuantity('Order', GLOVES, '36');
  await screen.findByText('Your latest changes are not saved');
  endFailure();

  await pressButton('Save again');

  expect(await listQuantitiesAfterKill(device)).toContain('36 PRS');
});

it('leaves an exported requisition unchanged if the user starts a new one', async () => {
  await launchWithCart(markExported(CART));

  await pressButton('Quantities');
  await chooseAction('Start a new requisition');
  await typeQuantity('Order', GLOVES, '6');
  await finishSheet();
  await pressButton('Requisitions');

  expect(await screen.findByLabelText(/3 lines, .*, Exported$/)).toBeOnTheScreen();
});
