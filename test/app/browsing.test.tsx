import { fireEvent, screen } from '@testing-library/react-native';

import { LARGE_SHACKLE, ONIONS, SHACKLE } from '@test/factories/items';
import { launchWithCatalogue } from '@test/support/app';
import { enterText, pressButton } from '@test/support/interactions';
import { listItemRowLabels, listVisibleCodes, matchRow, openItem } from '@test/support/userFlows';

async function openBowShackles() {
  await pressButton('Rigging Equipment & General Deck Items, 23 · 5 items');
  await pressButton('Shackles, 2304 · 2 subsections · 3 items');
  await pressButton('Bow shackles, 230410–230411 · 2 items');
  await screen.findByRole('heading', { name: 'Bow shackles' });
}

function findAncestorWithProp({ parent }, propName) {
  return parent.props[propName] ? parent : findAncestorWithProp(parent, propName);
}

it('shows the version, date and notice of the release on Home', async () => {
  await launchWithCatalogue({ version: '2027.4', notice: 'Licensed to the fleet' });

  expect(screen.getByText(/^Version 2027\.4 · \d+ \w+ \d{4} · 8 items$/)).toBeOnTheScreen();
  expect(screen.getByText('Licensed to the fleet')).toBeOnTheScreen();
});

it('lists each level with its code prefix, name and child count', async () => {
  await launchWithCatalogue();

  await openBowShackles();

  expect(listVisibleCodes()).toEqual([SHACKLE.code, LARGE_SHACKLE.code]);
});

it('adds an item without leaving the list, and marks its row', async () => {
  await launchWithCatalogue();
  await openBowShackles();

  await pressButton('Add 230411 to cart');
  await enterText('Quantity', '6');
  await pressButton('Add to cart');

  expect(listItemRowLabels()).toEqual([
    `${SHACKLE.name}, 230410, PCS`,
    `${LARGE_SHACKLE.name}, 230411, PCS, In cart: 6 PCS`,
  ]);
});

it('returns to Home from the first link of the breadcrumb', async () => {
  await launchWithCatalogue();
  await openBowShackles();

  await pressButton('Go to Catalogue');

  expect(await screen.findByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
});

it('opens the section of an item that was found by search', async () => {
  await launchWithCatalogue();
  await openItem(SHACKLE);

  await pressButton('Go to Shackles');

  expect(await screen.findByRole('button', { name: matchRow('Dee shackles') })).toBeOnTheScreen();
});

it('shows the full description of an item', async () => {
  await launchWithCatalogue();

  await openItem(SHACKLE);

  expect(screen.getByText(SHACKLE.description)).toBeOnTheScreen();
});

it('opens another size from the same subsection', async () => {
  await launchWithCatalogue();
  await openItem(SHACKLE);

  await pressButton(matchRow(LARGE_SHACKLE.name));

  expect(await screen.findByRole('heading', { name: LARGE_SHACKLE.name })).toBeOnTheScreen();
  expect(listVisibleCodes()).toEqual([SHACKLE.code]);
});

it('states the shared words of an item list once, and what differs in each row', async () => {
  await launchWithCatalogue();

  await openBowShackles();

  expect(screen.getByRole('heading', { name: 'Bow shackle, galvanised' })).toBeOnTheScreen();
  expect(screen.getByText('22 mm')).toBeOnTheScreen();
});

it.each([
  ['Other sizes', 'Onions, red, fresh, 10 kg'],
  ['Also in this subsection', 'Leeks, fresh'],
])('uses the heading "%s" for a sibling named %s', async (heading, name) => {
  await launchWithCatalogue({ items: [ONIONS, { ...ONIONS, code: '000141', name }] });

  await openItem(ONIONS);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

it.each([
  [0, 1],
  [200, 2],
])('at a scroll offset of %i, names the item %i times', async (y, expectedCount) => {
  await launchWithCatalogue();
  await openItem(SHACKLE);
  const heading = screen.getByRole('heading', { name: SHACKLE.name });
  await fireEvent(findAncestorWithProp(heading, 'onLayout'), 'layout', {
    nativeEvent: { layout: { height: 120 } },
  });

  await fireEvent.scroll(findAncestorWithProp(heading, 'onScroll'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(screen.getAllByText(SHACKLE.name)).toHaveLength(expectedCount);
});

it('copies the code', async () => {
  const { device } = await launchWithCatalogue();
  await openItem(SHACKLE);

  await pressButton('Copy code 230410');

  expect(device.clipboardText).toBe('230410');
});
