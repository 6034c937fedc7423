import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '@forepeak/domain/counts';

import { AppText } from '@app/components/AppText/AppText';
import { Touchable } from '@app/components/Touchable/Touchable';
import { type ColorName, useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN, CORNER_RADIUS, MIN_TOUCH_SIZE } from '@app/theme/metrics';

import type { ReportGroup } from '../reportGroups';

interface GroupFilterProps {
  group: ReportGroup;
  isSelected: boolean;
  onPress: () => void;
}

function GroupFilter({
  group: { title, tone, rows },
  isSelected,
  onPress,
}: GroupFilterProps): ReactNode {
  const colors = useThemeColors();
  const countText = formatInteger(rows.length);
  const accentColor: ColorName = tone ?? 'secondaryText';
  const containerColor: ColorName = tone ? `${tone}Container` : 'fill';

  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}: ${countText}`}
      aria-checked={isSelected}
      accessibilityHint="Shows only these rows"
      onPress={onPress}
      style={[
        styles.filter,
        { backgroundColor: colors[isSelected ? accentColor : containerColor] },
      ]}
    >
      <AppText variant="title" color={isSelected ? 'surface' : accentColor}>
        {countText}
      </AppText>
      <AppText variant="subhead" color={isSelected ? 'surface' : 'text'} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

interface GroupFiltersProps {
  groups: ReportGroup[];
  selectedKey: string | undefined;
  onSelect: (key: string | undefined) => void;
}

/** The row count of each group. A tap shows only that group, and another tap shows all again. */
export function GroupFilters({ groups, selectedKey, onSelect }: GroupFiltersProps): ReactNode {
  return (
    <View style={styles.filters}>
      {groups.map(group => (
        <GroupFilter
          key={group.key}
          group={group}
          isSelected={group.key === selectedKey}
          onPress={() => onSelect(group.key === selectedKey ? undefined : group.key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { ...CONTENT_COLUMN, flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 12 },
  filter: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  title: { flexShrink: 1 },
});
