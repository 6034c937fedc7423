import { memo, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';
import { MAX_MATCH_COUNT } from '@forepeak/domain/search/limits';

import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { PageNote } from '@app/components/PageNote/PageNote';
import { ItemRow } from '@app/features/catalogue/components/ItemRow';
import type { TabNavigation } from '@app/navigation/types';

import type { SearchResults } from '../queries';
import { createResultGroups, hasOnlyDescriptionMatches } from '../resultGroups';

interface SearchResultListProps {
  results: SearchResults;
  onShowFuzzyMatches: (query: string) => void;
}

function describeMatchCount({ matches, isTruncated }: SearchResults): string {
  if (isTruncated) return `First ${MAX_MATCH_COUNT} results. Refine search to see the rest.`;
  return matches.length > 0 ? formatCount(matches.length, 'result') : 'No exact results';
}

/** Memoised, so that typing does not render the previous results again. */
export const SearchResultList = memo(function SearchResultList({
  results,
  onShowFuzzyMatches,
}: SearchResultListProps): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const { request, matches, fuzzyResult } = results;
  const isEmpty = matches.length === 0 && !fuzzyResult?.items.length;

  const header = isEmpty ? (
    <EmptyState
      icon="magnify-close"
      title="Nothing found"
      message={
        request.categoryId
          ? 'Try other words, or turn off the category filter.'
          : 'Try fewer or other words, or add it without a code.'
      }
    />
  ) : (
    <PageNote text={describeMatchCount(results)} />
  );

  const nextStep = (
    <ListGroup title={!isEmpty && fuzzyResult?.items.length === 0 ? 'No close matches' : undefined}>
      {fuzzyResult ? (
        <CommandRow
          icon="playlist-plus"
          title="Add non-catalogue item"
          onPress={() => navigation.navigate('LineEditor', { description: request.query })}
        />
      ) : (
        <CommandRow
          icon="approximately-equal"
          title="Show close matches"
          onPress={() => onShowFuzzyMatches(request.query)}
        />
      )}
    </ListGroup>
  );
  const isNextStepFirst = !fuzzyResult && hasOnlyDescriptionMatches(matches);

  return (
    <GroupedList
      header={
        <>
          {header}
          {isNextStepFirst && nextStep}
        </>
      }
      groups={createResultGroups(results)}
      getRowKey={row => row.item.code}
      renderRow={row => <ItemRow {...row} />}
      footer={isNextStepFirst ? null : nextStep}
      scrollResetKey={`${request.categoryId}:${request.query}`}
    />
  );
});
