import { ONIONS, SHACKLE } from '@test/factories/items';
import { FIRST_SHEET_PATH, readWorkbookPart } from '@test/factories/spreadsheets';
import { readWorkbookRows } from '@test/support/readWorkbook';

import { createItemLine } from '../requisition/lines';
import { EMPTY_HEADER } from '../requisition/requisition';
import { loadExcelJs } from '../table/loadExcelJs';
import { buildWorkbook } from './workbook';

const HEADINGS = ['No', 'IMPA Code', 'Description', 'Unit', 'Quantity', 'Remark'];
const NOTE_ROW_NUMBER = 5;
const FIRST_LINE_ROW_NUMBER = 8;

function exportFile({ header = {}, lines = [createItemLine(ONIONS, 2.5)], notice = null } = {}) {
  return buildWorkbook({
    header: { ...EMPTY_HEADER, ...header },
    lines,
    exportedAt: new Date(2027, 1, 3, 23, 50),
    notice,
  });
}

async function exportRows(content) {
  const rows = await readWorkbookRows(await exportFile(content));
  return rows.map(row => row.slice(0, row.findLastIndex(value => value !== null) + 1));
}

async function exportSheet(content?) {
  const { Workbook } = loadExcelJs();
  return (await new Workbook().xlsx.load(await exportFile(content))).worksheets[0];
}

describe('content', () => {
  it('has only the standard rows and columns when no optional field is filled', async () => {
    const rows = await exportRows({
      header: { vesselName: 'MV Example', reference: '001/2027', note: 'By noon' },
    });

    expect(rows).toEqual([
      ['Vessel name', 'MV Example'],
      ['Reference', '001/2027'],
      ['Department', 'Deck'],
      ['Date', new Date('2027-02-03T00:00:00Z')],
      ['Note', 'By noon'],
      [],
      HEADINGS,
      [1, '000140', ONIONS.name, 'KG', 2.5],
    ]);
  });

  it('adds the filled optional rows after the note', async () => {
    const rows = await exportRows({
      header: { imoNumber: '1234567', requiredByDate: '2027-03-01', priority: 'urgent' },
    });

    expect(rows.slice(NOTE_ROW_NUMBER, -3)).toEqual([
      ['IMO number', '1234567'],
      ['Required by', new Date('2027-03-01T00:00:00Z')],
      ['Priority', 'Urgent'],
    ]);
  });

  it('adds the filled optional columns after the remark', async () => {
    const line = {
      ...createItemLine(SHACKLE, 1),
      itemCode: null,
      remainingOnBoard: 0,
      partNumber: '007',
    };

    const rows = await exportRows({ lines: [line] });

    expect(rows.slice(-2)).toEqual([
      [...HEADINGS, 'Remaining on board', 'Part number'],
      [1, null, SHACKLE.name, 'PCS', 1, null, 0, '007'],
    ]);
  });

  it('ends with a signature row for each name', async () => {
    const rows = await exportRows({ header: { requestedBy: 'Bosun', approvedBy: 'Master' } });

    expect(rows.slice(-2)).toEqual([
      ['Requested by', 'Bosun', null, 'Signature'],
      ['Approved by', 'Master', null, 'Signature'],
    ]);
  });

  it.each(['=1+1', '+49 40', '@SUM(A1)', '007', '<b>&amp;', '⚓😀', '甲板', 'one\ntwo'])(
    'keeps %j as text',
    async note => {
      const rows = await exportRows({ header: { note } });

      expect(rows).toContainEqual(['Note', note]);
    },
  );

  it('replaces characters that XML cannot hold', async () => {
    const rows = await exportRows({ header: { note: 'a\0b\x1bc\ud800d\uffffe\r\nf' } });

    expect(rows).toContainEqual(['Note', 'a b c d e\nf']);
  });

  it("escapes text that looks like Excel's character escape", async () => {
    const file = await exportFile({ header: { note: '_x0041_' } });

    expect(readWorkbookPart(file, 'xl/sharedStrings.xml')).toContain('_x005F_x0041_');
  });
});

describe('layout', () => {
  it('freezes the rows down to the headings', async () => {
    expect((await exportSheet()).views).toMatchObject([{ state: 'frozen', ySplit: 7 }]);
  });

  it('freezes nothing if the note would fill the screen', async () => {
    const file = await exportFile({ header: { note: 'line\n'.repeat(25) } });

    expect(readWorkbookPart(file, FIRST_SHEET_PATH)).not.toContain('frozen');
  });

  it('prints one page wide with the headings on every page', async () => {
    expect((await exportSheet()).pageSetup).toMatchObject({
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      printTitlesRow: '7:7',
    });
  });

  it('makes room for a long note', async () => {
    const sheet = await exportSheet({ header: { note: 'DELIVER BEFORE NOON '.repeat(25) } });

    expect(sheet.getRow(NOTE_ROW_NUMBER).height).toBeGreaterThan(6 * 13);
  });

  it('makes room for a remark without spaces', async () => {
    const sheet = await exportSheet({
      lines: [{ ...createItemLine(ONIONS, 1), remark: '0'.repeat(200) }],
    });

    expect(sheet.getRow(FIRST_LINE_ROW_NUMBER).height).toBeGreaterThan(8 * 13);
  });

  it('joins the lines of a note that is taller than a row can be', async () => {
    const rows = await exportRows({ header: { note: 'a\n'.repeat(100) } });

    expect(rows).toContainEqual(['Note', 'a '.repeat(100).trim()]);
  });

  it('prints the notice in the footer with its ampersands escaped', async () => {
    const sheet = await exportSheet({ notice: '2027 R&D licence' });

    expect(sheet.headerFooter.oddFooter).toBe('&C&9&"Arial,Regular"2027 R&&D licence');
  });

  it("keeps the footer within Excel's 255 characters", async () => {
    const sheet = await exportSheet({ notice: 'A&'.repeat(200) });

    expect(sheet.headerFooter.oddFooter).toMatch(/^.{250,253}A…$/);
  });
});
