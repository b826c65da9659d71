import { createStyles } from '../../../styles/theme';

export const useStyles = createStyles(({ spacing }) => ({
  settings: { paddingVertical: spacing.xs },
}));
