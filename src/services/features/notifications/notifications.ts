import { SECOND_MS } from '@wardline/protocol';
import type { CancelTimer } from '../../../platform';
import { getActorId } from '../../messaging/model/blockedEntries';
import { isUrgent } from '../../messaging/model/messageContent';
import { getMainTimeline, getTimelineId } from '../../messaging/model/refs';
import type { MessageEntry, TimelineRef } from '../../messaging/model/types';
import type { Projection } from '../../messaging/timeline/projections';
import { createAlertIndex } from './alertIndex';
import { createAlertRestrictions } from './alertRestrictions';
import {
  findAlertingMessage,
  isAlertingChange,
  type AlertServices,
} from './alertRules';
import type { NotificationFormatter } from './notificationContent';
import {
  getNotificationTarget,
  type NotificationTarget,
} from './notificationTarget';
import { startPushWakes } from './pushWakes';
import { startScheduledAlerts } from './scheduledAlerts';
import { createSystemAlerts } from './systemAlerts';

export const BANNER_BATCH_DELAY_MS = 400;
export const BANNER_DURATION_MS = 6 * SECOND_MS;

/** `messageId` is null for a wake whose message has not been fetched. */
interface Alert extends TimelineRef {
  readonly messageId: string | null;
}

export interface Banner {
  /** The navigation target of a tap. Null means the conversation list. */
  readonly target: TimelineRef | null;
  readonly messageCount: number;
  readonly chatCount: number;
  /** Also true while locked: it reveals no content, and tells the user to unlock now. */
  readonly isUrgent: boolean;
  /** Null while locked, or unless the user has enabled previews. */
  readonly previewMessage: MessageEntry | null;
}

