import { MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import {
  createWriteTimeField,
  getLatestRevisionTimes,
  isUrgent,
} from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { ThreadDirectory } from '../timeline/threadDirectory';
import { findTargetDropReason, isNewerAction } from './actionRules';
import { getCancellingAlertHint, getEnvelopeAlertHint } from './alertHints';
import { mergeDetails } from './mergeDetails';
import type { DefinitionsOf } from './payloadDefinition';

interface CoreServices {
  readonly gaps: { isEntryOutOfDate(message: MessageEntry): boolean };
  readonly threads: ThreadDirectory;
}

/** Corrections and deletions apply to content of any kind, and change its receipts, so they belong to the core. */
export const coreDefinitions: DefinitionsOf<'edit' | 'delete', CoreServices> = {
  edit: {
    isOverwriting: true,
    isOrderIndependent: true,
    hasWriteTime: true,
    createRepetition(action, target) {
      const { writtenAt, sentAt } = getLatestRevisionTimes(target);
      return { writtenAt: writtenAt ?? sentAt, ...action };
    },
    getUserAction: () => 'edit',
    // Urgency is the author's request, so another member's correction neither repeats nor cancels it.
    getAlertHint: (
      { targetMessageId, mentionedUserIds = [], isByMember },
      target,
    ) => ({
      ...getEnvelopeAlertHint({
        isUrgent: target && isUrgent(target) && !isByMember,
        mentionedUserIds: [
          ...new Set(mentionedUserIds.concat(target?.mentionedUserIds ?? [])),
        ].slice(0, MAX_GROUP_MEMBER_COUNT),
      }),
      ...(!isByMember && { cancelsMessageId: targetMessageId }),
    }),
    /** Updates the unchanged fields, which a receiver without a current root applies too. */
    completeDraft({ gaps, threads }, conversationId, draft) {
      const { changedFields, targetMessageId: caseId } = draft;
      const root =
        changedFields && threads.findRoot({ conversationId, caseId });
      if (!root || !draft.details) {
        return draft;
      }
      const details = mergeDetails(
        root.content.details,
        draft.details,
        changedFields,
      );
      const mayBeOutOfDate = gaps.isEntryOutOfDate(root);
      return { ...draft, details, text: details.title, mayBeOutOfDate };
    },
    canApply: (message, { senderId }, contentRules) =>
      message.senderId === senderId && contentRules.isCorrectable(message),
    // A later member can have only a shared copy of the target.
    findDropReason: (target, { isByMember }) =>
      isByMember && !target ? null : findTargetDropReason(target, () => null),
    reduceMessage(message, action, actor, contentRules) {
      const { content, edit, urgency, mentionedUserIds = [] } = message;
      const correctedContent = contentRules.correctContent(content, action);
      const editorId = action.isByMember && actor.senderId;
      const previous = editorId ? edit?.memberEdits?.[editorId] : edit;
      if (!correctedContent || !isNewerAction(actor, previous)) {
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
          ...(edit?.memberEdits && { memberEdits: edit.memberEdits }),
          ...(editorId && {
            editorId,
            order: edit?.order ?? -1,
            memberEdits: {
              ...edit?.memberEdits,
              [editorId]: { order: actor.order },
            },
          }),
          earlierRevisions: [
            ...(edit?.earlierRevisions ?? []),
            {
              ...contentRules.getRevisionContent(content),
              ...getLatestRevisionTimes(message),
              ...(edit?.editorId && { editorId: edit.editorId }),
            },
          ],
        },
        ...(!!action.mentionedUserIds?.length && {
          mentionedUserIds: [
            ...new Set(action.mentionedUserIds.concat(mentionedUserIds)),
          ],
        }),
        // An acknowledgement applies to the text that was acknowledged.
        ...(urgency &&
          !editorId && { urgency: { ...urgency, acknowledgedAt: {} } }),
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
