import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { type HistoryEntry, historyEntrySchema } from '@forepeak/domain/requisition/history';

import type { Persistence } from '@app/data/persistence/persistence';
import type { StoredEntry } from '@app/data/persistence/storedEntry';

import type { HistoryCache } from './slice';

/** A page stays far below the 2 MB that Android can read, whatever its entries hold. */
const PAGE_SIZE = 250;
const PAGE_KEY_PREFIX = 'orderHistory/';

const manifestSchema = z.object({
  /** Every page repeats it, which reveals a save that was interrupted. */
  saveId: z.string(),
  pageCount: z.int(),
  exportKeys: z.array(z.string()),
});
const pageSchema = z.object({ saveId: z.string(), entries: z.array(historyEntrySchema) });

const MANIFEST_ENTRY = { key: 'orderHistory', formatVersion: 1, schema: manifestSchema };

function getPageEntry(pageIndex: number): StoredEntry<z.infer<typeof pageSchema>> {
  return { key: PAGE_KEY_PREFIX + pageIndex, formatVersion: 1, schema: pageSchema };
}

/** Returns null unless the whole cache is stored. */
export async function loadHistoryCache(persistence: Persistence): Promise<HistoryCache | null> {
  const { value: manifest } = await persistence.loadValue(MANIFEST_ENTRY);
  if (!manifest) return null;

  const entries: HistoryEntry[] = [];
  for (let pageIndex = 0; pageIndex < manifest.pageCount; pageIndex++) {
    const { value: page } = await persistence.loadValue(getPageEntry(pageIndex));
    if (page?.saveId !== manifest.saveId) return null;
    entries.push(...page.entries);
  }
  return { exportKeys: manifest.exportKeys, entries };
}

export async function saveHistoryCache(
  persistence: Persistence,
  { exportKeys, entries }: HistoryCache,
): Promise<void> {
  const saveId = createUuid();
  const pageCount = Math.ceil(entries.length / PAGE_SIZE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pageEntries = entries.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
    await persistence.writeValue(getPageEntry(pageIndex), { saveId, entries: pageEntries });
  }
  await persistence.writeValue(MANIFEST_ENTRY, { saveId, pageCount, exportKeys });

  for (const key of await persistence.listKeys(PAGE_KEY_PREFIX)) {
    if (Number(key.slice(PAGE_KEY_PREFIX.length)) >= pageCount) persistence.enqueueRemoval(key);
  }
}
