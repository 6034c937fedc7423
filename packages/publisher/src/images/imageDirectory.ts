import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { groupBy } from '@forepeak/domain/collections';

/** Returns the files that an image name can mean, as paths relative to the images directory. */
type ImageFinder = (imageName: string) => string[];

/** macOS stores names decomposed, and lists made on Windows use backslashes. */
function normalizePath(filePath: string): string {
  return filePath.normalize('NFC').replaceAll('\\', '/');
}

function getLookupKey(filePath: string): string {
  return normalizePath(filePath).toLowerCase();
}

/**
 * Lists `imagesDirectory` with its subdirectories. Names are only looked up in that list, so a
 * name never reaches a file outside it. The best kind of match wins: the exact relative path, that
 * path in any letter case, the file name, the file name without its extension.
 */
export async function createImageFinder(imagesDirectory: string): Promise<ImageFinder> {
  const entries = await readdir(imagesDirectory, { recursive: true, withFileTypes: true });
  const files = entries
    .filter(entry => !entry.isDirectory())
    .map(entry => path.relative(imagesDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
  const filesByExactPath = groupBy(files, normalizePath);
  const filesByPath = groupBy(files, getLookupKey);
  const filesByName = groupBy(files, file => getLookupKey(path.basename(file)));
  const filesByStem = groupBy(files, file => getLookupKey(path.parse(file).name));

  return imageName => {
    const lookupKey = getLookupKey(imageName);
    return (
      filesByExactPath.get(normalizePath(imageName)) ??
      filesByPath.get(lookupKey) ??
      filesByName.get(lookupKey) ??
      filesByStem.get(lookupKey) ??
      []
    );
  };
}
