import fc from 'fast-check';

import { getEditDistance } from './editDistance';

it.each([
  ['gauge', 'gauge', 0],
  ['guage', 'gauge', 1],
  ['gage', 'gauge', 1],
  ['gouge', 'gauge', 1],
  ['gauges', 'gauge', 1],
  ['guag', 'gauge', 2],
  ['glove', 'gauge', Infinity],
])('gives %s and %s the distance %d within a limit of 2', (first, second, expectedDistance) => {
  expect(getEditDistance(first, second, 2)).toBe(expectedDistance);
});

it('is symmetric', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 5 });

  fc.assert(
    fc.property(word, word, (first, second) => {
      expect(getEditDistance(first, second, 2)).toBe(getEditDistance(second, first, 2));
    }),
  );
});
