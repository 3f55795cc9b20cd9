import { createStore } from 'zustand/vanilla';
import { applyChanges, createEmptyRecords, NO_ROWS } from './records';

export const INITIAL_CURSOR = '0';

/** A snapshot is the part of the state that is saved on the device for one user. */
export function createEmptySnapshot(user) {
  return {
    pulledRecords: createEmptyRecords(user),
    cursor: INITIAL_CURSOR,
    isFirstSyncPending: true,
    outbox: NO_ROWS,
    rejections: NO_ROWS,
  };
}

export function toSnapshot({ pulledRecords, cursor, isFirstSyncPending, outbox, rejections }) {
  return { pulledRecords, cursor, isFirstSyncPending, outbox, rejections };
}

/** Returns what screens see: the pulled rows, then the rejections and the outbox on top. */
export function computeVisibleRecords({ pulledRecords, rejections, outbox }) {
  return applyChanges(pulledRecords, rejections.concat(outbox));
}

export function createSignedInState(snapshot) {
  return {
    ...snapshot,
    records: computeVisibleRecords(snapshot),
    sessionStatus: 'signedIn',
    expiredSessionEmail: null,
    syncStatus: 'synced',
    pulledRowCount: 0,
  };
}

export function createSignedOutState(expiredSessionEmail = null) {
  return {
    ...createSignedInState(createEmptySnapshot(null)),
    sessionStatus: 'signedOut',
    expiredSessionEmail,
    isFirstSyncPending: false,
  };
}

export function createAppStore(now) {
  return createStore(() => ({
    ...createSignedOutState(),
    sessionStatus: 'loading',
    now,
    notificationPermission: 'undetermined',
    hasStorageError: false,
  }));
}
