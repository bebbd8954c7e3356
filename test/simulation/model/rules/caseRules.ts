import type { PayloadOf } from '@wardline/protocol';
import type {
  ConversationState,
  Origin,
  Rules,
  Subject,
} from './conversationState';
import { deleteMessage } from './messageRules';

function getCase(
  state: ConversationState,
  { caseId, authorId }: { caseId: string; authorId: string },
): Subject {
  return (
    state.findSubject('case', caseId) ??
    state.addSubject('case', caseId, {
      authorId,
      ownerId: authorId,
      status: 'open',
      cardIds: [],
    })
  );
}

const canManageCase = ({ authorId }: Subject, { senderId, isAdmin }: Origin) =>
  isAdmin || authorId === senderId;

function setConclusion(record: Subject, conclusion: Subject | null): void {
  if (record.status !== 'deleted') {
    record.status = conclusion ? 'resolved' : 'open';
  }
  record.conclusion = conclusion;
  record.conclusionText = conclusion?.text;
}

function changeStatus(
  state: ConversationState,
  record: Subject,
  { isStale }: PayloadOf<'conclusion' | 'reopen_case'>,
  origin: Origin,
  conclusion: Subject | null,
): void {
  const { lastChange } = record;
  const isOvertaken =
    lastChange &&
    lastChange.senderId !== origin.senderId &&
    lastChange.position > origin.syncedPosition;
  if (
    !origin.isLost &&
    !isStale &&
    !isOvertaken &&
    (state.kind !== 'community' || canManageCase(record, origin))
  ) {
    setConclusion(record, conclusion);
    record.lastChange = origin;
  }
}

export const caseRules: Rules = {
  case(state, { sharedCase, details }, origin) {
    const { messageId, senderId } = origin;
    const isCopy = sharedCase && canManageCase(sharedCase, origin);
    const record = getCase(
      state,
      isCopy ? sharedCase : { caseId: messageId, authorId: senderId },
    );
    // A copy that crosses the deletion of its case posts the case again.
    if (record.cardIds.length === 0) {
      record.title = details.title;
      record.status = record.conclusion ? 'resolved' : 'open';
    }
    record.cardIds.push(messageId);
    state.findMessage(messageId)!.caseRecord = record;
  },

  conclusion(state, payload, origin) {
    const conclusion = state.findMessage(origin.messageId)!;
    conclusion.caseRecord = getCase(state, payload.thread!);
    changeStatus(state, conclusion.caseRecord, payload, origin, conclusion);
  },

  reopen_case(state, payload, origin) {
    const record = state.findSubject('case', payload.caseId);
    if (record) {
      changeStatus(state, record, payload, origin, null);
    }
  },

  edit(state, { targetMessageId, text }, origin) {
    const message = state.findMessage(targetMessageId);
    const record = message?.caseRecord;
    if (
      !record ||
      message.senderId !== origin.senderId ||
      !state.claimValue(message, 'case', origin)
    ) {
      return;
    }
    if (record.conclusion === message) {
      record.conclusionText = text;
    } else if (record.cardIds.includes(targetMessageId)) {
      record.title = text;
      record.lostTitles = [];
      for (const cardId of record.cardIds) {
        Object.assign(state.findMessage(cardId)!, {
          text,
          reactions: {},
          helpfulMarks: {},
        });
      }
    }
  },

  delete(state, { targetMessageId }, origin) {
    const message = state.findMessage(targetMessageId);
    // A repetition of an original's deletion also deletes the copies that have posted the case again.
    const original = state.findSubject('case', targetMessageId);
    const record = original ?? message?.caseRecord;
    if (
      !record ||
      !canManageCase(original ?? { authorId: message!.senderId }, origin)
    ) {
      return;
    }
    if (message && record.conclusion === message) {
      setConclusion(record, null);
      record.lastChange = origin;
    } else if (original || record.cardIds.includes(targetMessageId)) {
      (original ? record.cardIds : [targetMessageId]).forEach(
        (cardId: string) => deleteMessage(state, cardId),
      );
      record.cardIds = record.cardIds.filter(state.findMessage);
      record.status = record.cardIds.length > 0 ? record.status : 'deleted';
    }
  },
};
