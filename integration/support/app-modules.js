import { createRequire } from 'node:module';

// tsx compiles app/ to CommonJS, and `import` does not see the named exports of the result.
const require = createRequire(import.meta.url);

export const { createServices } = require('../../app/src/services/createServices');
export const selectors = require('../../app/src/store/selectors');
export const { UserInputError } = require('../../app/src/utils/errors');
export const fixtures = require('../../app/tests/support/accountFixtures');
export const { createTestDevice } = require('../../app/tests/support/createTestDevice');
export const { createInMemoryStorage } = require('../../app/tests/support/inMemoryStorage');
