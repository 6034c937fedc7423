import { INVISIBLE_CHARACTER } from '../../codes';
import { normalizeDigits } from '../../quantities';
import { MAX_LINE_LENGTH } from '../textLines';
import { isNumeric, parsePhrases, type Phrase } from './phrases';
import { hasPhrase, hasProductWord } from './splitItems';
import { hasKind, tokenizeLine } from './tokens';

export interface MessageRow {
  rowNumber: number;
  originalText: string;
  /** Without quote marks, chat prefix, list marker and emphasis. The phrases' offsets refer to it. */
  text: string;
  phrases: Phrase[];
  /** True if the row starts with a bullet or a number such as `1.`. */
  isListItem: boolean;
  isChatMessage: boolean;
}

const QUOTE_MARKER = /^[>\s]+/;
/** `[07/01/27, 10:15] Bosun: ` and `07/01/2027, 10:15 - Bosun: `. */
const CHAT_PREFIX =
  /^(?:\[[^\]]{0,15}\d[:.]\d\d[^\]]{0,20}\]|[\d./-]{6,10},? \d\d?[:.]\d\d[^-]{0,7} -) [^:]{1,40}: /;
const LIST_MARKER =
  /^(?:\* +|[-•–·] *|(?:item|no\.?|#) ?\d{1,3}[.):]? +|\(?(?:\d{1,3}|[a-z](?=\)))(?:\.?\) *|\.(?:\s+|(?=\d{6}|[a-z]))))/i;
/** `*bold*` and `_italic_`, but not `10*20*30`. */
const EMPHASIS = /(^|\s)([*_]{1,2})([^\s*_][^*_]*)\2(?!\w)/g;
const FIELD_LABEL = /^(description|item|unit|rob|size|colou?r)\.? ?[:=]/i;

function parseText(text: string): Pick<MessageRow, 'text' | 'phrases'> {
  return { text, phrases: parsePhrases(tokenizeLine(text.slice(0, MAX_LINE_LENGTH))) };
}

export function parseRow(rowNumber: number, originalText: string): MessageRow {
  const unquotedText = normalizeDigits(originalText)
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[^\S\t]/g, ' ')
    .replace(/’/g, "'")
    .replace(QUOTE_MARKER, '');
  const text = unquotedText.replace(CHAT_PREFIX, '').replace(EMPHASIS, '$1$3');
  return {
    rowNumber,
    originalText,
    ...parseText(text.replace(LIST_MARKER, '')),
    isListItem: LIST_MARKER.test(text),
    isChatMessage: CHAT_PREFIX.test(unquotedText),
  };
}

/** Returns whether `row`, such as `Qty: 24`, adds a field that the item in `itemRow` lacks. */
function isFieldOfItem(row: MessageRow, itemRow: MessageRow): boolean {
  if (row.isListItem || row.text.length + itemRow.text.length >= MAX_LINE_LENGTH) return false;
  if (row.originalText.startsWith('>') !== itemRow.originalText.startsWith('>')) return false;
  const itemHasCode = hasPhrase(itemRow.phrases, 'code');
  if (itemHasCode && hasPhrase(row.phrases, 'code')) return false;

  const getLabel = (text: string): string | undefined => FIELD_LABEL.exec(text)?.[1]?.toLowerCase();
  const itemLabels = itemRow.text.split('\t').flatMap(text => getLabel(text) ?? []);
  const firstToken = row.phrases[0]?.tokens[0];
  const isLabelled = hasKind(firstToken, 'codeLabel', 'quantityLabel');
  const isItem = itemHasCode || itemRow.isListItem || itemLabels.length > 0;
  // `size XL` or `white`, but not `PO 4501`.
  const isDetail =
    row.phrases.length > 0 &&
    row.phrases.every(({ kind }) => kind === 'detail') &&
    (hasKind(firstToken, 'sizeLabel', 'number') || !/\d/.test(row.text));
  if (!isItem && !((isLabelled || isDetail) && hasProductWord(itemRow.phrases))) return false;

  if (isDetail) return true;
  const label = getLabel(row.text);
  // `Item:` starts a block, so it joins only a row that has no description.
  if (label)
    return !itemLabels.includes(label) && !(label === 'item' && hasProductWord(itemRow.phrases));
  const [field, otherField] = row.phrases.filter(phrase => !hasKind(phrase, 'separator', 'comma'));
  if (otherField) return false;
  if (hasKind(field, 'code')) return isLabelled || field !== row.phrases[0];
  const hasQuantity = isLabelled
    ? hasPhrase(itemRow.phrases, 'count')
    : itemRow.phrases.some(isNumeric);
  return hasKind(field, 'count', 'measure') && !hasQuantity;
}

/** Joins an item that is written as one field a row. */
export function joinFieldRows(rows: MessageRow[]): MessageRow[] {
  const joinedRows: MessageRow[] = [];
  rows.forEach((row, index) => {
    const itemRow = joinedRows[joinedRows.length - 1];
    if (
      itemRow &&
      rows[index - 1]?.rowNumber === row.rowNumber - 1 &&
      isFieldOfItem(row, itemRow)
    ) {
      const originalText = `${itemRow.originalText}\n${row.originalText}`;
      joinedRows[joinedRows.length - 1] = {
        ...itemRow,
        originalText,
        ...parseText(`${itemRow.text}\t${row.text}`),
      };
    } else {
      joinedRows.push(row);
    }
  });
  return joinedRows;
}

function getFirstNumber(row: MessageRow | undefined): number {
  const token = row?.phrases[0]?.tokens[0];
  return token?.kind === 'number' ? Number(token.text) : NaN;
}

/** `rows` start with consecutive numbers. A number that may still be the quantity becomes a reading. */
function removeRunNumbers(rows: MessageRow[]): MessageRow[] {
  if (rows.length === 1) return rows;
  const areLineNumbers =
    rows.length > 2 || rows.some(row => hasPhrase(row.phrases.slice(1), 'count'));
  if (!areLineNumbers && getFirstNumber(rows[0]) !== 1) return rows;
  return rows.map(row => {
    const [firstPhrase, ...phrases] = row.phrases;
    if (firstPhrase?.kind !== 'number') return row;
    const isLineNumber = phrases.some(isNumeric) && (areLineNumbers || hasPhrase(phrases, 'code'));
    return {
      ...row,
      isListItem: true,
      phrases: isLineNumber ? phrases : [{ ...firstPhrase, kind: 'dimension' }, ...phrases],
    };
  });
}

/** Removes line numbers that have no full stop or bracket, and so look like quantities. */
export function removeLineNumbers(rows: MessageRow[]): MessageRow[] {
  const runs: MessageRow[][] = [];
  rows.forEach((row, index) => {
    if (getFirstNumber(row) === getFirstNumber(rows[index - 1]) + 1)
      runs[runs.length - 1]?.push(row);
    else runs.push([row]);
  });
  return runs.flatMap(removeRunNumbers);
}
