import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { saveMeetingPoint } from '../../services/areaApi';
import { yup } from '../../utils/validation';
import CoordinateFields from '../area/CoordinateFields';
import { pointSchema, toCoordinateInputs } from '../area/coordinates';
import { CheckboxField, FormDialog, TextField } from '../forms';
import PositionPicker from './PositionPicker';

const schema = pointSchema.shape({
  name: yup.string().trim().required().max(80),
  active: yup.boolean(),
});

/** `meetingPoint` is an existing one, a clicked `{ lat, lng }`, or `{}`. */
export default function MeetingPointDialog({ meetingPoint, onClose }) {
  const { t } = useTranslation('meetingPoints');
  const { id, name = '', active = true } = meetingPoint;
  const form = useValidatedForm(schema, { name, active, ...toCoordinateInputs(meetingPoint) });
  const saving = useAction((values) => saveMeetingPoint({ id, ...values }), {
    successMessage: t('form.success'),
  });
  return (
    <FormDialog
      title={id ? t('form.editTitle') : t('add')}
      description={id && t('form.editDescription')}
      form={form}
      onSubmit={saving.mutateAsync}
      onClose={onClose}
    >
      <TextField name="name" label={t('common:fields.name')} autoFocus />
      <PositionPicker />
      <CoordinateFields />
      <CheckboxField name="active" label={t('fields.active')} hint={t('form.activeHint')} />
    </FormDialog>
  );
}
