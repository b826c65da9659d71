import { useTranslation } from 'react-i18next';
import { Column, Icon, Text, Touchable } from '../../../../components';
import { formatPrice } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

export function FallbackConsent({ amountCents, isChecked, isMissing, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.row} onPress={onToggle}>
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        color={isMissing ? 'danger' : 'accent'}
      />
      <Column isFlexible>
        <Text variant="small">
          {t('booking.confirm.consent', { price: formatPrice(amountCents) })}
        </Text>
        {isMissing && (
          <Text variant="captionStrong" color="danger" role="alert">
            {t('booking.confirm.consentRequired')}
          </Text>
        )}
      </Column>
    </Touchable>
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
