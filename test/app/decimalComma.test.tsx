import { screen } from '@testing-library/react-native';

import { ROPE } from '@test/factories/items';
import { launchWithCatalogue, relaunchApp } from '@test/support/app';
import { enterText, openTab, pressButton } from '@test/support/interactions';
import {
  addItem,
  exportCart,
  listItemRowLabels,
  matchRow,
  openItem,
  saveForm,
} from '@test/support/userFlows';

async function launchWithDecimalComma() {
  const { device } = await launchWithCatalogue();
  device.services.config.decimalSeparator = ',';
  await relaunchApp(device);
  return device;
}

it.each([
  ['2,5', '2,5'],
  ['2.5', '2,5'],
  ['1,250', '1,25'],
])('shows the typed quantity %s as %s', async (typedText, expectedText) => {
  await launchWithDecimalComma();

  await addItem(ROPE, typedText);
  await openTab('Cart');

  expect(listItemRowLabels()).toEqual([`${ROPE.name}, 210330, ${expectedText} MTR`]);
});

it('rejects a point that may be a thousands separator', async () => {
  await launchWithDecimalComma();
  await openItem(ROPE);

  await enterText('Quantity', '1.250');

  expect(screen.getByText(/^Leave out the thousands separator/)).toBeOnTheScreen();
});

it('keeps a quantity with three decimals when its line is edited', async () => {
  await launchWithDecimalComma();
  await addItem(ROPE, '1,125');
  await openTab('Cart');
  await pressButton(matchRow(ROPE.name));

  await saveForm({ Remark: 'Blue' });

  expect(listItemRowLabels()).toEqual([`${ROPE.name}, 210330, 1,125 MTR, Blue`]);
});

it('exports the quantity as a number', async () => {
  const device = await launchWithDecimalComma();
  await addItem(ROPE, '1,125');
  await openTab('Cart');

  const rows = await exportCart(device);

  expect(rows.find(row => row.includes(ROPE.code))).toContain(1.125);
});
