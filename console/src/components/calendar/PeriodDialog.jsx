import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createCalendarEntry, updateCalendarEntry } from '../../services/tariffsApi';
import { yup } from '../../utils/validation';
import { FormDialog, SelectField, TextField } from '../forms';

const PERIODS = ['holiday', 'school'];
const NEW_ENTRY = { period: 'holiday', from_date: '', to_date: '' };

const schema = yup.object({
  period: yup.string().oneOf(PERIODS),
  from_date: yup.string().required(),
  to_date: yup
    .string()
    .required()
    .test('order', 'calendar:reversedDates', (to, { parent }) => !to || to >= parent.from_date),
});

/** Edits `entry`, or adds a period if there is none. */
export default function PeriodDialog({ entry, onClose }) {
  const { t } = useTranslation('calendar');
  const form = useValidatedForm(schema, entry ?? NEW_ENTRY);
  const save = useAction(
    ({ id, ...values }) => (entry ? updateCalendarEntry(id, values) : createCalendarEntry(values)),
    { successMessage: t('saved') },
  );
  return (
    <FormDialog
      title={t(entry ? 'edit.title' : 'add.title')}
      description={t('formDescription')}
      size="small"
      form={form}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <SelectField
        name="period"
        label={t('fields.period')}
        options={PERIODS.map((period) => ({ value: period, label: t(`periods.${period}`) }))}
      />
      <div className="grid grid-cols-2 gap-4">
        <TextField name="from_date" type="date" label={t('fields.from')} />
        <TextField name="to_date" type="date" label={t('fields.to')} />
      </div>
    </FormDialog>
  );
}
