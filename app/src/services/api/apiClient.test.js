import { AxiosError } from 'axios';
import { createSessionApi } from './apiClient';

function createClient(reply) {
  const httpAdapter = jest.fn(reply);
  const onUnauthorized = jest.fn();
  const device = { apiUrl: 'https://api.example.com', httpAdapter };
  const api = createSessionApi(device, { token: 'token-1', onUnauthorized });
  return { api, httpAdapter, onUnauthorized };
}

const createReply =
  (status, body, headers = {}) =>
  async () => ({ status, headers, data: typeof body === 'string' ? body : JSON.stringify(body) });

it('sends the bearer token, with a timeout of 10 seconds', async () => {
  const { api, httpAdapter } = createClient(createReply(200, { success: true, data: {} }));

  await api.pullChanges('0');

  const [config] = httpAdapter.mock.calls[0];
  expect(config.headers.Authorization).toBe('Bearer token-1');
  expect(config.timeout).toBe(10_000);
});

it('rejects with the fields of the API’s failure and Retry-After', async () => {
  const failure = { success: false, code: 'rate_limited', message: 'Too many.', field: 'email' };
  const { api } = createClient(createReply(429, failure, { 'retry-after': '30' }));

  await expect(api.pullChanges('0')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    message: 'Too many.',
    field: 'email',
    retryAfterSeconds: 30,
  });
});

it.each([
  ['a timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED))],
  ['an HTML page', createReply(200, '<html>Sign in to the Wi-Fi</html>')],
  ['an empty body', createReply(408, '')],
  ['JSON of another service', createReply(200, { success: true })],
])('rejects with unreachable for %s', async (_description, reply) => {
  const { api } = createClient(reply);

  await expect(api.pullChanges('0')).rejects.toMatchObject({ code: 'unreachable' });
});

it.each([
  ['the API', { success: false, code: 'unauthorized' }, 1],
  ['a proxy', '<html>Unauthorized</html>', 0],
])('after a 401 from %s, reports the token accordingly', async (_source, body, expectedCount) => {
  const { api, onUnauthorized } = createClient(createReply(401, body));

  await expect(api.pullChanges('0')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});
