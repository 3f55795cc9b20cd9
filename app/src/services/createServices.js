import { createActions } from '../store/actions';
import { createAppStore } from '../store/appStore';
import { createAccountService } from './accountService';
import { createClockService } from './clockService';
import { createDataTransferService } from './dataTransferService';
import { createLifecycle } from './lifecycle';
import { createNotificationService } from './notificationService';
import { createPersistenceService } from './persistenceService';
import { createBillingTimeouts } from './purchases/billingTimeouts';
import { createPurchaseService } from './purchases/purchaseService';
import { createReceiptService } from './purchases/receiptService';
import { createQuietDayService } from './quietDayService';
import { createSessionService } from './sessionService';
import { createSyncService } from './sync/syncService';

/** Builds the store and its services on the entry point's `device`. Nothing runs before `start`. */
export function createServices(device) {
  const store = createAppStore(device.clock.now());
  const persistence = createPersistenceService({ device, store });
  const sessions = createSessionService({ device, store, persistence });
  const billingTimeouts = createBillingTimeouts();
  const { awaitBilling } = billingTimeouts;
  const receipts = createReceiptService({ device, store, awaitBilling });
  const sync = createSyncService({ device, store, persistence, sessions, receipts });
  const notifications = createNotificationService({ device, store });
  const lifecycle = createLifecycle({
    device,
    store,
    persistence,
    sessions,
    sync,
    receipts,
    billingTimeouts,
    notifications,
    quietDays: createQuietDayService({ device, store, sync }),
    clock: createClockService({ device, store }),
  });

  return {
    device,
    store,
    actions: createActions({ store, clock: device.clock, createId: device.createId }),
    account: createAccountService({ device, sessions }),
    sync: { syncNow: sync.syncNow },
    purchases: createPurchaseService({ device, sessions, sync, receipts, awaitBilling }),
    notifications: { requestPermission: notifications.requestPermission },
    dataTransfer: createDataTransferService({ device, store, sync }),
    ...lifecycle,
  };
}
