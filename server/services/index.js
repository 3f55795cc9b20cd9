import { createAccountService } from './account-service.js';
import { createAuthService } from './auth-service.js';
import { createEntitlementService } from './entitlement-service.js';
import { createExportService } from './export-service.js';
import { createPasswordService } from './password-service.js';
import { createRateLimitService } from './rate-limit-service.js';
import { createSessionService } from './session-service.js';
import { createSignInCodeService } from './sign-in-code-service.js';
import { createSyncService } from './sync/sync-service.js';

const systemClock = { now: () => new Date() };

/** Takes the options of `createApp`. */
export function createServices({
  repository,
  mailer,
  passwordHasher,
  purchaseVerifier,
  clock = systemClock,
  pullPageSize,
  rateLimits,
}) {
  const rateLimitService = createRateLimitService({ repository, rateLimits });
  const passwordService = createPasswordService({ passwordHasher, rateLimitService });
  const shared = { repository, clock, rateLimitService, passwordService };
  const sessionService = createSessionService(shared);
  const signInCodeService = createSignInCodeService({ ...shared, mailer, passwordHasher });

  return {
    accountService: createAccountService(shared),
    authService: createAuthService({ ...shared, sessionService, signInCodeService }),
    entitlementService: createEntitlementService({ ...shared, purchaseVerifier }),
    exportService: createExportService(shared),
    healthService: { checkHealth: () => repository.checkConnection() },
    rateLimitService,
    sessionService,
    signInCodeService,
    syncService: createSyncService({ ...shared, pullPageSize }),
  };
}
