import fc from 'fast-check';

import { checkRows } from '@test/support/checkRows';

import { openRequisitionText, readRequisition } from '../readRequisition';

function listAcceptedOrders({ lines }) {
  return lines.filter(line => line.isImportable).map(line => [line.code, line.quantity]);
}

it.each([
  '190210 x 24 pls',
  '*190210* x 24',
  '190210 x 24.',
  'Dear Sir please send 190210 24 prs',
  '190210 (24 pairs)',
  '190210 gloves\n24 prs',
  '190210 x 24\nDelivery 15.01.27',
  '190210 x 24 before 15 Jan',
  'Note: also 190210 24 prs',
  'Below is the list with IMPA, description, qty\n190210 x 24',
  'Dear Sirs,\nDECK\n190210 x 24\nPlease confirm receipt.\nBest regards,\nMV Example\n10 Harbour Road\nSingapore 230410',
  'Sir good day, kindly supply us 190210 working gloves 24 pairs only thank you',
  '[08/01/27, 09:12] Bosun: chief we need 190210 24 prs',
  '190210 gloves we have only 6 pairs pls send 24 pairs',
])('reads %j without a question', async text => {
  expect(await checkRows(text)).toMatchObject({
    lines: [{ code: '190210', quantity: 24, status: 'ok' }],
    possibleLines: [],
  });
});

it.each([
  '000140 onions 25 kg x 4',
  '4 x 000140 onions 25 kg',
  '000140 onions 2 bags 25 kg',
  '000140 onions 1 200 kg',
  '000140 onions 1½ kg',
  '190210 gloves size - 10',
  '190210 gloves size 9, 10',
  '190210 10 size gloves',
  '190210 x 48 not 24',
  '190210 twenty four pairs',
  'cancel 190210 x 24 and 230410 x 6',
  '190210 or 190310 x 24',
  '230410 10-12 pcs',
  '230410 shackle x 5 cartloads',
  '24 x 190210 6 x 230410 3 x 230411',
  '3 extension cord 25 m',
  '230410 bow shackle - 16',
  '000140 onions 1, 200 kg',
  '210330 rope (blue) x 220 m - 440 m',
  '190210 gloves in hand 6 prs',
])('accepts no order from %j', async text => {
  expect(listAcceptedOrders(await checkRows(text))).toEqual([]);
});

it.each([
  ['230410 shackle 12 pcs, padlocks 4 pcs', [12, 4]],
  ['190210 x 24\n10 paint brushes\n2 padlocks', [24, 10, 2]],
  ['1 rice 25 kg\n2 sugar 10 kg\n3 salt 5 kg', [25, 10, 5]],
])('reads every item of %j', async (text, expectedQuantities) => {
  expect((await checkRows(text)).lines.map(line => line.quantity)).toEqual(expectedQuantities);
});

it.each([
  '\n> 190210 x 24',
  '\n-----Original Message-----\n190210 x 24',
  '\n~230410 x 6~',
  '\nsorry make it 24',
  '\nwire brush',
  '\nOn board:\n230410 x 6',
  '\nNote: also 2 padlocks',
  '\nRegards\nP.S. also padlocks',
  ' and some rags',
])('keeps %j as a possible line', async suffix => {
  expect(await checkRows(`190210 x 48${suffix}`)).toMatchObject({
    lines: [{ quantity: 48 }],
    possibleLines: [{}],
  });
});

it('joins a row of only a size to the item above', async () => {
  expect((await checkRows('190210 x 24', 'size XL')).lines).toMatchObject([
    { description: 'size XL', status: 'descriptionMismatch' },
  ]);
});

const orderedLine = fc
  .record({
    item: fc.constantFrom(
      { code: '190210', name: 'gloves', size: 'size 10', unit: 'prs' },
      { code: '230410', name: 'bow shackle', size: '16 mm', unit: 'pcs' },
      { code: '230411', name: 'shackle', size: '22', unit: 'nos' },
      { code: '230610', name: 'tarpaulin', size: '4 x 6 m', unit: 'sheets' },
      { code: '210330', name: 'rope', size: '12mm', unit: 'm' },
      { code: '000140', name: 'onions', size: '25 kg bags', unit: 'kg' },
      { code: '250110', name: 'deck paint', size: '5 ltr', unit: 'cans' },
    ),
    quantity: fc.integer({ min: 1, max: 2000 }),
    prefix: fc.constantFrom('', '- ', '7. ', 'Pls send ', '[07/01/27, 10:15] Bosun: '),
    codeFormat: fc.constantFrom('$1$2$3', 'IMPA $1$2$3', '$1.$2.$3', '*$1$2$3*', '($1$2$3)'),
    descriptionFormat: fc.constantFrom('', 'NAME', 'NAME SIZE', 'NAME (SIZE)'),
    quantityFormat: fc.constantFrom('#', 'x #', 'x#', '# UNIT', '#UNIT', 'qty: #', '(# UNIT)'),
    fieldOrder: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    separator: fc.constantFrom(' ', ', ', ' - ', '\t', '; '),
    suffix: fc.constantFrom(
      '',
      '.',
      ' pls',
      ' urgent',
      ' (ROB 3)',
      ', 2 left',
      ' @ 1.50',
      ' for hold 3',
    ),
  })
  .map(({ item, quantity, ...style }) => {
    const fields = [
      item.code.replace(/(..)(..)(..)/, style.codeFormat),
      style.descriptionFormat.replace('NAME', item.name).replace('SIZE', item.size),
      style.quantityFormat.replace('#', String(quantity)).replace('UNIT', item.unit),
    ];
    const text = style.fieldOrder
      .map(index => fields[index])
      .filter(Boolean)
      .join(style.separator);
    return { text: style.prefix + text + style.suffix, code: item.code, quantity };
  });

it('reads any phrasing of an order exactly, or asks', async () => {
  const order = fc.uniqueArray(orderedLine, {
    minLength: 1,
    maxLength: 4,
    selector: line => line.code,
  });
  await fc.assert(
    fc.asyncProperty(order, async orderedLines => {
      const text = orderedLines.map(line => line.text).join('\n');
      // Rows of cells make the reader ask for their columns.
      fc.pre(readRequisition(openRequisitionText(text)).status === 'read');

      const report = await checkRows(text);

      const reportedCodes = [...report.lines, ...report.possibleLines].map(line => line.code);
      expect(reportedCodes).toEqual(expect.arrayContaining(orderedLines.map(line => line.code)));
      expect(orderedLines.map(line => [line.code, line.quantity])).toEqual(
        expect.arrayContaining(listAcceptedOrders(report)),
      );
    }),
    { numRuns: 500 },
  );
});
