import { createStyles } from '../styles/theme';
import { IconBadge } from './Badges';
import { Card, Column } from './Layout';
import { Text } from './Text';

/** An icon, a title and one sentence. `children` is the one button. */
export function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Column align="center">
        <IconBadge icon={icon} tone={tone} size={72} />
      </Column>
      <Text variant="h4" align="center" role="heading">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="small" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: spacing.xxl, paddingTop: spacing.xxxl },
}));
