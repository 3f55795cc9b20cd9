import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createSmtpMailer } from '../services/smtp-mailer.js';
import { assertFailure, createApiClient } from './support/api-client.js';
import { REFUSED_RECIPIENT, startSmtpServer } from './support/smtp-server.js';
import { startTestServer } from './support/test-server.js';

describe('codes over SMTP', () => {
  let smtpServer;
  let server;
  let api;

  before(async () => {
    smtpServer = await startSmtpServer();
    const from = 'Tideover <codes@example.com>';
    server = await startTestServer({ mailer: createSmtpMailer({ smtpUrl: smtpServer.url, from }) });
    api = createApiClient(server.url);
  });
  after(() => Promise.all([server.close(), smtpServer.close()]));

  it('go from the configured sender to the normalized address', async () => {
    await api.fetchData('POST /auth/code/request', { email: ' User@Example.com ' });

    const { sender, recipients, source } = smtpServer.messages.at(-1);
    assert.deepEqual([sender, recipients], ['codes@example.com', ['user@example.com']]);
    assert.match(source, /Your Tideover sign-in code is \d{6}\r\n/);
  });

  it('answer 503 when the SMTP server refuses the mail', async () => {
    const response = await api.sendRequest('POST /auth/code/request', { email: REFUSED_RECIPIENT });

    assertFailure(response, 503, 'service_unavailable');
  });
});
