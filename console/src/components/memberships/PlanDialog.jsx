import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updatePlan } from '../../services/membershipsApi';
import { toMoneyInput } from '../../utils/formatters';
import { createCentsSchema, yup } from '../../utils/validation';
import { CheckboxField, FormDialog, MoneyField, TextField } from '../forms';

const MAX_PRICE_CENTS = 100_000;
const MAX_DISCOUNT_PCT = 30;

const monthSchema = yup.object({
  price_cents: createCentsSchema({ minCents: 1, maxCents: MAX_PRICE_CENTS }),
  discount_pct: yup.number().required().integer().min(1).max(MAX_DISCOUNT_PCT),
  is_on_sale: yup.boolean(),
});

const seasonSchema = monthSchema.shape({
  starts: yup.string().required(),
  ends: yup
    .string()
    .required()
    .test('order', 'memberships:edit.invalidDates', (ends, { parent }) => ends >= parent.starts),
});

export default function PlanDialog({ plan, onClose }) {
  const { t } = useTranslation('memberships');
  const isSeason = plan.code === 'season';
  const form = useValidatedForm(isSeason ? seasonSchema : monthSchema, {
    price_cents: toMoneyInput(plan.price_cents),
    discount_pct: String(plan.discount_pct),
    is_on_sale: plan.is_on_sale,
    ...(isSeason && { starts: plan.starts, ends: plan.ends }),
  });
  const update = useAction((values) => updatePlan(plan.code, values), {
    successMessage: t('edit.success'),
  });
  return (
    <FormDialog
      title={t(`plans.${plan.code}`)}
      description={t('edit.description')}
      size="small"
      form={form}
      onSubmit={update.mutateAsync}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <MoneyField name="price_cents" label={t('fields.price')} autoFocus />
        <TextField
          name="discount_pct"
          label={t('fields.discount')}
          inputMode="numeric"
          suffix="%"
        />
        {isSeason && <TextField name="starts" type="date" label={t('fields.starts')} />}
        {isSeason && <TextField name="ends" type="date" label={t('fields.ends')} />}
      </div>
      <CheckboxField name="is_on_sale" label={t('saleStates.onSale')} />
    </FormDialog>
  );
}
