import type { CaseDetails } from '@wardline/protocol';
import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import type { SyncStatus } from '../../messaging/log/syncStatus';
import type { MessageEntry } from '../../messaging/model/types';
import type { CaseServices } from './caseServices';
import type { CaseRef } from './caseStore';
import { type CaseStatus, type CaseView, getCaseView } from './caseView';
import {
  summarizeEntry,
  summarizeMessage,
  type SummaryEntry,
  type SummaryMessage,
  type SummaryPerson,
} from './summaryEntries';

/** A case and its whole thread as plain data, for the patient record. */
export interface CaseSummary {
  readonly caseId: string;
  /** Null when the case was deleted. */
  readonly title: string | null;
  readonly conversationTitle: string;
  readonly authorName: string;
  readonly status: CaseStatus;
  /** Null for `NOTES_CONVERSATION_ID`, which has no log. */
  readonly syncStatus: SyncStatus | null;
  /** Null when this device has no `case` message. */
  readonly caseMessage: {
    readonly details: CaseDetails;
    readonly photoCount: number;
  } | null;
  /** The `case` message and each shared copy of it, oldest first. Each has its own urgency and reactions. */
  readonly caseMessages: readonly SummaryMessage[];
  /** In log order, followed by the unsent replies. */
  readonly entries: readonly SummaryEntry[];
  /** Replies that have expired, were deleted from this device or are from a blocked user. */
  readonly hiddenMessageCount: number;
  readonly hasLogGap: boolean;
  readonly createdBy: SummaryPerson;
  readonly createdAt: number;
}

type CaseSummaryDependencies = Pick<
  CaseServices,
  | 'cases'
  | 'contacts'
  | 'conversations'
  | 'getSyncStatus'
  | 'names'
  | 'outbox'
  | 'ownWatermarks'
  | 'payloads'
  | 'profiles'
  | 'serverClock'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
>;

function getLoggedStatus(
  { cases }: CaseSummaryDependencies,
  view: CaseView,
): CaseStatus {
  if (view.status === 'unsent' || view.status === 'deleted') {
    return view.status;
  }
  if (cases.getCase(view)?.isResolved) {
    return 'resolved';
  }
  return view.caseMessage ? 'open' : 'earlier';
}

/** A message that was never decrypted, or was sent while this user was not a member, may have been a reply. */
function hasLogGapAfter(
  { ownWatermarks, conversations, userId }: CaseSummaryDependencies,
  { conversationId, position }: MessageEntry,
): boolean {
  const generation = conversations.getGeneration(conversationId);
  const sequence = position?.generation === generation ? position.sequence : 0;
  const ownEpochRanges =
    conversations.memberEpochs.get(conversationId)[userId] ?? [];
  return (
    ownEpochRanges.some(([first]) => first > (position?.epoch ?? Infinity)) ||
    ownWatermarks
      .getWatermarks(conversationId)
      .delivered.excludedRanges.some(([, last]) => last > sequence)
  );
}

/** The thread's latest event can be newer than the server's last confirmation. */
function getCaseSyncStatus(
  { cases, getSyncStatus }: CaseSummaryDependencies,
  ref: CaseRef,
): SyncStatus {
  const { state, syncedAt } = getSyncStatus(ref.conversationId);
  return {
    state,
    syncedAt: Math.max(syncedAt, cases.getCase(ref)?.lastActivityAt ?? 0),
  };
}

/** Unlike the screens, it applies no queued action, because colleagues do not have those. */
export function buildCaseSummary(
  services: CaseSummaryDependencies,
  ref: CaseRef,
): CaseSummary {
  const { cases, timelines, timelineReader, serverClock } = services;
  const { names, profiles, userId } = services;
  const { conversationId, caseId } = ref;
  const view = getCaseView(services, ref);
  const { caseMessage } = view;
  const storedCaseMessages = (cases.getCase(ref)?.cardMessageIds ?? [])
    .flatMap(
      messageId => timelines.findMessage(conversationId, messageId) ?? [],
    )
    .filter(timelineReader.isEntryVisible);
  const entryCount = timelines.getLength(ref);
  const storedEntries = Array.from(
    { length: entryCount },
    (_value, index) => timelines.getEntryUncached(ref, index) ?? [],
  ).flat();
  const storedMessages = storedEntries.filter(
    entry => entry.type === 'message',
  );
  const unsentEntries = timelineReader
    .listItems(ref, entryCount)
    .map(item => item.entry);
  const firstMessage = caseMessage ?? storedMessages[0];
  return {
    caseId,
    title: view.title,
    conversationTitle: names.getConversationTitle(conversationId),
    authorName: names.getPersonName(view.authorId),
    status: getLoggedStatus(services, view),
    syncStatus:
      conversationId === NOTES_CONVERSATION_ID
        ? null
        : getCaseSyncStatus(services, ref),
    caseMessage: caseMessage && {
      details: caseMessage.content.details,
      photoCount: caseMessage.content.photos.length,
    },
    caseMessages: (caseMessage && view.status === 'unsent'
      ? [caseMessage]
      : storedCaseMessages
    ).map(message => summarizeMessage(services, message)),
    entries: [
      ...storedEntries.filter(timelineReader.isEntryVisible),
      ...unsentEntries,
    ].flatMap(entry => summarizeEntry(services, entry) ?? []),
    hiddenMessageCount: storedMessages.filter(
      message => !timelineReader.isEntryVisible(message),
    ).length,
    hasLogGap: !!firstMessage && hasLogGapAfter(services, firstMessage),
    createdBy: {
      name: names.getPersonName(userId),
      profession: profiles.getProfile(userId)?.profession,
    },
    createdAt: Math.max(
      serverClock.getEstimateMs(),
      serverClock.getLowerBoundMs(),
    ),
  };
}
