import fc from 'fast-check';

import { addQuantities, formatQuantity, parseQuantity } from './quantities';

const thousandths = fc.integer({ min: 1, max: 999_999_000 });

describe('parseQuantity', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 12 ', 12],
    ['.5', 0.5],
    ['3.', 3],
    ['0,125', 0.125],
    ['１２．５', 12.5],
    ['999999', 999_999],
  ])('reads %j as %d', (text, expected) => {
    expect(parseQuantity(text, 'KG', '.')).toEqual({ quantity: expected, error: null });
  });

  it.each([
    ['', 'empty'],
    ['two', 'notANumber'],
    ['1e3', 'notANumber'],
    ['5²', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1,000', 'thousandsSeparator'],
    ['1 000', 'thousandsSeparator'],
    ['-1', 'negative'],
    ['0', 'zero'],
    ['1000000', 'tooLarge'],
    ['0.0001', 'tooManyDecimals'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseQuantity(text, 'KG', '.')).toEqual({ quantity: null, error });
  });

  it('rejects a fraction of a whole-count unit', () => {
    expect(parseQuantity('1.5', 'PCS', '.').error).toBe('notWholeNumber');
  });

  it("reads 1,250 as a decimal where the comma is the device's decimal separator", () => {
    expect(parseQuantity('1,250', 'KG', ',').quantity).toBe(1.25);
  });

  it('reads back every formatted quantity', () => {
    fc.assert(
      fc.property(thousandths, fc.constantFrom('.', ','), (count, separator) => {
        const text = formatQuantity(count / 1000, separator);

        expect(parseQuantity(text, 'KG', separator).quantity).toBe(count / 1000);
      }),
    );
  });
});

it('adds quantities exactly', () => {
  fc.assert(
    fc.property(thousandths, thousandths, (first, second) => {
      expect(addQuantities(first / 1000, second / 1000)).toBe((first + second) / 1000);
    }),
    { examples: [[100, 200]] },
  );
});
