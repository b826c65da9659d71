import { createStyles } from '../styles/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A code that is read aloud, such as a booking reference or a child's pickup code. */
export function CodeStrip({ label, hint, code, isLarge }) {
  const styles = useStyles();
  return (
    <Row accessible style={styles.strip}>
      <Column isFlexible>
        <Text variant={hint ? 'smallStrong' : 'small'}>{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </Column>
      <Text variant={isLarge ? 'h1' : 'h4'} color="accent" style={styles.code}>
        {code}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
  code: { fontWeight: '700', letterSpacing: 2 },
}));
