import { parseDateTimeInput, toDateTimeInput } from '../../utils/localTime';
import { yup } from '../../utils/validation';
import { WEEKDAYS, expandShiftGroups, groupShifts } from './serviceHours';

const MAX_CAPACITY = 60;
const DEFAULT_BASE = { lat: 44.8892, lng: 6.633 };

export const DEFAULT_SHIFT_GROUP = { weekdays: WEEKDAYS.map(String), start: '07:00', end: '20:00' };

const shiftGroupSchema = yup.object({
  weekdays: yup.array().ensure().min(1, 'fleet:hours.weekdayRequired'),
  start: yup.string().required(),
  end: yup.string().required(),
});

const timeOffSchema = yup.object({
  starts_at: yup.string().required(),
  ends_at: yup
    .string()
    .required()
    .test(
      'order',
      'fleet:timeOff.endsTooEarly',
      (value, { parent }) => !value || value > parent.starts_at,
    ),
  reason: yup.string().trim().max(120),
});

export const vehicleSchema = yup.object({
  name: yup.string().trim().required().max(80),
  description: yup.string().trim().max(80),
  plate: yup.string().trim().required().max(20),
  seats: yup.number().required().integer().min(1).max(MAX_CAPACITY),
  ski_capacity: yup.number().required().integer().min(0).max(MAX_CAPACITY),
  shiftGroups: yup.array().when('isAlwaysOnDuty', {
    is: false,
    then: (schema) => schema.of(shiftGroupSchema),
  }),
  time_off: yup.array(timeOffSchema),
});

export const formatBaseValue = (lat, lng) => `${lat},${lng}`;

export function convertToFormValues(vehicle) {
  return {
    name: vehicle.name,
    description: vehicle.description,
    plate: vehicle.plate,
    seats: vehicle.seats,
    ski_capacity: vehicle.ski_capacity,
    is_active: vehicle.is_active,
    driver_id: vehicle.driver_id ?? '',
    base: formatBaseValue(vehicle.base_lat, vehicle.base_lng),
    isAlwaysOnDuty: vehicle.service_hours === null,
    shiftGroups: vehicle.service_hours?.length
      ? groupShifts(vehicle.service_hours)
      : [DEFAULT_SHIFT_GROUP],
    time_off: vehicle.time_off.map((period) => convertPeriod(period, toDateTimeInput)),
  };
}

function convertPeriod({ starts_at, ends_at, reason }, convertTime) {
  return { starts_at: convertTime(starts_at), ends_at: convertTime(ends_at), reason };
}

export function convertToRequest({ base, isAlwaysOnDuty, shiftGroups, ...values }) {
  const [base_lat, base_lng] = base.split(',').map(Number);
  return {
    ...values,
    base_lat,
    base_lng,
    driver_id: values.driver_id || null,
    service_hours: isAlwaysOnDuty ? null : expandShiftGroups(shiftGroups),
    time_off: values.time_off.map((period) => convertPeriod(period, parseDateTimeInput)),
  };
}

/** Returns a new vehicle, based at the meeting point nearest to Briançon station. */
export function createBlankVehicle(meetingPoints) {
  const calculateDistance = ({ lat, lng }) =>
    Math.hypot(lat - DEFAULT_BASE.lat, lng - DEFAULT_BASE.lng);
  const [base = DEFAULT_BASE] = [...meetingPoints].sort(
    (first, second) => calculateDistance(first) - calculateDistance(second),
  );
  return {
    name: '',
    description: '',
    plate: '',
    seats: 8,
    ski_capacity: 8,
    is_active: true,
    driver_id: null,
    base_lat: base.lat,
    base_lng: base.lng,
    service_hours: null,
    time_off: [],
  };
}
