import Papa from 'papaparse';

import { getHeaderScore } from './findTables';
import type { HeadingMatcher } from './headings';
import { assertCellLengths, assertWithinLimit, type TableLimits } from './limits';
import { createTextCell, type Row, type Sheet } from './sheet';
import { TableError } from './tableError';

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_LINE_COUNT = 100;
const DETECTION_CHARACTER_COUNT = 50_000;

/**
 * Returns the delimiter that reveals the best header row, or else the most frequent one. Papa
 * Parse's own detection reads only ten rows, so title rows and decimal commas mislead it.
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

/** Quotes a cell such as `"O" ring`, which Excel copies unquoted and Papa Parse would reject. */
function quotePartlyQuotedCells(text: string, delimiter: string): string {
  const boundaries = `${delimiter}\\n`;
  const partlyQuotedCell = new RegExp(
    `(^|[${boundaries}])("[^"${boundaries}]+"[^"${boundaries}][^${boundaries}]*)`,
    'g',
  );
  return text.replace(
    partlyQuotedCell,
    (_, boundary: string, cellText: string) => `${boundary}"${cellText.replace(/"/g, '""')}"`,
  );
}

function countLines(text: string): number {
  let lineCount = 1;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    lineCount += 1;
  }
  return lineCount;
}

/** Calls `onRow` for each row that is not empty, and throws at the first one past `limits`. */
function scanRows(
  text: string,
  format: Pick<Papa.ParseConfig, 'delimiter' | 'quoteChar'>,
  limits: TableLimits,
  onRow?: (texts: string[], rowNumber: number) => void,
): void {
  let rowNumber = 0;
  let rowCount = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    ...format,
    newline: '\n',
    // Fast mode would split the whole text into lines before the first step.
    fastMode: false,
    step: ({ data: texts, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new TableError(
          `Row ${rowNumber} has a cell that starts with a quotation mark (") but does not end with one. Remove the mark, or save the list as .xlsx.`,
        );
      }
      if (texts.every(cellText => cellText.trim() === '')) return;
      rowCount += 1;
      cellCount += texts.length;
      assertWithinLimit(limits, 'rowCount', rowCount);
      assertWithinLimit(limits, 'cellCount', cellCount);
      onRow?.(texts, rowNumber);
    },
  });
}

/** Parses CSV or TSV text with any line ends. */
export function parseDelimitedText(
  text: string,
  limits: TableLimits,
  matchHeading: HeadingMatcher,
): Sheet {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const { delimiter, score } = detectDelimiter(normalizedText, matchHeading);
  // Text without a known heading is a typed list, whose quotation marks are plain characters.
  const format = { delimiter, quoteChar: score === 0 ? '\0' : '"' };
  const standardText =
    score === 0
      ? normalizedText
      : quotePartlyQuotedCells(trimQuotedCells(normalizedText, delimiter), delimiter);

  // A scan that keeps nothing rejects an oversized list before its rows take memory.
  if (countLines(standardText) > limits.rowCount) scanRows(standardText, format, limits);

  const rows: Row[] = [];
  scanRows(standardText, format, limits, (texts, rowNumber) => {
    rows.push({ rowNumber, cells: texts.map(createTextCell) });
  });
  const sheet = { name: null, rows };
  assertCellLengths(sheet);
  return sheet;
}
