import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { type Tone, useThemeColors } from '@app/theme/colors';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="label" color={tone}>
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
