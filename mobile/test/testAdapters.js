import { createBookingAdapters } from './groups/booking';
import { createFamilyAdapters } from './groups/family';
import { createMoneyAdapters } from './groups/money';
import { createRideAdapters } from './groups/ride';

/** A value with `get`, `set` and `subscribe`, for adapters that report changes. */
export function createObservable(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createTestAdapters({ server, token, isOnline, initialUrl }) {
  const storedToken = createObservable(token);
  const onlineState = createObservable(isOnline);
  const openedUrl = createObservable(initialUrl);
  return {
    server: server.adapter,
    clock: { now: () => new Date(), subscribe: () => () => {} },
    connectivity: {
      setOnline: onlineState.set,
      refresh: jest.fn(),
      subscribe(listener) {
        listener(onlineState.get());
        return onlineState.subscribe(listener);
      },
    },
    crashReporter: { captureError: jest.fn(), setUserId: jest.fn() },
    getDeviceLanguage: () => 'en',
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: openedUrl.subscribe,
      receiveUrl: openedUrl.set,
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(),
    },
    tokenStore: {
      read: async () => storedToken.get(),
      write: async (nextToken) => storedToken.set(nextToken),
      remove: async () => storedToken.set(null),
    },
    ...createBookingAdapters(),
    ...createFamilyAdapters(),
    ...createMoneyAdapters(),
    ...createRideAdapters(),
  };
}
