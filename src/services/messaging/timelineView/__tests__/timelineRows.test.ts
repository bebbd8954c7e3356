import { DAY_MS, MINUTE_MS } from '@wardline/protocol';
import fc from 'fast-check';
import { createLocalCalendar } from '../../../infrastructure/time/localCalendar';
import { createMessageEntry } from '../../model/messageContent';
import { buildTimelineRows } from '../timelineRows';

const NOON_MS = new Date(2026, 2, 3, 12).getTime();

function createItems(
  messages: readonly (readonly [senderId: string, offsetMs: number])[],
) {
  return messages.map(([senderId, offsetMs], index) => ({
    key: `message${index}`,
    index,
    entry: createMessageEntry(
      {
        conversationId: 'chat',
        messageId: `message${index}`,
        senderId,
        sentAt: NOON_MS + offsetMs,
        position: null,
      },
      { kind: 'text', text: 'text' },
    ),
  }));
}

function buildSlice(
  items: ReturnType<typeof createItems>,
  firstIndex: number,
  endIndex: number,
) {
  return buildTimelineRows(
    {
      items: items.slice(firstIndex, endIndex),
      previousEntry: items[firstIndex - 1]?.entry,
      nextEntry: items[endIndex]?.entry,
    },
    { firstIndex: 3, unreadCount: 2 },
    createLocalCalendar(),
  );
}

test('groups by sender and day, and shares a footer only within five minutes', () => {
  const items = createItems([
    ['alice', 0],
    ['alice', MINUTE_MS],
    ['alice', 60 * MINUTE_MS],
    ['bob', 61 * MINUTE_MS],
    ['bob', DAY_MS],
  ]);
  expect(buildSlice(items, 0, items.length)).toMatchObject([
    { type: 'intro' },
    { type: 'date' },
    {
      isFirstInSequence: true,
      isLastInSequence: false,
      followingMessageId: 'message1',
    },
    {
      isFirstInSequence: false,
      isLastInSequence: false,
      followingMessageId: null,
    },
    { isFirstInSequence: false, isLastInSequence: true },
    { type: 'unread', unreadCount: 2 },
    { isFirstInSequence: true, isLastInSequence: true },
    { type: 'date' },
    { isFirstInSequence: true, isLastInSequence: true },
  ]);
});

test('rows do not depend on where a window starts or ends', async () => {
  const message = fc.tuple(
    fc.constantFrom('alice', 'bob'),
    fc.constantFrom(0, MINUTE_MS, 60 * MINUTE_MS, DAY_MS),
  );
  await fc.assert(
    fc.property(
      fc.array(message, { minLength: 1 }),
      fc.array(message),
      (older, newer) => {
        const items = createItems([...older, ...newer]);
        expect([
          ...buildSlice(items, 0, older.length),
          ...buildSlice(items, older.length, items.length),
        ]).toEqual(buildSlice(items, 0, items.length));
      },
    ),
    { seed: 1 },
  );
});

test('a new message replaces only the row object that it changes', () => {
  const items = createItems([
    ['alice', 0],
    ['alice', 1],
    ['alice', 2],
  ]);
  const [firstRow] = buildSlice(items.slice(0, 2), 0, 2).slice(-2);
  const newRows = buildSlice(items, 0, 3).slice(-3);
  expect(newRows[0]).toBe(firstRow);
  expect(newRows[1]).toMatchObject({ followingMessageId: 'message2' });
});
