/** Control characters other than the line feed, and code points that XML cannot hold. */
const UNPRINTABLE_CHARACTER = /(?!\n)[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** The width of a CJK character or an emoji. */
const MAX_CHARACTER_WIDTH = 2.2;

/** Returns `text` as a cell can hold it: line breaks are line feeds, control characters are spaces. */
export function normalizeCellText(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE_CHARACTER, ' ')
    .trim();
}

/** Excel reads `_x0041_` as "A" unless its first underscore is escaped, which exceljs does not do. */
export function escapeCellText(text: string): string {
  return text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
}

/** Returns an upper estimate of a character's width in Arial 10, in column width units. */
function getCharacterWidth(character: string): number {
  if (character >= '\u1100') return MAX_CHARACTER_WIDTH;
  if (" .,:;'!|()/-fijlrtI".includes(character)) return 0.65;
  if ('MWmw@%'.includes(character)) return 1.9;
  const isCapitalOrNonAscii = (character >= 'A' && character <= 'Z') || character > '~';
  return isCapitalOrNonAscii ? 1.35 : 1.1;
}

function countParagraphLines(paragraph: string, columnWidth: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of paragraph.split(' ')) {
    const characterWidths = Array.from(word, getCharacterWidth);
    const wordWidth = characterWidths.reduce((sum, width) => sum + width, 0);
    if (lineWidth > 0 && lineWidth + wordWidth > columnWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    for (const width of characterWidths) {
      if (lineWidth + width > columnWidth) {
        lineCount += 1;
        lineWidth = 0;
      }
      lineWidth += width;
    }
    lineWidth += getCharacterWidth(' ');
  }
  return lineCount;
}

/** Returns an upper estimate of the lines that `text` takes when wrapped at `columnWidth`. */
export function countWrappedLines(text: string, columnWidth: number): number {
  if (text.length * MAX_CHARACTER_WIDTH <= columnWidth && !text.includes('\n')) return 1;
  return text
    .split('\n')
    .reduce((lineCount, paragraph) => lineCount + countParagraphLines(paragraph, columnWidth), 0);
}
