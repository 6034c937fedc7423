import type { KeyValueStorage } from '@app/services/types';

import { type LoadResult, parseValue, serializeValue, type StoredEntry } from './storedEntry';

const BACKUP_KEY_PREFIX = 'unreadable/';

export interface Persistence {
  /** Sees queued writes. Rejects if the storage cannot be read. */
  loadValue<Value>(entry: StoredEntry<Value>): Promise<LoadResult<Value>>;
  /** Returns the keys in storage that start with `prefix`. It does not see queued writes. */
  listKeys(prefix: string): Promise<string[]>;
  /** Writes once, after the writes before it, and rejects on failure. */
  writeValue<Value>(entry: StoredEntry<Value>, value: Value): Promise<void>;
  /** Starts the write at once, in order. A write that fails stays queued for `flushWrites`. */
  enqueueWrite<Value>(entry: StoredEntry<Value>, value: Value): void;
  enqueueRemoval(key: string): void;
  /** Tries every queued write now. It never rejects. */
  flushWrites(): Promise<void>;
}

/** `onFlush` receives whether any queued write failed. The caller schedules the retry. */
export function createPersistence(
  storage: KeyValueStorage,
  onFlush: (hasFailedWrites: boolean) => void,
): Persistence {
  /** The latest text for each key that is not in storage yet. Null means removal. */
  const queuedTexts = new Map<string, string | null>();
  const invalidTexts = new Map<string, string>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** An invalid value is copied to a backup key before its own key is reused. */
  async function writeText(key: string, text: string): Promise<void> {
    const invalidText = invalidTexts.get(key);
    if (invalidText !== undefined) {
      await storage.setItem(`${BACKUP_KEY_PREFIX}${key}/${Date.now()}`, invalidText);
      invalidTexts.delete(key);
    }
    await storage.setItem(key, text);
  }

  async function writeQueuedTexts(): Promise<void> {
    let hasFailedWrites = false;
    for (const [key, text] of [...queuedTexts]) {
      try {
        await (text === null ? storage.removeItem(key) : writeText(key, text));
        if (queuedTexts.get(key) === text) queuedTexts.delete(key);
      } catch {
        hasFailedWrites = true;
      }
    }
    onFlush(hasFailedWrites);
  }

  function enqueueText(key: string, text: string | null): void {
    queuedTexts.set(key, text);
    void runInOrder(writeQueuedTexts);
  }

  return {
    async loadValue(entry) {
      const queuedText = queuedTexts.get(entry.key);
      const text = queuedText === undefined ? await storage.getItem(entry.key) : queuedText;
      const result = parseValue(entry, text);
      if (result.status === 'invalid' && text !== null) invalidTexts.set(entry.key, text);
      return result;
    },
    listKeys: async prefix => (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
    writeValue: (entry, value) =>
      runInOrder(() => writeText(entry.key, serializeValue(entry, value))),
    enqueueWrite: (entry, value) => enqueueText(entry.key, serializeValue(entry, value)),
    enqueueRemoval: key => enqueueText(key, null),
    flushWrites: () => runInOrder(writeQueuedTexts),
  };
}
