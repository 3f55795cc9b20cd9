import { createServices } from '../services/index.js';
import { createFakeReceipt } from './fake-purchase-verifier.js';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-accounts.js';
import { createHistoryOperations } from './sample-history.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function seedAccount({ authService, entitlementService, syncService }, account, now) {
  const { user } = await authService.signUp({ email: account.email, password: SAMPLE_PASSWORD });
  if (account.isPaid) {
    const receipt = createFakeReceipt({
      subscriptionId: user.id,
      issuedAtMs: now.getTime(),
      expiresAtMs: now.getTime() + YEAR_MS,
    });
    await entitlementService.applyReceipt(user.id, receipt);
  }

  const results = await syncService.pushOperations(user.id, createHistoryOperations(account, now));
  const rejection = results.find(({ status }) => status === 'rejected');
  if (rejection) throw new Error(`Seeding ${account.email} failed: ${rejection.message}`);
}

/** Creates each sample account that does not exist. Takes the options of `createApp`. */
export async function seedSampleAccounts(appOptions) {
  const services = createServices(appOptions);
  for (const account of SAMPLE_ACCOUNTS) {
    if (await appOptions.repository.findUserByEmail(account.email)) continue;
    await seedAccount(services, account, appOptions.clock?.now() ?? new Date());
  }
}
