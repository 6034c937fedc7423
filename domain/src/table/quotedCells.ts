import { assertWithinLimit, type TableLimits } from './limits';

export interface TextLayout {
  delimiter: string;
  columnCount: number;
  hasKnownHeader: boolean;
}

export function countOccurrences(text: string, character: string): number {
  let count = 0;
  for (let index = text.indexOf(character); index !== -1; count++) {
    index = text.indexOf(character, index + 1);
  }
  return count;
}

function isBoundary(character: string | undefined, delimiter: string): boolean {
  return character === undefined || character === delimiter || '\r\n'.includes(character);
}

/** Returns the first index from `start` in `direction` whose character is not a space. */
function skipSpaces(text: string, start: number, direction: 1 | -1): number {
  let index = start;
  while (text[index] === ' ' || text[index] === '\xa0') index += direction;
  return index;
}

function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  return index;
}

/** Returns a test of whether each line of a range has one cell for every column. */
function createAlignmentTest(
  text: string,
  { delimiter, columnCount }: TextLayout,
): (start: number, end: number) => boolean {
  // A line can have many quotation marks, and is counted only once.
  let testedEnd = -1;
  let isAligned = false;
  return (start, end) => {
    if (end < testedEnd) return isAligned;
    const lineEnd = text.indexOf('\n', end);
    testedEnd = lineEnd === -1 ? text.length : lineEnd;
    const lines = text.slice(text.lastIndexOf('\n', start) + 1, testedEnd).split('\n');
    isAligned = lines.every(line => countOccurrences(line, delimiter) + 1 === columnCount);
    return isAligned;
  };
}

/**
 * Rewrites the cells that start with a quotation mark as standard CSV. Spaces around a quoted cell
 * are removed. A ditto mark and a cell such as `"O" ring`, which spreadsheets copy as they are, are
 * quoted. In a CSV table, any other unclosed cell is left for the parser to reject.
 */
export function standardizeQuotedCells(
  text: string,
  layout: TextLayout,
  limits: TableLimits,
): string {
  const { delimiter } = layout;
  // In copied cells and in a typed list, an unclosed quotation mark is a plain character.
  const isCsvTable = layout.hasKnownHeader && delimiter !== '\t';
  const parts: string[] = [];
  let copiedLength = 0;
  const replaceRange = (start: number, end: number, replacement: string): void => {
    parts.push(text.slice(copiedLength, start), replacement);
    copiedLength = end;
    assertWithinLimit(limits, 'cellCount', parts.length / 2);
  };

  const areLinesAligned = createAlignmentTest(text, layout);

  /** Recognises other cells, and not one cell's text, between two quotation marks. */
  function enclosesCells(start: number, end: number): boolean {
    const content = text.slice(start + 1, end);
    const spansLines = content.includes('\n');
    const firstCharacter = text[skipSpaces(text, start + 1, 1)];
    const endsWithDitto = text[skipSpaces(text, end - 1, -1)] === delimiter;
    if (spansLines && isBoundary(firstCharacter, delimiter) && endsWithDitto) return true;
    if (delimiter !== '\t') {
      return spansLines && firstCharacter === delimiter && areLinesAligned(start, end);
    }

    // A clipboard also leaves a cell such as `" 20 mm` unquoted, and can lose its last tabs.
    if (spansLines && firstCharacter === delimiter) return true;
    return /^\s/.test(content) && /[\t\n]/.test(content) && areLinesAligned(start, end);
  }

  /** Returns the index at which the search for the next quotation mark continues. */
  function standardizeCell(cellStart: number, quoteIndex: number): number {
    const closingIndex = findClosingQuote(text, quoteIndex);
    const quotedEnd = skipSpaces(text, closingIndex + 1, 1);
    const isClosed = closingIndex !== -1 && isBoundary(text[quotedEnd], delimiter);
    if (isClosed && !enclosesCells(quoteIndex, closingIndex)) {
      if (cellStart < quoteIndex || quotedEnd > closingIndex + 1) {
        replaceRange(cellStart, quotedEnd, text.slice(quoteIndex, closingIndex + 1));
      }
      return quotedEnd;
    }

    let cellEnd = quoteIndex;
    while (!isBoundary(text[cellEnd], delimiter)) cellEnd += 1;
    const cellText = text.slice(quoteIndex, cellEnd);
    const isUnclosed = cellText.trim() !== '"' && !cellText.includes('"', 1);
    if (isUnclosed && isCsvTable) return text.length;
    replaceRange(cellStart, cellEnd, `"${cellText.replace(/"/g, '""')}"`);
    return cellEnd;
  }

  for (let index = text.indexOf('"'); index !== -1;) {
    const previousIndex = skipSpaces(text, index - 1, -1);
    const isCellStart = isBoundary(text[previousIndex], delimiter);
    index = text.indexOf('"', isCellStart ? standardizeCell(previousIndex + 1, index) : index + 1);
  }
  return parts.join('') + text.slice(copiedLength);
}
