import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

import { createNodeFileSystem } from '@test/fakes/nodeFileSystem';
import { shareModule } from '@test/native/fakeNativeModules';
import { createTemporaryDirectory } from '@test/support/cleanup';

import { createShareSheet } from './shareSheet';

let fileSystem;

beforeEach(() => {
  fileSystem = createNodeFileSystem(createTemporaryDirectory());
  shareModule.open.mockResolvedValue({ success: true });
});

async function shareDocument(fileName, text) {
  const filePath = `${fileSystem.documentDirectory}/${fileName}`;
  await fileSystem.writeText(filePath, text);
  await createShareSheet(fileSystem).shareFile({ filePath, mimeType: 'text/plain' });
}

function getSharedPath() {
  const [options] = shareModule.open.mock.lastCall;
  return fileURLToPath(Platform.OS === 'ios' ? options.urls[0] : options.url);
}

it('shares a copy in the cache directory', async () => {
  await shareDocument('a.xlsx', 'content');

  expect(getSharedPath()).toContain(fileSystem.cacheDirectory);
  expect(readFileSync(getSharedPath(), 'utf8')).toBe('content');
});

it('makes no copy of a file that is in the cache directory', async () => {
  const filePath = `${fileSystem.cacheDirectory}/catalogue.zip`;

  await createShareSheet(fileSystem).shareFile({ filePath, mimeType: 'application/zip' });

  expect(getSharedPath()).toBe(filePath);
});

it('keeps a file name with characters that are reserved in a URL', async () => {
  await shareDocument('Dæk #1 50%.xlsx', 'content');

  expect(getSharedPath()).toMatch(/\/Dæk #1 50%\.xlsx$/);
});

it('replaces the copy from an earlier share', async () => {
  await shareDocument('a.xlsx', 'first');

  await shareDocument('a.xlsx', 'second');

  expect(readFileSync(getSharedPath(), 'utf8')).toBe('second');
});

it('resolves when the user dismisses the sheet', async () => {
  const message = Platform.select({ ios: '', android: 'CANCELED' });
  shareModule.open.mockResolvedValue({ success: false, message });

  await expect(shareDocument('a.xlsx', 'content')).resolves.toBeUndefined();
});
