import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from './components/AppErrorBoundary';
import { FONT_ASSETS } from './config/fonts';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useAppStore } from './hooks/useAppStore';
import { useInviteLink } from './hooks/useInviteLink';
import { AppNavigator } from './navigation/AppNavigator';
import { FatalErrorScreen } from './screens/error/FatalErrorScreen';
import { createAppServices } from './services/createAppServices';

// A request runs once and its own result decides whether the app is offline. Nothing is cached,
// because variables and results include PINs, invites and recovery codes.
const REQUEST_DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 };

function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: REQUEST_DEFAULTS, mutations: REQUEST_DEFAULTS },
  });
}

/**
 * Starts the services once per process: Android can remount the root component without a restart.
 *
 * @param {{platformAdapters: object, apiUrl: string}} options
 * @returns {import('react').ComponentType} The component for `registerRootComponent`.
 */
export function createRootComponent(options) {
  SplashScreen.preventAutoHideAsync();
  const services = createAppServices(options);
  services.session.start();

  return function Root() {
    return <App services={services} />;
  };
}

/** The caller starts and stops `services.session`. */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <StatusBar style="auto" />
                <AppErrorBoundary fallback={<FatalErrorScreen />}>
                  <AppContent />
                </AppErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const status = useAppStore(state => state.status);
  const inviteLink = useInviteLink();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !areFontsLoaded;

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (status === 'load_failed' || fontError) return <FatalErrorScreen />;
  return isLoading ? null : <AppNavigator inviteLink={inviteLink} />;
}
