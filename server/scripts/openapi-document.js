import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { LIMITS } from '../config/limits.js';
import { ENDPOINTS, listFailureCodes } from '../schemas/endpoints.js';
import { FAILURES, failureSchema } from '../schemas/failures.js';

const PAGES = {
  '/privacy': { operationId: 'getPrivacyPage', summary: 'Privacy policy' },
  '/terms': { operationId: 'getTermsPage', summary: 'Terms of use' },
  '/delete-account': { operationId: 'getDeleteAccountPage', summary: 'How to delete an account' },
};

const limitsSchema = z.object(
  Object.fromEntries(Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)])),
);

const rateLimitHeadersSchema = z.object({
  'Retry-After': z.int().min(1).meta({ description: 'Seconds until the limit resets.' }),
});

function describeJson(schema) {
  return { 'application/json': { schema } };
}

function describeFailures(endpoint) {
  const codes = listFailureCodes(endpoint);
  const statuses = new Set(codes.map((code) => FAILURES[code].status));
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: codes.filter((code) => FAILURES[code].status === status).join(', '),
        headers: status === FAILURES.rate_limited.status ? rateLimitHeadersSchema : undefined,
        content: describeJson(failureSchema),
      },
    ]),
  );
}

function describeEndpoint(endpoint) {
  const { operationId, summary, requiresToken, query, body, successStatus = 200, data } = endpoint;
  return {
    operationId,
    summary,
    security: requiresToken ? [{ bearerToken: [] }] : [],
    requestParams: query && { query },
    requestBody: body && { required: true, content: describeJson(body) },
    responses: {
      [successStatus]: {
        description: 'Success',
        content: describeJson(z.object({ success: z.literal(true), data })),
      },
      ...describeFailures(endpoint),
    },
  };
}

function describePage(page) {
  const content = { 'text/html': { schema: z.string() } };
  return { ...page, security: [], responses: { 200: { description: 'HTML page', content } } };
}

/** Returns the text of openapi.json. */
export function renderOpenApiDocument() {
  const paths = {};
  for (const [route, endpoint] of Object.entries(ENDPOINTS)) {
    const [method, path] = route.split(' ');
    paths[path] = { ...paths[path], [method.toLowerCase()]: describeEndpoint(endpoint) };
  }
  for (const [path, page] of Object.entries(PAGES)) {
    paths[path] = { get: describePage(page) };
  }

  const document = createDocument({
    openapi: '3.1.0',
    info: { title: 'Tideover API', version: '1.0.0' },
    paths,
    components: {
      schemas: { Limits: limitsSchema },
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
