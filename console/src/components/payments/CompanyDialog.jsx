import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updateCompany } from '../../services/paymentsApi';
import { toMoneyInput } from '../../utils/formatters';
import { createCentsSchema, yup } from '../../utils/validation';
import { FormDialog, TextAreaField, TextField } from '../forms';

const MAX_VAT_RATE_BP = 3000;

const identifierSchema = yup.string().transform((text) => text.replace(/\s/g, '').toUpperCase());

const schema = yup.object({
  name: yup.string().trim().required().max(80),
  address: yup.string().trim().required().max(200),
  siret: identifierSchema.matches(/^\d{14}$/, 'payments:company.invalidSiret'),
  vat_number: identifierSchema.matches(
    /^([A-Z]{2}[0-9A-Z]{2,13})?$/,
    'payments:company.invalidVatNumber',
  ),
  // Basis points are hundredths of a percent, so they parse like cents.
  vat_rate_bp: createCentsSchema({ maxCents: MAX_VAT_RATE_BP })
    .typeError('payments:company.invalidVatRate')
    .min(0, 'payments:company.invalidVatRate')
    .max(MAX_VAT_RATE_BP, 'payments:company.invalidVatRate'),
});

export default function CompanyDialog({ company, onClose }) {
  const { t } = useTranslation('payments');
  const form = useValidatedForm(schema, {
    ...company,
    vat_rate_bp: toMoneyInput(company.vat_rate_bp),
  });
  const update = useAction(updateCompany, { successMessage: t('company.success') });
  return (
    <FormDialog
      title={t('company.title')}
      description={t('company.description')}
      form={form}
      onSubmit={update.mutateAsync}
      onClose={onClose}
    >
      <TextField name="name" label={t('company.name')} autoFocus />
      <TextAreaField name="address" label={t('company.address')} />
      <TextField name="siret" label={t('company.siret')} inputMode="numeric" />
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField name="vat_number" label={t('company.vatNumber')} />
        <TextField name="vat_rate_bp" label={t('company.vatRate')} inputMode="decimal" suffix="%" />
      </div>
    </FormDialog>
  );
}
