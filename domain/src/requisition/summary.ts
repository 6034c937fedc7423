import { z } from 'zod';

import { type Requisition, requisitionHeaderSchema, requisitionSchema } from './schema';

/** What a list of requisitions shows of each. */
export const requisitionSummarySchema = requisitionSchema
  .pick({ id: true, updatedAt: true, exportedAt: true, isChangedSinceExport: true })
  .extend({
    header: requisitionHeaderSchema.pick({ vesselName: true, reference: true, department: true }),
    lineCount: z.int().nonnegative(),
  });
export type RequisitionSummary = z.infer<typeof requisitionSummarySchema>;

export function summarizeRequisition(requisition: Requisition): RequisitionSummary {
  const { id, updatedAt, exportedAt, isChangedSinceExport, lines } = requisition;
  const { vesselName, reference, department } = requisition.header;
  const header = { vesselName, reference, department };
  return { id, header, lineCount: lines.length, updatedAt, exportedAt, isChangedSinceExport };
}

/** Orders the most recently changed first. */
export function compareByChangeTime(first: RequisitionSummary, second: RequisitionSummary): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}
