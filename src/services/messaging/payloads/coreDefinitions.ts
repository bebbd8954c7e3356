import { MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import {
  createWriteTimeField,
  getLatestRevisionTimes,
  isUrgent,
} from '../model/messageContent';
import { findTargetDropReason, isNewerAction } from './actionRules';
import { getCancellingAlertHint, getEnvelopeAlertHint } from './alertHints';
import type { DefinitionsOf } from './payloadDefinition';

/** Corrections and deletions apply to content of any kind, and change its receipts, so they belong to the core. */
export const coreDefinitions: DefinitionsOf<'edit' | 'delete'> = {
  edit: {
    isOverwriting: true,
    isOrderIndependent: true,
    hasWriteTime: true,
    getUserAction: () => 'edit',
    getAlertHint: ({ targetMessageId, mentionedUserIds = [] }, target) => ({
      ...getEnvelopeAlertHint({
        isUrgent: target && isUrgent(target),
        mentionedUserIds: [
          ...new Set(mentionedUserIds.concat(target?.mentionedUserIds ?? [])),
        ].slice(0, MAX_GROUP_MEMBER_COUNT),
      }),
      cancelsMessageId: targetMessageId,
    }),
    canApply: (message, { senderId }, contentRules) =>
      message.senderId === senderId && contentRules.isCorrectable(message),
    findDropReason: target => findTargetDropReason(target, () => null),
    reduceMessage(message, action, actor, contentRules) {
      const { content, edit, urgency, mentionedUserIds = [] } = message;
      const correctedContent = contentRules.correctContent(content, action);
      if (!correctedContent || !isNewerAction(actor, edit)) {
        return message;
      }
      return {
        ...message,
        content: correctedContent,
        ...(message.forwardedFrom && {
          forwardedFrom: action.forwardedFrom ?? message.forwardedFrom,
        }),
        edit: {
          editedAt: actor.sentAt,
          ...createWriteTimeField(action, actor.sentAt),
          order: actor.order,
          earlierRevisions: [
            ...(edit?.earlierRevisions ?? []),
            {
              ...contentRules.getRevisionContent(content),
              ...getLatestRevisionTimes(message),
            },
          ],
        },
        ...(!!action.mentionedUserIds?.length && {
          mentionedUserIds: [
            ...new Set(action.mentionedUserIds.concat(mentionedUserIds)),
          ],
        }),
        // An acknowledgement applies to the text that was acknowledged.
        ...(urgency && { urgency: { ...urgency, acknowledgedAt: {} } }),
      };
    },
  },

  delete: {
    isOverwriting: false,
    isOrderIndependent: true,
    getUserAction: () => 'delete',
    getAlertHint: getCancellingAlertHint,
    canApply: (message, { senderId, isGroupAdmin }) =>
      (message.senderId === senderId || isGroupAdmin) &&
      message.content.kind !== 'deleted',
    // The local copy is a tombstone from the moment of queueing, so only the user's role shows the outcome.
    findDropReason: (target, _action, { senderId, isGroupAdmin }) =>
      !target || target.senderId === senderId || isGroupAdmin
        ? null
        : 'not_allowed',
    reduceMessage: (message, _action, { senderId }, contentRules) =>
      contentRules.createTombstone(
        message,
        senderId === message.senderId ? 'author' : 'admin',
      ),
  },
};
