import type { MessagingServices } from '../../messaging/services/messagingServices';

/** Queues `shared_state` for the members whom this user admits. */
export function startStateSharing({
  userId,
  conversationSettings,
  logApplier,
  composer,
}: Pick<
  MessagingServices,
  'conversationSettings' | 'composer' | 'logApplier' | 'userId'
>): void {
  logApplier.onControlEventApplied(
    ({ event: { conversationId, authorId, action } }) => {
      if (
        authorId !== userId ||
        (action.type !== 'add_members' && action.type !== 'approve_member')
      ) {
        return;
      }
      const { expiryDays, isUrgencyRestricted, pinnedMessageIds } =
        conversationSettings.getSettings(conversationId);
      if (
        expiryDays !== null ||
        isUrgencyRestricted ||
        pinnedMessageIds.length > 0
      ) {
        const admittedMembers =
          action.type === 'add_members' ? action.members : [action];
        composer.sendAction(conversationId, {
          kind: 'shared_state',
          recipientIds: admittedMembers.map(member => member.userId),
        });
      }
    },
  );
}
