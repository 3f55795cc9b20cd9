import { z } from 'zod';
import { LIMITS } from '../config/limits.js';
import {
  deliveryInputSchema,
  deliverySchema,
  ledgerEntryInputSchema,
  ledgerEntrySchema,
  quietCheckInputSchema,
  readingInputSchema,
  readingSchema,
  rowReferenceSchema,
  settingsInputSchema,
  userSchema,
} from './rows.js';

/** The tables whose rows have an id, in the order in which a batch is applied. */
export const ROW_TABLES = ['deliveries', 'readings', 'ledgerEntries'];

export const INITIAL_CURSOR = '0';

const deleteSchema = z.object({
  op: z.literal('delete'),
  table: z.enum(ROW_TABLES),
  payload: rowReferenceSchema,
});

function createUpsertSchema(table, payloadSchema) {
  return z.object({ op: z.literal('upsert'), table: z.literal(table), payload: payloadSchema });
}

function addOperationId(schema) {
  return schema.extend({ id: z.string().min(1).max(100) });
}

export const operationSchema = z
  .discriminatedUnion('op', [
    z.discriminatedUnion(
      'table',
      [
        createUpsertSchema('users', settingsInputSchema),
        createUpsertSchema('quietChecks', quietCheckInputSchema),
        createUpsertSchema('deliveries', deliveryInputSchema),
        createUpsertSchema('readings', readingInputSchema),
        createUpsertSchema('ledgerEntries', ledgerEntryInputSchema),
      ].map(addOperationId),
    ),
    addOperationId(deleteSchema),
  ])
  .meta({ id: 'Operation' });

function createPushRequestSchema(itemSchema) {
  return z.object({ operations: z.array(itemSchema).max(LIMITS.operationsPerBatch) });
}

export const pushRequestSchema = createPushRequestSchema(operationSchema).meta({
  id: 'PushRequest',
});

/** Leaves the operations unchecked, so that an invalid one does not fail its batch. */
export const pushEnvelopeSchema = createPushRequestSchema(z.unknown());

const operationResultSchema = z
  .object({
    id: z.string().nullable().meta({ description: 'Null when the operation had no string id.' }),
    status: z.enum(['applied', 'stale', 'rejected']),
    code: z
      .enum([
        'validation_failed',
        'free_limit_reached',
        'delivery_read_only',
        'limit_exceeded',
        'delivery_unknown',
      ])
      .optional(),
    message: z.string().optional(),
    field: z.string().optional(),
  })
  .meta({ id: 'OperationResult' });

export const pushResultSchema = z
  .object({ results: z.array(operationResultSchema) })
  .meta({ id: 'PushResult' });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .min(1)
    .max(100)
    .default(INITIAL_CURSOR)
    .meta({ description: 'The opaque cursor of the previous pull, or 0.' }),
});

const changeSchema = z
  .union([
    createUpsertSchema('users', userSchema),
    createUpsertSchema('deliveries', deliverySchema),
    createUpsertSchema('readings', readingSchema),
    createUpsertSchema('ledgerEntries', ledgerEntrySchema),
    deleteSchema,
  ])
  .meta({ id: 'Change' });

export const pullResultSchema = z
  .object({ changes: z.array(changeSchema), cursor: z.string(), hasMore: z.boolean() })
  .meta({ id: 'PullResult' });
