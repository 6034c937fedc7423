import { createWorkbookFile } from '@test/factories/spreadsheets';
import { readRequisitionFile, readRequisitionText } from '@test/support/readRequisition';

const SHACKLES = { code: '230410', quantity: 8, unit: 'PCS' };
const HOOKS = { code: '230510', quantity: 3, unit: 'PCS' };
const FORM_ROWS = [
  ['IMPA', 'Description', 'Unit', 'Qty'],
  [230410, 'Shackle', 'PCS', 8],
  [230510, 'Hook', 'PCS', 3],
];

function readLines(...rows) {
  return readRequisitionText(rows.join('\n')).lines;
}

async function readSheet(rows, editSheet) {
  const file = await createWorkbookFile({ Deck: rows }, workbook =>
    editSheet(workbook.worksheets[0]),
  );
  return readRequisitionFile(file);
}

describe('a header of two rows', () => {
  it.each([
    ['IMPA,Unit,Quantity,,,Price (USD),', ',,ROB,Req.,Appr.,Unit,Total', '230410,PCS,1,8,4,2,8'],
    ['IMPA,Unit of,Qty,Qty,Unit', 'Code,Measure,on Board,Required,Price', '230410,PCS,1,8,2'],
    ['IMPA,Unit,Vessel,,Office use only,', ',,Stock,Qty,Qty,Price', '230410,PCS,1,8,4,2'],
    ['IMPA,On board,,Required,', ',Qty,Unit,Qty,Unit', '230410,1,PCS,8,PCS'],
    ['IMPA,Unit,ROB,Last order,,Qty', ',,,Date,Qty,', '230410,PCS,1,May,4,8'],
  ])('is read from %j above %j', (...rows) => {
    expect(readLines(...rows)).toMatchObject([{ ...SHACKLES, remainingOnBoard: 1 }]);
  });

  it('is read from merged cells', async () => {
    const rows = [
      ['IMPA', 'Unit', 'Quantity', null, 'Price'],
      [null, null, 'ROB', 'Req.', 'Unit', 'Total'],
      [230410, 'PCS', 1, 8, 2, 16],
    ];

    const source = await readSheet(rows, sheet => {
      for (const range of ['A1:A2', 'B1:B2', 'C1:D1', 'E1:F1']) sheet.mergeCells(range);
    });

    expect(source.lines).toMatchObject([SHACKLES]);
  });
});

describe('a CSV form', () => {
  const HEADER_ROW = 'IMPA,Description,Unit,Qty';

  it.each([',Carried forward,,8', ',Total deck stores,,8', ',Example Shipping,,Page 2 of 2'])(
    'has no line for %j',
    row => {
      expect(
        readLines(HEADER_ROW, '230410,Shackle,PCS,8', row, HEADER_ROW, '230510,Hook,PCS,3'),
      ).toMatchObject([SHACKLES, HOOKS]);
    },
  );

  it.each(['""""', '-do-', '〃'])('repeats the unit above %s', dittoMark => {
    expect(
      readLines(HEADER_ROW, '230410,Shackle,PCS,8', `230510,Hook,${dittoMark},3`),
    ).toMatchObject([SHACKLES, HOOKS]);
  });

  it('has no line for its headings in a second language, on any page', () => {
    const headerRows = [HEADER_ROW, 'Koodi,Kuvaus,Yksikkö,Määrä'];

    expect(
      readLines(...headerRows, '230410,Shackle,PCS,8', ...headerRows, '230510,Hook,PCS,3'),
    ).toMatchObject([SHACKLES, HOOKS]);
  });

  it('offers a first row without a number as a line if there is no unit column', () => {
    const source = readRequisitionText('Description,Qty\nRope,as required\nHook,2');

    expect(source.skippedRows).toMatchObject([{ line: { description: 'Rope' } }]);
  });

  it('reads the filled one of two unit columns', () => {
    expect(readLines('IMPA,UoM,Qty,UoM,Offered', '230410,PCS,8,,')).toMatchObject([SHACKLES]);
  });

  it('can have two tables side by side', () => {
    expect(readLines('IMPA,Unit,Qty,,IMPA,Unit,Qty', '230410,PCS,8,,230510,PCS,3')).toMatchObject([
      SHACKLES,
      HOOKS,
    ]);
  });

  it('can have a cell that starts with a quoted word', () => {
    expect(readLines(HEADER_ROW, ',"O" ring 1",PCS,2')).toMatchObject([
      { description: '"O" ring 1"', quantity: 2 },
    ]);
  });

  it('keeps a stock in another unit as a remark', () => {
    expect(readLines('IMPA,ROB,Unit,Required,Unit', '230410,1,DOZ,8,PCS')).toMatchObject([
      { ...SHACKLES, remainingOnBoard: null, remark: 'On board: 1 DOZ' },
    ]);
  });

  it('does not take a first item without numbers for subheadings', () => {
    expect(readLines(`${HEADER_ROW},Status`, ',Seal kit,SET,some,Required')).toHaveLength(1);
  });

  it('keeps a specification with its description', () => {
    expect(readLines('Description,Specification,Qty', 'Shackle,16 mm,8')).toMatchObject([
      { description: 'Shackle; 16 mm' },
    ]);
  });

  it('is rejected if an unquoted comma moves the stock under the quantity', () => {
    expect(() => readLines('IMPA,Description,ROB,Qty,Remark', '230410,Shackle, bow,1,8,')).toThrow(
      'Row 2 has 6 cells',
    );
  });
});

