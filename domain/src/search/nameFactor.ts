import { type Clause, listClauseTerms } from './clauses';
import { normalizeText } from './normalizeText';
import { getSizeUnit } from './sizeUnits';
import { isStopWord, listInflections } from './words';

/** The index terms that a query searched. */
export interface QueryWords {
  all: Set<string>;
  /** Those that name the product, rather than its colour, size or purpose. */
  product: Set<string>;
}

/** Each penalty and bonus is a fraction of the score. */
const MAX_UNMATCHED_PENALTY = 0.3;
/** This many unmatched words cost half of the maximum penalty. */
const HALF_PENALTY_WORD_COUNT = 4;
const ACCESSORY_PENALTY = 0.2;
const MAX_FAMILY_TITLE_BONUS = 0.3;
const MAX_ITEM_TITLE_BONUS = 0.07;

const WORD = /\b[a-z]{2,}/g;
const TITLE_END = /[,:(]| \S*\d| for | with | w\//;
const PREPOSITION = / (?:for |with |without |[fw]\/)/;

export function getQueryWords(clauses: Clause[]): QueryWords {
  const productTerms = listClauseTerms(clauses.filter(clause => clause.kind === 'product'));
  return {
    all: new Set(listClauseTerms(clauses)),
    product: new Set(productTerms.flatMap(listInflections)),
  };
}

function listWordsBefore(normalizedText: string, delimiter: RegExp): string[] {
  const endIndex = normalizedText.search(delimiter);
  return normalizedText.slice(0, endIndex < 0 ? undefined : endIndex).match(WORD) ?? [];
}

/** A title is the start of a name, which says what the product is. `rope` is half of `Manila rope`. */
function getTitleShare(normalizedName: string, queryWords: QueryWords): number {
  const titleWords = listWordsBefore(normalizedName, TITLE_END);
  return titleWords.filter(word => queryWords.product.has(word)).length / (titleWords.length || 1);
}

/** `BULB FOR FLASHLIGHT` is not a flashlight, and `HEX BOLT WITH NUT` is not a hex nut. */
function isOtherProduct(normalizedName: string, words: string[], queryWords: QueryWords): boolean {
  if (!PREPOSITION.test(normalizedName)) return false;
  const subjectWords = listWordsBefore(normalizedName, PREPOSITION);
  return (
    subjectWords.some(word => !queryWords.all.has(word)) &&
    words.some(word => queryWords.product.has(word) && !subjectWords.includes(word))
  );
}

/** Returns a factor for the score that is highest if `name` says what was typed and no more. */
export function getNameFactor(name: string, familyName: string, queryWords: QueryWords): number {
  const normalizedName = normalizeText(name);
  const words: string[] = normalizedName.match(WORD) ?? [];
  const unmatchedCount = words.filter(
    word => !queryWords.all.has(word) && !isStopWord(word) && !getSizeUnit(word),
  ).length;
  return (
    (1 - (MAX_UNMATCHED_PENALTY * unmatchedCount) / (unmatchedCount + HALF_PENALTY_WORD_COUNT)) *
    (isOtherProduct(normalizedName, words, queryWords) ? 1 - ACCESSORY_PENALTY : 1) *
    (1 + MAX_FAMILY_TITLE_BONUS * getTitleShare(normalizeText(familyName), queryWords)) *
    (1 + MAX_ITEM_TITLE_BONUS * getTitleShare(normalizedName, queryWords))
  );
}
