import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  imageKey: string;
}): ReactNode {
  const colors = useThemeColors();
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
});
