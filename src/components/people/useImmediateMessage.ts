import { useMutation, useQuery } from '@tanstack/react-query';
import { showErrorToast } from '../../hooks/errorToasts';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showConversation } from '../../navigation/routes/showConversation';
import { showToast } from '../../ui';

/** For a user who accepts this user's request at once: connects, and shows the direct conversation. */
export function useImmediateMessage(userId: string, isEnabled: boolean) {
  const { contacts, directConversations, names } = useSession();
  const navigation = useMainNavigation();
  const forecastQuery = useQuery({
    queryKey: ['connectionForecast', userId],
    queryFn: () => contacts.forecastConnection(userId),
    enabled: isEnabled,
    gcTime: 0,
  });
  // A recycled row can show another user while the mutation is pending.
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(recipientId: string) {
      await contacts.requestConnection(recipientId);
      const state = contacts.getContact(recipientId)?.state;
      if (state === 'accepted') {
        const conversationId =
          await directConversations.openDirectConversation(recipientId);
        if (navigation.isFocused()) {
          showConversation(navigation, conversationId);
        }
      } else if (state === 'outgoing') {
        // The forecast was out of date.
        showToast({
          tone: 'info',
          text: t('contacts.actions.connect.success', {
            name: names.getPersonName(recipientId),
          }),
        });
        await forecastQuery.refetch();
      }
    },
    onError: showErrorToast,
  });
  return {
    isAvailable: isEnabled && !!forecastQuery.data?.isAcceptedAtOnce,
    isPending: isPending && variables === userId,
    openConversation: () => mutate(userId),
  };
}
