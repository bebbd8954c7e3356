import type { CaseDetails, PayloadOf } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { storeCorrection } from '../../messaging/inbox/storeCorrection';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { EnvelopeRule } from '../../messaging/payloads/payloadDefinition';
import {
  adoptMessageCopy,
  type MessageCopyServices,
} from '../sharedState/messageCopies';
import type { CaseServices } from './caseServices';
import type { CaseRecord, CaseRef } from './caseStore';

type Restatement = NonNullable<PayloadOf<'case'>['restatement']>;
type RestatementServices = MessageCopyServices &
  Pick<CaseServices, 'cases' | 'conversations'>;

/** A difference is announced once, as a correction by the sender. */
function restateDetails(
  services: RestatementServices,
  { conversationId, senderId, sentAt, position }: PayloadOrigin,
  { caseId, authorId, cardMessageIds }: CaseRecord,
  details: CaseDetails,
): void {
  const { gaps, payloads, timelines } = services;
  for (const messageId of cardMessageIds) {
    const stored = timelines.findMessage(conversationId, messageId);
    if (stored?.content.kind !== 'case' || !gaps.isEntryOutOfDate(stored)) {
      continue;
    }
    const hasChanged = !isEqual(stored.content.details, details);
    // After a restore, the sender can be the one who lacks a correction.
    if (
      hasChanged &&
      senderId !== (stored.edit?.editorId ?? authorId) &&
      stored.edit?.earlierRevisions.some(revision =>
        isEqual(revision.details, details),
      )
    ) {
      continue;
    }
    const order = (stored.edit?.order ?? -1) + 1;
    const { content, edit, urgency } = hasChanged
      ? payloads.correctThreadRoot(
          stored,
          {
            kind: 'edit',
            targetMessageId: caseId,
            text: details.title,
            details,
          },
          { senderId, sentAt, order, isGroupAdmin: false },
        )
      : stored;
    const restated = gaps.restateEntry(
      { ...stored, content, edit, urgency },
      position,
    );
    if (hasChanged && messageId === cardMessageIds[0]) {
      storeCorrection(services, restated, sentAt, senderId);
    } else {
      timelines.replaceMessage(restated);
    }
  }
}

function restateEntries(
  { gaps, payloads, timelines }: RestatementServices,
  { position }: PayloadOrigin,
  { conversationId, caseId }: CaseRef,
  { entryStates }: Restatement,
): void {
  for (const state of entryStates) {
    const entry = timelines.findMessage(conversationId, state.messageId);
    const restatedEntry =
      entry?.caseId === caseId &&
      gaps.isEntryOutOfDate(entry) &&
      payloads.findStateSharing(entry.content)?.applyState(entry, state);
    if (restatedEntry) {
      timelines.replaceMessage(gaps.restateEntry(restatedEntry, position));
    }
  }
}

/** Returns the id of the conclusion, or null unless this device now has its current text. */
function restateConclusion(
  services: RestatementServices,
  origin: PayloadOrigin,
  { conversationId, caseId }: CaseRef,
  copy: NonNullable<Restatement['conclusion']>,
  syncedSequence: number,
): string | null {
  const { gaps, timelines } = services;
  const findConclusion = () =>
    timelines.findMessage(conversationId, copy.messageId);
  const stored = findConclusion();
  // An event that overtook the copy may have corrected or deleted a conclusion that this device did not have.
  if (
    stored
      ? stored.caseId !== caseId
      : origin.position?.sequence !== syncedSequence + 1
  ) {
    return null;
  }
  adoptMessageCopy(services, origin, copy, {
    caseId,
    content: { kind: 'conclusion', text: copy.text },
  });
  const conclusion = findConclusion();
  return conclusion && gaps.isEntryOutOfDate(conclusion)
    ? null
    : copy.messageId;
}

