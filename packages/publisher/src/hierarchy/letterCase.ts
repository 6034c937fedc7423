import {
  CAPITALISED_WORDS,
  CONJUNCTIONS,
  MODIFIERS,
  PREPOSITIONS,
  PRODUCT_NOUNS,
  SECONDARY_NOUNS,
  SHORT_WORDS,
} from './vocabulary';

const COUNTRY_HOMONYMS = ['China', 'Jersey', 'Turkey'];

/** Flags and nautical publications are named after countries. */
function listCountryNames(): string[] {
  const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return letters
    .flatMap(first => letters.flatMap(second => regionNames.of(first + second) ?? []))
    .filter(name => !COUNTRY_HOMONYMS.includes(name));
}

const SPELLINGS = new Map(
  [...CAPITALISED_WORDS, ...listCountryNames()].map(word => [word.toLowerCase(), word]),
);

function isAcronym(word: string): boolean {
  const wordSets = [
    SHORT_WORDS,
    PRODUCT_NOUNS,
    SECONDARY_NOUNS,
    MODIFIERS,
    PREPOSITIONS,
    CONJUNCTIONS,
  ];
  return (
    /^(?:[a-z]{1,3}|[b-df-hj-np-tv-xz]+)$/.test(word) && !wordSets.some(words => words.has(word))
  );
}

/** Returns the spelling of a lower-case `word` for the middle of a sentence. */
export function restoreCapitals(word: string): string {
  return word.replace(
    /(?<!')\p{L}+/gu,
    part => SPELLINGS.get(part) ?? (isAcronym(part) ? part.toUpperCase() : part),
  );
}