describe('the text of an item', () => {
  const HEADER_ROW = 'IMPA;Description;Size;Colour;Unit;Qty;Remark';
  const ITEM_ROW = ';Pump seal;;;PCS;1;';

  it('includes its size and colour', () => {
    expect(readLines(HEADER_ROW, ';Deck boots;44;green;PRS;2;')).toMatchObject([
      { description: 'Deck boots; Size: 44; Colour: green' },
    ]);
  });

  it.each(['shaft 28 mm', 'FOR BILGE PUMP', '(as sample)', '28 mm shaft', 'Maker: Example'])(
    'includes the continuation row %j',
    text => {
      expect(readLines(HEADER_ROW, ITEM_ROW, `;${text};;;;;`)).toMatchObject([
        { description: `Pump seal; ${text}`, quantity: 1 },
      ]);
    },
  );

  it('includes a remark in the next row', () => {
    expect(readLines(HEADER_ROW, ITEM_ROW, ';;;;;;Urgent')).toMatchObject([{ remark: 'Urgent' }]);
  });

  it.each(['GALLEY', 'Cabin stores', '2. Engine stores'])('excludes the section title %j', text => {
    expect(readRequisitionText(`${HEADER_ROW}\n${ITEM_ROW}\n;${text}`)).toMatchObject({
      lines: [{ description: 'Pump seal' }],
      skippedRows: [{ text, line: null }],
    });
  });

  it.each(['Padlock 40 mm', 'wire brush'])('excludes %j, and offers it as another line', text => {
    expect(readRequisitionText(`${HEADER_ROW}\n${ITEM_ROW}\n;${text}`)).toMatchObject({
      lines: [{ description: 'Pump seal' }],
      skippedRows: [{ line: { description: text } }],
    });
  });

  it('is repeated by ditto marks on a line without a code', () => {
    expect(readLines(HEADER_ROW, ';Deck boots;44;;PRS;2;', ';";46;;-do-;3;')[1]).toMatchObject({
      description: 'Deck boots; Size: 46',
      unit: 'PRS',
    });
  });

  it('gives its labelled code if the code cell is empty', () => {
    expect(readLines(HEADER_ROW, ';Shackle IMPA 230410;;;PCS;8;')).toMatchObject([SHACKLES]);
  });
});

describe("a company's own code", () => {
  it.each([
    ['Material Code,Description,Qty', 'G20.01.007,Oat flakes,5', 'G20.01.007'],
    ['Item Code,Description,Qty', '8000412,Oat flakes,5', '8000412'],
    ['IMPA,Description,Qty', 'GAL-0042,Oat flakes,5', 'GAL-0042'],
    ['Item Code,IMPA,Description,Qty', '800041,,Oat flakes,5', '800041'],
  ])('is the part number under %j in %j', (headerRow, row, partNumber) => {
    expect(readLines(headerRow, row)).toMatchObject([{ code: null, codeText: '', partNumber }]);
  });

  it('is not assumed for a mistyped code among IMPA codes', () => {
    const lines = readLines('Code,Description,Qty', '230410,Shackle,8', '23051,Hook,3');

    expect(lines[1]).toMatchObject({ codeText: '23051', partNumber: '' });
  });
});

describe('a workbook form', () => {
  it.each([
    ['hidden', { hidden: true }],
    ['struck through', { font: { strike: true } }],
  ])('leaves out a row as "%s", with a line to restore', async (cause, rowProperties) => {
    const source = await readSheet(FORM_ROWS, sheet =>
      Object.assign(sheet.getRow(3), rowProperties),
    );

    expect(source).toMatchObject({
      lines: [SHACKLES],
      skippedRows: [{ rowNumber: 3, line: { ...HOOKS, skipReason: `The row is ${cause}.` } }],
    });
  });

  it('names the cause if every item row is hidden', async () => {
    const reading = readSheet(FORM_ROWS.slice(0, 2), sheet => {
      sheet.getRow(2).hidden = true;
    });

    await expect(reading).rejects.toThrow(/row 2 was left out.*is hidden/);
  });

  it('ignores the struck part of a corrected quantity', async () => {
    const source = await readSheet(FORM_ROWS, sheet => {
      sheet.getCell('D2').value = {
        richText: [{ text: '5', font: { strike: true } }, { text: ' 100' }],
      };
    });

    expect(source.lines[0].quantity).toBe(100);
  });

  it('has no quantity where only that is struck through', async () => {
    const source = await readSheet(FORM_ROWS, sheet => {
      sheet.getCell('D2').font = { strike: true };
    });

    expect(source.lines[0].quantity).toBeNull();
  });

  it('prefers a visible quantity column to a hidden one', async () => {
    const rows = [
      ['IMPA', 'Unit', 'Qty requested', 'Qty'],
      [230410, 'PCS', 1, 8],
    ];

    const source = await readSheet(rows, sheet => {
      sheet.getColumn('C').hidden = true;
    });

    expect(source.lines).toMatchObject([SHACKLES]);
  });

  it.each(['0 "kg"', '#,##0.0" kg"', 'General\\ \\k\\g'])(
    'takes the unit from the number format %s',
    async numFmt => {
      const source = await readSheet(
        [
          ['IMPA', 'Qty'],
          [230410, 2],
        ],
        sheet => {
          sheet.getCell('B2').numFmt = numFmt;
        },
      );

      expect(source.lines).toMatchObject([{ quantity: 2, unit: 'kg' }]);
    },
  );
});
