// The API lists one shift per weekday. The console groups the shifts that have the same times.
import { formatLocal } from '../../utils/formatters';
import { addLocalDays } from '../../utils/localTime';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const ANY_MONDAY = '2024-01-01';
const MIN_RANGE_LENGTH = 3;

function formatMinute(minute) {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function parseMinute(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns `{ weekdays, start, end }` objects with the string values of their inputs. */
export function groupShifts(shifts) {
  const groupsByTimes = {};
  for (const shift of shifts) {
    const [start, end] = [shift.start_minute, shift.end_minute].map(formatMinute);
    groupsByTimes[start + end] ??= { weekdays: [], start, end };
    groupsByTimes[start + end].weekdays.push(String(shift.weekday));
  }
  return Object.values(groupsByTimes);
}

export function expandShiftGroups(groups) {
  return groups.flatMap(({ weekdays, start, end }) =>
    weekdays.map((weekday) => ({
      weekday: Number(weekday),
      start_minute: parseMinute(start),
      end_minute: parseMinute(end),
    })),
  );
}

export function formatWeekday(weekday) {
  return formatLocal(addLocalDays(ANY_MONDAY, Number(weekday)), 'EEE');
}

/** Returns "Mon–Fri 08:00–18:00" or "Mon, Wed 08:00–18:00". */
export function formatShiftGroup({ weekdays, start, end }) {
  const names = weekdays.map(formatWeekday);
  const isRange =
    weekdays.length >= MIN_RANGE_LENGTH && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return `${isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ')} ${start}–${end}`;
}
