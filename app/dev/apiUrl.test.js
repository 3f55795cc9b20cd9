import { resolveApiUrl } from './apiUrl';

describe('resolveApiUrl', () => {
  it('prefers the configured URL', () => {
    const options = { configuredUrl: 'https://api.example.com', bundlerHost: 'localhost:8081' };

    expect(resolveApiUrl(options)).toBe('https://api.example.com');
  });

  it.each([
    ['http://192.0.2.7:3000', '192.0.2.7:8081'],
    ['http://[::1]:3000', '[::1]:8081'],
    ['http://localhost:3000', undefined],
  ])('returns %s for bundlerHost %s', (expectedUrl, bundlerHost) => {
    expect(resolveApiUrl({ bundlerHost })).toBe(expectedUrl);
  });
});
