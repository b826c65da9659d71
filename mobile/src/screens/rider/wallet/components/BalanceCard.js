import { Card, Column, Icon, Row, Text } from '../../../../components';
import { formatPrice } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

export function BalanceCard({ label, creditCents, hint }) {
  return (
    <Card style={useStyles().card}>
      <Row align="flex-start">
        <Column isFlexible>
          <Text variant="small" color="onPrimary">
            {label}
          </Text>
          <Text variant="display" color="onPrimary">
            {formatPrice(creditCents)}
          </Text>
        </Column>
        <Icon name="account-balance-wallet" size={28} color="onPrimary" />
      </Row>
      <Text variant="small" color="onPrimary">
        {hint}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { padding: spacing.xl, backgroundColor: colors.hero },
}));
