import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@app/components/FilterChip/FilterChip';
import { CONTENT_COLUMN, PAGE_MARGIN } from '@app/theme/metrics';

import { useBrowsedCategoryId } from '../hooks/useBrowsedCategoryId';
import type { SearchResults } from '../queries';

interface CategoryChipsProps {
  results: SearchResults;
  onSelect: (categoryId: string | undefined) => void;
}

/** The selected and the browsed category come first, even if they have no matches. */
export function CategoryChips({ results, onSelect }: CategoryChipsProps): ReactNode {
  const { request, categories, categoryCounts } = results;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const browsedId = useBrowsedCategoryId();
  const selectedId = request.categoryId;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [request]);

  if (!selectedId && !browsedId && categoryCounts.length < 2) return null;
  const matchCounts = new Map(categoryCounts.map(count => [count.categoryId, count.matchCount]));
  const listedCategories = [...new Set([selectedId, browsedId, ...matchCounts.keys()])].flatMap(
    id => categories.find(category => category.id === id) ?? [],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {listedCategories.map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          resultCount={matchCounts.get(id) ?? 0}
          isSelected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, flexGrow: 0, flexShrink: 0, marginTop: -6, paddingHorizontal: 0 },
  chips: { paddingHorizontal: PAGE_MARGIN - 4 },
});
