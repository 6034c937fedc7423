import fc from 'fast-check';

import { moveFormula, repeatFormula } from './rowExpansion';

/** The lines take rows 10 to 14. */
const CONTEXT = {
  lineSheetName: 'Order',
  lineRowNumber: 10,
  lineCount: 5,
  sheetName: 'Order',
  location: 'Cell X1',
};

describe('a formula outside the line row', () => {
  it.each([
    ['A9+A11+$B$12', 'A9+A15+$B$16'],
    ['SUM(G10)', 'SUM(G10:G14)'],
    ['SUBTOTAL(109,$G$10)', 'SUBTOTAL(109,$G$10:$G$14)'],
    ['SUMPRODUCT(F10:F10,G9:G11)', 'SUMPRODUCT(F10:F14,G9:G15)'],
    ['SUM(G:G,10:11,G2:G1048576)', 'SUM(G:G,10:15,G2:G1048576)'],
    ["order!A11+'Order'!A11", "order!A15+'Order'!A15"],
  ])('%s becomes %s', (formula, expectedFormula) => {
    expect(moveFormula(formula, CONTEXT)).toBe(expectedFormula);
  });

  it.each([
    '"see ""A11"" and A12"',
    'LOG10(1E11)',
    'Rate_A11+A11B+Größe11',
    "Lists!A11+'Q11 list'!A11:B12+[1]Order!A11",
    'Tab11[[#This Row],[Q11]]',
    'OFFSET(Lists!$A$1,0,0,9)',
  ])('%s is unchanged', formula => {
    expect(moveFormula(formula, CONTEXT)).toBe(formula);
  });

  it.each([
    ['G10*2', 'the formula uses G10'],
    ['SUM(G10*2)', 'the formula uses G10'],
    ['INDIRECT("G11")', 'INDIRECT'],
    ['OFFSET(G9,2,0)', 'OFFSET'],
    ['SUM(Order:Lists!A11)', 'Order:Lists!A11'],
  ])('%s is rejected', (formula, expectedMessage) => {
    expect(() => moveFormula(formula, CONTEXT)).toThrow(`Cell X1: ${expectedMessage}`);
  });

  it('covers the same rows after the move, and every line if it covered the line row', () => {
    const rowNumber = fc.integer({ min: 1, max: 20 });
    const sourceRowNumbers = Array.from({ length: 20 }, (_, index) => index + 1).flatMap(number =>
      Array(number === CONTEXT.lineRowNumber ? CONTEXT.lineCount : 1).fill(number),
    );

    fc.assert(
      fc.property(fc.tuple(rowNumber, rowNumber), rowNumbers => {
        const [first, last] = [Math.min(...rowNumbers), Math.max(...rowNumbers)];

        expect(moveFormula(`A${first}:B${last}`, CONTEXT)).toBe(
          `A${sourceRowNumbers.indexOf(first) + 1}:B${sourceRowNumbers.lastIndexOf(last) + 1}`,
        );
      }),
    );
  });
});

describe('a formula in the line row, on the third line', () => {
  it.each([
    ['F10*$G10', 'F12*$G12'],
    ['N(A9)+1', 'N(A11)+1'],
    ['G10*B$3/G$11', 'G12*B$3/G$15'],
    ['SUM(G$10:G10)', 'SUM(G$10:G12)'],
    ['COUNTIF(B$10:B$10,B10)', 'COUNTIF(B$10:B$14,B12)'],
    ['ROW()-ROW(A$10)', 'ROW()-ROW(A$10)'],
    ['VLOOKUP(B10,Lists!$A$1:$B$50,2,0)', 'VLOOKUP(B12,Lists!$A$1:$B$50,2,0)'],
  ])('%s becomes %s', (formula, expectedFormula) => {
    expect(repeatFormula(formula, 10, 2, CONTEXT)).toBe(expectedFormula);
  });

  it.each(['B3', 'G11', 'Lists!A10'])('%s is rejected as ambiguous', formula => {
    expect(() => repeatFormula(formula, 10, 2, CONTEXT)).toThrow(
      `Cell X1: ${formula} would point to other cells`,
    );
  });
});
