import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from '@/lib/api/client';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { FAKE_API_URL, installFakeApi } from '@/tests/support/fakeApi';

function setUpClient() {
  const api = installFakeApi({ 'GET /health': { status: 'ok' } });
  const options = {
    url: FAKE_API_URL,
    getToken: jest.fn(() => 'token'),
    onUnauthorized: jest.fn(),
    onAvailability: jest.fn(),
  };
  const client = createApiClient(options);
  return { api, client, options, getHealth: () => unwrapResponse(client.GET('/health')) };
}

afterEach(() => jest.useRealTimers());

it('sends the token as a bearer header', async () => {
  const { api, getHealth } = setUpClient();

  await getHealth();

  expect(api.requests[0].authorization).toBe('Bearer token');
});

it('reports a refused token', async () => {
  const { api, options, getHealth } = setUpClient();
  api.forcedStatus = 401;

  await expect(getHealth()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(options.onUnauthorized).toHaveBeenCalledTimes(1);
});

it("ignores a late 401 for an earlier account's token", async () => {
  const { api, options, getHealth } = setUpClient();
  api.forcedStatus = 401;
  options.getToken.mockReturnValueOnce('earlier-token');

  await expect(getHealth()).rejects.toBeInstanceOf(ApiError);

  expect(options.onUnauthorized).not.toHaveBeenCalled();
});

it.each([429, 500])('reports the server as unavailable on %d', async (status) => {
  const { api, options, getHealth } = setUpClient();
  api.forcedStatus = status;

  await expect(getHealth()).rejects.toMatchObject({ status });

  expect(options.onAvailability).toHaveBeenLastCalledWith(false);
});

it('times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const { api, getHealth } = setUpClient();
  api.delayMs = 60_000;

  const failure = getHealth().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

describe('after a search times out', () => {
  async function timeOutSearch({ healthDelayMs }: { healthDelayMs: number }) {
    jest.useFakeTimers();
    const { api, client, options } = setUpClient();
    api.delayMs = 60_000;
    client.GET('/listings', { params: { query: { server: 'RO' } } }).catch(() => {});
    await jest.advanceTimersByTimeAsync(1);
    api.delayMs = healthDelayMs;
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
    return options.onAvailability.mock.calls;
  }

  it('reports the server as available if the health check answers', async () => {
    expect(await timeOutSearch({ healthDelayMs: 0 })).toEqual([[true]]);
  });

  it('reports the server as unavailable if the health check times out too', async () => {
    expect(await timeOutSearch({ healthDelayMs: 60_000 })).toEqual([[false]]);
  });
});

it('rounds the wait of a rate limit up', () => {
  const error = new ApiError(429, { code: 'rate_limited', retryAfterSeconds: 90 });

  expect(getErrorMessage(error)).toBe('Too many requests. Try again in 2 min.');
});

describe('after the headers have arrived', () => {
  function setUpClientWithBody(readBody: () => Promise<string>) {
    const { getHealth } = setUpClient();
    globalThis.fetch = async () => Object.assign(new Response('{}'), { text: readBody });
    return getHealth;
  }

  it('times out when the body stalls', async () => {
    jest.useFakeTimers();
    const getHealth = setUpClientWithBody(() => new Promise(() => {}));
    const onFailure = jest.fn();

    getHealth().catch(onFailure);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(onFailure.mock.calls).toMatchObject([[{ code: 'timeout' }]]);
  });

  it('reports a network error when the connection drops', async () => {
    const getHealth = setUpClientWithBody(() => Promise.reject(new Error('Connection reset')));

    await expect(getHealth()).rejects.toMatchObject({ code: 'network' });
  });
});
