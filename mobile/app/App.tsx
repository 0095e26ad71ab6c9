import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { fontAssets } from '../components/common/fonts';
import { ToastHost } from '../components/common/toast';
import { ServicesContext } from '../components/common/useServices';
import { ScaleConnection } from '../components/scale/ScaleConnection';
import type { Services } from '../services/services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startApp } from '../store/lifecycle';
import { loadSettings } from '../store/settings-thunks';
import { createStore } from '../store/store';
import { CrashScreen } from './CrashScreen';
import { LocaleProvider } from './LocaleProvider';
import { Navigator } from './Navigator';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppShell />
      </Provider>
    </ServicesContext>
  );
}

function AppShell(): ReactNode {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isStateLoaded = useAppSelector(
    ({ auth, settings }) => auth.status !== 'loading' && settings.isLoaded,
  );

  useEffect(() => {
    void dispatch(loadSettings());
    return dispatch(startApp());
  }, [dispatch]);

  // The native splash screen stays until the first view renders.
  if (!isStateLoaded || (!areFontsLoaded && !fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LocaleProvider>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <Navigator />
          </ErrorBoundary>
          <ToastHost />
          <ScaleConnection />
        </LocaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
