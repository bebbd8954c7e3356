import { timestampSchema } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';

interface ReportedAlerts {
  /** A restored database may lack a report of an earlier log generation. */
  readonly generation: number;
  readonly mutedUntil: number;
  readonly isUrgencyRestricted: boolean;
}

/** Stored while the server's state is unknown. It equals no real report. */
const UNKNOWN_REPORT: ReportedAlerts = {
  generation: -1,
  mutedUntil: 0,
  isUrgencyRestricted: false,
};

export const conversationAlertsTables = {
  reportedAlerts: defineTable<ReportedAlerts>({
    name: 'reportedAlerts',
    version: 1,
    scope: 'device',
  }),
};

type ReportingDependencies = Pick<
  MessagingServices,
  | 'api'
  | 'chatList'
  | 'conversationSettings'
  | 'conversations'
  | 'gaps'
  | 'logSync'
  | 'scheduler'
  | 'socket'
  | 'store'
  | 'userId'
>;

/** Tells the server each conversation's mute and, as a group admin, its urgency restriction. Both are set offline. */
export function startAlertReporting(services: ReportingDependencies): void {
  const { api, chatList, conversations, conversationSettings } = services;
  const { logSync, scheduler, socket, store, userId } = services;
  const reports = store.openTable(conversationAlertsTables.reportedAlerts);

  const canReportRestriction = (conversationId: string) =>
    conversations.isGroupAdmin(conversationId, userId) &&
    !services.gaps.areSettingsOutOfDate(conversationId);

  function findUnsentReport(conversationId: string): ReportedAlerts | null {
    const previous = reports.get(conversationId);
    const mutedUntil = Math.min(
      chatList.getMutedUntil(conversationId),
      timestampSchema.maxValue ?? Infinity,
    );
    const isUrgencyRestricted =
      conversationSettings.getSettings(conversationId).isUrgencyRestricted &&
      canReportRestriction(conversationId);
    if (!previous && mutedUntil === 0 && !isUrgencyRestricted) {
      return null;
    }
    const report = {
      generation: conversations.getGeneration(conversationId),
      mutedUntil,
      isUrgencyRestricted,
    };
    return !isEqual(previous, report) && conversations.isMember(conversationId)
      ? report
      : null;
  }

  const sendReport = createKeyedRetryingTask(services, async conversationId => {
    await logSync.waitUntilSynced(conversationId);
    const report = findUnsentReport(conversationId);
    if (!report) {
      return;
    }
    // The request can be applied without its response arriving.
    reports.set(conversationId, UNKNOWN_REPORT);
    await api.callRoute('setConversationAlerts', {
      conversationId,
      mutedUntil: report.mutedUntil,
      ...(canReportRestriction(conversationId) && {
        urgencyRestriction: {
          isRestricted: report.isUrgencyRestricted,
          sequence: conversations.getCursorSequence(conversationId),
        },
      }),
    });
    reports.set(conversationId, report);
  });

  function scheduleReport(conversationId: string): void {
    if (socket.isConnected() && findUnsentReport(conversationId)) {
      scheduler.runInBackground(() => sendReport(conversationId));
    }
  }

  chatList.onMuteChange(scheduleReport);
  conversationSettings.onSettingsChange(conversationId => {
    // The server may hold another admin's report, so equality with this device's last one proves nothing.
    if (conversations.isGroupAdmin(conversationId, userId)) {
      reports.set(conversationId, UNKNOWN_REPORT);
      scheduleReport(conversationId);
    }
  });
  socket.onFrame(['ready'], frame =>
    scheduler.forEachInTimeSlices(frame.conversations, ({ conversationId }) =>
      scheduleReport(conversationId),
    ),
  );
}
