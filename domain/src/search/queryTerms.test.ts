import fc from 'fast-check';

import { getDocumentTerms } from './documentTerms';
import { MAX_QUERY_LENGTH } from './limits';
import { getQueryReadings, matchesTerm } from './queryTerms';

function isMatch(query: string, text: string) {
  const documentTerms = getDocumentTerms(text);
  return getQueryReadings(query).some(terms =>
    terms.every(term => documentTerms.some(documentTerm => matchesTerm(documentTerm, term))),
  );
}

function listUnmatchedPrefixes(query: string, text: string) {
  return Array.from(query, (_, index) => query.slice(0, index + 1)).filter(
    prefix => !isMatch(prefix, text),
  );
}

const EQUIVALENT_SPELLINGS = [
  ['10mm', '10 mm'],
  ['10mm', '１０ＭＭ'],
  ['10mm', '10 millimetres'],
  ['M10x50', 'M10 x 50'],
  ['M10x50', 'm10×50'],
  ['M10x50', 'M10*50'],
  ['32MMX400MM', '32 mm x 400 mm'],
  ['150x150mm', '150X150)mm'],
  ['1/2"', '1/2 inch'],
  ['1/2"', '½"'],
  ['1/2"', '1/2”'],
  ['1/2"', '1/2″'],
  ['1/2"', "1/2''"],
  ['1-1/2"', '1 1/2"'],
  ['1-1/2"', '1½ in'],
  ['2-3/16"', '2 3/16 inches'],
  ['1.5mm', '1,5mm'],
  ['220V', '220 v'],
  ['18 LTR', '18 litres'],
  ['A4', 'A-4'],
  ['creme brulee', 'Crème Brûlée'],
];

describe('equivalent spellings', () => {
  it.each(EQUIVALENT_SPELLINGS)('reads %s and %s alike', (first, second) => {
    expect(getQueryReadings(second)).toEqual(getQueryReadings(first));
  });

  it.each(EQUIVALENT_SPELLINGS)('keeps matching %s while %s is typed', (text, query) => {
    expect(listUnmatchedPrefixes(`part ${query}`, `Part, steel, ${text}`)).toEqual([]);
  });

  it.each(EQUIVALENT_SPELLINGS)('keeps matching while %s is typed for %s', (query, text) => {
    expect(listUnmatchedPrefixes(`part ${query}`, `Part, steel, ${text}`)).toEqual([]);
  });
});

describe('sizes', () => {
  it.each([
    ['1/2', 'Hook No.1, 2 ton'],
    ['1/2"', 'Elbow 1-1/2"'],
    ['1/2"', 'Elbow 1 1/2"'],
    ['2"', 'Elbow 1/2"'],
    ['10mm', 'Pipe 100mm'],
    ['10 mm', 'Pipe 100 mm, 10 bar'],
    ['5mm', 'Wire 1.5mm'],
    ['5mm', 'Wire 1,5mm'],
    ['1mm', 'Rule 1,000mm'],
    ['10mm', 'Bolt M10x100mm'],
    ['M10x50', 'Bolt M50x10'],
    ['M10x50', 'Bolt M10x150'],
  ])('does not match %s to "%s"', (query, text) => {
    expect(isMatch(query, text)).toBe(false);
  });

  it.each([
    ['19mm', 'Spanner 19x22mm'],
    ['220v', 'Fan 110/220V'],
    ['pn16', 'Valve PN10/16'],
    ['1/2"', 'Pipe SCH 40 1/2"'],
    ['1/2"', 'Valve No.2 1/2"'],
    ['pn16 1/2"', 'Valve 1/2", PN16'],
    ['pt3/8', 'Connector 6MMXPT3/8'],
    ['4mm', 'Drill 4.0mm'],
    ['.5mm', 'Lead 0.5mm'],
    ['1000mm', 'Rule 1,000mm'],
    ['10 m', 'Hose 10 MTR'],
    ['m10 a4', 'Nut A4, M10'],
    ['m10 w/nut', 'Bolt W/NUT M10'],
    ['2xl', 'Parka 2XL'],
  ])('matches %s to "%s"', (query, text) => {
    expect(isMatch(query, text)).toBe(true);
  });

  it('keeps matching while any generated name is typed', () => {
    const number = fc.oneof(
      fc.integer({ min: 1, max: 1200 }).map(String),
      fc.constantFrom('0.5', '1,5', '4.0', '2.50', '1/2', '5/16', '1-1/4', '2 3/32', '110/220'),
    );
    const unit = fc.constantFrom(
      '',
      'mm',
      ' mm',
      '"',
      ' inch',
      'MTR',
      ' m',
      'V',
      ' W',
      'KGF',
      ' way',
    );
    const size = fc
      .tuple(
        fc.constantFrom('', 'M', 'PN', 'No.', 'E-', 'SUS'),
        fc.array(fc.tuple(number, unit), { minLength: 1, maxLength: 3 }),
        fc.constantFrom('x', ' x ', '×', '*', ' X'),
      )
      .map(([label, parts, sign]) => label + parts.map(part => part.join('')).join(sign));
    const word = fc.constantFrom('male', 'galv', 'w/nut', 'inlet', 'box', 'barrel');
    const parts = fc.array(fc.oneof(size, word), { maxLength: 4 });

    fc.assert(
      fc.property(parts, fc.constantFrom(' ', ', '), (nameParts, separator) => {
        const name = ['Part', ...nameParts].join(separator);

        expect(listUnmatchedPrefixes(name, name)).toEqual([]);
      }),
    );
  });
});

it('has no reading for punctuation alone', () => {
  expect(getQueryReadings(' "*-( ')).toEqual([]);
});

it('ignores text past the length limit', () => {
  expect(getQueryReadings(`${'rope'.padEnd(MAX_QUERY_LENGTH)}wire`)).toEqual([['rope']]);
});
