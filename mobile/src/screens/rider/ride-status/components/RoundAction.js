import { IconBadge, Text, Touchable } from '../../../../components';
import { createStyles } from '../../../../styles/theme';

export function RoundAction({ icon, label, tone = 'info', isLoading, isDisabled, onPress }) {
  const styles = useStyles();
  const currentTone = isDisabled ? 'neutral' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.action, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <IconBadge icon={isLoading ? 'hourglass-top' : icon} tone={currentTone} size={46} />
      <Text variant="captionStrong" color={currentTone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.5 },
}));
