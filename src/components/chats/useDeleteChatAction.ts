import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import type { ConversationDeletionRejection } from '../../services/features/conversationDeletion/conversationDeletion';
import { showToast, useConfirmation } from '../../ui';

const showRejection = (rejection: ConversationDeletionRejection) =>
  showToast({
    tone: 'warning',
    text: t(`chatList.deletion.rejections.${rejection}`),
  });

/** Returns null for a conversation that cannot be deleted. */
export function useDeleteChatAction(
  conversationId: string,
  onDidDelete?: () => void,
) {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const isDeletable = useLiveQuery(
    () => session.conversationDeletion.isConversationDeletable(conversationId),
    [session, conversationId],
  );
  const { mutate, isPending } = useMutation({
    mutationFn: (confirmedId: string) =>
      session.conversationDeletion.deleteConversation(confirmedId),
    onSuccess(rejection) {
      if (rejection) {
        showRejection(rejection);
      } else {
        showToast({ tone: 'success', text: t('chatList.deletion.success') });
        onDidDelete?.();
      }
    },
    onError: error => showToast({ tone: 'error', text: getErrorText(error) }),
  });
  const appearance = { icon: Trash, isDestructive: true };

  async function requestDeletion(): Promise<void> {
    const rejection =
      session.conversationDeletion.getDeletionRejection(conversationId);
    if (rejection) {
      showRejection(rejection);
    } else if (
      await requestConfirmation({
        ...t('chatList.deletion.confirmation', { returnObjects: true }),
        ...appearance,
      })
    ) {
      mutate(conversationId);
    }
  }

  return isDeletable
    ? {
        ...appearance,
        label: t('chatList.deletion.delete'),
        isLoading: isPending,
        onPress: requestDeletion,
      }
    : null;
}
