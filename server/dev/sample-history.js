import { randomUUID } from 'node:crypto';

const PAST_CYCLE_COUNT = 3;
const READING_INTERVAL_DAYS = 4;
// Deviation of successive readings from steady use, in days of supply.
const READING_NOISE_DAYS = [0, 0.6, -0.5, 0.3, -0.6, 0.4];

function getLocalNoon(now, dayOffset) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, 12);
}

function formatInstant(now, dayOffset) {
  return getLocalNoon(now, dayOffset).toISOString();
}

function formatDate(now, dayOffset) {
  const date = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset));
  return date.toISOString().slice(0, 10);
}

/** `cycleIndex` is 0 for the current cycle, and negative for earlier ones. */
function getRestockOffset(sample, cycleIndex) {
  return sample.arrivalOffset + (cycleIndex - 1) * sample.fields.intervalDays;
}

function roundToStep(value, step) {
  return Number((Math.round(value / step) * step).toFixed(2));
}

function createDelivery(sample, now) {
  const { fields } = sample;
  return {
    ...fields,
    id: randomUUID(),
    currency: 'USD',
    assumedDailyUse: sample.dailyUse,
    nextProcessDate: formatDate(now, sample.processOffset),
    nextArrivalDate: formatDate(now, sample.arrivalOffset),
    anchorDay: fields.intervalMonths ? getLocalNoon(now, sample.processOffset).getDate() : null,
    pausedAt: sample.isPaused ? formatInstant(now, -1) : null,
    retailerUrl: `https://example.com/subscriptions/${fields.category}`,
    restockAt: formatInstant(now, getRestockOffset(sample, 0)),
    createdAt: formatInstant(now, getRestockOffset(sample, -PAST_CYCLE_COUNT)),
    updatedAt: formatInstant(now, -1),
  };
}

function createReadings(sample, deliveryId, now) {
  const { fields, dailyUse, readingStep, runOutOffset } = sample;
  const readings = [];

  function addReading(dayOffset, remaining, confirmedEstimate) {
    const takenAt = formatInstant(now, dayOffset);
    const id = randomUUID();
    readings.push({ id, deliveryId, takenAt, remaining, confirmedEstimate, updatedAt: takenAt });
  }

  // The extra half day keeps the run-out date the same when noise moves the fitted rate.
  const getSteadyLevel = (dayOffset) => (runOutOffset + 0.5 - dayOffset) * dailyUse;

  for (let cycleIndex = -PAST_CYCLE_COUNT; cycleIndex <= 0; cycleIndex += 1) {
    const startOffset = getRestockOffset(sample, cycleIndex);
    const dayCount = Math.min(fields.intervalDays, -1 - startOffset);
    for (let index = 0; index * READING_INTERVAL_DAYS < dayCount; index += 1) {
      const dayOffset = startOffset + index * READING_INTERVAL_DAYS;
      const noiseDays = READING_NOISE_DAYS[index % READING_NOISE_DAYS.length];
      const level = getSteadyLevel(dayOffset + noiseDays) + cycleIndex * fields.packageQty;
      addReading(dayOffset, roundToStep(Math.max(0, level), readingStep), false);
    }
  }
  addReading(-1, roundToStep(getSteadyLevel(-1), 0.01), true);
  return readings;
}

function createLedgerEntry({ offset, daysDeferred }, delivery, now) {
  const boxCount = daysDeferred ? daysDeferred / delivery.intervalDays : 1;
  return {
    id: randomUUID(),
    deliveryId: delivery.id,
    kind: daysDeferred ? 'defer' : 'skip',
    daysDeferred,
    valueSaved: roundToStep(delivery.pricePerBox * boxCount, 0.01),
    createdAt: formatInstant(now, offset),
    updatedAt: formatInstant(now, offset),
  };
}

function createUpserts(table, payloads) {
  return payloads.map((payload) => ({ id: randomUUID(), op: 'upsert', table, payload }));
}

/** Returns the sync operations that give one of SAMPLE_ACCOUNTS its history up to yesterday. */
export function createHistoryOperations({ deliveries, quietDaysCount }, now) {
  const quietChecks = Array.from({ length: quietDaysCount }, (_, index) => ({
    date: formatDate(now, -2 * (index + 1)),
    isQuiet: true,
  }));
  const rowOperations = deliveries.flatMap((sample) => {
    const delivery = createDelivery(sample, now);
    const entries = sample.decisions.map((decision) => createLedgerEntry(decision, delivery, now));
    return [
      ...createUpserts('deliveries', [delivery]),
      ...createUpserts('readings', createReadings(sample, delivery.id, now)),
      ...createUpserts('ledgerEntries', entries),
    ];
  });
  return [...rowOperations, ...createUpserts('quietChecks', quietChecks)];
}
