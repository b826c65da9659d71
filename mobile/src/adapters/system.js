// The adapters that are one library call each.
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';

export function createServer(baseUrl) {
  return { baseUrl, openSocket: (url) => new WebSocket(url) };
}

// Only the development clock can be set, so this one has no change to report.
export const clock = { now: () => new Date(), subscribe: () => () => {} };

export const getDeviceLanguage = () => getLocales()[0].languageCode;

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notifyError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
