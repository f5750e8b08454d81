import { readFileSync } from 'node:fs';
import path from 'node:path';

import createClient from 'openapi-fetch';

import { REPOSITORY_ROOT } from '@/dev/launcher/serverStack';
import { API_URL } from '@/e2e/support/urls';
import { unwrapResponse, type ApiClient } from '@/lib/api/client';
import type { paths } from '@/lib/api/schema';

export { unwrapResponse };

export function createApi(headers: Record<string, string> = {}): ApiClient {
  return createClient<paths>({ baseUrl: API_URL, headers });
}

/** A client of the `/ingest` routes. */
export function createFeedApi(): ApiClient {
  const secretsPath = path.join(REPOSITORY_ROOT, '.local/secrets.json');
  const { INGEST_TOKEN } = JSON.parse(readFileSync(secretsPath, 'utf8'));
  return createApi({ Authorization: `Bearer ${INGEST_TOKEN}` });
}
