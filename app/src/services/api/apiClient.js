import { create as createAxios } from 'axios';
import { ApiError } from './apiError';

/** @typedef {import('./generated/types').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 10_000;

function parseResponse({ status, headers, data: body }) {
  if (status < 300 && body?.success === true && body.data) return body.data;

  const retryAfterSeconds = Number(headers['retry-after']) || null;
  if (body?.success === false && typeof body.code === 'string') {
    const { code, message, field } = body;
    throw new ApiError({ code, message, field, status, retryAfterSeconds });
  }
  // A captive portal or a proxy answered. Even its 401 says nothing about the token.
  const message = `The response with status ${status} is not in the API's format.`;
  throw new ApiError({ code: 'unreachable', message, status, retryAfterSeconds });
}

function createRequestSender({ apiUrl, httpAdapter }, headers) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    headers,
  });
  return (config) =>
    http.request(config).then(parseResponse, (error) => {
      throw new ApiError({ code: 'unreachable', message: error.message });
    });
}

/** The routes that take no token. Each call resolves with `data` or rejects with an ApiError. */
export function createAuthApi(device) {
  const sendRequest = createRequestSender(device);
  const sendPost = (url, data) => sendRequest({ method: 'post', url, data });

  return {
    /** @type {(body: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    signUp: (body) => sendPost('/auth/signup', body),

    /** @type {(body: Schemas['LoginRequest']) => Promise<Schemas['Session']>} */
    logIn: (body) => sendPost('/auth/login', body),

    /** @type {(body: Schemas['CodeRequest']) => Promise<object>} */
    requestCode: (body) => sendPost('/auth/code/request', body),

    /** @type {(body: Schemas['CodeVerification']) => Promise<Schemas['Session']>} */
    verifyCode: (body) => sendPost('/auth/code/verify', body),
  };
}

/**
 * The routes of one session. Aborting `signal` cancels its calls, except the two that end a
 * session. `onUnauthorized` is called when the server refuses `token`.
 */
export function createSessionApi(device, { token, signal, onUnauthorized }) {
  const sendWithToken = createRequestSender(device, { Authorization: `Bearer ${token}` });
  // When a deletion gets no reply, the next reply shows whether it took effect.
  let isDeletionUnanswered = false;

  async function sendRequest(config) {
    try {
      const data = await sendWithToken(config);
      isDeletionUnanswered = false;
      return data;
    } catch (error) {
      if (error.code === 'unauthorized') await onUnauthorized({ isDeletionUnanswered });
      throw error;
    }
  }

  return {
    /** @type {(operations: Schemas['Operation'][]) => Promise<Schemas['PushResult']>} */
    pushOperations: (operations) =>
      sendRequest({ method: 'post', url: '/sync', data: { operations }, signal }),

    /** @type {(since: string) => Promise<Schemas['PullResult']>} */
    pullChanges: (since) => sendRequest({ method: 'get', url: '/sync', params: { since }, signal }),

    /** @type {(data: Schemas['EntitlementRequest']) => Promise<{ user: Schemas['User'] }>} */
    updateEntitlement: (data) =>
      sendRequest({ method: 'put', url: '/account/entitlement', data, signal }),

    /** @type {(data: Schemas['PasswordChange']) => Promise<{ user: Schemas['User'] }>} */
    changePassword: (data) =>
      sendRequest({ method: 'put', url: '/account/password', data, signal }),

    logOut: () => sendRequest({ method: 'post', url: '/auth/logout' }),

    deleteAccount: () =>
      sendRequest({ method: 'delete', url: '/account' }).catch((error) => {
        if (error.code === 'unreachable') isDeletionUnanswered = true;
        throw error;
      }),
  };
}
