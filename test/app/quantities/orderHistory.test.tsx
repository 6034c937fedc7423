import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { LARGE_SHACKLE, SHACKLE } from '@test/factories/items';
import {
  createLine,
  createNonCatalogueLine,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';
import { enterText, openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import {
  listVisibleCodes,
  matchRow,
  openItem,
  saveForm,
  searchCatalogue,
} from '@test/support/userFlows';

import { chooseCartCommand, loadStoredCart } from '../import/importFlows';

const SEAL_KIT = createNonCatalogueLine({ maker: 'Acme', partNumber: 'SK-17', quantity: 3 });

function launchWithHistory() {
  const lines = [createLine(LARGE_SHACKLE, { quantity: 24 }), SEAL_KIT];
  return launchWithCart(createTestRequisition(), markExported(createTestRequisition(lines)));
}

it('lists what was ordered before while the search field is empty', async () => {
  await launchWithHistory();

  await openTab('Search');

  await screen.findByRole('heading', { name: 'Ordered before' });
  expect(screen.getByLabelText(matchRow(LARGE_SHACKLE.name))).toBeOnTheScreen();
  expect(screen.getByLabelText(matchRow('Pump seal kit'))).toBeOnTheScreen();
});

it('does not count a draft as history', async () => {
  await launchWithCart(createTestRequisition(), createTestRequisition([createLine()]));

  await openTab('Search');

  expect(await screen.findByText('Find any item')).toBeOnTheScreen();
});

it('ranks an ordered item first', async () => {
  await launchWithHistory();

  await searchCatalogue('shackle');

  await screen.findByRole('heading', { name: 'Best matches' });
  expect(listVisibleCodes()[0]).toBe(LARGE_SHACKLE.code);
});

it('ranks the typed size above the ordered size', async () => {
  await launchWithHistory();

  await searchCatalogue('bow shakle 16 mm');

  await screen.findByRole('heading', { name: 'Close matches' });
  expect(listVisibleCodes()[0]).toBe(SHACKLE.code);
});

it('suggests an ordered item first for a pasted line', async () => {
  await launchWithHistory();

  await chooseCartCommand('Paste a list');
  await enterText('Your list', 'bow shackle 4 pcs');
  await pressButton('Check list');

  const [firstAnswer] = await screen.findAllByRole('button', { name: /^Use \d{6}/ });
  expect(firstAnswer).toHaveAccessibleName(/^Use 230411/);
});

it('orders a past non-catalogue line again, found by its part number', async () => {
  const { device } = await launchWithHistory();
  await searchCatalogue('sk-17');
  await screen.findByRole('heading', { name: 'Ordered before, without a code' });

  await pressButton(matchRow('Pump seal kit'));
  await saveForm({ Quantity: '2' });

  expect((await loadStoredCart(device)).lines).toMatchObject([
    { nameSnapshot: 'Pump seal kit', unitSnapshot: 'SET', partNumber: 'SK-17', quantity: 2 },
  ]);
});

it('shows the last order on the item screen', async () => {
  await launchWithHistory();

  await openItem(LARGE_SHACKLE);

  expect(await screen.findByText('Last ordered 24 PCS, 8 Jan 2026')).toBeOnTheScreen();
});
