import { useColorScheme } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F1F3F6',
  surface: '#FFFFFF',
  fill: '#E3E7ED',
  separator: '#CDD2D9',
  pressed: '#1014181F',
  scrim: '#00000066',
  text: '#101418',
  secondaryText: '#5B6470',
  primary: '#0B5C8E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DAEAF6',
  success: '#1B6E3C',
  successContainer: '#DFF3E6',
  warning: '#8A5300',
  warningContainer: '#FDEED3',
  danger: '#B3261E',
  dangerContainer: '#FBE4E2',
  onTile: '#FFFFFF',
  // Diagrams are dark lines, often on a transparent background, so they need white in both schemes.
  imageBackground: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A status colour. Each has a matching `…Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1A1D21',
  fill: '#2A2F35',
  separator: '#3A4047',
  pressed: '#FFFFFF24',
  scrim: '#000000A6',
  text: '#FFFFFF',
  secondaryText: '#9BA4AF',
  primary: '#6DB8EA',
  onPrimary: '#04243A',
  primaryContainer: '#15344A',
  success: '#6FD394',
  successContainer: '#15351F',
  warning: '#F2B25C',
  warningContainer: '#3B2A0E',
  danger: '#FF8A80',
  dangerContainer: '#431B18',
  onTile: '#FFFFFF',
  imageBackground: '#FFFFFF',
};

export const TILE_COLORS = {
  blue: '#1F74C4',
  brown: '#8A6844',
  gray: '#68727E',
  green: '#2B8A4B',
  indigo: '#4A58B8',
  navy: '#0B5C8E',
  orange: '#CE6410',
  pink: '#C2407A',
  red: '#CF3B32',
  teal: '#12858C',
  yellow: '#A97C00',
};

export type TileColorName = keyof typeof TILE_COLORS;

export function useIsDarkScheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useThemeColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}
