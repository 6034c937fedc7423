import { type Alternative, type Clause, createAlternatives } from './clauses';
import { DESCRIPTION_MARKER } from './indexFormat';
import type { WordSpelling } from './spelling';
import { findSynonyms } from './synonymLookup';
import { isStopWord, listDerivedForms, listPluralForms } from './words';

const WEIGHTS = {
  plural: 0.98,
  joined: 0.98,
  split: 0.9,
  synonym: 0.85,
  derived: 0.8,
  /** A correction or completion of a word that no name has. */
  replacement: 0.85,
  correction: 0.7,
  completion: 0.5,
  abbreviation: 0.5,
  description: 0.35,
};

/** Words that introduce a size or a quantity. Names often omit them. */
const MEASURE_WORDS = new Set(
  'approx cap capacity dia diam diameter height length no nos pc pcs piece pieces pkt qty size thick thickness type wide width'.split(
    ' ',
  ),
);
const MEASURE_WORD_WEIGHT = 0.3;
const COLORS = new Set('black blue brown gray green grey orange red white yellow'.split(' '));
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

function createSubstitute(typedText: string, terms: string[], weight: number): Alternative {
  return { terms, weight, substitution: { typedText, searchedText: terms.join(' ') } };
}

function listInflections(word: string): string[] {
  return [word, ...listPluralForms(word)];
}

function listWordAlternatives(word: string, spelling: WordSpelling | undefined): Alternative[] {
  const { isKnown = true, corrections = [], completions = [] } = spelling ?? {};
  const descriptionWords = [...listInflections(word), ...(isKnown ? [] : corrections)];
  return [
    ...createAlternatives([word], 1),
    ...createAlternatives(listPluralForms(word), WEIGHTS.plural),
    ...createAlternatives(listDerivedForms(word), WEIGHTS.derived),
    ...listInflections(word)
      .flatMap(listSplits)
      .map(terms => ({ terms, weight: WEIGHTS.split })),
    ...createAlternatives(completions, isKnown ? WEIGHTS.completion : WEIGHTS.replacement),
    ...corrections
      .flatMap(listInflections)
      .map(correction =>
        createSubstitute(word, [correction], isKnown ? WEIGHTS.correction : WEIGHTS.replacement),
      ),
    ...createAlternatives(listAbbreviations(word), WEIGHTS.abbreviation),
    ...createAlternatives(
      descriptionWords.map(form => DESCRIPTION_MARKER + form),
      WEIGHTS.description,
    ),
  ];
}

function getClauseWeight(word: string, precedingWords: string[]): number {
  if (MEASURE_WORDS.has(word) || word.length === 1) return MEASURE_WORD_WEIGHT;
  const isQualifier =
    COLORS.has(word) || precedingWords.includes('with') || precedingWords.includes('for');
  return isQualifier ? QUALIFIER_WEIGHT : 1;
}

/** Returns a clause for each of `words` but the stop words. `words` are in typed order. */
export function createWordClauses(words: string[], spellings: Map<string, WordSpelling>): Clause[] {
  const clausesByWord = new Map<string, Clause>();
  for (const [index, word] of words.entries()) {
    if (isStopWord(word) || clausesByWord.has(word)) continue;
    clausesByWord.set(word, {
      alternatives: listWordAlternatives(word, spellings.get(word)),
      weight: getClauseWeight(word, words.slice(0, index)),
    });
  }

  /** An alternative to a phrase satisfies the clause of each word in it. */
  function addAlternatives(phrase: string[], alternatives: Alternative[]): void {
    for (const word of phrase) clausesByWord.get(word)?.alternatives.push(...alternatives);
  }

  const wordForms = words.map(word => {
    const spelling = spellings.get(word);
    return [word, ...(spelling?.isKnown === false ? spelling.corrections : [])].flatMap(
      listInflections,
    );
  });
  for (let index = 0; index < words.length; index++) {
    const pair = words.slice(index, index + 2);
    if (pair.length === 2) {
      addAlternatives(pair, createAlternatives(listInflections(pair.join('')), WEIGHTS.joined));
    }
    for (const { phrase, synonyms } of findSynonyms(wordForms.slice(index))) {
      const typedWords = words.slice(index, index + phrase.length);
      const alternatives = synonyms.flatMap(synonym =>
        listInflections(synonym[synonym.length - 1] ?? '').map(lastWord =>
          createSubstitute(
            typedWords.join(' '),
            [...synonym.slice(0, -1), lastWord],
            WEIGHTS.synonym,
          ),
        ),
      );
      addAlternatives(typedWords, alternatives);
    }
  }
  return [...clausesByWord.values()];
}
