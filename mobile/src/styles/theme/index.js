import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { shadows } from './shadows';
import { radii, sizes, spacing } from './spacing';
import { typography } from './typography';

const tokens = { spacing, radii, sizes, typography, shadows };
const lightTheme = { ...tokens, colors: lightColors, isDark: false };
const darkTheme = { ...tokens, colors: darkColors, isDark: true };

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the styles of `buildStyles` for the current colour scheme. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Resolves a colour token (`accent`) or a tone (`danger`) to a colour for text and icons. */
export function useForegroundColor(name) {
  const { colors } = useTheme();
  return colors.tones[name]?.text ?? colors[name];
}
