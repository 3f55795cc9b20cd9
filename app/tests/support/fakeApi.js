import { AxiosError } from 'axios';

export const CORRECT_PASSWORD = 'correct-password';
export const CORRECT_CODE = '123456';
export const SESSION_TOKEN = 'session-token';

const PAGE_SIZE = 1000;

const createSuccess = (data = {}) => ({ status: 200, body: { success: true, data } });

function createFailure({ status, code, message = code, field, retryAfterSeconds, body }) {
  return {
    status,
    headers: retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : {},
    body: body ?? { success: false, code, message, field },
  };
}

/**
 * A stand-in for the network that serves one account. It stores whatever is pushed and has none
 * of the server's rules; integration/ tests the app against the real server.
 */
export function createFakeApi({ user, deliveries = [], readings = [], ledgerEntries = [] }) {
  let storedUser = user;
  const rowsByTable = { deliveries: new Map(), readings: new Map(), ledgerEntries: new Map() };
  // A cursor is an index into this log.
  const changeLog = [];
  const requests = [];
  const interceptors = [];
  const rejections = [];
  let isOffline = false;

  function updateUser(fields) {
    storedUser = { ...storedUser, ...fields };
    changeLog.push({ op: 'upsert', table: 'users', payload: storedUser });
    return storedUser;
  }

  function writeChange({ op = 'upsert', table, payload }) {
    if (table === 'users') {
      updateUser(payload);
    } else if (table === 'quietChecks') {
      const quietDaysCount = storedUser.quietDaysCount + Number(payload.isQuiet);
      updateUser({ lastQuietCheck: payload.date, quietDaysCount });
    } else if (op === 'delete') {
      rowsByTable[table].delete(payload.id);
      changeLog.push({ op, table, payload: { id: payload.id } });
    } else {
      rowsByTable[table].set(payload.id, payload);
      changeLog.push({ op, table, payload });
    }
  }

  function applyOperation(operation) {
    const { id, table } = operation;
    const isRejected = ({ table: rejectedTable = table }) => rejectedTable === table;
    if (table !== 'quietChecks' && rejections.length > 0 && isRejected(rejections[0])) {
      const { code, message = code } = rejections.shift();
      return { id, status: 'rejected', code, message };
    }
    writeChange(operation);
    return { id, status: 'applied' };
  }

  const createSession = (email) =>
    createSuccess({ token: SESSION_TOKEN, user: updateUser({ email }) });

  const handlers = {
    'POST /auth/signup': ({ email }) => createSession(email),
    'POST /auth/login': ({ email, password }) =>
      password === CORRECT_PASSWORD
        ? createSession(email)
        : createFailure({ status: 401, code: 'invalid_credentials' }),
    'POST /auth/code/request': () => createSuccess(),
    'POST /auth/code/verify': ({ email, code }) =>
      code === CORRECT_CODE
        ? createSession(email)
        : createFailure({ status: 400, code: 'invalid_code' }),
    'POST /auth/logout': () => createSuccess(),
    'POST /sync': ({ operations }) => createSuccess({ results: operations.map(applyOperation) }),
    'GET /sync': ({ since }) => {
      const endIndex = Math.min(Number(since) + PAGE_SIZE, changeLog.length);
      return createSuccess({
        changes: changeLog.slice(Number(since), endIndex),
        cursor: String(endIndex),
        hasMore: endIndex < changeLog.length,
      });
    },
    'PUT /account/password': ({ currentPassword = CORRECT_PASSWORD }) =>
      currentPassword === CORRECT_PASSWORD
        ? createSuccess({ user: updateUser({ hasPassword: true }) })
        : createFailure({ status: 403, code: 'incorrect_password' }),
    'PUT /account/entitlement': ({ receipt }) => {
      const [issuer, , , expiresAtMs] = receipt.split(':');
      if (issuer !== 'fake') return createFailure({ status: 400, code: 'receipt_invalid' });
      const entitlementExpiresAt = new Date(Number(expiresAtMs)).toISOString();
      return createSuccess({ user: updateUser({ entitlement: 'pro', entitlementExpiresAt }) });
    },
    'DELETE /account': () => {
      Object.values(rowsByTable).forEach((rows) => rows.clear());
      return createSuccess();
    },
  };

  async function httpAdapter(config) {
    if (isOffline) throw new Error('Network Error');
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const input = config.data ? JSON.parse(config.data) : config.params;
    requests.push({ route, input, authorization: config.headers.Authorization });

    const handleRequest = () => handlers[route](input);
    const index = interceptors.findIndex((interceptor) => interceptor.route === route);
    const { status, headers, body } =
      index === -1 ? handleRequest() : await interceptors.splice(index, 1)[0].run(handleRequest);
    return {
      status,
      headers,
      data: typeof body === 'string' ? body : JSON.stringify(body),
      config,
    };
  }

  updateUser({});
  for (const [table, rows] of Object.entries({ deliveries, readings, ledgerEntries })) {
    rows.forEach((payload) => writeChange({ table, payload }));
  }

  return {
    httpAdapter,

    /** Writes `{ op = 'upsert', table, payload }` as another device would. */
    writeChange,

    getUser: () => storedUser,
    listRows: (table) => [...rowsByTable[table].values()],

    /** Returns `{ route, input, authorization }` for each call of `route`, or of every route. */
    listRequests: (route) => requests.filter((request) => !route || request.route === route),

    setOffline(value) {
      isOffline = value;
    },

    /** `failure` is `{ status, code, message?, field?, retryAfterSeconds? }` or `{ status, body }`. */
    failNextCall(route, failure) {
      interceptors.push({ route, run: () => createFailure(failure) });
    },

    /** Fails the next call of `route` at once, as axios does after its timeout. */
    timeOutNextCall(route) {
      const error = new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
      interceptors.push({ route, run: () => Promise.reject(error) });
    },

    /** Holds the reply to the next call of `route`, or `failure`, and returns its release. */
    holdNextReply(route, failure) {
      let releaseReply;
      const released = new Promise((resolve) => (releaseReply = resolve));
      const run = async (handleRequest) => {
        const response = failure ? createFailure(failure) : handleRequest();
        await released;
        return response;
      };
      interceptors.push({ route, run });
      return releaseReply;
    },

    /** Rejects the user's next operation with `{ code, message?, table? }`. */
    rejectNextOperation(rejection) {
      rejections.push(rejection);
    },
  };
}
