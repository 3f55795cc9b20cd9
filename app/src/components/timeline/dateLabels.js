export function describeRunOut(date, today, { formatDate }) {
  if (date === today) return 'Runs out today';
  return `${date < today ? 'Ran out' : 'Runs out'} ${formatDate(date)}`;
}

export function describeArrival(date, today, { formatDate }) {
  if (date === today) return 'Arrives today';
  return `${date < today ? 'Was due' : 'Arrives'} ${formatDate(date)}`;
}
