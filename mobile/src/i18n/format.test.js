import { formatDateTime, formatDuration, formatPrice, formatShortDate } from './format';
import { i18n } from '.';

const NOW = new Date('2027-03-20T09:00:00Z');

beforeEach(() => i18n.changeLanguage('en'));

test('a time after the clock change is shown in summer time', () => {
  expect(formatDateTime('2027-03-28T08:00:00Z', NOW)).toBe('Sun 28 Mar, 10:00');
});

test('tomorrow starts at midnight in the valley', () => {
  expect(formatDateTime('2027-03-20T23:00:00Z', NOW)).toBe('Tomorrow, 00:00');
});

test('a date without a time is not shifted', () => {
  expect(formatShortDate('2027-02-01')).toBe('1 Feb');
});

test.each([
  ['en', '9.80\u00a0€'],
  ['fr', '9,80\u00a0€'],
])('a price in %s is %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatPrice(980)).toBe(expected);
});

test('a duration of an hour or more shows hours', () => {
  expect(formatDuration(65 * 60)).toBe('1\u00a0h\u00a005');
});
