import { nanoid } from '@reduxjs/toolkit';

/** The push adapter without a provider. The debug panel sets its permission and simulates taps. */
export function createFakePush() {
  const token = { token: `fake-${nanoid()}`, platform: 'android' };
  const tapListeners = new Set();
  let permission = 'granted';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
      return permission;
    },
    getToken: async () => token,
    subscribeToTokens: () => () => {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    dismissAll: async () => {},
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    simulateTap: (data) => tapListeners.forEach((listener) => listener(data)),
  };
}
