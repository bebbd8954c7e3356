import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import type { OutboxItem } from '../../../src/services/messaging/outbox/outboxItem';
import { createUniquePhoto } from '../environment/photos';
import type { ComposedMessage } from '../model/history';
import { type Actor, defineUserOperation, type Simulation } from './simulation';

const VISIBLE_ENTRY_COUNT = 10;
let composedCount = 0;

/** The conversations whose composer is enabled. */
function listWritableConversationIds(
  { session: { conversations, composer } }: Actor,
  kind?: 'direct' | 'group',
): string[] {
  return conversations.conversationIds
    .get()
    .filter(
      conversationId =>
        !kind || conversations.getConversation(conversationId).kind === kind,
    )
    .filter(conversationId =>
      [null, 'recipient_unconfirmed'].includes(
        composer.getSendRestriction(conversationId),
      ),
    );
}

/** `queueMessage` calls `onQueue` when the message takes its position in the outbox, and returns its id. */
async function composeMessage(
  { simulation, device, session }: Actor & { simulation: Simulation },
  conversationId: string,
  photos: readonly Uint8Array[],
  queueMessage: (text: string, onQueue: () => void) => string | Promise<string>,
): Promise<void> {
  const { process } = device;
  const message: ComposedMessage = {
    text: `message ${composedCount++}`,
    photos,
    conversationId,
    senderName: device.name,
    knownSequence: session.conversations.getCursorSequence(conversationId),
    outcome: 'interrupted',
    messageId: null,
  };
  try {
    message.messageId = await queueMessage(message.text, () =>
      simulation.history.messages.push(message),
    );
    message.outcome = 'accepted';
  } catch (error) {
    message.outcome = process.isRunning() ? 'rejected' : 'interrupted';
    throw error;
  }
}

function defineTextOperation(
  kind: 'direct' | 'group',
  maxMessageCount: number,
) {
  return defineUserOperation(
    actor => listWritableConversationIds(actor, kind),
    (context, conversationId) =>
      Promise.all(
        Array.from(
          { length: context.random.getInteger(1, maxMessageCount) },
          () =>
            composeMessage(context, conversationId, [], (text, onQueue) => {
              onQueue();
              return context.session.composer.sendText(
                getMainTimeline(conversationId),
                text,
              );
            }),
        ),
      ),
  );
}

export const sendDirectText = defineTextOperation('direct', 1);
export const sendGroupText = defineTextOperation('group', 1);
export const sendTextBurst = defineTextOperation('group', 5);

export const sendPhotos = defineUserOperation(
  actor => listWritableConversationIds(actor),
  (context, conversationId) => {
    const { session, random } = context;
    const photos = Array.from({ length: random.getInteger(1, 2) }, () =>
      createUniquePhoto(random.getInteger(100, 20_000)),
    );
    return composeMessage(
      context,
      conversationId,
      photos.map(photo => photo.jpeg),
      (text, onQueue) =>
        session.media.sendContentWithPhotos(
          getMainTimeline(conversationId),
          { kind: 'photo', text },
          photos,
          { onQueue },
        ),
    );
  },
);

export function listOutboxItems({ session: { outbox } }: Actor): OutboxItem[] {
  return outbox.listConversationIds().flatMap(outbox.listItems);
}

export const retryMessage = defineUserOperation(
  actor =>
    listOutboxItems(actor).filter(
      item =>
        item.failure &&
        !actor.session.composer.getSendRestriction(item.conversationId),
    ),
  ({ session }, item) => session.composer.retryMessage(item),
);

export const readConversation = defineUserOperation(
  ({ session }) => session.conversations.conversationIds.get(),
  ({ device, session: { timelines, receipts, delivery } }, conversationId) => {
    const timeline = getMainTimeline(conversationId);
    device.openConversation(conversationId, () =>
      receipts.markDisplayed(
        timeline,
        [...Array(timelines.getLength(timeline)).keys()].slice(
          -VISIBLE_ENTRY_COUNT,
        ),
      ),
    );
    return delivery.refreshReceipts(conversationId);
  },
);
