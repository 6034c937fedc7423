import dayjs from 'dayjs';

export const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_GIGABYTE = 1_000_000_000;

/** Uses decimal units, as phone storage settings and satellite tariffs do. */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_GIGABYTE) return `${(sizeBytes / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
  if (sizeBytes >= BYTES_PER_MEGABYTE) return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
}

/** Names the month, because crews mix day-first and month-first conventions. */
export function formatDate(date: string | Date): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatDateTime(date: string | Date): string {
  return dayjs(date).format('D MMM YYYY, HH:mm');
}

type OptionalText = string | false | null | undefined;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into an accessibility label, with a pause after each. */
export function joinLabelParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
