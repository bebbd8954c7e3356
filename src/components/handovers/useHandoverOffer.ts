import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import { useConfirmation, useStableCallback } from '../../ui';

/** While the user is off duty, their open tasks that no pending handover contains. */
export function countOffDutyTasks({
  userId,
  availability,
  handovers,
  profiles,
  tasks,
}: ScreenSession): number {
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
}

/** Returns the function to call after a change of availability. It offers a handover to a user who is now off duty. */
export function useHandoverOffer(): () => void {
  const session = useSession();
  const navigation = useMainNavigation();
  const requestConfirmation = useConfirmation();
  return useStableCallback(async () => {
    const count = countOffDutyTasks(session);
    if (
      count > 0 &&
      (await requestConfirmation({
        icon: ArrowRightLeft,
        title: t('handovers.offDuty.title'),
        body: t('handovers.offDuty.body', { count }),
        confirmLabel: t('handovers.handOver'),
        cancelLabel: t('handovers.offDuty.cancelLabel'),
      }))
    ) {
      navigation.navigate('NewHandover');
    }
  });
}
