import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary';
import { OfflineFrame } from './components/OfflineFrame';
import { ToastProvider } from './components/Toast';
import { AdaptersContext } from './hooks/adapters';
import { LiveProvider } from './hooks/live';
import { SessionActionsContext } from './hooks/session';
import { SessionGate } from './navigation/SessionGate';
import { createRuntime } from './runtime';
import { buildPaperTheme } from './styles/libraryThemes';
import { useTheme } from './styles/theme';

/**
 * `adapters` holds everything that differs between a phone, the preview and a test.
 * `children` render above the screens, inside all providers.
 */
export function App({ adapters, children }) {
  const theme = useTheme();
  const [{ store, queryClient, sessionActions, persistOptions }] = useState(() =>
    createRuntime(adapters),
  );

  useEffect(() => {
    sessionActions.restoreSession();
  }, [sessionActions]);

  // The server may have changed since the cache was written, however recently.
  function markRestoredDataStale() {
    queryClient.invalidateQueries({ refetchType: 'none' });
  }

  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={markRestoredDataStale}
        >
          <SessionActionsContext value={sessionActions}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <PaperThemeProvider theme={buildPaperTheme(theme)}>
                  <StatusBar style="auto" />
                  <ToastProvider>
                    <LiveProvider>
                      <OfflineFrame>
                        <CrashBoundary onError={adapters.crashReporter.captureError}>
                          <SessionGate />
                        </CrashBoundary>
                      </OfflineFrame>
                      {children}
                    </LiveProvider>
                  </ToastProvider>
                </PaperThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </SessionActionsContext>
        </PersistQueryClientProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
