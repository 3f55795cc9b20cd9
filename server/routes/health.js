import { Router } from 'express';
import { sendData } from './responses.js';

export function createHealthRouter({ healthService }) {
  return Router().get('/health', async (_request, response) => {
    await healthService.checkHealth();
    sendData(response, { status: 'ok' });
  });
}
