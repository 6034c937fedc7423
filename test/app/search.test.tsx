import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import { launchWithCatalogue, relaunchApp } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';
import {
  listItemRowLabels,
  listVisibleCodes,
  matchRow,
  openItem,
  saveForm,
  searchCatalogue,
} from '@test/support/userFlows';

function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

it('opens from the search field on Home', async () => {
  await launchWithCatalogue();

  await pressButton('Search by code or name');

  expect(await screen.findByLabelText('Search the catalogue')).toBeOnTheScreen();
});

it('lists name matches before description matches', async () => {
  await launchWithCatalogue();

  await searchCatalogue('shackle');
  await screen.findByText('4 results');

  expect(listHeadings()).toEqual(['Best matches', 'Found in name', 'Found in description']);
  expect(listVisibleCodes().slice(-4)).toEqual(['230410', '230411', '230420', '230510']);
});

it('lists the codes that start with typed digits', async () => {
  await launchWithCatalogue();

  await searchCatalogue('23041');
  await screen.findByRole('heading', { name: 'Code starts with' });

  expect(listVisibleCodes()).toEqual(['230410', '230411']);
});

it('shows the matched word of a description in bold', async () => {
  await launchWithCatalogue();

  await searchCatalogue('heaving');

  expect(await screen.findByText('heaving')).toHaveStyle({ fontWeight: '700' });
});

it('asks to refine a search with more than 200 results', async () => {
  const items = Array.from({ length: 201 }, (_, index) => ({
    code: String(690100 + index),
    name: `Stud bolt, ${index + 20} mm`,
    unit: 'PCS',
  }));
  await launchWithCatalogue({ items });

  await searchCatalogue('bolt');

  expect(
    await screen.findByText('First 200 of 201. Refine search to see the rest.'),
  ).toBeOnTheScreen();
});

it('shows fuzzy matches and the corrected query automatically when nothing matches', async () => {
  await launchWithCatalogue();

  await searchCatalogue('tarpulin');

  expect(await screen.findByText('Searched “tarpaulin” instead of “tarpulin”')).toBeOnTheScreen();
  expect(listVisibleCodes()).toEqual(['230610']);
});

it('hides fuzzy matches when something matches', async () => {
  await launchWithCatalogue();

  await searchCatalogue('bow shackle 16mm');

  await screen.findByText('1 result');
  expect(listVisibleCodes()).toEqual(['230410']);
});

it('shows fuzzy matches at the top on request', async () => {
  await launchWithCatalogue();
  await searchCatalogue('bow shackle 16mm');

  await pressButton('Show close matches');

  await screen.findByRole('heading', { name: 'Close matches' });
  expect(listVisibleCodes()[0]).toBe('230411');
});

it('searches every category by default while one is being browsed', async () => {
  await launchWithCatalogue();
  await pressButton(matchRow('Rope & Hawsers'));

  await searchCatalogue('lines');

  await screen.findByText('2 results');
  expect(new Set(listVisibleCodes())).toEqual(new Set([GLOVES.code, ROPE.code]));
});

it('limits results to the category being browsed on request', async () => {
  await launchWithCatalogue();
  await pressButton(matchRow('Rope & Hawsers'));
  await searchCatalogue('lines');
  await screen.findByText('2 results');

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Rope & Hawsers, 1 result' }));

  await waitFor(() => expect(listVisibleCodes()).toEqual([ROPE.code]));
});

it('offers a non-catalogue line with the typed words when nothing is found', async () => {
  await launchWithCatalogue();
  await searchCatalogue('Purifier diaphragm');

  await pressButton('Add non-catalogue item');
  await saveForm();
  await openTab('Cart');

  expect(listItemRowLabels()).toEqual(['Purifier diaphragm, No IMPA code, 1 PCS']);
});

it('lists recently viewed items and favourites after a relaunch', async () => {
  const { device } = await launchWithCatalogue();
  await openItem(SHACKLE);
  await pressButton('Add to favourites');

  await relaunchApp(device);
  await openTab('Search');

  await waitFor(() => expect(listHeadings()).toEqual(['Recently viewed', 'Favourites']));
  expect(listVisibleCodes()).toEqual([SHACKLE.code, SHACKLE.code]);
});

it('lists requested close matches before matches that are only in descriptions', async () => {
  await launchWithCatalogue();
  await searchCatalogue('alloy shackle');

  await pressButton('Show close matches');

  await screen.findByRole('heading', { name: 'Close matches' });
  expect(listVisibleCodes().at(-1)).toBe('230510');
});

it('takes the excerpt from around the word that the name lacks', async () => {
  const description = `A shackle. ${'Forged and tested. '.repeat(12)}Resists corrosion.`;
  await launchWithCatalogue({ items: [{ ...SHACKLE, description }] });

  await searchCatalogue('shackle corrosion');

  expect(await screen.findByText('corrosion')).toBeOnTheScreen();
});
