const STATUS_APPEARANCES = {
  early: { label: 'Early', icon: 'play-forward', tone: 'info' },
  ok: { label: 'OK', icon: 'checkmark-circle', tone: 'success' },
  tight: { label: 'Tight', icon: 'hourglass', tone: 'warning' },
  short: { label: 'Short', icon: 'alert-circle', tone: 'danger' },
};

const PAUSED_APPEARANCE = { label: 'Paused', icon: 'pause', tone: 'neutral' };
const NO_READING_APPEARANCE = { label: 'No reading', icon: 'help-circle', tone: 'neutral' };

export function getStatusAppearance({ status, phase }) {
  if (phase === 'paused') return PAUSED_APPEARANCE;
  return STATUS_APPEARANCES[status] ?? NO_READING_APPEARANCE;
}
