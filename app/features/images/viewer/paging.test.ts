import { getDraggedPosition, getSwipedIndex } from './paging';

const PAGE_COUNT = 3;

describe('getSwipedIndex', () => {
  it.each([
    ['advances after a swipe to the left', 1, -0.5, 2],
    ['goes back after a swipe to the right', 1, 0.5, 0],
    ['stays after a short drag', 1, -0.1, 1],
    ['advances one page after a long swipe', 0, -2.5, 1],
    ['stops at the first page', 0, 0.9, 0],
    ['stops at the last page', 2, -0.9, 2],
  ])('%s', (_behaviour, pageIndex, dragFraction, expectedIndex) => {
    expect(getSwipedIndex(pageIndex, dragFraction, PAGE_COUNT)).toBe(expectedIndex);
  });
});

describe('getDraggedPosition', () => {
  it('returns a fractional page index during a drag', () => {
    expect(getDraggedPosition(1, -0.4, PAGE_COUNT)).toBeCloseTo(1.4);
  });

  it('damps a drag past the first page', () => {
    expect(getDraggedPosition(0, 0.4, PAGE_COUNT)).toBeCloseTo(-0.1);
  });
});
