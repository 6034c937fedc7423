import { assertWithinLimit, REQUISITION_LIMITS } from '../table/limits';
import { createTextCell, listFilledTexts, type Row } from '../table/sheet';
import { listFilledLines, MAX_LINE_LENGTH } from './textLines';
import { listCodeIndexes } from './typedCode';
import { splitTypedLine } from './typedLine';

const QUOTE_MARKER = /^[>\s\u200e]+/;
/** `[07/01/27, 10:15] Bosun: ` and `07/01/2027, 10:15 - Bosun: `. */
const CHAT_PREFIX =
  /^(?:\[[^\]]{0,15}\d[:.]\d\d[^\]]{0,20}\]|[\d./-]{6,10},? \d\d?[:.]\d\d[^-]{0,7} -) [^:]{1,40}: /;
const REQUEST_PREFIX = /^(?:(?:please|pls|kindly|we) )?(?:order|supply|send|add|need):? (?=\d)/i;
const ITEM_SEPARATOR = /[,;](?!\d{1,3}\b)| (?:and|[&+/]) /i;
const FIELD_LABEL =
  /^(impa(?: code| no)?|code|description|item|qty|quantity|unit|rob)\.? ?[:=]\s*/i;
/** The labels that `splitTypedLine` would otherwise leave in the description. */
const REDUNDANT_LABEL = /^(?:code|description|item|unit)\.? ?[:=]\s*/i;

/** Splits `190210 x 24, 230410 x 6` so that each part has one code. */
function splitItems(text: string): string[] {
  if (text.length > MAX_LINE_LENGTH || text.includes('\t')) return [text];
  const codeIndexes = listCodeIndexes(text);
  if (codeIndexes.length < 2) return [text];
  const parts = text.split(ITEM_SEPARATOR).filter(part => part.trim() !== '');
  if (parts.every(part => listCodeIndexes(part).length === 1)) return parts;
  return codeIndexes.map((start, index) =>
    text.slice(index === 0 ? 0 : start, codeIndexes[index + 1]),
  );
}

function getFieldLabel(text: string): string | undefined {
  return FIELD_LABEL.exec(text)?.[1]?.toLowerCase();
}

/** Returns whether `row`, such as `Qty: 24`, adds a field that the item in `itemRow` lacks. */
function isFieldOfItem(row: Row, itemRow: Row): boolean {
  const text = listFilledTexts(row).join('\t');
  const label = getFieldLabel(text);
  const itemTexts = listFilledTexts(itemRow);
  if (!label || text.length + itemTexts.join('\t').length > MAX_LINE_LENGTH) return false;

  const itemLabels = itemTexts.flatMap(itemText => getFieldLabel(itemText) ?? []);
  const item = splitTypedLine(itemTexts.join('\t'));
  const field = splitTypedLine(text.replace(REDUNDANT_LABEL, ''));
  const isItem = item.isListItem || item.codeText !== '' || itemLabels.length > 0;
  const hasOnlyCode = field.description === '' && field.quantityTexts.length === 0;
  const startsItem = field.codeText !== '' && (item.codeText !== '' || !hasOnlyCode);
  return isItem && !startsItem && !itemLabels.includes(label);
}

function joinFieldRows(rows: Row[]): Row[] {
  const joinedRows: Row[] = [];
  rows.forEach((row, index) => {
    const itemRow = joinedRows[joinedRows.length - 1];
    const isAdjacent = rows[index - 1]?.rowNumber === row.rowNumber - 1;
    if (itemRow && isAdjacent && isFieldOfItem(row, itemRow)) itemRow.cells.push(...row.cells);
    else joinedRows.push({ ...row, cells: [...row.cells] });
  });
  return joinedRows.map(row => ({
    ...row,
    cells: row.cells.map(cell => ({ text: cell.text.replace(REDUNDANT_LABEL, '') })),
  }));
}

/**
 * Splits a mail or chat message into rows of at most one item each. Cells end only at tabs, because
 * a typed list mixes its separators and has decimal commas.
 */
export function splitMessageRows(text: string): Row[] {
  const rows: Row[] = [];
  for (const { rowNumber, lineText } of listFilledLines(text)) {
    const bodyText = lineText
      .replace(QUOTE_MARKER, '')
      .replace(CHAT_PREFIX, '')
      .replace(REQUEST_PREFIX, '');
    if (bodyText === '') continue;
    for (const itemText of splitItems(bodyText)) {
      rows.push({ rowNumber, cells: itemText.split(/\t+/).map(createTextCell) });
    }
    assertWithinLimit(REQUISITION_LIMITS, 'rowCount', rows.length);
  }
  return joinFieldRows(rows);
}
