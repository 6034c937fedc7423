import { AppState } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '@app/services/types';

import { clipboard } from './clipboard';
import { readAppConfig } from './config';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { createOpenedDocuments } from './openedDocuments';
import { createShareSheet } from './shareSheet';
import { sqlDriver } from './sqlDriver';
import { WakeLock } from './WakeLock';
import { zipArchiver } from './zipArchiver';

export async function createServices(): Promise<Services> {
  const fileSystem = await createFileSystem();
  return {
    config: readAppConfig(),
    appState: AppState,
    clipboard,
    connectivity: createConnectivity(),
    DatePicker,
    documentPicker,
    fileSystem,
    fileTransfer,
    haptics,
    // This is SQLite. On iOS, the library's default instance can lose a value in a failed write.
    keyValueStorage: createAsyncStorage('forepeak'),
    openedDocuments: createOpenedDocuments(fileSystem),
    shareSheet: createShareSheet(fileSystem),
    sqlDriver,
    WakeLock,
    zipArchiver,
  };
}
