import fc from 'fast-check';
import Papa from 'papaparse';

import { createTextFile, createWorkbookFile } from '@test/factories/spreadsheets';

import { readItemList } from './itemList';

it('reads every field', async () => {
  const file = createTextFile(
    'Image,Unit,Name,Description,Code,Category,Section,Sub-section,local_name,Warning,Replaced by',
    'a.png; b c.svg,Pcs.,Bow shackle,Forged,23 04 10,Rigging,Shackles,Bow shackles,弓形卸扣,Not certified,23.04.11',
  );

  expect(await readItemList(file)).toEqual([
    {
      sheetName: null,
      rowNumber: 2,
      codeText: '23 04 10',
      code: '230410',
      name: 'Bow shackle',
      description: 'Forged',
      unit: 'PCS',
      category: 'Rigging',
      section: 'Shackles',
      subsection: 'Bow shackles',
      imageNames: ['a.png', 'b c.svg'],
      localName: '弓形卸扣',
      warning: 'Not certified',
      replacedBy: '230411',
      isHidden: false,
      isStruck: false,
    },
  ]);
});

it('reads the same items however the text is saved', async () => {
  const format = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      format,
      fc.nat(24),
      fc.constantFrom('', '\ufeff'),
      async (options, titleRowCount, byteOrderMark) => {
        const titleRows = Array(titleRowCount).fill(['Stores; deck, engine, cabin']);
        const rows = [
          ...titleRows,
          ['IMPA', 'Particulars', 'U/M'],
          [],
          ['210330', 'Rope, 1/2"; blue', 'MTR'],
        ];

        const items = await readItemList(
          createTextFile(byteOrderMark + Papa.unparse(rows, options)),
        );

        expect(items).toMatchObject([
          {
            rowNumber: titleRowCount + 3,
            code: '210330',
            name: 'Rope, 1/2"; blue',
            description: '',
            unit: 'MTR',
          },
        ]);
      },
    ),
  );
});

it('reads a quoted cell after a space', async () => {
  const file = createTextFile('code, name, unit', '000140, "Onions, red", KG');

  expect(await readItemList(file)).toMatchObject([{ name: 'Onions, red', unit: 'KG' }]);
});

it.each([
  ['line numbers', 'Item,Code,Description,Unit', '1,230410,Shackle,PCS'],
  ['codes', 'Item,Description,Unit', '230410,Shackle,PCS'],
])('does not take an "Item" column of %s for names', async (_, headerRow, row) => {
  expect(await readItemList(createTextFile(headerRow, row))).toMatchObject([
    { code: '230410', name: 'Shackle' },
  ]);
});

it('does not take group numbers for names', async () => {
  const file = createTextFile('Group,Section,Code,Name,Unit', '23,23.04,230410,Shackle,PCS');

  expect(await readItemList(file)).toMatchObject([{ category: '', section: '' }]);
});

it('composes accents and replaces no-break spaces', async () => {
  const file = createTextFile('code,name,unit', '000140,Cre\u0300me\u00a0fraiche,KG');

  expect(await readItemList(file)).toMatchObject([{ name: 'Crème fraiche' }]);
});

it('reads every sheet behind a summary sheet', async () => {
  const file = await createWorkbookFile({
    Summary: [
      ['Code', 'Name', 'Count'],
      ['00', 'Provisions', 1200],
    ],
    Provisions: [
      ['Code', 'Name', 'Unit'],
      [140, 'Onions', 'KG'],
    ],
    Rigging: [['Rigging'], ['Unit', 'IMPA', 'Item'], ['PCS', 230410, 'Shackle']],
  });

  expect(await readItemList(file)).toMatchObject([
    { sheetName: 'Provisions', rowNumber: 2, code: '000140', name: 'Onions' },
    { sheetName: 'Rigging', rowNumber: 3, code: '230410', name: 'Shackle' },
  ]);
});

it('marks the rows that are hidden or struck through', async () => {
  const headings = ['Code', 'Name', 'Unit'];
  const file = await createWorkbookFile(
    {
      Rigging: [headings, [230410, 'Shackle', 'PCS'], [230510, 'Hook', 'PCS']],
      Old: [headings, [210330, 'Rope', 'MTR']],
    },
    ({ worksheets: [riggingSheet, oldSheet] }) => {
      riggingSheet.getRow(2).hidden = true;
      riggingSheet.getRow(3).font = { strike: true };
      oldSheet.state = 'hidden';
    },
  );

  expect(await readItemList(file)).toMatchObject([
    { code: '230410', isHidden: true, isStruck: false },
    { code: '230510', isHidden: false, isStruck: true },
    { code: '210330', isHidden: true, isStruck: false },
  ]);
});

it('keeps every item between two ditto marks', async () => {
  const file = createTextFile(
    'code\tname\tunit',
    '230410\tShackle\tPCS',
    '230411\t"\tPCS',
    '230412\t"\tPCS',
  );

  expect(await readItemList(file)).toMatchObject(Array(3).fill({ name: 'Shackle' }));
});

