import { create } from 'zustand';

/** The floating buttons on focused screens. Toasts show above them. */
export const useFloatingButtonStore = create(() => ({ count: 0 }));

/** Counts a button until the returned function is called. */
export function registerFloatingButton(): () => void {
  useFloatingButtonStore.setState(({ count }) => ({ count: count + 1 }));
  return () => useFloatingButtonStore.setState(({ count }) => ({ count: count - 1 }));
}
