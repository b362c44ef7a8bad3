import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiContext, createApiClient } from '@/api/apiClient';
import { createQueryClient } from '@/api/queryClient';
import { showErrorToast, ToastHost } from '@/components/toasts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type Services, ServicesContext } from '@/services/services';
import { useStartup } from './useStartup';

interface AppProps {
  services: Services;
  /** Rendered above every screen, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const [api] = useState(() => createApiClient(services));
  const [queryClient] = useState(() => createQueryClient(showErrorToast));
  const isReady = useStartup(services, queryClient);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <RootNavigator>{children}</RootNavigator>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ApiContext>
    </ServicesContext>
  );
}
