import { assertWithinLimit, REQUISITION_LIMITS } from '../../table/limits';
import { createTextCell, type Row } from '../../table/sheet';
import { isFormLabel } from '../headerFields';
import { inferDecimalSeparator } from '../quantityCell';
import { listFilledLines, MAX_LINE_LENGTH } from '../textLines';
import type { ClassifiedRows, SourceLine } from '../types';
import { readItemLine } from './itemLine';
import { joinFieldRows, type MessageRow, parseRow, removeLineNumbers } from './messageRows';
import { isNumeric, isWholeField, type Phrase } from './phrases';
import { hasPhrase, hasProductWord, splitItems } from './splitItems';
import { hasKind } from './tokens';

type ItemKind = 'line' | 'possibleLine' | 'other';

interface MessageItem {
  row: MessageRow;
  phrases: Phrase[];
  kind: ItemKind;
  skipReason?: string;
}

/** A mail's header or a signature's contact details, whose numbers are not codes. */
const MAIL_FIELD =
  /^(?:(?:from|sent|to|cc|subject|re|fwd?|e-?mail|address) ?:|(?:tel|phone|mob|mobile|fax|[tmf])[ .:]+[+(]?\d[\d ()-]{7}|\+\d[\d ()-]{8}|on .* wrote:$|dear(?: [^\d ]+){1,3}$|sent from |<.* omitted>)/i;
const EARLIER_MAIL_START = /^(?:-* ?(?:original|forwarded) message|from ?:|on .* wrote:$)/i;
const SIGN_OFF =
  /^(?:(?:thanks|thank you)(?: and| &)? )?(?:(?:best|kind|warm) )?(?:regards|b?rgds|br|sincerely)\b/i;
const ADDRESS = /\b(?:road|rd|street|avenue|ave|boulevard|building)\b/i;
const STRUCK_TEXT = /(?:^|\s)~[^~]+~/;
const EARLIER_MAIL_REASON = 'The row is quoted from an earlier message.';

function classifyItem(row: MessageRow, phrases: Phrase[], isSignature: boolean): ItemKind {
  const code = phrases.find(phrase => phrase.kind === 'code');
  const hasQuantity = hasPhrase(phrases, 'count') || hasPhrase(phrases, 'measure');
  if (row.text.length > MAX_LINE_LENGTH) return 'possibleLine';
  if (MAIL_FIELD.test(row.text) || EARLIER_MAIL_START.test(row.text))
    return hasQuantity ? 'possibleLine' : 'other';
  if (code && hasQuantity) return 'line';

  const hasNumber = phrases.some(isNumeric);
  const hasProduct = hasProductWord(phrases);
  if (isFormLabel(row.text.split('\t')[0] ?? '')) {
    const isNote = /^(?:note|remark|comment)/i.test(row.text);
    return isNote && (code || (hasNumber && hasProduct)) ? 'possibleLine' : 'other';
  }
  // An address has numbers, and a postal code may have six digits.
  if (isSignature && !hasQuantity) {
    const isPostscript =
      hasKind(phrases[0], 'code', 'separator', 'conjunction', 'number') && !ADDRESS.test(row.text);
    return (code && hasNumber) || (isPostscript && (code || hasProduct)) ? 'possibleLine' : 'other';
  }
  if (code)
    return hasKind(code.tokens[0], 'spacedCode') && code !== phrases[0] && !hasNumber
      ? 'possibleLine'
      : 'line';
  if (hasProduct && (hasNumber || row.isListItem)) return 'line';
  const isHeading = row.text.endsWith(':') && !hasPhrase(phrases, 'doubt');
  return hasNumber || (!isHeading && (hasProduct || hasPhrase(phrases, 'doubt')))
    ? 'possibleLine'
    : 'other';
}

function findSkipReason(row: MessageRow, otherListHeading: string): string | undefined {
  if (otherListHeading !== '') return `The row is listed under "${otherListHeading}".`;
  return STRUCK_TEXT.test(row.text) ? 'The row is struck through.' : undefined;
}

/** Items that are struck through, or quoted or forwarded beside newer ones, are only possible lines. */
function classifyItems(rows: MessageRow[]): MessageItem[] {
  const items: MessageItem[] = [];
  let hasLine = false;
  let isSignature = false;
  let isEarlierMail = false;
  let otherListHeading = '';
  for (const row of rows) {
    if (EARLIER_MAIL_START.test(row.text)) {
      isSignature = false;
      isEarlierMail = hasLine;
    }
    isSignature = !row.isChatMessage && (isSignature || SIGN_OFF.test(row.text));
    // `Please cancel:` and `On board:` apply until the next heading.
    if (row.text.endsWith(':')) {
      const isOtherList = row.phrases.some(({ tokens }) =>
        hasKind(tokens[0], 'doubt', 'stockWord'),
      );
      otherListHeading = isOtherList ? row.text : '';
    }
    const skipReason = isEarlierMail ? EARLIER_MAIL_REASON : findSkipReason(row, otherListHeading);
    for (const phrases of splitItems(row.phrases)) {
      const kind = classifyItem(row, phrases, isSignature);
      items.push({
        row,
        phrases,
        kind: kind === 'line' && skipReason ? 'possibleLine' : kind,
        skipReason,
      });
      hasLine ||= kind === 'line';
    }
    assertWithinLimit(REQUISITION_LIMITS, 'rowCount', items.length);
  }

  const isQuoted = (item: MessageItem): boolean => item.row.originalText.startsWith('>');
  if (items.every(item => item.kind !== 'line' || isQuoted(item))) return items;
  return items.map(item =>
    item.kind === 'line' && isQuoted(item)
      ? { ...item, kind: 'possibleLine', skipReason: EARLIER_MAIL_REASON }
      : item,
  );
}

/** In cells with several unnamed number columns, a row's only number may be its stock on board. */
function markUnnamedNumberColumns(rows: MessageRow[]): MessageRow[] {
  const hasSeveralNumbers = ({ phrases }: MessageRow): boolean =>
    phrases.filter((phrase, index) => phrase.kind === 'number' && isWholeField(phrases, index))
      .length > 1;
  const ambiguousRowCount = rows.filter(hasSeveralNumbers).length;
  if (ambiguousRowCount < 2 || ambiguousRowCount * 2 <= rows.length) return rows;
  return rows.map(row => ({
    ...row,
    phrases: row.phrases.map(phrase =>
      phrase.kind === 'number' ? { ...phrase, kind: 'dimension' } : phrase,
    ),
  }));
}

function parseRows(text: string): MessageRow[] {
  const lines = listFilledLines(text);
  assertWithinLimit(REQUISITION_LIMITS, 'rowCount', lines.length);
  return joinFieldRows(lines.map(({ rowNumber, lineText }) => parseRow(rowNumber, lineText)));
}

function createRow({ rowNumber, text }: MessageRow): Row {
  return { rowNumber, cells: text.split(/\t+/).map(createTextCell) };
}

/**
 * Reads a mail, a chat or a list that has no header row. Each row becomes tokens (`tokens.ts`), then
 * phrases (`phrases.ts`), then items (`splitItems.ts`), and each item a line (`itemLine.ts`).
 */
export function readMessage(text: string): ClassifiedRows {
  const rows = markUnnamedNumberColumns(removeLineNumbers(parseRows(text)));
  const decimalSeparator = inferDecimalSeparator(
    rows.flatMap(row => row.phrases.filter(isNumeric)).flatMap(phrase => phrase.tokens),
  );

  const items = classifyItems(rows);
  const readLines = (kind: ItemKind): SourceLine[] =>
    items
      .filter(item => item.kind === kind)
      .map(({ row, phrases, skipReason }) => ({
        ...readItemLine(row, phrases, decimalSeparator),
        skipReason,
      }));
  // A note that may be an item is also the requisition's note.
  const itemRows = new Set(
    items
      .filter(
        ({ kind, row }) => kind === 'line' || (kind === 'possibleLine' && !isFormLabel(row.text)),
      )
      .map(item => item.row),
  );
  const lines = readLines('line');
  const possibleLines = readLines('possibleLine');
  // A list of only names, such as `wire brush`, is a list whose lines lack their quantities.
  const isNameList =
    lines.length === 0 &&
    possibleLines.length > 1 &&
    possibleLines.every(line => line.quantity === null);
  const skippedLines = isNameList ? [] : possibleLines;
  return {
    sheetName: null,
    lines: isNameList ? possibleLines : lines,
    skippedRows: skippedLines.map(line => ({
      sheetName: null,
      rowNumber: line.rowNumber,
      text: line.originalCells.join(''),
      line,
    })),
    otherRows: rows.filter(row => row.text !== '' && !itemRows.has(row)).map(createRow),
    warnings: [],
  };
}
