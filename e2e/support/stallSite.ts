import { STALL_SITE_URL } from '@/e2e/support/urls';
import type { GameServer } from '@/lib/gameServer';

interface StallListing {
  server: GameServer;
  itemId: number;
  price: number;
  /** The other fields of the fake's `POST /control/listings`. */
  [field: string]: unknown;
}

/** Adds a listing to the stall site fake, for the worker to crawl. */
export async function addStallListing(listing: StallListing): Promise<{ id: string }> {
  const response = await fetch(`${STALL_SITE_URL}/control/listings`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(listing),
  });
  if (!response.ok) throw new Error(`The stall site refused the listing: ${await response.text()}`);
  return response.json();
}
