import type { Contacts } from '../../account/contacts/contacts';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import {
  CONTENT_BY_ID,
  INDEX_BY_CONVERSATION,
} from '../../messaging/model/partitioning';
import { getTimelineId } from '../../messaging/model/refs';
import type {
  MessageContent,
  MessageEntry,
  PayloadOrigin,
} from '../../messaging/model/types';
import type { TimelineStore } from '../../messaging/timeline/timelineStore';
import { createReferralLinks, referralLinksTables } from './referralLinks';
import type { ChangeOrigin } from './statusChanges';

/** Also the `TimelineRef` of the case's thread. */
export interface CaseRef {
  readonly conversationId: string;
  readonly caseId: string;
}

export type CaseMessage = MessageEntry & {
  readonly content: Extract<MessageContent, { kind: 'case' }>;
};

/** The text of a case is in its `case` and conclusion messages, so deleting those leaves none here. */
export interface CaseRecord extends CaseRef {
  readonly authorId: string;
  /** The original `case` message and each shared copy, oldest first, without deleted ones. */
  readonly cardMessageIds: readonly string[];
  /** The title that replies carry. Set only while this device has never had a `case` message. */
  readonly claimedTitle: string | null;
  /** The one that tasks carry. It is erased with `claimedTitle`. */
  readonly claimedPatientReference?: string;
  /** The sender of `claimedTitle`, if blocked when it arrived. */
  readonly blockedClaimantId?: string;
  readonly isResolved: boolean;
  readonly conclusionMessageId: string | null;
  /** From then on, this device knows `isResolved` from the log. */
  readonly hasAppliedConclusion?: boolean;
  /** The last conclusion or reopening that was not stale. */
  readonly lastChange?: ChangeOrigin;
  /** Of the last reopening that found the case open, as it does while the conclusion is unsupported. */
  readonly ignoredReopeningPosition?: ChangeOrigin['position'];
  /** The latest conclusion after `lastChange` that was not applied. */
  readonly staleConclusionMessageId?: string | null;
  readonly replyCount: number;
  readonly lastActivityAt: number;
}

export const RECENT_CASE_COUNT = 100;

type CaseActivity = CaseRef & Pick<CaseRecord, 'lastActivityAt'>;

export const caseTables = {
  ...referralLinksTables,
  case: defineTable<CaseRecord>({
    name: 'case',
    version: 1,
    scope: 'history',
    partitioning: CONTENT_BY_ID,
  }),
  caseIds: defineTable<readonly string[]>({
    name: 'caseIds',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    isIncremental: true,
    defaultValue: [],
  }),
  caseConversationIds: defineTable<readonly string[]>({
    name: 'caseConversationIds',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
  recentCases: defineTable<readonly CaseActivity[]>({
    name: 'recentCases',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

interface CaseStoreDependencies extends Pick<SessionContext, 'store'> {
  readonly timelines: TimelineStore;
  readonly contacts: Contacts;
}

/** The record of each case, and the lists of cases. */
export function createCaseStore({
  store,
  timelines,
  contacts,
}: CaseStoreDependencies) {
  const records = store.openTable(caseTables.case);
  const caseIds = store.openTable(caseTables.caseIds);
  const caseConversationIds = store.openRecord(caseTables.caseConversationIds);
  const recentCases = store.openRecord(caseTables.recentCases);
  const closures = createEventChannel<CaseRef>();

  const getCase = (ref: CaseRef) => records.get(getTimelineId(ref));

  function isClaimantBlocked(ref: CaseRef): boolean {
    const claimantId = getCase(ref)?.blockedClaimantId;
    return !!claimantId && contacts.isBlocked(claimantId);
  }

  const getClaimedTitle = (ref: CaseRef) =>
    isClaimantBlocked(ref) ? null : (getCase(ref)?.claimedTitle ?? null);

  /** A case whose `case` message was deleted is not open. */
  function isCaseOpen(ref: CaseRef): boolean {
    const record = getCase(ref);
    return (
      !!record &&
      !record.isResolved &&
      (record.cardMessageIds.length > 0 || record.claimedTitle !== null)
    );
  }

  function saveCase(record: CaseRecord): void {
    const { conversationId, caseId, lastActivityAt } = record;
    if (lastActivityAt !== getCase(record)?.lastActivityAt) {
      const otherCases = recentCases
        .get()
        .filter(other => getTimelineId(other) !== getTimelineId(record));
      recentCases.set(
        [{ conversationId, caseId, lastActivityAt }, ...otherCases]
          .sort((left, right) => right.lastActivityAt - left.lastActivityAt)
          .slice(0, RECENT_CASE_COUNT),
      );
    }
    records.set(
      getTimelineId(record),
      record.claimedTitle
        ? record
        : { ...record, claimedPatientReference: undefined },
    );
  }

  function updateCase(
    record: CaseRecord,
    changes: Partial<CaseRecord>,
  ): CaseRecord {
    const wasOpen = isCaseOpen(record);
    const updatedRecord = { ...record, ...changes };
    saveCase(updatedRecord);
    if (wasOpen && !isCaseOpen(record)) {
      timelines.runAfterProjections(() => closures.emitEvent(record));
    }
    return updatedRecord;
  }

  function insertCase(
    { conversationId, sentAt }: PayloadOrigin,
    fields: Pick<CaseRecord, 'caseId' | 'authorId'> & Partial<CaseRecord>,
  ): void {
    const record = {
      conversationId,
      cardMessageIds: [],
      claimedTitle: null,
      isResolved: false,
      conclusionMessageId: null,
      replyCount: 0,
      lastActivityAt: sentAt,
      ...fields,
    };
    saveCase(record);
    caseIds.set(
      conversationId,
      setListMembership(caseIds.get(conversationId), record.caseId, true),
    );
    caseConversationIds.set(
      setListMembership(caseConversationIds.get(), conversationId, true),
    );
  }

  /** The oldest `case` message, so that sharing a case again cannot replace its author's text. */
  function findCaseMessage(ref: CaseRef): CaseMessage | undefined {
    const messageId = getCase(ref)?.cardMessageIds[0];
    return messageId
      ? (timelines.findMessage(ref.conversationId, messageId) as CaseMessage)
      : undefined;
  }

  return {
    ...createReferralLinks({ store }),
    getCase,
    findCaseMessage,
    isCaseOpen,
    isClaimantBlocked,
    getClaimedTitle,
    insertCase,
    updateCase,
    /** Null when the case was deleted. */
    getCaseTitle: (ref: CaseRef) =>
      findCaseMessage(ref)?.content.details.title ?? getClaimedTitle(ref),
    listCaseConversationIds: caseConversationIds.get,
    /** The `RECENT_CASE_COUNT` cases with the latest activity, across conversations. */
    listRecentCases: (): readonly CaseRef[] => recentCases.get(),
    /** Oldest first. */
    listCases: (conversationId: string): CaseRef[] =>
      caseIds.get(conversationId).map(caseId => ({ conversationId, caseId })),
    /** Fires inside the transaction that resolves or deletes an open case. */
    onCaseClosed: closures.addListener,
  };
}

export type CaseStore = ReturnType<typeof createCaseStore>;

/** The case whose thread `message` starts or is in. */
export function getOwningCaseId({
  caseId,
  content,
}: MessageEntry): string | null {
  return (
    caseId ??
    (content.kind === 'case' || content.kind === 'deleted'
      ? (content.caseId ?? null)
      : null)
  );
}
