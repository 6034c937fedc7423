import { checkRows, getCheckCatalogue } from '@test/support/checkRows';

import { findLineMatches } from './itemMatches';
import { listAnswers } from './lineAnswers';
import { fixLines } from './reportChanges';

async function convertRows(...rows) {
  const report = await checkRows(...rows);
  return fixLines(report, [{ lineId: 0, fix: listAnswers(report.lines[0])[0].fix }]).lines;
}

it.each([
  ['190210 20 doz', 240, '20 doz × 12 = 240 PRS'],
  ['190310 24 pairs', 2, '24 pairs ÷ 12 = 2 DOZ'],
  ['210910 440 mtr', 2, '440 mtr ÷ 220 mtr = 2 C/L'],
  ['690910 500 pcs', 5, '500 pcs ÷ 100 pcs = 5 PKT'],
  ['690910 450 pcs', 5, '450 pcs ÷ 100 pcs = 4.5, rounded up to 5 PKT'],
  ['690910 25 doz', 3, '25 doz ÷ 100 pcs = 3 PKT'],
  ['250110 4 tins', 4, '4 tins = 4 CAN'],
  ['000140 300 g', 0.3, '300 g = 0.3 KG'],
  ['000140 1.1 tons', 1100, '1.1 tons = 1100 KG'],
  ['250110 7500 ml', 2, '7500 ml ÷ 5 ltr = 1.5, rounded up to 2 CAN'],
])('offers only the conversion of %j', async (row, quantity, detail) => {
  const { lines } = await checkRows(row);

  expect(listAnswers(lines[0])).toMatchObject([{ kind: 'conversion', detail, fix: { quantity } }]);
});

it.each([
  ['230610 10 pcs', ['Order 10 SHT']],
  ['190210 24 pcs', ['Order 24 PRS', 'Order 12 PRS']],
  ['210330 2 coils', []],
  ['000140 onions 2 bags 25 kg', ['Order 50 kg', 'Order 25 kg']],
  ['230410 5 kg', []],
  ['250120 6 ltr', []],
  ['000140 onions 25 kg x 4', ['Order 100 kg', 'Order 4 KG']],
  ['000140 onions 1 200 kg', ['Order 1200 kg', 'Order 1 KG', 'Order 200 kg']],
  ['000140 1,200 kg', ['Order 1200 kg', 'Order 1.2 kg']],
  ['3 extension cord 25 m', ['Order 3', 'Order 25 m']],
])('answers %j with %j', async (row, expectedTitles) => {
  const { lines } = await checkRows(row);

  expect(listAnswers(lines[0]).map(answer => answer.title)).toEqual(expectedTitles);
});

it('keeps the other number of a reading in the description', async () => {
  const { lines } = await checkRows('3 extension cord 25 m');

  expect(listAnswers(lines[0])[0].fix.description).toBe('extension cord 25 m');
});

it.each([
  ['red onions 5 kg', ['sureMatch']],
  ['shackle 2 pcs', ['closeMatch', 'closeMatch', 'closeMatch']],
  ['310811 hard hat white x 2', ['fittingItem', 'confirmItem']],
  ['230410 leather gloves x 2', ['sureMatch', 'confirmItem']],
])('offers the items of %j as %j', async (row, expectedKinds) => {
  const { lines } = await checkRows(row);

  const answers = listAnswers(lines[0], await findLineMatches(lines, await getCheckCatalogue()));

  expect(answers.map(answer => answer.kind)).toEqual(expectedKinds);
});

it.each([
  ['hawser 440 m', { quantity: 2, unit: 'C/L' }],
  ['tarpaulin 5 boxes', {}],
])('changes the quantity with the item of %j only by a known factor', async (row, expectedFix) => {
  const { lines } = await checkRows(row);

  const [answer] = listAnswers(lines[0], await findLineMatches(lines, await getCheckCatalogue()));

  expect(answer.fix).toEqual({ item: expect.anything(), ...expectedFix });
});

it.each([
  ['190210,doz,1.5,20', 18, ''],
  ['210910,m,220,440', 1, ''],
  ['210910,m,100,440', null, 'On board: 100 m'],
])('does not round the stock on board of %j', async (row, remainingOnBoard, remark) => {
  expect(await convertRows('IMPA,Unit,ROB,Qty', row)).toMatchObject([{ remainingOnBoard, remark }]);
});
