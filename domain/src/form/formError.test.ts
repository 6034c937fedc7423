import { unzipSync, zipSync } from 'fflate';

import {
  createExcelForm,
  createForm,
  fillTestForm,
  HEADING_ROW,
  LINE_ROW,
} from '@test/factories/forms';
import { createLines } from '@test/factories/requisitions';
import {
  createSheetJsFile,
  createTextFile,
  editWorkbookPart,
  FIRST_SHEET_PATH,
} from '@test/factories/spreadsheets';

const DRAWING_PATH = 'xl/drawings/drawing1.xml';

function expectRejection(form, message) {
  expect(() => fillTestForm(form, createLines(2))).toThrow(
    expect.objectContaining({ name: 'FormError', message: expect.stringContaining(message) }),
  );
}

function addPart(path, bytes) {
  return zipSync({ ...unzipSync(createExcelForm()), [path]: bytes }, { level: 1 });
}

it.each([
  ['{{vessel}}', '{{vessel}} is not a known placeholder'],
  ['{{vesselName}', 'a placeholder in "{{vesselName}" lacks its {{ or its }}'],
  ['{{line.remark}}', 'line placeholders must all be in one row'],
  [{ formula: 'UPPER("{{note}}")' }, '{{note}} is in a formula'],
  [{ formula: 'C2*2' }, 'the formula uses C2'],
])('names the cell that holds %j', async (value, expectedMessage) => {
  const form = await createForm([HEADING_ROW, LINE_ROW, [null, value]]);

  expectRejection(form, `Sheet "Order", cell B3: ${expectedMessage}`);
});

it.each([
  ['no unit', sheet => (sheet.getCell('B2').value = null), 'lacks {{line.unit}}'],
  ['a merge across the line row', sheet => sheet.mergeCells('E1:E2'), 'cells E1:E2: the line row'],
  ['a hidden placeholder', sheet => (sheet.getColumn(3).hidden = true), 'C2: the placeholder'],
  [
    'a comment below the lines',
    sheet => Object.assign(sheet.getCell('B5'), { value: 'Master', note: 'Sign here' }),
    'B5: a comment',
  ],
  ['a placeholder in the footer', sheet => (sheet.headerFooter.oddFooter = '{{note}}'), 'footer'],
  ['the line row as a print title', sheet => (sheet.pageSetup.printTitlesRow = '1:2'), 'Titles'],
])('rejects a form with %s', async (_feature, editSheet, expectedMessage) => {
  expectRejection(await createForm([HEADING_ROW, LINE_ROW], editSheet), expectedMessage);
});

it('accepts a comment above the lines', async () => {
  const form = await createForm(
    [HEADING_ROW, LINE_ROW],
    sheet => (sheet.getCell('B1').note = 'As in the catalogue'),
  );

  expect(() => fillTestForm(form, createLines(2))).not.toThrow();
});

it.each([
  ['a picture over the line row', DRAWING_PATH, '<xdr:row>3<', '<xdr:row>8<', 'A1: a picture'],
  [
    'a placeholder in a drawing',
    DRAWING_PATH,
    '<xdr:clientData/>',
    '<a:t>{{note}}</a:t>',
    'text box',
  ],
  [
    'an array across the line row',
    FIRST_SHEET_PATH,
    '<f>F7',
    '<f t="array" ref="H7:H8">F7',
    'H7: a formula',
  ],
  ['a placeholder under a merge', FIRST_SHEET_PATH, '"C7:D7"', '"C7:E7"', 'E7: the placeholder'],
  ['sparklines', FIRST_SHEET_PATH, '</ext>', '<x14:sparklineGroups/></ext>', 'sparklines'],
  ['malformed XML', FIRST_SHEET_PATH, '</sheetData>', '', 'not a readable .xlsx file'],
])('rejects a file with %s', (_feature, path, oldXml, newXml, expectedMessage) => {
  expectRejection(
    editWorkbookPart(createExcelForm(), path, xml => xml.replace(oldXml, newXml)),
    expectedMessage,
  );
});

it.each([
  ['text', () => createTextFile('{{line.code}}'), 'not a readable .xlsx file'],
  ['macros', () => createSheetJsFile('xlsm', [LINE_ROW]), 'not a plain .xlsx file'],
  ['a chart', () => addPart('xl/charts/chart1.xml', new Uint8Array()), 'cannot have a chart'],
  ['too many bytes', () => new Uint8Array(2_000_001), 'larger than 2 MB'],
  [
    'too many inflated bytes',
    () => addPart('a.bin', new Uint8Array(5_000_000)),
    'larger than 5 MB',
  ],
])('rejects %s', (_content, createFile, expectedMessage) => {
  expectRejection(createFile(), expectedMessage);
});
