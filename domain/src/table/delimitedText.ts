import Papa from 'papaparse';

import { getHeaderScore, POSSIBLE_HEADER_SCORE } from './findTables';
import type { HeadingMatcher } from './headings';
import { assertCellLengths, assertWithinLimit, type TableLimits } from './limits';
import { countOccurrences, standardizeQuotedCells, type TextLayout } from './quotedCells';
import { type Cell, createTextCell, type Row, type Sheet } from './sheet';
import { TableError } from './tableError';

/** The earlier wins a tie, because it is rarer within cells. */
const DELIMITERS = ['\t', ';', '|', ','];
const DETECTION_LINE_COUNT = 100;
const DETECTION_CHARACTER_COUNT = 50_000;
/** A sheet that is formatted to its end is saved with an empty line for each of Excel's rows. */
const MAX_EMPTY_ROW_COUNT = 1_048_576;
/** Empty cells at the end of a row show whether it fits its header. Later ones are only formatting. */
const MAX_PADDED_ROW_LENGTH = 100;

/** Returns the largest number of lines that `delimiter` splits into equally many cells. */
function countRegularLines(lines: string[], delimiter: string): number {
  const counts = lines.map(line => countOccurrences(line, delimiter)).filter(count => count > 0);
  return Math.max(0, ...counts.map(count => counts.filter(other => other === count).length));
}

/**
 * Returns the delimiter that reveals the best header row, or else the most regular one. Papa
 * Parse's own detection reads only ten rows, so title rows and decimal commas mislead it.
 */
function detectDelimiter(text: string, matchHeading: HeadingMatcher): TextLayout {
  const sample = text.slice(0, DETECTION_CHARACTER_COUNT);
  const lines = sample.replace(/"/g, '').split('\n', DETECTION_LINE_COUNT);
  const unquotedLines = sample.replace(/"[^"\n\t]*"/g, '').split('\n', DETECTION_LINE_COUNT);
  const candidates = DELIMITERS.map(delimiter => {
    const rows = lines.map(line => line.split(delimiter)).filter(texts => texts.length > 1);
    const scores = rows.map(texts => getHeaderScore(texts, matchHeading));
    const score = Math.max(0, ...scores.filter(value => value >= POSSIBLE_HEADER_SCORE));
    const headerRow = score > 0 ? rows[scores.indexOf(score)] : undefined;
    const columnCount = headerRow?.length ?? Math.max(0, ...rows.map(texts => texts.length));
    return {
      delimiter,
      columnCount,
      hasKnownHeader: score > 0,
      score,
      lineCount: countRegularLines(unquotedLines, delimiter),
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.score - best.score || candidate.lineCount - best.lineCount) > 0 ? candidate : best,
  );
}

/** Shares the cells that repeat those above them, as units and image names do, to save memory. */
function createCells(texts: string[], cellsAbove: Cell[] = []): Cell[] {
  return texts.map((text, index) => {
    const cellAbove = cellsAbove[index];
    return cellAbove?.text === text ? cellAbove : createTextCell(text);
  });
}

/** Parses CSV or TSV text with any line ends. */
export function parseDelimitedText(
  text: string,
  limits: TableLimits,
  matchHeading: HeadingMatcher,
): Sheet & { delimiter: string } {
  // Replacing CRLF here would copy a large text. `createTextCell` removes its CR.
  const normalizedText = text.replace(/\r(?!\n)/g, '\n');
  const layout = detectDelimiter(normalizedText, matchHeading);
  const { delimiter } = layout;

  const rows: Row[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse<string[]>(standardizeQuotedCells(normalizedText, layout, limits), {
    delimiter,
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
      if (rowNumber - rows.length > MAX_EMPTY_ROW_COUNT) {
        assertWithinLimit(limits, 'rowCount', rowNumber);
      }
      let filledLength = texts.length;
      while (filledLength > 0 && texts[filledLength - 1]?.trim() === '') filledLength -= 1;
      if (filledLength === 0) return;

      cellCount += filledLength;
      assertWithinLimit(limits, 'rowCount', rows.length + 1);
      assertWithinLimit(limits, 'cellCount', cellCount);
      const keptTexts = texts.slice(0, Math.max(filledLength, MAX_PADDED_ROW_LENGTH));
      rows.push({ rowNumber, cells: createCells(keptTexts, rows[rows.length - 1]?.cells) });
    },
  });
  const sheet = { name: null, rows, delimiter };
  assertCellLengths(sheet);
  return sheet;
}
