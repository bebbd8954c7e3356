import { getSilentAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    recordExport: {
      readonly kind: 'record_exported';
      readonly actorId: string;
      readonly messageCount: number | null;
      readonly hasPhotos: boolean;
    };
  }
  interface DroppedActions {
    recordExport: 'announce_export';
  }
}

export const recordExportDefinitions: DefinitionsOf<
  'announce_export',
  Pick<MessagingServices, 'threads' | 'timelines'>
> = {
  announce_export: {
    isOverwriting: false,
    isOrderIndependent: false,
    isManagerOnly: false,
    getUserAction: () => 'announce_export',
    getAlertHint: getSilentAlertHint,
    getSubjectMessageId: action => action.caseId,
    findDropReason: () => null,

    applyAction(
      { threads, timelines },
      { conversationId, senderId, sentAt },
      { caseId, messageCount, hasPhotos },
    ) {
      const isSubjectKnown = caseId
        ? threads.hasThread({ conversationId, caseId })
        : messageCount !== null;
      if (isSubjectKnown) {
        timelines.appendNotice({ conversationId, caseId }, sentAt, {
          kind: 'record_exported',
          actorId: senderId,
          messageCount,
          hasPhotos,
        });
      }
    },
  },
};
