import { Platform } from 'react-native';

import { documentPickerModule } from '@test/native/fakeNativeModules';

import { documentPicker } from './documentPicker';

const DOCUMENT_URI = Platform.select({
  ios: 'file:///app/tmp/Inbox/Deck%20stores.csv',
  android: 'content://com.android.providers.downloads.documents/document/msf%3A31',
});

function pickDocument(metadata = {}) {
  documentPickerModule.pick.mockResolvedValue([
    { uri: DOCUMENT_URI, name: 'Deck stores.csv', size: 512, type: 'text/csv', ...metadata },
  ]);
  return documentPicker.pickDocument();
}

function setPickError(code) {
  documentPickerModule.pick.mockRejectedValue(Object.assign(new Error(code), { code }));
}

it('returns the name and size of the document', async () => {
  expect(await pickDocument()).toMatchObject({ fileName: 'Deck stores.csv', sizeBytes: 512 });
});

it('accepts a document whose provider reports no metadata', async () => {
  expect(await pickDocument({ name: null, size: null, type: null })).toMatchObject({
    fileName: 'document',
    sizeBytes: null,
  });
});

it('returns null on Cancel', async () => {
  setPickError('OPERATION_CANCELED');

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('rejects on any other error', async () => {
  setPickError('UNABLE_TO_OPEN_FILE_TYPE');

  await expect(documentPicker.pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

it('returns the decoded path of the cache copy', async () => {
  const document = await pickDocument();
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', sourceUri: DOCUMENT_URI, localUri: 'file:///app%20cache/1/document' },
  ]);

  expect(await document.copyToCache()).toBe('/app cache/1/document');
});

it('rejects when the copy fails', async () => {
  const document = await pickDocument();
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'error', sourceUri: DOCUMENT_URI, copyError: 'No space left on device' },
  ]);

  await expect(document.copyToCache()).rejects.toThrow('No space left on device');
});
