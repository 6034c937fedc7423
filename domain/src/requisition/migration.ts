import { createOrder } from './orders';
import { createRequisition } from './requisition';
import { type Requisition, requisitionSchema } from './schema';

const format1Schema = requisitionSchema.pick({
  id: true,
  header: true,
  lines: true,
  lineOrder: true,
  updatedAt: true,
  exportedAt: true,
  isChangedSinceExport: true,
});

/** Format 1 did not record what was exported, so every line counts unless it was added afterwards. */
export function migrateRequisitionFormat1(value: unknown): Requisition {
  const requisition = format1Schema.parse(value);
  const { id, lines, updatedAt, exportedAt, isChangedSinceExport } = requisition;
  const draft = { ...createRequisition(id, {}, updatedAt), ...requisition };
  if (exportedAt === null) return draft;

  const exportTime = Date.parse(exportedAt);
  const exportedLines = isChangedSinceExport
    ? lines.filter(line => Date.parse(line.addedAt) <= exportTime)
    : lines;
  return { ...draft, orders: exportedLines.map(createOrder), exportSequence: exportTime };
}
