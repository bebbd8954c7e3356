import {
  type ClientFrameOf,
  type Cursor,
  hashControlEvent,
  type MemberWatermark,
  removeRange,
  type SequenceRange,
  type ServerFrameOf,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import {
  getEventForUser,
  loadEvents,
  loadHeads,
  type MembershipHead,
} from '../conversations/logQueries';
import {
  createNotMemberError,
  type Device,
} from '../conversations/memberships';
import {
  clampWatermark,
  getPublicWatermark,
} from '../conversations/watermarks';
import type { ReceiptKind } from '../database/conversationTables';
import type { Database } from '../database/types';
import {
  applyDeferredSuspensions,
  endDeferralForDevice,
} from '../restore/deferredSuspensions';
import { claimAdmission } from '../restore/pendingAdmissions';

/** Approximate JSON sizes of an event's other fields, with a sealed key for a control event. */
const MESSAGE_OVERHEAD_BYTES = 350;
const CONTROL_OVERHEAD_BYTES = 2000;

function intersectRanges(
  ranges: readonly SequenceRange[],
  [first, last]: SequenceRange,
): readonly SequenceRange[] {
  return removeRange(removeRange(ranges, [0, first - 1]), [last + 1, Infinity]);
}

/** Sequences are gapless, so one within the log that has no event was deleted by retention. */
async function isCursorRecognised(
  { crypto, database }: Pick<ServerContext, 'crypto' | 'database'>,
  { conversationId, chainHeadHash }: ClientFrameOf<'sync'>,
  cursor: Cursor,
  head: Cursor,
): Promise<boolean> {
  if (cursor.sequence >= head.sequence) {
    return cursor.sequence === head.sequence && cursor.eventId === head.eventId;
  }
  const { rows } = await sql<{ event_id: string }>`
    select event_id from messages where conversation_id = ${conversationId} and sequence = ${cursor.sequence}
    union all
    select event_id from control_events where conversation_id = ${conversationId} and sequence = ${cursor.sequence}
  `.execute(database);
  if (rows.length > 0 || !chainHeadHash) {
    return rows.every(row => row.event_id === cursor.eventId);
  }
  const controlEvent = await database
    .selectFrom('control_events')
    .select('body')
    .where('conversation_id', '=', conversationId)
    .where('sequence', '<=', cursor.sequence)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (
    !!controlEvent &&
    hashControlEvent(crypto, controlEvent.body) === chainHeadHash
  );
}

/** Returns the last event that fits a page, or null when all of `range` fits. */
async function findPageEnd(
  { database, config: { limits } }: Pick<ServerContext, 'config' | 'database'>,
  conversationId: string,
  range: SequenceRange,
  periods: readonly SequenceRange[],
): Promise<Cursor | null> {
  const messageRanges = intersectRanges(periods, range);
  const rowLimit = limits.maxSyncPageEventCount + 1;
  const { rows } = await sql<Cursor & { byte_count: number }>`
    select sequence, event_id as "eventId", byte_count
    from unnest(
      ${messageRanges.map(([first]) => first)}::integer[], ${messageRanges.map(([, last]) => last)}::integer[]
    ) as bounds (first, last), lateral (
      select sequence, event_id, octet_length(ciphertext) / 3 * 4 + ${MESSAGE_OVERHEAD_BYTES} as byte_count
      from messages
      where conversation_id = ${conversationId} and sequence between bounds.first and bounds.last
      order by sequence limit ${rowLimit}
    ) as message
    union all (
      select sequence, event_id, octet_length(body) + ${CONTROL_OVERHEAD_BYTES}
      from control_events
      where conversation_id = ${conversationId} and sequence between ${range[0]} and ${range[1]}
      order by sequence limit ${rowLimit}
    )
    order by sequence limit ${rowLimit}
  `.execute(database);

  let pageByteCount = 0;
  let pageEnd: Cursor | null = null;
  for (const [index, { byte_count: byteCount, ...cursor }] of rows.entries()) {
    pageByteCount += byteCount;
    if (
      pageEnd &&
      (index === limits.maxSyncPageEventCount ||
        pageByteCount > limits.maxSyncPageBytes)
    ) {
      return pageEnd;
    }
    pageEnd = cursor;
  }
  return null;
}

async function loadPage(
  context: Pick<ServerContext, 'config' | 'database'>,
  userId: string,
  conversationId: string,
  firstSequence: number,
  head: Cursor,
): Promise<
  Pick<
    ServerFrameOf<'sync_page'>,
    'events' | 'cursor' | 'hasMore' | 'withheldRanges'
  >
> {
  if (firstSequence > head.sequence) {
    return { events: [], cursor: head, hasMore: false };
  }
  const { periods } = await context.database
    .selectFrom('memberships')
    .select('periods')
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotMemberError(conversationId));
  const pageEnd = await findPageEnd(
    context,
    conversationId,
    [firstSequence, head.sequence],
    periods,
  );
  const cursor = pageEnd ?? head;
  const range = [firstSequence, cursor.sequence] as const;
  const [storedEvents = []] = await loadEvents(context.database, [
    {
      conversationId,
      range,
      messageRanges: intersectRanges(periods, range),
      userIds: [userId],
    },
  ]);
  return {
    events: storedEvents.map(stored => getEventForUser(stored, userId)),
    cursor,
    hasMore: pageEnd !== null,
    withheldRanges: periods.reduce(removeRange, [range]),
  };
}

