import { createTextFile, createWorkbookFile } from '@test/factories/spreadsheets';

import { readCheckSource } from './checkSource';

const FILE = createTextFile('IMPA,Qty,Qty,B', '230410,1,2,3');

it('prefers a heading to a column letter', () => {
  expect(readCheckSource(FILE, { column: { quantity: 'B' } }).lines).toMatchObject([
    { quantity: 3 },
  ]);
});

it('reads no column for a field that is named as none', () => {
  expect(readCheckSource(FILE, { column: { quantity: 'none' } }).lines).toMatchObject([
    { quantity: null },
  ]);
});

it('reads only the named sheet', async () => {
  const rows = [
    ['IMPA', 'Qty'],
    [230410, 4],
  ];
  const file = await createWorkbookFile({ Deck: rows, Engine: rows });

  expect(readCheckSource(file, { sheet: 'Engine' }).lines).toMatchObject([{ sheetName: 'Engine' }]);
});

it.each([
  [{ column: { quantity: 'Qty' } }, 'Columns B and C have the heading "Qty"'],
  [{ column: { quantity: 'K' } }, '--column quantity=K matches none of the columns'],
  [{ column: { code: 'A', quantity: 'A' } }, 'need different columns'],
  [{ sheet: 'Deck' }, '--sheet Deck matches no visible sheet'],
])('rejects the options %j', (options, expectedMessage) => {
  expect(() => readCheckSource(FILE, options)).toThrow(expectedMessage);
});
