import '../styles/global.css';

import { StatusBar } from 'expo-status-bar';
import {
  startTransition,
  useEffect,
  useState,
  type ComponentType,
} from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { loadBundledRegionIndex } from '@/entities/region';
import type { Adapters } from '@/shared/ports';
import { ToastHost } from '@/shared/ui';

import { createServices, loadServices, startServices } from '../lifecycle';
import { RootNavigator } from '../routing';
import { RecoveryScreen } from './recovery-screen';
import { ServiceProviders } from './service-providers';

export function createApp(adapters: Adapters): ComponentType {
  const services = createServices(adapters, loadBundledRegionIndex());
  let loading: Promise<void> | null = null;

  /** Mounts again after recovery; only a failed load is repeated. */
  function AppContent() {
    const [isLoaded, setIsLoaded] = useState(false);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      loading ??= loadServices(services);
      loading.then(
        () => startTransition(() => setIsLoaded(true)),
        (error: unknown) => {
          loading = null;
          showBoundary(error);
        }
      );
    }, [showBoundary]);
    useEffect(() => {
      if (!isLoaded) return;
      adapters.device.hideSplashScreen();
      return startServices(services);
    }, [isLoaded]);

    return isLoaded ? <RootNavigator /> : null;
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <ServiceProviders services={services}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={() => adapters.device.hideSplashScreen()}
            >
              <KeyboardProvider>
                <AppContent />
              </KeyboardProvider>
            </ErrorBoundary>
            <ToastHost />
          </ServiceProviders>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
