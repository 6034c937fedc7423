import type { ColumnField } from '@forepeak/domain/check/columnChoice';
import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import { formatOriginalText } from '@forepeak/domain/check/report';
import type { CheckedLine } from '@forepeak/domain/check/types';
import { formatCount, formatInteger } from '@forepeak/domain/counts';
import { type DecimalSeparator, formatQuantity, MAX_QUANTITY } from '@forepeak/domain/quantities';
import type { LineRuleError } from '@forepeak/domain/requisition/lines';
import {
  DEPARTMENT_LABELS,
  MAX_LINE_COUNT,
  type RequisitionHeader,
} from '@forepeak/domain/requisition/schema';

import { describeLineRuleError, describeOptionalFields } from '@app/features/cart/messages';
import { joinDetails } from '@app/text/format';

export const COLUMN_FIELD_LABELS: Record<ColumnField, string> = {
  code: 'IMPA code',
  description: 'Description',
  unit: 'Unit',
  quantity: 'Quantity',
};

/** A cell can hold 32,767 characters. */
const MAX_SHOWN_LENGTH = 500;

export function shortenText(text: string, maxLength = MAX_SHOWN_LENGTH): string {
  return text.length > maxLength ? `${text.slice(0, maxLength).trimEnd()}…` : text;
}

export function describeOriginalText(line: CheckedLine): string {
  return shortenText(formatOriginalText(line));
}

/** Returns the name that the line would have in the cart. */
export function describeLineName({ description, item }: CheckedLine): string {
  return item?.name ?? (shortenText(description) || 'No description');
}

export function describeLineCode({ code, codeText, hasRestoredZeros }: CheckedLine): string {
  if (hasRestoredZeros) return `${codeText} read as ${code}`;
  return code ?? (codeText || 'No code');
}

/** A quantity that is not a number is shown as the source has it. */
export function describeLineQuantity(
  line: CheckedLine,
  decimalSeparator: DecimalSeparator,
): string {
  if (line.quantityError === 'ambiguous') return 'How many?';
  if (line.quantity === null) return shortenText(line.quantityText) || 'No quantity';
  const unit = line.unit || (line.item?.unit ?? '');
  return `${formatQuantity(line.quantity, decimalSeparator)} ${unit}`.trim();
}

export function describeHeader(header: Partial<RequisitionHeader>): string {
  return joinDetails([
    header.vesselName,
    header.reference && `Ref. ${header.reference}`,
    header.department && `${DEPARTMENT_LABELS[header.department]} department`,
    describeOptionalFields(header),
    header.note && `Note: ${header.note}`,
  ]);
}

function countUnfixedLines(lines: CheckedLine[]): number {
  return lines.filter(line => !line.isImportable).length;
}

/** Names the fields of `header` whose values the cart does not have. */
function describeUncopiedHeader(
  header: Partial<RequisitionHeader>,
  cartHeader: RequisitionHeader,
): string {
  const entries = Object.entries(header).filter(
    ([field, value]) => value !== cartHeader[field as keyof RequisitionHeader],
  );
  const headerText = describeHeader(Object.fromEntries(entries));
  return headerText && `“Add to cart” does not copy: ${headerText}.`;
}

interface ImportTarget {
  cartName: string | null;
  cartCodes: string[];
  /** Null if the cart is unused, and so takes the whole header. */
  cartHeader: RequisitionHeader | null;
}

/** Says what an import of `draft` would not keep, and names the cart. It may be the empty string. */
export function describeImport(
  { header, lines, excludedLines, possibleItemCount, warnings }: ImportDraft,
  { cartName, cartCodes, cartHeader }: ImportTarget,
): string {
  const existingCodes = new Set<string | null>(cartCodes);
  const mergedCount = lines.filter(line => existingCodes.has(line.itemCode)).length;
  const unfixedCount = countUnfixedLines(excludedLines);
  const surplusCount = excludedLines.length - unfixedCount;
  const sentences = [
    unfixedCount > 0 && `${formatCount(unfixedCount, 'line')} not yet fixed will be left out.`,
    possibleItemCount > 0 &&
      `${formatCount(possibleItemCount, 'row')} that may order an item will be left out.`,
    surplusCount > 0 &&
      `${formatCount(surplusCount, 'line')} past the first ${MAX_LINE_COUNT} will be left out.`,
    warnings.length === 1 && surplusCount === 0 && warnings[0],
    warnings.length > 1 && 'Some details will not be kept: see the warnings in the report.',
    cartHeader && describeUncopiedHeader(header, cartHeader),
    mergedCount > 0 &&
      `“Add to cart” raises the quantity of ${formatCount(mergedCount, 'item')} already there.`,
    cartName && `The cart is ${cartName}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeCartError(error: LineRuleError): string {
  // The cart's message for this rule is about the line on screen, so it names no code.
  const reason =
    error.rule === 'tooLarge'
      ? `The total of ${error.lineContent.itemCode} would pass ${formatInteger(MAX_QUANTITY)}. Lower its quantity, or save a new requisition.`
      : describeLineRuleError(error);
  return `Nothing was added. ${reason}`;
}
