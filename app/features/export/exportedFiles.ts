import {
  type ExportFileName,
  type ExportTitle,
  getExportFileName,
  parseExportFileName,
  XLSX_MIME_TYPE,
} from '@forepeak/domain/export/fileName';

import type { FileSystem, Services } from '@app/services/types';
import { assertFreeSpace } from '@app/transfer/files';

export interface ExportedFile extends ExportFileName {
  fileName: string;
  sizeBytes: number;
}

function getFilePath(fileSystem: FileSystem, fileName: string): string {
  return `${fileSystem.documentDirectory}/${fileName}`;
}

/** Returns the exports, newest first. The directory is the only record, as users can change it. */
export async function listExportedFiles(fileSystem: FileSystem): Promise<ExportedFile[]> {
  const entries = await fileSystem.listDirectory(fileSystem.documentDirectory);
  const files = entries.flatMap(({ name, sizeBytes, isDirectory }) => {
    const nameParts = isDirectory ? null : parseExportFileName(name);
    return nameParts ? [{ fileName: name, sizeBytes, ...nameParts }] : [];
  });
  return files.sort(
    (first, second) =>
      second.exportedAt.getTime() - first.exportedAt.getTime() ||
      second.copyNumber - first.copyNumber,
  );
}

/** Saves a workbook under an unused name, and returns that name. A failed write leaves no export. */
export async function saveExportedFile(
  fileSystem: FileSystem,
  bytes: Uint8Array,
  reference: string,
  exportedAt: Date,
  title?: ExportTitle,
): Promise<string> {
  const temporaryPath = `${fileSystem.cacheDirectory}/export.partial`;
  await assertFreeSpace(fileSystem, bytes.length);
  await fileSystem.writeBytes(temporaryPath, bytes);

  const entries = await fileSystem.listDirectory(fileSystem.documentDirectory);
  const fileName = getExportFileName(
    reference,
    exportedAt,
    entries.map(entry => entry.name),
    title,
  );
  await fileSystem.moveFile(temporaryPath, getFilePath(fileSystem, fileName));
  return fileName;
}

export function shareExportedFile(
  { fileSystem, shareSheet }: Services,
  fileName: string,
): Promise<void> {
  return shareSheet.shareFile({
    filePath: getFilePath(fileSystem, fileName),
    mimeType: XLSX_MIME_TYPE,
  });
}

export function deleteExportedFile(fileSystem: FileSystem, fileName: string): Promise<void> {
  return fileSystem.removePath(getFilePath(fileSystem, fileName));
}
