import { checkRows as checkSourceRows } from '@test/support/checkRows';

import { createImportDraft } from './importDraft';
import { listAnswers } from './lineAnswers';
import { fixLines } from './reportChanges';

function checkRows(...rows) {
  return checkSourceRows('IMPA;Description;Qty', ...rows);
}

it.each([
  ['230410;Bow shackle 22mm', ['22mm'], ['16mm'], '230411'],
  ['310811;White hard hat', ['white'], ['blue'], '310810'],
  ['310831;Face shields', [], ['tinted'], '310830'],
  ['230410;Bow shackle 32 mm', ['32mm'], ['16mm'], undefined],
  ['310811;Hard hat, red', ['red'], ['blue'], undefined],
  ['230410;Mooring rope', ['mooring', 'rope'], [], undefined],
  ['310820;Hard hats', ['hard', 'hats'], [], undefined],
])('flags %j', async (row, listedWords, catalogueWords, fittingCode) => {
  const { lines } = await checkRows(`${row};4`);

  const fittingItem = fittingCode ? { code: fittingCode } : null;
  expect(lines).toMatchObject([
    {
      status: 'descriptionMismatch',
      isImportable: false,
      mismatch: { listedWords, catalogueWords, fittingItem },
    },
  ]);
});

it.each([
  'Shackles',
  '16 mm',
  'Galv. bow shackle 1.6 cm',
  'Shackle with certificate',
  'Bow shakcle',
  'Скоба',
])('accepts the code of a shackle described as %j', async description => {
  expect((await checkRows(`230410;${description};4`)).lines).toMatchObject([{ status: 'ok' }]);
});

it.each([
  ['fittingItem', '230411'],
  ['confirmItem', '230410'],
])('resolves a mismatch with the answer %s', async (kind, code) => {
  const report = await checkRows('230410;Bow shackle 22 mm;4');
  const { fix } = listAnswers(report.lines[0]).find(answer => answer.kind === kind);

  expect(fixLines(report, [{ lineId: 0, fix }]).lines).toMatchObject([{ code, status: 'ok' }]);
});

it.each([
  ['Shackle with certificate', 'Listed as Shackle with certificate'],
  ['GALV BOW SHACKLES 16MM', ''],
])('imports the description %j with the remark %j', async (description, remark) => {
  const { lines } = createImportDraft(await checkRows(`230410;${description};4`));

  expect(lines).toMatchObject([{ remark }]);
});

it('keeps the quantity of each description when lines with one code merge', async () => {
  const { lines } = createImportDraft(
    await checkRows('190210;Orange gloves;10', '190210;Blue gloves;4'),
  );

  expect(lines).toMatchObject([
    { quantity: 14, remark: '10 PRS: Orange gloves | 4 PRS: Blue gloves' },
  ]);
});
