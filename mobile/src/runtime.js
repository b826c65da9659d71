import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { i18n } from './i18n';
import { createApiClient, setApiClient } from './services/apiClient';
import { createPersistOptions, createQueryClient } from './services/queryClient';
import { createStore } from './store';
import { sessionEnded, sessionStarted, sessionUnreadable } from './store/sessionSlice';

function createSessionActions({ tokenStore }, store, queryClient) {
  async function clearUserData() {
    queryClient.clear();
    await AsyncStorage.clear();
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
    async startSession(token) {
      await tokenStore.write(token);
      await clearUserData();
      store.dispatch(sessionStarted(token));
    },
    async endSession() {
      store.dispatch(sessionEnded());
      await tokenStore.remove();
      await clearUserData();
    },
  };
}

/** Creates the state that lives as long as the app, and connects it to `adapters`. */
export function createRuntime(adapters) {
  const store = createStore();
  const queryClient = createQueryClient();
  const sessionActions = createSessionActions(adapters, store, queryClient);
  const getToken = () => store.getState().session.token;

  function handleApiError(error, requestToken) {
    if (error.code === 'network') adapters.connectivity.refresh();
    if (error.status === 401 && requestToken === getToken()) sessionActions.endSession();
  }

  i18n.changeLanguage(adapters.getDeviceLanguage() === 'fr' ? 'fr' : 'en');
  setApiClient(createApiClient({ ...adapters.server, getToken, onError: handleApiError }));
  onlineManager.setEventListener(adapters.connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return { store, queryClient, sessionActions, persistOptions: createPersistOptions() };
}
