import { Router } from 'express';
import { requireSession } from '../middleware/authenticate.js';
import { parseJsonBody } from '../middleware/json-body.js';
import { limitByUser } from '../middleware/rate-limit.js';
import { pullQuerySchema, pushEnvelopeSchema } from '../schemas/sync.js';
import { parseInput } from '../utils/validation.js';
import { sendData, sendSerializedData } from './responses.js';

export function createSyncRouter(services) {
  const { syncService } = services;
  const guards = [requireSession(services), limitByUser(services, 'syncRequestsByUser')];
  const router = Router();

  router.get('/sync', guards, async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    sendSerializedData(response, await syncService.pullChanges(response.locals.session, since));
  });

  router.post('/sync', guards, parseJsonBody, async (request, response) => {
    const { operations } = parseInput(pushEnvelopeSchema, request.body);
    const results = await syncService.pushOperations(response.locals.session.userId, operations);
    sendData(response, { results });
  });

  return router;
}
