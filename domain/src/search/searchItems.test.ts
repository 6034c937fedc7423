import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import type { SearchOptions } from '../catalogue/types';
import { formatCode } from '../codes';

/** `namesByFirstCode` gives each list of names consecutive codes. */
async function searchNames(
  namesByFirstCode: Record<number, string[]>,
  query: string,
  options?: SearchOptions,
) {
  const catalogue = await createInMemoryCatalogueDb(
    Object.entries(namesByFirstCode).flatMap(([firstCode, names]) =>
      names.map((name, index) => ({
        code: formatCode(Number(firstCode) + index),
        name,
        unit: 'PCS',
      })),
    ),
  );
  return catalogue.searchItems(query, options);
}

function createSizes(productName: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${productName} ${index + 1}mm`);
}

describe('the first row', () => {
  it.each([
    ['hex nut m8', 'Hex bolt with nut M8', 'Hexagon nut, zinc plated M8'],
    ['pump', 'Seal for pump', 'Bilge pump, manual, portable'],
    ['o-ring', 'Onion rings', 'O-ring, nitrile'],
    ['m6x10', 'Machine screw M6x100', 'Machine screw M6x10'],
    ['stop valve 5k-40', 'Stop valve 16K40, type 55', 'Stop valve, bronze, flanged 5kg-40mm'],
    ['stop valve 10k 100mm', 'Stop valve 5kg-100mm', 'Stop valve, iron, flanged 10kg-100mm'],
    ['stop valve 10kg', 'Stop valve 5K, 10 mm', 'Stop valve, iron 10K, 15 mm'],
    ['hook 3t', 'Hook, type 30', 'Cargo hook 3ton'],
    ['bend 1/2"', 'Bend 1-1/2"', 'Bend, malleable 1/2'],
    ['parka xl', 'Parka 4XL', 'Parka, quilted LL'],
    ['parka 2xl', 'Parka XL', 'Parka, quilted XXL'],
    ['deck shoes 42', 'Deck shoes 28cm', 'Deck shoes 26.5cm'],
    ['sisal rope 20mm', 'Sisal rope 1-1/2"cir x 200mtr', 'Sisal rope 2-1/2"cirx200mtr'],
    ['ball valve 40a', 'Ball valve PN40 15mm', 'Ball valve PN16 40mm'],
    ['stud m8x30', 'Stud brass M8x35', 'Stud, stainless steelM8x30'],
    ['mat 1,200mm', 'Mat 1mm', 'Mat 1200mm'],
  ])('for %s is not "%s" but "%s"', async (query, otherName, expectedName) => {
    const { bestMatches, matches, closeMatches } = await searchNames(
      { 110101: [otherName], 690101: [expectedName] },
      query,
    );

    expect([...bestMatches, ...matches, ...closeMatches.items][0].name).toBe(expectedName);
  });
});

describe('best matches', () => {
  it('ranks a main product line above a single item', async () => {
    const { bestMatches } = await searchNames(
      { 110101: ['Briar pipe'], 710101: createSizes('Steel pipe', 20) },
      'pipe',
    );

    expect(bestMatches.map(match => match.code)).toEqual(['710101', '110101']);
  });

  it('has one row for each of at most five families', async () => {
    const families = ['Jute', 'Flax', 'Hemp', 'Silk', 'Wool', 'Coir'].map((fibre, index) => [
      210101 + index * 100,
      createSizes(`${fibre} cord`, 3),
    ]);

    const { bestMatches } = await searchNames(Object.fromEntries(families), 'cord');

    const familyIds = new Set(bestMatches.map(match => match.familyId));
    expect([bestMatches.length, familyIds.size]).toEqual([5, 5]);
  });

  it('includes a match past the match limit', async () => {
    const { bestMatches } = await searchNames(
      { 110101: createSizes('Clip for hose', 250), 350101: ['Hose'] },
      'hose',
    );

    expect(bestMatches[0]).toMatchObject({ code: '350101', isCloseMatch: false });
  });

  it('omits a family that lacks the typed size', async () => {
    const { bestMatches } = await searchNames(
      { 690101: ['Screw M6x100'], 690201: ['Screw M6x10'] },
      'screw m6x10',
    );

    expect(bestMatches.map(match => match.code)).toEqual(['690201']);
  });

  it('starts with a labelled close match if the matches are incidental', async () => {
    const { bestMatches } = await searchNames(
      { 370101: ['Wall clock with AA battery'], 790101: ['Battery LR6'] },
      'battery aa',
    );

    expect(bestMatches[0]).toMatchObject({ code: '790101', isCloseMatch: true });
  });

  it('omits a close match that lacks a typed word', async () => {
    const { bestMatches } = await searchNames(
      { 550101: ['Solvent NU'], 690101: createSizes('Wing nut', 30) },
      'wing nu',
    );

    expect(bestMatches.map(match => match.code)).not.toContain('550101');
  });

  it('offers a model number that is also a code prefix', async () => {
    const { bestMatches } = await searchNames(
      { 620401: ['Reamer'], 770101: ['Ball bearing No.6204'] },
      '6204',
    );

    expect(bestMatches).toMatchObject([{ code: '770101', isCloseMatch: true }]);
  });

  it('is empty for an exact code', async () => {
    const result = await searchNames({ 620401: ['Reamer'], 770101: ['Seal 620401'] }, '620401');

    expect(result).toMatchObject({ bestMatches: [], matches: [{ kind: 'exactCode' }] });
  });
});

describe('close matches', () => {
  it('omits the matches', async () => {
    const { closeMatches } = await searchNames({ 170101: ['Bucket'], 170201: ['Pail'] }, 'pail');

    expect(closeMatches.items).toMatchObject([{ name: 'Bucket' }]);
  });

  it('omits items that score far below the matches', async () => {
    const { closeMatches } = await searchNames(
      { 450101: ['Grease 40 kg'], 450201: ['Lubricant ZX-40'] },
      'lubricant zx40',
    );

    expect(closeMatches.items).toEqual([]);
  });
});

describe('category counts', () => {
  it.each([
    ['under the match limit', 3, {}],
    ['past the match limit', 250, {}],
    ['outside the category filter', 3, { categoryId: '00' }],
  ])('counts the matches %s', async (_, matchCount, options) => {
    const { categoryCounts } = await searchNames(
      { 101: ['Cordial'], 210101: createSizes('Cord', matchCount), 230101: ['Hook'] },
      'cord',
      options,
    );

    expect(categoryCounts).toEqual([
      { categoryId: '21', matchCount },
      { categoryId: '00', matchCount: 1 },
    ]);
  });

  it('counts an item once if both its code and its name match', async () => {
    const { categoryCounts } = await searchNames(
      { 233201: ['Clip 23-32', 'Hook'], 610101: ['Band 23-32'] },
      '23-32',
      { categoryId: '61' },
    );

    expect(categoryCounts.map(count => count.matchCount)).toEqual([2, 1]);
  });
});

it("returns each match's subsection as its family", async () => {
  const { matches } = await searchNames({ 101: createSizes('Cord', 2), 210101: ['Cord'] }, 'c');

  expect(matches.map(match => match.familyId)).toEqual(['000101', '000101', '210101']);
});

it('returns the descriptions of description matches only', async () => {
  const catalogue = await createInMemoryCatalogueDb([
    { code: '000101', name: 'Gloves', unit: 'PRS', description: 'For rope.' },
    { code: '210101', name: 'Rope', unit: 'MTR', description: 'Tarred.' },
  ]);

  const { descriptions } = await catalogue.searchItems('rope');

  expect([...descriptions]).toEqual([['000101', 'For rope.']]);
});
