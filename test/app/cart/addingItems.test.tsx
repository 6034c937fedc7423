import { screen } from '@testing-library/react-native';

import { ONIONS, SHACKLE } from '@test/factories/items';
import { createLine, createLines, createTestRequisition } from '@test/factories/requisitions';
import { launchWithCatalogue } from '@test/support/app';
import {
  chooseAction,
  doubleTap,
  enterText,
  openTab,
  pressButton,
} from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import {
  addItem,
  listItemRowLabels,
  openItem,
  saveForm,
  searchCatalogue,
} from '@test/support/userFlows';

function launchWithShackles(fields) {
  return launchWithCart(createTestRequisition([createLine(SHACKLE, fields)]));
}

it('steps the quantity with haptic feedback', async () => {
  const { device } = await launchWithCatalogue();
  await openItem(SHACKLE);

  await pressButton('Increase quantity');
  await pressButton('Increase quantity');
  await pressButton('Decrease quantity');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  expect(device.hapticTickCount).toBe(3);
});

it('accepts a decimal comma for a measured unit', async () => {
  await launchWithCatalogue();

  await addItem(ONIONS, '2,5');

  expect(screen.getByText('In cart: 2.5 KG')).toBeOnTheScreen();
});

it('adds once for a double tap', async () => {
  await launchWithCatalogue();
  await openItem(SHACKLE);

  await doubleTap('Add to cart');

  expect(screen.getByText('In cart: 1 PCS')).toBeOnTheScreen();
});

it('replaces the quantity on Update quantity', async () => {
  await launchWithShackles({ quantity: 2 });
  await openItem(SHACKLE);

  await enterText('Quantity', '9');
  await pressButton('Update quantity');

  expect(screen.getByText('In cart: 9 PCS')).toBeOnTheScreen();
});

it('removes the line when its quantity is updated to 0 and confirmed', async () => {
  await launchWithShackles();
  await openItem(SHACKLE);

  await enterText('Quantity', '0');
  await pressButton('Update quantity');
  await chooseAction('Remove line');

  expect(await screen.findByLabelText('Cart tab, 0 lines')).toBeOnTheScreen();
});

it('steps from the quantity in the cart', async () => {
  await launchWithShackles({ quantity: 6 });
  await openItem(SHACKLE);

  await pressButton('Increase quantity');
  await pressButton('Update quantity');

  expect(screen.getByText('In cart: 7 PCS')).toBeOnTheScreen();
});

it('states the total that adding would give', async () => {
  await launchWithShackles({ quantity: 6 });
  await openItem(SHACKLE);

  await enterText('Quantity', '4');

  expect(screen.getByText('Adding makes 10 PCS')).toBeOnTheScreen();
});

it('does not start from a cart quantity that is in another unit', async () => {
  await launchWithShackles({ quantity: 6, unitSnapshot: 'BOX' });

  await openItem(SHACKLE);

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});

it('resets the field after a quantity of 0 has removed the line', async () => {
  await launchWithShackles();
  await openItem(SHACKLE);

  await enterText('Quantity', '0');
  await pressButton('Update quantity');
  await chooseAction('Remove line');

  await screen.findByLabelText('Cart tab, 0 lines');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});

it('does not add to a line that is in another unit', async () => {
  await launchWithShackles({ unitSnapshot: 'BOX' });

  await addItem(SHACKLE, '3');

  expect(screen.getByText(/in another unit \(BOX\)/)).toBeOnTheScreen();
});

it('blocks the 1,000th line with a message', async () => {
  await launchWithCart(createTestRequisition(createLines(999)));

  await addItem(SHACKLE, '1');

  expect(screen.getByText(/holds at most 999 lines/)).toBeOnTheScreen();
});

it('adds a non-catalogue line with its maker and part number', async () => {
  await launchWithCatalogue();
  await openTab('Cart');

  await pressButton('Add non-catalogue item');
  await saveForm({
    Description: ' Pump seal kit ',
    Unit: 'SET',
    Quantity: '2',
    Maker: 'Example Pumps',
    'Part number': '77-104',
  });

  expect(listItemRowLabels()).toEqual([
    'Pump seal kit, No IMPA code, 2 SET, Example Pumps · P/N 77-104',
  ]);
});

it('requires a description for a non-catalogue line', async () => {
  await launchWithCatalogue();
  await openTab('Cart');
  await pressButton('Add non-catalogue item');

  await pressButton('Save');

  expect(await screen.findByText('Enter a description.')).toBeOnTheScreen();
});

it('restores the earlier quantity on Undo', async () => {
  await launchWithShackles({ quantity: 24 });
  await openItem(SHACKLE);
  await enterText('Quantity', '1');
  await pressButton('Update quantity');
  await screen.findByText('Changed from 24 PCS to 1 PCS');

  await pressButton('Undo');

  expect(screen.getByText('In cart: 24 PCS')).toBeOnTheScreen();
});

it('saves a remark together with the quantity', async () => {
  await launchWithCatalogue();
  await searchCatalogue(SHACKLE.code);
  await pressButton('Add 230410 to cart');

  await enterText('Remark', 'With certificate');
  await pressButton('Add to cart');
  await openTab('Cart');

  expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 1 PCS, With certificate`]);
});
