import { queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import { getLetterMask } from './indexFormat';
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

/** A word that is not rare is spelled correctly, so only the words that start like it are read. */
const SIMILAR_WORDS_SQL = `
  WITH typed_words AS MATERIALIZED (
    SELECT value ->> 'word' AS word, value ->> 'mask' AS mask, iif(
      EXISTS (
        SELECT * FROM json_each(lookups.value, '$.forms') AS forms
        CROSS JOIN terms ON term = forms.value WHERE item_count > ${MAX_RARE_ITEM_COUNT}
      ),
      json_array(substr(value ->> 'word', 1, 2)),
      value -> 'prefixes'
    ) AS prefixes
    FROM json_each(?) AS lookups
  )
  SELECT json_group_array(json_array(word, json((
    SELECT json_group_array(
      json_object('word', term, 'itemCount', item_count) ORDER BY item_count DESC, term
    )
    FROM json_each(prefixes) CROSS JOIN terms ON term >= value AND term < value || '{'
    WHERE (
      ${formatHasAtMostTwoBits('mask & ~letter_mask')}
      AND (
        (${formatHasAtMostTwoBits('letter_mask & ~mask')} AND abs(length(term) - length(word)) <= 2)
        OR instr(term, word) = 1
      )
    )
  )))) AS json
  FROM typed_words`;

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
  const prefixesByWord = new Map<string, string[]>();
  for (const word of joinedWords) prefixesByWord.set(word, [word.slice(0, 3)]);
  for (const word of words) prefixesByWord.set(word, listInitials(word));
  const lookups = [...prefixesByWord]
    .map(([word, prefixes]) => ({
      word,
      prefixes,
      forms: listInflections(word),
      mask: getLetterMask(word),
    }))
    .filter(({ mask }) => mask !== null);
  return new Map(
    await queryJsonValues<[string, CountedWord[]]>(connection, SIMILAR_WORDS_SQL, [
      JSON.stringify(lookups),
    ]),
  );
}
