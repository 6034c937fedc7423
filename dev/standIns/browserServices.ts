import { AppState } from 'react-native';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { del, get, keys, set } from 'idb-keyval';

import type { Services } from '@app/services/types';

import packageJson from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  createBrowserDocumentPicker,
  createBrowserShareSheet,
  createDroppedDocuments,
} from './browserFileDialogs';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserFileTransfer } from './browserFileTransfer';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { addSetSelectionMethod } from './browserTextSelection';
import { createSwitchableNetwork, type SwitchableNetwork } from './switchableNetwork';
import { createZipArchiver } from './zipArchiver';

/** Set by dev/preview/entry.html before it loads a bundle. */
declare const previewEnvironment: { catalogueUrl: string; sqlite3: Sqlite3Static };

export async function createBrowserServices(): Promise<{
  services: Services;
  network: SwitchableNetwork;
}> {
  addSetSelectionMethod();
  const { catalogueUrl, sqlite3 } = previewEnvironment;
  const fileSystem = await createBrowserFileSystem();
  const network = createSwitchableNetwork(createBrowserFileTransfer(fileSystem));

  const services: Services = {
    config: { catalogueUrl, appVersion: packageJson.version, decimalSeparator: '.' },
    appState: AppState,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => void navigator.clipboard.writeText(text),
    },
    connectivity: network.connectivity,
    DatePicker: BrowserDatePicker,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSystem,
    fileTransfer: network.fileTransfer,
    haptics: { playTick: () => undefined },
    keyValueStorage: {
      getItem: async key => (await get<string>(key)) ?? null,
      setItem: (key, value) => set(key, value),
      removeItem: key => del(key),
      getAllKeys: () => keys<string>(),
    },
    openedDocuments: createDroppedDocuments(fileSystem),
    shareSheet: createBrowserShareSheet(fileSystem),
    sqlDriver: createBrowserSqlDriver(sqlite3, fileSystem),
    WakeLock: () => null,
    zipArchiver: createZipArchiver(fileSystem),
  };
  return { services, network };
}
