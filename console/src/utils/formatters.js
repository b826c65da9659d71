import { format } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import i18n from 'i18next';
import { toLocalTime } from './localTime';

const NO_BREAK_SPACE = '\u00a0';

function getLocale() {
  return i18n.language === 'fr' ? fr : enGB;
}

export function formatNumber(value, fractionDigits = 0) {
  return value.toLocaleString(getLocale().code, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function formatPrice(amountCents, fractionDigits = 2) {
  return `${formatNumber(amountCents / 100, fractionDigits)}${NO_BREAK_SPACE}€`;
}

export function formatDistance(distanceM) {
  return `${formatNumber(distanceM / 1000, 1)}${NO_BREAK_SPACE}km`;
}

export function formatDuration(durationS) {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  if (totalMinutes < 60) return `${totalMinutes}${NO_BREAK_SPACE}min`;
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return [Math.floor(totalMinutes / 60), 'h', minutes].join(NO_BREAK_SPACE);
}

/** `value` is anything that `toLocalTime` accepts, and `pattern` is a date-fns pattern. */
export function formatLocal(value, pattern) {
  return format(toLocalTime(value), pattern, { locale: getLocale() });
}

export const formatTime = (value) => formatLocal(value, 'HH:mm');
export const formatDate = (value) => formatLocal(value, 'd MMM yyyy');
export const formatDateTime = (value) => formatLocal(value, 'd MMM yyyy, HH:mm');

/** Returns "Thursday 14 January". */
export function formatDay(value) {
  return formatLocal(value, 'EEEE d MMMM').replace(/^./, (letter) => letter.toUpperCase());
}

/** Writes a French E.164 number as it is dialled in France, and leaves other numbers as they are. */
export function formatPhone(phone) {
  if (!/^\+33\d{9}$/.test(phone)) return phone;
  return `0${phone.slice(3)}`.match(/\d\d/g).join(NO_BREAK_SPACE);
}

/** Returns the initial text of a `MoneyField`. */
export function toMoneyInput(amountCents) {
  return formatNumber(amountCents / 100, 2).replace(/[,\s](?=\d{3})/g, '');
}
