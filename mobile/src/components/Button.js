import { ActivityIndicator } from 'react-native';
import { createStyles, useForegroundColor } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'accent',
  text: 'accent',
};
const LABEL_VARIANTS = { small: 'smallStrong', regular: 'bodyStrong', driver: 'h4' };

/**
 * `variant`: primary, outline, text or danger. `size`: small, regular or driver.
 * A loading button shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  const spinnerColor = useForegroundColor(color);
  const disabledStyle = isDisabled && variant !== 'text' && styles.disabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.base, styles[size], styles[variant], disabledStyle, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={LABEL_VARIANTS[size]} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.touchTarget },
  regular: { minHeight: sizes.button },
  driver: { minHeight: sizes.driverButton },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.dangerFill },
  outline: { borderWidth: 1, borderColor: colors.accent },
  disabled: { backgroundColor: colors.track, borderColor: colors.track },
}));
