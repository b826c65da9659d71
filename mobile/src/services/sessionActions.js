import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionEnded, sessionStarted, sessionUnreadable } from '../store/sessionSlice';
import { LOCAL_DOMAIN } from './queryClient';

// The user who owns the stored driver actions, idempotency keys and unsent messages.
const OWNER_ID_KEY = 'session.ownerId';

export function createSessionActions({ driverSync, tokenStore }, store, queryClient) {
  function clearResponses() {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== LOCAL_DOMAIN });
  }

  async function clearStoredData() {
    queryClient.clear();
    await driverSync.reset();
    await AsyncStorage.clear();
  }

  /** The server has ended the session. Unsent requests stay, for the same user's next session. */
  async function expireSession() {
    // First, so that the screens unmount before their data is cleared.
    store.dispatch(sessionEnded());
    await tokenStore.remove();
    clearResponses();
    await driverSync.suspend();
  }

  return {
    async restoreSession() {
      try {
        const token = await tokenStore.read();
        store.dispatch(token ? sessionStarted(token) : sessionEnded());
      } catch {
        // The keychain can be locked. That must not sign the user out.
        store.dispatch(sessionUnreadable());
      }
    },
    /** Takes the API's `SessionResponse`. */
    async startSession({ token, user_id: userId }) {
      clearResponses();
      if ((await AsyncStorage.getItem(OWNER_ID_KEY)) !== userId) await clearStoredData();
      await AsyncStorage.setItem(OWNER_ID_KEY, userId);
      await tokenStore.write(token);
      store.dispatch(sessionStarted(token));
    },
    expireSession,
    /** The user has signed out, which leaves none of their data on the phone. */
    async endSession() {
      await expireSession();
      await clearStoredData();
    },
  };
}
