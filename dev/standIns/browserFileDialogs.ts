import type {
  DocumentPicker,
  FileSystem,
  OpenedDocuments,
  PickedDocument,
  ShareSheet,
} from '@app/services/types';

/** Hands the file over as a browser download. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile({ filePath, mimeType }) {
      const bytes = new Uint8Array(await fileSystem.readBytes(filePath));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = filePath.slice(filePath.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function createDocument(fileSystem: FileSystem, file: File): PickedDocument {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    async copyToCache() {
      const copyPath = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
      await fileSystem.writeBytes(copyPath, new Uint8Array(await file.arrayBuffer()));
      return copyPath;
    },
  };
}

export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
      if (!file) return null;
      // The app benchmark times an import from this mark.
      performance.mark('userAction');
      return createDocument(fileSystem, file);
    },
  };
}

/** Dropping a file on the page stands in for "Open with Forepeak". */
export function createDroppedDocuments(fileSystem: FileSystem): OpenedDocuments {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const { signal } = controller;
      addEventListener('dragover', event => event.preventDefault(), { signal });
      addEventListener(
        'drop',
        event => {
          event.preventDefault();
          const file = event.dataTransfer?.files[0];
          if (file) listener({ ...createDocument(fileSystem, file), sizeBytes: null });
        },
        { signal },
      );
      return () => controller.abort();
    },
  };
}
