import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { Icon, type IconName } from '@app/components/Icon/Icon';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { type Tone, useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN, CORNER_RADIUS, PAGE_MARGIN } from '@app/theme/metrics';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, action }: BannerProps): ReactNode {
  const colors = useThemeColors();
  useAnnouncement(title);
  return (
    <View style={styles.column}>
      <View style={[styles.card, { backgroundColor: colors[`${tone}Container`] }]}>
        <View accessible role="alert" aria-live="polite" style={styles.content}>
          <Icon name={TONE_ICONS[tone]} color={tone} size={22} />
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            {message ? <AppText variant="subhead">{message}</AppText> : null}
          </View>
        </View>
        {action && (
          <View style={styles.action}>
            <Button variant="text" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, marginBottom: PAGE_MARGIN },
  card: { borderRadius: CORNER_RADIUS, padding: 14 },
  content: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 4 },
  action: { alignItems: 'flex-end', marginBottom: -10, marginRight: -6 },
});
