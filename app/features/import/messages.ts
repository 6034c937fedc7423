import type { ImportDraft } from '@forepeak/domain/check/importDraft';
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

export function describeLineName({ description, item }: CheckedLine): string {
  return description || item?.name || 'No description';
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
  if (line.quantity === null) return line.quantityText || 'No quantity';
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

/** Says what an import of `draft` would not keep, and names the cart. It may be the empty string. */
export function describeImport(
  { header, lines, excludedLines, warnings }: ImportDraft,
  cartName: string | null,
  cartCodes: string[],
): string {
  const existingCodes = new Set<string | null>(cartCodes);
  const mergedCount = lines.filter(line => existingCodes.has(line.itemCode)).length;
  const unfixedCount = countUnfixedLines(excludedLines);
  const surplusCount = excludedLines.length - unfixedCount;
  const sentences = [
    unfixedCount > 0 && `${formatCount(unfixedCount, 'line')} not yet fixed will be left out.`,
    surplusCount > 0 &&
      `${formatCount(surplusCount, 'line')} past the first ${MAX_LINE_COUNT} will be left out.`,
    warnings.length === 1 && surplusCount === 0 && warnings[0],
    warnings.length > 1 && 'Some text will be shortened: see the warnings in the report.',
    describeHeader(header) !== '' && '“Add to cart” does not copy the vessel or reference.',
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
