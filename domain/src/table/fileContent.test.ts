import {
  createTextFile,
  createWorkbookFile,
  editWorkbookPart,
  FIRST_SHEET_PATH,
} from '@test/factories/spreadsheets';

import { readFileContent } from './fileContent';
import { REQUISITION_LIMITS } from './limits';

const ROWS = [
  ['Rope', 'MTR'],
  ['Hook', 'PCS'],
];

async function readCellTexts(file) {
  const [sheet] = await readFileContent(file, REQUISITION_LIMITS);
  return sheet.rows.map(row => row.cells.map(cell => cell.text));
}

describe('a workbook', () => {
  it.each([
    [
      'rich text',
      { richText: [{ text: 'Bow ', font: { bold: true } }, { text: 'shackle' }] },
      'Bow shackle',
    ],
    ['a formula', { formula: '0.1+0.2', result: 0.1 + 0.2 }, '0.3'],
    ['a formula that gives zero', { formula: '1-1', result: 0 }, '0'],
    ['a failed formula', { formula: 'NA()', result: { error: '#N/A' } }, '#N/A'],
    ['a link', { text: 'Drawing', hyperlink: 'drawing.pdf' }, 'Drawing'],
    ['a date', new Date('2027-02-03T00:00:00Z'), '2027-02-03'],
  ])('gives the value of %s', async (_, value, expectedText) => {
    const file = await createWorkbookFile({ Stores: [[value]] });

    expect(await readCellTexts(file)).toEqual([[expectedText]]);
  });

  it.each([
    [140, '000000', '000140'],
    [23.041, '00.0000', '23.0410'],
  ])('shows %d with the zeros of the format %s', async (value, numFmt, expectedText) => {
    const file = await createWorkbookFile({ Stores: [[value]] }, workbook => {
      workbook.worksheets[0].getCell('A1').numFmt = numFmt;
    });

    expect(await readCellTexts(file)).toEqual([[expectedText]]);
  });

  it('repeats a merged value down its rows', async () => {
    const file = await createWorkbookFile(
      { Stores: [['Hook', 'PCS'], ['Shackle'], ['Rope']] },
      workbook => workbook.worksheets[0].mergeCells('B1:B2'),
    );

    expect(await readCellTexts(file)).toEqual([['Hook', 'PCS'], ['Shackle', 'PCS'], ['Rope']]);
  });

  it.each([
    [
      'a merge over the whole sheet',
      FIRST_SHEET_PATH,
      '</sheetData>',
      '$&<mergeCells><mergeCell ref="A3:XFD1048576"/></mergeCells>',
    ],
    [
      'a validation of the whole sheet',
      FIRST_SHEET_PATH,
      '</sheetData>',
      '$&<dataValidations><dataValidation type="whole" sqref="A1:XFD1048576"/></dataValidations>',
    ],
    [
      'a name for the whole sheet',
      'xl/workbook.xml',
      '</sheets>',
      '$&<definedNames><definedName name="All">Stores!A1:XFD1048576</definedName></definedNames>',
    ],
    [
      'a formatted last cell',
      FIRST_SHEET_PATH,
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576" s="1"/></row>$&',
    ],
    ['prefixed XML elements', FIRST_SHEET_PATH, /<(\/?)(?=[a-z])/g, '<$1x:'],
  ])('is read despite %s', async (_, partPath, pattern, replacement) => {
    const file = editWorkbookPart(await createWorkbookFile({ Stores: ROWS }), partPath, xml =>
      xml.replace(pattern, replacement),
    );

    expect(await readCellTexts(file)).toEqual(ROWS);
  });

  it('is reported as corrupt if it is cut short', async () => {
    const file = await createWorkbookFile({ Stores: ROWS });

    await expect(readCellTexts(file.slice(0, -200))).rejects.toThrow('The file is damaged');
  });

  it.each([
    [{ fileBytes: 1000 }, 'is larger than 0.001 MB,'],
    [{ uncompressedBytes: 1000 }, 'once uncompressed'],
    [{ rowCount: 1 }, 'more than 1 rows'],
    [{ workbookCellCount: 3 }, 'more than 3 filled cells'],
  ])('is rejected past the limit %j', async (limit, expectedMessage) => {
    const file = await createWorkbookFile({ Stores: ROWS });

    await expect(readFileContent(file, { ...REQUISITION_LIMITS, ...limit })).rejects.toThrow(
      expectedMessage,
    );
  });

  it('is rejected if it inflates past the limit despite a small declared size', async () => {
    const paddedFile = editWorkbookPart(
      await createWorkbookFile({ Stores: ROWS }),
      FIRST_SHEET_PATH,
      xml => xml.padEnd(0x20_0000),
    );
    // Both zip headers hold the size as four little-endian bytes.
    const file = Buffer.from(
      Buffer.from(paddedFile).toString('latin1').replaceAll('\0\0\x20\0', '\0\x01\0\0'),
      'latin1',
    );

    await expect(
      readFileContent(file, { ...REQUISITION_LIMITS, uncompressedBytes: 1_000_000 }),
    ).rejects.toThrow('1 MB once uncompressed');
  });
});

describe('another file', () => {
  const windowsText = Uint8Array.of(0x93, 0xe9, 0x80);

  it('is decoded with the named encoding', async () => {
    expect(await readFileContent(windowsText, REQUISITION_LIMITS, 'windows-1252')).toBe('“é€');
  });

  it('is rejected if the encoding is unknown', async () => {
    await expect(readFileContent(createTextFile('a'), REQUISITION_LIMITS, 'ansi')).rejects.toThrow(
      '"ansi" is not an encoding',
    );
  });

  it.each([
    ['Windows text', windowsText, 'CSV UTF-8'],
    ['UTF-16 text', Buffer.from('code', 'utf16le'), 'CSV UTF-8'],
    ['.xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), 'old Excel file (.xls)'],
  ])('is rejected with how to save it if it is %s', async (_, file, expectedMessage) => {
    await expect(readFileContent(file, REQUISITION_LIMITS)).rejects.toThrow(expectedMessage);
  });
});
