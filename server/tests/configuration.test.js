import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { serverEnvironmentSchema } from '../config/environment.js';
import { runScript } from './support/server-process.js';

// No test here starts a server, so nothing connects to these addresses.
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/tideover',
  SMTP_URL: 'smtps://smtp.invalid',
  MAIL_FROM: 'Example Ltd <codes@example.com>',
};

describe('release configuration', () => {
  for (const name of Object.keys(REQUIRED_VARIABLES)) {
    it(`exits with a message that names a missing ${name}`, async () => {
      await assert.rejects(runScript('server.js', { ...REQUIRED_VARIABLES, [name]: '' }), {
        code: 1,
        stderr: `${name}: is required\n`,
      });
    });
  }

  for (const [name, value] of [
    ['SMTP_URL', 'smtp.example.com'],
    ['MAIL_FROM', 'Tideover'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
  ]) {
    it(`refuses ${name}=${value}`, () => {
      const { error } = serverEnvironmentSchema.safeParse({ ...REQUIRED_VARIABLES, [name]: value });

      assert.equal(error.issues[0].path[0], name);
    });
  }

  for (const [variables, name, expected] of [
    [{}, 'PORT', 3000],
    [{}, 'OPERATOR_NAME', 'Example Ltd'],
    [{}, 'OPERATOR_CONTACT', 'codes@example.com'],
    [{ MAIL_FROM: 'codes@example.com' }, 'OPERATOR_NAME', 'codes@example.com'],
    [{ OPERATOR_NAME: 'Other Ltd' }, 'OPERATOR_NAME', 'Other Ltd'],
    [{ TRUST_PROXY: '2' }, 'TRUST_PROXY', 2],
    [{ TRUST_PROXY: 'loopback, 192.0.2.0/24' }, 'TRUST_PROXY', ['loopback', '192.0.2.0/24']],
    [{ CORS_ORIGINS: 'https://App.example.com/' }, 'CORS_ORIGINS', ['https://app.example.com']],
  ]) {
    it(`derives ${name} from ${JSON.stringify(variables)}`, () => {
      const environment = serverEnvironmentSchema.parse({ ...REQUIRED_VARIABLES, ...variables });

      assert.deepEqual(environment[name], expected);
    });
  }
});
