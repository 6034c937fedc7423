import { listBearings, listSizePairs, listSteps } from './sizeLists';

it('lists decimal steps without rounding errors', () => {
  expect(listSteps('# mm', 1, 1.3, 0.1)).toEqual(['1 mm', '1.1 mm', '1.2 mm', '1.3 mm']);
});

it('omits size pairs outside the ratio limits', () => {
  expect(listSizePairs('M# x #', '6 20', '12 40 160', [2, 8])).toEqual([
    'M6 x 12',
    'M6 x 40',
    'M20 x 40',
    'M20 x 160',
  ]);
});

it('derives the bore of a bearing from its bore code', () => {
  expect(listBearings('62', 25)).toEqual(['6204 (20 mm bore)', '6205 (25 mm bore)']);
});
