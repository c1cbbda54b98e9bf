import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './components/ui/CrashBoundary';
import AppProvider from './context/AppProvider';
import ThemeProvider from './context/ThemeContext';
import LoadErrorScreen from './screens/LoadErrorScreen';
import RootNavigator from './screens/RootNavigator';
import { openStores } from './util/store/stores';

preventAutoHideAsync();

function App({ services }) {
  const [loadResult, setLoadResult] = useState(null);

  const loadStores = useCallback(
    () =>
      openStores(services).then(
        (stores) => setLoadResult({ stores }),
        (error) => {
          services.crashReporter.record(error);
          setLoadResult({ error });
        },
      ),
    [services],
  );

  useEffect(() => {
    loadStores();
  }, [loadStores]);

  useEffect(() => {
    if (loadResult) hideSplashScreen();
  }, [loadResult]);

  if (!loadResult) return null;
  const { stores, error } = loadResult;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {stores ? (
            <AppProvider services={services} stores={stores}>
              <CrashBoundary crashReporter={services.crashReporter}>
                <RootNavigator />
              </CrashBoundary>
            </AppProvider>
          ) : (
            <ThemeProvider theme="system">
              <LoadErrorScreen error={error} onRetry={loadStores} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default App;
