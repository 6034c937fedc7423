import { queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import { getLetterMask } from './indexFormat';
import { readItemCounts } from './postings';
import { listInflections } from './words';

/** A word of the catalogue's names, and the number of items that have it. */
export interface CountedWord {
  word: string;
  itemCount: number;
}

/** A word that at most this many names have may be misspelled. */
export const MAX_RARE_ITEM_COUNT = 5;

/** First letters that sound alike. */
const SIMILAR_INITIALS: Record<string, string> = {
  a: 'e',
  c: 'ks',
  e: 'ai',
  f: 'p',
  g: 'j',
  i: 'e',
  j: 'g',
  k: 'c',
  n: 'kp',
  r: 'w',
  s: 'c',
  v: 'w',
  w: 'v',
};

/** `n & (n - 1)` clears the lowest set bit of `n`. */
function formatHasAtMostTwoBits(bits: string): string {
  const remainingBits = `((${bits}) & ((${bits}) - 1))`;
  return `${remainingBits} & (${remainingBits} - 1) = 0`;
}

/** Two edits remove at most two letters, add at most two, and change the length by at most two. */
const IS_WITHIN_TWO_EDITS_SQL = `
  ${formatHasAtMostTwoBits('mask & ~letter_mask')}
  AND ${formatHasAtMostTwoBits('letter_mask & ~mask')}
  AND abs(length(term) - length(word)) <= 2`;

const IS_COMPLETION_SQL = 'mask & ~letter_mask = 0 AND instr(term, word) = 1';

/** Takes an array of `[word, mask, prefix]`. In ASCII, `{` follows `z`. */
const SIMILAR_WORDS_SQL = `
  WITH lookups (word, mask, prefix) AS MATERIALIZED (
    SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
  )
  SELECT json_group_array(json_array(word, term, item_count) ORDER BY item_count DESC, term) AS json
  FROM lookups CROSS JOIN terms ON term >= prefix AND term < prefix || '{'
  WHERE (${IS_WITHIN_TWO_EDITS_SQL}) OR (${IS_COMPLETION_SQL})`;

/** The second letter covers an extra or transposed first letter. */
function listInitials(word: string): string[] {
  return [...new Set(word.slice(0, 2) + (SIMILAR_INITIALS[word.charAt(0)] ?? ''))];
}

/**
 * Returns each word's completions and the words that two edits could reach, most frequent first.
 * The database does the lookup, so that no vocabulary is held in JavaScript memory. Most of
 * `joinedWords` are not words at all, so their first three letters are taken as correct.
 */
export async function readSimilarWords(
  connection: SqlConnection,
  words: string[],
  joinedWords: string[],
): Promise<Map<string, CountedWord[]>> {
  const itemCounts = await readItemCounts(connection, words.flatMap(listInflections));

  function listPrefixes(word: string): string[] {
    if (!words.includes(word)) return [word.slice(0, 3)];
    const isSpelledCorrectly = listInflections(word).some(
      form => (itemCounts.get(form) ?? 0) > MAX_RARE_ITEM_COUNT,
    );
    return isSpelledCorrectly ? [word.slice(0, 2)] : listInitials(word);
  }

  const checkedWords = [...new Set([...words, ...joinedWords])].filter(getLetterMask);
  const lookups = checkedWords.flatMap(word =>
    listPrefixes(word).map(prefix => [word, getLetterMask(word), prefix]),
  );
  const rows = await queryJsonValues<[string, string, number]>(connection, SIMILAR_WORDS_SQL, [
    JSON.stringify(lookups),
  ]);
  const similarWords = new Map(checkedWords.map(word => [word, [] as CountedWord[]]));
  for (const [checkedWord, word, itemCount] of rows) {
    similarWords.get(checkedWord)?.push({ word, itemCount });
  }
  return similarWords;
}