/** Merges arriving messages and wakes into at most one banner, and passes the same ones to the system. */
export function createNotifications(
  services: AlertServices,
  formatter: NotificationFormatter,
) {
  const { store, scheduler, changeTracker, appStore } = services;
  const { chatList, contacts, timelines, timelineReader, composer } = services;
  const shownAlerts = changeTracker.createSignal<readonly Alert[]>([]);
  const visibleTimeline = changeTracker.createSignal<TimelineRef | null>(null);
  const isChatListVisible = changeTracker.createSignal(false);
  const pendingAlerts: Alert[] = [];
  const alertIndex = createAlertIndex(services);
  const systemAlerts = createSystemAlerts(
    services,
    alertIndex,
    formatter,
    () => {
      const timeline = visibleTimeline.get();
      return timeline && getTimelineId(timeline);
    },
  );
  const syncScheduledAlerts = startScheduledAlerts(services, formatter);
  let isFlushScheduled = false;
  let cancelDismissal: CancelTimer | null = null;

  /** A conversation's main timeline also shows the activity of its case threads. */
  function isOnScreen(alert: Alert, isLocked: boolean): boolean {
    const timeline = visibleTimeline.get();
    return (
      !isLocked &&
      timeline?.conversationId === alert.conversationId &&
      (timeline.caseId === null || timeline.caseId === alert.caseId)
    );
  }

  /** Whether the current route lists the urgent messages of `conversationId`. */
  const hasUrgentBanners = (conversationId: string): boolean =>
    isChatListVisible.get() ||
    visibleTimeline.get()?.conversationId === conversationId;

  function isUnseenUrgentAlert({ conversationId, messageId }: Alert): boolean {
    const { isCovered, isLocked } = appStore.getState().lock;
    const message =
      messageId && timelineReader.getMessage({ conversationId, messageId });
    return (
      !!message &&
      message.isUnread &&
      composer.canApplyAction(message, 'acknowledge') &&
      (isCovered || isLocked || !hasUrgentBanners(conversationId))
    );
  }

  function showAlerts(alerts: readonly Alert[]): void {
    shownAlerts.set(alerts);
    cancelDismissal?.();
    if (alerts.length > 0) {
      cancelDismissal = scheduler.startTimer(dismissBanner, BANNER_DURATION_MS);
    }
  }

  /** An urgent alert stays until a screen lists its message, because the device may be unattended. */
  function dismissBanner(): void {
    showAlerts(shownAlerts.get().filter(isUnseenUrgentAlert));
  }

  /** Alerts wait while the app is in the background, where a banner would expire unseen. */
  function flushAlerts(): void {
    isFlushScheduled = false;
    const { isCovered, isLocked } = appStore.getState().lock;
    const alerts = isCovered
      ? []
      : pendingAlerts.splice(0).filter(alert => !isOnScreen(alert, isLocked));
    if (alerts.length > 0) {
      showAlerts([...shownAlerts.get(), ...alerts]);
    }
  }

  function scheduleFlush(): void {
    if (!isFlushScheduled && pendingAlerts.length > 0) {
      isFlushScheduled = true;
      scheduler.startTimer(flushAlerts, BANNER_BATCH_DELAY_MS);
    }
  }

  function enqueueAlert({ conversationId, caseId, messageId }: Alert): void {
    pendingAlerts.push({ conversationId, caseId, messageId });
    scheduleFlush();
  }

  /** The server also wakes for reactions and votes, so a wake with nothing unread alerts only if its sync failed. */
  function handleWake(conversationId: string, hasSyncFailed: boolean): void {
    const lastEntry = chatList.findLastEntry(conversationId);
    const { isMuted, peerId, unreadCount } =
      chatList.getChatSummary(conversationId);
    if (unreadCount === 0 && !hasSyncFailed) {
      return;
    }
    if (lastEntry?.type === 'message' && lastEntry.isUnread) {
      if (chatList.shouldAlert(lastEntry)) {
        enqueueAlert(lastEntry);
      }
      if (!hasSyncFailed) {
        return;
      }
    }
    const timeline = getMainTimeline(conversationId);
    const storedEntry = timelines.getEntry(
      timeline,
      timelines.getLength(timeline) - 1,
    );
    const senderId = peerId ?? (storedEntry && getActorId(storedEntry));
    if (!isMuted && !(senderId && contacts.isBlocked(senderId))) {
      enqueueAlert({ ...timeline, messageId: null });
      if (hasSyncFailed) {
        alertIndex.addUnfetchedAlert(conversationId);
      }
    }
  }

  /**
   * For each alerting conversation, its messages that are still unread. The list is empty for a wake without a message.
   */
  function groupAlerts(isLocked: boolean): Map<string, MessageEntry[]> {
    const messageIdsByConversation = new Map<string, Set<string>>();
    for (const alert of shownAlerts.get()) {
      if (!isOnScreen(alert, isLocked)) {
        const messageIds =
          messageIdsByConversation.get(alert.conversationId) ?? new Set();
        messageIdsByConversation.set(
          alert.conversationId,
          alert.messageId ? messageIds.add(alert.messageId) : messageIds,
        );
      }
    }
    const messagesByConversation = new Map<string, MessageEntry[]>();
    for (const [conversationId, messageIds] of messageIdsByConversation) {
      const messages = [...messageIds].flatMap(
        messageId =>
          findAlertingMessage(services, { conversationId, messageId }) ?? [],
      );
      if (messages.length > 0 || messageIds.size === 0) {
        messagesByConversation.set(conversationId, messages);
      }
    }
    return messagesByConversation;
  }

  const projection: Projection = {
    applyNewEntry: alertIndex.addAdmissionAlert,
    applyMessageChange(change) {
      if (isAlertingChange(services, change)) {
        alertIndex.addMessageAlert(change.message);
        store.runAfterCommit(() => enqueueAlert(change.message));
      }
    },
  };

  async function syncSystemAlerts(): Promise<void> {
    await Promise.all([systemAlerts.syncSystemAlerts(), syncScheduledAlerts()]);
  }

  services.tasks.notices.onNoticeAdded(alertIndex.addTaskNoticeAlert);
  scheduler.addCleanup(appStore.subscribe(scheduleFlush));
  startPushWakes(services, (conversationId, hasSyncFailed) => {
    handleWake(conversationId, hasSyncFailed);
    return syncSystemAlerts();
  });

  return {
    ...systemAlerts,
    ...createAlertRestrictions(services),
    syncSystemAlerts,
    projection,
    dismissBanner,
    hasUrgentBanners,
    setVisibleTimeline: visibleTimeline.set,
    setChatListVisible: isChatListVisible.set,

    onNotificationTap: (listener: (target: NotificationTarget) => void) =>
      services.platform.systemNotifications.onTap(id =>
        listener(getNotificationTarget(services, id)),
      ),

    /** The caller passes the state that it renders, so a preview is gone in the frame that shows the lock. */
    getBanner(isLocked: boolean, arePreviewsEnabled: boolean): Banner | null {
      const messagesByConversation = groupAlerts(isLocked);
      const [firstConversationId] = messagesByConversation.keys();
      if (!firstConversationId) {
        return null;
      }
      const messageLists = [...messagesByConversation.values()];
      const messages = messageLists.flat();
      const urgentMessage = messages.filter(isUrgent).at(-1);
      const isSingleConversation = messagesByConversation.size === 1;
      const message =
        urgentMessage ?? (isSingleConversation ? messages.at(-1) : undefined);
      const timeline =
        message ??
        (isSingleConversation ? getMainTimeline(firstConversationId) : null);
      return {
        target: timeline && {
          conversationId: timeline.conversationId,
          caseId: timeline.caseId,
        },
        messageCount: messageLists.reduce(
          (sum, list) => sum + Math.max(1, list.length),
          0,
        ),
        chatCount: messagesByConversation.size,
        isUrgent: urgentMessage !== undefined,
        previewMessage: (arePreviewsEnabled && !isLocked && message) || null,
      };
    },
  };
}
