import cors from 'cors';
import express from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/error-handler.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { createAccountRouter } from './routes/account.js';
import { createAuthRouter } from './routes/auth.js';
import { createExportRouter } from './routes/export.js';
import { createHealthRouter } from './routes/health.js';
import { createPagesRouter } from './routes/pages.js';
import { createSyncRouter } from './routes/sync.js';
import { createServices } from './services/index.js';

/**
 * Returns the Express app. The caller creates its dependencies, listens, and closes them.
 *
 * @param {object} options
 * @param {object} options.repository See repositories/postgres-repository.js.
 * @param {{ sendMail: Function }} options.mailer
 * @param {object} options.passwordHasher From `createPasswordHasher`.
 * @param {{ verifyReceipt: Function }} options.purchaseVerifier
 * @param {{ name: string, contact: string }} options.operator Shown on the HTML pages.
 * @param {{ now: () => Date }} [options.clock]
 * @param {{ info: Function, error: Function }} [options.logger]
 * @param {string[] | '*'} [options.corsOrigins] No origin is allowed by default.
 * @param {number | string[]} [options.trustProxy] Express's `trust proxy` setting.
 * @param {number} [options.pullPageSize]
 * @param {object} [options.rateLimits] Overrides entries of config/rate-limits.js.
 */
export function createApp(options) {
  const { operator, logger = console, corsOrigins, trustProxy = false } = options;
  const services = createServices(options);

  const app = express();
  app.set('trust proxy', trustProxy);
  // API responses are never cached, so an ETag would only cost a hash of each body.
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  // Helmet's other headers concern documents, so only the HTML pages send them.
  app.use(strictTransportSecurity(), xContentTypeOptions());
  if (corsOrigins) app.use(cors({ origin: corsOrigins, exposedHeaders: ['Retry-After'] }));

  app.use(createSyncRouter(services));
  app.use(createAuthRouter(services));
  app.use(createAccountRouter(services));
  app.use(createExportRouter(services));
  app.use(createHealthRouter(services));
  app.use(createPagesRouter(operator));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
