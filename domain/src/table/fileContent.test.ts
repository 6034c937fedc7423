import { unzipSync, zipSync } from 'fflate';

import {
  createSheetJsFile,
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

const OPTIONS = { limits: REQUISITION_LIMITS };

function readCellTexts(file) {
  const [sheet] = readFileContent(file, OPTIONS).sheets;
  return sheet.rows.map(row => row.cells.map(cell => cell.text));
}

function readWithLimits(file, limits) {
  return readFileContent(file, { limits: { ...REQUISITION_LIMITS, ...limits } });
}

it.each(['xlsx', 'xlsm', 'xls', 'ods', 'xlml', 'html'])('reads the %s format', bookType => {
  const file = createSheetJsFile(bookType, [['000140', 'Лук & 洋葱 Ø 1/2"', null, 2.5]]);

  expect(readCellTexts(file)).toEqual([['000140', 'Лук & 洋葱 Ø 1/2"', '', '2.5']]);
});

it.each(['xlsx', 'xls', 'ods'])('reads a date in the %s format', bookType => {
  const file = createSheetJsFile(bookType, [[new Date('2027-02-03T00:00:00Z')]]);

  expect(readCellTexts(file)).toEqual([['2027-02-03']]);
});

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

    expect(readCellTexts(file)).toEqual([[expectedText]]);
  });

  it.each([
    [140, '000000', '000140'],
    [23.041, '00.0000', '23.0410'],
  ])('shows %d with the zeros of the format %s', async (value, numFmt, expectedText) => {
    const file = await createWorkbookFile({ Stores: [[value]] }, workbook => {
      workbook.worksheets[0].getCell('A1').numFmt = numFmt;
    });

    expect(readCellTexts(file)).toEqual([[expectedText]]);
  });

  it('repeats a merged value down its rows', async () => {
    const file = await createWorkbookFile(
      { Stores: [['Hook', 'PCS'], ['Shackle'], ['Rope']] },
      workbook => workbook.worksheets[0].mergeCells('B1:B2'),
    );

    expect(readCellTexts(file)).toEqual([['Hook', 'PCS'], ['Shackle', 'PCS'], ['Rope']]);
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
    ['prefixed XML elements', FIRST_SHEET_PATH, /<(\/?)(?=[a-z])/g, '<$1ns0:'],
    ['cells without addresses', FIRST_SHEET_PATH, /<c r="\w+"/g, '<c'],
    ['the reserved sheet name History', 'xl/workbook.xml', 'Stores', 'History'],
    [
      'a link over the whole sheet',
      FIRST_SHEET_PATH,
      '</sheetData>',
      '$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="Å1"/></hyperlinks>',
    ],
  ])('is read despite %s', async (_, partPath, pattern, replacement) => {
    const file = editWorkbookPart(await createWorkbookFile({ Stores: ROWS }), partPath, xml =>
      xml.replace(pattern, replacement),
    );

    expect(readCellTexts(file)).toEqual(ROWS);
  });

  it('ignores the letter case of part paths', async () => {
    const { 'xl/sharedStrings.xml': strings, ...parts } = unzipSync(
      await createWorkbookFile({ Stores: ROWS }),
    );

    expect(readCellTexts(zipSync({ ...parts, 'xl/SharedStrings.xml': strings }))).toEqual(ROWS);
  });

  it('reads an ISO date of the strict format', async () => {
    const file = editWorkbookPart(
      await createWorkbookFile({ Stores: [[new Date(0)]] }),
      FIRST_SHEET_PATH,
      xml => xml.replace(/><v>\d+/, ' t="d"><v>2027-02-03'),
    );

    expect(readCellTexts(file)).toEqual([['2027-02-03']]);
  });

  it('reads a date of the 1904 system', async () => {
    const file = await createWorkbookFile(
      { Stores: [[new Date('2027-02-03T00:00:00Z')]] },
      workbook => {
        workbook.properties.date1904 = true;
      },
    );

    expect(readCellTexts(file)).toEqual([['2027-02-03']]);
  });

  it('is reported as corrupt if it is truncated', async () => {
    const file = await createWorkbookFile({ Stores: ROWS });

    expect(() => readCellTexts(file.slice(0, -200))).toThrow('The file is damaged');
  });

  it.each([
    [{ fileBytes: 1000 }, 'is larger than 0.001 MB,'],
    [{ uncompressedBytes: 1000 }, 'once uncompressed'],
    [{ cellCount: 3 }, 'more than 3 cells'],
  ])('is rejected past the limit %j', async (limits, expectedMessage) => {
    const file = await createWorkbookFile({ Stores: ROWS });

    expect(() => readWithLimits(file, limits)).toThrow(expectedMessage);
  });

  it('does not count a hidden sheet towards the limits', async () => {
    const file = await createWorkbookFile(
      { Stores: ROWS, Lookup: Array(500).fill([1, 2]) },
      workbook => {
        workbook.worksheets[1].state = 'veryHidden';
      },
    );

    expect(readWithLimits(file, { cellCount: 4, uncompressedBytes: 10_000 }).sheets).toMatchObject([
      { rows: { length: 2 } },
      { isHidden: true, rows: [] },
    ]);
  });

  it.each([
    ['blank formulas', '<c t="str"><f>IF(A1,"","")</f><v></v></c>'],
    ['formatted empty cells', '<c s="0"/>'],
  ])('does not count %s towards the limits', async (_, cellXml) => {
    const file = editWorkbookPart(
      await createWorkbookFile({ Stores: ROWS }),
      FIRST_SHEET_PATH,
      xml => xml.replace('</sheetData>', `<row r="3">${cellXml.repeat(100)}</row>$&`),
    );

    expect(readWithLimits(file, { cellCount: 4 }).sheets[0].rows).toHaveLength(2);
  });

  it('is rejected if a part inflates past its declared size', async () => {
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

    expect(() => readCellTexts(file)).toThrow('The file is damaged');
  });
});

