import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Icon, type IconName } from '@app/components/Icon/Icon';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_SPACING } from '@app/theme/metrics';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={34} color="primary" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="subhead" color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    gap: 8,
    padding: GROUP_SPACING,
  },
  circle: {
    width: 68,
    height: 68,
    borderRadius: 34,
    marginBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
  actions: { maxWidth: '100%', gap: 8, marginTop: 10 },
});
