import { createStyles } from '../../../styles/theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.map.land },
  overlay: { pointerEvents: 'box-none' },
  routeCard: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  continueButton: { marginBottom: spacing.md },
  mapControls: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: spacing.lg,
    // Clears the map's credits.
    paddingBottom: spacing.xxxl,
    pointerEvents: 'box-none',
  },
  bottomCards: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
}));
