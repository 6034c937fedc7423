import { readRequisitionText } from '@test/support/readRequisition';

it.each([
  ['230410 x 6', '230410', 6, '', ''],
  ['230410x6', '230410', 6, '', ''],
  ['230410 6', '230410', 6, '', ''],
  ['230410,6', '230410', 6, '', ''],
  ['12 x 230410', '230410', 12, '', ''],
  ['12x230410', '230410', 12, '', ''],
  ['19 02 10\t24 pairs', '190210', 24, 'pairs', ''],
  ['19 02 10 24', '190210', 24, '', ''],
  ['000140;2,5;kg', '000140', 2.5, 'kg', ''],
  ['140\tOnions\t2.5\tkg', '000140', 2.5, 'kg', 'Onions'],
  ['1. IMPA 23.04.10 - Bow shackle 16 mm - 4 pcs', '230410', 4, 'pcs', 'Bow shackle 16 mm'],
  ['- 4 pcs bow shackle 16 mm (IMPA 230410)', '230410', 4, 'pcs', 'bow shackle 16 mm'],
  ['Bow shackle, 230410, qty: 4', '230410', 4, '', 'Bow shackle'],
  ['250110 Deck paint 5 ltr x 4', '250110', 4, '', 'Deck paint 5 ltr'],
  ['4 x 250110 deck paint 5 ltr', '250110', 4, '', 'deck paint 5 ltr'],
  ['Spanner set 12 pcs, 2 sets', null, 2, 'sets', 'Spanner set 12 pcs'],
  ['190210 gloves, size: 10, qty: 24', '190210', 24, '', 'gloves, size: 10'],
  ['2 x seal kit', null, 2, '', 'seal kit'],
  ['Seal kit 2 sets', null, 2, 'sets', 'Seal kit'],
  ['250\tkg\tRags', null, 250, 'kg', 'Rags'],
  ['"O" ring 5 pcs', null, 5, 'pcs', '"O" ring'],
])('reads %j', (text, code, quantity, unit, description) => {
  expect(readRequisitionText(text).lines).toMatchObject([{ code, quantity, unit, description }]);
});

it.each([
  '230410 Bow shackle 16',
  '230410 Bow shackle 16 mm',
  '690110 Bolt M12 x 50',
  '230610 Tarpaulin 4 x 6 m',
  '230610 4 x 6 m',
  '230410 3 4',
  '230410, 5, crates',
  '190210 gloves, size: 10',
  '230710 10 kg bale of rags 5 pcs',
  '7 230710 rags 50 kg',
  '4 pcs bow shackle, 16',
])('takes no quantity from %j', text => {
  expect(readRequisitionText(text).lines).toMatchObject([{ quantity: null }]);
});

it('does not choose between two numbers of a line', () => {
  const { lines } = readRequisitionText('230410\t2\t8\n230411\t3');

  expect(lines[0]).toMatchObject({ quantity: null, quantityError: 'ambiguous' });
});

it('keeps a mistyped code as a line', () => {
  expect(readRequisitionText('23041 x 6').lines).toMatchObject([
    { codeText: '23041', code: null, quantity: 6 },
  ]);
});

it('separates the items of a message from its other text', () => {
  const source = readRequisitionText('Good day,\nVessel: MV Example\n\n230410 x 6\nBest regards');

  expect(source).toMatchObject({
    header: { vesselName: 'MV Example' },
    lines: [{ rowNumber: 4 }],
    skippedRows: [{ text: 'Good day,' }, { text: 'Best regards' }],
  });
});

it.each([
  ['230410\t2\t8\n230411\t1\t3\n230510\t5\t', 'Row 1 has no headings'],
  [
    'Artikel;Bestand\n230410;2',
    'Row 1 has no known heading for the code or quantity among "Artikel", "Bestand"',
  ],
  ['Good day', 'No items were found'],
])('rejects %j with its cause', (text, expectedMessage) => {
  expect(() => readRequisitionText(text)).toThrow(expectedMessage);
});