it('names --encoding for text that is not UTF-8', async () => {
  await expect(readItemList(Uint8Array.of(0xe9))).rejects.toThrow('--encoding windows-1252');
});

it('skips section titles, repeated headers and signatures', async () => {
  const file = createTextFile(
    'code,name,unit',
    '23,RIGGING,',
    ',Shackles,',
    'code,name,unit',
    '230410,Shackle,PCS',
    'Prepared by,Office,',
  );

  expect(await readItemList(file)).toMatchObject([{ code: '230410' }]);
});

it.each(['1502XX,Sheet,PCS', ',Sheet,PCS', '150210,,', '1502XX,Sheet,', ',Sheet,FATHOM'])(
  'returns the invalid row %j for the publisher to report',
  async row => {
    expect(await readItemList(createTextFile('code,name,unit', row))).toHaveLength(1);
  },
);

it('reads columns that are named in another script', async () => {
  const file = createTextFile('Код;Название;Ед.', '230410;Скоба;PCS');

  const items = await readItemList(file, {
    columns: { code: 'код', name: 'Название', unit: 'Ед' },
  });

  expect(items).toMatchObject([{ code: '230410', name: 'Скоба', unit: 'PCS' }]);
});

it('prefers a named column to a known heading', async () => {
  const file = createTextFile('Code,Ref,Name,Unit', 'A1,230410,Shackle,PCS');

  expect(await readItemList(file, { columns: { code: 'Ref' } })).toMatchObject([
    { code: '230410' },
  ]);
});

it('rejects a named column that the list lacks', async () => {
  const file = createTextFile('code,name,unit', '230410,Shackle,PCS');

  await expect(readItemList(file, { columns: { image: 'Bild' } })).rejects.toThrow(
    '--column image=Bild matches none',
  );
});

it.each([
  [['code,name', '230410,Shackle'], 'Row 1 has no unit column'],
  [['230410,Shackle,PCS'], 'Row 1 holds an item, but no row above it has known headings'],
  [
    ['IMPA,IMPA No.,name,unit', '230410,230411,Shackle,PCS'],
    'more than one code column: "IMPA", "IMPA No."',
  ],
  [['code,name,unit', '230410,Shackle, bow,PCS'], 'Row 2 has 4 cells, but the header row has 3'],
  [
    ['code,name,unit', '230410,"Shackle,PCS', '230411,Hook,PCS'],
    'Row 2 has a cell that starts with a quotation mark',
  ],
  [[''], 'No header row'],
])('rejects %j with its cause', async (lines, expectedMessage) => {
  await expect(readItemList(createTextFile(...lines))).rejects.toThrow(expectedMessage);
});

it.each([
  [
    'headings over two rows',
    'IMPA,Item,Unit of,Unit',
    'Code,Description,Measure,Price',
    '230410,Shackle,PCS,2',
  ],
  [
    'a unit under a price heading',
    'Code,Name,Packing,Price,',
    ',,Unit,Unit,Case',
    '230410,Shackle,PCS,2,90',
  ],
  [
    'languages as subheadings',
    'Code,Description,,Unit',
    ',Chinese,English,',
    '230410,卸扣,Shackle,PCS',
  ],
  [
    'a column for each language',
    'Code,Name (Chinese),Name (English),Unit',
    '230410,卸扣,Shackle,PCS',
  ],
  ['a numbered section title', 'Code,Name,Unit', '2304,SHACKLES,', '230410,Shackle,PCS'],
  ['a page footer', 'Code,Name,Unit', '230410,Shackle,PCS', 'Edition 2027,Example Ltd,Page 1 of 2'],
  ['failed formulas', 'Code,Name,Description,Unit', '230410,Shackle,#N/A,PCS'],
  ['a trailing separator', 'Code,Name,Unit', '230410,Shackle,PCS,'],
])('reads a list with %s', async (_, ...lines) => {
  expect(await readItemList(createTextFile(...lines))).toMatchObject([
    { code: '230410', name: 'Shackle', description: '', unit: 'PCS' },
  ]);
});

it.each(['Description,Specification', 'Short Description,Long Description'])(
  'reads the columns %j as name and description',
  async headings => {
    const file = createTextFile(`Code,${headings},Unit`, '230410,Shackle,Forged,PCS');

    expect(await readItemList(file)).toMatchObject([{ name: 'Shackle', description: 'Forged' }]);
  },
);

it("reads a workbook's carriage return escape in a CSV cell as a line break", async () => {
  const file = createTextFile(
    'code,name,description,unit',
    '230410,Shackle_x000D_,"Forged_x000D_\nTested",PCS',
  );

  expect(await readItemList(file)).toMatchObject([
    { name: 'Shackle', description: 'Forged\nTested' },
  ]);
});
