import pLimit from 'p-limit';

import { logError } from '@app/log/errorLog';
import type { KeyValueStorage } from '@app/services/types';

import { parseValue, serializeValue, type StoredEntry } from './storedEntry';

const BACKUP_KEY_PREFIX = 'unreadable/';

export type LoadResult<Value> =
  { status: 'loaded'; value: Value } | { status: 'missing' | 'invalid'; value?: undefined };

export interface Persistence {
  /** Includes queued writes. Rejects if the storage cannot be read. */
  loadValue<Value>(entry: StoredEntry<Value>): Promise<LoadResult<Value>>;
  /** Returns the keys in storage that start with `prefix`. It excludes queued writes. */
  listKeys(prefix: string): Promise<string[]>;
  /** Writes once, after the writes before it, and rejects on failure. */
  writeValue<Value>(entry: StoredEntry<Value>, value: Value): Promise<void>;
  /** Starts the write at once, in order. A write that fails stays queued for `flushWrites`. */
  enqueueWrite<Value>(entry: StoredEntry<Value>, value: Value): void;
  enqueueRemoval(key: string): void;
  /** Tries every queued write now. It never rejects. */
  flushWrites(): Promise<void>;
}

interface QueuedWrite {
  /** What `loadValue` returns until the write has succeeded. */
  result: LoadResult<unknown>;
  runWrite(): Promise<void>;
}

/** `onFlush` receives whether any queued write failed. The caller schedules the retry. */
export function createPersistence(
  storage: KeyValueStorage,
  onFlush: (hasFailedWrites: boolean) => void,
): Persistence {
  /** The latest write for each key that is not in storage yet. */
  const queuedWrites = new Map<string, QueuedWrite>();
  const invalidTexts = new Map<string, string>();
  const runInOrder = pLimit(1);

  /** An invalid stored value is copied to a backup key before its own key is reused. */
  async function storeValue<Value>(entry: StoredEntry<Value>, value: Value): Promise<void> {
    const { key } = entry;
    const text = serializeValue(entry, value);
    const invalidText = invalidTexts.get(key);
    if (invalidText !== undefined) {
      await storage.setItem(`${BACKUP_KEY_PREFIX}${key}/${Date.now()}`, invalidText);
      invalidTexts.delete(key);
    }
    await storage.setItem(key, text);
  }

  async function runQueuedWrites(): Promise<void> {
    let hasFailedWrites = false;
    for (const [key, write] of [...queuedWrites]) {
      try {
        await write.runWrite();
        if (queuedWrites.get(key) === write) queuedWrites.delete(key);
      } catch (error) {
        logError(`write ${key}`, error);
        hasFailedWrites = true;
      }
    }
    onFlush(hasFailedWrites);
  }

  function addToQueue(key: string, write: QueuedWrite): void {
    queuedWrites.set(key, write);
    void runInOrder(runQueuedWrites);
  }

  async function loadValue<Value>(entry: StoredEntry<Value>): Promise<LoadResult<Value>> {
    const queuedWrite = queuedWrites.get(entry.key);
    if (queuedWrite) return queuedWrite.result as LoadResult<Value>;

    const text = await storage.getItem(entry.key);
    if (text === null) return { status: 'missing' };
    try {
      return { status: 'loaded', value: parseValue(entry, text) };
    } catch (error) {
      logError(`parse ${entry.key}`, error);
      invalidTexts.set(entry.key, text);
      return { status: 'invalid' };
    }
  }

  return {
    loadValue,
    listKeys: async prefix => (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
    writeValue: (entry, value) => runInOrder(() => storeValue(entry, value)),
    enqueueWrite: (entry, value) =>
      addToQueue(entry.key, {
        result: { status: 'loaded', value },
        runWrite: () => storeValue(entry, value),
      }),
    enqueueRemoval: key =>
      addToQueue(key, { result: { status: 'missing' }, runWrite: () => storage.removeItem(key) }),
    flushWrites: () => runInOrder(runQueuedWrites),
  };
}
