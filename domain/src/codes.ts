export const CODE_LENGTH = 6;
export const SECTION_ID_LENGTH = 4;
const CATEGORY_ID_LENGTH = 2;

/** What people write before a code: `IMPA`, `impa code:`, `IMPA No.`. */
export const CODE_LABEL = /\bimpa[ -]?(?:code)? ?(?:no|nr)?(?![a-z])[ :=#.-]*/i;
/** A code within other text: `IMPA 23 29 08`. */
export const LABELLED_CODE = new RegExp(
  String.raw`${CODE_LABEL.source}\d\d[ .-]?\d\d[ .-]?\d\d\b`,
  'i',
);
const LEADING_CODE_LABEL = new RegExp(`^${CODE_LABEL.source}`, 'i');
/** Zero-width and direction marks, which come with text copied from mail and web pages. */
export const INVISIBLE_CHARACTER = /[\u200b-\u200f\u202a-\u202e\u2060]/g;
const CODE_DIGITS = /^(\d\d)[\s.-]?(\d\d)[\s.-]?(\d\d)$/;
/** Digits, which may be in pairs, with the label and punctuation that are copied with them. */
const CODE_QUERY =
  /^(?:code)?[ :#(]*(\d{1,6}|\d\d[ .-]\d\d|\d\d[ .-]?\d\d[ .-]?\d\d|\d\d([ ./-])\d\d\2\d\d?)[ ),.:;-]*$/i;

/** Removes a leading "IMPA" label and normalises full-width digits, dashes and white space. */
export function normalizeCodeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LEADING_CODE_LABEL, '');
}

/** Returns the six-digit code that `text` spells (`23 29 08`, `23.2908`, `IMPA 232908`), or null. */
export function parseCode(text: string): string | null {
  const match = CODE_DIGITS.exec(normalizeCodeText(text));
  return match ? match.slice(1).join('') : null;
}

/**
 * Returns the one to six digits that a search query spells, or null. It accepts more than
 * `parseCode`, because in a table `23/01/01` may be a date and `23.01` a price.
 */
export function parseCodePrefix(query: string): string | null {
  const text = normalizeCodeText(query);
  const digits = CODE_QUERY.exec(text)?.[1]?.replace(/\D/g, '');
  // With punctuation, a few digits are a size: `#120`, `10.`.
  return digits && (digits === text || digits.length >= SECTION_ID_LENGTH) ? digits : null;
}

/** Converts a code's numeric form, such as a rowid, to text with its leading zeros. */
export function formatCode(codeNumber: number): string {
  return String(codeNumber).padStart(CODE_LENGTH, '0');
}

export function getCategoryId(code: string): string {
  return code.slice(0, CATEGORY_ID_LENGTH);
}

export function getSectionId(code: string): string {
  return code.slice(0, SECTION_ID_LENGTH);
}
