import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import { checkRows } from '@test/support/checkRows';

import { createImportDraft } from './importDraft';
import { groupLinesByStatus } from './report';
import { fixLines, omitLines, restoreLines } from './reportChanges';
import { describeSummary, summarizeReport } from './reportSummary';

const FORM_ROWS = [
  'FLEET OFFICE,,,STORES REQUEST,,,Form S-2,',
  ',,,,,,,',
  'Vessel:,MV Example,,,,Date:,9-Mar-27,',
  'Dept.:,Engine,,,,Req. No.:,021/2027,',
  ',,,,,,,',
  "S. No.,Particulars,IMPA No.,UOM,R.O.B,Q'ty Req.,Q'ty App.,Remarks",
  '1,Leather gloves,190210,pair,0,4,2,size L',
  '2,Blue rope,21 03 30,m,5,250,,',
  ',RIGGING,,,,,,',
  '3,Tarpaulin,23.0610,pcs,-,10,,',
  '4,Pump seal kit,NA,set,0,1,,genuine',
  '5,Shackle 16 mm,230410,pcs,1,,,',
  '6,Hook,230510,pcs,2,1.5,,',
  '7,Dee shackle,23042,pcs,0,20,,',
  ',,,,,,,',
  'Chief Engineer,,Master,,Office,,,',
];
const SEMICOLON_ROWS = ['Qty;IMPA;Unit', '2,5;140;kg', '', '12;IMPA 230410;PC', '3;230410;pcs'];

function fixLine(report, lineId, fix) {
  return fixLines(report, [{ lineId, fix }]);
}

function listOutcomes(report) {
  return report.lines.map(line => [line.code, line.quantity, line.status]);
}

describe('checkRequisition', () => {
  it('checks a form with a title, a section and signatures', async () => {
    expect(listOutcomes(await checkRows(...FORM_ROWS))).toEqual([
      ['190210', 4, 'ok'],
      ['210330', 250, 'ok'],
      ['230610', 10, 'unitMismatch'],
      [null, 1, 'noCode'],
      ['230410', null, 'invalidQuantity'],
      ['230510', 1.5, 'invalidQuantity'],
      [null, 20, 'unknownCode'],
    ]);
  });

  it("reads that form's header", async () => {
    expect((await checkRows(...FORM_ROWS)).header).toEqual({
      vesselName: 'MV Example',
      department: 'engine',
      reference: '021/2027',
    });
  });

  it('checks a file with semicolons, lost zeros and a repeated code', async () => {
    expect(listOutcomes(await checkRows(...SEMICOLON_ROWS))).toEqual([
      ['000140', 2.5, 'ok'],
      ['230410', 12, 'ok'],
      ['230410', 3, 'duplicate'],
    ]);
  });

  it('checks a pasted list with mixed separators', async () => {
    expect(listOutcomes(await checkRows('230510 x 6', '19 02 10\t24 pairs', '230410, 3'))).toEqual([
      ['230510', 6, 'ok'],
      ['190210', 24, 'ok'],
      ['230410', 3, 'ok'],
    ]);
  });

  it.each([
    ['Red onion', 'ok'],
    ['CLEANING GEAR', 'unknownCode'],
  ])('rates restored zeros beside %j as %s', async (description, status) => {
    const report = await checkRows('IMPA,Description,Qty', `140,${description},1`);

    expect(report.lines).toMatchObject([{ code: '000140', hasRestoredZeros: true, status }]);
  });

  it.each([
    [['999999 x 1'], '999999 is not in the catalogue.'],
    [
      ['IMPA;Qty', '19.02.2010;1'],
      '"19.02.2010" is a date. The spreadsheet may have turned the code into it.',
    ],
    [['230410 x 2 boxes'], "The catalogue's unit is PCS, not boxes."],
    [['230410 x 1.5'], 'PCS needs a whole number.'],
    [['210330 x 1,200'], 'The quantity "1,200" could mean 1200 or 1.2.'],
    [
      ['230410 x 999999', '230410 x 1'],
      'Row 1 has the same code. Together they make 1000000 PCS. The most is 999999.',
    ],
  ])('explains why it cannot import the last line of %j', async (rows, reason) => {
    expect((await checkRows(...rows)).lines.at(-1)).toMatchObject({ reason, isImportable: false });
  });
});

it('puts the groups that need attention first', async () => {
  const groups = groupLinesByStatus((await checkRows(...FORM_ROWS)).lines);

  expect(groups.map(group => group.status)).toEqual([
    'unknownCode',
    'unitMismatch',
    'invalidQuantity',
    'noCode',
    'ok',
  ]);
});

describe('the summary', () => {
  it.each([
    [['230410 x 1'], '1 line, nothing to fix'],
    [['230410 x 1.5'], '1 line: 1 to fix'],
    [['230410 shackle 22 mm 1 pc'], '1 line: 1 to check'],
    [['230410 x 1', '230410 x 1'], '2 lines: 1 to check'],
    [['Seal kit 1 set'], '1 line: 1 without a code'],
    [['230410 x 1', 'wire brush'], '1 line: 1 more may be an item'],
  ])('of %j is %j', async (rows, expectedText) => {
    expect(describeSummary(summarizeReport(await checkRows(...rows)))).toBe(expectedText);
  });

  it('counts omitted lines', async () => {
    const report = await checkRows('230410 x 1', '230411 x 1');

    const summary = summarizeReport(omitLines(report, [report.lines[0]]));

    expect(describeSummary(summary)).toBe('1 line: 1 more left out');
  });
});

