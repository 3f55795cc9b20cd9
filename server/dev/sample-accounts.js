// Every `…Offset` is in days from today. With the default buffer and lead of 2 days, a delivery's
// verdict follows from `runOutOffset - arrivalOffset`, and its phase from `processOffset`.

const EARLY_WITH_DECISION_DUE = {
  fields: {
    name: 'Coffee beans',
    unitLabel: 'g',
    packageQty: 750,
    intervalDays: 28,
    pricePerBox: 32,
    category: 'coffee',
    status: 'early',
  },
  dailyUse: 20,
  readingStep: 5,
  processOffset: 1,
  arrivalOffset: 4,
  runOutOffset: 18,
  decisions: [
    { offset: -53, daysDeferred: 9 },
    { offset: -88, daysDeferred: 7 },
  ],
};

const SHORT = {
  fields: {
    name: 'Dog food',
    unitLabel: 'kg',
    packageQty: 12,
    intervalDays: 35,
    pricePerBox: 58.99,
    category: 'petFood',
    status: 'short',
  },
  dailyUse: 0.4,
  readingStep: 0.1,
  processOffset: 9,
  arrivalOffset: 12,
  runOutOffset: 8,
  decisions: [],
};

const OK_ON_CALENDAR_MONTHS = {
  fields: {
    name: 'Vitamin D',
    unitLabel: 'capsules',
    packageQty: 60,
    intervalDays: 30,
    intervalMonths: 1,
    pricePerBox: 14.5,
    category: 'supplements',
    status: 'ok',
  },
  dailyUse: 2,
  readingStep: 1,
  processOffset: 11,
  arrivalOffset: 14,
  runOutOffset: 16,
  decisions: [{ offset: -2, daysDeferred: 4 }, { offset: -81 }],
};

const TIGHT = {
  fields: {
    name: 'Laundry pods',
    unitLabel: 'pods',
    packageQty: 42,
    intervalDays: 42,
    pricePerBox: 19.99,
    category: 'laundry',
    leadDaysOverride: 4,
    status: 'tight',
  },
  dailyUse: 1,
  readingStep: 1,
  processOffset: 16,
  arrivalOffset: 20,
  runOutOffset: 20,
  decisions: [{ offset: -70, daysDeferred: 14 }],
};

const IN_TRANSIT = {
  fields: {
    name: 'Protein powder',
    unitLabel: 'scoops',
    packageQty: 45,
    intervalDays: 30,
    pricePerBox: 39,
    category: 'supplements',
    status: 'ok',
  },
  dailyUse: 1.5,
  readingStep: 1,
  processOffset: -1,
  arrivalOffset: 3,
  runOutOffset: 5,
  decisions: [{ offset: -4, daysDeferred: 3 }, { offset: -35 }],
};

const OVERDUE = {
  fields: {
    name: 'Dental chews',
    unitLabel: 'chews',
    packageQty: 28,
    intervalDays: 28,
    pricePerBox: 21.5,
    category: 'petFood',
    status: 'ok',
  },
  dailyUse: 1,
  readingStep: 1,
  processOffset: -4,
  arrivalOffset: -1,
  runOutOffset: 1,
  decisions: [{ offset: -62, daysDeferred: 6 }],
};

const PAUSED = {
  fields: {
    name: 'Razor blades',
    unitLabel: 'blades',
    packageQty: 8,
    intervalDays: 30,
    pricePerBox: 18,
    category: 'razors',
    status: 'early',
  },
  isPaused: true,
  dailyUse: 0.2,
  readingStep: 1,
  processOffset: 6,
  arrivalOffset: 9,
  runOutOffset: 55,
  decisions: [{ offset: -5 }, { offset: -58 }],
};

export const SAMPLE_PASSWORD = 'tideover-dev';

export const SAMPLE_ACCOUNTS = [
  {
    email: 'free@example.com',
    isPaid: false,
    quietDaysCount: 12,
    deliveries: [EARLY_WITH_DECISION_DUE, SHORT, OK_ON_CALENDAR_MONTHS],
  },
  {
    email: 'paid@example.com',
    isPaid: true,
    quietDaysCount: 47,
    deliveries: [
      EARLY_WITH_DECISION_DUE,
      SHORT,
      OK_ON_CALENDAR_MONTHS,
      TIGHT,
      IN_TRANSIT,
      OVERDUE,
      PAUSED,
    ],
  },
];
