import { Platform } from 'react-native';
import BlobUtil, {
  type FetchBlobResponse,
  type ReactNativeBlobUtilResponseInfo,
  type StatefulPromise,
} from 'react-native-blob-util';

import type { FileTransfer, TransferRequest } from '@app/services/types';

/** On Android, `timeout` limits connecting to one address, after which OkHttp tries the next. */
const ANDROID_CONNECT_TIMEOUT_MS = 10_000;
/** On iOS, `timeout` limits idle time. It cannot be disabled, only extended. */
const IOS_IDLE_TIMEOUT_MS = 24 * 60 * 60 * 1000;

/** Adds the members that the library's type declarations omit. */
interface DownloadTask extends StatefulPromise<FetchBlobResponse> {
  taskId: string;
  stateChange(listener: (response: ReactNativeBlobUtilResponseInfo) => void): void;
}

function normalizeHeaders(headers: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

async function downloadToFile(request: TransferRequest): Promise<void> {
  const { url, headers, destinationPath, signal } = request;
  signal.throwIfAborted();

  const timeout = Platform.OS === 'android' ? ANDROID_CONNECT_TIMEOUT_MS : IOS_IDLE_TIMEOUT_MS;
  const client = BlobUtil.config({ path: destinationPath, timeout });
  const task = client.fetch('GET', url, headers) as DownloadTask;
  const cancelTask = (): void => void task.cancel();

  // The listener receives the response of every task, and Android emits each one twice.
  let hasResponse = false;
  task.stateChange(response => {
    if (response.taskId !== task.taskId || hasResponse) return;
    hasResponse = true;
    request.onResponse({ status: response.status, headers: normalizeHeaders(response.headers) });
    // After its own retry, Android downloads the whole body without creating the file. Otherwise it
    // creates the file before this event.
    if (Platform.OS === 'android') {
      void BlobUtil.fs.exists(destinationPath).then(hasFile => hasFile || cancelTask());
    }
  });
  // Cancelling removes the listener above, but not this one.
  void task.progress(receivedBytes => {
    if (!signal.aborted) request.onProgress(receivedBytes);
  });

  signal.addEventListener('abort', cancelTask);
  try {
    await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const fileTransfer: FileTransfer = { downloadToFile };
