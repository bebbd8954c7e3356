// A restatement repeats the log's state, and so changes nothing in the model. The exception is a value that a restore
// has lost: a member who states it again brings it back, and every device must then show it.
import type { ConversationState, Origin, Rules } from './conversationState';

function recordLostOwner(
  state: ConversationState,
  caseId: string,
  { senderId }: Origin,
): void {
  const record = state.findSubject('case', caseId);
  if (record) {
    (record.lostOwnerIds ??= []).push(senderId);
  }
}

export const lostActionRules: Rules = {
  edit(state, { targetMessageId, text }) {
    const record = state.findSubject('case', targetMessageId);
    const message = state.findMessage(targetMessageId);
    if (record) {
      (record.lostTitles ??= []).push(text);
    } else if (message) {
      message.lostText = text;
    }
  },

  accept_entry({ settings }, { entryId }) {
    (settings.lostEntryIds ??= []).push(entryId);
  },

  take_case: (state, { caseId }, origin) =>
    recordLostOwner(state, caseId, origin),

  close_handover(state, { targetMessageId, outcome, cases, isStale }, origin) {
    const handover = state.findMessage(targetMessageId);
    if (handover && !isStale) {
      handover.lostOutcome ??= outcome;
    }
    cases.forEach(({ id }) => recordLostOwner(state, id, origin));
  },
};

export const restatementRules: Rules = {
  case(state, { sharedCase, details, restatement }, { isVoid }) {
    const record = state.findSubject('case', sharedCase?.caseId);
    if (
      !isVoid &&
      restatement?.areDetailsCurrent &&
      record?.lostTitles?.includes(details.title)
    ) {
      record.title = details.title;
      for (const cardId of record.cardIds) {
        state.findMessage(cardId)!.text = details.title;
      }
    }
  },

  shared_state(state, { pinnedMessages }, { senderId, isManager }) {
    for (const { messageId, text } of isManager ? pinnedMessages : []) {
      const message = state.findMessage(messageId);
      if (message?.senderId === senderId && message.lostText === text) {
        message.text = text;
      }
    }
  },

  shared_tasks(state, { handovers, caseOwners }) {
    for (const { messageId, closure } of handovers) {
      const handover = state.findMessage(messageId);
      if (handover && handover.lostOutcome === closure?.outcome) {
        handover.outcome ??= closure?.outcome;
      }
    }
    for (const { caseId, ownerId } of caseOwners) {
      const record = state.findSubject('case', caseId);
      if (record?.lostOwnerIds?.includes(ownerId)) {
        record.ownerId = ownerId;
      }
    }
  },
};
