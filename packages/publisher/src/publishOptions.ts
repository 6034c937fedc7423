import type { ItemListOptions } from '@forepeak/domain/table/itemList';

import { PublishError } from './publishError';
import type { CarriedOptions } from './releases/carriedOptions';
import { assertValidVersion } from './releases/versions';

/** The notice must fit in the print footer of an exported workbook, which Excel limits. */
const MAX_NOTICE_LENGTH = 200;

export type PublishProgress =
  | { stage: 'reading' | 'building' | 'writing' }
  | { stage: 'images'; completedCount: number; totalCount: number };

export interface PublishOptions
  extends Pick<ItemListOptions, 'columns' | 'encoding'>, Partial<Pick<CarriedOptions, 'notice'>> {
  itemsFile: string;
  version: string;
  releasesDirectory: string;
  /** Without it, the list's image column is ignored. */
  imagesDirectory?: string;
  /** The company form. Null removes it, and by default the previous release's is kept. */
  formFile?: string | null;
  skipInvalid?: boolean;
  allowRemovals?: boolean;
  /** An ISO 8601 date or time. Defaults to now. */
  publishedAt?: string;
  onProgress?(progress: PublishProgress): void;
}

function parseNotice(text: string): string {
  const notice = text.trim();
  // An unset shell variable gives an empty value, which must not remove the notice.
  if (notice === '') {
    throw new PublishError('--notice is empty. To publish without a notice, pass --no-notice.');
  }
  if (notice.length > MAX_NOTICE_LENGTH) {
    throw new PublishError(
      `The notice has ${notice.length} characters; the limit is ${MAX_NOTICE_LENGTH}.`,
    );
  }
  return notice;
}

/** Trims and validates the text options. */
export function parsePublishOptions(options: PublishOptions): PublishOptions {
  const version = options.version.trim();
  assertValidVersion(version);
  if (options.formFile?.trim() === '') {
    throw new PublishError('--form is empty. To publish without a form, pass --no-form.');
  }
  const notice = typeof options.notice === 'string' ? parseNotice(options.notice) : options.notice;
  return { ...options, version, notice };
}
