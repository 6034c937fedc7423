import { CODE_LENGTH } from '../codes';
import type { ResolvedClause } from './postings';

interface ScoredCodes {
  codes: number[];
  score: number;
}

/** Weaker alternatives do not count towards how common a clause is. */
const MIN_EQUIVALENT_WEIGHT = 0.7;
/** Added to each frequency, so that one rare extra word does not outweigh the product's name. */
const FREQUENCY_SMOOTHING = 0.001;
/** An item below this fraction of the best score is not a close match. */
const MIN_SCORE_RATIO = 0.4;
const CODE_COUNT = 10 ** CODE_LENGTH;
/** Scores are summed as 16-bit integers. The longest query scores under 2,000 before scaling. */
const SCORE_SCALE = 32;

/**
 * Returns each alternative's score, highest first. Equivalent alternatives share one inverse
 * document frequency, so that a rare misspelling does not outrank the usual spelling.
 */
function scoreAlternatives(clause: ResolvedClause, itemCount: number): ScoredCodes[] {
  const clauseItemCount = Math.max(
    ...clause.alternatives.map(({ weight, codes }) =>
      weight >= MIN_EQUIVALENT_WEIGHT ? codes.length : 0,
    ),
  );
  return clause.alternatives
    .map(({ weight, codes }) => {
      const frequency = Math.max(clauseItemCount, codes.length) / itemCount;
      const inverseFrequency = Math.log(1 + 1 / (frequency + FREQUENCY_SMOOTHING));
      return { codes, score: Math.ceil(clause.weight * weight * inverseFrequency * SCORE_SCALE) };
    })
    .sort((first, second) => second.score - first.score);
}

function getMaxScore(alternatives: ScoredCodes[]): number {
  return alternatives[0]?.score ?? 0;
}

/**
 * Returns the numeric codes that can be close matches, each at the index of its total score. This
 * visits tens of thousands of codes without a JIT, hence the typed arrays, the indexed loops and
 * the bucket sort.
 */
function groupCodesByTotal(clauses: ScoredCodes[][]): (number[] | undefined)[] {
  const totals = new Uint16Array(CODE_COUNT);
  const lastClauseNumbers = new Uint8Array(CODE_COUNT);
  const scoredCodes: number[] = [];
  let maxTotal = 0;
  let remainingScore = clauses.reduce((sum, clause) => sum + getMaxScore(clause), 0);
  for (const [clauseIndex, alternatives] of clauses.entries()) {
    const clauseNumber = clauseIndex + 1;
    const canAddCodes = remainingScore >= maxTotal * MIN_SCORE_RATIO;
    for (const { codes, score } of alternatives) {
      for (let index = 0; index < codes.length; index++) {
        const code = codes[index] as number;
        const lastClauseNumber = lastClauseNumbers[code];
        if (lastClauseNumber === clauseNumber) continue;
        if (lastClauseNumber === 0) {
          if (!canAddCodes) continue;
          scoredCodes.push(code);
        }
        const total = (totals[code] as number) + score;
        totals[code] = total;
        lastClauseNumbers[code] = clauseNumber;
        if (total > maxTotal) maxTotal = total;
      }
    }
    remainingScore -= getMaxScore(alternatives);
  }

  const minTotal = maxTotal * MIN_SCORE_RATIO;
  const codesByTotal: (number[] | undefined)[] = new Array(maxTotal + 1);
  for (let index = 0; index < scoredCodes.length; index++) {
    const code = scoredCodes[index] as number;
    const total = totals[code] as number;
    if (total >= minTotal) (codesByTotal[total] ??= []).push(code);
  }
  return codesByTotal;
}

/** Sums each item's best alternative in each clause. Returns the best `limit` by numeric code. */
export function scoreClauses(
  clauses: ResolvedClause[],
  itemCount: number,
  limit: number,
): Map<number, number> {
  // The most common clauses come last, where they only add to the codes that are already scored.
  const codesByTotal = groupCodesByTotal(
    clauses
      .map(clause => scoreAlternatives(clause, itemCount))
      .sort((first, second) => getMaxScore(second) - getMaxScore(first)),
  );
  const totalsByCode = new Map<number, number>();
  for (let total = codesByTotal.length - 1; total > 0 && totalsByCode.size < limit; total--) {
    const codes = codesByTotal[total]?.slice(0, limit - totalsByCode.size);
    codes?.forEach(code => totalsByCode.set(code, total));
  }
  return totalsByCode;
}
