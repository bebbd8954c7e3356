import { getLatestRevision } from '../../messaging/model/messageContent';
import type { ByUserId } from '../../messaging/model/types';
import {
  findTargetDropReason,
  isNewerAction,
} from '../../messaging/payloads/actionRules';
import { getSilentAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import {
  findLocalRevision,
  hashRevision,
} from '../../messaging/payloads/revisionHashes';
import type { MessagingServices } from '../../messaging/services/messagingServices';

declare module '../../messaging/model/types' {
  interface MessageEntry {
    /** Every sender's mark is stored, because a device can learn the question's author later. See `isMarkedHelpful`. */
    readonly helpfulMarks?: ByUserId<{
      isHelpful: boolean;
      revision: number;
      order: number;
    }>;
  }
  interface DroppedActions {
    helpfulMarks: 'mark_helpful';
  }
}

export const helpfulMarkDefinitions: DefinitionsOf<
  'mark_helpful',
  Pick<MessagingServices, 'crypto' | 'payloads' | 'timelines'>
> = {
  mark_helpful: {
    isOverwriting: true,
    isOrderIndependent: true,
    getUserAction: () => 'mark_helpful',
    getAlertHint: getSilentAlertHint,
    canApply: (message, { senderId }) =>
      message.content.kind !== 'deleted' && message.senderId !== senderId,

    completeDraft(services, conversationId, draft) {
      const target = services.timelines.findMessage(
        conversationId,
        draft.targetMessageId,
      );
      return {
        ...draft,
        textHash: target && hashRevision(services, target, draft.revision),
      };
    },

    localizeAction(services, target, action) {
      const revision = findLocalRevision(services, target, action);
      return revision === null
        ? { ...action, isHelpful: false }
        : { ...action, revision };
    },

    findDropReason: (target, { isHelpful }, { senderId }) =>
      isHelpful
        ? findTargetDropReason(target, message =>
            message.helpfulMarks?.[senderId]?.revision ===
            getLatestRevision(message)
              ? null
              : 'message_corrected',
          )
        : null,

    reduceMessage(message, { isHelpful, revision }, actor) {
      const { helpfulMarks } = message;
      const { senderId, order } = actor;
      return isNewerAction(actor, helpfulMarks?.[senderId])
        ? {
            ...message,
            helpfulMarks: {
              ...helpfulMarks,
              [senderId]: { isHelpful, revision, order },
            },
          }
        : message;
    },
  },
};
