import { screen, waitFor } from '@testing-library/react-native';

import { GLOVES, ROPE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { relaunchApp } from '@test/support/app';
import { installFakeClock } from '@test/support/fakeClock';
import { openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { addItem, listVisibleCodes, matchRow } from '@test/support/userFlows';

const CART = createTestRequisition([createLine(ROPE)], { reference: 'Q1' });
const OTHER = createTestRequisition([createLine(GLOVES)], { reference: 'U7' });
const WRITE_RETRY_INTERVAL_MS = 5_000;
const WRITE_FAILURE_TITLE = 'Your latest changes are not saved';

async function addItemWhileWritesFail() {
  const { device } = await launchWithCart(CART);
  const clock = installFakeClock();
  const setItem = jest
    .spyOn(device.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await addItem(GLOVES, '2');
  await screen.findByText(WRITE_FAILURE_TITLE);
  return { device, clock, setItem };
}

it('reports a failed write until a retry succeeds', async () => {
  const { clock, setItem } = await addItemWhileWritesFail();

  setItem.mockRestore();
  await clock.advanceTime(WRITE_RETRY_INTERVAL_MS);

  await waitFor(() => expect(screen.queryAllByText(WRITE_FAILURE_TITLE).length).toBe(0));
});

it('saves the change of a failed write when the storage recovers', async () => {
  const { device, clock, setItem } = await addItemWhileWritesFail();

  setItem.mockRestore();
  await clock.advanceTime(WRITE_RETRY_INTERVAL_MS);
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
  device.storedValues.set(`requisition/${CART.id}`, '{"corrupt');
  await relaunchApp(device);

  await addItem(GLOVES, '2');
  await openTab('Cart');

  expect(screen.getByText('Your last cart could not be read')).toBeOnTheScreen();
  expect(device.storedValues.get(`requisition/${CART.id}`)).toBe('{"corrupt');
});

it('lists the other requisitions beside an unreadable one', async () => {
  const { device } = await launchWithCart(CART, OTHER);
  device.storedValues.set('requisition/corrupt', '{"corrupt');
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
