import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import type { ChatDeletionRejection } from '../../services/features/chatDeletion/chatDeletion';
import { showToast, useConfirmation } from '../../ui';

const showRefusal = (refusal: ChatDeletionRejection) =>
  showToast({
    tone: 'warning',
    text: t(`chatList.deletion.refusals.${refusal}`),
  });

/** Returns null for a chat that cannot be deleted. */
export function useDeleteChatAction(
  conversationId: string,
  onDidDelete?: () => void,
) {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const isDeletable = useLiveQuery(
    () => session.chatDeletion.isChatDeletable(conversationId),
    [session, conversationId],
  );
  const { mutate, isPending } = useMutation({
    mutationFn: (confirmedId: string) =>
      session.chatDeletion.deleteChat(confirmedId),
    onSuccess(refusal) {
      if (refusal) {
        showRefusal(refusal);
      } else {
        showToast({ tone: 'success', text: t('chatList.deletion.success') });
        onDidDelete?.();
      }
    },
    onError: error => showToast({ tone: 'error', text: getErrorText(error) }),
  });
  const appearance = { icon: Trash, isDestructive: true };

  async function requestDeletion(): Promise<void> {
    const refusal = session.chatDeletion.getDeletionRejection(conversationId);
    if (refusal) {
      showRefusal(refusal);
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
