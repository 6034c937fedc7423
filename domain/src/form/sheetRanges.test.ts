import { unzipSync } from 'fflate';

import {
  createExcelForm,
  createForm,
  fillTestForm,
  HEADING_ROW,
  LINE_ROW,
} from '@test/factories/forms';
import { createLines } from '@test/factories/requisitions';
import { editWorkbookPart, FIRST_SHEET_PATH, readWorkbookPart } from '@test/factories/spreadsheets';
import { readWorkbookRows } from '@test/support/readWorkbook';

const WORKBOOK_PATH = 'xl/workbook.xml';
const DRAWING_PATH = 'xl/drawings/drawing1.xml';

describe('with three lines from row 7', () => {
  const filledForm = fillTestForm(createExcelForm(), createLines(3));

  it.each([
    ['the dimension', '<dimension ref="A1:I13"/>'],
    ['a line formula', '<c r="I9" s="6"><f>H9*(1+$G$3)</f></c>'],
    ['a total', '<c r="H10" s="6"><f>SUM(H7:H9)</f></c>'],
    ['a shared formula', '<c r="I10" s="6"><f>SUM(I7:I9)</f></c>'],
    ['the merge count', '<mergeCells count="6">'],
    ['the merges', '<mergeCell ref="C8:D8"/><mergeCell ref="C9:D9"/><mergeCell ref="A10:G10"/>'],
    ['the conditional format of the lines', /sqref="F7:F9">.*?<formula>\$F7&gt;50</],
    ['the conditional format of the totals', /sqref="H10:I10">.*?<formula>H10&gt;1000</],
    ['a validation', 'sqref="F7:G9"'],
    ['a validation of Excel 2010', '<xm:f>Lists!$A$1:$A$9</xm:f></x14:formula1><xm:sqref>E7:E9<'],
    ['a link', '<hyperlink ref="A13" location="Office!A1"'],
    ['a page break', '<brk id="16"'],
  ])('updates %s', (_subject, expectedXml) => {
    expect(readWorkbookPart(filledForm, FIRST_SHEET_PATH)).toMatch(expectedXml);
  });

  it('updates the print area and names, and keeps the print titles', () => {
    const ranges = readWorkbookPart(filledForm, WORKBOOK_PATH).match(/(?<=!)[$\w:]+/g);

    expect(ranges).toEqual(['$A$1:$I$16', '$6:$6', '$H$10']);
  });

  it('updates the references of another sheet', () => {
    const ranges = readWorkbookPart(filledForm, 'xl/worksheets/sheet2.xml').match(/(?<=!)[\w:]+/g);

    expect(ranges).toEqual(['I10', 'F7:F9']);
  });

  it('moves only the picture below the lines', () => {
    const rowIndexes = readWorkbookPart(filledForm, DRAWING_PATH).match(/(?<=<xdr:row>)\d+/g);

    expect(rowIndexes).toEqual(['0', '3', '12', '15']);
  });

  it('keeps a sheet that has no placeholder or formula', () => {
    const path = 'xl/worksheets/sheet3.xml';

    expect(readWorkbookPart(filledForm, path)).toBe(readWorkbookPart(createExcelForm(), path));
  });

  it('keeps the fonts', () => {
    const readFonts = bytes =>
      /<fonts.*<\/fonts>/.exec(readWorkbookPart(bytes, 'xl/styles.xml'))[0];

    expect(readFonts(filledForm)).toBe(readFonts(createExcelForm()));
  });

  it.each(['calcChain', '#VALUE!', '{{'])('leaves no %s in any part', text => {
    const paths = Object.keys(unzipSync(filledForm)).filter(path => !path.endsWith('.png'));

    expect(paths.filter(path => readWorkbookPart(filledForm, path).includes(text))).toEqual([]);
  });

  it('requests a recalculation', () => {
    expect(readWorkbookPart(filledForm, WORKBOOK_PATH)).toContain('fullCalcOnLoad="1"');
  });
});

it('keeps the size of a logo whose rows grow', () => {
  const filledForm = fillTestForm(createExcelForm(), createLines(1), {
    vesselName: 'W'.repeat(60),
  });

  expect(readWorkbookPart(filledForm, DRAWING_PATH)).toMatch(
    /<xdr:oneCellAnchor>\s<xdr:from>.*\s<xdr:ext cx="762000" cy="762000"\/>/,
  );
});

it('inserts the first merge at the position that the schema requires', async () => {
  const form = await createForm(
    [['{{note}}'], HEADING_ROW, LINE_ROW],
    sheet => (sheet.autoFilter = 'A2:D3'),
  );

  const filledForm = fillTestForm(form, createLines(2), { note: 'By barge. '.repeat(20) });

  expect(readWorkbookPart(filledForm, FIRST_SHEET_PATH)).toContain(
    '<autoFilter ref="A2:D4"/><mergeCells count="1"><mergeCell ref="A1:D1"/></mergeCells><pageMargins',
  );
});

it('extends a table over the lines', async () => {
  const columns = HEADING_ROW.map(name => ({ name }));
  const form = await createForm([], sheet =>
    sheet.addTable({ name: 'Lines', ref: 'A1', columns, rows: [LINE_ROW] }),
  );

  const tableXml = readWorkbookPart(fillTestForm(form, createLines(5)), 'xl/tables/table1.xml');

  expect(tableXml.match(/(?<= ref=")[\w:]+/g)).toEqual(['A1:D6', 'A1:D6']);
});

it('fills a sheet with a namespace prefix, inline strings and no cell addresses', async () => {
  const cells = LINE_ROW.map(text => `<x:c t="inlineStr"><x:is><x:t>${text}</x:t></x:is></x:c>`);
  const sheetXml = `<x:worksheet xmlns:x="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><x:sheetData><x:row>${cells.join('')}</x:row></x:sheetData></x:worksheet>`;
  const form = editWorkbookPart(
    editWorkbookPart(await createForm(), FIRST_SHEET_PATH, () => sheetXml),
    'xl/_rels/workbook.xml.rels',
    xml => xml.replace(/<Relationship [^>]*sharedStrings[^>]*>/, ''),
  );

  const rows = await readWorkbookRows(fillTestForm(form, createLines(2)));

  expect(rows[1]).toEqual(['Stud bolt, M16 x 41 mm', 'PCS', 1, '690001']);
});
