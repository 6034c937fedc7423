import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@forepeak/domain/counts';

import { AppText } from '@app/components/AppText/AppText';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { TextButton } from '@app/components/TextButton/TextButton';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, PAGE_MARGIN } from '@app/theme/metrics';

import type { SearchResults } from '../queries';

interface ResultSummaryProps {
  results: SearchResults;
  showsCloseMatches: boolean;
  onToggleCloseMatches: () => void;
}

function describeMatchCount({
  request,
  matches,
  isTruncated,
  categoryCounts,
}: SearchResults): string {
  if (matches.length === 0) return 'No exact results';
  if (!isTruncated) return formatCount(matches.length, 'result');
  const totalCount = categoryCounts
    .filter(({ categoryId }) => !request.categoryId || categoryId === request.categoryId)
    .reduce((sum, { matchCount }) => sum + matchCount, 0);
  return `First ${matches.length} of ${formatInteger(totalCount)}. Refine search to see the rest.`;
}

export function ResultSummary({
  results,
  showsCloseMatches,
  onToggleCloseMatches,
}: ResultSummaryProps): ReactNode {
  const hasMatches = results.matches.length > 0;
  const hasCloseMatches = results.closeMatches.items.length > 0;
  if (!hasMatches && !hasCloseMatches && results.pastLines.length === 0) {
    const message = results.request.categoryId
      ? 'Try other words, or turn off the category filter.'
      : 'Try fewer or other words, or add it without a code.';
    return <EmptyState icon="magnify-close" title="Nothing found" message={message} />;
  }

  return (
    <View style={styles.summary}>
      <AppText variant="footnote" color="secondaryText" style={styles.count}>
        {describeMatchCount(results)}
      </AppText>
      {hasMatches && hasCloseMatches && (
        <TextButton
          label={showsCloseMatches ? 'Hide close matches' : 'Show close matches'}
          onPress={onToggleCloseMatches}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -PAGE_MARGIN / 2,
  },
  count: { flexGrow: 1, flexBasis: 130, paddingLeft: 4 },
});
