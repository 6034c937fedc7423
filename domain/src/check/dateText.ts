import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

dayjs.extend(customParseFormat);

const DATE_FORMATS = ['YYYY M D', 'D M YYYY', 'D M YY', 'D MMM YYYY', 'D MMM YY', 'MMM D YYYY'];
const MONTH_FIRST_FORMATS = ['M D YYYY', 'M D YY'];
const MAX_DATE_LENGTH = 60;

/** Rewrites `03rd-FEBRUARY-27` as `3 Feb 27`, without a time of day. */
function normalizeDateText(text: string): string {
  const words = text
    .toLowerCase()
    .replace(/[t\s]\d+:\d\d.*/, '')
    .replace(/(\d)(?:st|nd|rd|th)/, '$1')
    .match(/[1-9]\d*|[a-z]+/g);
  return (words ?? [])
    .map(word => (/\d/.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1, 3)))
    .join(' ');
}

/** Returns each ISO date that `text` can mean: two for `03/02/2027`, none for `ASAP`. */
export function listPossibleDates(text: string): string[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  // No country writes the month first with dots.
  const formats = /\d\.\d/.test(text) ? DATE_FORMATS : [...DATE_FORMATS, ...MONTH_FIRST_FORMATS];
  const normalizedText = normalizeDateText(text);
  const dates = formats
    .map(format => dayjs(normalizedText, format, true))
    .filter(date => date.isValid());
  return [...new Set(dates.map(date => date.format('YYYY-MM-DD')))];
}
