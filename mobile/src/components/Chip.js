import { createStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among several when `isSelected` is given, and a compact button otherwise. */
export function Chip({ label, icon, isSelected, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'neutral';
  const choiceProps = isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Touchable
      hitSlop={4}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...choiceProps}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.chip,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
