import { useLiveQuery } from '../../hooks/useLiveQuery';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';

/** While the user is off duty, their open tasks that no pending handover contains. */
export function useOffDutyTaskCount(): number {
  return useLiveQuery(
    ({ userId, availability, profiles, tasks, handovers }) => {
      const profile = profiles.getProfile(userId);
      if (availability.getAvailability(profile)?.status !== 'off_duty') {
        return 0;
      }
      const offeredIds = handovers
        .listPendingBatches()
        .flat()
        .flatMap(({ content }) => content.tasks.map(item => item.id));
      return tasks
        .listOpenTasks('mine')
        .filter(
          ({ conversationId, messageId }) =>
            conversationId !== NOTES_CONVERSATION_ID &&
            !offeredIds.includes(messageId),
        ).length;
    },
    [],
  );
}
