import { formatCodeSql, ITEM_SUMMARY_FIELDS, queryJsonValues } from '../catalogue/queries';
import type { ItemSummary } from '../catalogue/types';
import type { ScoredCodes } from './scoreClauses';
import type { SearchContext } from './searchContext';
import { findFloorIndex } from './sortedCodes';

export interface Candidate {
  item: ItemSummary;
  score: number;
  familyId: string;
  familyName: string;
  /** The number of items in the family that match the query equally well. */
  runLength: number;
}

/** Items of one family that have the same score. */
interface Run extends ScoredCodes {
  familyCode: number;
}

/** The first item of this many runs is a candidate, so that no product hides the others. */
const MAX_RUN_COUNT = 60;
/** The best runs add this many of their other items. */
const MAX_FURTHER_ITEM_COUNT = 80;

const CANDIDATES_SQL = `
  SELECT json_group_array(json_object(
    'item', json_object(${ITEM_SUMMARY_FIELDS}), 'score', value ->> 2, 'runLength', value ->> 3,
    'familyId', ${formatCodeSql('first_code')}, 'familyName', subsections.name
  )) AS json
  FROM json_each(?)
  CROSS JOIN items ON code = value ->> 0
  CROSS JOIN subsections ON first_code = value ->> 1`;

/** Returns the longest run first. */
function splitIntoRuns({ codes, score }: ScoredCodes, familyCodes: number[]): Run[] {
  const runs: Run[] = [];
  let runCodes: number[] = [];
  let nextFamilyCode = 0;
  Uint32Array.from(codes)
    .sort()
    .forEach(code => {
      if (code >= nextFamilyCode) {
        const familyIndex = findFloorIndex(familyCodes, code);
        nextFamilyCode = familyCodes[familyIndex + 1] ?? Infinity;
        runCodes = [];
        runs.push({ codes: runCodes, score, familyCode: familyCodes[familyIndex] ?? code });
      }
      runCodes.push(code);
    });
  return runs.sort((first, second) => second.codes.length - first.codes.length);
}

/** Reads the items that are worth re-ranking. `scoredGroups` are in descending order of score. */
export function readCandidates(
  { connection, familyCodes }: SearchContext,
  scoredGroups: ScoredCodes[],
): Promise<Candidate[]> {
  let runs: Run[] = [];
  for (const group of scoredGroups) {
    if (runs.length < MAX_RUN_COUNT) runs = runs.concat(splitIntoRuns(group, familyCodes));
  }

  let remainingCount = MAX_FURTHER_ITEM_COUNT;
  const rows = runs.slice(0, MAX_RUN_COUNT).flatMap(({ codes, score, familyCode }) => {
    const selectedCodes = codes.slice(0, 1 + remainingCount);
    remainingCount -= selectedCodes.length - 1;
    return selectedCodes.map(code => [code, familyCode, score, codes.length]);
  });
  return queryJsonValues(connection, CANDIDATES_SQL, [JSON.stringify(rows)]);
}
