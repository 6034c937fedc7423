import fc from 'fast-check';

import { formatCode } from '@forepeak/domain/codes';

import { buildCatalogueContent } from './buildCatalogueContent';

function createItems(firstCode, names, fields = {}) {
  return names.map((name, index) => ({
    code: formatCode(firstCode + index),
    name,
    unit: 'PCS',
    description: '',
    imageKeys: [],
    ...fields,
  }));
}

function listSizes(name, sizes = [10, 12, 16, 20, 24, 30]) {
  return sizes.map(size => `${name} ${size}MM`);
}

function getSectionNames(...sections) {
  const items = sections.flatMap((names, index) => createItems(230101 + index * 100, names));
  return buildCatalogueContent(items, null).sections.map(section => section.name);
}

function getSubsections(names) {
  return buildCatalogueContent(createItems(230101, names), null).subsections;
}

describe('names from the list', () => {
  it('are used at every level', () => {
    const items = createItems(230101, ['Bow shackle'], {
      category: 'Deck',
      section: 'Lifting gear',
      subsection: 'Shackles',
    });

    expect(buildCatalogueContent(items, null)).toMatchObject({
      categories: [{ id: '23', name: 'Deck' }],
      sections: [{ id: '2301', name: 'Lifting gear' }],
      subsections: [{ id: '230101', name: 'Shackles' }],
    });
  });

  it('name a section after most of its rows', () => {
    const items = [
      ...createItems(230101, ['Hook'], { section: 'Hooks' }),
      ...createItems(230102, listSizes('Shackle'), { section: 'Shackles' }),
    ];

    expect(buildCatalogueContent(items, null).sections).toMatchObject([{ name: 'Shackles' }]);
  });

  it('are derived for the rows that have none', () => {
    const items = [
      ...createItems(230101, ['Hook'], { subsection: 'Cargo hooks' }),
      ...createItems(230102, listSizes('WIRE THIMBLE'), { subsection: '' }),
    ];

    expect(buildCatalogueContent(items, null).subsections).toMatchObject([
      { name: 'Cargo hooks' },
      { name: 'Wire thimble' },
    ]);
  });
});

describe('a category without a name', () => {
  it('has its standard title', () => {
    const { categories } = buildCatalogueContent(createItems(101, ['Leeks']), null);

    expect(categories).toMatchObject([{ id: '00', name: 'Provisions' }]);
  });

  it('is named from its items if its group number is not standard', () => {
    const { categories } = buildCatalogueContent(createItems(990101, listSizes('TRAWL NET')), null);

    expect(categories).toMatchObject([{ id: '99', name: 'Trawl net' }]);
  });
});

describe('derived subsections', () => {
  it('start at each product family', () => {
    const subsections = getSubsections([...listSizes('EYE HOOK'), ...listSizes('SWIVEL HOOK')]);

    expect(subsections).toMatchObject([
      { id: '230101', lastCode: '230106', name: 'Eye hook', itemCount: 6 },
      { id: '230107', lastCode: '230112', name: 'Swivel hook', itemCount: 6 },
    ]);
  });

  it('start at each grade of one product', () => {
    const subsections = getSubsections([
      ...listSizes('LIFTING CHAIN G80'),
      ...listSizes('LIFTING CHAIN G100'),
    ]);

    expect(subsections).toMatchObject([
      { name: 'Lifting chain, G80' },
      { name: 'Lifting chain, G100' },
    ]);
  });

  it('keep a misspelt item in its family', () => {
    const subsections = getSubsections([
      'THIMBEL OPEN 8MM',
      ...listSizes('THIMBLE OPEN', [9, 10, 11, 12]),
    ]);

    expect(subsections).toMatchObject([{ name: 'Thimble, open', itemCount: 5 }]);
  });

  it('group adjacent unrelated items', () => {
    expect(getSubsections(['FID', 'MALLET', 'TWINE'])).toMatchObject([
      { name: 'Fid, mallet and twine' },
    ]);
  });
});

