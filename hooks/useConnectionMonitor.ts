import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useConnectionStore, useIsOffline } from '@/stores/connection';

const PROBE_INTERVAL_MS = 5000;

/** Keeps the connection store current, and refetches on recovery and on return to the app. */
export function useConnectionMonitor(): void {
  const { api, apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);

  useEffect(() => {
    // The API client reports availability, so NetInfo's own probe of a third party stays off.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      // A new network may reach the server, and the next request tells.
      useConnectionStore.setState({ hasNetwork: isConnected !== false, isServerAvailable: true }),
    );
  }, [apiUrl]);

  useEffect(() => {
    if (!isOffline || !hasNetwork) return;
    // The client stores the outcome in the connection store.
    const timer = setInterval(() => api.GET('/health').catch(() => {}), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOffline, hasNetwork]);

  useEffect(() => {
    if (isOffline) return;
    // The delay lets a connection that is still unstable settle before the failed queries rerun.
    const timer = setTimeout(() => {
      void queryClient.refetchQueries(
        { type: 'active', predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      );
    }, 500);
    return () => clearTimeout(timer);
  }, [queryClient, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