it('restores a possible line with its item', async () => {
  const report = await checkRows('230410 x 1', '> 190210 x 24');

  expect(restoreLines(report, report.possibleLines)).toMatchObject({
    lines: [{ code: '230410' }, { code: '190210', quantity: 24, status: 'ok' }],
    possibleLines: [],
  });
});

describe('fixes', () => {
  it('accepts a corrected quantity', async () => {
    const report = fixLine(await checkRows('230410 x 1.5'), 0, { quantity: 2 });

    expect(listOutcomes(report)).toEqual([['230410', 2, 'ok']]);
  });

  it("does not move a quantity to a chosen item's unit", async () => {
    const report = fixLine(await checkRows('Rope 2 coils'), 0, { item: ROPE });

    expect(report.lines).toMatchObject([{ unit: 'coils', status: 'unitMismatch' }]);
  });

  it('does not move the stock on board to a new unit', async () => {
    const report = fixLine(await checkRows('IMPA,Unit,ROB,Qty', '210330,coil,1,2'), 0, {
      unit: 'MTR',
      quantity: 440,
    });

    expect(report.lines).toMatchObject([
      { status: 'ok', remainingOnBoard: null, remark: 'On board: 1 coil' },
    ]);
  });

  it('finds the duplicate that a chosen item creates', async () => {
    const report = fixLine(await checkRows('23041 x 1', '230410 x 2'), 0, { item: SHACKLE });

    expect(report.lines.map(line => line.status)).toEqual(['ok', 'duplicate']);
  });

  it('keeps the unknown code of a non-catalogue line in its remark', async () => {
    const report = fixLine(await checkRows('999999, Seal kit, 1 set'), 0, { item: null });

    expect(report.lines).toMatchObject([
      { status: 'noCode', isImportable: true, remark: 'Listed as 999999' },
    ]);
  });

  it('clears a duplicate when the first line is left out', async () => {
    const report = await checkRows('230410 x 1', '230410 x 2');

    expect(omitLines(report, [report.lines[0]]).lines).toMatchObject([{ id: 1, status: 'ok' }]);
  });
});

describe('createImportDraft', () => {
  it("gives catalogue lines the catalogue's name and unit", async () => {
    expect(createImportDraft(await checkRows(...FORM_ROWS)).lines).toMatchObject([
      { itemCode: '190210', nameSnapshot: GLOVES.name, unitSnapshot: 'PRS', quantity: 4 },
      { itemCode: '210330', nameSnapshot: ROPE.name, unitSnapshot: 'MTR', quantity: 250 },
      { itemCode: null, nameSnapshot: 'Pump seal kit', unitSnapshot: 'set', quantity: 1 },
    ]);
  });

  it('lists the unfixed lines as excluded', async () => {
    const draft = createImportDraft(await checkRows(...FORM_ROWS));

    expect(draft.excludedLines.map(line => line.rowNumber)).toEqual([10, 12, 13, 14]);
  });

  it('assumes no unit for a non-catalogue line', async () => {
    expect(createImportDraft(await checkRows('2 x seal kit')).excludedLines).toMatchObject([
      { reason: 'The line has no IMPA code. The unit is missing.' },
    ]);
  });

  it('sums duplicates', async () => {
    expect(createImportDraft(await checkRows(...SEMICOLON_ROWS)).lines).toMatchObject([
      { quantity: 2.5 },
      { quantity: 15 },
    ]);
  });

  it('keeps the remarks of all duplicates', async () => {
    const report = await checkRows('IMPA,Qty,Remark', '230410,1,fore', '230410,1,aft');

    expect(createImportDraft(report).lines).toMatchObject([{ remark: '1 PCS: fore | 1 PCS: aft' }]);
  });

  it('excludes a duplicate whose remark does not fit the merged line', async () => {
    const report = await checkRows(
      'IMPA,Qty,Remark',
      `230410,1,${'a'.repeat(100)}`,
      `230410,2,${'b'.repeat(100)}`,
    );

    expect(createImportDraft(report)).toMatchObject({
      lines: [{ quantity: 1, remark: 'a'.repeat(100) }],
      excludedLines: [{ status: 'duplicate', reason: expect.stringContaining('too long') }],
    });
  });

  it('warns if duplicates differ in their stock on board', async () => {
    const report = await checkRows('IMPA,Qty,ROB', '230410,1,3', '230410,2,5');

    expect(createImportDraft(report)).toMatchObject({
      lines: [{ remainingOnBoard: 5 }],
      warnings: [expect.stringContaining('The last figure, 5, is kept.')],
    });
  });

  it('warns of text that it shortens', async () => {
    const report = await checkRows('IMPA,Qty,Remark', `230410,1,${'a'.repeat(201)}`);

    expect(createImportDraft(report)).toMatchObject({
      lines: [{ remark: `${'a'.repeat(199)}…` }],
      warnings: ['Row 2: the remark is shortened to 200 characters.'],
    });
  });

  it('warns of the lines past the 999th', async () => {
    const draft = createImportDraft(await checkRows(...Array(1000).fill('Seal kit 1 set')));

    expect(draft).toMatchObject({
      excludedLines: [{ rowNumber: 1000 }],
      warnings: [expect.stringContaining('at most 999 lines')],
    });
  });
});
