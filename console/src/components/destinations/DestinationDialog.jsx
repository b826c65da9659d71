import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMeetingPoints } from '../../hooks/useArea';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { saveDestination } from '../../services/areaApi';
import { yup } from '../../utils/validation';
import CoordinateFields from '../area/CoordinateFields';
import { createDecimalSchema, pointSchema, toCoordinateInputs } from '../area/coordinates';
import { QueryState } from '../common';
import { CheckboxField, FormDialog, SelectField, TextField } from '../forms';

const KINDS = ['airport', 'station'];

const schema = pointSchema.shape({
  kind: yup.string().oneOf(KINDS),
  name: yup.string().trim().required().max(80),
  active: yup.boolean(),
  exit_point_id: yup.string().required(),
  distance_km: createDecimalSchema(0.1, 1000),
  duration_min: createDecimalSchema(1, 720),
});

function toFormValues(destination) {
  const { id, kind = 'airport', name = '', active = true, exit_point_id = '' } = destination;
  return {
    kind,
    name,
    active,
    exit_point_id,
    distance_km: id ? String(destination.exit_distance_m / 1000) : '',
    duration_min: id ? String(destination.exit_duration_s / 60) : '',
    ...toCoordinateInputs(destination),
  };
}

function toRequestBody({ distance_km, duration_min, ...values }) {
  return {
    ...values,
    exit_distance_m: Math.round(distance_km * 1000),
    exit_duration_s: Math.round(duration_min * 60),
  };
}

/** `destination` is an existing one, or `{}`. */
export default function DestinationDialog({ destination, onClose }) {
  const { t } = useTranslation('destinations');
  const { id } = destination;
  const meetingPoints = useMeetingPoints();
  const form = useValidatedForm(schema, toFormValues(destination));
  const saving = useAction((values) => saveDestination({ id, ...toRequestBody(values) }), {
    successMessage: t('form.success'),
  });
  return (
    <FormDialog
      title={id ? t('form.editTitle') : t('add')}
      description={id && t('form.editDescription')}
      form={form}
      isSubmitDisabled={!meetingPoints.data}
      onSubmit={saving.mutateAsync}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <TextField name="name" label={t('common:fields.name')} autoFocus />
        <SelectField
          name="kind"
          label={t('fields.kind')}
          options={KINDS.map((value) => ({ value, label: t(`common:services.${value}`) }))}
        />
      </div>
      <CoordinateFields />
      <QueryState query={meetingPoints}>
        {(points) => (
          <SelectField
            name="exit_point_id"
            label={t('fields.exit')}
            hint={t(destination.is_on_known_roads ? 'form.unusedExitHint' : 'form.exitHint')}
            options={[
              { value: '', label: t('form.chooseExit'), disabled: true },
              ...points.map((point) => ({
                value: point.id,
                label: `${point.name} (${point.commune})`,
              })),
            ]}
          />
        )}
      </QueryState>
      <div className="grid grid-cols-2 gap-4">
        <TextField
          name="distance_km"
          label={t('fields.distance')}
          inputMode="decimal"
          suffix="km"
        />
        <TextField
          name="duration_min"
          label={t('fields.duration')}
          inputMode="numeric"
          suffix="min"
        />
      </div>
      <CheckboxField name="active" label={t('fields.active')} />
    </FormDialog>
  );
}
