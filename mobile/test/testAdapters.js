import { apiBilling } from '../src/adapters/apiBilling';
import { FakeCardForm } from './fakes/FakeCardForm';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeBackgroundLocation } from './fakes/fakeBackgroundLocation';
import { createFakeLocation } from './fakes/fakeLocation';
import { fakeMap } from './fakes/fakeMap';
import { createFakePush } from './fakes/fakePush';

/** A value with `get`, `set` and `subscribe`, for adapters that report changes. */
function createObservable(value) {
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
    backgroundLocation: createFakeBackgroundLocation(),
    billing: apiBilling,
    CardForm: FakeCardForm,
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
    DateTimePicker: FakeDateTimePicker,
    getDeviceLanguage: () => 'en',
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: openedUrl.subscribe,
      receiveUrl: openedUrl.set,
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(),
    },
    location: createFakeLocation(),
    map: fakeMap,
    push: createFakePush(),
    server: server.adapter,
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
    tokenStore: {
      read: async () => storedToken.get(),
      write: async (nextToken) => storedToken.set(nextToken),
      remove: async () => storedToken.set(null),
    },
  };
}
