import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { MAX_QUERY_LENGTH } from '@forepeak/domain/search/limits';

import type { TextInputHandle } from '@app/components/AppTextInput/AppTextInput';
import { FilterChip } from '@app/components/FilterChip/FilterChip';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';
import type { TabScreenProps } from '@app/navigation/types';

import { SavedItemList } from '../components/SavedItemList';
import { SearchResultList } from '../components/SearchResultList';
import { useBrowsedCategory } from '../hooks/useBrowsedCategory';
import { loadSearchResults, SEARCH_DELAY_MS } from '../queries';

/** A tab's native view is attached after its render, and a detached input cannot take focus. */
const FOCUS_DELAY_MS = 100;

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): ReactNode {
  const inputRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState('');
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>();
  const [fuzzyQuery, setFuzzyQuery] = useState<string>();
  const browsedCategory = useBrowsedCategory();

  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const categoryId = selectedCategoryId === browsedCategory?.id ? selectedCategoryId : undefined;
  const includesFuzzyMatches = fuzzyQuery === query;
  const request = useMemo(
    () => ({ query, categoryId, includesFuzzyMatches }),
    [query, categoryId, includesFuzzyMatches],
  );
  const results = useCatalogueQuery(loadSearchResults, request);

  const shouldFocus = route.params?.shouldFocus;
  useEffect(() => {
    if (!shouldFocus) return undefined;
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      navigation.setParams({ shouldFocus: false });
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, shouldFocus]);

  function renderContent(): ReactNode {
    if (text.trim() === '' || results.data === null) return <SavedItemList />;
    if (!results.data) return <QueryFallback query={results} />;
    return <SearchResultList results={results.data} onShowFuzzyMatches={setFuzzyQuery} />;
  }

  return (
    <Screen title="Search">
      <SearchField
        ref={inputRef}
        label="Search the catalogue"
        placeholder="Code, name or size"
        maxLength={MAX_QUERY_LENGTH}
        selectsOnFocus
        value={text}
        onChangeText={setText}
        onClear={() => inputRef.current?.focus()}
      />
      {browsedCategory && (
        <FilterChip
          label={`Only ${browsedCategory.name}`}
          isSelected={categoryId !== undefined}
          onPress={() => setSelectedCategoryId(categoryId ? undefined : browsedCategory.id)}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
