import type { ReactionEmoji } from '@wardline/protocol';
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
    /** A reaction applies to the revision that its sender saw. */
    readonly reactions?: ByUserId<{
      emoji: ReactionEmoji | null;
      revision: number;
      order: number;
    }>;
  }
  interface DroppedActions {
    reactions: 'reaction';
  }
}

export const reactionDefinitions: DefinitionsOf<
  'reaction',
  Pick<MessagingServices, 'crypto' | 'payloads' | 'timelines'>
> = {
  reaction: {
    isOverwriting: true,
    isOrderIndependent: true,
    getUserAction: () => 'reaction',
    getAlertHint: getSilentAlertHint,
    canApply: ({ content }) => content.kind !== 'deleted',

    completeDraft(services, conversationId, draft) {
      const target = services.timelines.findMessage(
        conversationId,
        draft.targetMessageId,
      );
      return target && draft.revision !== undefined
        ? { ...draft, textHash: hashRevision(services, target, draft.revision) }
        : draft;
    },

    /** A reaction to text that this device never had only withdraws the sender's earlier one. */
    localizeAction(services, target, action) {
      const revision = findLocalRevision(services, target, action);
      return revision === null
        ? { ...action, emoji: null }
        : { ...action, revision };
    },

    findDropReason: (target, { emoji }, { senderId }) =>
      findTargetDropReason(
        target,
        message =>
          message.reactions?.[senderId]?.revision === getLatestRevision(message)
            ? null
            : 'message_corrected',
        { isRemoval: emoji === null },
      ),

    reduceMessage(
      message,
      { emoji, revision = getLatestRevision(message) },
      actor,
    ) {
      const { reactions } = message;
      const { senderId, order } = actor;
      return isNewerAction(actor, reactions?.[senderId])
        ? {
            ...message,
            reactions: { ...reactions, [senderId]: { emoji, revision, order } },
          }
        : message;
    },
  },
};