describe('a derived name', () => {
  it.each([
    ['leaves out sizes', listSizes('DECK SCRAPER'), 'Deck scraper'],
    ['marks an inverted name', listSizes('HOOK CARGO'), 'Hook, cargo'],
    ['spells out abbreviations', listSizes('EYE BOLT W/NUT GALV'), 'Eye bolt with nut, galvanised'],
    ['keeps the capitals of acronyms', listSizes('LED LAMP SOLAS'), 'LED lamp SOLAS'],
    [
      'separates a word from its size',
      ['PLUM SAUCE200ML/BTL', 'PLUM SAUCE500ML/BTL'],
      'Plum sauce',
    ],
    ['leaves out notes to the buyer', ['CHAIN HOIST, PLEASE STATE THE LIFT'], 'Chain hoist'],
    [
      'lists leading variants first',
      [...listSizes('GATE VALVE BRASS'), ...listSizes('BALL VALVE BRASS')],
      'Gate and ball valve, brass',
    ],
    [
      'lists other variants last',
      [...listSizes('SPLIT PIN BRASS'), ...listSizes('SPLIT PIN STAINLESS STEEL')],
      'Split pin: brass and stainless steel',
    ],
    [
      'lists the main product first',
      ['RAT GUARD', 'RAT GUARD XL', ...listSizes('HATCH TAPE')],
      'Hatch tape and rat guard',
    ],
    [
      'says that there is more',
      ['MOP', 'BROOM', 'SPONGE', 'BUCKET', 'RAG'],
      'Mop, broom, sponge, bucket and more',
    ],
    [
      'gives an attribute of different products',
      ['PEAS FROZEN', 'OKRA FROZEN'],
      'Peas and okra (frozen)',
    ],
    [
      'is not taken from the purpose of a part',
      ['HANDLE FOR AXE', 'WEDGE FOR AXE'],
      'Handle and wedge',
    ],
    [
      'gives the range of an alphabetical list',
      ['ANISE', 'BASIL', 'CUMIN', 'DILL', 'FENNEL', 'MACE', 'NUTMEG', 'SAGE', 'THYME'],
      'Anise to thyme',
    ],
    ['keeps letters of other alphabets', listSizes('СКОБА ТАКЕЛАЖНАЯ'), 'Скоба такелажная'],
    ['has words even if the items have none', ['6205', '6206'], 'Other items'],
  ])('%s', (_behaviour, itemNames, expectedName) => {
    expect(getSectionNames(itemNames)).toEqual([expectedName]);
  });

  it('distinguishes sections of one product by their sizes', () => {
    const names = getSectionNames(
      listSizes('TWIST DRILL', [1, 2, 3]),
      listSizes('TWIST DRILL', [4, 5, 6]),
    );

    expect(names).toEqual(['Twist drill, 1 mm to 3 mm', 'Twist drill, 4 mm to 6 mm']);
  });

  it('numbers sections whose names are otherwise equal', () => {
    expect(getSectionNames(['ENSIGN'], ['ENSIGN'])).toEqual(['Ensign, part 1', 'Ensign, part 2']);
  });
});

describe('for any items', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'BOLT',
      'bolts',
      'NUT',
      'PIPE',
      'STEEL',
      'FOR',
      'W/',
      'AND',
      'M8X20',
      '10',
      ',',
      'part',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const itemLists = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom(230100, 230200, 990100),
        fc.nat(20),
        fc.array(word, { minLength: 1, maxLength: 5 }),
      )
      .map(
        ([sectionCode, offset, words]) => createItems(sectionCode + offset, [words.join(' ')])[0],
      ),
    { selector: item => item.code, minLength: 1, maxLength: 40, size: 'max' },
  );

  it('each item is in exactly one subsection', () => {
    fc.assert(
      fc.property(itemLists, sourceItems => {
        const { items, subsections } = buildCatalogueContent(sourceItems, null);

        const listedItems = subsections.flatMap(({ id, lastCode }) =>
          items.filter(item => item.code >= id && item.code <= lastCode),
        );
        expect(listedItems).toEqual(items);
      }),
    );
  });

  it('each name starts with a letter', () => {
    fc.assert(
      fc.property(itemLists, sourceItems => {
        const { categories, sections, subsections } = buildCatalogueContent(sourceItems, null);

        for (const { name } of [...categories, ...sections, ...subsections])
          expect(name).toMatch(/^\p{L}/u);
      }),
    );
  });

  it('siblings have different names', () => {
    fc.assert(
      fc.property(itemLists, sourceItems => {
        const { sections, subsections } = buildCatalogueContent(sourceItems, null);

        const paths = [
          ...sections.map(section => `${section.categoryId}/${section.name}`),
          ...subsections.map(subsection => `${subsection.sectionId}/${subsection.name}`),
        ];
        expect([...new Set(paths)]).toEqual(paths);
      }),
    );
  });

  it('the result is independent of the row order', () => {
    fc.assert(
      fc.property(itemLists, sourceItems => {
        expect(buildCatalogueContent([...sourceItems].reverse(), null)).toEqual(
          buildCatalogueContent(sourceItems, null),
        );
      }),
    );
  });
});
