import { randomUUID } from 'node:crypto';

import type { TestUser } from '@/e2e/support/accounts';
import { createFeedApi, unwrapResponse } from '@/e2e/support/api';
import type { AlertEvent, AlertRule } from '@/lib/alerts/types';
import type { Schemas } from '@/lib/api/client';

export function createRule(
  user: TestUser,
  rule: Partial<Schemas['AlertRuleCreate']> & { keyword: string },
): Promise<AlertRule> {
  const body = { type: 'listing', server: 'RoZ', ...rule } as const;
  return unwrapResponse(user.api.POST('/alert-rules', { body }));
}

export async function listEvents(user: TestUser): Promise<AlertEvent[]> {
  return (await unwrapResponse(user.api.GET('/alert-events'))).items;
}

export async function ingestListing(listing: Partial<Schemas['ListingInput']>): Promise<void> {
  const defaults = { id: randomUUID(), server: 'RoZ', itemId: 4001, price: 400_000 } as const;
  const body = { listings: [{ ...defaults, map: 'prontera', ...listing }] };
  await unwrapResponse(createFeedApi().POST('/ingest/listings', { body }));
}

export async function ingestMegaphone(characterName: string, text: string): Promise<void> {
  const body = { megaphones: [{ id: randomUUID(), server: 'RoZ' as const, characterName, text }] };
  await unwrapResponse(createFeedApi().POST('/ingest/megaphones', { body }));
}
