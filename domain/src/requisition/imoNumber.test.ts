import fc from 'fast-check';

import { parseImoNumber } from './imoNumber';

it.each(['1234567', 'IMO 1234567', 'imo1234567', 'IMO No. 1234567', ' １２３４５６７ '])(
  'reads %j',
  text => {
    expect(parseImoNumber(text)).toBe('1234567');
  },
);

it.each(['', '123456', '12345678', '1234568', '2134567', '0000000'])('rejects %j', text => {
  expect(parseImoNumber(text)).toBeNull();
});

it('accepts exactly one check digit after any six digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100_000, max: 999_999 }), serialNumber => {
      const validDigits = [...'0123456789'].filter(digit =>
        parseImoNumber(`${serialNumber}${digit}`),
      );

      expect(validDigits).toHaveLength(1);
    }),
  );
});
