import { describeItemWarning } from '../catalogue/itemWarning';
import type { ItemSummary } from '../catalogue/types';
import { MAX_QUANTITY, validateQuantity } from '../quantities';
import { describeQuantityError } from '../quantityErrors';
import { hasOverlongText, mergeLines } from '../requisition/mergeLines';
import type { LineContent } from '../requisition/schema';
import { formatRowLocation } from '../table/sheet';
import { areUnitsEqual } from '../units';
import { createLineContent } from './lineContent';
import type {
  CheckedLine,
  DescriptionMismatch,
  LineOutcome,
  LineStatus,
  MatchedLine,
} from './types';

interface CodeTotal {
  firstLine: MatchedLine;
  /** The importable lines so far, merged. Absent while there is only one. */
  content?: LineContent;
}

const DATE_TEXT =
  /^(?:\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4}|\d+\/\d\d?\/\d+|\d\d?-[a-z]{3}-\d+)$/i;

/** Returns the empty string if the line's quantity is valid for `unit`. */
function getQuantityReason(line: MatchedLine, unit: string): string {
  const { quantity, quantityError, quantityText: text } = line;
  const error = quantity === null ? quantityError : validateQuantity(quantity, unit);
  switch (error) {
    case null:
      return '';
    case 'thousandsSeparator':
      return `The quantity "${text}" could mean ${Number(text.replace(/\D/g, ''))} or ${parseFloat(text.replace(',', '.'))}.`;
    case 'conflictingUnit':
      return `The quantity says "${text}", but the unit says ${unit}.`;
    case 'ambiguous':
      return `The quantity is not certain: ${text}.`;
    default:
      return describeQuantityError(error, unit);
  }
}

function rejectLine(status: LineStatus, reason: string): LineOutcome {
  return { status, reason, isImportable: false };
}

function getUnknownCodeReason({ code, codeText, hasRestoredZeros }: MatchedLine): string {
  if (code === null && DATE_TEXT.test(codeText)) {
    return `"${codeText}" is a date. The spreadsheet may have turned the code into it.`;
  }
  if (code === null) return `"${codeText}" is not a six-digit code.`;
  if (!hasRestoredZeros) return `${code} is not in the catalogue.`;
  return `The catalogue has no item ${code} that fits this line. ${codeText} may be a section number.`;
}

function getUncodedOutcome(line: MatchedLine): LineOutcome {
  const reasons = [
    line.description === '' ? 'The description is missing.' : '',
    line.unit === '' ? 'The unit is missing.' : '',
    getQuantityReason(line, line.unit),
  ].filter(reason => reason !== '');
  return {
    status: 'noCode',
    reason: ['The line has no IMPA code.', ...reasons].join(' '),
    isImportable: reasons.length === 0,
  };
}

function getMismatchReason(
  { listedWords, catalogueWords }: DescriptionMismatch,
  item: ItemSummary,
): string {
  const itemText = catalogueWords.join(' ') || item.name;
  if (listedWords.length === 0)
    return `${item.code} is "${itemText}", which the line does not say.`;
  return `The line says "${listedWords.join(' ')}", but ${item.code} is "${itemText}".`;
}

function getItemOutcome(line: MatchedLine, item: ItemSummary): LineOutcome {
  if (line.mismatch)
    return rejectLine('descriptionMismatch', getMismatchReason(line.mismatch, item));
  const warningText = describeItemWarning(item);
  if (warningText && line.acceptedCode !== item.code) return rejectLine('itemWarning', warningText);
  if (line.unit !== '' && !areUnitsEqual(line.unit, item.unit)) {
    return rejectLine('unitMismatch', `The catalogue's unit is ${item.unit}, not ${line.unit}.`);
  }
  const quantityReason = getQuantityReason(line, item.unit);
  if (quantityReason !== '') return rejectLine('invalidQuantity', quantityReason);
  return { status: 'ok', reason: '', isImportable: true };
}

function getDuplicateOutcome(firstLine: MatchedLine, content: LineContent): LineOutcome {
  const cause = `${formatRowLocation(firstLine)} has the same code.`;
  const reason = `${cause} Together they make ${content.quantity} ${content.unitSnapshot}.`;
  if (content.quantity > MAX_QUANTITY) {
    return rejectLine('invalidQuantity', `${reason} The most is ${MAX_QUANTITY}.`);
  }
  if (hasOverlongText(content)) {
    return rejectLine('duplicate', `${cause} Their details are too long to share one line.`);
  }
  return { status: 'duplicate', reason, isImportable: true };
}

/** Text without a digit, such as "N/A" or a dash, says that the line has no code. */
export function hasCodeText(line: MatchedLine): boolean {
  return line.code !== null || /[1-9]/.test(line.codeText);
}

/** Gives each line its outcome. A duplicate repeats the code of an earlier importable line. */
export function assignOutcomes(lines: MatchedLine[]): CheckedLine[] {
  const totalsByCode = new Map<string, CodeTotal>();
  return lines.map(line => {
    if (!line.item) {
      const outcome = hasCodeText(line)
        ? rejectLine('unknownCode', getUnknownCodeReason(line))
        : getUncodedOutcome(line);
      return { ...line, ...outcome };
    }

    const outcome = getItemOutcome(line, line.item);
    if (!outcome.isImportable) return { ...line, ...outcome };
    const total = totalsByCode.get(line.item.code);
    if (!total) {
      totalsByCode.set(line.item.code, { firstLine: line });
      return { ...line, ...outcome };
    }

    total.content ??= createLineContent(total.firstLine, true);
    const content = mergeLines(total.content, createLineContent(line, true));
    const duplicateOutcome = getDuplicateOutcome(total.firstLine, content);
    if (duplicateOutcome.isImportable) total.content = content;
    return { ...line, ...duplicateOutcome };
  });
}
