import { useTranslation } from 'react-i18next';
import { formatPrice } from '../../utils/formatters';
import { ChoiceList, Notice } from '../common';
import AdjustCreditButton from '../customers/AdjustCreditButton';

export default function PayerChoices({ customer, amountCents, methods, method, onSelect }) {
  const { t } = useTranslation('booking');
  const choices = [
    {
      value: 'credit',
      title: t('rides:payments.credit'),
      aside: formatPrice(customer.credit_cents),
      disabled: !methods.includes('credit'),
    },
  ];
  if (customer.saved_card) {
    choices.push({
      value: 'saved_card',
      title: t('savedCard'),
      aside: `•••• ${customer.saved_card.last4}`,
    });
  }

  return (
    <>
      <ChoiceList label={t('payer')} choices={choices} value={method} onChange={onSelect} />
      {methods.length === 0 && (
        <Notice tone="warning">
          <p className="mb-2">{t('shortfall', { cents: amountCents - customer.credit_cents })}</p>
          <AdjustCreditButton customer={customer} size="small" />
        </Notice>
      )}
    </>
  );
}
