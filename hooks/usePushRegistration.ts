import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useServices } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import type { PushGateway } from '@/lib/services/pushGateway';
import { usePushPermissionStore } from '@/stores/pushPermission';

/** Stores the gateway's answer. Only the first call on a phone shows the system's prompt. */
export async function updatePushPermission(pushGateway: PushGateway): Promise<void> {
  const permission = await pushGateway.requestPermission().catch(() => 'unavailable' as const);
  usePushPermissionStore.setState({ permission });
}

/**
 * Once the app has asked, keeps the permission current and the phone registered. Mount it once.
 * As queries, both run again on each return to the app and after a lost connection.
 */
export function usePushRegistration(): void {
  const { api, pushGateway } = useServices();
  const { accountKey, isSignedIn } = useAccountScope();
  const permission = usePushPermissionStore((state) => state.permission);

  useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => updatePushPermission(pushGateway).then(() => null),
    enabled: permission !== null,
    staleTime: 0,
    meta: { persist: false },
  });

  useQuery({
    queryKey: [...accountKey, 'pushDevice'],
    queryFn: async () => {
      const pushToken = await pushGateway.getToken();
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      return pushToken && unwrapResponse(api.POST('/devices', { body: { pushToken, platform } }));
    },
    enabled: isSignedIn && permission === 'granted',
    meta: { persist: false },
  });
}
