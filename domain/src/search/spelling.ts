import type { SqlConnection } from '../catalogue/sqlConnection';
import { getEditDistance } from './editDistance';
import { type CountedWord, MAX_RARE_ITEM_COUNT, readSimilarWords } from './similarWords';
import { listSynonymWords } from './synonymLookup';
import { listInflections } from './words';

/** What the catalogue's names say about one typed word. */
export interface WordSpelling {
  /** True if the word or its plural occurs in a name or in a synonym. */
  isKnown: boolean;
  /** The words that the user may have meant, most likely first. */
  corrections: string[];
  /** Rarer words one edit away, which are usually the catalogue's own misspellings. */
  misspellings: string[];
  /** The most frequent longer words that start with it. */
  completions: string[];
}

export interface QuerySpellings {
  /** Omits the words that are too short to correct or not in the Latin alphabet. */
  spellingsByWord: Map<string, WordSpelling>;
  /** For adjacent words written as one, the words one edit away: `lifebouy` gives `lifebuoy`. */
  correctionsByJoinedWord: Map<string, string[]>;
}

const MIN_CORRECTED_LENGTH = 4;
const MIN_JOINED_PART_LENGTH = 3;
/** From this length, a word one edit away is rarely a different word, and two edits are allowed. */
const LONG_WORD_LENGTH = 7;
/** A word this many times more frequent is suggested even though a nearer word exists. */
const MIN_FREQUENCY_RATIO = 4;
const MAX_SUGGESTION_COUNT = 4;

/** Returns the consonant sounds of `word`. `lether` and `leather` both give `lthr`. */
function getPhoneticKey(word: string): string {
  return word
    .replace(/^[kp]n/, 'n')
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(.)\1/g, '$1')
    .replace(/\B[aeiouy]/g, '');
}

function isHomophone(word: string, other: CountedWord): boolean {
  return getPhoneticKey(word) === getPhoneticKey(other.word);
}

function listSuggestions(candidates: CountedWord[]): string[] {
  return [...new Set(candidates.map(({ word }) => word))].slice(0, MAX_SUGGESTION_COUNT);
}

function filterByDistance(
  word: string,
  candidates: CountedWord[],
  distance: number,
): CountedWord[] {
  return candidates.filter(other => getEditDistance(word, other.word, distance) === distance);
}

/** Returns the words that sound like `word` first, then the other near words. */
function correctUnknownWord(word: string, similarWords: CountedWord[]): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  const synonymWords = listSynonymWords(word.charAt(0)).map(text => ({ word: text, itemCount: 1 }));
  const candidates = [...similarWords, ...synonymWords];

  const oneEditWords = filterByDistance(word, candidates, 1);
  // The nearest word may be the catalogue's own misspelling of a much more frequent word.
  const minItemCount = (oneEditWords[0]?.itemCount ?? 0) * MIN_FREQUENCY_RATIO;
  const frequentWords = candidates.filter(other => other.itemCount >= minItemCount);
  const twoEditWords = filterByDistance(word, frequentWords, 2).filter(
    other =>
      isHomophone(word, other) || (word.length >= LONG_WORD_LENGTH && oneEditWords.length === 0),
  );
  const corrections = [...twoEditWords, ...oneEditWords];
  return listSuggestions([
    ...corrections.filter(other => isHomophone(word, other)),
    ...corrections,
  ]);
}

/** Returns the other spellings of a known word that `itemCount` names have. */
function listOtherSpellings(
  word: string,
  itemCount: number,
  otherWords: CountedWord[],
): CountedWord[] {
  if (word.length >= LONG_WORD_LENGTH) return filterByDistance(word, otherWords, 1);
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  const frequentWords = otherWords.filter(
    other => other.itemCount >= itemCount * MIN_FREQUENCY_RATIO,
  );
  // Omitting a silent letter (`shakle`) is a misspelling; changing a vowel (`belt`, `bolt`) is not.
  return filterByDistance(word, frequentWords, 1).filter(
    other =>
      itemCount <= MAX_RARE_ITEM_COUNT ||
      (other.word.length > word.length && isHomophone(word, other)),
  );
}

function getWordSpelling(word: string, similarWords: CountedWord[]): WordSpelling {
  const forms = listInflections(word);
  const otherWords = similarWords.filter(other => !forms.includes(other.word));
  const completions = listSuggestions(otherWords.filter(other => other.word.startsWith(word)));

  const itemCount = similarWords.find(other => forms.includes(other.word))?.itemCount;
  if (itemCount === undefined) {
    const isKnown = forms.some(form => listSynonymWords(word.charAt(0)).includes(form));
    const corrections = isKnown ? [] : correctUnknownWord(word, otherWords);
    return { isKnown, corrections, misspellings: [], completions };
  }

  const otherSpellings = listOtherSpellings(word, itemCount, otherWords);
  return {
    isKnown: true,
    corrections: listSuggestions(otherSpellings.filter(other => other.itemCount >= itemCount)),
    misspellings: listSuggestions(otherSpellings.filter(other => other.itemCount < itemCount)),
    completions,
  };
}

function joinAdjacentWords(words: string[]): string[] {
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1] ?? '';
    return Math.min(word.length, nextWord.length) >= MIN_JOINED_PART_LENGTH
      ? [word + nextWord]
      : [];
  });
}

/** `words` are in typed order. */
export async function readSpellings(
  connection: SqlConnection,
  words: string[],
): Promise<QuerySpellings> {
  const joinedWords = joinAdjacentWords(words).filter(word => word.length >= LONG_WORD_LENGTH);
  const spellings: QuerySpellings = {
    spellingsByWord: new Map(),
    correctionsByJoinedWord: new Map(),
  };
  for (const [word, similarWords] of await readSimilarWords(connection, words, joinedWords)) {
    if (words.includes(word)) {
      spellings.spellingsByWord.set(word, getWordSpelling(word, similarWords));
    } else {
      spellings.correctionsByJoinedWord.set(
        word,
        listSuggestions(filterByDistance(word, similarWords, 1)),
      );
    }
  }
  return spellings;
}
