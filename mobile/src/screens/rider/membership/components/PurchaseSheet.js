import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet, Text, useToast } from '../../../../components';
import { PayerPicker } from '../../../../components/payments/PayerPicker';
import { useIsOnline } from '../../../../hooks/connectivity';
import { usePurchasePlan } from '../../../../hooks/membership';
import { usePayerSelection } from '../../../../hooks/payerSelection';
import { formatLongDate, formatPrice, formatShortDate } from '../../../../i18n/format';

export function PurchaseSheet({ plan, childId, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const selection = usePayerSelection({ amountCents: plan.price_cents });
  const purchase = usePurchasePlan(childId);

  function submitPurchase() {
    // The sheet may unmount first, when the live event about the new membership arrives.
    purchase.mutateAsync({ plan, payer: selection.payer }).then(
      () => {
        showToast(t('money.membership.purchased'));
        onClose();
      },
      // `purchase.error` shows the failure.
      () => {},
    );
  }

  return (
    <Sheet
      isOpen
      title={t(`money.membership.plans.${plan.code}`)}
      onClose={() => purchase.isPending || onClose()}
    >
      <Text variant="small" color="textSecondary">
        {t('money.membership.terms', {
          value: plan.discount_pct,
          starts: formatShortDate(plan.starts),
          ends: formatLongDate(plan.ends),
        })}
      </Text>
      <PayerPicker selection={selection} isDisabled={purchase.isPending} />
      <ErrorNotice error={purchase.error} onRetry={submitPurchase} />
      <Button
        label={t('money.membership.pay', { amount: formatPrice(plan.price_cents) })}
        isLoading={purchase.isPending}
        isDisabled={!isOnline || !selection.payer}
        onPress={submitPurchase}
      />
    </Sheet>
  );
}
