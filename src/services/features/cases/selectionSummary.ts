import type { TimelineEntry, TimelineRef } from '../../messaging/model/types';
import { type CaseName, getCaseName } from './caseName';
import {
  getSummaryOrigin,
  scanEntries,
  type SummaryBase,
  type SummaryDependencies,
} from './summaryBase';
import { summarizeEntry, type SummaryEntry } from './summaryEntries';

/** Selected messages of one timeline as plain data, for the patient record. */
export interface SelectionSummary extends SummaryBase {
  readonly scope: 'selection';
  /** Null in a main timeline. */
  readonly caseName: CaseName | null;
}

/** Follows the rules of `buildCaseSummary`. The order of `messageIds` has no effect. */
export function* buildSelectionSummary(
  services: SummaryDependencies,
  timeline: TimelineRef,
  messageIds: readonly string[],
): Generator<void, SelectionSummary, void> {
  const { timelines, timelineReader } = services;
  const { conversationId, caseId } = timeline;
  const origin = getSummaryOrigin(services, timeline);
  const selectedIds = new Set(messageIds);
  const entryCount = timelines.getLength(timeline);
  const unsentItems = timelineReader.listItems(timeline, entryCount);
  const indexes = messageIds
    .flatMap(
      messageId => timelines.findMessage(conversationId, messageId) ?? [],
    )
    .map(message => timelines.getMessageIndex(message));
  const endIndex = unsentItems.some(item => selectedIds.has(item.key))
    ? entryCount
    : Math.max(...indexes) + 1;

  const summarizeIfSelected = (entry: TimelineEntry) =>
    entry.type === 'message' && !selectedIds.has(entry.messageId)
      ? 'omitted'
      : summarizeEntry(services, entry);
  const unsentResults = unsentItems.map(item =>
    summarizeIfSelected(item.entry),
  );
  const storedResults: typeof unsentResults = [];
  const gaps = yield* scanEntries(
    services,
    timeline,
    [Math.min(...indexes), endIndex],
    entry => storedResults.push(summarizeIfSelected(entry)),
  );

  const entries: SummaryEntry[] = [];
  let omittedCount = 0;
  for (const result of storedResults.concat(unsentResults)) {
    if (result === 'omitted') {
      omittedCount += 1;
    } else if (result) {
      if (omittedCount > 0 && entries.length > 0) {
        entries.push({ type: 'omission', messageCount: omittedCount });
      }
      entries.push(result);
      omittedCount = 0;
    }
  }
  return {
    ...origin,
    ...gaps,
    scope: 'selection',
    caseName: caseId ? getCaseName(services, { conversationId, caseId }) : null,
    entries,
  };
}
