import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { createStyles, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a card. `children` go at the trailing edge. With `onPress` it gains a chevron. */
export function ListRow({
  icon,
  title,
  subtitle,
  color = 'text',
  subtitleColor = 'textSecondary',
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...props}>
      {icon && <Icon name={icon} color={color === 'text' ? 'textSecondary' : color} />}
      <Column isFlexible>
        <Text color={color}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
      {onPress && <Icon name="chevron-right" />}
    </Container>
  );
}

export function SwitchRow({ value, onValueChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        color={colors.primary}
        value={value}
        disabled={isDisabled}
        onValueChange={onValueChange}
      />
    </ListRow>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
}));
