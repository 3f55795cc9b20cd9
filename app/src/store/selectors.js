import { createSelector, createStructuredSelector, weakMapMemoize } from 'reselect';
import { toCalendarDate } from '../domain/calendar';
import { compareByUrgency, summarizeDelivery } from '../domain/deliverySummary';
import { computeForecast } from '../domain/forecast';
import { getLeadDays, getReadOnlyDeliveryIds, isPaidTier } from '../domain/tier';
import { getReadings, NO_ROWS } from './records';

export const selectSessionStatus = (state) => state.sessionStatus;
export const selectExpiredSessionEmail = (state) => state.expiredSessionEmail;
export const selectSyncStatus = (state) => state.syncStatus;
export const selectIsFirstSyncPending = (state) => state.isFirstSyncPending;
export const selectPulledRowCount = (state) => state.pulledRowCount;
export const selectHasStorageError = (state) => state.hasStorageError;
export const selectRejections = (state) => state.rejections;
export const selectNotificationPermission = (state) => state.notificationPermission;

export const selectUser = (state) => state.records.user;
export const selectDeliveries = (state) => state.records.deliveries;
export const selectDeliveryCount = (state) => state.records.deliveries.length;
export const selectReadings = (state, deliveryId) => getReadings(state.records, deliveryId);
export const selectLedgerEntries = (state) => state.records.ledgerEntries;

const selectNow = (state) => state.now;
const selectReadingsByDeliveryId = (state) => state.records.readingsByDeliveryId;

export const selectToday = createSelector([selectNow], (now) => toCalendarDate(now));

export const selectIsPaid = createSelector(
  [selectUser, selectNow],
  (user, now) => user !== null && isPaidTier(user, now),
);

/** Counts the user's own changes; the app makes quiet checks by itself. */
export const selectPendingChangeCount = createSelector(
  [(state) => state.outbox],
  (outbox) => outbox.filter((operation) => operation.table !== 'quietChecks').length,
);

const selectPulledDeliveryIds = createSelector(
  [(state) => state.pulledRecords.deliveries],
  (deliveries) => new Set(deliveries.map(({ id }) => id)),
);

export const selectReadOnlyDeliveryIds = createSelector(
  [selectDeliveries, selectIsPaid, selectPulledDeliveryIds],
  (deliveries, isPaid, pulledIds) => getReadOnlyDeliveryIds({ deliveries, isPaid, pulledIds }),
);

const createUserFieldSelector = (fieldName) => (state) => selectUser(state)?.[fieldName];

/** Changes only with the fields that a summary depends on. */
const selectSummarySettings = createStructuredSelector({
  bufferDays: createUserFieldSelector('bufferDays'),
  defaultLeadDays: createUserFieldSelector('defaultLeadDays'),
  entitlement: createUserFieldSelector('entitlement'),
  entitlementExpiresAt: createUserFieldSelector('entitlementExpiresAt'),
});

/** Returns a function that computes each delivery's summary once for each version of its rows. */
const selectSummarizer = createSelector([selectSummarySettings, selectNow], (user, now) => {
  const { bufferDays } = user;
  const today = toCalendarDate(now);
  return weakMapMemoize((isReadOnly, delivery, readings) => {
    const forecast = computeForecast({ delivery, readings, bufferDays, today });
    const leadDays = getLeadDays({ delivery, user, now });
    return summarizeDelivery({ delivery, forecast, bufferDays, leadDays, isReadOnly, now });
  });
});

/** In the order of `selectDeliveries`. */
const selectSummaries = createSelector(
  [selectDeliveries, selectReadingsByDeliveryId, selectReadOnlyDeliveryIds, selectSummarizer],
  (deliveries, readingsByDeliveryId, readOnlyIds, computeSummary) =>
    deliveries.map((delivery) => {
      const readings = readingsByDeliveryId[delivery.id] ?? NO_ROWS;
      return computeSummary(readOnlyIds.has(delivery.id), delivery, readings);
    }),
);

const selectDeliveryIndexById = createSelector(
  [selectDeliveries],
  (deliveries) => new Map(deliveries.map((delivery, index) => [delivery.id, index])),
);

export const selectSummary = (state, deliveryId) =>
  selectSummaries(state)[selectDeliveryIndexById(state).get(deliveryId)];

// Each sort starts from the previous order. One change moves one delivery, so it takes linear time.
let indexesByUrgency = [];

export const selectTodaySummaries = createSelector([selectSummaries], (summaries) => {
  if (indexesByUrgency.length !== summaries.length) indexesByUrgency = [...summaries.keys()];
  indexesByUrgency.sort((left, right) => compareByUrgency(summaries[left], summaries[right]));
  return indexesByUrgency.map((index) => summaries[index]);
});

const selectDeliveriesByName = createSelector([selectDeliveries], (deliveries) =>
  [...deliveries].sort((left, right) => left.name.localeCompare(right.name)),
);

export const selectShelfSummaries = createSelector(
  [selectDeliveriesByName, selectDeliveryIndexById, selectSummaries],
  (deliveries, indexById, summaries) => deliveries.map(({ id }) => summaries[indexById.get(id)]),
);
