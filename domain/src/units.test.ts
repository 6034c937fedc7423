import fc from 'fast-check';

import { areUnitsEqual, isKnownUnit, isWholeCountUnit, normalizeUnit } from './units';

it.each(['PCS', 'SET', 'PR', 'PRS', 'BOX', 'CAN', 'C/L', 'SHT', 'pc(s)', 'Rolls.'])(
  'requires whole numbers of %s',
  unit => {
    expect(isWholeCountUnit(unit)).toBe(true);
  },
);

it.each(['KG', 'KGS', 'TON', 'MTR', 'LTR', 'm²', 'FATHOM', ''])('allows decimals of %j', unit => {
  expect(isWholeCountUnit(unit)).toBe(false);
});

it.each([
  ['PRS', 'pair'],
  ['KGS', 'kg'],
  ['C/L', 'coil'],
  ['PCS', 'ＰＣ'],
  ['FATHOM', 'fathom'],
])('treats %s and %s as one unit', (firstUnit, secondUnit) => {
  expect(areUnitsEqual(firstUnit, secondUnit)).toBe(true);
});

it.each([
  ['PCS', 'SET'],
  ['PCS', 'PRS'],
  ['KG', 'GRM'],
  ['BOX', 'CTN'],
  ['PCS', ''],
])('tells %s from %j', (firstUnit, secondUnit) => {
  expect(areUnitsEqual(firstUnit, secondUnit)).toBe(false);
});

it('does not know MT, which is used for both metres and tonnes', () => {
  expect(isKnownUnit('MT')).toBe(false);
});

it('normalises a spelling without changing the unit', () => {
  fc.assert(
    fc.property(fc.string(), unit => {
      expect(areUnitsEqual(normalizeUnit(` ${unit.toLowerCase()}.`), unit)).toBe(true);
    }),
  );
});
