import { EXPIRY_DAY_OPTIONS } from '@wardline/protocol';
import {
  listPinnedMessages,
  pinMessage,
} from '../../../src/services/features/pinnedMessages/pinnedMessages';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import type { MessageEntry } from '../../../src/services/messaging/model/types';
import {
  type Actor,
  defineUserOperation,
  listActors,
  runUserAction,
} from '../schedule/simulation';
import {
  listAllPinnedMessages,
  listManagedConversationIds,
  listRecentMessages,
} from './choices';
import type { Feature } from './feature';
import { CONTENT_KINDS, requestAction, requestPayload } from './requests';

const filterManaged = ({ session }: Actor, messages: MessageEntry[]) =>
  messages.filter(({ conversationId }) =>
    session.conversations.canManageConversation(conversationId, session.userId),
  );

const addPinnedMessage = defineUserOperation(
  context => filterManaged(context, listRecentMessages(context, CONTENT_KINDS)),
  (context, message) =>
    requestPayload(
      context,
      { ...message, kind: 'pin', label: message.messageId },
      () => pinMessage(context.session, message),
    ),
);

const removePinnedMessage = defineUserOperation(
  context => filterManaged(context, listAllPinnedMessages(context)),
  (context, { conversationId, messageId }) =>
    requestAction(context, conversationId, {
      kind: 'pin',
      messageId,
      isPinned: false,
    }),
);

const setExpiry = defineUserOperation(
  listManagedConversationIds,
  (context, conversationId) =>
    requestAction(context, conversationId, {
      kind: 'set_expiry',
      expiryDays: context.random.pickItem([0, 0, ...EXPIRY_DAY_OPTIONS])!,
    }),
);

const isUnconfirmed = ({ session }: Actor, conversationId: string) =>
  session.gaps.isStateOutOfDate(getMainTimeline(conversationId));

/** A plain member with a change that a restore has lost refuses a manager's older state, and stays marked. */
function holdsLostChange(
  { simulation, session }: Actor,
  conversationId: string,
): boolean {
  const isManager = (userId: string) =>
    session.conversations.canManageConversation(conversationId, userId);
  return (
    !isManager(session.userId) &&
    listActors(simulation).some(
      other =>
        isManager(other.session.userId) &&
        !isUnconfirmed(other, conversationId) &&
        (other.session.conversationSettings.getChangeTime(conversationId) ??
          0) <
          (session.conversationSettings.getChangeTime(conversationId) ?? 0),
    )
  );
}

export const sharedState: Feature = {
  generators: {
    pin: [14, addPinnedMessage],
    set_expiry: [5, setExpiry],
    shared_state: { causedBy: 'add_member' },
    request_state: { causedBy: 'end_absence' },
    request_entries: { causedBy: 'end_absence' },
    shared_entries: { causedBy: 'end_absence' },
  },
  operations: { unpin: [3, removePinnedMessage] },

  listStates(session, conversationId) {
    const { libraryEntries, ...settings } =
      session.conversationSettings.getSettings(conversationId);
    return [
      {
        subjectType: 'settings',
        subjectId: conversationId,
        values: {
          ...settings,
          libraryEntryIds: libraryEntries.map(({ entryId }) => entryId).sort(),
          pinnedMessageIds: listPinnedMessages(session, conversationId)
            .map(({ messageId }) => messageId)
            .reverse(),
        },
        isMarked: session.gaps.isStateOutOfDate(
          getMainTimeline(conversationId),
        ),
      },
    ];
  },

  respondToPrompts(actor) {
    const { conversations, sharedState: service } = actor.session;
    conversations.conversationIds
      .get()
      .filter(service.needsReview)
      .forEach(conversationId =>
        runUserAction(actor, () => service.publishState(conversationId)),
      );
  },

  findPendingWork: (actor, conversationId) =>
    isUnconfirmed(actor, conversationId) &&
    !actor.session.composer.getSendRestriction(conversationId) &&
    !holdsLostChange(actor, conversationId)
      ? 'has settings that nobody restates'
      : null,
};
