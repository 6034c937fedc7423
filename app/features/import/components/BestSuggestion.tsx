import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import { useThemeColors } from '@app/theme/colors';

import { useSuggestions } from '../hooks/useSuggestions';
import { ItemChoiceRow } from './ItemChoiceRow';

interface BestSuggestionProps {
  description: string;
  onSelect: (item: ItemSummary) => void;
}

/** The closest catalogue item, below a line of the report. */
export function BestSuggestion({ description, onSelect }: BestSuggestionProps): ReactNode {
  const colors = useThemeColors();
  const items = useSuggestions(description);
  if (items?.length === 0) return null;

  return (
    <View style={[styles.container, { backgroundColor: colors.primaryContainer }]}>
      {items?.[0] ? (
        <ItemChoiceRow caption="Closest match" item={items[0]} onSelect={onSelect} />
      ) : (
        <ActivityIndicator aria-label="Searching for a match" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a loaded suggestion, so that the rows below stay still when it arrives.
  container: { minHeight: 82, justifyContent: 'center' },
});
