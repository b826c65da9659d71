import * as Notifications from 'expo-notifications';

// Equals `defaultChannel` of the expo-notifications plugin in app.json.
export const ANDROID_CHANNEL_ID = 'default';
// Shown in Android's notification settings.
const ANDROID_CHANNEL_NAME = 'Reinette';

/**
 * @typedef {'granted' | 'requestable' | 'blocked'} PushPermission
 * @typedef {{ token: string, platform: 'android' | 'ios' }} PushToken
 */

/** @returns {PushPermission} */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** @returns {PushToken} */
function toPushToken({ data, type }) {
  return { token: data, platform: type };
}

/** Does nothing on iOS. Android 13 and later show no permission prompt until a channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: ANDROID_CHANNEL_NAME,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Receives push notifications with the phone's own FCM or APNs token, without Expo's service. */
export function createExpoPush() {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async getToken() {
      // Android 12 and earlier grant the permission at installation and skip requestPermission.
      await createChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },

    /** `getToken` also triggers `listener`, so `listener` must not call it. */
    subscribeToTokens(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    /** Calls `listener` with the data of each tapped notification, the one that launched the app included. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        // Otherwise the next subscription would handle the same tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    dismissAll() {
      return Notifications.dismissAllNotificationsAsync();
    },
  };
}
