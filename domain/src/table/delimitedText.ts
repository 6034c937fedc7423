import Papa from 'papaparse';

import { assertCellLengths, assertWithinLimit, type TableLimits } from './limits';
import type { Row, Sheet } from './sheet';
import { TableError } from './tableError';
import { getHeaderScore, type HeadingMatcher } from './tables';

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_LINE_COUNT = 100;
const DETECTION_CHARACTER_COUNT = 50_000;

/**
 * Returns the delimiter that reveals the best header row, or else the most frequent one. Papa
 * Parse's own guess reads only ten rows, so title rows and decimal commas mislead it.
 */
function detectDelimiter(
  text: string,
  matchHeading: HeadingMatcher,
): { delimiter: string; score: number } {
  const sample = text.slice(0, DETECTION_CHARACTER_COUNT);
  const lines = sample.replace(/"/g, '').split('\n', DETECTION_LINE_COUNT);
  const candidates = DELIMITERS.map(delimiter => {
    const rows = lines.map(line => line.split(delimiter)).filter(texts => texts.length > 1);
    const score = Math.max(0, ...rows.map(texts => getHeaderScore(texts, matchHeading)));
    return { delimiter, score, rowCount: rows.length };
  });
  candidates.sort(
    (first, second) => second.score - first.score || second.rowCount - first.rowCount,
  );
  return candidates[0] ?? { delimiter: ',', score: 0 };
}

/** Papa Parse recognises a quoted cell only if the quote directly follows the delimiter. */
function trimQuotedCells(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = new RegExp(
    `(^|${boundary})[ \\xa0]*("[^"]*(?:""[^"]*){0,999}")[ \\xa0]*(?=${boundary}|$)`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

/** Parses CSV or TSV text with any line ends. */
export function parseDelimitedText(
  text: string,
  limits: TableLimits,
  matchHeading: HeadingMatcher,
): Sheet {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const { delimiter, score } = detectDelimiter(normalizedText, matchHeading);
  const rows: Row[] = [];
  let rowNumber = 0;
  let cellCount = 0;

  Papa.parse<string[]>(trimQuotedCells(normalizedText, delimiter), {
    delimiter,
    newline: '\n',
    // Text without a known heading is a typed list, whose quotation marks are plain characters.
    fastMode: score === 0 ? true : undefined,
    step: ({ data: texts, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new TableError(
          `Row ${rowNumber} has a cell that starts with a quotation mark (") but does not end with one. Remove the mark, or save the list as .xlsx.`,
        );
      }
      if (texts.every(cellText => cellText.trim() === '')) return;
      cellCount += texts.length;
      assertWithinLimit(limits, 'rowCount', rows.length + 1);
      assertWithinLimit(limits, 'cellCount', cellCount);
      rows.push({ rowNumber, cells: texts.map(cellText => ({ text: cellText.trim() })) });
    },
  });
  const sheet = { name: null, rows };
  assertCellLengths(sheet);
  return sheet;
}
