export const PUSH_TOKEN = { token: 'device-token', platform: 'ios' };

/** `launchData` is the data of the notification whose tap launched the app. */
export function createFakePush({ permission = 'granted', launchData } = {}) {
  const listeners = {};
  const createSubscribe = (name) => (listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    getToken: async () => PUSH_TOKEN,
    subscribeToTokens: createSubscribe('token'),
    subscribeToTaps(listener) {
      if (launchData) listener(launchData);
      launchData = undefined;
      return createSubscribe('tap')(listener);
    },
    dismissAll: jest.fn(),
    rotateToken: (token) => listeners.token(token),
    tapNotification: (data) => listeners.tap(data),
  };
}
