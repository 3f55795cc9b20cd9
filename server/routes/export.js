import { Router } from 'express';
import { requireSession } from '../middleware/authenticate.js';
import { limitByUser } from '../middleware/rate-limit.js';
import { streamData } from './responses.js';

export function createExportRouter(services) {
  const { exportService } = services;
  const guards = [requireSession(services), limitByUser(services, 'accountRequestsByUser')];
  const router = Router();

  router.get('/export', guards, async (_request, response) => {
    await streamData(response, await exportService.exportAccount(response.locals.session.userId));
  });

  return router;
}
