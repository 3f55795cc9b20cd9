import { Router } from 'express';
import { requireSession } from '../middleware/authenticate.js';
import { parseJsonBody } from '../middleware/json-body.js';
import { limitByUser } from '../middleware/rate-limit.js';
import { entitlementRequestSchema, passwordChangeSchema } from '../schemas/auth.js';
import { parseInput } from '../utils/validation.js';
import { sendData } from './responses.js';

export function createAccountRouter(services) {
  const { accountService, entitlementService } = services;
  const guards = [requireSession(services), limitByUser(services, 'accountRequestsByUser')];
  const router = Router();

  router.put('/account/password', guards, parseJsonBody, async (request, response) => {
    const passwords = parseInput(passwordChangeSchema, request.body);
    const user = await accountService.changePassword(response.locals.session, passwords);
    sendData(response, { user });
  });

  router.put('/account/entitlement', guards, parseJsonBody, async (request, response) => {
    const { receipt } = parseInput(entitlementRequestSchema, request.body);
    const user = await entitlementService.applyReceipt(response.locals.session.userId, receipt);
    sendData(response, { user });
  });

  router.delete('/account', requireSession(services), async (_request, response) => {
    await accountService.deleteAccount(response.locals.session.userId);
    sendData(response);
  });

  return router;
}
