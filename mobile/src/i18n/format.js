// Every time is shown in the valley's zone, whatever the zone of the phone.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { countValleyDays, getValleyTime } from '../utils/valleyTime';
import { i18n } from '.';

const DATE_LOCALES = { en: enGB, fr };
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const NO_BREAK_SPACE = '\u00a0';

/** `value` is any argument of `getValleyTime`. */
function formatDate(value, pattern) {
  return format(getValleyTime(value).day, pattern, { locale: DATE_LOCALES[i18n.language] });
}

const padNumber = (value) => String(value).padStart(2, '0');

function formatDecimal(value, fractionDigits) {
  const text = value.toFixed(fractionDigits).replace('-', '−');
  return i18n.language === 'fr' ? text.replace('.', ',') : text;
}

/** "17:30" */
export function formatTime(value) {
  const { hour, minute } = getValleyTime(value);
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

/** "1 Feb" */
export function formatShortDate(value) {
  return formatDate(value, 'd MMM');
}

/** "1 February 2027" */
export function formatLongDate(value) {
  return formatDate(value, 'd MMMM yyyy');
}

/** "Today" or "Sat 16 Jan" */
export function formatDay(instant, now) {
  const relativeKey = RELATIVE_DAY_KEYS[countValleyDays(now, instant)];
  if (relativeKey) return i18n.t(relativeKey);
  const isSameYear = formatDate(instant, 'yyyy') === formatDate(now, 'yyyy');
  return formatDate(instant, isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Today, 17:30" or "Sat 16 Jan, 08:45" */
export function formatDateTime(instant, now) {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** "14.00 €" */
export function formatPrice(amountCents) {
  return `${formatDecimal(amountCents / 100, 2)}${NO_BREAK_SPACE}€`;
}

/** "72 m" or "6.9 km" */
export function formatDistance(distanceM) {
  return distanceM < 1000
    ? `${Math.round(distanceM)}${NO_BREAK_SPACE}m`
    : `${formatDecimal(distanceM / 1000, 1)}${NO_BREAK_SPACE}km`;
}

/** "12 min" or "1 h 40", and at least one minute. */
export function formatDuration(durationS) {
  const minutes = Math.max(1, Math.round(durationS / 60));
  const parts =
    minutes < 60 ? [minutes, 'min'] : [Math.floor(minutes / 60), 'h', padNumber(minutes % 60)];
  return parts.join(NO_BREAK_SPACE);
}

/** "K7M 4QD" */
export function formatReference(reference) {
  return `${reference.slice(0, 3)}${NO_BREAK_SPACE}${reference.slice(3)}`;
}
