import type { FuzzyMatchResult, Match, MatchKind } from '@forepeak/domain/catalogue/types';

import type { RowGroup } from '@app/components/GroupedList/GroupedList';
import type { ItemRowProps } from '@app/features/catalogue/components/ItemRow';

import type { SearchResults } from './queries';

const MATCH_GROUPS: { kind: MatchKind; title: string }[] = [
  { kind: 'exactCode', title: 'Exact code' },
  { kind: 'codePrefix', title: 'Code starts with' },
  { kind: 'name', title: 'Found in name' },
  { kind: 'description', title: 'Found in description' },
];

function createFuzzyGroup({
  items,
  substitutions,
  searchedTerms,
}: FuzzyMatchResult): RowGroup<ItemRowProps> {
  const replacements = substitutions.map(
    ({ typedText, searchedText }) => `“${searchedText}” instead of “${typedText}”`,
  );
  return {
    key: 'fuzzy',
    title: 'Close matches',
    subtitle:
      replacements.length > 0
        ? `Searched ${replacements.join(', ')}`
        : 'Items that match most of what you typed',
    rows: items.map(item => ({ item, terms: searchedTerms })),
  };
}

/** Such matches are often incidental, so close matches are offered and listed before them. */
export function hasOnlyDescriptionMatches(matches: Match[]): boolean {
  return matches[0]?.kind === 'description';
}

export function createResultGroups({
  matches,
  terms,
  descriptions,
  fuzzyResult,
}: SearchResults): RowGroup<ItemRowProps>[] {
  const matchGroups = MATCH_GROUPS.map(({ kind, title }) => ({
    key: kind,
    title,
    rows: matches
      .filter(match => match.kind === kind)
      .map(item => ({ item, terms, matchedDescription: descriptions.get(item.code) })),
  }));
  if (!fuzzyResult) return matchGroups;
  const fuzzyGroup = createFuzzyGroup(fuzzyResult);
  return hasOnlyDescriptionMatches(matches)
    ? [fuzzyGroup, ...matchGroups]
    : [...matchGroups, fuzzyGroup];
}