function restateStatus(
  services: RestatementServices,
  origin: PayloadOrigin,
  record: CaseRecord,
  isResolved: boolean,
  { syncedSequence, conclusion }: Restatement,
): void {
  const { cases, gaps } = services;
  const { ignoredReopeningPosition: reopening, lastChange } = record;
  const isOvertaken =
    !!reopening &&
    reopening.generation === origin.position?.generation &&
    reopening.sequence > syncedSequence;
  const hasJoinedAfterConclusion =
    record.isResolved && !lastChange && !record.conclusionMessageId;
  if (
    isOvertaken ||
    !(gaps.isStateOutOfDate(record) || hasJoinedAfterConclusion)
  ) {
    return;
  }
  const copy = isResolved ? conclusion : null;
  const conclusionMessageId =
    copy && restateConclusion(services, origin, record, copy, syncedSequence);
  cases.updateCase(cases.getCase(record) ?? record, {
    isResolved,
    conclusionMessageId,
    staleConclusionMessageId: null,
  });
  if (!copy || conclusionMessageId) {
    gaps.confirmState(record, origin.position);
  }
}

function restateCase(
  services: RestatementServices,
  origin: PayloadOrigin,
  record: CaseRecord,
  { details, sharedCase }: PayloadOf<'case'>,
  restatement: Restatement,
): void {
  if (
    record.cardMessageIds.length === 0 &&
    !(restatement.isStatusCurrent && restatement.areDetailsCurrent)
  ) {
    services.gaps.markStateUnknown(record);
  } else if (!services.contacts.isBlocked(origin.senderId)) {
    if (restatement.areDetailsCurrent) {
      restateDetails(services, origin, record, details);
    }
    if (restatement.isStatusCurrent) {
      const isResolved = !!sharedCase?.isResolved;
      restateStatus(services, origin, record, isResolved, restatement);
    }
    restateEntries(services, origin, record, restatement);
  }
}

/** Follows `caseEnvelopeRule`, which creates the case and removes a `sharedCase` that its sender may not claim. */
export const caseRestatementRule: EnvelopeRule<RestatementServices> = {
  admitContent(services, origin, payload) {
    const { cases, gaps, timelines } = services;
    const claim = payload.kind === 'case' ? payload.sharedCase : payload.thread;
    // The user's own case starts inside a gap if this device missed its commit.
    const caseId =
      claim?.caseId ??
      (!gaps.isAfterLastGap(origin.conversationId, origin.position) &&
        origin.messageId);
    const record = caseId && cases.getCase({ ...origin, caseId });
    if (!record) {
      return payload;
    }
    const isNewThread =
      record.cardMessageIds.length === 0 && timelines.getLength(record) === 0;
    if (isNewThread) {
      gaps.markThread(record);
    }
    if (payload.kind !== 'case') {
      return payload;
    }
    const { unmatchedActionSequence = 0 } =
      services.conversations.logStates.get(origin.conversationId);
    // Without a card, this device could not apply a correction or reopening that overtook the copy.
    const restatement =
      payload.restatement &&
      record.cardMessageIds.length === 0 &&
      unmatchedActionSequence > payload.restatement.syncedSequence
        ? {
            ...payload.restatement,
            areDetailsCurrent: false,
            isStatusCurrent: false,
          }
        : payload.restatement;
    if (restatement) {
      restateCase(services, origin, record, payload, restatement);
    }
    // Every `case` message of a case shows the details of the oldest.
    const caseMessage = cases.findCaseMessage(record);
    return {
      ...payload,
      isUnconfirmedCopy: caseMessage
        ? gaps.isEntryOutOfDate(caseMessage)
        : restatement?.areDetailsCurrent === false,
    };
  },
};

/** A conclusion or reopening after a gap states the case's whole status. */
export function startStatusConfirmation({
  cases,
  gaps,
}: Pick<CaseServices, 'cases' | 'gaps'>): void {
  cases.onStatusChange(({ origin, caseId, isStale, isInferred }) => {
    if (!isStale && !isInferred) {
      gaps.confirmState({ ...origin, caseId }, origin.position);
    }
  });
}
