import { queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import { getEditDistance } from './editDistance';
import { getLetterMask } from './indexFormat';
import { listSynonymWords } from './synonymLookup';
import { listPluralForms } from './words';

/** What the catalogue's names say about one typed word. */
export interface WordSpelling {
  /** True if the word or its plural occurs in a name or in a synonym. */
  isKnown: boolean;
  corrections: string[];
  /** The most frequent longer words that start with it. */
  completions: string[];
}

type CountedWord = [word: string, itemCount: number];

const MIN_CORRECTED_LENGTH = 4;
/** From this length, a word one edit away is rarely a different word, and two edits are allowed. */
const LONG_WORD_LENGTH = 7;
/** A short, rare word is corrected only to a word that is this many times more frequent. */
const MIN_FREQUENCY_RATIO = 4;
const MAX_RARE_ITEM_COUNT = 5;
const MAX_SUGGESTION_COUNT = 4;

/** `n & (n - 1)` clears the lowest set bit of `n`. */
function formatHasAtMostTwoBits(bits: string): string {
  const remainingBits = `((${bits}) & ((${bits}) - 1))`;
  return `${remainingBits} & (${remainingBits} - 1) = 0`;
}

/** For each typed word: its completions, and the words that two edits could reach. */
const SIMILAR_WORDS_SQL = `
  WITH typed_words AS MATERIALIZED (
    SELECT key, value ->> 0 AS word, value ->> 1 AS mask, value -> 2 AS initials FROM json_each(?)
  )
  SELECT json_group_array(json((
    SELECT json_group_array(json_array(term, item_count) ORDER BY item_count DESC, term)
    FROM json_each(initials) CROSS JOIN terms ON term >= value AND term < value || '{'
    WHERE (
      ${formatHasAtMostTwoBits('mask & ~letter_mask')}
      AND (
        (${formatHasAtMostTwoBits('letter_mask & ~mask')} AND abs(length(term) - length(word)) <= 2)
        OR instr(term, word) = 1
      )
    )
  )) ORDER BY key) AS json
  FROM typed_words`;

/** First letters that sound alike. */
const SIMILAR_INITIALS: Record<string, string> = {
  a: 'e',
  c: 'ks',
  e: 'ai',
  f: 'p',
  i: 'e',
  k: 'c',
  n: 'k',
  r: 'w',
  s: 'c',
  v: 'w',
  w: 'v',
};

/** The second letter covers an extra or transposed first letter. */
function listInitials(word: string): string[] {
  return [...new Set(word.slice(0, 2) + (SIMILAR_INITIALS[word.charAt(0)] ?? ''))];
}

function listNearestWords(word: string, candidates: string[], maxDistance: number): string[] {
  const distances = candidates.map(candidate => getEditDistance(word, candidate, maxDistance));
  const minDistance = Math.min(maxDistance, ...distances);
  return candidates.filter((_, index) => distances[index] === minDistance);
}

function getWordSpelling(word: string, similarWords: CountedWord[]): WordSpelling {
  const forms = [word, ...listPluralForms(word)];
  const otherWords = similarWords.filter(entry => !forms.includes(entry[0]));
  const itemCount = similarWords.find(entry => forms.includes(entry[0]))?.[1] ?? 0;
  const synonymWords = listSynonymWords(word.charAt(0));
  const isKnown = itemCount > 0 || forms.some(form => synonymWords.includes(form));
  const isLong = word.length >= LONG_WORD_LENGTH;

  let corrections: string[] = [];
  if (!isKnown && word.length >= MIN_CORRECTED_LENGTH) {
    const candidates = new Set([...otherWords.map(entry => entry[0]), ...synonymWords]);
    corrections = listNearestWords(word, [...candidates], isLong ? 2 : 1);
  } else if (isLong || (word.length >= MIN_CORRECTED_LENGTH && itemCount <= MAX_RARE_ITEM_COUNT)) {
    const candidates = otherWords.filter(
      entry => isLong || entry[1] >= itemCount * MIN_FREQUENCY_RATIO,
    );
    corrections = listNearestWords(
      word,
      candidates.map(entry => entry[0]),
      1,
    );
  }

  const completions = otherWords.map(entry => entry[0]).filter(other => other.startsWith(word));
  return {
    isKnown,
    corrections: corrections.slice(0, MAX_SUGGESTION_COUNT),
    completions: completions.slice(0, MAX_SUGGESTION_COUNT),
  };
}

/** Looks `words` up in the database, so that no vocabulary is held in JavaScript memory. */
export async function readSpellings(
  connection: SqlConnection,
  words: string[],
): Promise<Map<string, WordSpelling>> {
  const checkedWords = [...new Set(words)].filter(word => getLetterMask(word) !== null);
  const similarWordLists = await queryJsonValues<CountedWord[]>(connection, SIMILAR_WORDS_SQL, [
    JSON.stringify(checkedWords.map(word => [word, getLetterMask(word), listInitials(word)])),
  ]);
  return new Map(
    checkedWords.map((word, index) => [word, getWordSpelling(word, similarWordLists[index] ?? [])]),
  );
}
