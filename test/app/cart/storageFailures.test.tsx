import { screen, waitFor } from '@testing-library/react-native';

import { GLOVES, ROPE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { relaunchApp } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { addItem, listVisibleCodes, matchRow } from '@test/support/userFlows';

const CART = createTestRequisition([createLine(ROPE)], { reference: 'Q1' });
const OTHER = createTestRequisition([createLine(GLOVES)], { reference: 'U7' });
const WRITE_FAILURE_TITLE = 'Your latest changes are not saved';

it('reports a failed write, and saves the change when the storage recovers', async () => {
  const { device } = await launchWithCart(CART);
  const setItem = jest
    .spyOn(device.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await addItem(GLOVES, '2');
  await screen.findByText(WRITE_FAILURE_TITLE);

  setItem.mockRestore();
  await waitFor(() => expect(screen.queryAllByText(WRITE_FAILURE_TITLE).length).toBe(0));
  await relaunchApp(device);
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([ROPE.code, GLOVES.code]);
});

it('does not start with an empty cart after a read error at launch', async () => {
  const { device } = await launchWithCart(CART);
  jest
    .spyOn(device.services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  await relaunchApp(device);
  await screen.findByText('Your saved data could not be read');

  await pressButton('Try again');
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([ROPE.code]);
});

it('reports an unreadable cart, and keeps it on disk while a new one is edited', async () => {
  const { device } = await launchWithCart(CART);
  device.storedValues.set(`requisition/${CART.id}`, '{"damaged');
  await relaunchApp(device);

  await addItem(GLOVES, '2');
  await openTab('Cart');

  expect(screen.getByText('Your last cart could not be read')).toBeOnTheScreen();
  expect(device.storedValues.get(`requisition/${CART.id}`)).toBe('{"damaged');
});

it('lists the other requisitions beside an unreadable one', async () => {
  const { device } = await launchWithCart(CART, OTHER);
  device.storedValues.set('requisition/damaged', '{"damaged');
  await relaunchApp(device);

  await openTab('Cart');
  await pressButton('Requisitions');

  expect(await screen.findByText('1 requisition could not be read')).toBeOnTheScreen();
  expect(screen.getByLabelText(matchRow('U7'))).toBeOnTheScreen();
});

it('keeps the cart after a rendering error', async () => {
  const { device } = await launchWithCart(CART);
  const logError = jest.spyOn(console, 'error').mockImplementation();
  device.services.DatePicker = () => {
    throw new Error('rendering failed');
  };
  await relaunchApp(device);
  await openTab('Cart');
  for (const name of ['Edit requisition details', 'More details', matchRow('Required by')])
    await pressButton(name);
  await screen.findByText('Something went wrong');
  logError.mockRestore();

  await pressButton('Try again');
  await openTab('Cart');

  expect(listVisibleCodes()).toEqual([ROPE.code]);
});
