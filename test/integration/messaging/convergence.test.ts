import {
  EXPIRY_DAY_OPTIONS,
  type MessageLogEvent,
  REACTION_EMOJIS,
} from '@wardline/protocol';
import fc from 'fast-check';
import { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import {
  createMemoryDisk,
  type StorageSnapshot,
} from '../../../dev/standIns/memoryDisk';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createFrameInterceptor } from '../../support/frameInterceptor';
import { setUpTestDevices } from '../../support/testDevices';
import { queueCase } from './support';

const { createDevice, getServer } = setUpTestDevices();

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'text',
    'text',
    'quote',
    'case',
    'reply',
    'edit',
    'edit',
    'delete',
    'reaction',
    'pin',
    'set_expiry',
  ),
  senderIndex: fc.nat(1),
  targetIndex: fc.nat(20),
  variant: fc.nat(20),
});
type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Sends each operation whether or not its sender is authorised. */
async function sendOperations(
  senders: HeadlessDevice[],
  conversationId: string,
  operations: Operation[],
) {
  const timeline = getMainTimeline(conversationId);
  const messageIds = [
    (await senders[1]!.sendText(conversationId, 'First')).messageId,
  ];
  const caseIds: string[] = [];
  for (const { kind, senderIndex, targetIndex, variant } of operations) {
    const sender = senders[senderIndex]!;
    const { composer } = sender.session;
    const messageId = messageIds[targetIndex % messageIds.length]!;
    const text = `Text ${variant}`;
    switch (kind) {
      case 'text':
        messageIds.push(composer.sendText(timeline, text));
        break;
      case 'quote':
        messageIds.push(
          composer.sendText(timeline, text, {
            quote: { messageId, revision: variant % 2 },
          }),
        );
        break;
      case 'case':
        caseIds.push(queueCase(sender, conversationId, { title: text }));
        messageIds.push(caseIds.at(-1)!);
        break;
      case 'reply':
        messageIds.push(
          composer.sendText(
            { conversationId, caseId: caseIds.at(-1) ?? null },
            text,
          ),
        );
        break;
      case 'edit':
        composer.sendAction(conversationId, {
          kind,
          targetMessageId: messageId,
          text,
        });
        break;
      case 'delete':
        composer.sendAction(conversationId, {
          kind,
          targetMessageId: messageId,
        });
        break;
      case 'reaction':
        composer.sendAction(conversationId, {
          kind,
          targetMessageId: messageId,
          emoji: REACTION_EMOJIS[variant % 7] ?? null,
        });
        break;
      case 'pin':
        composer.sendAction(conversationId, {
          kind,
          messageId,
          isPinned: variant % 4 > 0,
        });
        break;
      case 'set_expiry':
        composer.sendAction(conversationId, {
          kind,
          expiryDays: EXPIRY_DAY_OPTIONS[variant % 5]!,
        });
    }
    await sender.syncConversation(conversationId);
  }
}

/** `shared` is the same for every member. `unreadCounts` is the same for members who have sent and read nothing. */
function observeConversation(
  { session }: HeadlessDevice,
  conversationId: string,
) {
  const timelines = [
    getMainTimeline(conversationId),
    ...session.cases.listCases(conversationId),
  ];
  const entries = timelines.map(timeline =>
    session.timelineReader.listItems(timeline, 0).map(item => item.entry),
  );
  const unreadCounts = timelines.map(session.unread.getUnreadCount);
  const isDeviceSpecificNotice = entry =>
    /^(group|member|action_dropped)/.test(entry.notice?.kind ?? '');
  return {
    shared: {
      settings: session.conversationSettings.getSettings(conversationId),
      entries: entries
        .flat()
        .filter(entry => !isDeviceSpecificNotice(entry))
        .map(entry => ({ ...entry, isUnread: undefined })),
    },
    unreadCounts,
    unreadMessageCounts: entries.map(
      list =>
        list.filter(entry => entry.type === 'message' && entry.isUnread).length,
    ),
  };
}

/** Gives an offline copy of a device the log in overlapping batches, restarting between them, and then every message again under a new sequence. */
async function replayEvents(
  snapshot: StorageSnapshot,
  events: MessageLogEvent[],
  batchEnds: number[],
) {
  const disk = createMemoryDisk();
  disk.importSnapshot(snapshot);
  const device = new HeadlessDevice({ serverUrl: getServer().url, disk });
  device.setOnline(false);
  const { conversationId, sequence: lastSequence } = events.at(-1)!;
  const duplicates = [...events]
    .reverse()
    .map((event, index) => ({ ...event, sequence: lastSequence + index + 1 }));
  try {
    for (const batch of [
      ...batchEnds.map(end => events.slice(0, end)),
      events,
      duplicates,
    ]) {
      await device.restartApp({ shouldUnlock: false });
      await device.session.logApplier.applyEvents(
        batch.flatMap(event => [event, event]),
      );
    }
    expect(device.session.conversations.getCursorSequence(conversationId)).toBe(
      lastSequence + events.length,
    );
    return observeConversation(device, conversationId);
  } finally {
    device.stopApp();
  }
}

test('the same events, live, synced later, replayed or duplicated, give every device the same timeline and unread counts', async () => {
  const interceptor = createFrameInterceptor();
  const [admin, member, liveReader, offlineReader] = await Promise.all([
    createDevice('Alice'),
    createDevice('Bob'),
    createDevice('Carol'),
    createDevice('Dev', { overridePlatform: interceptor.overridePlatform }),
  ]);
  const devices = [admin, member, liveReader, offlineReader];

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 15, maxLength: 30 }),
      fc.array(fc.nat(30), { maxLength: 4 }),
      async (operations, batchEnds) => {
        const groupId = await createGroup(admin, 'Ward 7', devices.slice(1));
        await syncDevices(groupId, devices);
        [liveReader, offlineReader].forEach(device =>
          device.readTimeline(groupId),
        );
        offlineReader.setOnline(false);
        const snapshot = offlineReader.disk.exportSnapshot();
        await sendOperations([admin, member], groupId, operations);
        interceptor.serverFrames.length = 0;
        offlineReader.setOnline(true);
        await syncDevices(groupId, devices);
        const events = interceptor.serverFrames
          .flatMap(frame => (frame.type === 'sync_page' ? frame.events : []))
          .filter(
            (event): event is MessageLogEvent =>
              event.type === 'message' && event.conversationId === groupId,
          );

        const expected = observeConversation(liveReader, groupId);
        expect(events).toHaveLength(operations.length + 1);
        expect(expected.unreadCounts).toEqual(expected.unreadMessageCounts);
        expect(observeConversation(offlineReader, groupId)).toEqual(expected);
        expect(await replayEvents(snapshot, events, batchEnds)).toEqual(
          expected,
        );
        expect(observeConversation(admin, groupId).shared).toEqual(
          expected.shared,
        );
        expect(observeConversation(member, groupId).shared).toEqual(
          expected.shared,
        );
      },
    ),
    { seed: 7, numRuns: 8, endOnFailure: true },
  );
});
