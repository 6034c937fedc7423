import type { DocumentPicker, FileSystem, ShareSheet } from '@app/services/types';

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

export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
      if (!file) return null;
      // The app benchmark times an import from this mark.
      performance.mark('userAction');
      return {
        fileName: file.name,
        sizeBytes: file.size,
        async copyToCache() {
          const copyPath = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
          await fileSystem.writeBytes(copyPath, new Uint8Array(await file.arrayBuffer()));
          return copyPath;
        },
      };
    },
  };
}
