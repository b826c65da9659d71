import { format } from 'date-fns/format';
import { TIME_ZONE, getValleyTime } from './valleyTime';

const HOUR_MS = 60 * 60 * 1000;

test('every hour from 2026 to 2032 agrees with the time zone database', () => {
  const expectedFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: TIME_ZONE,
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  });
  const mismatches = [];

  for (let timeMs = Date.UTC(2026, 0); timeMs < Date.UTC(2033, 0); timeMs += HOUR_MS) {
    const { day, hour } = getValleyTime(timeMs);
    const [expectedDay, expectedHour] = expectedFormat.format(timeMs).match(/\d+/g).map(Number);
    if (day.getDate() !== expectedDay || hour !== expectedHour) mismatches.push(new Date(timeMs));
  }

  expect(mismatches).toEqual([]);
});

test('an ISO date keeps its day', () => {
  expect(format(getValleyTime('2027-02-01').day, 'yyyy-MM-dd')).toBe('2027-02-01');
});
