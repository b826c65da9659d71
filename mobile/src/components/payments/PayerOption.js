import { Column, Icon, IconBadge, Text, Touchable } from '..';
import { createStyles } from '../../styles/theme';

export function PayerOption({ icon, title, subtitle, subtitleColor, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      {...props}
    >
      <IconBadge icon={icon} tone={props.disabled ? 'neutral' : 'info'} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={props.disabled ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color={subtitleColor ?? 'textSecondary'}>
          {subtitle}
        </Text>
      </Column>
      {!props.disabled && (
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.track,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
