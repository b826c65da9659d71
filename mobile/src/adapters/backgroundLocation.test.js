import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { backgroundLocation } from './backgroundLocation';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function setPermissions({ foreground = GRANTED, background = GRANTED, hasServices = true }) {
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

async function runTask(body) {
  const listener = jest.fn();
  backgroundLocation.setListener(listener);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask(body);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', {}],
  ['servicesOff', { hasServices: false }],
  ['undetermined', { foreground: ASKABLE }],
  ['undetermined', { background: ASKABLE }],
  ['denied', { foreground: BLOCKED }],
  ['denied', { background: BLOCKED }],
  ['imprecise', { foreground: { ...GRANTED, ios: { accuracy: 'reduced' } } }],
  ['imprecise', { foreground: { ...GRANTED, android: { accuracy: 'coarse' } } }],
])('the permission is %s for %j', async (expectedPermission, permissions) => {
  setPermissions(permissions);

  expect(await backgroundLocation.getPermission()).toBe(expectedPermission);
});

test('background location is not requested without foreground location', async () => {
  setPermissions({ foreground: BLOCKED });

  await backgroundLocation.requestPermission();

  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a request that grants only "while using" counts as denied', async () => {
  setPermissions({ background: ASKABLE });

  expect(await backgroundLocation.requestPermission()).toBe('denied');
});

test('updates start for the defined task, and keep a waiting vehicle reporting', async () => {
  backgroundLocation.setListener(jest.fn());

  await backgroundLocation.start({ intervalMs: 10_000, notification: { title: 'A', body: 'B' } });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.lastCall[0],
    expect.objectContaining({
      timeInterval: 10_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'A', notificationBody: 'B' }),
    }),
  );
});

test.each([
  [-1, 0],
  [null, 0],
  [91.4, 91],
  [359.7, 0],
])('a heading of %s is delivered as %s', async (heading, expectedHeading) => {
  const locations = [{ coords: { latitude: 44.9, longitude: 6.6, heading }, timestamp: 1000 }];

  const listener = await runTask({ data: { locations }, error: null });

  expect(listener).toHaveBeenCalledWith([
    { lat: 44.9, lng: 6.6, heading: expectedHeading, timestampMs: 1000 },
  ]);
});

test('a location error delivers nothing', async () => {
  const listener = await runTask({ data: null, error: { code: 0, message: 'location unknown' } });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('when started is %s, stop makes %s native calls', async (hasStarted, expectedCallCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await backgroundLocation.stop();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});
