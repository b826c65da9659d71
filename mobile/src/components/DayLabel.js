import { useNow } from '../hooks/clock';
import { formatDay } from '../i18n/format';
import { createStyles } from '../styles/theme';
import { Text } from './Text';

/** Heads a message with its day, unless the message above it, at `previousInstant`, has the same. */
export function DayLabel({ instant, previousInstant }) {
  const styles = useStyles();
  const now = useNow();
  const day = formatDay(instant, now);
  if (previousInstant && formatDay(previousInstant, now) === day) return null;
  return (
    <Text variant="captionStrong" color="textSecondary" align="center" style={styles.label}>
      {day}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({ label: { paddingBottom: spacing.sm } }));
