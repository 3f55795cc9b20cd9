import { Router } from 'express';
import { requireSession } from '../middleware/authenticate.js';
import { limitByUser } from '../middleware/rate-limit.js';
import { pullQuerySchema, pushEnvelopeSchema } from '../schemas/sync.js';
import { parseInput } from '../utils/validation.js';
import { sendData } from './responses.js';

export function createSyncRouter(services) {
  const { syncService } = services;
  const router = Router();
  router.use(requireSession(services), limitByUser(services, 'syncRequestsByUser'));

  router.get('/', async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    sendData(response, await syncService.pullChanges(response.locals.session, since));
  });

  router.post('/', async (request, response) => {
    const { operations } = parseInput(pushEnvelopeSchema, request.body);
    const results = await syncService.pushOperations(response.locals.session.userId, operations);
    sendData(response, { results });
  });

  return router;
}
