import type { Connectivity, FileTransfer } from '@app/services/types';

export interface SwitchableNetwork {
  connectivity: Connectivity;
  fileTransfer: FileTransfer;
  /** False acts as airplane mode: running transfers fail, and new ones send nothing. */
  setIsConnected(isConnected: boolean): void;
}

export function createSwitchableNetwork(connectedTransfer: FileTransfer): SwitchableNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let connection = new AbortController();

  return {
    connectivity: {
      subscribe(listener) {
        listeners.add(listener);
        listener(!connection.signal.aborted);
        return () => void listeners.delete(listener);
      },
    },
    fileTransfer: {
      async downloadToFile(request) {
        connection.signal.throwIfAborted();
        const signal = AbortSignal.any([request.signal, connection.signal]);
        await connectedTransfer.downloadToFile({ ...request, signal });
      },
    },
    setIsConnected(isConnected) {
      if (!isConnected) connection.abort(new Error('network is disconnected'));
      else if (connection.signal.aborted) connection = new AbortController();
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
