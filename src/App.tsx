import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DialogHost } from './components/ui/DialogHost';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { ToastProvider } from './components/ui/ToastProvider';
import { useAppSelector } from './hooks/useAppStore';
import { useDeviceSync } from './hooks/useDeviceSync';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './runtime';
import { RenderErrorScreen } from './screens/RenderErrorScreen';
import { SplashScreen } from './screens/SplashScreen';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import type { AppStore } from './store/types';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

type Launch =
  | { status: 'opening' }
  | { status: 'opened'; store: AppStore }
  | { status: 'failed'; error: unknown };

function DeviceSync(): null {
  useDeviceSync();
  return null;
}

function OpenedApp(): ReactElement {
  const themePreference = useAppSelector((state) => state.settings.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary renderFallback={(retry) => <RenderErrorScreen onRetry={retry} />}>
        <DeviceSync />
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function LaunchGate({ runtime }: { runtime: AppRuntime }): ReactElement {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = launch.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (launch.status !== 'opening') return;
    runtime.openStore().then(
      (store) => setLaunch({ status: 'opened', store }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
  }, [launch, runtime]);

  useEffect(() => {
    if (isReady) runtime.services.appHost.hideSplashScreen();
  }, [isReady, runtime]);

  if (isReady && launch.status === 'opened') {
    return (
      <StoreProvider store={launch.store}>
        <OpenedApp />
      </StoreProvider>
    );
  }
  return (
    <ThemeProvider preference="system">
      {isReady && launch.status === 'failed' ? (
        <DialogHost>
          <StorageErrorScreen
            error={launch.error}
            onRetry={() => setLaunch({ status: 'opening' })}
          />
        </DialogHost>
      ) : (
        <SplashScreen />
      )}
    </ThemeProvider>
  );
}

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LaunchGate runtime={runtime} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
