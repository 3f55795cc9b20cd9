/** Orders by code unit, which is chronological for dates and instants. */
export function compareStrings(left, right) {
  if (left < right) return -1;
  return left > right ? 1 : 0;
}

/** Oldest first, in the server's order. */
export function compareByCreatedAt(left, right) {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

/** Returns a Map from each key to its items, both in the order of `items`. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Copies the named fields of `row`; a missing one becomes null. */
export function pickFields(row, fieldNames) {
  const fields = {};
  for (const fieldName of fieldNames) fields[fieldName] = row[fieldName] ?? null;
  return fields;
}
