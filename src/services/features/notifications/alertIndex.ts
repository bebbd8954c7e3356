import { StorageWriteError } from '../../infrastructure/runtime/errors';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getLatestRevision } from '../../messaging/model/messageContent';
import { getMessageKey, getTimelineId } from '../../messaging/model/refs';
import type {
  MessageEntry,
  MessageRef,
  TimelineEntry,
} from '../../messaging/model/types';
import type { NoticeRef } from '../tasks/taskNotices';
import {
  type AlertServices,
  findInviterId,
  listAlertingJoinRequestIds,
} from './alertRules';

export const REQUESTS_NOTIFICATION_ID = 'requests';
export const JOIN_REQUESTS_NOTIFICATION_ID = 'joinRequests';
/** Also the first segment of the ids of scheduled notifications. */
export const TASKS_NOTIFICATION_ID = 'tasks';
export const MAX_ALERTS_PER_NOTIFICATION = 5;

type AlertSource = Readonly<
  | ({ kind: 'message'; isUrgent: boolean } & MessageRef)
  // `unfetched`: a wake whose sync failed.
  | { kind: 'unfetched'; conversationId: string }
  | { kind: 'admission'; conversationId: string; userId: string }
  | ({ kind: 'taskNotice' } & NoticeRef)
  | { kind: 'request'; userId: string }
  | { kind: 'joinRequests' }
>;

export interface StoredAlert {
  readonly alertId: string;
  /** A timeline id, or one of the `…_NOTIFICATION_ID` constants. */
  readonly notificationId: string;
  readonly source: AlertSource;
  /** `repeating`: announced, and a reason for the reminder. */
  readonly state: 'pending' | 'repeating' | 'announced';
}

