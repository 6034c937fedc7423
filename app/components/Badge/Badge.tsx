import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { type Tone, useThemeColors } from '@app/theme/colors';

export interface BadgeProps {
  label: string;
  tone: Tone | 'neutral';
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const colors = useThemeColors();
  const isNeutral = tone === 'neutral';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[isNeutral ? 'fill' : (`${tone}Container` as const)] },
      ]}
    >
      <AppText variant="label" color={isNeutral ? 'text' : tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 6,
    paddingHorizontal: 7,
    paddingVertical: 1,
  },
});
