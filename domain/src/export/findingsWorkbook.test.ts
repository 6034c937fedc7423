import { checkRows } from '@test/support/checkRows';
import { readWorkbookRows } from '@test/support/readWorkbook';

import { fixLines, omitLines } from '../check/reportChanges';
import { buildFindingsWorkbook } from './findingsWorkbook';

async function readFindingRows(originalReport, report = originalReport) {
  const bytes = await buildFindingsWorkbook({ originalReport, report, matches: new Map() });
  return (await readWorkbookRows(bytes)).slice(1);
}

it('lists each original row with its finding and correction', async () => {
  const report = await checkRows('190210 20 doz', 'wire brush', '230410 x 6');

  expect(await readFindingRows(report)).toEqual([
    [
      'Row 1',
      '190210 20 doz',
      "The catalogue's unit is PRS, not doz.",
      'Order 240 PRS: 20 doz × 12 = 240 PRS',
    ],
    ['Row 2', 'wire brush', 'It is not clear whether this row orders an item.', null],
    ['Row 3', '230410 x 6', 'OK', null],
  ]);
});

it("proposes the user's fix", async () => {
  const report = await checkRows('310810 x 1.5');

  const [row] = await readFindingRows(
    report,
    fixLines(report, [{ lineId: 0, fix: { quantity: 2 } }]),
  );

  expect(row.slice(2)).toEqual([
    'PCS needs a whole number.',
    'Order 2 PCS of 310810 Hard hat, white',
  ]);
});

it('proposes to leave out an omitted line', async () => {
  const report = await checkRows('310810 x 1');

  const [row] = await readFindingRows(report, omitLines(report, report.lines));

  expect(row[3]).toBe('Leave out');
});

it('writes an original row that looks like a formula as text', async () => {
  const [row] = await readFindingRows(await checkRows('=SUM(A1) 2 pcs'));

  expect(row[1]).toBe('=SUM(A1) 2 pcs');
});