function readOrderedQuantities(text) {
  return readRequisitionText(text).lines.map(line => [line.code, line.quantity]);
}

it.each([
  '190210 x 24, 230410 x 6',
  'Please order 24 x 190210 and 6 x 230410',
  '190210 x 24 230410 x 6',
  '7 190210 gloves 24 prs\n8 230410 shackle 6 pcs',
  '1.190210 gloves 24 prs urgent\n2.230410 shackle 6 pcs (for crane)',
  '> - 190210 gloves 24 prs\n>> 230410 x 6',
  '[07/01/27, 10:15:30] Bosun: 24 prs gloves 190210\n07.01.27, 10:16 - C/O: 230410 x 6',
  '1. Gloves\n   IMPA: 190210\n   Qty: 24 prs\n2. Shackle\n   IMPA: 230410\n   Qty: 6',
  'IMPA: 190210\nDescription: Gloves\nQty: 24\nIMPA: 230410\nDescription: Shackle\nQty: 6',
  'Item: Gloves\nCode: 190210\nQty: 24\nItem: Shackle\nCode: 230410\nQty: 6',
  'IMPA     Description   ROB  Qty\n190210   Work gloves   3    24\n230410   Bow shackle   -    6',
])('reads two items from %j', text => {
  expect(readOrderedQuantities(text)).toEqual([
    ['190210', 24],
    ['230410', 6],
  ]);
});

it.each([
  ['190210 gloves 24 prs (ROB 6 prs)', 24, 'ROB 6 prs'],
  ['190210 gloves ROB: 6, req 24', 24, 'ROB: 6'],
  ['190210 gloves, 6 prs on board, need 24 prs', 24, '6 prs on board'],
  ['190210 gloves 24 prs, approved 12 prs', 24, 'approved 12 prs'],
  ['190210 gloves 24 prs @ USD 1.20', 24, '@ USD 1.20'],
  ['190210 gloves 24 prs ROB nil', 24, 'ROB nil'],
  ['190210 gloves, have 6 prs', null, 'have 6 prs'],
  ['190210 gloves in stock 6 prs', null, 'in stock 6 prs'],
])('keeps the other number of %j as the remark', (text, quantity, remark) => {
  expect(readRequisitionText(text).lines).toMatchObject([{ quantity, remark }]);
});

it.each([
  'Sent: 07 January 2027 10:15',
  'Subject: Stores 230510',
  'Please supply at Santos, ETA 19.02.10',
  'Tel: +870 773 190210',
  '[19.02.10, 10:18:00] C/O: thanks',
])('takes no code from %j', text => {
  expect(readOrderedQuantities(`230410 x 6\n${text}`)).toEqual([['230410', 6]]);
});

it('does not take a part number for a code', () => {
  expect(readOrderedQuantities('Seal kit P/N 230410, 2 sets')).toEqual([[null, 2]]);
});

it('does not take a second code for a quantity', () => {
  expect(readOrderedQuantities('190210, 230410')).toEqual([
    ['190210', null],
    ['230410', null],
  ]);
});

it('does not guess the column of a number in an aligned table with an empty cell', () => {
  expect(() => readRequisitionText('IMPA    ROB  Qty\n190210  3')).toThrow(
    'Row 2 does not have a value under each heading',
  );
});

it.each(['bow shackle 16mm x 4', 'Padlock 40 mm x3', 'wire brush 12'])(
  'keeps %j as a line that needs its quantity',
  text => {
    expect(readOrderedQuantities(`230410 x 6\n${text}`)).toEqual([
      ['230410', 6],
      [null, null],
    ]);
  },
);

it('takes no quantity from cells with several unnamed number columns', () => {
  const { lines } = readRequisitionText('230410 - 2 - 8\n230411 - 1 - 3\n230510 - 5 -');

  expect(lines.map(line => line.quantity)).toEqual([null, null, null]);
});

it('keeps the original text of a line', () => {
  expect(readRequisitionText('1. *230410* x 6 pls').lines[0].originalCells).toEqual([
    '1. *230410* x 6 pls',
  ]);
});
