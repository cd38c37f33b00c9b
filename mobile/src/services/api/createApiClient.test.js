import { createApiClient } from './createApiClient.js';

const buildRefusal = (status, code) => ({
  response: { status, data: { error: { code, message: code } } },
});

/** Returns a client whose access token has expired. `answerRefresh` handles POST /auth/refresh. */
function createExpiredClient() {
  const answerRefresh = jest.fn(async () => ({
    data: { accessToken: 'new', refreshToken: 'refresh' },
  }));
  const onRefusal = jest.fn();

  async function answerRequest({ url, headers }) {
    if (url === '/auth/refresh') return answerRefresh();
    if (headers.Authorization !== 'Bearer new') throw buildRefusal(401, 'INVALID_TOKEN');
    return { data: { url } };
  }

  const session = { accessToken: 'expired', refreshToken: 'refresh' };
  return {
    api: createApiClient({ httpAdapter: answerRequest }, session, { onRefusal }),
    answerRefresh,
    onRefusal,
  };
}

test('repeats a request with the refreshed token after a 401', async () => {
  const { api } = createExpiredClient();

  expect(await api.getJson('/first')).toEqual({ url: '/first' });
});

test('concurrent requests share one refresh', async () => {
  const { api, answerRefresh } = createExpiredClient();

  await Promise.all([api.getJson('/first'), api.getJson('/second')]);

  expect(answerRefresh).toHaveBeenCalledTimes(1);
});

test('reports a refused refresh token', async () => {
  const { api, answerRefresh, onRefusal } = createExpiredClient();
  answerRefresh.mockRejectedValue(buildRefusal(401, 'INVALID_TOKEN'));

  await expect(api.getJson('/first')).rejects.toThrow();

  expect(onRefusal).toHaveBeenCalledTimes(1);
});

test.each([
  { description: 'a timeout', failure: new Error('timeout of 20000ms exceeded') },
  { description: 'a 503', failure: buildRefusal(503, 'UNAVAILABLE') },
  { description: "a proxy's 401", failure: { response: { status: 401, data: '<html></html>' } } },
])('$description during the refresh is not a refusal', async ({ failure }) => {
  const { api, answerRefresh, onRefusal } = createExpiredClient();
  answerRefresh.mockRejectedValue(failure);

  await expect(api.getJson('/first')).rejects.toThrow();

  expect(onRefusal).not.toHaveBeenCalled();
});

test('an HTML page in answer to a refresh leaves the refresh token unchanged', async () => {
  const { api, answerRefresh } = createExpiredClient();
  answerRefresh.mockResolvedValue({ status: 200, data: '<html>Back soon</html>' });

  await expect(api.getJson('/first')).rejects.toThrow();

  expect(api.getRefreshToken()).toBe('refresh');
});
