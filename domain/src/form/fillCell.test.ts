import {
  createExcelForm,
  createForm,
  fillTestForm,
  LINE_ROW,
  loadWorkbook,
} from '@test/factories/forms';
import { ONIONS } from '@test/factories/items';
import { createLine } from '@test/factories/requisitions';

const LONG_TEXT = 'Globe valve, cast steel, flanged, with class certificate, PN40, DN100. '.repeat(
  3,
);

async function fillSheet(form, lineFields = {}, header = {}) {
  const filledForm = fillTestForm(form, [createLine(ONIONS, lineFields)], header);
  return (await loadWorkbook(filledForm)).worksheets[0];
}

it.each([
  ['0', 2, '0'],
  ['0', 2.5, undefined],
  ['0.00', 2.5, '0.00'],
  ['0.00', 2.125, undefined],
  ['0%', 2, undefined],
  ['0 "pcs"', 2, undefined],
  ['@', 2, undefined],
  ['dd.mm.yyyy', 2, undefined],
])(
  'in the format %s, shows the quantity %d in the format %s',
  async (numFmt, quantity, expectedFormat) => {
    const form = await createForm([LINE_ROW], sheet => (sheet.getCell('C1').numFmt = numFmt));

    const cell = (await fillSheet(form, { quantity })).getCell('C1');

    expect([cell.value, cell.numFmt]).toEqual([quantity, expectedFormat]);
  },
);

it('shrinks a quantity that is wider than its column', async () => {
  const sheet = await fillSheet(createExcelForm(), { quantity: 123456.789 });

  expect(sheet.getCell('F7').alignment).toEqual({ vertical: 'top', shrinkToFit: true });
});

it('wraps a long name in a taller row', async () => {
  const sheet = await fillSheet(createExcelForm(), { nameSnapshot: LONG_TEXT });

  expect(sheet.getCell('C7').alignment).toEqual({ vertical: 'top', wrapText: true });
  expect(sheet.getRow(7).height).toBeGreaterThan(5 * 15);
});

it('keeps the height of a row whose text fits', async () => {
  const sheet = await fillSheet(createExcelForm());

  expect(sheet.getRow(7).height).toBeUndefined();
});

it('wraps a long header value across the empty cells beside it', async () => {
  const sheet = await fillSheet(createExcelForm(), {}, { note: LONG_TEXT });

  expect(sheet.model.merges).toContain('A4:I4');
});

it('lets a short header value overflow its narrow cell', async () => {
  const sheet = await fillSheet(createExcelForm(), {}, { note: 'Deliver by barge' });

  expect(sheet.getCell('A4')).toMatchObject({ isMerged: false, alignment: undefined });
});

it('fills a placeholder that spans two fonts, and keeps the font of its label', async () => {
  const sheet = await fillSheet(createExcelForm(), {}, { vesselName: 'Aurora' });

  const runs = sheet.getCell('C2').value.richText;
  expect(runs.map(({ text, font }) => [text, font.bold])).toEqual([
    ['Vessel: ', true],
    ['Aurora', undefined],
  ]);
});
