import { EMPTY_LINE_DETAILS } from '../requisition/lines';
import { readCodeCell } from '../table/codeCell';
import { listFilledTexts, type Row, type Sheet } from '../table/sheet';
import { TableError } from '../table/tableError';
import { isFormLabel } from './headerFields';
import { inferDecimalSeparator, readQuantityCell } from './quantityCell';
import { MAX_LINE_LENGTH } from './textLines';
import { splitTypedLine, type TypedLine } from './typedLine';
import type { ClassifiedRows, SourceLine } from './types';

export const HEADER_ROW_HINT =
  'Head the columns "IMPA Code", "Description", "Unit" and "Quantity".';

/** A mail's header or a signature's contact details, whose numbers are not codes. */
const MAIL_LINE =
  /^(?:(?:from|sent|to|cc|subject|re|fwd?|e-?mail|address) ?:|(?:tel|phone|mob|mobile|fax|[tmf])[ .:]+[+(]?\d[\d ()-]{7}|\+\d[\d ()-]{8}|on .* wrote:$)/i;

/** The number in `wire brush 12` may be a size, so the line is an item without a quantity. */
const TRAILING_NUMBER = /[a-z].* [x×]?\d{1,4}$/i;

function splitRow(row: Row): TypedLine | null {
  const texts = listFilledTexts(row);
  const lineText = texts.join('\t');
  if (lineText.length > MAX_LINE_LENGTH || isFormLabel(texts[0] ?? '')) return null;
  if (MAIL_LINE.test(lineText)) return null;
  const line = splitTypedLine(lineText);
  const isItem =
    line.description !== '' &&
    (line.isListItem || line.quantityTexts.length > 0 || TRAILING_NUMBER.test(line.description));
  return line.codeText !== '' || isItem ? line : null;
}

/** Consecutive first numbers are line numbers if they run 1, 2, 3, or if another number follows. */
function hasLineNumbers(lines: TypedLine[]): boolean {
  const firstNumber = lines[0]?.leadingNumber ?? NaN;
  const areConsecutive = lines.every(
    ({ leadingNumber, quantityTexts }, index) =>
      leadingNumber === firstNumber + index && quantityTexts[0] === String(leadingNumber),
  );
  if (lines.length < 2 || !areConsecutive) return false;
  return (
    (firstNumber === 1 && lines.length > 2) || lines.some(line => line.quantityTexts.length > 1)
  );
}

/** In a table with several unnamed number columns, a row's only number may be its stock on board. */
function assertOneNumberColumn(lines: TypedLine[]): void {
  const ambiguousLineCount = lines.filter(line => line.quantityTexts.length > 1).length;
  if (ambiguousLineCount < 2 || ambiguousLineCount * 2 <= lines.length) return;
  throw new TableError(
    `The lines have several numbers, and no header row says which is the quantity. ${HEADER_ROW_HINT}`,
  );
}

/** Reads a list that has no header row, with one item in each row. */
export function readTypedLines(sheet: Sheet): ClassifiedRows {
  const typedLines: (TypedLine & { rowNumber: number; text: string })[] = [];
  const otherRows: Row[] = [];
  for (const row of sheet.rows) {
    const typedLine = splitRow(row);
    const text = listFilledTexts(row).join(' ');
    if (typedLine) typedLines.push({ ...typedLine, rowNumber: row.rowNumber, text });
    else otherRows.push(row);
  }
  if (hasLineNumbers(typedLines)) typedLines.forEach(line => line.quantityTexts.shift());
  assertOneNumberColumn(typedLines);

  const decimalSeparator = inferDecimalSeparator(
    typedLines.flatMap(line => line.quantityTexts.map(text => ({ text }))),
  );
  const lines = typedLines.map(
    ({ rowNumber, text, codeText, description, quantityTexts, unit, remark }): SourceLine => {
      const quantityText = quantityTexts.join(' / ');
      return {
        sheetName: sheet.name,
        rowNumber,
        originalCells: [text],
        codeText,
        ...readCodeCell(codeText),
        description,
        quantityText,
        ...(quantityTexts.length > 1
          ? { quantity: null, quantityError: 'severalNumbers', unit }
          : readQuantityCell({ text: quantityText }, unit, decimalSeparator)),
        ...EMPTY_LINE_DETAILS,
        remark,
      };
    },
  );
  return { sheetName: sheet.name, lines, otherRows, warnings: [] };
}
