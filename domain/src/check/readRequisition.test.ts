import { createWorkbookFile } from '@test/factories/spreadsheets';
import { readRequisitionFile, readRequisitionText } from '@test/support/readRequisition';

function readRows(...rows) {
  return readRequisitionText(rows.join('\n'));
}

describe('the requested quantity', () => {
  it.each([
    [['IMPA,ROB,Qty Approved,Qty', '230410,1,2,8']],
    [['IMPA,Qty,Requested Quantity', '230410,1,8']],
    [['IMPA,Required,On board,To order', '230410,10,2,8']],
    [['IMPA,Quantity,,', ',On board,Required,Approved', '230410,1,8,2']],
    [['IMPA,Quantity,Quantity', ',Approved,Requested', '230410,2,8']],
    [[',Approved,Requested', 'IMPA,Qty,Qty', '230410,2,8']],
  ])('is found in %j', rows => {
    expect(readRows(...rows).lines).toMatchObject([{ quantity: 8 }]);
  });

  it.each([
    [['IMPA,Unit,ROB,Approved Qty', '230410,PCS,1,2']],
    [['IMPA,Unit,Quantity', ',,Approved', '230410,PCS,2']],
    [['IMPA,Unit,Quantity', ',,on board', '230410,PCS,2']],
    [[',,Approved', 'IMPA,Unit,Qty', '230410,PCS,2']],
  ])('is reported missing in %j', rows => {
    expect(readRows(...rows)).toMatchObject({
      lines: [{ quantity: null }],
      warnings: expect.arrayContaining([
        expect.stringContaining('no column for the requested quantity'),
      ]),
    });
  });

  it('is rejected if two columns could hold it', () => {
    expect(() => readRows('IMPA,Qty,Quantity', '230410,1,2')).toThrow(
      'more than one quantity column: "Qty", "Quantity"',
    );
  });

  it('takes its decimal separator from the rest of the column', () => {
    expect(readRows('IMPA;Qty', '210330;1.200', '000140;2,5').lines[0].quantity).toBe(1200);
  });

  it('takes its unit from the heading', () => {
    expect(readRows('IMPA,Qty (kg)', '000140,3').lines[0].unit).toBe('kg');
  });

  it('takes its unit from a column without a heading', () => {
    expect(readRows('IMPA,Quantity,', '230410,3,boxes').lines[0].unit).toBe('boxes');
  });
});

describe('rows', () => {
  const HEADER_ROW = 'No,IMPA,Description,Unit,Qty';
  const ITEM_ROW = '1,230410,Shackle,PCS,4';

  it.each([
    ',,DECK STORES,,',
    ',23,RIGGING,,',
    ',,Total,,4',
    ',,Master,,Office',
    'Date:,03.02.27,,,',
  ])('lists %j as skipped', row => {
    expect(readRows(HEADER_ROW, ITEM_ROW, row)).toMatchObject({
      lines: [{ rowNumber: 2 }],
      skippedRows: [{ rowNumber: 3 }],
    });
  });

  it.each([
    '2,,Seal kit,,',
    ',,Seal kit,SET,',
    ',,Seal kit,,some',
    ',230411,,,',
    ',1502XX,,,',
    ',,,PCS,4',
    ',23.04.1,Hook,,',
  ])('reads the incomplete item %j as a line', row => {
    expect(readRows(HEADER_ROW, ITEM_ROW, row).lines).toHaveLength(2);
  });

  it('ignores the unused rows of a form', () => {
    expect(readRows(HEADER_ROW, ITEM_ROW, '2,,,,', '3,,#N/A,#N/A,0')).toMatchObject({
      lines: [{ rowNumber: 2 }],
      skippedRows: [],
    });
  });

  it('follows a second header row with another column order', () => {
    expect(readRows(HEADER_ROW, ITEM_ROW, 'Qty,IMPA', '7,230411').lines[1]).toMatchObject({
      code: '230411',
      quantity: 7,
    });
  });

  it('finds a labelled code in the description if there is no code column', () => {
    expect(readRows('Description,Qty', 'Shackle (IMPA 23 04 10),4').lines[0].code).toBe('230410');
  });

  it('rejects a cell that is longer than Excel allows', () => {
    expect(() => readRows(HEADER_ROW, `1,,${'a'.repeat(32_768)},PCS,1`)).toThrow(
      'Row 2 has a cell of more than 32,767',
    );
  });

  it('asks about a second header row with an unknown heading', () => {
    expect(() => readRows(HEADER_ROW, ITEM_ROW, 'Spare,Unit,Qty', 'Seal kit,SET,1')).toThrow(
      'Row 3 has no known heading for the description among "Spare", "Unit", "Qty".',
    );
  });

  it('lists a code above the header row as skipped', () => {
    expect(readRows('230411 x 6', HEADER_ROW, ITEM_ROW).skippedRows).toMatchObject([
      { text: '230411 x 6' },
    ]);
  });

  it('keeps a stock that is not a number in the remark', () => {
    expect(readRows('IMPA,Qty,ROB,Remarks', '210330,50,half a coil,blue').lines).toMatchObject([
      { remainingOnBoard: null, remark: 'blue; On board: half a coil' },
    ]);
  });

  it.each([HEADER_ROW, ITEM_ROW])('rejects more than 10,000 rows that start with %j', firstRow => {
    expect(() => readRows(firstRow, `${ITEM_ROW}\n`.repeat(10_000))).toThrow(
      'more than 10,000 rows',
    );
  });
});

