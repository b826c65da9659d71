import { useTranslation } from 'react-i18next';
import { Card, Row, Text, TextField, Touchable } from '../../../../components';
import { formatPrice } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

const PRESETS_EUR = [10, 20, 50, 100];

export function AmountPicker({ flow, wallet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const range = t('money.topUp.range', {
    min: formatPrice(wallet.min_topup_cents),
    max: formatPrice(wallet.max_topup_cents),
  });
  return (
    <Card>
      <Text variant="bodyStrong">{t('money.topUp.amount')}</Text>
      <Row gap="sm" canWrap role="radiogroup" aria-label={t('money.topUp.amount')}>
        {PRESETS_EUR.map((euros) => {
          const isSelected = !flow.customText && flow.amountCents === euros * 100;
          return (
            <Touchable
              key={euros}
              role="radio"
              aria-checked={isSelected}
              disabled={flow.isPaying}
              style={[styles.preset, isSelected && styles.selected]}
              onPress={() => flow.selectPreset(euros * 100)}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {`${euros}\u00a0€`}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <TextField
        label={t('money.topUp.otherAmount')}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={9}
        readOnly={flow.isPaying}
        value={flow.customText}
        hint={range}
        error={flow.isAmountValid ? undefined : range}
        onChangeText={flow.setCustomText}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.primary },
}));
