const API_PORT = 3000;

/**
 * Returns `configuredUrl` if it is set, else the dev server on the host that served the bundle.
 * `bundlerHost` is `host[:port]`; `localhost` on a phone would be the phone itself.
 */
export function resolveApiUrl({ configuredUrl, bundlerHost = 'localhost' }) {
  return configuredUrl || `http://${new URL(`http://${bundlerHost}`).hostname}:${API_PORT}`;
}
