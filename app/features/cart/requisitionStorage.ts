import { z } from 'zod';

import { type Requisition, requisitionSchema } from '@forepeak/domain/requisition/schema';

import type { Persistence } from '@app/store/persistence';
import type { StoredEntry } from '@app/store/storedEntry';

const KEY_PREFIX = 'requisition/';

export const ACTIVE_ID_ENTRY: StoredEntry<string> = {
  key: 'activeRequisitionId',
  formatVersion: 1,
  schema: z.string(),
};

export function getRequisitionEntry(id: string): StoredEntry<Requisition> {
  return { key: KEY_PREFIX + id, formatVersion: 1, schema: requisitionSchema };
}

export async function listRequisitionIds(persistence: Persistence): Promise<string[]> {
  const keys = await persistence.listKeys(KEY_PREFIX);
  return keys.map(key => key.slice(KEY_PREFIX.length));
}

/** Returns null if the requisition cannot be read or parsed. Its stored value is left as it is. */
export async function loadRequisition(
  persistence: Persistence,
  id: string,
): Promise<Requisition | null> {
  try {
    return (await persistence.loadValue(getRequisitionEntry(id))).value ?? null;
  } catch {
    return null;
  }
}
