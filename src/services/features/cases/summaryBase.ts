import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import type { Gap } from '../../messaging/gaps/gapStore';
import type { SyncStatus } from '../../messaging/log/syncStatus';
import type {
  MessageEntry,
  TimelineEntry,
  TimelineRef,
} from '../../messaging/model/types';
import type { CaseServices } from './caseServices';
import type { SummaryEntry, SummaryPerson } from './summaryEntries';

/** What the summaries of a case and of selected messages have in common. */
export interface SummaryBase {
  readonly conversationTitle: string;
  /** Null for `NOTES_CONVERSATION_ID`, which has no log. */
  readonly syncStatus: SyncStatus | null;
  /** In log order, followed by the unsent messages. */
  readonly entries: readonly SummaryEntry[];
  /** Messages that have expired, were deleted from this device or are from a blocked user. */
  readonly hiddenMessageCount: number;
  /** The gaps that follow the first entry. */
  readonly gaps: readonly Gap[];
  /** Also covers placeholders, and the gaps of release 1.0.0, which has not recorded them. */
  readonly hasLogGap: boolean;
  readonly createdBy: SummaryPerson;
  readonly createdAt: number;
}

export type SummaryDependencies = Pick<
  CaseServices,
  | 'cases'
  | 'contacts'
  | 'conversations'
  | 'forwarder'
  | 'gaps'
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

/** A message that was never decrypted, or was sent while this user was not a member, may have been a reply. */
export function hasLogGapAfter(
  { ownWatermarks, conversations, userId }: SummaryDependencies,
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

/** A thread's latest event can be newer than the server's last confirmation. */
function getTimelineSyncStatus(
  { cases, getSyncStatus }: SummaryDependencies,
  { conversationId, caseId }: TimelineRef,
): SyncStatus {
  const { state, syncedAt } = getSyncStatus(conversationId);
  const record = caseId ? cases.getCase({ conversationId, caseId }) : null;
  return { state, syncedAt: Math.max(syncedAt, record?.lastActivityAt ?? 0) };
}

export function getSummaryOrigin(
  services: SummaryDependencies,
  timeline: TimelineRef,
) {
  const { names, profiles, serverClock, userId } = services;
  const { conversationId } = timeline;
  return {
    conversationTitle: names.getConversationTitle(conversationId),
    syncStatus:
      conversationId === NOTES_CONVERSATION_ID
        ? null
        : getTimelineSyncStatus(services, timeline),
    createdBy: {
      name: names.getPersonName(userId),
      profession: profiles.getProfile(userId)?.profession,
    },
    createdAt: Math.max(
      serverClock.getEstimateMs(),
      serverClock.getLowerBoundMs(),
    ),
  } satisfies Partial<SummaryBase>;
}

/** Passes each visible entry before `endIndex` to `visitEntry`, yields after each index, and returns what is missing. */
export function* scanEntries(
  services: SummaryDependencies,
  timeline: TimelineRef,
  [firstIndex, endIndex]: readonly [number, number],
  visitEntry: (entry: TimelineEntry) => void,
): Generator<
  void,
  Pick<SummaryBase, 'gaps' | 'hiddenMessageCount' | 'hasLogGap'>,
  void
> {
  let firstMessage: MessageEntry | undefined;
  let firstEntryAt: number | undefined;
  let hiddenMessageCount = 0;
  let hasLostEntries = false;
  for (let index = firstIndex; index < endIndex; index++) {
    const entry = services.timelines.getEntryUncached(timeline, index);
    const isVisible = entry && services.timelineReader.isEntryVisible(entry);
    firstEntryAt ??= entry?.sentAt;
    if (isVisible) {
      visitEntry(entry);
    }
    if (entry?.type === 'message') {
      firstMessage ??= entry;
      hiddenMessageCount += isVisible ? 0 : 1;
    } else if (entry?.notice.kind === 'entries_lost') {
      hasLostEntries = true;
    }
    yield;
  }
  const gaps = services.gaps
    .listGaps(timeline.conversationId)
    .filter(
      (gap, index, { length }) =>
        services.gaps.getNoticeIndex(timeline) >= firstIndex &&
        (gap.endedAt >= (firstEntryAt ?? 0) || index === length - 1),
    );
  return {
    gaps,
    hiddenMessageCount,
    hasLogGap:
      gaps.length > 0 ||
      hasLostEntries ||
      (!!firstMessage && hasLogGapAfter(services, firstMessage)),
  };
}
