import { memo, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { MAX_MATCH_COUNT } from '@forepeak/domain/search/limits';

import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { Icon } from '@app/components/Icon/Icon';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { PageNote } from '@app/components/PageNote/PageNote';
import { ItemRow } from '@app/features/catalogue/components/ItemRow';
import type { TabNavigation } from '@app/navigation/types';
import { formatCount } from '@app/text/format';

import type { SearchResults } from '../queries';
import { createResultGroups } from '../resultGroups';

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

  const footer = (
    <ListGroup>
      {fuzzyResult ? (
        <ListRow
          title="Add non-catalogue item"
          titleColor="primary"
          leading={<Icon name="playlist-plus" color="primary" />}
          onPress={() => navigation.navigate('LineEditor', { description: request.query })}
        />
      ) : (
        <ListRow
          title="Show close matches"
          titleColor="primary"
          leading={<Icon name="approximately-equal" color="primary" />}
          onPress={() => onShowFuzzyMatches(request.query)}
        />
      )}
    </ListGroup>
  );

  return (
    <GroupedList
      header={header}
      groups={createResultGroups(results)}
      getRowKey={row => row.item.code}
      renderRow={row => <ItemRow {...row} />}
      footer={footer}
      scrollResetKey={`${request.categoryId}:${request.query}`}
    />
  );
});
