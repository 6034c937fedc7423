import { z } from 'zod';

import { validateQuantity } from '../quantities';
import { getLineKey, listOrderedLines } from '../requisition/orders';
import {
  MAX_DELIVERY_COUNT,
  MAX_LINE_COUNT,
  type Requisition,
  requisitionHeaderSchema,
  requisitionSchema,
} from '../requisition/schema';

const FORMAT_NAME = 'forepeak-backup';
const FORMAT_VERSION = 1;

/** About 1,000 requisitions of 100 lines. */
export const MAX_BACKUP_BYTES = 50_000_000;
/** Android cannot read a larger stored value back. */
const MAX_REQUISITION_BYTES = 2_000_000;
const MAX_REQUISITION_COUNT = 3_000;
const MAX_FAVOURITE_COUNT = 60_000;

export type BackupErrorReason = 'notABackup' | 'newerFormat' | 'corrupt' | 'tooLarge';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, cause?: unknown) {
    super(`backup rejected with reason ${reason}`, { cause });
    this.reason = reason;
  }
}

function areDistinct(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

/** Checks what the app guarantees of its own requisitions, and the stored format does not state. */
function isConsistent(requisition: Requisition): boolean {
  const { lines, orders, deliveryTimes } = requisition;
  const orderedLines = listOrderedLines(requisition);
  return (
    lines.length <= MAX_LINE_COUNT &&
    areDistinct(lines.map(line => line.id)) &&
    areDistinct(lines.map(getLineKey)) &&
    // No unit is passed, because a later release may know more whole-count units.
    lines.every(line => validateQuantity(line.quantity, '') === null) &&
    deliveryTimes.length <= MAX_DELIVERY_COUNT &&
    orderedLines.length === orders.length &&
    orderedLines.every(
      ({ quantity, receivedQuantities }) =>
        receivedQuantities.length <= deliveryTimes.length &&
        [quantity, ...receivedQuantities].every(
          value => !value || validateQuantity(value, '') === null,
        ),
    ) &&
    new TextEncoder().encode(JSON.stringify(requisition)).length <= MAX_REQUISITION_BYTES
  );
}

const envelopeSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

const backupSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  settings: z.object({
    defaultVesselName: z.string().max(1_000),
    defaultImoNumber: requisitionHeaderSchema.shape.imoNumber,
  }),
  prefersStandardLayout: z.boolean(),
  favouriteCodes: z.array(z.string().regex(/^\d{6}$/)).max(MAX_FAVOURITE_COUNT),
  requisitions: z.array(requisitionSchema),
});
export type Backup = z.infer<typeof backupSchema>;

export function assertBackupSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup });
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new BackupError(text.includes(FORMAT_NAME) ? 'corrupt' : 'notABackup', error);
  }
}

/** Throws `BackupError` unless the whole of `text` is valid. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) throw new BackupError('notABackup', envelope.error);
  if (envelope.data.formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');

  const { data: backup, error } = backupSchema.safeParse(json);
  if (!backup) throw new BackupError('corrupt', error);
  const { requisitions } = backup;
  if (requisitions.length > MAX_REQUISITION_COUNT) throw new BackupError('tooLarge');
  if (!areDistinct(requisitions.map(({ id }) => id)) || !requisitions.every(isConsistent)) {
    throw new BackupError('corrupt');
  }
  return backup;
}
