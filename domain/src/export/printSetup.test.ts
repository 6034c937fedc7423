import fc from 'fast-check';

import { listPageBreaks } from './printSetup';

const PAGE = { headingHeight: 20, keptRowCount: 4, pageCapacity: 400 };
const rowHeightsArbitrary = fc.array(fc.integer({ min: 15, max: 90 }), {
  minLength: 5,
  maxLength: 80,
  size: 'max',
});

it('never breaks a page among the rows that are kept together', () => {
  fc.assert(
    fc.property(rowHeightsArbitrary, rowHeights => {
      const lastBreak = listPageBreaks({ ...PAGE, rowHeights }).at(-1) ?? 0;

      expect(rowHeights.length - lastBreak).toBeGreaterThanOrEqual(PAGE.keptRowCount);
    }),
  );
});

it('fills no page beyond its capacity, counting the repeated heading', () => {
  fc.assert(
    fc.property(rowHeightsArbitrary, rowHeights => {
      const pageStarts = [0, ...listPageBreaks({ ...PAGE, rowHeights })];

      const pageHeights = pageStarts.map((start, index) =>
        rowHeights
          .slice(start, pageStarts[index + 1])
          .reduce((sum, height) => sum + height, index === 0 ? 0 : PAGE.headingHeight),
      );
      expect(Math.max(...pageHeights)).toBeLessThanOrEqual(PAGE.pageCapacity);
    }),
  );
});
