import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Icon, type IconName } from '@app/components/Icon/Icon';
import { useThemeColors } from '@app/theme/colors';
import { PAGE_MARGIN } from '@app/theme/metrics';

import type { ImageStatus } from '../hooks/useCatalogueImage';

type PlaceholderStatus = Exclude<ImageStatus, 'ready'>;

export const PLACEHOLDERS: Record<PlaceholderStatus, { text: string; icon?: IconName }> = {
  loading: { text: 'Loading image' },
  offline: { text: 'Image available when online', icon: 'cloud-off-outline' },
  failed: { text: 'Image could not be downloaded', icon: 'cloud-alert-outline' },
  unreadable: { text: 'Image cannot be shown', icon: 'image-broken-variant' },
};

export function ImagePlaceholder({ status }: { status: PlaceholderStatus }): ReactNode {
  const colors = useThemeColors();
  const { text, icon } = PLACEHOLDERS[status];
  return (
    <View style={styles.placeholder}>
      <View style={styles.symbol}>
        {icon ? <Icon name={icon} size={28} /> : <ActivityIndicator color={colors.primary} />}
      </View>
      <AppText variant="subhead" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: 6, padding: PAGE_MARGIN },
  symbol: { height: 32, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
