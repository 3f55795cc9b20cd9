import assert from 'node:assert/strict';
import { it } from 'node:test';
import supertest from 'supertest';
import { assertFailure } from './support/api-client.js';
import { PASSWORD } from './support/factories.js';
import { describeInMemory, describeOnEachRepository } from './support/suites.js';

function sendGet({ server }, path, headers = {}) {
  return supertest(server.url).get(path).set(headers);
}

describeOnEachRepository('requests', (context) => {
  it('reports health', async () => {
    assert.deepEqual(await context.api.fetchData('GET /health'), { status: 'ok' });
  });

  it('answers an unknown route in JSON', async () => {
    assertFailure(await sendGet(context, '/unknown%'), 404, 'not_found');
  });

  for (const [description, body, headers] of [
    ['no body', undefined],
    ['malformed JSON', '{"email":'],
    ['a JSON array', '[]'],
    ['JSON null', 'null'],
    ['a text body', 'email', { 'Content-Type': 'text/plain' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=latin9' }],
    ['a corrupt gzip body', '{}', { 'Content-Encoding': 'gzip' }],
  ]) {
    it(`answers 400 to ${description}`, async () => {
      const response = await context.api.sendRequest('POST /auth/login', body, headers);

      assertFailure(response, 400, 'validation_failed');
    });
  }

  it('answers 413 to a body over 1 MB', async () => {
    const response = await context.api.sendRequest(
      'POST /auth/login',
      '{}'.padEnd(1024 * 1024 + 1),
    );

    assertFailure(response, 413, 'payload_too_large');
  });

  it('answers 500 without the cause of an unexpected error, and logs it', async (test) => {
    test.mock.method(context.server.repository, 'checkConnection', async () => {
      throw new Error('Private detail');
    });

    const response = await context.api.sendRequest('GET /health');

    assert.deepEqual([response.status, response.body.message], [500, 'Internal server error.']);
    assert.match(context.server.logLines.join('\n'), /Private detail/);
  });

  it('sends security headers, with a content security policy on pages', async () => {
    const apiHeaders = (await sendGet(context, '/health')).headers;
    const pageHeaders = (await sendGet(context, '/privacy')).headers;

    assert.equal(apiHeaders['x-content-type-options'], 'nosniff');
    assert.match(apiHeaders['strict-transport-security'], /^max-age=/);
    assert.match(pageHeaders['content-security-policy'], /default-src 'self'/);
  });

  it('lets an allowed origin read Retry-After', async () => {
    const { headers } = await sendGet(context, '/health', { Origin: 'https://app.example.com' });

    assert.equal(headers['access-control-expose-headers'], 'Retry-After');
  });

  it("forbids caching of a user's data", async () => {
    const client = await context.api.signUp();

    for (const route of ['GET /sync', 'GET /export']) {
      assert.equal((await client.sendRequest(route)).headers['cache-control'], 'no-store');
    }
  });
});

describeInMemory('the request log', (context) => {
  it('holds no token, password or code', async () => {
    const client = await context.api.signUp();
    const verification = await context.requestCode(client.user.email);
    await context.api.verifyCode({ ...verification, password: PASSWORD });
    await context.api.sendRequest('POST /auth/login', `{"password":${PASSWORD}}`);
    await client.sendRequest('GET /sync', { token: client.token });

    assert.deepEqual(
      context.server.logLines.map((line) => line.replace(/ [\d.]+ ms$/, '')),
      [
        'POST /auth/signup 201',
        'POST /auth/code/request 200',
        'POST /auth/code/verify 200',
        'POST /auth/login 400',
        'GET /sync 200',
      ],
    );
  });
});

for (const [description, corsOrigins, expectedHeader] of [
  ['allows no origin by default', undefined, undefined],
  ['allows a listed origin', ['https://app.example.com'], 'https://app.example.com'],
  ['does not allow an unlisted origin', ['https://other.example.com'], undefined],
]) {
  describeInMemory(
    'CORS',
    (context) => {
      it(description, async () => {
        const { headers } = await sendGet(context, '/health', {
          Origin: 'https://app.example.com',
        });

        assert.equal(headers['access-control-allow-origin'], expectedHeader);
      });
    },
    { corsOrigins },
  );
}

describeInMemory(
  'pages',
  (context) => {
    for (const [path, title] of [
      ['/privacy', 'Privacy policy'],
      ['/terms', 'Terms of use'],
      ['/delete-account', 'Delete your account'],
    ]) {
      it(`serves ${path} with the operator's escaped name and contact`, async () => {
        const { type, text } = await sendGet(context, path);

        assert.equal(type, 'text/html');
        assert.match(text, new RegExp(`<h1>${title}</h1>`));
        assert.match(text, /Example &amp; &lt;Co&gt;/);
        assert.match(text, /mailto:support@example\.com/);
      });
    }
  },
  { operator: { name: 'Example & <Co>', contact: 'support@example.com' } },
);
