import { z } from 'zod';

import { getStatus, REQUISITION_STATUSES } from './deliveries';
import { EMPTY_HEADER } from './requisition';
import { type Requisition, requisitionHeaderSchema, requisitionSchema } from './schema';

/** What is known of a requisition without reading it. */
export const requisitionSummarySchema = requisitionSchema
  .pick({
    id: true,
    updatedAt: true,
    exportedAt: true,
    isChangedSinceExport: true,
    exportSequence: true,
    shortageSourceId: true,
    originalId: true,
  })
  .extend({
    header: requisitionHeaderSchema.pick({
      vesselName: true,
      imoNumber: true,
      reference: true,
      department: true,
      priority: true,
    }),
    lineCount: z.int().nonnegative(),
    status: z.enum(REQUISITION_STATUSES),
    isUnused: z.boolean(),
  });
export type RequisitionSummary = z.infer<typeof requisitionSummarySchema>;

/** Returns whether `requisition` holds nothing but, at most, a vessel. */
export function isUnused({ header, lines, exportedAt }: Requisition): boolean {
  const { vesselName, imoNumber, department, ...otherFields } = header;
  return (
    lines.length === 0 &&
    exportedAt === null &&
    department === EMPTY_HEADER.department &&
    !Object.values(otherFields).some(Boolean)
  );
}

export function summarizeRequisition(requisition: Requisition): RequisitionSummary {
  const { header, lines, lineOrder, orders, deliveryTimes, restoreKey, ...fields } = requisition;
  const { vesselName, imoNumber, reference, department, priority } = header;
  return {
    ...fields,
    header: { vesselName, imoNumber, reference, department, priority },
    lineCount: lines.length,
    status: getStatus(requisition),
    isUnused: isUnused(requisition),
  };
}

/** Orders the most recently changed first. */
export function compareByChangeTime(first: RequisitionSummary, second: RequisitionSummary): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}
