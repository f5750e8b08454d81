import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { GameServer } from '@/lib/gameServer';
import { createPersistOptions } from '@/stores/persistence';

/** The most item ids that `GET /market/items` takes in one request. */
export const MAX_WATCHED_ITEMS = 100;

export interface WatchedItem {
  itemId: number;
  /** Shown until the item's prices load, and when the server no longer knows the item. */
  name: string;
}

type Watchlists = Record<GameServer, WatchedItem[]>;

export const useWatchlists = create<Watchlists>()(
  persist((): Watchlists => ({ RO: [], RoZ: [] }), createPersistOptions('watchlists')),
);

/** Returns false, and adds nothing, when the list is full. */
export function watchItem(server: GameServer, item: WatchedItem): boolean {
  const others = useWatchlists.getState()[server].filter(({ itemId }) => itemId !== item.itemId);
  if (others.length >= MAX_WATCHED_ITEMS) return false;
  useWatchlists.setState({ [server]: [...others, item] });
  return true;
}

export function unwatchItem(server: GameServer, itemId: number): void {
  useWatchlists.setState((lists) => ({
    [server]: lists[server].filter((item) => item.itemId !== itemId),
  }));
}
