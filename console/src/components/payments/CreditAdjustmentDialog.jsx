import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { adjustCredit } from '../../services/paymentsApi';
import { createCentsSchema, reasonSchema, yup } from '../../utils/validation';
import { FormDialog, MoneyField, SelectField, TextField } from '../forms';

const MAX_ADJUSTMENT_CENTS = 100_000;
const DIRECTIONS = ['add', 'remove'];

const schema = yup.object({
  direction: yup.string().oneOf(DIRECTIONS),
  amount_cents: createCentsSchema({ minCents: 1, maxCents: MAX_ADJUSTMENT_CENTS }),
  reason: reasonSchema,
});

/** `customer` needs `id`, `name` and `credit_cents`. */
export default function CreditAdjustmentDialog({ customer, onClose }) {
  const { t } = useTranslation('payments');
  const form = useValidatedForm(schema, { direction: 'add', amount_cents: '', reason: '' });
  const adjustment = useAction(
    ({ direction, amount_cents, reason }) =>
      adjustCredit({
        user_id: customer.id,
        amount_cents: direction === 'add' ? amount_cents : -amount_cents,
        reason,
      }),
    {
      successMessage: (wallet) =>
        t('adjustment.success', { name: customer.name, cents: wallet.credit_cents }),
    },
  );
  return (
    <FormDialog
      title={t('adjustment.title')}
      description={t('adjustment.description', {
        name: customer.name,
        cents: customer.credit_cents,
      })}
      size="small"
      form={form}
      onSubmit={adjustment.mutateAsync}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <SelectField
          name="direction"
          label={t('adjustment.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`adjustment.${value}`) }))}
        />
        <MoneyField name="amount_cents" label={t('columns.amount')} autoFocus />
      </div>
      <TextField name="reason" label={t('common:fields.reason')} hint={t('adjustment.hint')} />
    </FormDialog>
  );
}
