import fc from 'fast-check';

import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import type { CatalogueDb, SearchOptions } from '../catalogue/types';
import { formatCode } from '../codes';
import { getDocumentTerms } from './documentTerms';
import { MAX_MATCH_COUNT } from './limits';
import { getQueryReadings, matchesTerm } from './queryTerms';

describe('findMatches', () => {
  const items = [
    { code: '000101', name: 'Leeks, fresh', unit: 'KG' },
    { code: '190101', name: 'Gloves', unit: 'PRS', description: 'For handling wire rope.' },
    { code: '210101', name: 'Wire rope 10 mm', unit: 'MTR' },
    { code: '232908', name: 'Cotton rags', unit: 'KG' },
    { code: '232910', name: 'Rope ladder', unit: 'PCS', description: 'Wire core.' },
    { code: '610101', name: 'Shim set 23 29 08', unit: 'SET' },
    { code: '610201', name: 'Ключ гаечный', unit: 'PCS' },
  ];

  async function listMatches(query: string, options?: SearchOptions) {
    const catalogue = await createInMemoryCatalogueDb(items);
    const { matches } = await catalogue.findMatches(query, options);
    return matches.map(match => `${match.code} ${match.kind}`);
  }

  it.each(['232908', '23 29 08', '23.29.08', '23-29-08', '23.2908', 'IMPA 232908', '２３２９０８'])(
    'puts the item with the code %s first',
    async query => {
      expect((await listMatches(query))[0]).toBe('232908 exactCode');
    },
  );

  it('follows a spelled code with its token matches', async () => {
    expect(await listMatches('23 29 08')).toEqual(['232908 exactCode', '610101 name']);
  });

  it('matches digits only as a code prefix', async () => {
    expect(await listMatches('23')).toEqual(['232908 codePrefix', '232910 codePrefix']);
  });

  it('keeps the leading zeros of a code prefix', async () => {
    expect(await listMatches('000')).toEqual(['000101 codePrefix']);
  });

  it('ranks name matches before matches that need the description', async () => {
    expect(await listMatches('rop wir')).toEqual([
      '210101 name',
      '190101 description',
      '232910 description',
    ]);
  });

  it('matches words of another script', async () => {
    expect(await listMatches('КЛЮ')).toEqual(['610201 name']);
  });

  it.each([
    ['rope', '23', ['232910 name']],
    ['2', '21', ['210101 codePrefix']],
    ['232908', '21', []],
    ['23 29 08', '61', ['610101 name']],
  ])('limits %s to category %s', async (query, categoryId, expectedMatches) => {
    expect(await listMatches(query, { categoryId })).toEqual(expectedMatches);
  });

  it.each([
    '',
    ' ',
    '"',
    '*',
    'rope NOT wire',
    'NEAR(rope wire)',
    'item_terms: rope',
    '\0',
    '\ud800',
  ])('finds nothing for %j, which is not FTS5 syntax here', async query => {
    expect(await listMatches(query)).toEqual([]);
  });

  it.each([
    [MAX_MATCH_COUNT, false],
    [MAX_MATCH_COUNT + 1, true],
  ])('with %i matching items sets isTruncated to %s', async (itemCount, isTruncated) => {
    const catalogue = await createInMemoryCatalogueDb(
      Array.from({ length: itemCount }, (_, index) => ({
        code: formatCode(690000 + index),
        name: 'Bolt',
        unit: 'PCS',
      })),
    );

    const result = await catalogue.findMatches('bolt');

    expect([result.matches.length, result.isTruncated]).toEqual([MAX_MATCH_COUNT, isTruncated]);
  });
});

describe('on a generated catalogue', () => {
  // The random words give rare prefixes, and common ones that are indexed as terms. The fixed words
  // give common prefixes that expand to their completions, one of which is rare.
  const word = fc.oneof(
    {
      weight: 60,
      arbitrary: fc.string({ unit: fc.constantFrom('d', 'e', 'k'), minLength: 1, maxLength: 7 }),
    },
    { weight: 39, arbitrary: fc.constantFrom('ro', 'rod', 'rope') },
    { weight: 1, arbitrary: fc.constant('rotor') },
  );
  const size = fc
    .tuple(
      fc.constantFrom('', 'M'),
      fc.integer({ min: 1, max: 300 }),
      fc.constantFrom('mm', ' i', '/2"', 'x50', '.5 kg'),
    )
    .map(parts => parts.join(''));
  const createText = (part: fc.Arbitrary<string>, maxLength: number) =>
    fc.array(part, { minLength: 1, maxLength }).map(parts => parts.join(', '));
  const itemText = createText(fc.oneof(word, word, size), 6);
  const items = fc
    .sample(fc.noBias(fc.tuple(itemText, itemText)), 1800)
    .map(([name, description], index) => ({
      code: formatCode(index * 555),
      name,
      description,
      unit: 'PCS',
    }));

  let catalogue: CatalogueDb;
  beforeAll(async () => {
    catalogue = await createInMemoryCatalogueDb(items);
  });

  function createOracle(splitText: (text: string) => string[]) {
    const documents = items.map(({ code, name, description }) => ({
      code,
      nameTerms: splitText(name),
      allTerms: [...splitText(name), ...splitText(description)],
    }));
    return (readings: string[][]) => {
      const isMatch = (terms: string[]) =>
        readings.some(prefixes =>
          prefixes.every(prefix => terms.some(term => matchesTerm(term, prefix))),
        );
      const codes = [
        ...documents.filter(({ nameTerms }) => isMatch(nameTerms)),
        ...documents.filter(({ nameTerms, allTerms }) => !isMatch(nameTerms) && isMatch(allTerms)),
      ].map(({ code }) => code);
      return {
        codes: codes.slice(0, MAX_MATCH_COUNT),
        isTruncated: codes.length > MAX_MATCH_COUNT,
      };
    };
  }

  async function findCodes(query: string) {
    const { matches, isTruncated } = await catalogue.findMatches(query);
    return { codes: matches.map(match => match.code), isTruncated };
  }

  it('agrees on words with a brute-force scan that does not use the tokenizer', async () => {
    const scanItems = createOracle(text => text.toLowerCase().match(/[a-z]+/g) ?? []);

    await fc.assert(
      fc.asyncProperty(createText(word, 3), async query => {
        expect(await findCodes(query)).toEqual(scanItems([query.split(', ')]));
      }),
    );
  });

  it('agrees on words and sizes with a brute-force scan of the terms', async () => {
    const scanItems = createOracle(getDocumentTerms);

    await fc.assert(
      fc.asyncProperty(createText(fc.oneof(word, size), 2), async query => {
        expect(await findCodes(query)).toEqual(scanItems(getQueryReadings(query)));
      }),
    );
  });

  it('resolves for any query text', async () => {
    const syntax = fc.constantFrom(...`"'*:^_-+(){}/., 10xd½`, ' OR ', ' NOT ', 'constructor');
    const anyText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: syntax, size: 'medium' }),
    );

    await fc.assert(
      fc.asyncProperty(anyText, async query => {
        await expect(catalogue.searchItems(query)).resolves.toHaveProperty('matches');
      }),
    );
  });
});
