import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';

import { groupBy } from '@forepeak/domain/collections';
import type { RowLocation } from '@forepeak/domain/table/sheet';

import { PublishError } from '../publishError';
import type { OutputFile } from '../releases/files';
import { loadConversionCache, type PublishedImage } from './conversionCache';
import { createImageFinder } from './imageDirectory';

const MAX_SOURCE_MEGABYTES = 100;

/** One zip holds the database and every image, and a zip has at most 65,535 entries and 4 GiB. */
const MAX_IMAGE_COUNT = 65_000;
const MAX_OUTPUT_MEGABYTES = 3_000;

interface ImageRow extends RowLocation {
  imageNames: string[];
}

export interface ImageError {
  imageName: string;
  message: string;
  rows: RowLocation[];
}

export interface ImageReport {
  /** Files with equal content count once. */
  imageCount: number;
  convertedCount: number;
  sourceBytes: number;
  outputBytes: number;
  errors: ImageError[];
}

export interface PreparedImages {
  imagesByKey: Map<string, Uint8Array>;
  /** Omits the images that have an error. */
  getImageKeys(row: ImageRow): string[];
  cacheFile: OutputFile;
  report: ImageReport;
}

interface ImageOptions {
  imagesDirectory: string;
  releasesDirectory: string;
  onProgress(counts: { completedCount: number; totalCount: number }): void;
}

interface ConversionResults {
  imagesByFile: Map<string, PublishedImage>;
  errorsByFile: Map<string, string>;
  sourceBytes: number;
  cacheFile: OutputFile;
}

async function readSourceImage(filePath: string): Promise<Buffer> {
  if ((await stat(filePath)).size > MAX_SOURCE_MEGABYTES * 1_000_000) {
    throw new Error(`the file is larger than ${MAX_SOURCE_MEGABYTES} MB`);
  }
  return readFile(filePath);
}

async function convertFiles(files: string[], options: ImageOptions): Promise<ConversionResults> {
  const cache = await loadConversionCache(options.releasesDirectory);
  const imagesByFile = new Map<string, PublishedImage>();
  const errorsByFile = new Map<string, string>();
  let sourceBytes = 0;

  async function convertFile(file: string): Promise<void> {
    try {
      const source = await readSourceImage(path.join(options.imagesDirectory, file));
      imagesByFile.set(file, await cache.getOrConvertImage(source));
      sourceBytes += source.length;
    } catch (error) {
      errorsByFile.set(file, (error as Error).message.replace(/\s+/g, ' ').trim());
    }
    const completedCount = imagesByFile.size + errorsByFile.size;
    options.onProgress({ completedCount, totalCount: files.length });
  }

  await pMap(files, convertFile, { concurrency: availableParallelism() });
  return { imagesByFile, errorsByFile, sourceBytes, cacheFile: cache.createCacheFile() };
}

export function assertImagesFitInArchive(imageCount: number, outputBytes: number): void {
  const outputMegabytes = Math.ceil(outputBytes / 1_000_000);
  if (imageCount > MAX_IMAGE_COUNT || outputMegabytes > MAX_OUTPUT_MEGABYTES) {
    throw new PublishError(
      `The release has ${imageCount} images of ${outputMegabytes} MB in total; ` +
        `the limits are ${MAX_IMAGE_COUNT} images and ${MAX_OUTPUT_MEGABYTES} MB.`,
    );
  }
}

/** Finds and converts the images that `rows` name. It writes nothing. */
export async function prepareImages(
  rows: ImageRow[],
  options: ImageOptions,
): Promise<PreparedImages> {
  const findFiles = await createImageFinder(options.imagesDirectory);
  const references = rows.flatMap(row => row.imageNames.map(imageName => ({ imageName, row })));
  const referencesByName = groupBy(references, reference => reference.imageName);
  const unambiguousFiles = [...referencesByName.keys()]
    .map(findFiles)
    .filter(files => files.length === 1)
    .flat();
  const { imagesByFile, errorsByFile, sourceBytes, cacheFile } = await convertFiles(
    [...new Set(unambiguousFiles)],
    options,
  );

  const imageKeysByName = new Map<string, string>();
  const errors: ImageError[] = [];
  for (const [imageName, nameReferences] of referencesByName) {
    const files = findFiles(imageName);
    const [file = ''] = files;
    const image = imagesByFile.get(file);
    const location = { imageName, rows: nameReferences.map(reference => reference.row) };
    if (files.length > 1) errors.push({ ...location, message: `matches ${files.join(' and ')}` });
    else if (image) imageKeysByName.set(imageName, image.imageKey);
    else errors.push({ ...location, message: errorsByFile.get(file) ?? 'not found' });
  }

  const images = [...imagesByFile.values()];
  const imagesByKey = new Map(images.map(image => [image.imageKey, image.bytes]));
  const outputBytes = [...imagesByKey.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  assertImagesFitInArchive(imagesByKey.size, outputBytes);
  return {
    imagesByKey,
    getImageKeys: row => [
      ...new Set(row.imageNames.flatMap(imageName => imageKeysByName.get(imageName) ?? [])),
    ],
    cacheFile,
    report: {
      imageCount: imagesByKey.size,
      convertedCount: images.filter(image => !image.isReused).length,
      sourceBytes,
      outputBytes,
      errors,
    },
  };
}
