import { LIMITS } from '../../constants/limits';

const ENVELOPE_BYTES = JSON.stringify({ operations: [] }).length;
// The most that one UTF-16 code unit takes in UTF-8.
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Returns the oldest operations, in wire format, that fit in one request. */
export function takeBatch(outbox) {
  const batch = [];
  let maxByteCount = ENVELOPE_BYTES;
  for (const { id, op, table, payload } of outbox.slice(0, LIMITS.operationsPerBatch)) {
    const operation = { id, op, table, payload };
    maxByteCount += JSON.stringify(operation).length * MAX_BYTES_PER_CODE_UNIT;
    if (maxByteCount > LIMITS.requestBytes && batch.length > 0) break;
    batch.push(operation);
  }
  return batch;
}
