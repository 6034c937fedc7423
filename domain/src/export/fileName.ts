import dayjs from 'dayjs';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The first word of the file's name, and the name of its sheet. */
export type ExportTitle = 'Requisition' | 'Receipt';

export interface ExportFileName {
  isReceipt: boolean;
  /** As the name spells it: `001-2027` for `001/2027`, and `untitled` for none. */
  reference: string;
  /** Local time, to the minute. */
  exportedAt: Date;
  /** 1 for the first export of a minute. */
  copyNumber: number;
}

const TIMESTAMP_FORMAT = 'YYYYMMDD-HHmm';
const FILE_NAME = /^(?:Requisition|Receipt)_(.+)_(\d{8}-\d{4})(?:_(\d+))?\.xlsx$/;
/** Reserved by a file system or in a file URL, invisible, or half of a surrogate pair. */
const UNSAFE_CHARACTER = /[<>:"/\\|?*#%\p{Cc}\p{Cf}\p{Cs}\p{Cn}]/gu;

/** File systems on phones and in offices ignore letter case and Unicode composition. */
function getComparisonKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

/** Returns a name that is not in `existingFileNames`: later exports in one minute end in `_2`, `_3`. */
export function getExportFileName(
  reference: string,
  exportedAt: Date,
  existingFileNames: string[],
  title: ExportTitle = 'Requisition',
): string {
  const safeReference = reference.replace(/\s+/g, ' ').trim().replace(UNSAFE_CHARACTER, '-');
  const timestamp = dayjs(exportedAt).format(TIMESTAMP_FORMAT);
  const baseName = `${title}_${safeReference || 'untitled'}_${timestamp}`;
  const existingKeys = new Set(existingFileNames.map(getComparisonKey));

  let fileName = `${baseName}.xlsx`;
  for (let copyNumber = 2; existingKeys.has(getComparisonKey(fileName)); copyNumber++) {
    fileName = `${baseName}_${copyNumber}.xlsx`;
  }
  return fileName;
}

/** Returns null for a name that `getExportFileName` does not produce. */
export function parseExportFileName(fileName: string): ExportFileName | null {
  const [, reference, timestamp, copyNumber = '1'] = FILE_NAME.exec(fileName) ?? [];
  if (reference === undefined || timestamp === undefined) return null;

  const exportedAt = dayjs(timestamp.replace(/(....)(..)(..)-(..)(..)/, '$1-$2-$3 $4:$5'));
  if (!timestamp.startsWith(exportedAt.format('YYYYMMDD'))) return null;
  return {
    isReceipt: fileName.startsWith('Receipt'),
    reference,
    exportedAt: exportedAt.toDate(),
    copyNumber: Number(copyNumber),
  };
}
