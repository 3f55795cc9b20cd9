/** Names the box that a sheet changes. */
export function describeBox(delivery, { formatDate }) {
  return `${delivery.name}: the box due ${formatDate(delivery.nextArrivalDate)}`;
}
