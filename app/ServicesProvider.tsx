import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { getAccountQueryKey } from '@/hooks/useAccountScope';
import { ServicesContext, type ServicesWithApi } from '@/hooks/useServices';
import { createApiClient } from '@/lib/api/client';
import { createQueryClient, PERSIST_OPTIONS } from '@/lib/api/queryCache';
import type { Services } from '@/lib/services/services';
import { useConnectionStore } from '@/stores/connection';
import { endSession, getSessionToken, sessionEndEmitter } from '@/stores/session';

function addApiClient(services: Services): ServicesWithApi {
  const api = createApiClient({
    url: services.apiUrl,
    getToken: getSessionToken,
    onUnauthorized: () => void endSession(services.tokenStore, 'expired'),
    onAvailability: (isServerAvailable) => useConnectionStore.setState({ isServerAvailable }),
  });
  return { ...services, api };
}

/** Provides the services, the API client and the query cache. */
export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [servicesWithApi] = useState(() => addApiClient(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      sessionEndEmitter.subscribe(({ userId }) =>
        queryClient.removeQueries({ queryKey: getAccountQueryKey(userId) }),
      ),
    [queryClient],
  );

  return (
    <ServicesContext value={servicesWithApi}>
      <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
        {children}
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
