export const ENTRY_APPEARANCES = {
  skip: { label: 'Skipped', icon: 'play-skip-forward', tone: 'success' },
  defer: { label: 'Deferred', icon: 'time', tone: 'info' },
};
