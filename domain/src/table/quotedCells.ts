export function countOccurrences(text: string, character: string): number {
  let count = 0;
  for (let index = text.indexOf(character); index !== -1; count++) {
    index = text.indexOf(character, index + 1);
  }
  return count;
}

function isBoundary(character: string | undefined, delimiter: string): boolean {
  return character === undefined || character === delimiter || character === '\n';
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

/** Returns a test of whether the lines of a range have as many delimiters as the line above them. */
function createAlignmentTest(
  text: string,
  delimiter: string,
): (start: number, end: number) => boolean {
  // A line can have many quotation marks, and is counted only once.
  let testedEnd = -1;
  let isAligned = false;
  return (start, end) => {
    if (end < testedEnd) return isAligned;
    const lineEnd = text.indexOf('\n', end);
    testedEnd = lineEnd === -1 ? text.length : lineEnd;
    const previousLineStart = text.lastIndexOf('\n', text.lastIndexOf('\n', start) - 1) + 1;
    const lines = text.slice(previousLineStart, testedEnd).split('\n');
    isAligned =
      lines.length > 1 && new Set(lines.map(line => countOccurrences(line, delimiter))).size === 1;
    return isAligned;
  };
}

/**
 * Rewrites the cells that start with a quotation mark as standard CSV. Spaces around a quoted cell
 * are removed. A ditto mark and a cell such as `"O" ring`, which spreadsheets copy as they are, are
 * quoted. With `keepsUnclosedQuotes`, any other unclosed cell is left for the parser to reject.
 */
export function standardizeQuotedCells(
  text: string,
  delimiter: string,
  keepsUnclosedQuotes: boolean,
): string {
  const parts: string[] = [];
  let copiedLength = 0;
  const replaceRange = (start: number, end: number, replacement: string): void => {
    parts.push(text.slice(copiedLength, start), replacement);
    copiedLength = end;
  };

  const areLinesAligned = createAlignmentTest(text, delimiter);

  /** Recognises other cells, and not one cell's text, between two quotation marks. */
  function enclosesCells(start: number, end: number): boolean {
    const content = text.slice(start + 1, end);
    // Only a clipboard, which uses tabs, leaves a cell such as `" 20 mm` unquoted.
    const isClipboard = delimiter === '\t';
    const spansLines = content.includes('\n');
    if (!content.includes(delimiter) || !(isClipboard || spansLines)) return false;

    const firstCharacter = text[skipSpaces(text, start + 1, 1)];
    const lastCharacter = text[skipSpaces(text, end - 1, -1)];
    const areDittoMarks = isBoundary(firstCharacter, delimiter) && lastCharacter === delimiter;
    if (spansLines && (areDittoMarks || (firstCharacter === '\t' && isClipboard))) return true;
    return (isClipboard || firstCharacter === delimiter) && areLinesAligned(start, end);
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
    if (isUnclosed && keepsUnclosedQuotes) return text.length;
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
