import { z } from 'zod';
import {
  codeRequestSchema,
  codeVerificationSchema,
  credentialsSchema,
  entitlementRequestSchema,
  loginRequestSchema,
  passwordChangeSchema,
  sessionSchema,
} from './auth.js';
import { exportFileSchema, userSchema } from './rows.js';
import { pullQuerySchema, pullResultSchema, pushRequestSchema, pushResultSchema } from './sync.js';

const emptySchema = z.object({});
const userResultSchema = z.object({ user: userSchema });

/** Every JSON route, keyed by method and path. `data` is the schema of a success's `data`. */
export const ENDPOINTS = {
  'POST /auth/signup': {
    operationId: 'signUp',
    summary: 'Create an account with a password',
    body: credentialsSchema,
    successStatus: 201,
    data: sessionSchema,
    failureCodes: ['email_taken', 'rate_limited'],
  },
  'POST /auth/login': {
    operationId: 'logIn',
    summary: 'Sign in with a password',
    body: loginRequestSchema,
    data: sessionSchema,
    failureCodes: ['invalid_credentials', 'rate_limited'],
  },
  'POST /auth/code/request': {
    operationId: 'requestCode',
    summary: 'Send a sign-in code by email',
    body: codeRequestSchema,
    data: emptySchema,
    failureCodes: ['rate_limited'],
  },
  'POST /auth/code/verify': {
    operationId: 'verifyCode',
    summary: 'Sign in with a code, creating the account when it is new',
    body: codeVerificationSchema,
    data: sessionSchema,
    failureCodes: [
      'invalid_code',
      'incorrect_password',
      'password_confirmation_required',
      'rate_limited',
    ],
  },
  'POST /auth/logout': {
    operationId: 'logOut',
    summary: 'End this session',
    requiresToken: true,
    data: emptySchema,
  },
  'GET /sync': {
    operationId: 'pullChanges',
    summary: 'Read one page of changes after a cursor',
    requiresToken: true,
    query: pullQuerySchema,
    data: pullResultSchema,
    failureCodes: ['validation_failed', 'cursor_invalid', 'rate_limited'],
  },
  'POST /sync': {
    operationId: 'pushOperations',
    summary: 'Apply a batch of operations, with one result for each',
    requiresToken: true,
    body: pushRequestSchema,
    data: pushResultSchema,
    failureCodes: ['rate_limited'],
  },
  'GET /export': {
    operationId: 'exportAccount',
    summary: "Read all of the account's data",
    requiresToken: true,
    data: exportFileSchema,
    failureCodes: ['rate_limited'],
  },
  'PUT /account/password': {
    operationId: 'changePassword',
    summary: 'Set or change the password, and end the other sessions',
    requiresToken: true,
    body: passwordChangeSchema,
    data: userResultSchema,
    failureCodes: ['current_password_required', 'incorrect_password', 'rate_limited'],
  },
  'PUT /account/entitlement': {
    operationId: 'updateEntitlement',
    summary: 'Verify a store receipt and save its entitlement',
    requiresToken: true,
    body: entitlementRequestSchema,
    data: userResultSchema,
    failureCodes: ['receipt_invalid', 'receipt_in_use', 'rate_limited'],
  },
  'DELETE /account': {
    operationId: 'deleteAccount',
    summary: 'Delete the account and all of its rows',
    requiresToken: true,
    data: emptySchema,
  },
  'GET /health': {
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    data: z.object({ status: z.literal('ok') }),
  },
};

/** Returns an endpoint's own failure codes and those implied by its token and body. */
export function listFailureCodes({ failureCodes = [], requiresToken, body }) {
  return [
    ...(body ? ['validation_failed', 'payload_too_large'] : []),
    ...(requiresToken ? ['unauthorized'] : []),
    ...failureCodes,
    'internal_error',
    'service_unavailable',
  ];
}
