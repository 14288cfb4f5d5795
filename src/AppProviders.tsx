import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayProvider } from './components/ui';
import type { AppStore } from './createStore';
import { ServicesContext } from './hooks/useServices';
import { CrashScreen } from './screens/common/CrashScreen';
import type { Services } from './services/Services';
import { colors } from './theme/colors';

export type AppProvidersProps = PropsWithChildren<{ services: Services; store: AppStore }>;

/** The store sits outside the error boundary, so the queues keep running when a screen crashes. */
export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <OverlayProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => services.errorReporter.reportError(error, 'render')}
                >
                  {children}
                </ErrorBoundary>
              </OverlayProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
