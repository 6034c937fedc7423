import { z } from 'zod';

import { getItemText, listOrderedLines } from './orders';
import { DEPARTMENTS, type ItemText, itemTextSchema, type Requisition } from './schema';

/** The last time that a department ordered an item. */
export const historyEntrySchema = itemTextSchema.extend({
  quantity: z.number().positive(),
  department: z.enum(DEPARTMENTS),
  exportedAt: z.string(),
  exportSequence: z.number(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Identifies an item across requisitions: by its code or, if it has none, by all of its text. */
export function getItemKey({
  itemCode,
  nameSnapshot,
  maker,
  partNumber,
  remark,
}: ItemText): string {
  return (
    itemCode ??
    JSON.stringify([nameSnapshot, maker, partNumber, remark]).replace(/ +/g, ' ').toLowerCase()
  );
}

export function listHistoryEntries(requisition: Requisition): HistoryEntry[] {
  const { exportedAt, exportSequence, header } = requisition;
  if (exportedAt === null) return [];
  return listOrderedLines(requisition)
    .filter(line => line.quantity > 0)
    .map(line => ({
      ...getItemText(line),
      quantity: line.quantity,
      department: header.department,
      exportedAt,
      exportSequence,
    }));
}

/** Returns the first of `entries` for each key, in their order. */
function indexFirstEntries(
  entries: HistoryEntry[],
  getKey: (entry: HistoryEntry) => string,
): Map<string, HistoryEntry> {
  const entriesByKey = new Map<string, HistoryEntry>();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!entriesByKey.has(key)) entriesByKey.set(key, entry);
  }
  return entriesByKey;
}

/** Keeps the latest entry for each department and item. The latest export comes first. */
export function compactHistory(entries: HistoryEntry[]): HistoryEntry[] {
  const sortedEntries = [...entries].sort(
    (first, second) => second.exportSequence - first.exportSequence,
  );
  return [
    ...indexFirstEntries(sortedEntries, entry => entry.department + getItemKey(entry)).values(),
  ];
}

/** In each collection, the latest export comes first. */
export interface OrderHistory {
  /** One for each department and item. */
  entries: HistoryEntry[];
  /** The last order of each catalogue item, by any department. */
  entriesByCode: ReadonlyMap<string, HistoryEntry>;
  /** The keys of `entriesByCode`, as the search takes them. */
  orderedCodes: ReadonlySet<number>;
  /** The last order of each non-catalogue item, by any department. */
  nonCatalogueEntries: HistoryEntry[];
}

export function createOrderHistory(allEntries: HistoryEntry[]): OrderHistory {
  const entries = compactHistory(allEntries);
  const codedEntries = entries.filter(entry => entry.itemCode !== null);
  const uncodedEntries = entries.filter(entry => entry.itemCode === null);
  return {
    entries,
    entriesByCode: indexFirstEntries(codedEntries, getItemKey),
    orderedCodes: new Set(codedEntries.map(entry => Number(entry.itemCode))),
    nonCatalogueEntries: [...indexFirstEntries(uncodedEntries, getItemKey).values()],
  };
}
