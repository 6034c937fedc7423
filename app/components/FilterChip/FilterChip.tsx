import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { Touchable } from '@app/components/Touchable/Touchable';
import { useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE } from '@app/theme/metrics';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactNode {
  const colors = useThemeColors();
  const contentColor = isSelected ? 'onPrimary' : 'primary';
  return (
    <View style={styles.column}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <Icon name={isSelected ? 'check' : 'filter-variant'} size={18} color={contentColor} />
        <AppText variant="subhead" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, alignItems: 'flex-start', paddingBottom: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
