import i18n from '../../i18n';
import { formatDate, formatNumber, formatPrice } from '../../utils/formatters';

const DATE_NAMES = ['start_date', 'starts', 'ends'];
const COORDINATE_NAMES = ['lat', 'lng', 'base_lat', 'base_lng'];
const COORDINATE_DIGITS = 5;
// Left out when zero.
const OPTIONAL_COUNT_NAMES = ['delay_min', 'time_off_count', 'affected_trip_count'];
// The subject of these actions is a code, which has a text under the given key.
const SUBJECT_KEYS = {
  'service_type.updated': 'common:services',
  'plan.updated': 'customers:plans',
};

export function formatAction({ action }) {
  const key = `audit:actions.${action}`;
  return i18n.t(i18n.exists(key) ? key : 'audit:otherAction');
}

export function formatSubject({ action, subject }) {
  return action in SUBJECT_KEYS ? i18n.t(`${SUBJECT_KEYS[action]}.${subject}`) : subject;
}

function formatValue(name, value) {
  if (value === null || value === '') return i18n.t('audit:none');
  if (typeof value === 'boolean') return i18n.t(value ? 'audit:yes' : 'audit:no');
  if (name === 'driver_id' || name === 'service_hours') return i18n.t('audit:changed');
  if (name.endsWith('_cents')) return formatPrice(value);
  if (name === 'vat_rate_bp') return formatNumber(value / 100, 1);
  if (DATE_NAMES.includes(name)) return formatDate(value);
  if (COORDINATE_NAMES.includes(name)) return formatNumber(value, COORDINATE_DIGITS);
  const values = i18n.getResource(i18n.language, 'audit', `values.${name}`);
  return values?.[value] ?? String(value);
}

/** Returns `[label, text]` for each detail that has a label. The others are internal ids. */
export function listDetails(details) {
  return Object.entries(i18n.t('audit:details', { returnObjects: true }))
    .filter(
      ([name]) => name in details && !(details[name] === 0 && OPTIONAL_COUNT_NAMES.includes(name)),
    )
    .map(([name, label]) => [label, formatValue(name, details[name])]);
}
