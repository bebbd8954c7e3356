import type { Outbox } from './outbox';
import { isShownOnBubble } from './outboxItem';

/** The queued and failed messages, corrections and deletions that a wipe would discard. */
export function countUnsentMessages(outbox: Outbox): number {
  return outbox.listAllItems().filter(isShownOnBubble).length;
}
