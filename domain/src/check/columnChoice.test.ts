import { createWorkbookFile } from '@test/factories/spreadsheets';

import { assignColumn, createSavedChoices, getChoiceError } from './columnChoice';
import {
  openRequisitionFile,
  openRequisitionText,
  previewTables,
  readRequisition,
} from './readRequisition';

const FOREIGN_HEADER_ROW = 'Rivi;Koodi;Kuvaus;Yksikkö;Varasto;Määrä';
const FOREIGN_CHOICE = { code: 1, description: 2, unit: 3, quantity: 5 };
const ITEM_ROWS = ['1;230410;Bow shackle;PCS;1;8', '2;230510;Cargo hook;PCS;2;3'];
const ITEM_LINES = [
  { code: '230410', description: 'Bow shackle', unit: 'PCS', quantity: 8 },
  { code: '230510', description: 'Cargo hook', unit: 'PCS', quantity: 3 },
];

function openRows(...rows) {
  return openRequisitionText(rows.join('\n'));
}

function readWithChoice(document, choice, tableIndex = 0) {
  return readRequisition(document, { tables: [{ tableIndex, choice }] }).source;
}

describe('readRequisition', () => {
  it.each([
    ['no header row', ITEM_ROWS, 'has no headings'],
    ['pasted cells without headings', ['230410\tShackle\t8', '230510\tHook\t3'], 'has no headings'],
    ['foreign headings', [FOREIGN_HEADER_ROW, ...ITEM_ROWS], 'no known heading for the code'],
    [
      'one known heading',
      ['IMPA编码,品名,数量', '230410,卸扣,8'],
      'no known heading for the quantity',
    ],
    ['codes under an unknown heading', ['Ref,Description,Qty', '230410,Shackle,8'], 'for the code'],
    [
      'an uncoded item under an unknown heading',
      ['IMPA,Kuvaus,Qty', ',Seal kit,8'],
      'for the description',
    ],
    ['two quantity columns', ['IMPA,Qty,Qty', '230410,1,8'], 'more than one quantity column'],
    ['items above the header row', [...ITEM_ROWS, 'IMPA;Qty', '210330;5'], 'Row 1 has no headings'],
  ])('needs columns for %s', (_, rows, expectedReason) => {
    expect(readRequisition(openRows(...rows))).toEqual({
      status: 'needsColumns',
      reason: expect.stringContaining(expectedReason),
    });
  });

  it('needs columns for a sheet of two columns without headings', async () => {
    const { document } = openRequisitionFile(await createWorkbookFile({ Deck: [[230410, 8]] }));

    expect(readRequisition(document).status).toBe('needsColumns');
  });

  it.each([
    ['no header row', ITEM_ROWS],
    ['a title and foreign headings', ['Tilaus;;;;;', FOREIGN_HEADER_ROW, ...ITEM_ROWS]],
    ['foreign headings on each page', ITEM_ROWS.flatMap(row => [FOREIGN_HEADER_ROW, row])],
  ])('reads the chosen columns of a table with %s', (_, rows) => {
    expect(readWithChoice(openRows(...rows), FOREIGN_CHOICE).lines).toMatchObject(ITEM_LINES);
  });

  it('prefers a chosen column to a known heading', () => {
    const source = readWithChoice(openRows('IMPA,Qty,Approved,Remark', '230410,8,5,blue'), {
      quantity: 2,
    });

    expect(source.lines).toMatchObject([{ code: '230410', quantity: 5, remark: 'blue' }]);
  });

  it('reads a code column as part numbers if the user chooses no code column', () => {
    const source = readWithChoice(openRows('Code,Description,Qty', '800041,Oat flakes,5'), {
      code: null,
    });

    expect(source.lines).toMatchObject([{ code: null, partNumber: '800041' }]);
  });

  it('reads chosen columns from text that is a typed list by default', () => {
    const source = readWithChoice(openRows('8\tShackle 16'), { quantity: 0, description: 1 });

    expect(source.lines).toMatchObject([{ description: 'Shackle 16', quantity: 8 }]);
  });

  it('reads only the chosen sheet', async () => {
    const rows = [
      ['IMPA', 'Qty'],
      [230410, 8],
    ];
    const { document } = openRequisitionFile(
      await createWorkbookFile({ Deck: rows, Engine: rows }),
    );

    expect(readWithChoice(document, {}, 1)).toMatchObject({
      lines: [{ sheetName: 'Engine' }],
      warnings: ['No lines were read from sheet "Deck", which was not chosen.'],
    });
  });
});

