// The wall clock of Europe/Paris, whatever the phone's zone. It is computed without Intl, because
// @date-fns/tz documents that it needs five polyfills on Hermes.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export const TIME_ZONE = 'Europe/Paris';

const HOUR_MS = 60 * 60 * 1000;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Daylight saving time starts and ends at 01:00 UTC on the last Sunday of a 31-day month. */
function getTransitionMs(year, monthIndex) {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

function getUtcOffsetMs(date) {
  const year = date.getUTCFullYear();
  const isDaylightSavingTime =
    date >= getTransitionMs(year, MARCH_INDEX) && date < getTransitionMs(year, OCTOBER_INDEX);
  return (isDaylightSavingTime ? 2 : 1) * HOUR_MS;
}

/**
 * Returns the `day`, `hour` and `minute` of `value` in the valley. `value` is a Date, a timestamp,
 * an ISO instant or an ISO date. `day` is noon of that date in the phone's zone, for date-fns.
 */
export function getValleyTime(value) {
  // An ISO date parses as midnight UTC, which is the same date in the valley.
  const date = new Date(value);
  const wallClock = new Date(date.getTime() + getUtcOffsetMs(date));
  return {
    day: new Date(wallClock.getUTCFullYear(), wallClock.getUTCMonth(), wallClock.getUTCDate(), 12),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** Returns the number of calendar days from `start` to `end` in the valley: 0 on the same day. */
export function countValleyDays(start, end) {
  return differenceInCalendarDays(getValleyTime(end).day, getValleyTime(start).day);
}
