import { Linking, Platform } from 'react-native';
import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

import { documentPickerModule } from '@test/native/fakeNativeModules';

import { createOpenedDocuments } from './openedDocuments';

const isIos = Platform.OS === 'ios';
const ATTACHMENT_URI = isIos
  ? 'file:///private/app/Documents/Inbox/Deck%20stores.xlsx'
  : 'content://mail/attachments/17';
const fileSystem = {
  documentDirectory: '/app/Documents',
  cacheDirectory: '/app/Caches',
  copyFile: jest.fn(),
};

function recordDocuments(launchUri = null, openedDocuments = createOpenedDocuments(fileSystem)) {
  const documents = [];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUri);
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  openedDocuments.subscribe(openedDocument => documents.push(openedDocument));
  return { documents, openUri: url => addEventListener.mock.lastCall[1]({ url }) };
}

it('reports the document that launched the app to the first subscriber only', async () => {
  const openedDocuments = createOpenedDocuments(fileSystem);

  const first = recordDocuments(ATTACHMENT_URI, openedDocuments);
  const second = recordDocuments(ATTACHMENT_URI, openedDocuments);

  await waitFor(() => expect(first.documents).toHaveLength(1));
  expect(second.documents).toEqual([]);
});

it('reports a document that is opened while the app runs', () => {
  const { documents, openUri } = recordDocuments();

  openUri(ATTACHMENT_URI);

  expect(documents).toMatchObject([{ fileName: isIos ? 'Deck stores.xlsx' : 'document' }]);
});

it.each(['https://example.com/list.xlsx', isIos ? 'content://mail/17' : 'file:///data/app.db'])(
  'ignores %s',
  uri => {
    const { documents, openUri } = recordDocuments();

    openUri(uri);

    expect(documents).toEqual([]);
  },
);

it('takes an attachment through the picker library', async () => {
  const { documents, openUri } = recordDocuments();
  documentPickerModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/Caches/1/document' },
  ]);

  openUri(ATTACHMENT_URI);

  expect(await documents[0].copyToCache()).toBe('/app/Caches/1/document');
});

if (isIos) {
  it('copies a document that is opened in place, which the picker library would move', async () => {
    const { documents, openUri } = recordDocuments();
    openUri('file:///private/shared/Deck%20stores.xlsx');

    const copyPath = await documents[0].copyToCache();

    expect(fileSystem.copyFile).toHaveBeenCalledWith('/private/shared/Deck stores.xlsx', copyPath);
  });
}
