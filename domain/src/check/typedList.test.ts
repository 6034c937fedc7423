import { readRequisitionText } from './readRequisition';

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
  ['230410, 5, crates', '230410', 5, 'crates', ''],
  ['1. IMPA 23.04.10 - Bow shackle 16 mm - 4 pcs', '230410', 4, 'pcs', 'Bow shackle 16 mm'],
  ['- 4 pcs bow shackle 16 mm (IMPA 230410)', '230410', 4, 'pcs', 'bow shackle 16 mm'],
  ['Bow shackle, 230410, qty: 4', '230410', 4, '', 'Bow shackle'],
  ['250110 Deck paint 5 ltr x 4', '250110', 4, '', 'Deck paint 5 ltr'],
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
  '4 pcs bow shackle, 16',
])('takes no quantity from %j', text => {
  expect(readRequisitionText(text).lines).toMatchObject([{ quantity: null }]);
});

it('does not choose between two numbers of a line', () => {
  const { lines } = readRequisitionText('230410\t2\t8\n230411\t3');

  expect(lines[0]).toMatchObject({ quantity: null, quantityProblem: 'severalNumbers' });
});

it('does not take a column of line numbers for quantities', () => {
  const { lines } = readRequisitionText(
    '1\t230410\tShackle\t8\n2\t230510\tHook\t\n3\t210330\tRope\t50',
  );

  expect(lines.map(line => line.quantity)).toEqual([8, null, 50]);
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
  ['230410\t2\t8\n230411\t1\t3\n230510\t5\t', 'no header row says which is the quantity'],
  [
    'Artikel;Bestand\n230410;2',
    'Row 1 has no known heading for codes or descriptions among "Artikel", "Bestand"',
  ],
  ['Good day', 'No items were found'],
])('rejects %j with its cause', (text, expectedMessage) => {
  expect(() => readRequisitionText(text)).toThrow(expectedMessage);
});