it.each(['230410 x 6', '230410, shackle, 6 pcs'])(
  'does not take a sentence above %j for a header row',
  line => {
    expect(readRows('Below is the list with IMPA, description, qty', line).lines).toMatchObject([
      { code: '230410', quantity: 6 },
    ]);
  },
);

describe('workbooks', () => {
  const DECK_ROWS = [
    ['IMPA', 'Description', 'Qty'],
    [230410, 'Shackle', 4],
  ];

  it('reads the item sheets and names the others', async () => {
    const file = await createWorkbookFile({
      Summary: [
        ['Vessel', 'MV Example'],
        ['Sheet', 'Lines'],
        ['Deck', 1],
      ],
      Deck: DECK_ROWS,
      Galley: [
        ['Qty', 'Item Code'],
        [1.125, 140],
      ],
      Lookup: [
        ['IMPA', 'Description', 'Unit'],
        [230510, 'Hook', 'PCS'],
      ],
    });

    expect(await readRequisitionFile(file)).toMatchObject({
      header: { vesselName: 'MV Example' },
      lines: [
        { sheetName: 'Deck', code: '230410' },
        { sheetName: 'Galley', code: '000140', quantity: 1.125 },
      ],
      warnings: [expect.stringContaining('"Summary"'), expect.stringContaining('"Lookup"')],
    });
  });

  it('rejects a second sheet of items that has no header row', async () => {
    const file = await createWorkbookFile({ Deck: DECK_ROWS, More: [[230510, 'Hook', 'PCS', 2]] });

    await expect(readRequisitionFile(file)).rejects.toThrow('Sheet "More", row 1 has no headings');
  });

  it('reads a sheet that has only descriptions and quantities', async () => {
    const file = await createWorkbookFile({
      Deck: DECK_ROWS,
      Galley: [
        ['Description', 'Qty'],
        ['Ladle', 2],
      ],
    });

    expect((await readRequisitionFile(file)).lines[1]).toMatchObject({
      description: 'Ladle',
      quantity: 2,
    });
  });

  it('reads a single column as a typed list', async () => {
    const file = await createWorkbookFile({ Deck: [['230410 x 6'], [], ['230510 x 2']] });

    expect((await readRequisitionFile(file)).lines).toMatchObject([
      { rowNumber: 1, quantity: 6 },
      { rowNumber: 3, quantity: 2 },
    ]);
  });

  it('does not count a visible look-up sheet towards the row limit', async () => {
    const lookupRows = [['IMPA', 'Unit'], ...Array(10_001).fill([230410, 'PCS'])];
    const file = await createWorkbookFile({ Deck: DECK_ROWS, Lookup: lookupRows });

    expect((await readRequisitionFile(file)).lines).toHaveLength(1);
  });

  it('reads no lines from a hidden sheet', async () => {
    const file = await createWorkbookFile({ Deck: DECK_ROWS, Old: DECK_ROWS }, workbook => {
      workbook.worksheets[1].state = 'hidden';
    });

    expect(await readRequisitionFile(file)).toMatchObject({
      lines: [{ sheetName: 'Deck' }],
      warnings: [expect.stringContaining('"Old", which is hidden')],
    });
  });

  it('counts a quantity that is merged over two rows once', async () => {
    const file = await createWorkbookFile(
      { Deck: [...DECK_ROWS, [null, 'with certificate']] },
      workbook => {
        workbook.worksheets[0].mergeCells('A2:A3');
        workbook.worksheets[0].mergeCells('C2:C3');
      },
    );

    expect((await readRequisitionFile(file)).lines).toMatchObject([
      { description: 'Shackle; with certificate', quantity: 4 },
    ]);
  });
});
