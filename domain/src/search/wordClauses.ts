import { type Alternative, type Clause, createAlternatives } from './clauses';
import { DESCRIPTION_MARKER } from './indexFormat';
import type { QuerySpellings, WordSpelling } from './spelling';
import { findSynonyms } from './synonymLookup';
import { COLOURS, isStopWord, listDerivedForms, listInflections, listPluralForms } from './words';

/** Alternatives to a typed phrase. Each one satisfies the clause of every word in the phrase. */
interface PhraseAlternatives {
  typedWords: string[];
  alternatives: Alternative[];
}

const WEIGHTS = {
  plural: 0.98,
  joined: 0.98,
  split: 0.9,
  synonym: 0.85,
  derived: 0.8,
  /** A completion, or the most likely correction, of a word that no name has. */
  replacement: 0.85,
  correction: 0.7,
  completion: 0.6,
  abbreviation: 0.5,
  description: 0.45,
};

/** Words that introduce a size or a quantity. Names often omit them. */
const MEASURE_WORDS = new Set(
  'approx cap capacity dia diam diameter height length no nos pc pcs piece pieces pkt qty size thick thickness type wide width'.split(
    ' ',
  ),
);
const MEASURE_WORD_WEIGHT = 0.3;
/** A letter usually labels a size (`L = 250`). These name a shape: `O-ring`, `V-belt`, `U-bolt`. */
const SHAPE_LETTERS = new Set('couvy');
/** In `red mop with handle`, the product counts more than the colour and what follows `with`. */
const QUALIFIER_WEIGHT = 0.7;
const MIN_PART_LENGTH = 3;
const MIN_ABBREVIATION_LENGTH = 4;

/** The first part may be one letter, as in `oring` and `vbelt`. */
function listSplits(word: string): string[][] {
  const splits: string[][] = [];
  for (let index = 1; index <= word.length - MIN_PART_LENGTH; index++) {
    if (index === 1 || index >= MIN_PART_LENGTH)
      splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}

/** Catalogues shorten a word by cutting its end (`REINF`) or dropping its vowels (`BRSH`). */
function listAbbreviations(word: string): string[] {
  const abbreviations = [word.charAt(0) + word.slice(1).replace(/[aeiou]/g, '')];
  for (let length = MIN_ABBREVIATION_LENGTH; length < word.length - 1; length++) {
    abbreviations.push(word.slice(0, length));
  }
  return abbreviations.filter(abbreviation => abbreviation.length >= MIN_ABBREVIATION_LENGTH);
}

/** Returns an alternative for each inflection of `phrase`, which is searched in place of `typedText`. */
function createSubstitutes(typedText: string, phrase: string[], weight: number): Alternative[] {
  return listInflections(phrase[phrase.length - 1] ?? '').map(lastWord => {
    const terms = [...phrase.slice(0, -1), lastWord];
    return { terms, weight, substitution: { typedText, searchedText: terms.join(' ') } };
  });
}

function listWordAlternatives(word: string, spelling: WordSpelling | undefined): Alternative[] {
  const { isKnown = true, corrections = [], misspellings = [], completions = [] } = spelling ?? {};
  const descriptionWords = [...listInflections(word), ...(isKnown ? [] : corrections)];
  return [
    ...createAlternatives([word], 1),
    ...createAlternatives(listPluralForms(word), WEIGHTS.plural),
    ...createAlternatives(listDerivedForms(word), WEIGHTS.derived),
    ...listInflections(word)
      .flatMap(listSplits)
      .map(terms => ({ terms, weight: WEIGHTS.split })),
    ...createAlternatives(completions, isKnown ? WEIGHTS.completion : WEIGHTS.replacement),
    ...corrections.flatMap((correction, index) => {
      const weight = !isKnown && index === 0 ? WEIGHTS.replacement : WEIGHTS.correction;
      return createSubstitutes(word, [correction], weight);
    }),
    ...createAlternatives(misspellings, WEIGHTS.correction),
    ...createAlternatives(listAbbreviations(word), WEIGHTS.abbreviation),
    ...createAlternatives(
      descriptionWords.map(form => DESCRIPTION_MARKER + form),
      WEIGHTS.description,
    ),
  ];
}

function getClauseWeight(word: string, precedingWords: string[]): number {
  const isSizeLabel = word.length === 1 && !SHAPE_LETTERS.has(word);
  if (isSizeLabel || MEASURE_WORDS.has(word)) return MEASURE_WORD_WEIGHT;
  const isQualifier =
    COLOURS.has(word) || precedingWords.includes('with') || precedingWords.includes('for');
  return isQualifier ? QUALIFIER_WEIGHT : 1;
}

/** Returns the alternatives for each two adjacent words written as one: `saw dust`, `sawdust`. */
function listJoinedPhrases(words: string[], spellings: QuerySpellings): PhraseAlternatives[] {
  return words.slice(1).map((_, index) => {
    const typedWords = words.slice(index, index + 2);
    const joinedWord = typedWords.join('');
    const corrections = spellings.correctionsByJoinedWord.get(joinedWord) ?? [];
    const alternatives = [
      ...createAlternatives(listInflections(joinedWord), WEIGHTS.joined),
      ...corrections.flatMap(correction =>
        createSubstitutes(typedWords.join(' '), [correction], WEIGHTS.correction),
      ),
    ];
    return { typedWords, alternatives };
  });
}

/** Returns the alternatives for each typed phrase that has synonyms, even if it is misspelled. */
function listSynonymPhrases(words: string[], spellings: QuerySpellings): PhraseAlternatives[] {
  const wordForms = words.map(word => {
    const spelling = spellings.spellingsByWord.get(word);
    const corrections = spelling?.isKnown === false ? spelling.corrections : [];
    return [word, ...corrections].flatMap(listInflections);
  });
  return words.flatMap((_, index) =>
    findSynonyms(wordForms.slice(index)).map(({ phrase, synonyms }) => {
      const typedWords = words.slice(index, index + phrase.length);
      const alternatives = synonyms.flatMap(synonym =>
        createSubstitutes(typedWords.join(' '), synonym, WEIGHTS.synonym),
      );
      return { typedWords, alternatives };
    }),
  );
}

/** Returns a clause for each of `words` but the stop words. `words` are in typed order. */
export function createWordClauses(words: string[], spellings: QuerySpellings): Clause[] {
  const phrases = [...listJoinedPhrases(words, spellings), ...listSynonymPhrases(words, spellings)];
  return [...new Set(words)]
    .filter(word => !isStopWord(word))
    .map(word => {
      const alternatives = [
        ...listWordAlternatives(word, spellings.spellingsByWord.get(word)),
        ...phrases.flatMap(phrase => (phrase.typedWords.includes(word) ? phrase.alternatives : [])),
      ];
      const weight = getClauseWeight(word, words.slice(0, words.indexOf(word)));
      return { kind: weight === 1 ? 'product' : 'qualifier', alternatives, weight };
    });
}
