import type { Match, MatchKind, Substitution } from '@forepeak/domain/catalogue/types';

import type { RowGroup } from '@app/components/GroupedList/GroupedList';
import type { ItemRowProps } from '@app/features/catalogue/components/ItemRow';

import type { SearchResults } from './queries';

function describeSubstitutions(substitutions: Substitution[]): string {
  if (substitutions.length === 0) return 'Items that match most of what you typed';
  const replacements = substitutions.map(
    ({ typedText, searchedText }) => `“${searchedText}” instead of “${typedText}”`,
  );
  return `Searched ${replacements.join(', ')}`;
}

export function createMatchRow(item: Match, { terms, descriptions }: SearchResults): ItemRowProps {
  return { item, terms, matchedDescription: descriptions.get(item.code) };
}

/**
 * Returns the groups in screen order. The key of a group of matches is their kind. Close matches
 * are listed whenever nothing matches, and never above an exact code.
 */
export function createResultGroups(
  results: SearchResults,
  closeMatchPosition: 'first' | 'last' | 'hidden' = 'last',
): RowGroup<ItemRowProps>[] {
  const { matches, bestMatches, closeMatches } = results;
  const position = matches.length > 0 ? closeMatchPosition : 'last';
  const terms = [...results.terms, ...closeMatches.searchedTerms];
  const closeGroup = {
    key: 'close',
    title: 'Close matches',
    subtitle: describeSubstitutions(closeMatches.substitutions),
    rows: closeMatches.items.map(item => ({ item, terms })),
  };
  const bestRows = bestMatches
    .filter(({ isCloseMatch }) => !isCloseMatch || position !== 'first')
    .map(item => ({ item, terms, isCloseMatch: item.isCloseMatch }));

  function createMatchGroup(kind: MatchKind, title: string): RowGroup<ItemRowProps> {
    const groupMatches = matches.filter(match => match.kind === kind);
    return { key: kind, title, rows: groupMatches.map(match => createMatchRow(match, results)) };
  }

  return [
    createMatchGroup('exactCode', 'Exact code'),
    ...(position === 'first' ? [closeGroup] : []),
    { key: 'best', title: 'Best matches', rows: bestRows },
    createMatchGroup('codePrefix', 'Code starts with'),
    createMatchGroup('name', 'Found in name'),
    createMatchGroup('description', 'Found in description'),
    ...(position === 'last' ? [closeGroup] : []),
  ];
}
