import * as Notifications from 'expo-notifications';
import appConfig from '../../app.json';
import { ANDROID_CHANNEL_ID, createExpoPush } from './expoPush';

// The automock has exactly the exports of the installed library, so a wrong name fails.
jest.mock('expo-notifications');

const DATA = { kind: 'child_arrived', ride_id: 'ride-1' };
const subscription = { remove: jest.fn() };

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });
const getCallOrder = (mock) => mock.mock.invocationCallOrder[0];

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.addPushTokenListener.mockReturnValue(subscription);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a notification is shown while the app is open', async () => {
  createExpoPush();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('permission %j is %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createExpoPush().getPermission()).toBe(expected);
});

test('the Android channel exists before the permission prompt', async () => {
  await createExpoPush().requestPermission();

  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test('the Android channel is the default channel of the manifest', () => {
  const [, options] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

  expect(options.defaultChannel).toBe(ANDROID_CHANNEL_ID);
});

test('getToken returns the native token in the format of the API', async () => {
  expect(await createExpoPush().getToken()).toEqual({ platform: 'ios', token: 'apns-token' });
});

test('a rotated token reaches the listener', () => {
  const listener = jest.fn();
  createExpoPush().subscribeToTokens(listener);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: 'android', data: 'fcm-token' });

  expect(listener).toHaveBeenCalledWith({ platform: 'android', token: 'fcm-token' });
});

test('the tap that launched the app reaches only the first subscriber', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(DATA));
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const push = createExpoPush();

  push.subscribeToTaps(listener);
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test.each([
  [DATA, DATA],
  [null, {}],
])('a tap with data %j gives %j', (data, expected) => {
  const listener = jest.fn();
  createExpoPush().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each(['subscribeToTokens', 'subscribeToTaps'])('%s can unsubscribe', (method) => {
  const unsubscribe = createExpoPush()[method](jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
