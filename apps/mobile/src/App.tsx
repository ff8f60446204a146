import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { StorageGate } from './components/app/StorageGate';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import { AppNavigation } from './navigators/AppNavigation';
import type { AppServices } from './services/appServices';
import { createAppStore } from './store/createAppStore';
import { startBackgroundTasks } from './store/startBackgroundTasks';
import { darkTheme, lightTheme, ThemeContext } from './theme';

interface AppProps {
  services: AppServices;
  /** The safe area at launch, which saves waiting for the first measurement. */
  initialMetrics?: Metrics | null;
}

export function App({ services, initialMetrics }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => startBackgroundTasks(store, services), [store, services]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <ThemeContext value={theme}>
            <I18nextProvider i18n={i18n}>
              <Provider store={store}>
                <StorageGate>
                  <ErrorBoundary>
                    <AppNavigation />
                  </ErrorBoundary>
                </StorageGate>
              </Provider>
            </I18nextProvider>
          </ThemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
