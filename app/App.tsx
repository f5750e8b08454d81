import '@/global.css';

import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppEffects } from '@/app/AppEffects';
import { ErrorBoundary } from '@/app/ErrorBoundary';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ServicesProvider } from '@/app/ServicesProvider';
import { ThemeProvider } from '@/app/ThemeProvider';
import { useStartup } from '@/app/useStartup';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLocale } from '@/hooks/useLocale';
import { setLocale } from '@/lib/i18n';
import type { Services } from '@/lib/services/services';
import { useConfirmationStore } from '@/stores/confirmation';

function AppContent() {
  const queryClient = useQueryClient();
  const [hasCrashed, setHasCrashed] = useState(false);
  const isConfirming = useConfirmationStore((state) => state.pending !== null);
  // During render, because the children call `t` in this same pass.
  setLocale(useLocale());

  // Cached data or the launch link may be what failed to render, so a restart uses neither.
  function prepareRestart(): void {
    queryClient.clear();
    setHasCrashed(true);
  }

  return (
    <ErrorBoundary onReset={prepareRestart}>
      {/* A flattened view would reparent the native stack each time `aria-hidden` changes. */}
      <View collapsable={false} className="flex-1" aria-hidden={isConfirming}>
        <RootNavigator ignoresLaunchLink={hasCrashed}>
          <AppEffects />
        </RootNavigator>
      </View>
      <ToastHost />
      <ConfirmationHost />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const isReady = useStartup(services.tokenStore);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ThemeProvider>
              <AppContent />
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
