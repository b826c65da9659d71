import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '../../../../components';
import { formatCardBrand } from '../../../../components/payments/formatCard';
import { createStyles } from '../../../../styles/theme';

export function SavedCardFace({ card }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card gap="xl" style={styles.card}>
      <Row justify="space-between">
        <Text variant="h4" color="onPrimary">
          {formatCardBrand(card.brand)}
        </Text>
        <Icon name="credit-card" size={28} color="onPrimary" />
      </Row>
      <Text
        variant="h2"
        color="onPrimary"
        aria-label={t('money.cards.endingIn', { last4: card.last4 })}
      >
        {`•••• ${card.last4}`}
      </Text>
      <Text variant="small" color="onPrimary">
        {t('money.cards.expires', { expiry: card.exp })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    justifyContent: 'space-between',
    minHeight: 180,
    padding: spacing.xl,
    backgroundColor: colors.hero,
  },
}));
