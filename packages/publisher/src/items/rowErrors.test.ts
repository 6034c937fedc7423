import { formatRowRanges } from './rowErrors';

function createRows(sheetName, rowNumbers) {
  return rowNumbers.map(rowNumber => ({ sheetName, rowNumber }));
}

it.each([
  ['Row 7', createRows(null, [7])],
  ['Rows 2-4, 9', createRows(null, [2, 3, 4, 9])],
  [
    'Sheet "Deck", rows 2-3; Sheet "Engine", row 4',
    [...createRows('Deck', [2, 3]), ...createRows('Engine', [4])],
  ],
])('formats rows as %s', (expectedText, rows) => {
  expect(formatRowRanges(rows)).toBe(expectedText);
});
