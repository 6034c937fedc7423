import type { ReactNode } from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type ColorName, useThemeColors } from '@app/theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
