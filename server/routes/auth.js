import { Router } from 'express';
import { requireSession } from '../middleware/authenticate.js';
import { parseJsonBody } from '../middleware/json-body.js';
import { limitByIp } from '../middleware/rate-limit.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  credentialsSchema,
  loginRequestSchema,
} from '../schemas/auth.js';
import { parseInput } from '../utils/validation.js';
import { sendData } from './responses.js';

export function createAuthRouter(services) {
  const { authService, sessionService, signInCodeService } = services;
  const limitRequests = limitByIp(services, 'authRequestsByIp');
  const router = Router();

  router.post('/auth/signup', limitRequests, parseJsonBody, async (request, response) => {
    const session = await authService.signUp(parseInput(credentialsSchema, request.body));
    sendData(response.status(201), session);
  });

  router.post('/auth/login', limitRequests, parseJsonBody, async (request, response) => {
    const credentials = parseInput(loginRequestSchema, request.body);
    sendData(response, await authService.signInWithPassword(credentials));
  });

  router.post('/auth/code/request', limitRequests, parseJsonBody, async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await signInCodeService.sendCode(email);
    sendData(response);
  });

  router.post('/auth/code/verify', limitRequests, parseJsonBody, async (request, response) => {
    const verification = parseInput(codeVerificationSchema, request.body);
    sendData(response, await authService.signInWithCode(verification));
  });

  router.post('/auth/logout', requireSession(services), async (_request, response) => {
    await sessionService.deleteSession(response.locals.session);
    sendData(response);
  });

  return router;
}
