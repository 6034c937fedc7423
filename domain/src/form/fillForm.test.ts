import { expect } from '@jest/globals';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { createSampleForm } from '@dev/sample/sampleForm';
import {
  createExcelForm,
  createForm,
  fillTestForm,
  HEADING_ROW,
  LINE_ROW,
  loadWorkbook,
  readLibreOfficeForm,
} from '@test/factories/forms';
import { GLOVES, ONIONS, SHACKLE, TEST_ITEMS } from '@test/factories/items';
import { createLine, createLines, createNonCatalogueLine } from '@test/factories/requisitions';
import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';
import { readRequisitionFile } from '@test/support/readRequisition';
import { readWorkbookRows } from '@test/support/readWorkbook';

import { createLineContent } from '../check/lineContent';
import { checkRequisition } from '../check/report';
import { normalizeCellText } from '../export/cellText';
import { EMPTY_HEADER } from '../requisition/requisition';
import { lineContentSchema } from '../requisition/schema';
import { fillForm } from './fillForm';

const DETAILS = {
  remark: 'Size 10\nfor the bosun',
  remainingOnBoard: 0,
  maker: 'Acme',
  partNumber: '00-17',
};

describe.each([
  { origin: 'exceljs', loadForm: createSampleForm, lineRowIndex: 10, columnIndexes: [2, 3, 5] },
  {
    origin: 'LibreOffice',
    loadForm: readLibreOfficeForm,
    lineRowIndex: 5,
    columnIndexes: [3, 2, 1],
  },
  { origin: 'Excel', loadForm: createExcelForm, lineRowIndex: 6, columnIndexes: [2, 4, 5] },
])('a form as $origin writes it', ({ loadForm, lineRowIndex, columnIndexes }) => {
  it.each([1, 60, 999])('holds %i lines, followed by its total', async lineCount => {
    const lines = createLines(lineCount).map((line, index) => ({ ...line, quantity: index + 1 }));

    const rows = await readWorkbookRows(fillTestForm(await loadForm(), lines));

    const lineRows = rows.slice(lineRowIndex, lineRowIndex + lineCount);
    expect(lineRows.map(row => columnIndexes.map(index => row[index]))).toEqual(
      lines.map(line => [expect.stringContaining(line.nameSnapshot), 'PCS', line.quantity]),
    );
    expect(rows[lineRowIndex + lineCount][0]).toMatch(/^Total/);
  });

  it('keeps its logo', async () => {
    const form = await loadForm();

    const parts = unzipSync(fillTestForm(form, createLines(2)));

    expect([...parts['xl/media/image1.png']]).toEqual([...unzipSync(form)['xl/media/image1.png']]);
  });

  it('gives the last line the fonts and borders of the line row', async () => {
    const form = await loadForm();
    const readStyle = async (bytes, rowNumber) => {
      const { font, border } = (await loadWorkbook(bytes)).worksheets[0].getCell(rowNumber, 3);
      return { font, border };
    };

    const filledForm = fillTestForm(form, createLines(60));

    expect(await readStyle(filledForm, lineRowIndex + 60)).toEqual(
      await readStyle(form, lineRowIndex + 1),
    );
  });

  it('imports back with every value of its lines', async () => {
    const header = { vesselName: 'Aurora', reference: '001/2027', approvedBy: 'Capt. Li' };
    const lines = [
      createLine(ONIONS, { quantity: 2.125 }),
      createLine(GLOVES, { quantity: 24, ...DETAILS }),
      createNonCatalogueLine({ remark: 'Fits IMPA 230410' }),
    ];
    const catalogue = await createInMemoryCatalogueDb(TEST_ITEMS);

    const source = await readRequisitionFile(fillTestForm(await loadForm(), lines, header));
    const report = await checkRequisition(source, catalogue);

    expect(report.header).toMatchObject(header);
    expect(report.lines.map(line => line.status)).toEqual(['ok', 'ok', 'noCode']);
    expect(report.lines.map(line => createLineContent(line, false))).toEqual(
      lines.map(line => lineContentSchema.parse(line)),
    );
  });
});

describe('values', () => {
  it('writes the code as text and the quantity as a number', async () => {
    const filledForm = fillTestForm(await createForm(), [createLine(ONIONS, { quantity: 2.5 })]);

    expect((await readWorkbookRows(filledForm))[1]).toEqual([ONIONS.name, 'KG', 2.5, '000140']);
  });

  it('keeps any typed text as text', async () => {
    const form = await createForm([
      [...HEADING_ROW, 'Remark'],
      [...LINE_ROW, '{{line.remark}}'],
    ]);
    const fragment = fc.oneof(
      fc.constantFrom('=1+1', '{{note}}', '&amp;', '</t>', '_x0041_', '$&', '\r\n', '\0', '\ud800'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: fragment }), async text => {
        const remark = `=${text}.`;

        const workbook = await loadWorkbook(fillTestForm(form, [createLine(SHACKLE, { remark })]));

        expect(workbook.worksheets[0].getCell('E2').value).toBe(normalizeCellText(remark));
      }),
      { numRuns: 30 },
    );
  });

  it('fills several placeholders inside text', async () => {
    const form = await createForm([['{{vesselName}}, {{date}}: {{lineCount}} lines'], LINE_ROW]);

    const rows = await readWorkbookRows(
      fillTestForm(form, createLines(2), { vesselName: 'Aurora' }),
    );

    expect(rows[0][0]).toBe('Aurora, 08 Jan 2027: 2 lines');
  });

  it.each([false, true])('writes a date in a date cell if date1904 is %s', async date1904 => {
    const form = await createForm([['{{date}}'], LINE_ROW], sheet => {
      sheet.workbook.properties.date1904 = date1904;
      sheet.getCell('A1').numFmt = 'dd.mm.yyyy';
    });

    const workbook = await loadWorkbook(fillTestForm(form, createLines(1)));

    expect(workbook.worksheets[0].getCell('A1').value).toEqual(new Date('2027-01-08'));
  });
});

describe('values without a placeholder', () => {
  const header = { ...EMPTY_HEADER, note: 'By barge', department: 'engine', priority: 'urgent' };
  const content = { header, lines: createLines(1), exportedAt: new Date(), notice: null };

  it('appends those of a line to its description', async () => {
    const form = await createForm([LINE_ROW.slice(0, 3)]);

    const rows = await readWorkbookRows(fillTestForm(form, [createLine(GLOVES, DETAILS)]));

    expect(rows[0][0].split('\n')).toEqual([
      GLOVES.name,
      'IMPA 190210',
      'On board: 0',
      'Maker: Acme',
      'Part number: 00-17',
      'Remark: Size 10',
      'for the bosun',
    ]);
  });

  it('appends those of the header to the note', async () => {
    const { bytes, omittedLabels } = fillForm(await createForm([['{{note}}'], LINE_ROW]), content);

    expect((await readWorkbookRows(bytes))[0][0]).toBe(
      'By barge\nDepartment: Engine; Priority: Urgent',
    );
    expect(omittedLabels).toEqual([]);
  });

  it('names those of the header if the form has no note', async () => {
    const { omittedLabels } = fillForm(await createForm(), content);

    expect(omittedLabels).toEqual(['Department', 'Note', 'Priority']);
  });
});
