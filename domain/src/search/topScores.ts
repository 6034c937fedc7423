import { CODE_LENGTH } from '../codes';

export interface ScoredCodes {
  codes: number[];
  score: number;
}

const CODE_COUNT = 10 ** CODE_LENGTH;
/** Scores are summed as 16-bit integers. The longest query scores under 2,000 before scaling. */
const SCORE_SCALE = 32;

/**
 * Sums for each code its first score in each clause, and returns the `limit` highest sums by code.
 * This visits tens of thousands of codes without a JIT, hence the typed arrays and the histogram.
 */
export function sumTopScores(
  clauses: ScoredCodes[][],
  limit: number,
  excludedCodes: number[],
): Map<number, number> {
  const sums = new Uint16Array(CODE_COUNT);
  const lastClauseNumbers = new Uint8Array(CODE_COUNT);
  const scoredCodes: number[] = [];
  clauses.forEach((alternatives, clauseIndex) => {
    const clauseNumber = clauseIndex + 1;
    for (const { codes, score } of alternatives) {
      const scaledScore = Math.ceil(score * SCORE_SCALE);
      for (const code of codes) {
        const lastClauseNumber = lastClauseNumbers[code];
        if (lastClauseNumber === clauseNumber) continue;
        if (lastClauseNumber === 0) scoredCodes.push(code);
        lastClauseNumbers[code] = clauseNumber;
        sums[code] = (sums[code] ?? 0) + scaledScore;
      }
    }
  });
  for (const code of excludedCodes) sums[code] = 0;

  const codesBySum: number[][] = [];
  for (const code of scoredCodes) (codesBySum[sums[code] ?? 0] ??= []).push(code);

  const topScores = new Map<number, number>();
  for (let sum = codesBySum.length - 1; sum > 0 && topScores.size < limit; sum--) {
    codesBySum[sum]
      ?.slice(0, limit - topScores.size)
      .forEach(code => topScores.set(code, sum / SCORE_SCALE));
  }
  return topScores;
}
