import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updateServiceType } from '../../services/tariffsApi';
import { toMoneyInput } from '../../utils/formatters';
import { createCentsSchema, yup } from '../../utils/validation';
import { FormDialog, MoneyField, TextField } from '../forms';

const schema = yup.object({
  base_price_cents: createCentsSchema({ minCents: 1, maxCents: 100_000 }),
  per_km_cents: createCentsSchema({ maxCents: 5000 }),
  start_date: yup
    .string()
    .nullable()
    .transform((text) => text || null),
});

export default function TariffDialog({ serviceType, onClose }) {
  const { t } = useTranslation('prices');
  const service = t(`common:services.${serviceType.code}`);
  const form = useValidatedForm(schema, {
    base_price_cents: toMoneyInput(serviceType.base_price_cents),
    per_km_cents: toMoneyInput(serviceType.per_km_cents),
    start_date: serviceType.start_date ?? '',
  });
  const update = useAction((tariff) => updateServiceType(serviceType.code, tariff), {
    successMessage: t('edit.success', { service }),
  });
  return (
    <FormDialog
      title={t('edit.title', { service })}
      description={t('edit.description')}
      size="small"
      form={form}
      onSubmit={update.mutateAsync}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <MoneyField name="base_price_cents" label={t('basePrice')} autoFocus />
        <MoneyField name="per_km_cents" label={t('perKm')} />
      </div>
      <TextField
        name="start_date"
        type="date"
        label={t('edit.startDate')}
        hint={t('edit.startDateHint')}
      />
    </FormDialog>
  );
}
