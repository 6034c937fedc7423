import { formatCodeSql, queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import type { BestMatch, Match, SearchOptions, SearchResult } from '../catalogue/types';
import { formatCode, SECTION_ID_LENGTH } from '../codes';
import { countByCategory, readMatchCodes } from './allMatches';
import { createBestMatch, selectBestMatches } from './bestMatches';
import { createFuzzyResult, rankItems } from './findFuzzyMatches';
import { findMatches, readMatchCriteria } from './findMatches';
import type { RankedItem } from './rerankItems';
import type { SearchContext } from './searchContext';
import { findFloorIndex, includesCode } from './sortedCodes';

/** The sizes of a product share a description, so each text is read once. */
const DESCRIPTIONS_SQL = `
  SELECT json_group_array(json_array(text, json(codes))) AS json
  FROM (
    SELECT description_id, json_group_array(${formatCodeSql('code')}) AS codes
    FROM json_each(?) CROSS JOIN items ON code = CAST(value AS INTEGER) GROUP BY description_id
  ) CROSS JOIN descriptions ON id = description_id`;

async function readDescriptions(
  connection: SqlConnection,
  matches: Match[],
): Promise<Map<string, string>> {
  const matchCodes = matches.filter(({ kind }) => kind === 'description').map(({ code }) => code);
  const rows = await queryJsonValues<[string, string[]]>(connection, DESCRIPTIONS_SQL, [
    JSON.stringify(matchCodes),
  ]);
  return new Map(rows.flatMap(([text, codes]) => codes.map(code => [code, text] as const)));
}

/** One character, or the first digits of a code, does not name a product. */
function isRankable(query: string, codePrefix: string | null): boolean {
  return codePrefix ? codePrefix.length >= SECTION_ID_LENGTH : !/^\s*\w?\s*$/.test(query);
}

function listBestMatches(
  matches: Match[],
  rankedMatches: RankedItem[],
  closeMatch: RankedItem | undefined,
): BestMatch[] {
  const firstKind = matches[0]?.kind;
  if (!firstKind || firstKind === 'exactCode') return [];
  if (firstKind === 'codePrefix') {
    // The digits may also be a model number in a name, as 6305 is for a bearing.
    return closeMatch?.hasTypedSizes ? [createBestMatch(closeMatch, true)] : [];
  }
  const bestMatches = selectBestMatches(rankedMatches, closeMatch);
  const isRedundant = bestMatches.every(({ code }, index) => code === matches[index]?.code);
  return isRedundant ? [] : bestMatches;
}

export async function searchItems(
  context: SearchContext,
  query: string,
  { categoryId = '', orderedCodes }: SearchOptions = {},
): Promise<SearchResult> {
  const { connection, familyCodes } = context;
  const criteria = await readMatchCriteria(connection, query);
  const { matches, isTruncated } = await findMatches(connection, criteria, { categoryId });
  const { clauses, rankedItems } =
    matches.length === 0 || isRankable(query, criteria.codePrefix)
      ? await rankItems(context, query, { categoryId, orderedCodes })
      : { clauses: [], rankedItems: [] };

  const matchCodes =
    isTruncated || categoryId
      ? await readMatchCodes(connection, criteria)
      : matches.map(match => Number(match.code)).sort((first, second) => first - second);
  const isMatch = ({ item }: RankedItem): boolean => includesCode(matchCodes, Number(item.code));
  const closeMatches = rankedItems.filter(rankedItem => !isMatch(rankedItem));

  return {
    matches: matches.map(({ code, name, unit, imageKeys, kind }) => {
      const familyCode = familyCodes[findFloorIndex(familyCodes, Number(code))] ?? 0;
      return { code, name, unit, imageKeys, kind, familyId: formatCode(familyCode) };
    }),
    isTruncated,
    bestMatches: listBestMatches(matches, rankedItems.filter(isMatch), closeMatches[0]),
    closeMatches: createFuzzyResult({ clauses, rankedItems: closeMatches }),
    categoryCounts: countByCategory(matchCodes),
    descriptions: await readDescriptions(connection, matches),
  };
}
