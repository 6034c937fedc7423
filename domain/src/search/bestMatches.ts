import type { BestMatch } from '../catalogue/types';
import type { RankedItem } from './rerankItems';

const MAX_BEST_MATCH_COUNT = 5;
/** A match below this fraction of the first row's score is incidental. */
const MIN_SCORE_RATIO = 0.6;
/** A close match is clearly better if it scores this many times as much as every match. */
const CLEARLY_BETTER_RATIO = 1.05;

export function createBestMatch({ item, familyId }: RankedItem, isCloseMatch: boolean): BestMatch {
  return { ...item, familyId, isCloseMatch };
}

/** A close match that lacks a typed word in every spelling is never clearly better. */
function isClearlyBetter(closeMatch: RankedItem, match: RankedItem | undefined): boolean {
  if (closeMatch.wordMatches.includes(false)) return false;
  if (!match) return true;
  const hasBetterSize = closeMatch.hasTypedSizes && !match.hasTypedSizes;
  return closeMatch.score >= match.score * (hasBetterSize ? 1 : CLEARLY_BETTER_RATIO);
}

/**
 * Returns the best of `matches` in each family, after `closeMatch` if that is clearly better.
 * `matches` are in descending order of score.
 */
export function selectBestMatches(
  matches: RankedItem[],
  closeMatch: RankedItem | undefined,
): BestMatch[] {
  const rows =
    closeMatch && isClearlyBetter(closeMatch, matches[0]) ? [closeMatch, ...matches] : matches;
  const [firstRow] = rows;
  if (!firstRow) return [];

  const rowsByFamily = new Map<string, RankedItem>();
  for (const row of rows) {
    const hasWrongSize = firstRow.hasTypedSizes && !row.hasTypedSizes;
    if (hasWrongSize || row.score < firstRow.score * MIN_SCORE_RATIO) continue;
    if (!rowsByFamily.has(row.familyId)) rowsByFamily.set(row.familyId, row);
  }
  return [...rowsByFamily.values()]
    .slice(0, MAX_BEST_MATCH_COUNT)
    .map(row => createBestMatch(row, row === closeMatch));
}
