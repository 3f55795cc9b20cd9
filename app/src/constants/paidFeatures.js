export const PAID_FEATURES = {
  unlimitedDeliveries: {
    icon: 'infinite',
    title: 'Unlimited deliveries',
    subtitle: 'Track everything on repeat',
  },
  cadenceFit: {
    icon: 'repeat',
    title: 'Cadence Fit',
    subtitle: 'The interval that matches your use',
  },
  pileUp: {
    icon: 'layers',
    title: 'Pile-up',
    subtitle: 'Your over-stock in days and money',
  },
  fullLedger: {
    icon: 'receipt',
    title: 'Full ledger history',
    subtitle: 'Every month, not just this one',
  },
  reminderTiming: {
    icon: 'alarm',
    title: 'Reminder timing',
    subtitle: 'Set for each delivery',
  },
  weeklyDigest: {
    icon: 'calendar',
    title: 'Weekly digest',
    subtitle: 'The week’s decisions, each Sunday',
  },
};
