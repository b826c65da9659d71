// Conversions between instants and the valley's wall clock, whatever the browser's time zone.
import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

const TIME_ZONE = 'Europe/Paris';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function parseWallClock(text) {
  const [year, month, day, hours = 0, minutes = 0] = text.split(/\D/).map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, TIME_ZONE);
}

/** `value` is a Date, an ISO instant or a local date ("2027-01-14"). */
export function toLocalTime(value) {
  return DATE_PATTERN.test(value) ? parseWallClock(value) : new TZDate(value, TIME_ZONE);
}

/** Returns the value of an `<input type="date">`. */
export function toDateInput(value) {
  return format(toLocalTime(value), 'yyyy-MM-dd');
}

/** Returns the value of an `<input type="datetime-local">`. */
export function toDateTimeInput(value) {
  return format(toLocalTime(value), "yyyy-MM-dd'T'HH:mm");
}

/** Returns the ISO instant of the value of an `<input type="datetime-local">`. */
export function parseDateTimeInput(text) {
  return new Date(parseWallClock(text).getTime()).toISOString();
}

export function addLocalDays(value, dayCount) {
  return toDateInput(addDays(toLocalTime(value), dayCount));
}
