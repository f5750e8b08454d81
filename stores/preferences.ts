import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { GameServer } from '@/lib/gameServer';
import type { Locale } from '@/lib/i18n';
import { createPersistOptions } from '@/stores/persistence';

export interface Preferences {
  server: GameServer;
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Locale;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ server: 'RO', theme: 'system', language: 'system' }),
    createPersistOptions('preferences'),
  ),
);

export function useSelectedServer(): GameServer {
  return usePreferences((preferences) => preferences.server);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
