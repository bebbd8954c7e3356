import type { CaseDetails } from '@wardline/protocol';
import type { CaseRef } from './caseStore';
import { type CaseStatus, type CaseView, getCaseView } from './caseView';
import { getLinkedCases } from './referrals';
import {
  getSummaryOrigin,
  hasLogGapAfter,
  scanEntries,
  type SummaryBase,
  type SummaryDependencies,
} from './summaryBase';
import {
  summarizeEntry,
  summarizeMessage,
  type SummaryEntry,
  type SummaryMessage,
} from './summaryEntries';

/** A case and its whole thread as plain data, for the patient record. */
export interface CaseSummary extends SummaryBase {
  readonly scope: 'case';
  readonly caseId: string;
  /** Null when the case was deleted. */
  readonly title: string | null;
  readonly authorName: string;
  readonly status: CaseStatus;
  readonly isStatusOutOfDate: boolean;
  /** Null when this device has no `case` message. */
  readonly details: CaseDetails | null;
  /** The `case` message and each shared copy of it, oldest first. Each has its own urgency and reactions. */
  readonly caseMessages: readonly SummaryMessage[];
  /** For a second opinion, on the asker's device. */
  readonly originalCase?: {
    readonly conversationTitle: string;
    readonly patientReference: string;
  };
  /** The conversations in which this user has asked for a second opinion. */
  readonly referralConversationTitles: readonly string[];
}

function getLoggedStatus(
  { cases }: SummaryDependencies,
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

/**
 * Unlike the screens, it applies no queued action, because colleagues do not have those. Yields after each entry. The
 * status and the thread's length are read first, so no entry is older than the summary's `syncStatus` claims.
 */
export function* buildCaseSummary(
  services: SummaryDependencies,
  ref: CaseRef,
): Generator<void, CaseSummary, void> {
  const { cases, timelines, timelineReader, names } = services;
  const { conversationId, caseId } = ref;
  const view = getCaseView(services, ref);
  const { caseMessage } = view;
  const storedCaseMessages = (cases.getCase(ref)?.cardMessageIds ?? [])
    .flatMap(
      messageId => timelines.findMessage(conversationId, messageId) ?? [],
    )
    .filter(timelineReader.isEntryVisible);
  const details =
    caseMessage && (cases.findCaseMessage(ref) ?? caseMessage).content.details;
  const { original, referrals } = getLinkedCases(services, ref);
  const overview = {
    ...getSummaryOrigin(services, ref),
    caseId,
    title: details?.title ?? view.title,
    authorName: names.getPersonName(view.authorId),
    status: getLoggedStatus(services, view),
    isStatusOutOfDate: services.gaps.isStateOutOfDate(ref),
    details,
    originalCase: original && {
      conversationTitle: names.getConversationTitle(original.conversationId),
      patientReference: original.patientReference,
    },
    referralConversationTitles: referrals.map(referral =>
      names.getConversationTitle(referral.conversationId),
    ),
    caseMessages: (caseMessage && view.status === 'unsent'
      ? [caseMessage]
      : storedCaseMessages
    ).map(message => summarizeMessage(services, message)),
  };
  const entryCount = timelines.getLength(ref);
  const unsentEntries = timelineReader
    .listItems(ref, entryCount)
    .flatMap(item => summarizeEntry(services, item.entry) ?? []);
  const entries: SummaryEntry[] = [];
  const omissions = yield* scanEntries(
    services,
    ref,
    [0, entryCount],
    entry => {
      const summaryEntry = summarizeEntry(services, entry);
      if (summaryEntry) {
        entries.push(summaryEntry);
      }
    },
  );
  return {
    ...overview,
    scope: 'case',
    entries: entries.concat(unsentEntries),
    ...omissions,
    hasLogGap:
      omissions.hasLogGap ||
      (!!caseMessage && hasLogGapAfter(services, caseMessage)),
  };
}
