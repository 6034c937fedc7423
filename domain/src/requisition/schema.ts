import { z } from 'zod';

export const MAX_LINE_COUNT = 999;
export const MAX_DELIVERY_COUNT = 20;
export const MAX_DELIVERY_NOTE_LENGTH = 120;

/**
 * Limits of typed text, in UTF-16 code units as `TextInput.maxLength` counts them. The schemas below
 * state no limit, so that lowering one never makes a stored requisition unreadable.
 */
export const MAX_TEXT_LENGTHS = {
  vesselName: 60,
  reference: 30,
  note: 500,
  deliveryPort: 60,
  requestedBy: 60,
  approvedBy: 60,
  remark: 200,
  description: 500,
  unit: 20,
  maker: 60,
  partNumber: 60,
} as const;

export const DEPARTMENTS = ['deck', 'engine', 'galley', 'cabin', 'other'] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const DEPARTMENT_LABELS: Record<Department, string> = {
  deck: 'Deck',
  engine: 'Engine',
  galley: 'Galley',
  cabin: 'Cabin',
  other: 'Other',
};

export const PRIORITIES = ['routine', 'urgent', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const PRIORITY_LABELS: Record<Priority, string> = {
  routine: 'Routine',
  urgent: 'Urgent',
  critical: 'Critical',
};

export function isUrgent(priority: Priority | null): priority is 'urgent' | 'critical' {
  return priority === 'urgent' || priority === 'critical';
}

/** An optional text field is the empty string when it is not filled. */
export const requisitionHeaderSchema = z.object({
  vesselName: z.string(),
  reference: z.string(),
  department: z.enum(DEPARTMENTS),
  note: z.string(),
  imoNumber: z.string().regex(/^(?:\d{7})?$/),
  deliveryPort: z.string(),
  requiredByDate: z.iso.date().nullable(),
  priority: z.enum(PRIORITIES).nullable(),
  requestedBy: z.string(),
  approvedBy: z.string(),
});
export type RequisitionHeader = z.infer<typeof requisitionHeaderSchema>;

/** The fields of a line that are edited, exported and imported. */
export const lineContentSchema = z.object({
  /** Null for a non-catalogue line, whose snapshots hold the typed description and unit. */
  itemCode: z
    .string()
    .regex(/^\d{6}$/)
    .nullable(),
  nameSnapshot: z.string().min(1),
  unitSnapshot: z.string().min(1),
  quantity: z.number().positive(),
  remark: z.string(),
  remainingOnBoard: z.number().nonnegative().nullable(),
  maker: z.string(),
  partNumber: z.string(),
});
export type LineContent = z.infer<typeof lineContentSchema>;

const cartLineSchema = lineContentSchema.extend({
  id: z.uuid(),
  addedAt: z.iso.datetime(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** The fields of a line that say what is ordered. */
export const itemTextSchema = lineContentSchema.omit({ quantity: true, remainingOnBoard: true });
export type ItemText = z.infer<typeof itemTextSchema>;

/** What the last export ordered of one line, and what has arrived. */
const orderRecordSchema = z.object({
  /** The id of the line. */
  id: z.uuid(),
  /** 0 if the line has deliveries but a later export left it out. */
  quantity: z.number().nonnegative(),
  /** The line's text as exported. Null while the line still holds it, so that it is stored once. */
  detachedText: itemTextSchema.nullable(),
  /** By index in `deliveryTimes`. Null or absent if the line was not checked in that delivery. */
  receivedQuantities: z.array(z.number().nonnegative().nullable()),
  note: z.string(),
  /** The quantity that each deleted reorder had exported, by its id. */
  deletedReorders: z.record(z.uuid(), z.number().positive()),
});
export type OrderRecord = z.infer<typeof orderRecordSchema>;

export const requisitionSchema = z.object({
  id: z.uuid(),
  header: requisitionHeaderSchema,
  /** In the order added. */
  lines: z.array(cartLineSchema),
  lineOrder: z.enum(['added', 'code']),
  updatedAt: z.iso.datetime(),
  exportedAt: z.iso.datetime().nullable(),
  /** Stored, not derived from the two times, because a ship's clocks are often set back. */
  isChangedSinceExport: z.boolean(),
  /** Orders exports: `exportedAt` in milliseconds, raised above every earlier export. 0 for a draft. */
  exportSequence: z.number(),
  /** In the order exported. */
  orders: z.array(orderRecordSchema),
  /** When each delivery was entered, in the order entered. */
  deliveryTimes: z.array(z.iso.datetime()),
  /** The requisition whose shortages this one orders. */
  shortageSourceId: z.uuid().nullable(),
  /** Set on a copy that a restore added beside a different version of the same requisition. */
  originalId: z.uuid().nullable(),
  /** Identifies the backup entry that this was restored from, so that it is not restored again. */
  restoreKey: z.uuid().nullable(),
});
export type Requisition = z.infer<typeof requisitionSchema>;
