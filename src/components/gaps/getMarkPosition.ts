import type { ScreenSession } from '../../bootstrap/screenServices';
import { findSharedRevision } from '../../services/features/sharedState/messageCopies';
import { isUrgent } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';

/**
 * Where a timeline marks `message` as out of date, or null. A gap affects the whole history, so only a message with
 * changing state, an urgent one and one with a known newer text get a warning line.
 */
export function getMarkPosition(
  { gaps, payloads }: Pick<ScreenSession, 'gaps' | 'payloads'>,
  message: MessageEntry,
): 'line' | 'footer' | null {
  if (!gaps.isEntryOutOfDate(message)) {
    return null;
  }
  return payloads.isRestatedByText(message.content) &&
    !isUrgent(message) &&
    !findSharedRevision(message)
    ? 'footer'
    : 'line';
}
