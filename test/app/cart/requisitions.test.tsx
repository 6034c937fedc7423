import { screen } from '@testing-library/react-native';

import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import { createLine, createLines, createTestRequisition } from '@test/factories/requisitions';
import { relaunchApp } from '@test/support/app';
import { chooseAction, openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { addItem, listItemRowLabels, listVisibleCodes, matchRow } from '@test/support/userFlows';

const QUARTERLY = createTestRequisition([createLine(ROPE)], { reference: 'Q1' });
const URGENT = createTestRequisition(
  [createLine(SHACKLE, { nameSnapshot: 'Old name', quantity: 4 }), ...createLines(1)],
  { reference: 'U7', department: 'engine' },
);

async function openRequisitions() {
  const { device } = await launchWithCart(QUARTERLY, URGENT);
  await pressButton('Requisitions');
  return device;
}

it('lists the reference, department, line count and times of each requisition', async () => {
  await openRequisitions();

  expect(
    await screen.findByLabelText(/^U7, Engine · 2 lines, Changed \d Jan 2027, \d\d:\d\d, Draft$/),
  ).toBeOnTheScreen();
});

it('keeps the chosen requisition as the cart after a relaunch', async () => {
  const device = await openRequisitions();
  await pressButton(matchRow('U7'));
  await screen.findByLabelText('Reference, U7');

  await relaunchApp(device);
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([SHACKLE.code, '690000']);
});

it('keeps the previous cart when a new requisition starts', async () => {
  await openRequisitions();

  await pressButton('New requisition');
  await screen.findByText('The cart is empty');
  await pressButton('Requisitions');

  expect(await screen.findByLabelText(/^Q1, Deck · 1 line/)).toBeOnTheScreen();
});

it('checks a repeated order against the current catalogue', async () => {
  await openRequisitions();

  await pressButton('Actions for U7 (Engine)');
  await chooseAction('Order again');

  expect(
    await screen.findByText('Copied. The catalogue has changed for 1 line.'),
  ).toBeOnTheScreen();
  expect(listItemRowLabels()[0]).toBe(`${SHACKLE.name}, 230410, 4 PCS`);
});

it('replaces a deleted cart with another requisition', async () => {
  const device = await openRequisitions();

  await pressButton('Actions for Q1 (Deck)');
  await chooseAction('Delete');
  await chooseAction('Delete requisition');

  expect(await screen.findByLabelText('Cart tab, 2 lines')).toBeOnTheScreen();
  expect(device.storedValues.has(`requisition/${QUARTERLY.id}`)).toBe(false);
});

it.each([
  ['the cart', []],
  ['Q1 (Deck)', [URGENT]],
])('says that an added item went to %s', async (expectedName, otherRequisitions) => {
  await launchWithCart(QUARTERLY, ...otherRequisitions);

  await addItem(GLOVES, '12');

  expect(screen.getByText(`Added 12 PRS to ${expectedName}`)).toBeOnTheScreen();
});
