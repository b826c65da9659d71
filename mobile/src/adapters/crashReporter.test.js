import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

function getSentryOptions(dsn) {
  createCrashReporter(dsn);
  return Sentry.init.mock.lastCall[0];
}

test('an event keeps the error and the user id only', () => {
  const { beforeSend } = getSentryOptions('https://key@sentry.example.com/1');

  const event = beforeSend({
    exception: { values: [] },
    user: { id: 'user-1', email: 'camille@example.com' },
    request: { url: '/meeting-points?lat=44.9&lng=6.6' },
    breadcrumbs: [{ message: '+33639980001' }],
    extra: { address: '12 Rue du Centre' },
  });

  expect(event).toEqual({ exception: { values: [] }, user: { id: 'user-1' } });
});

test('native crash reports have no breadcrumbs', () => {
  expect(getSentryOptions('https://key@sentry.example.com/1').maxBreadcrumbs).toBe(0);
});

test('nothing is sent without a DSN', () => {
  expect(getSentryOptions(undefined).enabled).toBe(false);
});
