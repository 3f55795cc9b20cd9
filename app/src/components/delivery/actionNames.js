// The names are keys of the result of `useDeliveryButtons`.

export function canAdvance({ status }) {
  return status === 'short' || status === 'tight';
}

/** The actions that a delivery's phase and verdict call for, as its Today card offers them. */
export function listSuggestedActions(summary) {
  const { phase, status, advice } = summary;

  if (phase === 'paused') return ['resume'];
  if (phase === 'overdue') return ['arrival', 'lateArrival', 'skip'];
  if (phase === 'inTransit') return ['arrival'];
  if (phase === 'kept') return [];
  return [
    status === 'early' && 'defer',
    advice.canSkip && 'skip',
    canAdvance(summary) && 'advance',
    phase === 'decisionDue' && 'keep',
  ].filter(Boolean);
}

/** The remaining actions, which Delivery detail also offers. */
export function listOtherActions(summary) {
  if (summary.phase === 'paused') return [];

  const suggestedActions = listSuggestedActions(summary);
  return [
    'arrival',
    'skip',
    'defer',
    canAdvance(summary) && 'advance',
    summary.phase === 'upcoming' && summary.needsDecision && 'keep',
    'pause',
  ].filter((name) => name && !suggestedActions.includes(name));
}
