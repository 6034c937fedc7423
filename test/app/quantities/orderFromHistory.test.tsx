import { screen } from '@testing-library/react-native';

import type { CartLine } from '@forepeak/domain/requisition/schema';

import { GLOVES, ONIONS, ROPE } from '@test/factories/items';
import {
  createLine,
  createLines,
  createNonCatalogueLine,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';
import { chooseAction, choosePickerOption, pressButton } from '@test/support/interactions';
import { finishSheet, typeQuantity } from '@test/support/quantitySheet';
import { launchWithCart } from '@test/support/storedRequisitions';
import type { TestDevice } from '@test/support/testDevice';
import { exportCart, listItemRowLabels } from '@test/support/userFlows';

const DECK_ORDER = markExported(
  createTestRequisition([
    createLine(GLOVES, { quantity: 24 }),
    createLine(ROPE, { quantity: 2, unitSnapshot: 'C/L' }),
    createNonCatalogueLine({ partNumber: 'K-45' }),
  ]),
);
const GALLEY_ORDER = markExported(
  createTestRequisition([createLine(ONIONS)], { department: 'galley' }),
);

async function openHistory(cartLines: CartLine[] = []): Promise<TestDevice> {
  const { device } = await launchWithCart(
    createTestRequisition(cartLines),
    DECK_ORDER,
    GALLEY_ORDER,
  );
  await pressButton('More actions');
  await chooseAction('Order from history');
  await screen.findByLabelText(`Order: ${GLOVES.name}`);
  return device;
}

it('shows the last order under its category, beside an empty field', async () => {
  await openHistory();

  expect(screen.getByRole('heading', { name: 'Clothing' })).toBeOnTheScreen();
  expect(screen.getByText(/Last ordered 24 PRS, 8 Jan/)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Order: ${GLOVES.name}`)).toHaveDisplayValue('');
});

it('lists only the items of the chosen department', async () => {
  await openHistory();

  await choosePickerOption('Order for', 'galley');

  expect(await screen.findByLabelText(`Order: ${ONIONS.name}`)).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^Order: /)).toHaveLength(1);
});

it('orders only the lines with a quantity', async () => {
  await openHistory();

  await typeQuantity('Order', { name: 'Pump seal kit' }, '12');
  await typeQuantity('Order', GLOVES, '5');
  await typeQuantity('Order', GLOVES, '');
  await finishSheet();

  expect(listItemRowLabels()).toEqual(['Pump seal kit, No IMPA code, 12 SET, P/N K-45']);
});

it('does not add the valid prefix of an invalid quantity', async () => {
  await openHistory();

  await typeQuantity('Order', GLOVES, '1.5');
  await pressButton('Done');
  await chooseAction('Keep what was there before');

  expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
});

it('shows both units of an item whose unit has changed', async () => {
  await openHistory();

  expect(screen.getByText(/Last ordered 2 C\/L/)).toBeOnTheScreen();
  expect(screen.getByText('Unit changed to MTR')).toBeOnTheScreen();
});

it('replaces the quantity of a line that is in the cart, and keeps its remark', async () => {
  await openHistory([createLine(GLOVES, { quantity: 6, remark: 'Lined' })]);

  await typeQuantity('Order', GLOVES, '');
  await typeQuantity('Order', GLOVES, '10');
  await finishSheet();

  expect(listItemRowLabels()).toEqual([`${GLOVES.name}, 190210, 10 PRS, Lined`]);
});

it('says why a full cart takes no further line', async () => {
  await openHistory(createLines(999));

  await typeQuantity('Order', GLOVES, '5');

  expect(screen.getByText(/at most 999 lines/)).toBeOnTheScreen();
});

it('still lists a line that the next order left empty', async () => {
  const device = await openHistory();
  await typeQuantity('Order', ROPE, '30');
  await finishSheet();
  await exportCart(device);

  await pressButton('Order from history');
  await chooseAction('Start a new requisition');

  expect(await screen.findByText(/Last ordered 30 MTR/)).toBeOnTheScreen();
  expect(screen.getByText(/Last ordered 24 PRS/)).toBeOnTheScreen();
});
