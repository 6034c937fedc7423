import { z } from 'zod';

/** A key in key-value storage, and the format of its value. */
export interface StoredEntry<Value> {
  key: string;
  formatVersion: number;
  schema: z.ZodType<Value>;
}

export type LoadResult<Value> =
  { status: 'loaded'; value: Value } | { status: 'missing' | 'invalid'; value?: undefined };

export function serializeValue<Value>(entry: StoredEntry<Value>, value: Value): string {
  return JSON.stringify({ formatVersion: entry.formatVersion, value });
}

export function parseValue<Value>(
  entry: StoredEntry<Value>,
  text: string | null,
): LoadResult<Value> {
  if (text === null) return { status: 'missing' };
  try {
    const envelopeSchema = z.object({
      formatVersion: z.literal(entry.formatVersion),
      value: z.unknown(),
    });
    return {
      status: 'loaded',
      value: entry.schema.parse(envelopeSchema.parse(JSON.parse(text)).value),
    };
  } catch {
    return { status: 'invalid' };
  }
}
