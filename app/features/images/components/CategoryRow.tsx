import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@forepeak/domain/counts';

import { CategoryTile } from '@app/components/CategoryTile/CategoryTile';
import { Icon } from '@app/components/Icon/Icon';
import { ListRow } from '@app/components/ListRow/ListRow';
import type { CategoryPlan } from '@app/data/images/downloadPlan';
import { joinDetails } from '@app/text/format';
import { useThemeColors } from '@app/theme/colors';

import { formatPlannedBytes } from '../downloadText';

function describePlan(plan: CategoryPlan): string {
  const totalCount = plan.category.imageKeys.length;
  const totalText = formatCount(totalCount, 'image');
  if (plan.imageCount === 0) return `${totalText} saved`;
  const countText =
    plan.imageCount === totalCount
      ? totalText
      : `${formatInteger(plan.imageCount)} of ${formatInteger(totalCount)} missing`;
  return joinDetails([countText, formatPlannedBytes([plan])]);
}

interface CategoryRowProps {
  plan: CategoryPlan;
  isSelected: boolean;
  /** While a job runs, the selection is fixed. */
  isJobRunning: boolean;
  isDownloading: boolean;
  onToggle: () => void;
}

function StatusIcon({
  plan,
  isSelected,
  isJobRunning,
  isDownloading,
}: CategoryRowProps): ReactNode {
  const colors = useThemeColors();
  const isComplete = plan.imageCount === 0;
  if (isDownloading) return <ActivityIndicator aria-label="Downloading" color={colors.primary} />;
  if (!isSelected) return !isJobRunning && <Icon name="checkbox-blank-outline" />;
  if (isJobRunning && !isComplete) return <Icon name="clock-outline" />;
  return <Icon name="checkbox-marked" color={isComplete ? 'success' : 'primary'} />;
}

export function CategoryRow(props: CategoryRowProps): ReactNode {
  const { plan, isSelected, isJobRunning, onToggle } = props;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={plan.category.name}
      subtitle={describePlan(plan)}
      leading={<CategoryTile categoryId={plan.category.id} />}
      trailing={
        <View style={styles.status}>
          <StatusIcon {...props} />
        </View>
      }
      onPress={isJobRunning ? undefined : onToggle}
    />
  );
}

const styles = StyleSheet.create({
  status: { width: 24 },
});
