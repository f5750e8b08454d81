/** A fake of the HTTP API behind `fetch`: canned replies, a delay and forced statuses. */

export const FAKE_API_URL = 'http://127.0.0.1';

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  body: any;
  authorization: string | null;
}

/** A JSON body, a `Response`, or a function of the request that returns or resolves to one. */
type Reply = object | ((request: RecordedRequest) => unknown);

export interface FakeApi {
  /** Replies by method and path, such as "GET /listings". Any other route answers 404. */
  routes: Record<string, Reply>;
  requests: RecordedRequest[];
  delayMs: number;
  forcedStatus: number | null;
  isUnreachable: boolean;
}

export function createErrorReply(status: number, code: string, details = {}): Response {
  return new Response(JSON.stringify({ code, message: code, ...details }), { status });
}

function waitUnlessAborted(delayMs: number, signal?: AbortSignal | null): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

export function installFakeApi(routes: FakeApi['routes'] = {}): FakeApi {
  const api: FakeApi = {
    routes,
    requests: [],
    delayMs: 0,
    forcedStatus: null,
    isUnreachable: false,
  };

  async function answerRequest(request: Request, init?: RequestInit): Promise<Response> {
    const url = new URL(request.url);
    const bodyText = await request.text();
    const recorded = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      authorization: request.headers.get('Authorization'),
    };
    api.requests.push(recorded);

    if (api.delayMs) await waitUnlessAborted(api.delayMs, init?.signal);
    if (api.isUnreachable) throw new TypeError('Network request failed');
    if (api.forcedStatus) return new Response('', { status: api.forcedStatus });
    const reply = api.routes[recorded.route] ?? createErrorReply(404, 'not_found');
    const body = typeof reply === 'function' ? await reply(recorded) : reply;
    return body instanceof Response ? body.clone() : new Response(JSON.stringify(body));
  }

  globalThis.fetch = answerRequest as typeof fetch;
  return api;
}
