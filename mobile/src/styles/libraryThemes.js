import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin does not map `MD3DarkTheme`, and importing it bundles the whole library.
import { DefaultTheme as PaperTheme } from 'react-native-paper';

export function buildPaperTheme({ colors, isDark }) {
  return {
    ...PaperTheme,
    dark: isDark,
    colors: {
      ...PaperTheme.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
    },
  };
}

export function buildNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
    },
  };
}
