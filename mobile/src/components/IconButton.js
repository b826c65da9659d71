import { createStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant`: plain, tinted, or floating (over a map). `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'accent',
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.base, styles[variant], isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  tinted: { backgroundColor: colors.tint },
  floating: { ...shadows.floating, width: 48, height: 48, backgroundColor: colors.card },
  disabled: { opacity: 0.4 },
}));
