import { json } from 'express';
import { LIMITS } from '../config/limits.js';

/** Goes after authentication and rate limits, so that a refused request's body is not parsed. */
export const parseJsonBody = json({ limit: LIMITS.requestBytes });
