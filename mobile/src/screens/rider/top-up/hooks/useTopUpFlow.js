import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { usePayerSelection } from '../../../../hooks/payerSelection';
import { usePendingTopUpCents, useTopUp, useWallet } from '../../../../hooks/wallet';
import { formatPrice } from '../../../../i18n/format';

const DEFAULT_AMOUNT_CENTS = 2000;
const AMOUNT_PATTERN = /^\d{1,6}([.,]\d{0,2})?$/;

/** Returns the cents of an amount in euros such as "12,5", or NaN. */
function parseCents(text) {
  const amount = text.trim();
  return AMOUNT_PATTERN.test(amount) ? Math.round(Number(amount.replace(',', '.')) * 100) : NaN;
}

export function useTopUpFlow(childId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const wallet = useWallet(childId);
  const pendingCents = usePendingTopUpCents(childId);
  const topUp = useTopUp();
  const [presetCents, setPresetCents] = useState(null);
  const [customText, setCustomText] = useState('');

  const amountCents = customText
    ? parseCents(customText)
    : (presetCents ?? pendingCents ?? DEFAULT_AMOUNT_CENTS);
  const isAmountValid =
    amountCents >= wallet.data?.min_topup_cents && amountCents <= wallet.data?.max_topup_cents;
  const selection = usePayerSelection({ amountCents: 0, canUseCredit: false });

  function selectPreset(cents) {
    setPresetCents(cents);
    setCustomText('');
  }

  function sendTopUp(variables) {
    topUp.mutate(variables, {
      onSuccess(result) {
        showToast(t('money.topUp.success', { amount: formatPrice(result.amount_cents) }));
        navigation.goBack();
      },
    });
  }

  return {
    wallet,
    selection,
    amountCents,
    isAmountValid,
    customText,
    setCustomText,
    selectPreset,
    unconfirmedCents: topUp.isIdle ? pendingCents : null,
    error: topUp.error,
    isPaying: topUp.isPending,
    canPay: isOnline && isAmountValid && Boolean(selection.payer),
    submitTopUp: () => sendTopUp({ childId, amountCents, payer: selection.payer }),
    retryTopUp: () => sendTopUp(topUp.variables),
  };
}
