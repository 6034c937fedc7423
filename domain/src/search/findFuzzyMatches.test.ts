import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import type { CatalogueDb, FuzzySearchOptions } from '../catalogue/types';
import { formatCode } from '../codes';

const NAMES = [
  'Bulb for flashlight',
  'Flashlight, watertight, rubber body',
  'O-ring kit',
  'Lifebuoy, orange',
  'Tarpaulin, PVC',
  'Eyelet punch for tarpulin',
  'Bucket, GALV',
  'Bucket, plastic',
  'Adjustable wrench 200 mm',
  'Adjustable wrench 300 mm',
  'Hose band, stainless steel',
  'Paper clip',
  'Ball bearing No.6205ZZ',
  'Battery, alkaline',
  'Galley knife',
  'Oil gauge',
  'Hose, REINF',
  'Parashute rocket',
  ...Array.from({ length: 12 }, (_, index) => `Shackle ${10 + index} mm`),
  'Shackle, long',
  'Hose joiner 15-24 mm',
  'Hose joiner 22-32 mm',
  'Masking tape 12 mm',
  'Masking tape 48 mm',
  'Exit sign 150x400 mm',
  'Exit sign 200x150 mm',
  'Exit sign 150x150 mm, 200 pack',
  'Gate valve 80 mm, model 100',
  'Gate valve 100 mm, model 80',
  'Letter tray',
  'Letter opener',
  'Leather apron',
  'Boxing gloves',
  "Welders' glove, five fingers",
  'Grease 40 kg',
  'Lubricant ZX-40',
];
/** Each item is in a category of its own. */
const ITEMS = NAMES.map((name, index) => ({
  code: formatCode(index * 10_000 + 101),
  name,
  unit: 'PCS',
  description: name === 'O-ring kit' ? 'Nitrile, in a case.' : '',
}));

let catalogue: CatalogueDb;
beforeAll(async () => {
  catalogue = await createInMemoryCatalogueDb(ITEMS);
});

async function findNames(query: string, options?: FuzzySearchOptions) {
  const { items } = await catalogue.findFuzzyMatches(query, options);
  return items.map(item => item.name);
}

describe('the first fuzzy match', () => {
  it.each([
    ['a plural', 'batteries', 'Battery, alkaline'],
    ['an irregular plural', 'knives', 'Galley knife'],
    ['a derived form', 'gauging', 'Oil gauge'],
    ['the name of a trade', 'welding gloves', "Welders' glove, five fingers"],
    ['joined words', 'oring', 'O-ring kit'],
    ['a split word', 'water tight', 'Flashlight, watertight, rubber body'],
    ['a misspelling', 'baering', 'Ball bearing No.6205ZZ'],
    ['two misspelled letters', 'alcalyne', 'Battery, alkaline'],
    ['a word that only the catalogue misspells', 'parachute', 'Parashute rocket'],
    ['extra words', 'plastic bucket needed for the engine room', 'Bucket, plastic'],
    ['a listed abbreviation', 'galvanised pail', 'Bucket, GALV'],
    ['a word that the catalogue shortens', 'reinforced', 'Hose, REINF'],
    ['an unfinished word', 'alkal', 'Battery, alkaline'],
    ['a synonym, before its accessory', 'torch', 'Flashlight, watertight, rubber body'],
    ['a phrase synonym', 'jubilee clips', 'Hose band, stainless steel'],
    ['a misspelled synonym', 'jubile clip', 'Hose band, stainless steel'],
    ['a number that is not a code', '6205', 'Ball bearing No.6205ZZ'],
    ['a size in another unit', 'spanner 12"', 'Adjustable wrench 300 mm'],
    ['the nearest size', 'wrench 290mm', 'Adjustable wrench 300 mm'],
    ['a size inside a range', 'hose joiners 25', 'Hose joiner 22-32 mm'],
    ['the nearest size in another unit', 'masking tape 2"', 'Masking tape 48 mm'],
    ['swapped dimensions', 'exit (150x200)mm', 'Exit sign 200x150 mm'],
    ['a nominal bore', 'gate valve DN100', 'Gate valve 100 mm, model 80'],
    ['a misspelling that sounds like the rarer word', 'lether', 'Leather apron'],
    ['a misspelled split word', 'water tigt', 'Flashlight, watertight, rubber body'],
    ['a word of the description', 'nitrile seals', 'O-ring kit'],
  ])('handles %s', async (_, query, expectedName) => {
    expect((await findNames(query))[0]).toBe(expectedName);
  });
});

it('corrects a misspelling that the catalogue has too', async () => {
  expect(await findNames('tarpulin')).toContain('Tarpaulin, PVC');
});

describe('a misspelling that many names have', () => {
  function createCatalogue(misspelledName: string, correctName: string) {
    const names = [...Array(6).fill(misspelledName), ...Array(24).fill(correctName)];
    return createInMemoryCatalogueDb(
      names.map((name, index) => ({ code: formatCode(230101 + index), name, unit: 'PCS' })),
    );
  }

  it('is corrected', async () => {
    const misspelledCatalogue = await createCatalogue('Shakle', 'Shackle');

    const { items } = await misspelledCatalogue.findFuzzyMatches('shakle');

    expect(items.map(item => item.name)).toContain('Shackle');
  });

  it('is not reported as a correction of the right spelling', async () => {
    const misspelledCatalogue = await createCatalogue('Brass thimbel', 'Thimble');

    const { items, substitutions } = await misspelledCatalogue.findFuzzyMatches('brass thimble');

    expect([items[0].name, substitutions]).toEqual(['Brass thimbel', []]);
  });
});

it('does not let the sizes of one product hide another product', async () => {
  expect(await findNames('shackles', { limit: 5 })).toContain('Shackle, long');
});

it.each(['', 'with the', 'zzzzzz', '10 11 12'])('finds nothing for %j', async query => {
  expect(await findNames(query)).toEqual([]);
});

describe('options', () => {
  it('searches only the category', async () => {
    expect(await findNames('buckets', { categoryId: '06' })).toEqual(['Bucket, GALV']);
  });

  it('returns at most the limit', async () => {
    expect(await findNames('shackles', { limit: 3 })).toHaveLength(3);
  });
});

describe('substitutions and searched terms', () => {
  it.each([
    ['baering', [{ typedText: 'baering', searchedText: 'bearing' }]],
    ['jubilee clip', [{ typedText: 'jubilee clip', searchedText: 'hose band' }]],
    ['buckets', []],
  ])('reports the substitutions for %s', async (query, expectedSubstitutions) => {
    const { substitutions } = await catalogue.findFuzzyMatches(query);

    expect(substitutions).toEqual(expectedSubstitutions);
  });

  it('lists the terms to highlight', async () => {
    const { searchedTerms } = await catalogue.findFuzzyMatches('spanners');

    expect(searchedTerms).toEqual(['wrench']);
  });
});
