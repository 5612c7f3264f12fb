import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from './components/app/BackgroundTasks';
import { NativeComponentsContext, ServicesContext } from './components/app/contexts';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { LabelNotice } from './components/app/LabelNotice';
import type { NativeComponents } from './components/native/NativeComponents';
import { RootNavigator } from './components/navigation/RootNavigator';
import { DeferredMount } from './components/ui/Deferred';
import { DialogProvider } from './components/ui/DialogProvider';
import { useAppFonts } from './components/ui/useAppFonts';
import type { Services } from './services/createServices';
import { loadLaunchState } from './services/launch';

/** Offline, a request must fail at once so that the screen can offer the next step. */
const REQUEST_DEFAULTS = { networkMode: 'always', retry: false, gcTime: Infinity } as const;

interface AppProps {
  services: Services;
  nativeComponents: NativeComponents;
}

export function App({ services, nativeComponents }: AppProps): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: REQUEST_DEFAULTS, mutations: REQUEST_DEFAULTS },
      }),
  );
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = useAppFonts() && isStateLoaded;

  useEffect(() => {
    void loadLaunchState(services).then(() => setIsStateLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <QueryClientProvider client={queryClient}>
              <ServicesContext value={services}>
                <NativeComponentsContext value={nativeComponents}>
                  <DialogProvider>
                    <RootNavigator />
                    <LabelNotice />
                    <DeferredMount>
                      <BackgroundTasks />
                    </DeferredMount>
                  </DialogProvider>
                </NativeComponentsContext>
              </ServicesContext>
            </QueryClientProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
