import { Router } from 'express';
import { requireSession } from '../middleware/authenticate.js';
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

  router.post('/signup', limitRequests, async (request, response) => {
    const session = await authService.signUp(parseInput(credentialsSchema, request.body));
    sendData(response.status(201), session);
  });

  router.post('/login', limitRequests, async (request, response) => {
    const credentials = parseInput(loginRequestSchema, request.body);
    sendData(response, await authService.signInWithPassword(credentials));
  });

  router.post('/code/request', limitRequests, async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await signInCodeService.sendCode(email);
    sendData(response);
  });

  router.post('/code/verify', limitRequests, async (request, response) => {
    const verification = parseInput(codeVerificationSchema, request.body);
    sendData(response, await authService.signInWithCode(verification));
  });

  router.post('/logout', requireSession(services), async (_request, response) => {
    await sessionService.deleteSession(response.locals.session);
    sendData(response);
  });

  return router;
}