describe('a text file', () => {
  it.each([
    ['windows-1252', [0x93, 0xe9, 0x80], '“é€'],
    ['windows-1251', [0xcb, 0xf3, 0xea], 'Лук'],
    ['gbk', [0xd6, 0xd0], '中'],
    ['big5', [0xa4, 0xa4], '中'],
    ['shift_jis', [0x92, 0x86], '中'],
    ['euc-kr', [0xb0, 0xa1], '가'],
  ])('is decoded as %s', (encoding, bytes, expectedText) => {
    expect(readFileContent(Uint8Array.from(bytes), { ...OPTIONS, encoding }).text).toBe(
      expectedText,
    );
  });

  it.each([
    ['UTF-16LE', Buffer.from('\ufeffØ 20', 'utf16le')],
    ['UTF-16BE', Buffer.from('\ufeffØ 20', 'utf16le').swap16()],
    ['UTF-8', Buffer.from('\ufeffØ 20')],
  ])('is decoded by its %s byte order mark', (_, file) => {
    expect(readFileContent(file, OPTIONS)).toEqual({ kind: 'text', text: 'Ø 20' });
  });

  it('is undecodable if it is not UTF-8 and no encoding is given', () => {
    expect(readFileContent(Uint8Array.of(0x41, 0xe9), OPTIONS).kind).toBe('undecodable');
  });

  it('is rejected if the encoding is unknown', () => {
    expect(() => readFileContent(createTextFile('a'), { ...OPTIONS, encoding: 'ansi' })).toThrow(
      '"ansi" is not an encoding',
    );
  });
});

it.each([
  ['a photograph', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0)],
  ['a PDF file', Buffer.from('%PDF-1.7\n%\xe2\xe3', 'latin1')],
  ['UTF-16 without a byte order mark', Buffer.from('code', 'utf16le')],
])('rejects %s without asking for an encoding', (_, file) => {
  expect(() => readFileContent(file, OPTIONS)).toThrow('neither a spreadsheet nor UTF-8 text');
});
