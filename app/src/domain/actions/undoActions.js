import { pickFields } from '../collections';
import { createDelete, createDeliveryUpsert } from './changes';

/**
 * Records how to revert an action that updates `delivery` and inserts other rows.
 * `delivery` is the row before the action, and `changes` is the action's result.
 */
export function createUndoRecord({ delivery, changes }) {
  const updated = changes.find(({ table }) => table === 'deliveries')?.payload ?? delivery;
  const changedFieldNames = Object.keys(updated).filter(
    (fieldName) => (updated[fieldName] ?? null) !== (delivery[fieldName] ?? null),
  );
  return {
    deliveryId: delivery.id,
    previousFields: pickFields(delivery, changedFieldNames),
    deletes: changes
      .filter(({ table }) => table !== 'deliveries')
      .map(({ table, payload }) => createDelete(table, payload)),
  };
}

/** Restores only the fields that the action changed, so that later edits of others survive. */
export function createUndoChanges({ delivery }, { previousFields, deletes }) {
  if (Object.keys(previousFields).length === 0) return deletes;
  return [createDeliveryUpsert({ ...delivery, ...previousFields }), ...deletes];
}
