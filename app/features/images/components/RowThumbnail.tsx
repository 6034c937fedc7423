import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon/Icon';
import { useThemeColors } from '@app/theme/colors';

import { CachedImage } from './CachedImage';

const THUMBNAIL_SIZE = 44;

/**
 * `imageKey` comes from `useCachedImageKey`. A diagram is drawn as a bitmap too, because
 * react-native-svg would mount a native view for each of its shapes in every row.
 */
export const RowThumbnail = memo(function RowThumbnail({
  imageKey,
}: {
  /** Null shows a placeholder. */
  imageKey: string | null;
}): ReactNode {
  const colors = useThemeColors();
  if (!imageKey) {
    return (
      <View style={[styles.frame, styles.placeholder, { borderColor: colors.separator }]}>
        <Icon name="image-outline" size={20} color="separator" />
      </View>
    );
  }
  const frameColors = { backgroundColor: colors.imageBackground, borderColor: colors.separator };
  return (
    <View style={[styles.frame, frameColors]}>
      <CachedImage imageKey={imageKey} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
