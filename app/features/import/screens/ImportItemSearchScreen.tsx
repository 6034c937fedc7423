import { type ReactNode, useMemo, useState } from 'react';

import { MAX_MATCH_COUNT, MAX_QUERY_LENGTH } from '@forepeak/domain/search/limits';

import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { PageNote } from '@app/components/PageNote/PageNote';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { loadSearchResults, SEARCH_DELAY_MS } from '@app/features/search/queries';
import { createResultGroups } from '@app/features/search/resultGroups';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';
import type { RootScreenProps } from '@app/navigation/types';

import { ItemChoiceRow } from '../components/ItemChoiceRow';
import { useLineCommands } from '../hooks/useLineCommands';
import { describeOriginalText } from '../messages';

/** Finds another item for a line. Until the user types, it searches for the line's description. */
export function ImportItemSearchScreen({ route }: RootScreenProps<'ImportItemSearch'>): ReactNode {
  const [text, setText] = useState('');
  const { chooseFix } = useLineCommands();
  const { line } = route.params;

  const defaultQuery = (line.description || line.codeText).slice(0, MAX_QUERY_LENGTH);
  const query = useDebouncedValue(text.trim() || defaultQuery, SEARCH_DELAY_MS);
  const history = useOrderHistory();
  const request = useMemo(() => ({ query, history }), [query, history]);
  const results = useCatalogueQuery(loadSearchResults, request);
  const groups = results.data ? createResultGroups(results.data) : [];
  const isLoaded = results.data !== undefined;

  const header = (
    <>
      <PageNote text={`For row ${line.rowNumber}: ${describeOriginalText(line)}`} />
      {!isLoaded && <QueryFallback query={results} />}
      {isLoaded && groups.every(group => group.rows.length === 0) && (
        <EmptyState
          icon="magnify-close"
          title="Nothing found"
          message="Try another code or other words, or go back and keep the line without a code."
        />
      )}
      {results.data?.isTruncated && (
        <PageNote text={`First ${MAX_MATCH_COUNT} results. Refine search to see the rest.`} />
      )}
    </>
  );

  return (
    <Screen isModal title="Choose an item">
      <SearchField
        autoFocus
        label="Code, name or size"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <GroupedList
        header={header}
        groups={groups}
        getRowKey={row => row.item.code}
        renderRow={({ item, terms }) => (
          <ItemChoiceRow item={item} terms={terms} onSelect={() => chooseFix(line, { item })} />
        )}
        scrollResetKey={query}
      />
    </Screen>
  );
}
