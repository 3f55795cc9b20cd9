import { describeRejection } from '../utils/describeError';

function getRowKey({ table, payload }) {
  return table === 'users' ? table : `${table}:${payload.id}`;
}

/** Returns the id of the delivery that a change belongs to, or null. */
function getDeliveryId({ table, payload }) {
  return (table === 'deliveries' ? payload.id : payload.deliveryId) ?? null;
}

/** Removes each rejection whose row `laterChanges` write or delete. */
export function removeSupersededRejections(rejections, laterChanges) {
  if (rejections.length === 0) return rejections;
  const changedRowKeys = new Set(laterChanges.map(getRowKey));
  const deletedDeliveryIds = new Set(
    laterChanges
      .filter(({ op, table }) => op === 'delete' && table === 'deliveries')
      .map(getDeliveryId),
  );
  const isSuperseded = (rejection) =>
    changedRowKeys.has(getRowKey(rejection)) ||
    (rejection.table === 'readings' && deletedDeliveryIds.has(rejection.deliveryId));
  return rejections.some(isSuperseded)
    ? rejections.filter((rejection) => !isSuperseded(rejection))
    : rejections;
}

/** Returns a rejection for each refused operation that no later one in `operations` replaces. */
export function collectRejections(operations, resultById) {
  let rejections = [];
  for (const operation of operations) {
    rejections = removeSupersededRejections(rejections, [operation]);
    const { id, op, table, payload } = operation;
    const result = resultById.get(id);
    // A quiet check holds nothing that the user could correct.
    if (result.status === 'rejected' && table !== 'quietChecks') {
      const deliveryId = getDeliveryId(operation);
      const message = describeRejection({ ...result, table });
      rejections.push({ id, op, table, payload, deliveryId, code: result.code, message });
    }
  }
  return rejections;
}

/** Returns a rejection together with the others of its delivery, the delivery's own row first. */
export function listRelatedRejections(rejections, rejectionId) {
  const target = rejections.find(({ id }) => id === rejectionId);
  const related = rejections.filter(({ deliveryId }) => deliveryId === target?.deliveryId);
  return [
    ...related.filter(({ table }) => table === 'deliveries'),
    ...related.filter(({ table }) => table !== 'deliveries'),
  ];
}
