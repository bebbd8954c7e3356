import { containsSequence, SECOND_MS } from '@wardline/protocol';
import type { CancelTimer } from '../../../platform';
import { getActorId } from '../../messaging/model/blockedEntries';
import { isUrgent } from '../../messaging/model/messageContent';
import { getMainTimeline, getTimelineId } from '../../messaging/model/refs';
import type { MessageEntry, TimelineRef } from '../../messaging/model/types';
import type { Projection } from '../../messaging/timeline/projections';
import { createAlertIndex } from './alertIndex';
import { createAlertRestrictions } from './alertRestrictions';
import { isAlertingChange, type AlertServices } from './alertRules';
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

interface Alert extends TimelineRef {
  /** The message's index in its timeline. Null for a wake whose message has not been fetched. */
  readonly index: number | null;
  /** At the time of the alert. */
  readonly isUrgent: boolean;
  /** It arrived over the conversation list while its row was scrolled away or filtered out. */
  readonly isRowHidden?: boolean;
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

const countConversations = (alerts: readonly Alert[]) =>
  new Set(alerts.map(alert => alert.conversationId)).size;

/** Merges arriving messages and wakes into at most one banner, and passes the same ones to the system. */
export function createNotifications(
  services: AlertServices,
  formatter: NotificationFormatter,
) {
  const { store, scheduler, changeTracker, appStore, unread } = services;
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
  let listVisibleRowIds: (() => readonly string[]) | null = null;
  let isFlushScheduled = false;
  let cancelDismissal: CancelTimer | null = null;

  /** The conversation list shows its visible rows and every urgent message, and a main timeline the activity of its case threads. */
  function isOnScreen(alert: Alert, isLocked: boolean): boolean {
    const timeline = visibleTimeline.get();
    const isListed =
      isChatListVisible.get() &&
      alert.index !== null &&
      (alert.isUrgent || !alert.isRowHidden);
    const isInTimeline =
      timeline?.conversationId === alert.conversationId &&
      (timeline.caseId === null || timeline.caseId === alert.caseId);
    return !isLocked && (isListed || isInTimeline);
  }

  /** Whether the current route lists the urgent messages of `conversationId`. */
  const hasUrgentBanners = (conversationId: string): boolean =>
    isChatListVisible.get() ||
    visibleTimeline.get()?.conversationId === conversationId;

  function findMessage(alert: Alert): MessageEntry | undefined {
    const entry = timelines.getEntry(alert, alert.index ?? -1);
    return entry?.type === 'message' ? entry : undefined;
  }

  function isUnseenUrgentAlert(alert: Alert): boolean {
    const { conversationId } = alert;
    const { isCovered, isLocked } = appStore.getState().lock;
    const storedMessage = alert.isUrgent && findMessage(alert);
    const message = storedMessage && timelineReader.getMessage(storedMessage);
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
    if (isCovered) {
      return;
    }
    const isOverList = isChatListVisible.get() && !isLocked;
    const visibleRowIds = listVisibleRowIds?.() ?? [];
    const alerts = pendingAlerts
      .splice(0)
      .map(alert => ({
        ...alert,
        isRowHidden:
          isOverList && !visibleRowIds.includes(alert.conversationId),
      }))
      .filter(alert => !isOnScreen(alert, isLocked));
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

  function enqueueAlert(alert: Alert): void {
    pendingAlerts.push(alert);
    scheduleFlush();
  }

  function enqueueMessageAlert(message: MessageEntry, index: number): void {
    const { conversationId, caseId } = message;
    enqueueAlert({
      conversationId,
      caseId,
      index,
      isUrgent: isUrgent(message),
    });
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
        enqueueMessageAlert(lastEntry, timelines.getMessageIndex(lastEntry));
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
      enqueueAlert({ ...timeline, index: null, isUrgent: false });
      if (hasSyncFailed) {
        alertIndex.addUnfetchedAlert(conversationId);
      }
    }
  }

  /** Wakes, and one alert for each message that a badge still counts. It reads no entry, because a sync can alert for thousands. */
  function listCurrentAlerts(isLocked: boolean): Alert[] {
    const alertsByKey = new Map<string, Alert>();
    for (const alert of shownAlerts.get()) {
      const { index } = alert;
      if (
        !isOnScreen(alert, isLocked) &&
        (index === null ||
          containsSequence(unread.listUnreadMessageRanges(alert), index))
      ) {
        alertsByKey.set(`${getTimelineId(alert)}/${index}`, alert);
      }
    }
    return [...alertsByKey.values()];
  }

  const projection: Projection = {
    applyNewEntry: alertIndex.addAdmissionAlert,
    applyMessageChange(change) {
      if (isAlertingChange(services, change)) {
        alertIndex.addMessageAlert(change.message);
        store.runAfterCommit(() =>
          enqueueMessageAlert(change.message, change.index),
        );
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
    /** `source` lists the conversations whose rows are on screen. Null while the list is unmounted. */
    setVisibleRowSource(source: typeof listVisibleRowIds): void {
      listVisibleRowIds = source;
    },

    onNotificationTap: (listener: (target: NotificationTarget) => void) =>
      services.platform.systemNotifications.onTap(id =>
        listener(getNotificationTarget(services, id)),
      ),

    /** The caller passes the state that it renders, so a preview is gone in the frame that shows the lock. */
    getBanner(isLocked: boolean, arePreviewsEnabled: boolean): Banner | null {
      const alerts = listCurrentAlerts(isLocked);
      const messageAlerts = alerts.filter(alert => alert.index !== null);
      const chatCount = countConversations(alerts);
      const firstConversationId = alerts[0]?.conversationId;
      if (!firstConversationId) {
        return null;
      }
      const urgentMessage = messageAlerts
        .filter(alert => alert.isUrgent)
        .flatMap(alert => findMessage(alert) ?? [])
        .filter(isUrgent)
        .at(-1);
      const lastAlert = messageAlerts.at(-1);
      const isSingleConversation = chatCount === 1;
      const message =
        urgentMessage ??
        (isSingleConversation && lastAlert
          ? findMessage(lastAlert)
          : undefined);
      const timeline =
        message ??
        (isSingleConversation ? getMainTimeline(firstConversationId) : null);
      return {
        target: timeline && {
          conversationId: timeline.conversationId,
          caseId: timeline.caseId,
        },
        // A conversation with only a wake counts as one message.
        messageCount:
          messageAlerts.length + chatCount - countConversations(messageAlerts),
        chatCount,
        isUrgent: urgentMessage !== undefined,
        previewMessage: (arePreviewsEnabled && !isLocked && message) || null,
      };
    },
  };
}
