import fc from 'fast-check';
import Papa from 'papaparse';

import { parseDelimitedText } from './delimitedText';
import { matchHeading } from './headings';
import { REQUISITION_LIMITS } from './limits';

const HEADINGS = ['Description', 'IMPA', 'Size', 'Unit', 'Remark'];

function parseTexts(text, limits = REQUISITION_LIMITS) {
  return parseDelimitedText(text, limits, matchHeading).rows.map(row =>
    row.cells.map(cell => cell.text),
  );
}

function createRowsArbitrary(text) {
  const row = fc.tuple(text, fc.constant('230410'), text, text, text);
  return fc.array(row, { maxLength: 5 }).map(rows => [HEADINGS, ...rows]);
}

it('keeps every cell that a spreadsheet copies with its quotation marks unescaped', () => {
  const text = fc.constantFrom('"', '" 20 mm', 'Pipe 1/2"', '"O" ring', 'Rope', 'PCS', '');

  fc.assert(
    fc.property(createRowsArbitrary(text), rows => {
      expect(parseTexts(rows.map(row => row.join('\t')).join('\n'))).toEqual(rows);
    }),
    { numRuns: 500 },
  );
});

it('keeps every cell of a standard CSV file', () => {
  const text = fc.constantFrom(
    '"',
    ',',
    ', blue',
    '\nRope, blue',
    'Rope,\nblue,',
    'a\tb',
    '1/2"',
    '',
  );

  fc.assert(
    fc.property(createRowsArbitrary(text), fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
      const expectedRows = rows.map(row => row.map(cellText => cellText.trim()));

      expect(parseTexts(Papa.unparse(rows, { delimiter }))).toEqual(expectedRows);
    }),
    { numRuns: 500 },
  );
});

it('keeps the rows between ditto marks in a typed CSV file', () => {
  expect(parseTexts('IMPA,Name,Qty\n230410,",4\n230411, " ,6')).toHaveLength(3);
});

it('prefers semicolons to decimal commas without a header row', () => {
  expect(parseTexts('Onions;2,5\nLeeks;1,5')[0]).toEqual(['Onions', '2,5']);
});

it('does not count the empty cells at the end of a row', () => {
  const limits = { ...REQUISITION_LIMITS, cellCount: 2 };

  expect(parseTexts(`IMPA,Qty${','.repeat(16_382)}`, limits)).toHaveLength(1);
});
