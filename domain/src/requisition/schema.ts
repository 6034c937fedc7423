import { z } from 'zod';

export const MAX_LINE_COUNT = 999;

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
});
export type Requisition = z.infer<typeof requisitionSchema>;
