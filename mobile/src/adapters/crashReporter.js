import * as Sentry from '@sentry/react-native';

/** Keeps the error, the app and device versions, and the user id. */
function scrubEvent({ breadcrumbs, extra, request, user, ...event }) {
  return user?.id ? { ...event, user: { id: user.id } } : event;
}

/** Without a `dsn` nothing is sent. */
export function createCrashReporter(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs with coordinates, and `beforeSend` misses native crashes.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: scrubEvent,
  });
  return {
    captureError: (error) => Sentry.captureException(error),
    setUserId: (id) => Sentry.setUser(id ? { id } : null),
  };
}
