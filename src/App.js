import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ThemeProvider } from './components/theme/ThemeProvider.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { restoreSession, watchSession } from './redux/session/sessionThunks.js';
import { createAppStore } from './redux/store.js';
import { UpdateRequiredNotice } from './screens/Startup/UpdateRequiredNotice.js';
import { WriteFailureNotice } from './screens/SyncStatus/WriteFailureNotice.js';
import { ServicesContext } from './services/ServicesContext.js';

/** Returns the root component. `services` is described in services/interfaces.js. */
export function createApp(services) {
  // The store lives outside React, so that saving and syncing outlive a crashed component tree.
  const store = createAppStore(services);

  return function App() {
    useEffect(() => {
      const stopWatching = store.dispatch(watchSession());
      store.dispatch(restoreSession());
      return stopWatching;
    }, []);

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <ServicesContext value={services}>
            <Provider store={store}>
              <ThemeProvider>
                <ErrorBoundary>
                  <RootNavigator />
                  <UpdateRequiredNotice />
                  <WriteFailureNotice />
                </ErrorBoundary>
              </ThemeProvider>
            </Provider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
