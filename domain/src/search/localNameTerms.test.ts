import { expect } from '@jest/globals';
import fc from 'fast-check';

import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import { getQueryTerms, splitHighlightedText } from './highlight';

async function searchItems(glovesFields, query) {
  const catalogue = await createInMemoryCatalogueDb([
    { ...GLOVES, ...glovesFields },
    { ...ROPE, localName: '套索手繩' },
    SHACKLE,
  ]);
  return catalogue.searchItems(query).finally(() => catalogue.close());
}

it.each([
  ['工作紗手套', '手套'],
  ['工作紗手套', '工作紗手套'],
  ['工作紗手套', '紗'],
  ['工作紗手套', '手套 leather'],
  ['PVC手套30CM', 'pvc手套30cm'],
  ['作業用ゴム手袋', 'ゴム'],
  ['作業用ゴム手袋', 'ｺﾞﾑ手'],
  ['作業用ゴム手袋', '袋'],
  ['면장갑', '장갑'],
  ['ถุงมือหนัง', 'หนัง'],
  ['Перчатки тёплые', 'ПЕРЧАТ'],
  ['ПЕРЧАТКИ ТЁПЛЫЕ', 'теплые перчатки'],
  ['Rękawice robocze', 'rekawice'],
])('finds the local name %s by %s', async (localName, query) => {
  const { matches } = await searchItems({ localName }, query);

  expect(matches).toMatchObject([{ code: GLOVES.code, kind: 'name', localName }]);
});

it('finds a name by any two consecutive Chinese characters', async () => {
  const character = fc.integer({ min: 0x4e00, max: 0x9fff }).map(code => String.fromCharCode(code));
  const text = fc.string({ unit: fc.oneof(character, fc.constantFrom(...'xM1/2"（，- ')) });

  await fc.assert(
    fc.asyncProperty(text, character, character, text, async (start, first, second, end) => {
      const { matches } = await searchItems(
        { localName: start + first + second + end },
        first + second,
      );

      expect(matches.map(match => match.code)).toContain(GLOVES.code);
    }),
  );
});

it('offers a name that has most of the typed characters as a close match', async () => {
  const { closeMatches } = await searchItems({ localName: '工作紗手套' }, '工作手套');

  expect(closeMatches.items).toMatchObject([{ code: GLOVES.code }]);
});

it('finds a Chinese word in the name of an item that has no local name', async () => {
  const { matches } = await searchItems({ name: 'Gloves 工作紗手套' }, '工作紗');

  expect(matches).toMatchObject([{ code: GLOVES.code }]);
});

it('ranks a name that ends with the typed word above one that only contains it', async () => {
  const catalogue = await createInMemoryCatalogueDb([
    { ...GLOVES, localName: '工作紗手套' },
    { ...SHACKLE, name: 'Socket', localName: '扳手套筒' },
  ]);

  const { items } = await catalogue.findFuzzyMatches('手套');

  expect(items[0].code).toBe(GLOVES.code);
});

it('highlights the typed characters within a name', () => {
  expect(splitHighlightedText('工作手套L', getQueryTerms('手套'))).toEqual([
    { text: '工作', isMatch: false },
    { text: '手套', isMatch: true },
    { text: 'L', isMatch: false },
  ]);
});
