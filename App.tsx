import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, TodayContext } from './src/hooks/contexts';
import { createQueryClient } from './src/hooks/queryClient';
import { useCurrentDate } from './src/hooks/useCurrentDate';
import { useTemporaryFileCleanup } from './src/hooks/useTemporaryFileCleanup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DatabaseProvider } from './src/screens/startup/DatabaseProvider';
import { FailureScreen } from './src/screens/startup/FailureScreen';
import type { Services } from './src/services/Services';
import { resetUiStores } from './src/state/createUiStore';
import { colors } from './src/theme';

export interface AppProps {
  services: Services;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you saved is still here."
      onRetry={() => resetErrorBoundary()}
    />
  );
}

export function App({ services }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const today = useCurrentDate(services.clock);
  useTemporaryFileCleanup(services.files);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <QueryClientProvider client={queryClient}>
          <ServicesContext value={services}>
            <TodayContext value={today}>
              <DatabaseProvider>
                <ErrorBoundary FallbackComponent={CrashFallback} onReset={resetUiStores}>
                  <RootNavigator />
                </ErrorBoundary>
              </DatabaseProvider>
            </TodayContext>
          </ServicesContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screenBackground },
});
