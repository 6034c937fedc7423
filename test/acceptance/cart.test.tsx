import { screen } from '@testing-library/react-native';

import { GLOVES, ONIONS, SHACKLE } from '@test/factories/items';
import { launchWithCatalogue, relaunchApp } from '@test/support/app';
import { choosePickerOption, enterText, openTab, pressButton } from '@test/support/interactions';
import {
  addItem,
  exportCart,
  listItemRowLabels,
  openItem,
  saveForm,
} from '@test/support/userFlows';

async function fillHeader() {
  await openTab('Cart');
  await pressButton('Edit requisition details');
  await choosePickerOption('Department', 'engine');
  await saveForm({ 'Vessel name': 'MV Example', Reference: '001/2027', Note: 'Deliver alongside' });
}

it('check 7: adding 3 of an item that the cart has 2 of gives one line of 5', async () => {
  await launchWithCatalogue();
  await addItem(SHACKLE, '2');
  await openItem(SHACKLE);

  await enterText('Quantity', '3');
  await pressButton('Add to cart');
  await openTab('Cart');

  expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 5 PCS`]);
});

it('check 8: a quantity of 1.5 PCS shows an error and disables Add', async () => {
  await launchWithCatalogue();
  await openItem(SHACKLE);

  await enterText('Quantity', '1.5');

  expect(screen.getByText('PCS needs a whole number.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

it('check 9: Export shares an .xlsx with the header rows and 3 table rows, offline', async () => {
  const { device } = await launchWithCatalogue();
  await addItem(ONIONS, '12.5');
  await addItem(SHACKLE, '4');
  await addItem(GLOVES, '24');
  await fillHeader();

  const rows = await exportCart(device);

  expect(device.sharedFiles).toEqual([
    {
      filePath: expect.stringMatching(/\/documents\/Requisition_001-2027_\d{8}-\d{4}\.xlsx$/),
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
  ]);
  const filledRows = rows
    .map(row => row.filter(cell => cell !== null))
    .filter(row => row.length > 0);
  expect(filledRows).toEqual([
    ['Vessel name', 'MV Example'],
    ['Reference', '001/2027'],
    ['Department', 'Engine'],
    ['Date', expect.any(Date)],
    ['Note', 'Deliver alongside'],
    ['No', 'IMPA Code', 'Description', 'Unit', 'Quantity', 'Remark'],
    [1, '000140', ONIONS.name, 'KG', 12.5],
    [2, '230410', SHACKLE.name, 'PCS', 4],
    [3, '190210', GLOVES.name, 'PRS', 24],
  ]);
});

it('check 10: an empty cart disables Export and says what to do', async () => {
  await launchWithCatalogue();

  await openTab('Cart');

  expect(await screen.findByText('Add items from the catalogue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export to Excel' })).toBeDisabled();
});

it('check 11: the lines and the header survive a force-quit', async () => {
  const { device } = await launchWithCatalogue();
  await fillHeader();
  await addItem(ONIONS, '0.75');
  await addItem(SHACKLE, '4');

  await relaunchApp(device);
  await openTab('Cart');

  expect(listItemRowLabels()).toEqual([
    `${ONIONS.name}, 000140, 0.75 KG`,
    `${SHACKLE.name}, 230410, 4 PCS`,
  ]);
  for (const label of [
    'Vessel, MV Example',
    'Reference, 001/2027',
    'Department, Engine',
    'Note, Deliver alongside',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});
