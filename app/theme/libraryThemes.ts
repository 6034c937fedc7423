import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS, useIsDarkScheme } from './colors';

interface LibraryThemes {
  paper: MD3Theme;
  navigation: Theme;
}

function createPaperColors(colors: Colors, inverseColors: Colors): MD3Theme['colors'] {
  return {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.success,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.successContainer,
    onTertiaryContainer: colors.success,
    error: colors.danger,
    onError: colors.onPrimary,
    errorContainer: colors.dangerContainer,
    onErrorContainer: colors.danger,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.fill,
    onSurfaceDisabled: colors.secondaryText,
    outline: colors.secondaryText,
    outlineVariant: colors.separator,
    inverseSurface: inverseColors.fill,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.primary,
    shadow: DARK_COLORS.background,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

function createLibraryThemes(
  baseTheme: MD3Theme,
  colors: Colors,
  inverseColors: Colors,
): LibraryThemes {
  return {
    paper: { ...baseTheme, colors: createPaperColors(colors, inverseColors) },
    navigation: {
      dark: baseTheme.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.primary,
      },
    },
  };
}

const LIGHT_THEMES = createLibraryThemes(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
const DARK_THEMES = createLibraryThemes(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

export function useLibraryThemes(): LibraryThemes {
  return useIsDarkScheme() ? DARK_THEMES : LIGHT_THEMES;
}
