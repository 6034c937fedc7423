import { z } from 'zod';

import { releaseSchema } from '@forepeak/domain/release';

import type { StoredEntry } from '@app/data/persistence/storedEntry';

import { categoryChoiceSchema } from './categoryChoice';

const downloadSizeSchema = z.object({
  imageCount: z.int().nonnegative(),
  /** Null if the backend lists no sizes. */
  sizeBytes: z.number().nonnegative().nullable(),
});

const imageJobSchema = z.object({
  /** What the job lacked when it was first planned for that catalogue. Null before its first plan. */
  total: downloadSizeSchema.extend({ catalogueSha256: z.string() }).nullable(),
  isPaused: z.boolean(),
});
/** An unfinished download of the chosen categories' images. */
export type ImageJob = z.infer<typeof imageJobSchema>;

const storedStateSchema = z.object({
  choice: categoryChoiceSchema,
  /** Format 1 stored no choice, so the first inventory adds the complete categories to it. */
  isMigrationPending: z.boolean(),
  job: imageJobSchema.nullable(),
  /** From the backend's latest release, for a catalogue that was installed from a file. */
  fetchedArchiveList: releaseSchema.pick({ sha256: true, imageArchives: true }).nullable(),
});
export type StoredImagesState = z.infer<typeof storedStateSchema>;

const version1Schema = storedStateSchema.pick({ fetchedArchiveList: true }).extend({
  job: z
    .object({
      catalogueSha256: z.string(),
      categoryIds: z.array(z.string()),
      totalSize: downloadSizeSchema,
      isPaused: z.boolean(),
    })
    .nullable(),
});

function migrateVersion1(value: unknown): StoredImagesState {
  const { job, fetchedArchiveList } = version1Schema.parse(value);
  return {
    choice: job?.categoryIds ?? [],
    isMigrationPending: true,
    job: job && {
      total: { ...job.totalSize, catalogueSha256: job.catalogueSha256 },
      isPaused: job.isPaused,
    },
    fetchedArchiveList,
  };
}

export const IMAGES_ENTRY: StoredEntry<StoredImagesState> = {
  key: 'images',
  formatVersion: 2,
  schema: storedStateSchema,
  migrations: { 1: migrateVersion1 },
};
