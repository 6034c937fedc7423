import type { FileSystem } from '@app/services/types';
import type { AppThunk } from '@app/store/types';
import { discardPath, runInEmptyDirectory } from '@app/transfer/files';

/** Apart from a download's files, so that a download can continue meanwhile. */
function getContentDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/archive-content`;
}

/** A sent archive outlives the share sheet, because the receiving app may read it later. */
export function getSentArchiveDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/sent-archive`;
}

/** Runs one `operation` at a time, with an empty directory for the entries of an archive. */
export function runInContentDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (_dispatch, _getState, { services: { fileSystem }, taskRunners }) =>
    taskRunners.archives.replaceTask(() =>
      runInEmptyDirectory(fileSystem, getContentDirectory(fileSystem), operation),
    );
}

/** Removes what an earlier run of the app left. It never rejects. */
export function removeStaleArchives(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { fileSystem }, taskRunners }) =>
    taskRunners.archives.replaceTask(async () => {
      await discardPath(fileSystem, getContentDirectory(fileSystem));
      await discardPath(fileSystem, getSentArchiveDirectory(fileSystem));
    });
}
