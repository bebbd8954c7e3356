import type { MessageAction, PayloadOf } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import type {
  AuthorizedOrigin,
  MessageEntry,
  PayloadOrigin,
} from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import { listRootExcerpts } from '../timeline/rootExcerpts';
import { applyActionToErasedText } from './erasedText';
import { storeCorrection } from './storeCorrection';

export interface AppliedMessageAction {
  readonly origin: AuthorizedOrigin;
  readonly action: MessageAction;
}

type MessageActionApplierDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'gaps'
  | 'ownWatermarks'
  | 'payloads'
  | 'store'
  | 'threads'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

const markOutOfDate = (message: MessageEntry): MessageEntry => ({
  ...message,
  isUnconfirmedCopy: true,
  restatedAt: undefined,
});

/** Applies an action to its stored target. */
export function createMessageActionApplier(
  services: MessageActionApplierDependencies,
) {
  const {
    userId,
    contacts,
    gaps,
    payloads,
    threads,
    timelines,
    ownWatermarks,
  } = services;
  const appliedActions = createEventChannel<AppliedMessageAction>();

  function announceCorrection(
    origin: PayloadOrigin,
    corrected: MessageEntry,
  ): void {
    const { senderId, sentAt, position } = origin;
    storeCorrection(
      services,
      corrected.edit?.editorId ? corrected : { ...corrected, position },
      sentAt,
      senderId,
    );
    timelines.markApplied(origin, {
      caseId: corrected.caseId,
      index: timelines.getMessageIndex(corrected),
    });
  }

  const applyCorrection = (origin: PayloadOrigin, corrected: MessageEntry) =>
    announceCorrection(origin, gaps.restateText(corrected, origin.position));

  /** After a power failure the entry can have a correction whose notice and unread count were lost. */
  const hasCorrection = (
    { edit, position }: MessageEntry,
    origin: PayloadOrigin,
  ) =>
    edit?.editorId
      ? edit.editorId === origin.senderId &&
        edit.memberEdits?.[edit.editorId]?.order === origin.order
      : !!edit && !!position && isEqual(position, origin.position);

  /** A user who has deleted the original may still act on it, so its correction arrives as a new entry. */
  function applyToErasedText(
    origin: AuthorizedOrigin,
    tombstone: MessageEntry,
    action: MessageAction,
    reduceMessage: (message: MessageEntry) => MessageEntry,
  ): void {
    const result = applyActionToErasedText(
      payloads,
      tombstone,
      action,
      reduceMessage,
    );
    if (result && action.kind === 'delete') {
      timelines.replaceMessage({ ...tombstone, erasedText: undefined });
    } else if (result && action.kind === 'edit' && origin.senderId !== userId) {
      const corrected = { ...result, sentAt: origin.sentAt };
      timelines.addMessage({ ...corrected, isUnread: true });
      applyCorrection(origin, corrected);
    }
  }

  function correctRoot(
    origin: AuthorizedOrigin,
    root: MessageEntry,
    action: PayloadOf<'edit'>,
  ): MessageEntry {
    const isOutOfDate = gaps.isEntryOutOfDate(root);
    const isRestatement = isOutOfDate && !action.mayBeOutOfDate;
    const corrected = payloads.correctThreadRoot(
      root,
      isRestatement ? { ...action, changedFields: undefined } : action,
      origin,
    );
    if (corrected === root || !isOutOfDate) {
      return corrected;
    }
    return isRestatement
      ? gaps.restateText(corrected, origin.position)
      : markOutOfDate(corrected);
  }

  /** Corrects a thread's root and its shared copies. The first of them announces the correction. */
  function correctRoots(
    origin: AuthorizedOrigin,
    action: PayloadOf<'edit'>,
  ): void {
    const { conversationId, senderId } = origin;
    const thread = { conversationId, caseId: action.targetMessageId };
    if (!threads.canCorrectRoot(thread, senderId, action.isByMember)) {
      return;
    }
    const isBlockedMember = action.isByMember && contacts.isBlocked(senderId);
    const roots = threads
      .listRootMessageIds(thread)
      .flatMap(
        messageId => timelines.findMessage(conversationId, messageId) ?? [],
      );
    const tombstone =
      timelines.findMessage(conversationId, thread.caseId) ??
      timelines.restoreTombstone(origin, thread.caseId);
    let isAnnounced = false;
    if (tombstone?.erasedText && !isBlockedMember) {
      applyToErasedText(origin, tombstone, action, message =>
        payloads.correctThreadRoot(message, action, origin),
      );
      isAnnounced = threads.listRootMessageIds(thread).length > roots.length;
    }
    for (const root of roots) {
      if (isBlockedMember) {
        timelines.replaceMessage(markOutOfDate(root));
        continue;
      }
      const corrected = correctRoot(origin, root, action);
      if (!isAnnounced && (corrected !== root || hasCorrection(root, origin))) {
        announceCorrection(origin, corrected);
        isAnnounced = true;
      } else if (corrected !== root) {
        timelines.replaceMessage(corrected);
      }
    }
  }

  /** A later member has only the title of a pinned root. Without the thread, it cannot authorise a member's correction. */
  function correctExcerpts(
    origin: AuthorizedOrigin,
    action: PayloadOf<'edit'>,
  ): void {
    const { conversationId, senderId } = origin;
    const { targetMessageId: caseId, changedFields, isByMember } = action;
    const thread = { conversationId, caseId };
    if (!action.details || changedFields?.includes('title') === false) {
      return;
    }
    for (const excerpt of listRootExcerpts(services, thread)) {
      const isAuthorized =
        excerpt.senderId === senderId ||
        (threads.canCorrectRoot(thread, senderId, isByMember) &&
          !contacts.isBlocked(senderId));
      const corrected = isAuthorized
        ? correctRoot(origin, excerpt, action)
        : markOutOfDate(excerpt);
      if (
        isAuthorized &&
        corrected !== excerpt &&
        !timelines.findAffectedMessage(origin)
      ) {
        announceCorrection(origin, corrected);
      } else {
        timelines.replaceMessage(corrected);
      }
    }
  }

  function applyToTarget(
    origin: AuthorizedOrigin,
    action: MessageAction,
  ): void {
    const isCorrection = action.kind === 'edit';
    const target =
      timelines.findMessage(origin.conversationId, action.targetMessageId) ??
      (isCorrection
        ? timelines.restoreTombstone(origin, action.targetMessageId)
        : undefined);
    if (!target) {
      return;
    }
    if (target.erasedText) {
      applyToErasedText(origin, target, action, message =>
        payloads.applyMessageAction(message, action, origin),
      );
    }
    const changed = payloads.applyMessageAction(
      target,
      payloads.localizeAction(target, action),
      origin,
    );
    if (isCorrection && (changed !== target || hasCorrection(target, origin))) {
      applyCorrection(origin, changed);
    } else if (changed !== target) {
      timelines.replaceMessage(changed);
    }
  }

  return {
    /** Fires inside the transaction, also for an action that had no effect or has no target on this device. */
    onMessageAction: appliedActions.addListener,

    applyMessageAction(origin: AuthorizedOrigin, action: MessageAction): void {
      const { conversationId, position } = origin;
      const isCorrection = action.kind === 'edit';
      if (isCorrection && (action.details || action.isByMember)) {
        correctRoots(origin, action);
        correctExcerpts(origin, action);
      } else {
        applyToTarget(origin, action);
      }
      // The sender's receipts follow a correction, so one that is never displayed here must not be acknowledged.
      if (isCorrection && position && !timelines.findAffectedMessage(origin)) {
        ownWatermarks.addMissedRange(conversationId, [
          position.sequence,
          position.sequence,
        ]);
      }
      appliedActions.emitEvent({ origin, action });
    },
  };
}
