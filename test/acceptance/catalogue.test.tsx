import { screen } from '@testing-library/react-native';

import { SHACKLE, TEST_ITEMS } from '@test/factories/items';
import { launchWithCatalogue } from '@test/support/app';
import { pressButton } from '@test/support/interactions';
import { listVisibleCodes, matchRow, searchCatalogue } from '@test/support/userFlows';

// Tests are not timed. `npm run bench -- --suite app` measures the one-second limit.
it('check 4: an exact code is the first result, offline', async () => {
  await launchWithCatalogue();

  await searchCatalogue(SHACKLE.code);

  expect(await screen.findByRole('heading', { name: 'Exact code' })).toBeOnTheScreen();
  expect(listVisibleCodes()).toEqual([SHACKLE.code]);
});

it('check 5: every result for two description words contains both as prefixes', async () => {
  await launchWithCatalogue();

  await searchCatalogue('forged lift');
  await screen.findByRole('heading', { name: 'Found in description' });

  const resultTexts = [...new Set(listVisibleCodes())]
    .map(code => TEST_ITEMS.find(item => item.code === code))
    .map(item => `${item.name} ${item.description}`);
  expect(resultTexts).toHaveLength(3);
  for (const text of resultTexts) {
    expect(text).toMatch(/\bforged/i);
    expect(text).toMatch(/\blift/i);
  }
});

it('check 6: the breadcrumb of an item returns to its section', async () => {
  await launchWithCatalogue();
  await pressButton(matchRow('Rigging Equipment & General Deck Items'));
  await pressButton(matchRow('Shackles'));
  await pressButton(matchRow('Bow shackles'));
  await pressButton(matchRow(SHACKLE.name));
  await screen.findByRole('heading', { name: SHACKLE.name });

  await pressButton('Go to Shackles');

  expect(await screen.findByRole('heading', { name: 'Shackles' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: matchRow('Dee shackles') })).toBeOnTheScreen();
});
