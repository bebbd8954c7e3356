import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../../messaging/model/partitioning';
import { getMessageKey } from '../../messaging/model/refs';
import type { MessageEntry } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

export const missedMembersTables = {
  missedUserIds: defineTable<readonly string[]>({
    name: 'missedUserIds',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
};

/** Stored, because the chain loses the information when a suspended member is approved. */
function openMissedUserIds({ store }: Pick<MessagingServices, 'store'>) {
  return store.openTable(missedMembersTables.missedUserIds);
}

/** The suspended members or, if the user is the only member, those who left last. */
function listUnreachableUserIds(
  {
    conversations,
    userId,
  }: Pick<MessagingServices, 'conversations' | 'userId'>,
  conversationId: string,
): string[] {
  const { members = [], suspendedMembers = [] } =
    conversations.chains.get(conversationId) ?? {};
  if (members.length + suspendedMembers.length > 1) {
    return suspendedMembers.map(member => member.userId);
  }
  const formerMembers = Object.entries(
    conversations.memberEpochs.get(conversationId),
  )
    .filter(([memberId]) => memberId !== userId)
    .map(([memberId, epochs]) => ({
      memberId,
      lastEpoch: epochs.at(-1)?.[1] ?? 0,
    }));
  const latestEpoch = Math.max(
    ...formerMembers.map(member => member.lastEpoch),
  );
  return formerMembers
    .filter(member => member.lastEpoch === latestEpoch)
    .map(member => member.memberId);
}

/** Call in the transaction that changes one of the user's own messages, when the chain is at that log position. */
export function updateMissedUserIds(
  services: Pick<MessagingServices, 'conversations' | 'store' | 'userId'>,
  previous: MessageEntry | null,
  message: MessageEntry,
): void {
  const missedUserIds = openMissedUserIds(services);
  if (!message.urgency) {
    if (previous?.urgency) {
      missedUserIds.remove(getMessageKey(message));
    }
  } else if (previous?.position?.epoch !== message.position?.epoch) {
    missedUserIds.setIfChanged(
      getMessageKey(message),
      listUnreachableUserIds(services, message.conversationId),
    );
  }
}

/** The people for whom the latest revision of the user's own urgent `message` was not encrypted. */
export function listMissedUserIds(
  services: Pick<MessagingServices, 'store'>,
  message: MessageEntry,
): readonly string[] {
  return openMissedUserIds(services).get(getMessageKey(message));
}
