import { expect, test } from 'vitest';
import i18n from '../i18n';
import {
  formatDate,
  formatDuration,
  formatPhone,
  formatPrice,
  formatTime,
  toMoneyInput,
} from './formatters';
import { parseDateTimeInput, toDateInput } from './localTime';

const toPlainSpaces = (text) => text.replace(/\s/g, ' ');

test('times are in the valley’s zone on both sides of the clock change', () => {
  expect(['2027-03-27T09:00:00Z', '2027-03-28T08:00:00Z'].map(formatTime)).toEqual([
    '10:00',
    '10:00',
  ]);
});

test('an entered time is read in the valley’s zone', () => {
  expect(parseDateTimeInput('2027-03-28T10:00')).toBe('2027-03-28T08:00:00.000Z');
});

test('the local date changes at local midnight', () => {
  expect(toDateInput('2027-01-14T23:30:00Z')).toBe('2027-01-15');
});

test('a date without a time keeps its day', () => {
  expect(formatDate('2027-02-01')).toBe('1 Feb 2027');
});

test.each([
  ['en', '1,234.50 €', '1234.50'],
  ['fr', '1 234,50 €', '1234,50'],
])('amounts follow the language %s', async (language, expectedPrice, expectedInput) => {
  await i18n.changeLanguage(language);

  expect([toPlainSpaces(formatPrice(123_450)), toMoneyInput(123_450)]).toEqual([
    expectedPrice,
    expectedInput,
  ]);
});

test.each([
  [20, '1 min'],
  [3_590, '1 h 00'],
  [6_300, '1 h 45'],
])('%i s is written as %s', (durationS, expected) => {
  expect(toPlainSpaces(formatDuration(durationS))).toBe(expected);
});

test.each([
  ['+33639981234', '06 39 98 12 34'],
  ['+447700900123', '+447700900123'],
])('%s is written as %s', (phone, expected) => {
  expect(toPlainSpaces(formatPhone(phone))).toBe(expected);
});
