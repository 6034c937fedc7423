import { readCodeCell } from './codeCell';

it.each([
  '230410',
  '23.0410',
  '230,410',
  '230 410',
  '230410.0',
  '230,410.00',
  "'230410",
  '="230410"',
])('reads %j', text => {
  expect(readCodeCell(text)).toEqual({ code: '230410', hasRestoredZeros: false });
});

it.each([
  ['140', '000140'],
  ['3724', '003724'],
  ['3,724', '003724'],
  ['140.0', '000140'],
])('restores the zeros of %j', (text, code) => {
  expect(readCodeCell(text)).toEqual({ code, hasRestoredZeros: true });
});

it.each(['', 'NA', '23', '0001', '25127', '1502XX', '2.30E+05', '23.041'])(
  'finds no code in %j',
  text => {
    expect(readCodeCell(text).code).toBeNull();
  },
);
