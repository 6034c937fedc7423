import { describeQuantityError } from '@forepeak/domain/quantityErrors';
import type { LineRuleError, LineWarning } from '@forepeak/domain/requisition/lines';
import { hasStalePortions } from '@forepeak/domain/requisition/mergeLines';
import {
  type ItemText,
  type LineContent,
  MAX_LINE_COUNT,
  PRIORITY_LABELS,
  type RequisitionHeader,
} from '@forepeak/domain/requisition/schema';

import type { BadgeProps } from '@app/components/Badge/Badge';
import { formatDate, joinDetails } from '@app/text/format';

export function describeLineRuleError({ rule, lineContent }: LineRuleError): string {
  switch (rule) {
    case 'tooManyLines':
      return `A requisition holds at most ${MAX_LINE_COUNT} lines. Remove a line, or start a new requisition.`;
    case 'differentUnit':
      return `The cart has ${lineContent.itemCode} in another unit (${lineContent.unitSnapshot}). Update that line first.`;
    case 'textTooLong':
      return `The details of ${lineContent.itemCode} are too long to join. Shorten those in the cart first.`;
    default:
      return describeQuantityError(rule, lineContent.unitSnapshot);
  }
}

export function describeLineWarning(warning: LineWarning): string {
  return warning.kind === 'missingItem'
    ? 'Not in current catalogue'
    : `Unit changed to ${warning.catalogueItem.unit}`;
}

export function describeOptionalFields(header: Partial<RequisitionHeader>): string {
  return joinDetails([
    header.priority && PRIORITY_LABELS[header.priority],
    header.imoNumber && `IMO ${header.imoNumber}`,
    header.deliveryPort && `Delivery at ${header.deliveryPort}`,
    header.requiredByDate && `Required by ${formatDate(header.requiredByDate)}`,
    header.requestedBy && `Requested by ${header.requestedBy}`,
    header.approvedBy && `Approved by ${header.approvedBy}`,
  ]);
}

export function describeLineDetails(
  line: Pick<LineContent, 'remainingOnBoard' | 'maker' | 'partNumber' | 'remark'>,
  formatStock: (quantity: number) => string,
): string {
  return joinDetails([
    line.remainingOnBoard !== null && `On board: ${formatStock(line.remainingOnBoard)}`,
    line.maker,
    line.partNumber && `P/N ${line.partNumber}`,
    line.remark,
  ]);
}

/** Returns the code, maker, part number and remark. */
export function describeItemText(text: ItemText): string {
  return joinDetails([
    text.itemCode ?? 'No IMPA code',
    describeLineDetails({ ...text, remainingOnBoard: null }, String),
  ]);
}

/** Returns the badge of a line whose remark splits another quantity than the line has. */
export function getRemarkBadge(line: LineContent | undefined): BadgeProps | undefined {
  return line && hasStalePortions(line)
    ? { tone: 'danger', label: 'The remark adds up to another quantity' }
    : undefined;
}
