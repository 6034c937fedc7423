import fc from 'fast-check';

import { inferDecimalSeparator, readQuantityCell } from './quantityCell';

it.each([
  ['2,5', 2.5],
  ['4.00', 4],
  ['0,125', 0.125],
  ['1 200', 1200],
  ["1'200", 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['１２', 12],
  ['-3', -3],
  ['5 kgs.', 5],
])('reads %j as %d', (text, expected) => {
  expect(readQuantityCell({ text }, 'KG', null).quantity).toBe(expected);
});

it.each([
  ['', 'empty'],
  ['some', 'notANumber'],
  ['2-3', 'notANumber'],
  ['1/2', 'notANumber'],
  ['2 3', 'notANumber'],
  ['2 x 5', 'notANumber'],
  ['2027-05-01', 'notANumber'],
  ['1,200', 'thousandsSeparator'],
  ['1.200', 'thousandsSeparator'],
  ['2 bags', 'conflictingUnit'],
])('reports %j as %s', (text, quantityError) => {
  expect(readQuantityCell({ text }, 'KG', null)).toMatchObject({ quantity: null, quantityError });
});

it('takes the unit from the cell if the line has none', () => {
  expect(readQuantityCell({ text: '24 pairs' }, '', null)).toMatchObject({
    quantity: 24,
    unit: 'pairs',
  });
});

it.each([
  [['1,200', '2.5'], '.'],
  [['1,200', '2,5'], ','],
  [['1,200', '3'], null],
  [['2,5', '2.5'], null],
])('infers from %j the decimal separator %j', (texts, expected) => {
  expect(inferDecimalSeparator(texts.map(text => ({ text })))).toBe(expected);
});

it('never misreads a column that is formatted in one locale', () => {
  const quantity = fc.oneof(
    fc.nat(99_999),
    fc.nat(9_999_999).map(count => count / 1000),
  );
  fc.assert(
    fc.property(
      fc.array(quantity),
      fc.constantFrom('en', 'de', 'fr', 'de-CH'),
      (quantities, locale) => {
        const cells = quantities.map(value => ({ text: value.toLocaleString(locale) }));
        const separator = inferDecimalSeparator(cells);

        cells.forEach((cell, index) => {
          const reading = readQuantityCell(cell, 'KG', separator);
          expect([quantities[index], 'thousandsSeparator']).toContain(
            reading.quantity ?? reading.quantityError,
          );
        });
      },
    ),
  );
});
