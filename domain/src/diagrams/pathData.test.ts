import fc from 'fast-check';

import { isValidPathData } from './pathData';

const numberArbitrary = fc.integer({ min: -99_999, max: 99_999 }).map(value => value / 100);
const segmentArbitrary = fc
  .constantFrom(['M', 2], ['l', 2], ['T', 2], ['s', 4], ['Q', 4], ['c', 6])
  .chain(([command, length]) =>
    fc
      .array(numberArbitrary, { minLength: length, maxLength: length })
      .map(values => ({ command, values })),
  );
const separatorArbitrary = fc.constantFrom(' ', ',', ' , ', '\n');

function formatPath(segments, separator) {
  return `M0 0${segments.map(({ command, values }) => command + values.join(separator)).join('')}`;
}

it.each(['M1.5.5-2-3z', ' m1e-5 2 h3 4 Z ', 'M0 0a4 4 0 018 0', 'M0 0A4,4,0,0,1,8,0'])(
  'accepts %j',
  pathData => {
    expect(isValidPathData(pathData)).toBe(true);
  },
);

it.each([
  '',
  'L1 2',
  'M12',
  'M0 0L',
  'M0 0z1',
  'M0 0A4 4 0 2 1 8 0',
  'M1e99 0',
  'MNaN 0',
  'M0\u00a00',
])('rejects %j', pathData => {
  expect(isValidPathData(pathData)).toBe(false);
});

it('accepts any sequence of complete segments', () => {
  fc.assert(
    fc.property(fc.array(segmentArbitrary), separatorArbitrary, (segments, separator) => {
      expect(isValidPathData(formatPath(segments, separator))).toBe(true);
    }),
  );
});

it('rejects any segment that lacks its last argument', () => {
  fc.assert(
    fc.property(segmentArbitrary, separatorArbitrary, ({ command, values }, separator) => {
      const segments = [{ command, values: values.slice(0, -1) }];

      expect(isValidPathData(formatPath(segments, separator))).toBe(false);
    }),
  );
});
