import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchWithCatalogue } from '@test/support/app';
import { pressButton } from '@test/support/interactions';
import { listItemRowLabels, listVisibleCodes, searchCatalogue } from '@test/support/userFlows';

function createSizes(firstCode, subsection, count) {
  return Array.from({ length: count }, (_, index) => ({
    code: String(firstCode + index),
    name: `${subsection} ${index + 10} mm`,
    unit: 'PCS',
    subsection,
  }));
}

async function launchAndSearch(items, query) {
  await launchWithCatalogue({ items });
  await searchCatalogue(query);
  await screen.findByRole('button', { name: 'Add non-catalogue item' });
}

describe('best matches', () => {
  it('lists the named product above the matches in code order', async () => {
    const items = [
      ...createSizes(690101, 'Hex bolt with nut', 1),
      ...createSizes(690201, 'Hex nut', 2),
    ];

    await launchAndSearch(items, 'hex nut');

    expect(listVisibleCodes()).toEqual(['690201', '690101', '690101', '690201', '690202']);
  });

  it('labels a close match that is better than the matches', async () => {
    const items = [
      ...createSizes(490101, 'Wall rack for spanner', 1),
      ...createSizes(610101, 'Wrench', 1),
    ];

    await launchAndSearch(items, 'spanner');

    expect(listItemRowLabels()[0]).toBe('Wrench 10 mm, 610101, PCS, Close match');
  });
});

describe('sizes', () => {
  const ITEMS = [...createSizes(210101, 'Cord', 6), ...createSizes(210201, 'Cord cutter', 1)];
  const FOLDED_LABEL = 'Cord, 6 sizes · 210101–210106';

  it('folds consecutive sizes into one row', async () => {
    await launchAndSearch(ITEMS, '21');

    expect(screen.getByRole('button', { name: FOLDED_LABEL })).toBeCollapsed();
    expect(listVisibleCodes()).toEqual(['210201']);
  });

  it('expands a folded row in place', async () => {
    await launchAndSearch(ITEMS, '21');

    await pressButton(FOLDED_LABEL);

    expect(listVisibleCodes()).toEqual(ITEMS.map(({ code }) => code));
  });

  it('starts expanded when one product is the whole result', async () => {
    await launchAndSearch(createSizes(210101, 'Cord', 7), '21');

    expect(listVisibleCodes()).toHaveLength(7);
  });
});

describe('category chips', () => {
  const ITEMS = [...createSizes(350100, 'Air hose', 201), ...createSizes(850101, 'Gas hose', 1)];
  const getWeldingChip = () => screen.getByRole('checkbox', { name: /^Welding Equipment/ });

  async function launchWithFilter() {
    await launchAndSearch(ITEMS, 'hose');
    await fireEvent.press(getWeldingChip());
    await screen.findByText('1 result');
  }

  it('counts the matches beyond the first 200', async () => {
    await launchAndSearch(ITEMS, 'hose');

    expect(screen.getAllByRole('checkbox').map(chip => chip.props.accessibilityLabel)).toEqual([
      'Hose & Couplings, 201 results',
      'Welding Equipment, 1 result',
    ]);
  });

  it('limits the results to the selected category', async () => {
    await launchWithFilter();

    expect(listVisibleCodes()).toEqual(['850101']);
  });

  it('keeps the selected chip when its category has no match', async () => {
    await launchWithFilter();

    await searchCatalogue('hose air');

    await screen.findByText('No exact results');
    expect(getWeldingChip()).toBeChecked();
  });

  it('turns the filter off when the text is replaced', async () => {
    await launchWithFilter();

    await searchCatalogue('10 mm');

    await waitFor(() => expect(getWeldingChip()).not.toBeChecked());
  });
});
