import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Column,
  ErrorNotice,
  Header,
  Notice,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../../components';
import { PayerPicker } from '../../../components/payments/PayerPicker';
import { formatPrice } from '../../../i18n/format';
import { AmountPicker } from './components/AmountPicker';
import { useTopUpFlow } from './hooks/useTopUpFlow';

export function TopUpScreen({ route }) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  const flow = useTopUpFlow(childId);

  const footer = flow.wallet.data && (
    <>
      <ErrorNotice error={flow.error} onRetry={flow.retryTopUp} />
      <Button
        label={
          flow.isAmountValid
            ? t('money.topUp.submit', { amount: formatPrice(flow.amountCents) })
            : t('money.topUp.title')
        }
        isLoading={flow.isPaying}
        isDisabled={!flow.canPay}
        onPress={flow.submitTopUp}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('money.topUp.title')} />} footer={footer}>
      <QueryState query={flow.wallet}>
        {(wallet) => (
          <>
            {Boolean(flow.unconfirmedCents) && (
              <Notice
                tone="warning"
                message={t('money.topUp.unconfirmed', {
                  amount: formatPrice(flow.unconfirmedCents),
                })}
              />
            )}
            <Card>
              <Row>
                <Avatar name={wallet.first_name} />
                <Column isFlexible>
                  <Text variant="small" color="textSecondary">
                    {childId
                      ? t('money.topUp.childBalance', { name: wallet.first_name })
                      : t('money.wallet.balance')}
                  </Text>
                  <Text variant="h3">{formatPrice(wallet.credit_cents)}</Text>
                </Column>
              </Row>
            </Card>
            <AmountPicker flow={flow} wallet={wallet} />
            <PayerPicker selection={flow.selection} isDisabled={flow.isPaying} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
