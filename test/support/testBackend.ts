import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import { ANNOTATION_FIELDS } from '@forepeak/domain/catalogue/optionalTables';
import type { Release } from '@forepeak/domain/release';
import { publishCatalogue } from '@forepeak/publisher/publishCatalogue';

import { type DevBackend, startDevBackend } from '@dev/backend/devBackend';
import { TEST_ITEMS, type TestItem } from '@test/factories/items';

import { addCleanupTask, createTemporaryDirectory } from './cleanup';

const COLUMNS = [
  'code',
  'name',
  'unit',
  'description',
  'section',
  'subsection',
  'image',
  ...ANNOTATION_FIELDS,
];

/** A deployment serves under a secret path, so every App test does too. */
const BASE_PATH = '/4f1c9a7e';

export interface ReleaseOptions {
  items?: TestItem[];
  version?: string;
  notice?: string;
  formFile?: string;
  imagesDirectory?: string;
}

export interface TestBackend extends DevBackend {
  releasesDirectory: string;
  firstRelease: Release;
  publishRelease(options: ReleaseOptions): Promise<Release>;
}

/** Publishes a release with the real publisher, and serves it until the current test ends. */
export async function startTestBackend(
  firstReleaseOptions: ReleaseOptions = {},
): Promise<TestBackend> {
  const directory = createTemporaryDirectory();
  const releasesDirectory = path.join(directory, 'releases');
  const itemsFile = path.join(directory, 'items.csv');

  async function publishRelease({
    items = TEST_ITEMS,
    version = '2027.1',
    ...options
  }: ReleaseOptions): Promise<Release> {
    await writeFile(itemsFile, Papa.unparse(items, { columns: COLUMNS }));
    const { release } = await publishCatalogue({
      itemsFile,
      version,
      releasesDirectory,
      allowRemovals: true,
      ...options,
    });
    return release;
  }

  const firstRelease = await publishRelease(firstReleaseOptions);
  const backend = await startDevBackend({ releasesDirectory, basePath: BASE_PATH });
  addCleanupTask(() => backend.close());
  return { ...backend, releasesDirectory, firstRelease, publishRelease };
}
