import { readFile } from 'node:fs/promises';
import type { Socket } from 'node:net';

/** Much longer than the app's own timeout, because a proxy passes data on in batches. */
const STALL_TIMEOUT_MS = 5 * 60_000;

const LINUX_SOCKET_TABLES = ['/proc/net/tcp', '/proc/net/tcp6'];

/** Captures the local port, the remote port and the send queue's bytes, all in hexadecimal. */
const SOCKET_ROW_PATTERN = /^ *\d+: \w+:(\w+) \w+:(\w+) \w+ (\w+):/gm;

async function readSocketTable(filePath: string): Promise<string> {
  try {
    return await readFile(filePath, 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return '';
    throw error;
  }
}

/**
 * Returns the bytes written to `socket`, less those that Linux reports as not yet acknowledged. The
 * kernel buffers megabytes, so Node's own socket timeout sees no activity for a long time while a
 * slow client is still receiving them.
 */
export async function readDeliveredBytes(socket: Socket): Promise<number> {
  const tables = await Promise.all(LINUX_SOCKET_TABLES.map(readSocketTable));
  let deliveredBytes = socket.bytesWritten;
  for (const [, ...fields] of tables.join('').matchAll(SOCKET_ROW_PATTERN)) {
    const [localPort, remotePort, queuedBytes = 0] = fields.map(field => parseInt(field, 16));
    if (localPort === socket.localPort && remotePort === socket.remotePort) {
      deliveredBytes -= queuedBytes;
    }
  }
  return deliveredBytes;
}

interface StallWatcher {
  readProgress(): Promise<number>;
  onStall(): void;
  onError(error: unknown): void;
}

/** Calls `onStall` when the progress is the same at two checks. Returns the function that stops it. */
export function watchForStall({ readProgress, onStall, onError }: StallWatcher): () => void {
  let previousProgress = 0;

  async function checkProgress(): Promise<void> {
    const progress = await readProgress();
    if (progress === previousProgress) onStall();
    previousProgress = progress;
  }

  const timer = setInterval(() => checkProgress().catch(onError), STALL_TIMEOUT_MS).unref();
  return () => clearInterval(timer);
}
