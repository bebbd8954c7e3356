import { DAY_MS, SECOND_MS } from '@wardline/protocol';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { isConversationActive } from '../../messaging/conversations/membership';
import type { TimelineEntry } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';

/** After this time without a confirmation, the device's own `expiryDays` applies. */
const CONFIRMATION_TIMEOUT_MS = 30 * DAY_MS;
/** Within this time only sequences order events, because a batch has one `sentAt` and servers' clocks differ. */
const MAX_SERVER_CLOCK_SKEW_MS = 5 * SECOND_MS;

interface Backfill {
  readonly startedAt: number;
  /** For each timeline, the index of the first entry that has yet to be checked. */
  readonly cursors: readonly { caseId: string | null; index: number }[];
}

export const expiryBackfillTables = {
  /** By conversation, from the first message that was stored without `expiryDays` while that setting was unknown. */
  expiryBackfill: defineTable<Backfill>({
    name: 'expiryBackfill',
    version: 1,
    scope: 'device',
  }),
};

export type BackfillServices = Pick<
  MessagingServices,
  | 'conversationSettings'
  | 'conversations'
  | 'gaps'
  | 'logSync'
  | 'scheduler'
  | 'serverClock'
  | 'store'
  | 'timelines'
>;

/** Gives messages the `expiryDays` of their time, which devices with confirmed settings applied on receipt. */
export function startExpiryBackfill(services: BackfillServices): Projection {
  const { store, scheduler, serverClock, gaps, logSync, timelines } = services;
  const { conversations, conversationSettings } = services;
  const backfills = store.openTable(expiryBackfillTables.expiryBackfill);

  function isDue(conversationId: string, { startedAt }: Backfill): boolean {
    const expectsConfirmation =
      isConversationActive(conversations, conversationId) &&
      serverClock.getLowerBoundMs() < startedAt + CONFIRMATION_TIMEOUT_MS;
    return (
      !gaps.areSettingsOutOfDate(conversationId) ||
      (!expectsConfirmation &&
        !!conversationSettings.getSettings(conversationId).expiryDays)
    );
  }

  const hasHadExpiry = (conversationId: string) =>
    [
      conversationSettings.getSettings(conversationId),
      ...conversationSettings.getEarlierExpiries(conversationId),
    ].some(({ expiryDays }) => expiryDays);

  function backfillEntry(entry: TimelineEntry | undefined): void {
    if (
      entry?.type !== 'message' ||
      !entry.position ||
      entry.expiryDays ||
      entry.content.kind === 'deleted'
    ) {
      return;
    }
    const { conversationId, sentAt } = entry;
    // `entry.position` is that of the latest correction.
    const { generation, sequence = 0 } =
      timelines.getAppliedMessage(entry) ?? {};
    // A restore reuses the sequence of a lost message. An own message whose commit was missed has its queueing time.
    const isLost = generation !== conversations.getGeneration(conversationId);
    const { expiryDays } =
      conversationSettings
        .getEarlierExpiries(conversationId)
        .find(({ endedAt, endSequence }) =>
          sequence < endSequence
            ? sentAt < endedAt + MAX_SERVER_CLOCK_SKEW_MS
            : isLost && sentAt <= endedAt - MAX_SERVER_CLOCK_SKEW_MS,
        ) ?? conversationSettings.getSettings(conversationId);
    if (expiryDays) {
      timelines.replaceMessage({ ...entry, expiryDays });
    }
  }

  /** Runs for one time slice. */
  function advanceBackfill(conversationId: string, backfill: Backfill): void {
    const hasTimeLeft = scheduler.startTimeSlice();
    const cursors = hasHadExpiry(conversationId) ? [...backfill.cursors] : [];
    for (let cursor = cursors.pop(); cursor; cursor = cursors.pop()) {
      const { caseId, index } = cursor;
      const timeline = { conversationId, caseId };
      backfillEntry(timelines.getEntryUncached(timeline, index));
      if (index + 1 < timelines.getLength(timeline)) {
        cursors.push({ caseId, index: index + 1 });
      }
      if (cursors.length > 0 && !hasTimeLeft()) {
        return backfills.set(conversationId, { ...backfill, cursors });
      }
    }
    backfills.remove(conversationId);
  }

  async function runBackfill(conversationId: string): Promise<void> {
    const backfill = backfills.get(conversationId);
    if (backfill && isDue(conversationId, backfill)) {
      store.runTransaction(() => advanceBackfill(conversationId, backfill));
      await scheduler.yieldToEventLoop();
      await runBackfill(conversationId);
    }
  }

  logSync.onConversationSynced(runBackfill);

  return {
    applyNewEntry(entry, index) {
      const { conversationId, caseId } = entry;
      if (entry.type !== 'message' || !entry.position || entry.expiryDays) {
        return;
      }
      const isSettingUnknown =
        gaps.areSettingsOutOfDate(conversationId) ||
        entry.position.sequence <=
          conversations.getCursorSequence(conversationId);
      if (!isSettingUnknown || index < timelines.getLength(entry) - 1) {
        return;
      }
      const { startedAt = serverClock.getLowerBoundMs(), cursors = [] } =
        backfills.get(conversationId) ?? {};
      if (cursors.every(cursor => cursor.caseId !== caseId)) {
        backfills.set(conversationId, {
          startedAt,
          cursors: [...cursors, { caseId, index }],
        });
      }
    },
  };
}
