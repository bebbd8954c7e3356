import type { CaseDetails } from '@wardline/protocol';
import type { CaseRef } from './caseStore';
import { type CaseStatus, type CaseView, getCaseView } from './caseView';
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
  /** Null when this device has no `case` message. */
  readonly details: CaseDetails | null;
  /** The `case` message and each shared copy of it, oldest first. Each has its own urgency and reactions. */
  readonly caseMessages: readonly SummaryMessage[];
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
  const overview = {
    ...getSummaryOrigin(services, ref),
    caseId,
    title: view.title,
    authorName: names.getPersonName(view.authorId),
    status: getLoggedStatus(services, view),
    details: caseMessage?.content.details ?? null,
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
  const gaps = yield* scanEntries(services, ref, [0, entryCount], entry => {
    const summaryEntry = summarizeEntry(services, entry);
    if (summaryEntry) {
      entries.push(summaryEntry);
    }
  });
  return {
    ...overview,
    scope: 'case',
    entries: entries.concat(unsentEntries),
    hiddenMessageCount: gaps.hiddenMessageCount,
    hasLogGap:
      gaps.hasLogGap ||
      (!!caseMessage && hasLogGapAfter(services, caseMessage)),
  };
}
