import { getCategoryId } from '../codes';
import { listGroups } from '../collections';
import type { Candidate } from './candidates';
import { isEquivalent } from './clauses';
import { getNameFactor, getQueryWords } from './nameFactor';
import type { ResolvedClause } from './postings';
import { getSizeSimilarity } from './sizeValues';
import { includesCode } from './sortedCodes';

export interface RankedItem extends Pick<Candidate, 'item' | 'familyId' | 'score'> {
  /** True if the name has every typed size, or if no size was typed. */
  hasTypedSizes: boolean;
  /** For each typed word that names the product, whether the name has it or an equivalent. */
  wordMatches: boolean[];
}

/** Each penalty and bonus is a fraction of the score. */
const MAX_PRODUCT_LINE_BONUS = 0.3;
/** A category with this many good candidates earns half of the maximum bonus. */
const HALF_BONUS_ITEM_COUNT = 30;
const MIN_GOOD_SCORE_RATIO = 0.8;
/** Favours the nearest size when the catalogue lacks the typed one. */
const MAX_SIZE_BONUS = 0.2;
const REPEAT_PENALTY = 0.06;
const MAX_REPEAT_PENALTY = 0.4;

function compareScores(first: RankedItem, second: RankedItem): number {
  return second.score - first.score;
}

/** Names that differ only in their numbers have the same key. */
function getNameKey({ item }: Candidate): string {
  return item.name.match(/\b[a-z]{2,}/gi)?.join() ?? item.name;
}

/** The category with the most good candidates holds the main line: steel pipes, not a smoker's. */
function getProductLineFactors(candidates: Candidate[]): Map<string, number> {
  const minScore = (candidates[0]?.score ?? 0) * MIN_GOOD_SCORE_RATIO;
  const goodRuns = listGroups(candidates, ({ familyId }) => familyId)
    .map(([bestCandidate]) => bestCandidate)
    .filter(({ score }) => score >= minScore);
  return new Map(
    listGroups(goodRuns, ({ familyId }) => getCategoryId(familyId)).map(runs => {
      const itemCount = runs.reduce((sum, run) => sum + run.runLength, 0);
      const bonus = (MAX_PRODUCT_LINE_BONUS * itemCount) / (itemCount + HALF_BONUS_ITEM_COUNT);
      return [getCategoryId(runs[0].familyId), 1 + bonus];
    }),
  );
}

function satisfiesClause({ item }: Candidate, clause: ResolvedClause): boolean {
  const code = Number(item.code);
  return clause.alternatives.some(
    alternative =>
      isEquivalent(alternative) &&
      includesCode(alternative.codes, code) &&
      (alternative.namePattern?.test(item.name) ?? true),
  );
}

/** Keeps the many sizes of one product from hiding every other product. */
function penalizeRepeats(sizes: RankedItem[]): RankedItem[] {
  sizes.sort(compareScores).forEach((size, index) => {
    size.score *= 1 - Math.min(MAX_REPEAT_PENALTY, index * REPEAT_PENALTY);
  });
  return sizes;
}

/** Among items that have the same typed words, gives the best scores to those of the typed size. */
function promoteTypedSizes(rankedItems: RankedItem[]): RankedItem[] {
  return listGroups(rankedItems, ({ wordMatches }) => wordMatches.join()).flatMap(group => {
    const scores = group.sort(compareScores).map(({ score }) => score);
    return [
      ...group.filter(({ hasTypedSizes }) => hasTypedSizes),
      ...group.filter(({ hasTypedSizes }) => !hasTypedSizes),
    ].map((rankedItem, index) => ({ ...rankedItem, score: scores[index] ?? 0 }));
  });
}

/** Orders `candidates` by their scores, adjusted for what the index does not show. */
export function rerankItems(
  candidates: Candidate[],
  clauses: ResolvedClause[],
  typedSizes: number[][],
): RankedItem[] {
  const queryWords = getQueryWords(clauses);
  const sizeClauses = clauses.filter(clause => clause.kind === 'size');
  const productClauses = clauses.filter(clause => clause.kind === 'product');
  const productLineFactors = getProductLineFactors(candidates);

  const rankedItems = listGroups(candidates, getNameKey).flatMap(product => {
    const [{ item, familyId, familyName }] = product;
    const productFactor =
      getNameFactor(item.name, familyName, queryWords) *
      (productLineFactors.get(getCategoryId(familyId)) ?? 1);
    const wordMatches = productClauses.map(clause => satisfiesClause(product[0], clause));
    const sizes = product.map(candidate => {
      const hasTypedSizes = sizeClauses.every(clause => satisfiesClause(candidate, clause));
      const similarity = hasTypedSizes ? 1 : getSizeSimilarity(candidate.item.name, typedSizes);
      const score = candidate.score * productFactor * (1 + MAX_SIZE_BONUS * similarity);
      return {
        item: candidate.item,
        familyId: candidate.familyId,
        score,
        hasTypedSizes,
        wordMatches,
      };
    });
    return penalizeRepeats(sizes);
  });
  return (sizeClauses.length > 0 ? promoteTypedSizes(rankedItems) : rankedItems).sort(
    compareScores,
  );
}
