import { StyleSheet } from 'react-native';
import { createStyles } from '../../../styles/theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  map: StyleSheet.absoluteFill,
  // The map stays mounted under the search results, and keeps its size.
  hidden: { opacity: 0, pointerEvents: 'none' },
  bar: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  locateButton: { position: 'absolute', right: spacing.lg, marginBottom: spacing.xxxl },
}));
