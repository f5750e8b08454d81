import { create } from 'zustand';

export const useConnectionStore = create(() => ({ hasNetwork: true, isServerAvailable: true }));

/** True while the phone has no network, or the server is unreachable or refuses reads. */
export function useIsOffline(): boolean {
  return useConnectionStore((state) => !state.hasNetwork || !state.isServerAvailable);
}
