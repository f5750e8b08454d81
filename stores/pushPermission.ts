import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PushPermission } from '@/lib/services/pushGateway';
import { createPersistOptions } from '@/stores/persistence';

interface PushPermissionState {
  /** The gateway's last answer. It is null until the app has asked on this phone. */
  permission: PushPermission | null;
}

export const usePushPermissionStore = create<PushPermissionState>()(
  persist((): PushPermissionState => ({ permission: null }), createPersistOptions('push')),
);
