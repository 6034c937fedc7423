/** Starts each index term that comes from a description. Name terms have no marker. */
export const DESCRIPTION_MARKER = ':';

/** Ends an index term that stands for every term with that prefix. */
export const PREFIX_MARKER = '_';

/** The punctuation inside index terms. SQLite's tokenizer must not split at it. */
export const TERM_PUNCTUATION = `./-${DESCRIPTION_MARKER}${PREFIX_MARKER}`;

/**
 * A term or prefix with more postings than this is common. The table `terms` lists the name words,
 * the common terms, and what a common prefix expands to. Omitting the rest shrinks the download.
 */
export const MAX_RARE_POSTING_COUNT = 500;

const NAME_WORD = new RegExp(`^[^\\d${DESCRIPTION_MARKER}]+$`);
const SPELLING_WORD = /^[a-z]{3,}$/;
const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/** Returns whether `term` comes from a name and has no digit. The table `terms` lists all of these. */
export function isNameWord(term: string): boolean {
  return NAME_WORD.test(term);
}

/**
 * Returns a bit for each distinct letter of `term`, or null if it is not a word that spelling
 * correction considers. SQL compares masks to discard most words before any edit distance is computed.
 */
export function getLetterMask(term: string): number | null {
  if (!SPELLING_WORD.test(term)) return null;
  let mask = 0;
  for (let index = 0; index < term.length; index++) {
    mask |= 1 << (term.charCodeAt(index) - FIRST_LETTER_CODE);
  }
  return mask;
}
