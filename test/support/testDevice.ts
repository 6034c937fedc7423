import { randomUUID } from 'node:crypto';
import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { createElement } from 'react';
import { AppState, View } from 'react-native';

import { openNodeSqlConnection } from '@forepeak/publisher/database/nodeSqlConnection';

import type { PickedDocument, Services } from '@app/services/types';
import { createSwitchableNetwork } from '@dev/standIns/switchableNetwork';
import { createZipArchiver } from '@dev/standIns/zipArchiver';
import { FakeDatePicker } from '@test/fakes/FakeDatePicker';
import { createFakeOpenedDocuments } from '@test/fakes/fakeOpenedDocuments';
import { createMemoryStorage } from '@test/fakes/memoryStorage';
import { createNodeFileSystem } from '@test/fakes/nodeFileSystem';
import { nodeFileTransfer } from '@test/fakes/nodeFileTransfer';

import { createTemporaryDirectory } from './cleanup';

/** A phone's state, which outlives the app's process. Tests read and set its fields. */
export interface TestDevice {
  services: Services;
  storedValues: Map<string, string>;
  freeBytes: number;
  sharedFiles: { filePath: string; mimeType: string }[];
  /** The file that the user picks next. Null cancels the picker. */
  pickedFilePath: string | null;
  /** Opens a file from another app. If the app is not running, its next launch receives it. */
  openFile(filePath: string): Promise<void>;
  clipboardText: string;
  hapticTickCount: number;
  setIsConnected(isConnected: boolean): void;
}

async function createPickedDocument(
  filePath: string,
  cacheDirectory: string,
): Promise<PickedDocument> {
  return {
    fileName: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    async copyToCache() {
      const copyPath = `${cacheDirectory}/${randomUUID()}`;
      await copyFile(filePath, copyPath);
      return copyPath;
    },
  };
}

export function createTestDevice(catalogueUrl: string): TestDevice {
  const storedValues = new Map<string, string>();
  const fileSystem = createNodeFileSystem(createTemporaryDirectory(), () => device.freeBytes);
  const { connectivity, fileTransfer, setIsConnected } = createSwitchableNetwork(nodeFileTransfer);
  const openedDocuments = createFakeOpenedDocuments();

  const device: TestDevice = {
    storedValues,
    freeBytes: 8_000_000_000,
    sharedFiles: [],
    pickedFilePath: null,
    openFile: async filePath =>
      openedDocuments.openDocument(await createPickedDocument(filePath, fileSystem.cacheDirectory)),
    clipboardText: '',
    hapticTickCount: 0,
    setIsConnected,
    services: {
      config: { catalogueUrl, appVersion: '1.2.3', decimalSeparator: '.' },
      appState: AppState,
      clipboard: {
        readText: async () => device.clipboardText,
        writeText: text => void (device.clipboardText = text),
      },
      connectivity,
      DatePicker: FakeDatePicker,
      documentPicker: {
        pickDocument: async () =>
          device.pickedFilePath === null
            ? null
            : createPickedDocument(device.pickedFilePath, fileSystem.cacheDirectory),
      },
      fileSystem,
      fileTransfer,
      haptics: { playTick: () => void (device.hapticTickCount += 1) },
      keyValueStorage: createMemoryStorage(storedValues),
      openedDocuments,
      shareSheet: { shareFile: async file => void device.sharedFiles.push(file) },
      sqlDriver: { openReadOnly: async filePath => openNodeSqlConnection(filePath) },
      WakeLock: () => createElement(View, { testID: 'wakeLock' }),
      zipArchiver: createZipArchiver(fileSystem),
    },
  };
  return device;
}
