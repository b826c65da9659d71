import { expect, test } from 'vitest';
import { formatAction, formatSubject, listDetails } from './auditText';

test('an action without a text does not show its code', () => {
  expect(formatAction({ action: 'unknown.updated' })).toBe('Other change');
});

test('a service code is shown by its name', () => {
  expect(formatSubject({ action: 'service_type.updated', subject: 'night' })).toBe('Night');
});

test('details are formatted by type, and ids are left out', () => {
  const details = {
    base_price_cents: 1500,
    start_date: '2027-02-01',
    period: 'holiday',
    commune_id: 3,
  };

  expect(listDetails(details)).toEqual([
    ['Base price', '15.00\u00a0€'],
    ['Start date', '1 Feb 2027'],
    ['Period', 'school holidays'],
  ]);
});
