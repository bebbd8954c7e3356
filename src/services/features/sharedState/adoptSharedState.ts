import type { PayloadOf } from '@wardline/protocol';
import { sharedSettingsSchema } from '@wardline/protocol/payloads/sharedState';
import { mergeLibraryEntries } from '@wardline/protocol/payloads/teachingLibrary';
import isEqual from 'fast-deep-equal';
import { limitExpiryDays } from '../../account/policy/limitExpiryDays';
import { getMainTimeline } from '../../messaging/model/refs';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { addRootExcerpt } from '../../messaging/timeline/rootExcerpts';
import {
  adoptMessageCopy,
  hasCopiedText,
  type MessageCopyServices,
} from './messageCopies';

type AdoptionServices = MessageCopyServices &
  Pick<MessagingServices, 'conversationSettings' | 'store'>;

/** Replaces this device's settings and pinned messages with a manager's, and announces it if they differed. */
export function adoptSharedState(
  services: AdoptionServices,
  origin: PayloadOrigin,
  state: PayloadOf<'shared_state'>,
): void {
  const { contacts, timelines, conversationSettings } = services;
  const { conversationId, senderId, sentAt } = origin;
  const previousSettings = conversationSettings.getSettings(conversationId);
  // A copy is its sender's text under another author's name.
  const copies = contacts.isBlocked(senderId) ? [] : state.pinnedMessages;
  // Release 1.0.0 may have the older text, so a message whose text differs is not pinned.
  const pinnedMessageIds =
    state.pinnedMessageIds ??
    copies.flatMap(copy => {
      const stored = timelines.findMessage(conversationId, copy.messageId);
      return !stored ||
        stored.sharedBy === senderId ||
        hasCopiedText(services, stored, copy)
        ? copy.messageId
        : [];
    });
  const settings = {
    ...previousSettings,
    ...sharedSettingsSchema.parse(state),
    ...(state.isExpiryUnset && { expiryDays: null }),
    // A review cannot restore the entries that its sender has missed.
    ...(state.isReviewed && {
      libraryEntries: mergeLibraryEntries(
        previousSettings.libraryEntries,
        state.libraryEntries,
      ),
    }),
    pinnedMessageIds: [...new Set(pinnedMessageIds)],
  };
  if (!isEqual(settings, previousSettings)) {
    timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
      kind: 'state_shared',
      actorId: senderId,
      expiryDays: limitExpiryDays(services.getPolicy(), state.expiryDays),
    });
  }
  deleteUnpinnedCopies(services, origin, pinnedMessageIds);
  for (const copy of copies) {
    const { messageId, text, excerptOf } = copy;
    adoptMessageCopy(services, origin, copy, {
      caseId: null,
      content: { kind: 'text', text },
      ...(excerptOf && { excerptOf }),
    });
    if (excerptOf?.caseId) {
      const thread = { conversationId, caseId: excerptOf.caseId };
      addRootExcerpt(services, thread, messageId);
    }
  }
  conversationSettings.updateSettings(conversationId, settings);
  if (state.earlierExpiries) {
    conversationSettings.setEarlierExpiries(
      conversationId,
      state.earlierExpiries,
    );
  }
  conversationSettings.setChangeTime(
    conversationId,
    state.isReviewed ? sentAt : (state.changedAt ?? null),
  );
}

function deleteUnpinnedCopies(
  { payloads, timelines, conversationSettings }: AdoptionServices,
  { conversationId, senderId }: PayloadOrigin,
  pinnedMessageIds: readonly string[],
): void {
  for (const messageId of conversationSettings.getSettings(conversationId)
    .pinnedMessageIds) {
    const stored = timelines.findMessage(conversationId, messageId);
    if (
      stored?.sharedBy === senderId &&
      stored.content.kind === 'text' &&
      !stored.caseId &&
      !pinnedMessageIds.includes(messageId)
    ) {
      timelines.replaceMessage(payloads.createTombstone(stored, 'local'));
    }
  }
}
