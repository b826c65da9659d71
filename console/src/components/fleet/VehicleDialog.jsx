import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createVehicle, updateVehicle } from '../../services/fleetApi';
import { CheckboxField, FormDialog, SelectField, TextField } from '../forms';
import AffectedTripsDialog from './AffectedTripsDialog';
import ServiceHoursFields from './ServiceHoursFields';
import TimeOffFields from './TimeOffFields';
import {
  convertToFormValues,
  convertToRequest,
  formatBaseValue,
  vehicleSchema,
} from './vehicleForm';

function listDriverOptions(t, drivers, vehicle) {
  const options = drivers
    .filter(
      (driver) => driver.id === vehicle.driver_id || (driver.is_active && !driver.vehicle_name),
    )
    .map((driver) => ({ value: driver.id, label: driver.name }));
  return [{ value: '', label: t('vehicle.noDriver') }, ...options];
}

/** The base is a point, so it survives the move or the removal of its meeting point. */
function listBaseOptions(t, meetingPoints, vehicle) {
  const currentValue = formatBaseValue(vehicle.base_lat, vehicle.base_lng);
  const options = meetingPoints.map(({ lat, lng, name }) => ({
    value: formatBaseValue(lat, lng),
    label: name,
  }));
  return options.some(({ value }) => value === currentValue)
    ? options
    : [{ value: currentValue, label: t('vehicle.currentBase') }, ...options];
}

/** Edits `vehicle`, or adds it if it has no `id`. */
export default function VehicleDialog({ vehicle, drivers, meetingPoints, onClose }) {
  const { t } = useTranslation('fleet');
  const form = useValidatedForm(vehicleSchema, convertToFormValues(vehicle));
  const [affectedTrips, setAffectedTrips] = useState(null);

  async function sendRequest(request) {
    try {
      return await (vehicle.id ? updateVehicle(vehicle.id, request) : createVehicle(request));
    } catch (error) {
      if (error.code === 'rides_affected') setAffectedTrips(error.details.trips);
      throw error;
    }
  }

  const saving = useAction(sendRequest, { successMessage: ({ name }) => t('saved', { name }) });

  function confirmImpact() {
    const request = { ...saving.variables, accepted_trip_ids: affectedTrips.map(({ id }) => id) };
    saving.mutate(request, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={vehicle.id ? t('vehicle.editTitle', { name: vehicle.name }) : t('vehicle.add')}
      size="large"
      form={form}
      onSubmit={(values) => saving.mutateAsync(convertToRequest(values))}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-2 md:grid-cols-4">
        <TextField
          name="name"
          label={t('common:fields.name')}
          hint={t('vehicle.nameHint')}
          autoFocus
        />
        <TextField name="plate" label={t('vehicle.plate')} />
        <TextField
          name="description"
          label={t('vehicle.description')}
          hint={t('vehicle.descriptionHint')}
          className="sm:col-span-2"
        />
        <TextField name="seats" inputMode="numeric" label={t('vehicle.seats')} />
        <TextField name="ski_capacity" inputMode="numeric" label={t('vehicle.skiCapacity')} />
        <SelectField
          name="driver_id"
          label={t('vehicle.driver')}
          options={listDriverOptions(t, drivers, vehicle)}
        />
        <SelectField
          name="base"
          label={t('vehicle.base')}
          options={listBaseOptions(t, meetingPoints, vehicle)}
        />
      </div>
      <CheckboxField
        name="is_active"
        label={t('status.inService')}
        hint={t('vehicle.activeHint')}
      />
      <ServiceHoursFields />
      <TimeOffFields />
      {affectedTrips && (
        <AffectedTripsDialog
          trips={affectedTrips}
          isSaving={saving.isPending}
          error={saving.error?.code === 'rides_affected' ? null : saving.error}
          onConfirm={confirmImpact}
          onClose={() => setAffectedTrips(null)}
        />
      )}
    </FormDialog>
  );
}
