import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { refundPayment } from '../../services/paymentsApi';
import { toMoneyInput } from '../../utils/formatters';
import { createCentsSchema, reasonSchema, yup } from '../../utils/validation';
import { Notice } from '../common';
import { FormDialog, MoneyField, TextAreaField } from '../forms';

export default function RefundDialog({ payment, onClose }) {
  const { t } = useTranslation('payments');
  const schema = yup.object({
    amount_cents: createCentsSchema({ minCents: 1, maxCents: payment.refundable_cents }),
    reason: reasonSchema,
  });
  const form = useValidatedForm(schema, {
    amount_cents: toMoneyInput(payment.refundable_cents),
    reason: '',
  });
  const refund = useAction((values) => refundPayment(payment.id, values), {
    successMessage: (_, values) => t('refund.success', { cents: values.amount_cents }),
  });
  return (
    <FormDialog
      title={t('refund.title', { name: payment.customer_name || t('unnamedCustomer') })}
      description={t(`refund.destination.${payment.source}`, { last4: payment.card_last4 })}
      size="small"
      form={form}
      submitLabel={t('refund.action')}
      submitVariant="danger"
      onSubmit={refund.mutateAsync}
      onClose={onClose}
    >
      <MoneyField
        name="amount_cents"
        label={t('columns.amount')}
        hint={t('refund.limit', { cents: payment.refundable_cents })}
      />
      <TextAreaField name="reason" label={t('common:fields.reason')} autoFocus />
      <Notice>{t(`refund.effect.${payment.purpose}`)}</Notice>
    </FormDialog>
  );
}
