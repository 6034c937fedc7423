import { z } from 'zod';

import { migrateRequisitionFormat1 } from '@forepeak/domain/requisition/migration';
import { type Requisition, requisitionSchema } from '@forepeak/domain/requisition/schema';

import type { Persistence } from '@app/data/persistence/persistence';
import type { StoredEntry } from '@app/data/persistence/storedEntry';

const KEY_PREFIX = 'requisition/';

/**
 * The ids of the cart and of the requisitions that were the cart before it, latest first. The cart
 * is the first one that is stored, so a new requisition takes over with its own first write.
 */
export const ACTIVE_IDS_ENTRY: StoredEntry<string[]> = {
  key: 'activeRequisitionId',
  formatVersion: 2,
  schema: z.array(z.string()),
  migrations: { 1: activeId => [activeId] },
};

export function getRequisitionEntry(id: string): StoredEntry<Requisition> {
  return {
    key: KEY_PREFIX + id,
    formatVersion: 2,
    schema: requisitionSchema,
    migrations: { 1: migrateRequisitionFormat1 },
  };
}

export async function listRequisitionIds(persistence: Persistence): Promise<string[]> {
  const keys = await persistence.listKeys(KEY_PREFIX);
  return keys.map(key => key.slice(KEY_PREFIX.length));
}

/** Returns null if the stored value is invalid, and rejects if the storage cannot be read. */
export async function loadRequisition(
  persistence: Persistence,
  id: string,
): Promise<Requisition | null> {
  return (await persistence.loadValue(getRequisitionEntry(id))).value ?? null;
}
