import { createDelivery, createReading } from '../../../tests/factories';
import { takeBatch } from './batch';

function createOutbox(count, table, payload) {
  return Array.from({ length: count }, (_, id) => ({ id: `${id}`, op: 'upsert', table, payload }));
}

it('takes the oldest 500 operations', () => {
  const batch = takeBatch(createOutbox(501, 'readings', createReading()));

  expect(batch).toHaveLength(500);
  expect(batch.at(-1).id).toBe('499');
});

it('keeps the request within 1 MB when rows hold multi-byte text', () => {
  const delivery = createDelivery({ retailerUrl: `https://example.com/${'茶'.repeat(1980)}` });

  const operations = takeBatch(createOutbox(500, 'deliveries', delivery));

  expect(operations.length).toBeGreaterThan(100);
  expect(Buffer.byteLength(JSON.stringify({ operations }))).toBeLessThanOrEqual(1_048_576);
});
