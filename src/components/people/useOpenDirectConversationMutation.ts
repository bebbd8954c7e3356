import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@wardline/protocol';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { showConversation } from '../../navigation/routes/showConversation';
import { useOwnSafetyCode } from './useOwnSafetyCode';

/** `mutate(userId)` shows the direct conversation. With `replace`, Back skips the calling screen. */
export function useOpenDirectConversationMutation(
  transition: 'push' | 'replace' = 'push',
) {
  const { directConversations } = useSession();
  const navigation = useMainNavigation();
  const showOwnSafetyCode = useOwnSafetyCode();
  return useMutation({
    mutationFn: (userId: string) =>
      directConversations.openDirectConversation(userId),
    onSuccess(conversationId) {
      // A slow response must not open a conversation over a screen that the user has moved to since.
      if (navigation.isFocused()) {
        showConversation(navigation, conversationId, transition);
      }
    },
    onError(error, userId) {
      if (
        hasErrorCode(error, 'conversation_exists') &&
        navigation.isFocused()
      ) {
        showOwnSafetyCode(userId);
      }
    },
  });
}
