import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { MAX_QUERY_LENGTH } from '@forepeak/domain/search/limits';

import type { TextInputHandle } from '@app/components/AppTextInput/AppTextInput';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';
import type { TabScreenProps } from '@app/navigation/types';

import { CategoryChips } from '../components/CategoryChips';
import { SavedItemList } from '../components/SavedItemList';
import { SearchResultList } from '../components/SearchResultList';
import { loadSearchResults, SEARCH_DELAY_MS } from '../queries';

/** A tab's native view is attached after its render, and a detached input cannot take focus. */
const FOCUS_DELAY_MS = 100;

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): ReactNode {
  const inputRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState('');
  const [categoryId, setCategoryId] = useState<string>();

  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const history = useOrderHistory();
  const request = useMemo(() => ({ query, categoryId, history }), [query, categoryId, history]);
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

  /** The category filter belongs to one search, so clearing or replacing the text turns it off. */
  function changeText(nextText: string): void {
    const isRefinement =
      nextText !== '' && (nextText.startsWith(text) || text.startsWith(nextText));
    if (!isRefinement) setCategoryId(undefined);
    setText(nextText);
  }

  function renderContent(): ReactNode {
    if (text.trim() === '' || results.data === null) return <SavedItemList />;
    if (!results.data) return <QueryFallback query={results} />;
    return (
      <>
        <CategoryChips results={results.data} onSelect={setCategoryId} />
        <SearchResultList results={results.data} />
      </>
    );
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
        onChangeText={changeText}
        onClear={() => inputRef.current?.focus()}
      />
      {renderContent()}
    </Screen>
  );
}