async function loadMemberWatermarks(
  database: Database,
  userId: string,
  conversationId: string,
  lastSequence: number,
): Promise<Record<ReceiptKind, MemberWatermark[]>> {
  const memberships = await database
    .selectFrom('memberships')
    .select(['user_id', 'watermarks', 'frozen_watermarks'])
    .where('conversation_id', '=', conversationId)
    .where('user_id', '<>', userId)
    .where('joined_sequence', '<=', lastSequence)
    .execute();
  const listWatermarks = (kind: ReceiptKind) =>
    memberships
      .map(membership => ({
        userId: membership.user_id,
        ...clampWatermark(getPublicWatermark(membership, kind), lastSequence),
      }))
      .filter(watermark => watermark.sequence > 0);
  return {
    delivered: listWatermarks('delivered'),
    read: listWatermarks('read'),
  };
}

/** A request for a conversation claims the device's pending admission to it. */
async function loadClaimedHead(
  database: Database,
  device: Device,
  conversationId: string,
): Promise<MembershipHead | undefined> {
  const loadHead = async () => {
    const [heads] = await loadHeads(database, [device], conversationId);
    return heads?.find(row => !row.pendingInviterId);
  };
  const head = await loadHead();
  return !head && (await claimAdmission(database, device, conversationId))
    ? loadHead()
    : head;
}

/** Needs no transaction: the head is read first, and the events up to it never change. */
export async function syncConversation(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
  device: Device,
  frame: ClientFrameOf<'sync'>,
): Promise<ServerFrameOf<'sync_page' | 'log_reset'>> {
  const { requestId, conversationId, cursor } = frame;
  const { database } = context;
  if (!cursor) {
    await applyDeferredSuspensions(context, device, conversationId);
  }
  const membership = await loadClaimedHead(database, device, conversationId);
  let head = membership?.head.cursor;
  if (
    !head ||
    (cursor && !(await isCursorRecognised(context, frame, cursor, head)))
  ) {
    const chain = await database
      .selectFrom('chains')
      .select('state')
      .where('conversation_id', '=', conversationId)
      .executeTakeFirst();
    if (chain && !head) {
      throw createNotMemberError(conversationId);
    }
    return {
      type: 'log_reset',
      requestId,
      chainLength: chain?.state.length ?? 0,
      chainHeadHash: chain?.state.headHash ?? null,
    };
  }
  if (
    (membership?.isWithheld || (cursor && membership?.isDirect)) &&
    (await endDeferralForDevice(context, device, conversationId))
  ) {
    const updated = await loadClaimedHead(database, device, conversationId);
    head = updated?.head.cursor ?? head;
  }
  const page = await loadPage(
    context,
    device.userId,
    conversationId,
    (cursor?.sequence ?? 0) + 1,
    head,
  );
  const watermarks = page.hasMore
    ? { delivered: [], read: [] }
    : await loadMemberWatermarks(
        database,
        device.userId,
        conversationId,
        head.sequence,
      );
  return { type: 'sync_page', requestId, ...page, ...watermarks };
}
