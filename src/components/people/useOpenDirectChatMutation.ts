import { useMutation } from '@tanstack/react-query';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { showChat } from '../../navigation/routes/showChat';

/** `mutate(userId)` shows the direct chat. With `replace`, Back skips the calling screen. */
export function useOpenDirectChatMutation(
  transition: 'push' | 'replace' = 'push',
) {
  const { directChats } = useSession();
  const navigation = useMainNavigation();
  return useMutation({
    mutationFn: (userId: string) => directChats.openDirectChat(userId),
    onSuccess(conversationId) {
      // A slow response must not open a chat over a screen that the user has moved to since.
      if (navigation.isFocused()) {
        showChat(navigation, conversationId, transition);
      }
    },
  });
}
