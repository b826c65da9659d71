import { View } from 'react-native';
import { createStyles, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status label. `tone`: info, success, warning, danger or neutral. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function IconBadge({ icon, tone = 'info', size = 40 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, backgroundColor: colors.tones[tone].tint };
  return (
    <View style={[useStyles().disc, shape]}>
      <Icon name={icon} size={size * 0.55} color={tone} />
    </View>
  );
}

export function Avatar({ name, size = 48 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, backgroundColor: colors.primary };
  return (
    <View style={[useStyles().disc, shape]} aria-hidden>
      <Text variant="h4" color="onPrimary" allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
}));
