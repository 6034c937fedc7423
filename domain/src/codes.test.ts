import fc from 'fast-check';

import { formatCode, getCategoryId, getSectionId, parseCode, parseCodePrefix } from './codes';

describe('parseCode', () => {
  it.each([
    '232908',
    '23 29 08',
    '23.29.08',
    '23-29-08',
    '23–29–08',
    '23.2908',
    ' 232908 ',
    'IMPA 232908',
    'impa:232908',
    'IMPA Code No. 232908',
    '２３２９０８',
    '\u200e232908\u200b',
  ])('reads %j', text => {
    expect(parseCode(text)).toBe('232908');
  });

  it.each(['', '23290', '2329081', '1502XX', '2 32908', 'ISSA 232908', '23/29/08'])(
    'rejects %j',
    text => {
      expect(parseCode(text)).toBeNull();
    },
  );

  it('reads back every formatted code number', () => {
    fc.assert(
      fc.property(fc.nat(999_999), codeNumber => {
        expect(Number(parseCode(formatCode(codeNumber)) ?? NaN)).toBe(codeNumber);
      }),
    );
  });
});

describe('parseCodePrefix', () => {
  it.each([
    ['230101,', '230101'],
    ['#230101', '230101'],
    ['Code: 230101', '230101'],
    ['(230101)', '230101'],
    ['23/01/01', '230101'],
    ['IMPA 23.0101', '230101'],
    ['23 29', '2329'],
    ['23.01', '2301'],
    ['23 29 0', '23290'],
    ['2', '2'],
  ])('reads %j as %s', (query, expectedPrefix) => {
    expect(parseCodePrefix(query)).toBe(expectedPrefix);
  });

  it.each(['', 'code', '#120', '2301011', '11/16', '12.5', '10 mm', '1/2'])('rejects %j', query => {
    expect(parseCodePrefix(query)).toBeNull();
  });
});

it('keeps leading zeros in category and section ids', () => {
  expect([getCategoryId('000140'), getSectionId('000140')]).toEqual(['00', '0001']);
});
