import type { OpenedDocuments, PickedDocument } from '@app/services/types';

interface FakeOpenedDocuments extends OpenedDocuments {
  openDocument(pickedDocument: PickedDocument): void;
}

/** Like Android, it reports no name or size. Like iOS, it gives up a document only once. */
export function createFakeOpenedDocuments(): FakeOpenedDocuments {
  let currentListener: ((openedDocument: PickedDocument) => void) | undefined;
  let launchDocument: PickedDocument | undefined;

  return {
    openDocument({ copyToCache }) {
      let isCopied = false;
      const openedDocument = {
        fileName: 'document',
        sizeBytes: null,
        async copyToCache() {
          if (isCopied) throw new Error('the document has been moved');
          isCopied = true;
          return copyToCache();
        },
      };
      if (currentListener) currentListener(openedDocument);
      else launchDocument = openedDocument;
    },
    subscribe(listener) {
      currentListener = listener;
      if (launchDocument) listener(launchDocument);
      launchDocument = undefined;
      return () => (currentListener = undefined);
    },
  };
}