describe('previewTables', () => {
  it('returns the first rows by column', () => {
    expect(previewTables(openRows('Koodi;;Määrä', '230410;;8', '230510;;3'))).toMatchObject([
      {
        isSelected: true,
        rowNumbers: [2, 3],
        columns: [
          { index: 0, letters: 'A', heading: 'Koodi', texts: ['230410', '230510'] },
          { index: 2, letters: 'C', heading: 'Määrä', texts: ['8', '3'] },
        ],
      },
    ]);
  });

  it('guesses the columns from their values', () => {
    const document = openRows(
      '1,8000412,MV EXAMPLE,OAT FLAKES,,KG,15,0',
      '2,8000977,MV EXAMPLE,RYE FLOUR,,KG,40,0',
    );

    expect(previewTables(document)[0].choice).toEqual({
      code: null,
      description: 3,
      unit: 5,
      quantity: 6,
    });
  });

  it('selects the item sheet, and not a cover or look-up sheet', async () => {
    const file = await createWorkbookFile({
      Kansi: [['Tilaus', 2027]],
      Lookup: [
        ['IMPA', 'Unit', 'Price'],
        [230410, 'PCS', 3],
      ],
      Tilaus: [FOREIGN_HEADER_ROW, ...ITEM_ROWS].map(row => row.split(';')),
    });

    const previews = previewTables(openRequisitionFile(file).document);

    expect(previews.filter(preview => preview.isSelected)).toMatchObject([{ title: 'Tilaus' }]);
  });
});

describe('a saved choice', () => {
  function saveChoice(...rows) {
    return createSavedChoices([{ ...previewTables(openRows(...rows))[0], choice: FOREIGN_CHOICE }]);
  }

  it('applies to another file with the same headings', () => {
    const savedChoices = saveChoice(FOREIGN_HEADER_ROW, '1;210330;Rope;MTR;0;50');

    const result = readRequisition(
      openRows('Tilaus', FOREIGN_HEADER_ROW.toUpperCase(), ...ITEM_ROWS),
      { savedChoices },
    );

    expect(result.source.lines).toMatchObject(ITEM_LINES);
  });

  it('without a unit column does not ignore the units of another file', () => {
    const document = openRows(FOREIGN_HEADER_ROW, ...ITEM_ROWS);
    const [{ headingsKey }] = previewTables(document);
    const savedChoices = { [headingsKey]: { ...FOREIGN_CHOICE, unit: null } };

    expect(readRequisition(document, { savedChoices }).source.lines).toMatchObject(ITEM_LINES);
  });

  it('does not apply to the same headings in another order', () => {
    const savedChoices = saveChoice(FOREIGN_HEADER_ROW, ...ITEM_ROWS);

    const result = readRequisition(
      openRows('Rivi;Koodi;Kuvaus;Yksikkö;Määrä;Varasto', ...ITEM_ROWS),
      { savedChoices },
    );

    expect(result.status).toBe('needsColumns');
  });

  it.each([[ITEM_ROWS], [['Example Shipping;Stores order', ...ITEM_ROWS]]])(
    'is not created for %j, which has no headings',
    rows => {
      expect(saveChoice(...rows)).toEqual({});
    },
  );

  it('has a key in the stored format', () => {
    expect(Object.keys(saveChoice('Koodi;;Tilattu määrä;', '230410;;8;'))).toEqual([
      'koodi\t\ttilattumäärä',
    ]);
  });
});

it('takes an assigned column from the field that had it', () => {
  expect(assignColumn(FOREIGN_CHOICE, 'quantity', 3)).toEqual({
    code: 1,
    description: 2,
    unit: null,
    quantity: 3,
  });
});

it('rejects a choice without a code and a description', () => {
  expect(getChoiceError({ ...FOREIGN_CHOICE, code: null, description: null })).toBe(
    'Choose a column for the code or the description.',
  );
});

it('returns a preview in each encoding for text that is not UTF-8', () => {
  const result = openRequisitionFile(Buffer.from('IMPA,Name\n140,\xcb\xf3\xea', 'latin1'));

  expect(result).toMatchObject({
    status: 'needsEncoding',
    previews: expect.arrayContaining([
      { encoding: 'windows-1251', title: 'Cyrillic', lines: ['140,Лук'] },
    ]),
  });
});
