import { SYNONYM_GROUPS } from './synonyms';

/** A phrase and its synonyms, each as words. */
interface SynonymEntry {
  phrase: string[];
  synonyms: string[][];
}

interface SynonymIndex {
  entriesByFirstWord: Map<string, SynonymEntry[]>;
  wordsByInitial: Map<string, string[]>;
}

let cachedIndex: SynonymIndex | undefined;

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key) ?? [];
  if (!values.includes(value)) values.push(value);
  map.set(key, values);
}

/** The index has no word positions, so `s s` would match every item that has one `s`. */
function isSearchable(phrase: string[]): boolean {
  return new Set(phrase.join('')).size > 1 || phrase.length === 1;
}

function getSynonymIndex(): SynonymIndex {
  if (cachedIndex) return cachedIndex;
  cachedIndex = { entriesByFirstWord: new Map(), wordsByInitial: new Map() };
  for (const group of SYNONYM_GROUPS) {
    const phrases = group.split(', ').map(phrase => phrase.split(' '));
    for (const phrase of phrases) {
      const synonyms = phrases.filter(
        otherPhrase => otherPhrase !== phrase && isSearchable(otherPhrase),
      );
      appendValue(cachedIndex.entriesByFirstWord, phrase[0] ?? '', { phrase, synonyms });
      for (const word of phrase) appendValue(cachedIndex.wordsByInitial, word.charAt(0), word);
    }
  }
  return cachedIndex;
}

/** Returns the words of all synonyms that start with the letter `initial`. */
export function listSynonymWords(initial: string): string[] {
  return getSynonymIndex().wordsByInitial.get(initial) ?? [];
}

/** Returns the phrases that the typed words start with. Each word is given as its possible forms. */
export function findSynonyms(typedWordForms: string[][]): SynonymEntry[] {
  return (typedWordForms[0] ?? [])
    .flatMap(form => getSynonymIndex().entriesByFirstWord.get(form) ?? [])
    .filter(({ phrase }) => phrase.every((word, index) => typedWordForms[index]?.includes(word)));
}