export const alertIndexTables = {
  alerts: defineTable<readonly StoredAlert[]>({
    name: 'alerts',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
  /** False while the states in `alerts` are those of the device that transferred them. */
  areAlertStatesLocal: defineTable<boolean>({
    name: 'areAlertStatesLocal',
    version: 1,
    scope: 'device',
    isHardwareBound: true,
    defaultValue: false,
  }),
  alertedJoinRequestIds: defineTable<readonly string[]>({
    name: 'alertedJoinRequestIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
  alertedConnectionIds: defineTable<readonly string[]>({
    name: 'alertedConnectionIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

/**
 * The alerts that are pending, displayed or repeating. Each is stored in the transaction of its message, so a process
 * that ends before the announcement loses none.
 */
export function createAlertIndex(
  services: Pick<
    AlertServices,
    'changeTracker' | 'contacts' | 'joinRequests' | 'store' | 'userId'
  >,
) {
  const { store, contacts } = services;
  const alerts = store.openRecord(alertIndexTables.alerts);
  const areStatesLocal = store.openRecord(alertIndexTables.areAlertStatesLocal);
  const alertedConnectionIds = store.openRecord(
    alertIndexTables.alertedConnectionIds,
  );
  const alertedJoinRequestIds = store.openRecord(
    alertIndexTables.alertedJoinRequestIds,
  );
  /** The changes that a full disk has rejected, by `alertId`. Null is a removal. */
  const unsavedChanges = services.changeTracker.createSignal<
    Readonly<Record<string, StoredAlert | null>>
  >({});

  /** Another device's reminder must start again here, or it would count as silenced. */
  const toLocalAlert = (alert: StoredAlert): StoredAlert =>
    alert.state === 'repeating' && !areStatesLocal.get()
      ? { ...alert, state: 'pending' }
      : alert;

  /** Only an `unfetched` alert exists without a record. Any other has been evicted or replaced since its unsaved change. */
  function listAlerts(): StoredAlert[] {
    const storedAlerts = Object.fromEntries(
      alerts.get().map(alert => [alert.alertId, toLocalAlert(alert)]),
    );
    return Object.values({ ...storedAlerts, ...unsavedChanges.get() })
      .filter(alert => alert !== null)
      .filter(
        ({ alertId, source }) =>
          alertId in storedAlerts || source.kind === 'unfetched',
      );
  }

  /** On a full disk `changes` stay in memory, so that a wake still alerts and no alert sounds twice. */
  function saveChanges(
    changes: Readonly<Record<string, StoredAlert | null>>,
  ): void {
    unsavedChanges.set({ ...unsavedChanges.get(), ...changes });
    try {
      store.runTransaction(() => {
        alerts.set(listAlerts());
        areStatesLocal.set(true);
      });
      unsavedChanges.set({});
    } catch (error) {
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
    }
  }

  /** Evicts the notification's oldest non-urgent alert when it has too many. */
  function addAlert(
    alert: Omit<StoredAlert, 'state'>,
    replacedId = alert.alertId,
  ): void {
    const others = alerts
      .get()
      .filter(
        ({ alertId }) => alertId !== replacedId && alertId !== alert.alertId,
      );
    const evicted = others
      .filter(
        ({ notificationId, source }) =>
          notificationId === alert.notificationId &&
          !(source.kind === 'message' && source.isUrgent),
      )
      .at(-MAX_ALERTS_PER_NOTIFICATION);
    const { [alert.alertId]: staleChange, ...otherChanges } =
      unsavedChanges.get();
    if (staleChange !== undefined) {
      unsavedChanges.set(otherChanges);
    }
    alerts.set([
      ...others.filter(other => other !== evicted),
      { ...alert, state: 'pending' },
    ]);
  }

  // A failed write rejects the refresh of the contacts, which is then retried.
  contacts.onContactsChange(() => {
    const requests = contacts.searchContacts(['incoming']);
    store.runTransaction(() => {
      for (const { connectionId, profile } of requests) {
        if (!alertedConnectionIds.get().includes(connectionId)) {
          addAlert({
            alertId: `request/${profile.userId}`,
            notificationId: REQUESTS_NOTIFICATION_ID,
            source: { kind: 'request', userId: profile.userId },
          });
        }
      }
      alertedConnectionIds.set(requests.map(request => request.connectionId));
    });
  });

  services.joinRequests.onRequestsRefresh(() => {
    const requestIds = listAlertingJoinRequestIds(services);
    const alertedIds = new Set(alertedJoinRequestIds.get());
    if (requestIds.some(requestId => !alertedIds.has(requestId))) {
      store.runTransaction(() => {
        addAlert({
          alertId: JOIN_REQUESTS_NOTIFICATION_ID,
          notificationId: JOIN_REQUESTS_NOTIFICATION_ID,
          source: { kind: 'joinRequests' },
        });
        alertedJoinRequestIds.set(requestIds);
      });
    }
  });

  return {
    listAlerts,

    /** A correction replaces the alert of the previous revision. */
    addMessageAlert(message: MessageEntry): void {
      const { conversationId, messageId, urgency } = message;
      const revision = getLatestRevision(message);
      addAlert(
        {
          alertId: `${getMessageKey(message)}/${revision}`,
          notificationId: getTimelineId(message),
          source: {
            kind: 'message',
            conversationId,
            messageId,
            isUrgent: !!urgency,
          },
        },
        `${getMessageKey(message)}/${revision - 1}`,
      );
    },

    /** Does nothing unless `entry` admits the user to a group. */
    addAdmissionAlert(entry: TimelineEntry): void {
      const { conversationId } = entry;
      const userId = findInviterId(entry, services.userId);
      if (userId) {
        addAlert({
          alertId: `admission/${conversationId}`,
          notificationId: conversationId,
          source: { kind: 'admission', conversationId, userId },
        });
      }
    },

    addTaskNoticeAlert: (ref: NoticeRef) =>
      addAlert({
        alertId: `taskNotice/${getTimelineId(ref)}/${ref.index}`,
        notificationId: TASKS_NOTIFICATION_ID,
        source: { kind: 'taskNotice', ...ref },
      }),

    addUnfetchedAlert(conversationId: string): void {
      const alertId = `unfetched/${conversationId}`;
      saveChanges({
        [alertId]: {
          alertId,
          notificationId: conversationId,
          source: { kind: 'unfetched', conversationId },
          state: 'pending',
        },
      });
    },

    /** Null removes the alert. */
    updateStates(
      statesById: ReadonlyMap<string, StoredAlert['state'] | null>,
    ): void {
      const changes: Record<string, StoredAlert | null> = {};
      for (const alert of listAlerts()) {
        const state = statesById.get(alert.alertId);
        if (state !== undefined && state !== alert.state) {
          changes[alert.alertId] = state && { ...alert, state };
        }
      }
      if (Object.keys(changes).length > 0) {
        saveChanges(changes);
      }
    },
  };
}

export type AlertIndex = ReturnType<typeof createAlertIndex>;
