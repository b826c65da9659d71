import { View } from 'react-native';
import { createStyles, useTheme } from '../styles/theme';

/** `gap` is a spacing token. `isFlexible` makes the column take the remaining space. */
export function Column({ gap, align, isFlexible, style, ...props }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = 'md', align = 'center', justify, canWrap, style, ...props }) {
  const styles = useStyles();
  const layout = [styles.row, canWrap && styles.wrap, { justifyContent: justify }];
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}

export function Card({ gap = 'md', isFloating, style, ...props }) {
  const styles = useStyles();
  return (
    <Column gap={gap} style={[styles.card, isFloating && styles.floating, style]} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.lg,
  },
  floating: shadows.floating,
  divider: { height: 1, backgroundColor: colors.divider },
}));
