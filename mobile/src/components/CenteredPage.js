import { createStyles } from '../styles/theme';
import { Column } from './Layout';

/** A full-screen frame for the states that appear outside the navigator. */
export function CenteredPage({ children }) {
  return (
    <Column gap="md" style={useStyles().page}>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page },
}));
