import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { i18n } from './i18n';
import { createApiClient, setApiClient } from './services/apiClient';
import { createPersistOptions, createQueryClient } from './services/queryClient';
import { createSessionActions } from './services/sessionActions';
import { createStore } from './store';

/** Creates the state that lives as long as the app, and connects it to `adapters`. */
export function createRuntime(adapters) {
  const store = createStore();
  const queryClient = createQueryClient();
  const sessionActions = createSessionActions(adapters, store, queryClient);
  const getToken = () => store.getState().session.token;

  function handleApiError(error, requestToken) {
    // Offline, the adapter repeats its probe by itself, and a refresh would restart it.
    if (error.code === 'network' && onlineManager.isOnline()) adapters.connectivity.refresh();
    if (error.status === 401 && requestToken === getToken()) sessionActions.expireSession();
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
