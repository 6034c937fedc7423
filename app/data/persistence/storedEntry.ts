import { z } from 'zod';

import { LoggableError } from '@app/log/describeError';

/** A key in key-value storage, and the format of its value. */
export interface StoredEntry<Value> {
  key: string;
  formatVersion: number;
  schema: z.ZodType<Value>;
  /** `migrations[n]` converts a value of format version n to version n + 1. */
  migrations?: Record<number, (value: unknown) => unknown>;
}

const envelopeSchema = z.object({ formatVersion: z.int().positive(), value: z.unknown() });

/** Throws if `value` could not be loaded again. */
export function serializeValue<Value>(entry: StoredEntry<Value>, value: Value): string {
  return JSON.stringify({ formatVersion: entry.formatVersion, value: entry.schema.parse(value) });
}

/** Throws if `text` is invalid, or has a format version that `entry` cannot migrate. */
export function parseValue<Value>(entry: StoredEntry<Value>, text: string): Value {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  let { value } = envelope;
  for (let version = envelope.formatVersion; version !== entry.formatVersion; version++) {
    const migrateValue = entry.migrations?.[version];
    if (!migrateValue) throw new LoggableError(`${entry.key} has unknown formatVersion ${version}`);
    value = migrateValue(value);
  }
  return entry.schema.parse(value);
}
