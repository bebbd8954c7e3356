import type { MessageAction } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import type {
  AuthorizedOrigin,
  MessageEntry,
  PayloadOrigin,
} from '../model/types';
import type { MessageStores } from '../stores/messageStores';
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
  | 'threads'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/** Applies an action to its stored target. */
export function createMessageActionApplier(
  services: MessageActionApplierDependencies,
) {
  const { userId, payloads, threads, timelines, ownWatermarks } = services;
  const appliedActions = createEventChannel<AppliedMessageAction>();

  function applyCorrection(
    origin: PayloadOrigin,
    corrected: MessageEntry,
  ): void {
    const { senderId, sentAt, position } = origin;
    storeCorrection(
      services,
      { ...services.gaps.restateText(corrected, position), position },
      sentAt,
      senderId,
    );
    timelines.markApplied(origin, {
      caseId: corrected.caseId,
      index: timelines.getMessageIndex(corrected),
    });
  }

  /** A user who has deleted the original may still act on it, so its correction arrives as a new entry. */
  function applyToErasedText(
    origin: AuthorizedOrigin,
    tombstone: MessageEntry,
    action: MessageAction,
  ): void {
    const result = applyActionToErasedText(payloads, tombstone, action, origin);
    if (result && action.kind === 'delete') {
      timelines.replaceMessage({ ...tombstone, erasedText: undefined });
    } else if (result && action.kind === 'edit' && origin.senderId !== userId) {
      const corrected = { ...result, sentAt: origin.sentAt };
      timelines.addMessage({ ...corrected, isUnread: true });
      applyCorrection(origin, corrected);
    }
  }

  /** A correction of a thread's root also applies to its shared copies. The first announces it, unless the root has. */
  function correctRootCopies(
    origin: AuthorizedOrigin,
    action: MessageAction,
  ): void {
    const { conversationId, senderId } = origin;
    const thread = { conversationId, caseId: action.targetMessageId };
    if (threads.getAuthorId(thread) !== senderId) {
      return;
    }
    for (const messageId of threads.listRootMessageIds(thread)) {
      const copy = timelines.findMessage(conversationId, messageId);
      if (!copy || messageId === thread.caseId) {
        continue;
      }
      const root = { ...copy, messageId: thread.caseId, senderId };
      const result = payloads.applyMessageAction(root, action, origin);
      if (result === root) {
        continue;
      }
      const corrected = { ...result, messageId, senderId: copy.senderId };
      const announced = timelines.findAffectedMessage(origin);
      if (announced && payloads.getThreadId(announced.content)) {
        timelines.replaceMessage(
          services.gaps.restateText(corrected, origin.position),
        );
      } else {
        applyCorrection(origin, corrected);
      }
    }
  }

  return {
    /** Fires inside the transaction, also for an action that had no effect or has no target on this device. */
    onMessageAction: appliedActions.addListener,

    applyMessageAction(origin: AuthorizedOrigin, action: MessageAction): void {
      const { conversationId, position } = origin;
      const isCorrection = action.kind === 'edit';
      const target =
        timelines.findMessage(conversationId, action.targetMessageId) ??
        (isCorrection
          ? timelines.restoreTombstone(origin, action.targetMessageId)
          : undefined);
      if (target?.erasedText) {
        applyToErasedText(origin, target, action);
      }
      const changed =
        target &&
        payloads.applyMessageAction(
          target,
          payloads.localizeAction(target, action),
          origin,
        );
      // After a power failure the entry can have a correction whose notice and unread count were lost.
      const hasThisCorrection =
        !!position && !!target?.edit && isEqual(target.position, position);
      if (
        changed &&
        isCorrection &&
        (changed !== target || hasThisCorrection)
      ) {
        applyCorrection(origin, changed);
      } else if (changed && changed !== target) {
        timelines.replaceMessage(changed);
      }
      if (isCorrection && action.details) {
        correctRootCopies(origin, action);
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
