import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import {
  createLine,
  createLines,
  createNonCatalogueLine,
  createTestRequisition,
} from '@test/factories/requisitions';
import { chooseAction, enterText, openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import {
  addItem,
  listItemRowLabels,
  listVisibleCodes,
  matchRow,
  saveForm,
} from '@test/support/userFlows';

function launchWithLines(lines = [SHACKLE, ROPE, ONIONS].map(item => createLine(item))) {
  return launchWithCart(createTestRequisition(lines, { reference: '014' }));
}

it('saves the quantity, stock on board and remark of a line', async () => {
  await launchWithLines();
  await pressButton(matchRow(ROPE.name));

  await saveForm({ Quantity: '220.5', 'Remaining on board': '0', Remark: 'Blue' });

  expect(listItemRowLabels()[1]).toBe(`${ROPE.name}, 210330, 220.5 MTR, On board: 0 MTR · Blue`);
});

it('keeps the typed text when the user cancels and then keeps editing', async () => {
  await launchWithLines();
  await pressButton(matchRow(ROPE.name));
  await enterText('Remark', 'Blue');

  await pressButton('Cancel');
  await chooseAction('Keep editing');

  expect(screen.getByLabelText('Remark')).toHaveDisplayValue('Blue');
});

it('leaves the line unchanged when the user discards changes', async () => {
  await launchWithLines();
  await pressButton(matchRow(ROPE.name));
  await enterText('Quantity', '50');

  await pressButton('Cancel');
  await chooseAction('Discard changes');

  expect(listItemRowLabels()[1]).toBe(`${ROPE.name}, 210330, 1 MTR`);
});

it('removes a line with quantity 0 after confirmation', async () => {
  await launchWithLines();
  await pressButton(matchRow(ROPE.name));

  await enterText('Quantity', '0');
  await pressButton('Save');
  await chooseAction('Remove line');

  await waitFor(() => expect(listVisibleCodes()).toEqual([SHACKLE.code, ONIONS.code]));
});

async function deleteLine(item) {
  await fireEvent(screen.getByLabelText(matchRow(item.name)), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

it('deletes a line without confirmation', async () => {
  await launchWithLines();

  await deleteLine(ROPE);

  expect(listVisibleCodes()).toEqual([SHACKLE.code, ONIONS.code]);
});

it('restores a deleted line at its index on Undo', async () => {
  await launchWithLines();
  await deleteLine(ROPE);

  await pressButton('Undo');

  expect(listVisibleCodes()).toEqual([SHACKLE.code, ROPE.code, ONIONS.code]);
});

it.each([
  ['Remove 3 lines', 0],
  ['Cancel', 3],
])(
  'answers "%s" to Clear cart with %d lines and the header kept',
  async (choice, expectedLineCount) => {
    await launchWithLines();

    await pressButton('More actions');
    await chooseAction('Clear cart');
    await chooseAction(choice);

    expect(listVisibleCodes()).toHaveLength(expectedLineCount);
    expect(screen.getByLabelText('Reference, 014')).toBeOnTheScreen();
  },
);

it('filters a long cart', async () => {
  await launchWithLines([...createLines(40), createLine(ROPE)]);

  await enterText('Filter lines', 'rope');

  expect(screen.getByRole('heading', { name: '1 of 41 lines' })).toBeOnTheScreen();
  expect(listVisibleCodes()).toEqual([ROPE.code]);
});

it.each([
  ['m6', 'Washer M6'],
  ['batteries', 'Battery, 9 V'],
])('filters by %s as search does', async (query, nameSnapshot) => {
  await launchWithLines([
    ...createLines(9).map(line => ({ ...line, nameSnapshot: 'Metal pin, 6 x 16mm' })),
    createLine(ROPE, { nameSnapshot }),
  ]);

  await enterText('Filter lines', query);

  expect(listVisibleCodes()).toEqual([ROPE.code]);
});

it('flags a missing code and a changed unit, but no non-catalogue line', async () => {
  await launchWithLines([
    ...createLines(1),
    createLine(SHACKLE, { unitSnapshot: 'BOX' }),
    createNonCatalogueLine(),
  ]);

  await screen.findByText('Unit changed to PCS');

  expect(listItemRowLabels().map(label => label.split(', ').at(-1))).toEqual([
    'Not in current catalogue',
    'Unit changed to PCS',
    '1 SET',
  ]);
});

it('requires a quantity when a line changes to the new unit', async () => {
  await launchWithLines([createLine(SHACKLE, { unitSnapshot: 'BOX', quantity: 2 })]);
  await pressButton(matchRow(SHACKLE.name));

  await pressButton('Order in PCS');

  expect(screen.getByText('Enter a quantity.')).toBeOnTheScreen();
});

it('saves a line in the new unit', async () => {
  await launchWithLines([createLine(SHACKLE, { unitSnapshot: 'BOX', quantity: 2 })]);
  await pressButton(matchRow(SHACKLE.name));
  await pressButton('Order in PCS');

  await saveForm({ Quantity: '2' });

  expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 2 PCS`]);
});

async function clearCart(confirmLabel) {
  await pressButton('More actions');
  await chooseAction('Clear cart');
  await chooseAction(confirmLabel);
  await screen.findByText('The cart is empty');
}

it('keeps the header when the cart is cleared', async () => {
  await launchWithCart(createTestRequisition(createLines(2), { approvedBy: 'Master' }));

  await clearCart('Remove 2 lines');

  expect(screen.getByText('Approved by Master')).toBeOnTheScreen();
});

it('resets the filter when the cart is cleared', async () => {
  await launchWithLines(createLines(9));
  await enterText('Filter lines', 'bolt');
  await clearCart('Remove 9 lines');

  await addItem(ROPE, '5');
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([ROPE.code]);
});

it('opens the item of a line', async () => {
  await launchWithLines();
  await pressButton(matchRow(ROPE.name));

  await pressButton(`${ROPE.name}, 210330 · MTR`);

  expect(await screen.findByText(ROPE.description)).toBeOnTheScreen();
});
