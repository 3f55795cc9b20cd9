import { createSelector, weakMapMemoize } from 'reselect';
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

export const selectReadOnlyDeliveryIds = createSelector(
  [selectDeliveries, selectIsPaid],
  (deliveries, isPaid) => getReadOnlyDeliveryIds({ deliveries, isPaid }),
);

const computeSummary = weakMapMemoize(
  (now, bufferDays, leadDays, isReadOnly, delivery, readings) => {
    const forecast = computeForecast({
      delivery,
      readings,
      bufferDays,
      today: toCalendarDate(now),
    });
    return summarizeDelivery({ delivery, forecast, bufferDays, leadDays, isReadOnly, now });
  },
);

/** In the order of `selectDeliveries`. */
const selectSummaries = createSelector(
  [selectDeliveries, selectReadingsByDeliveryId, selectUser, selectReadOnlyDeliveryIds, selectNow],
  (deliveries, readingsByDeliveryId, user, readOnlyIds, now) =>
    deliveries.map((delivery) =>
      computeSummary(
        now,
        user.bufferDays,
        getLeadDays({ delivery, user, now }),
        readOnlyIds.has(delivery.id),
        delivery,
        readingsByDeliveryId[delivery.id] ?? NO_ROWS,
      ),
    ),
);

const selectDeliveryIndexById = createSelector(
  [selectDeliveries],
  (deliveries) => new Map(deliveries.map((delivery, index) => [delivery.id, index])),
);

export const selectSummary = (state, deliveryId) =>
  selectSummaries(state)[selectDeliveryIndexById(state).get(deliveryId)];

export const selectTodaySummaries = createSelector([selectSummaries], (summaries) =>
  [...summaries].sort(compareByUrgency),
);

const selectDeliveriesByName = createSelector([selectDeliveries], (deliveries) =>
  [...deliveries].sort((deliveryA, deliveryB) => deliveryA.name.localeCompare(deliveryB.name)),
);

export const selectShelfSummaries = createSelector(
  [selectDeliveriesByName, selectDeliveryIndexById, selectSummaries],
  (deliveries, indexById, summaries) => deliveries.map(({ id }) => summaries[indexById.get(id)]),
);
