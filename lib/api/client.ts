import createClient, { type Client } from 'openapi-fetch';

import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { components, paths } from '@/lib/api/schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;
export type Schemas = components['schemas'];

interface ApiClientOptions {
  url: string;
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => void;
  /** Called after each request that shows whether the server is available. */
  onAvailability: (isAvailable: boolean) => void;
}

/**
 * `fetch` resolves on the headers, so a body that is read later has no timeout. On Android,
 * `text()` stays pending after an abort or a lost connection, hence the abort listener.
 */
async function bufferResponse(response: Response, signal: AbortSignal): Promise<Response> {
  const body = await new Promise<string>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    response.text().then(resolve, reject);
  });
  return new Response(body || null, { status: response.status, headers: response.headers });
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  const signal = AbortSignal.any([request.signal, timeout.signal]);
  try {
    return await bufferResponse(await fetch(request, { signal }), signal);
  } catch (error) {
    if (request.signal.aborted) throw error;
    const code = timeout.signal.aborted ? 'timeout' : 'network';
    throw new ApiError(0, { code, message: `${request.method} ${request.url}: ${code} error` });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { url, getToken, onUnauthorized, onAvailability } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    try {
      const response = await fetchWithTimeout(request);
      // A late reply to an earlier account's request must not sign out the current one.
      if (response.status === 401 && token === getToken()) onUnauthorized();
      // A refused write, such as a rate-limited comment, says nothing about the server.
      if (request.method === 'GET')
        onAvailability(response.status < 500 && response.status !== 429);
      return response;
    } catch (error) {
      if (hasErrorCode(error, 'network')) onAvailability(false);
      if (hasErrorCode(error, 'timeout')) handleTimeout(request);
      throw error;
    }
  }

  /** The health check tells one slow request from a server that no longer answers. */
  function handleTimeout(request: Request): void {
    if (request.url.endsWith('/health')) onAvailability(false);
    else client.GET('/health').catch(() => {});
  }

  const client = createClient<paths>({ baseUrl: url, fetch: sendRequest });
  return client;
}

/** Returns the data of a successful reply, or throws an `ApiError`. */
export async function unwrapResponse<Data>(
  reply: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await reply;
  if (response.ok) return data as Data;
  throw new ApiError(response.status, typeof error === 'object' && error ? error : {});
}
