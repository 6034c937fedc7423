import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Release } from '@forepeak/domain/release';
import { publishCatalogue } from '@forepeak/publisher/publishCatalogue';

import { createSampleForm } from './sampleForm';
import { writeSampleImages } from './sampleImages';
import { writeSampleItemList } from './sampleItemList';

const DEFAULT_VERSION = 'sample-1';
const SAMPLE_NOTICE = 'Sample catalogue. Its codes are invented and not for ordering.';

/** Publishes the sample catalogue and its images as the latest release in `releasesDirectory`. */
export async function publishSampleCatalogue(
  releasesDirectory: string,
  options: { version?: string } = {},
): Promise<Release> {
  const sourceDirectory = await mkdtemp(path.join(tmpdir(), 'forepeak-sample-'));
  try {
    const itemsFile = path.join(sourceDirectory, 'items.csv');
    const imagesDirectory = path.join(sourceDirectory, 'images');
    const formFile = path.join(sourceDirectory, 'PUR-04 Stores requisition.xlsx');
    await writeFile(formFile, await createSampleForm());
    await writeSampleItemList(itemsFile);
    await writeSampleImages(imagesDirectory);
    const { release } = await publishCatalogue({
      itemsFile,
      version: options.version ?? DEFAULT_VERSION,
      releasesDirectory,
      imagesDirectory,
      formFile,
      notice: SAMPLE_NOTICE,
    });
    return release;
  } finally {
    await rm(sourceDirectory, { recursive: true, force: true });
  }
}
