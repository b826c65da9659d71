import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../styles/theme';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows the first of `credits` on the map, and all of them when pressed. */
export function MapCredits({ credits, bottomOffset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('booking.map.credits')}
        hitSlop={14}
        style={[styles.button, { bottom: bottomOffset }]}
        onPress={() => setIsOpen(true)}
      >
        <Text color="neutral" allowFontScaling={false} style={styles.label}>
          {credits[0]}
        </Text>
        <Icon name="info-outline" size={12} color="neutral" />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('booking.map.credits')} onClose={() => setIsOpen(false)}>
        {credits.map((credit) => (
          <Text key={credit}>{credit}</Text>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.map.land,
  },
  label: { fontSize: 10, lineHeight: 16 },
}));
