import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon/Icon';
import { TILE_COLORS, type TileColorName } from '@app/theme/colors';

export interface IconTileProps {
  icon: IconName;
  color: TileColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 32 }: IconTileProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: TILE_COLORS[color] }]}>
      <Icon name={icon} size={Math.round(size * 0.64)} color="onTile" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
