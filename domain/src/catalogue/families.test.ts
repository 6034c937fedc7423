import { expect } from '@jest/globals';
import fc from 'fast-check';

import { foldMatches, groupByProduct, preventSizeBreaks, splitFamilyNames } from './families';
import type { SearchMatch } from './types';

describe('splitFamilyNames', () => {
  it.each([
    [['Eye bolt M8X40MM', 'Eye bolt M8X50MM'], 'Eye bolt', ['M8X40MM', 'M8X50MM']],
    [['Stud, M8 x 40 mm', 'Stud, M8 x 50 mm'], 'Stud', ['M8 x 40 mm', 'M8 x 50 mm']],
    [['Bend 1 1/2"', 'Bend 1 1/4"'], 'Bend', ['1 1/2"', '1 1/4"']],
    [['Cord 6 mm tarred', 'Cord 8 mm tarred'], 'Cord tarred', ['6 mm', '8 mm']],
    [['Hook, 2 t WLL', 'Hook, 5 t WLL'], 'Hook, WLL', ['2 t', '5 t']],
    [['Parka, size M', 'Parka, size XL'], 'Parka', ['size M', 'size XL']],
    [['Deck mop', 'Deck mop head'], 'Deck', ['mop', 'mop head']],
    [['Leeks', 'Kale'], '', ['Leeks', 'Kale']],
    [['Deck mop'], '', ['Deck mop']],
    [[], '', []],
  ])('splits %j', (names, sharedText, differingTexts) => {
    expect(splitFamilyNames(names)).toMatchObject({ sharedText, differingTexts });
  });

  it.each([
    [['Cord 6 mm', 'CORD, 1/2"'], true],
    [['Parka size M', 'Parka size:XL', 'Parka 4XL'], true],
    [['Leeks fresh', 'Kale fresh'], false],
    [['Cheese, edam 1kg', 'Cheese, feta 2kg'], false],
  ])('for %j sets isOneProduct to %s', (names, isOneProduct) => {
    expect(splitFamilyNames(names).isOneProduct).toBe(isOneProduct);
  });

  it('keeps every word of each name', () => {
    const name = fc
      .array(fc.constantFrom('cord', 'red', '6', '1/2', 'x', 'mm'), { minLength: 1 })
      .map(words => words.join(' '));
    const sortWords = (text: string) => text.trim().split(' ').sort();

    fc.assert(
      fc.property(fc.array(name, { maxLength: 3 }), names => {
        const { sharedText, differingTexts } = splitFamilyNames(names);

        expect(differingTexts.map(text => sortWords(`${sharedText} ${text}`))).toEqual(
          names.map(sortWords),
        );
      }),
    );
  });
});

describe('foldMatches', () => {
  const match: SearchMatch = {
    code: '210101',
    name: 'Cord 6mm',
    unit: 'MTR',
    imageKeys: [],
    kind: 'name',
    familyId: '210101',
  };

  it('groups consecutive sizes of one product', () => {
    const matches = [match, { ...match, name: 'Cord 8mm' }];

    expect(foldMatches(matches)).toEqual([matches]);
  });

  it.each<Partial<SearchMatch>>([
    { name: 'Twine 6mm' },
    { familyId: '210150' },
    { kind: 'description' },
  ])('starts a new group at %j', difference => {
    expect(foldMatches([match, { ...match, ...difference }])).toHaveLength(2);
  });
});

describe('groupByProduct', () => {
  it('separates a product with several sizes from the items around it', () => {
    const nameGroups = [
      ['Twine', 'Yarn'],
      ['Cord 2mm', 'Cord 4mm', 'Cord 6mm', 'Cord 8mm'],
      ['Fid'],
    ];
    const items = nameGroups
      .flat()
      .map((name, index) => ({ code: `21010${index}`, name, unit: 'PCS', imageKeys: [] }));

    expect(groupByProduct(items).map(group => group.map(({ name }) => name))).toEqual(nameGroups);
  });
});

describe('preventSizeBreaks', () => {
  it('joins only the words of a size', () => {
    expect(preventSizeBreaks('Long bend 1 1/2" steel')).toBe('Long bend 1\u00a01/2" steel');
  });
});
