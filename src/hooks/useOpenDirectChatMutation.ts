import { type Route, StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { MainStackParamList } from '../navigation/types';
import { useMainNavigation } from './useMainNavigation';
import { useSession } from './useServices';

function isChatRoute(route: Route<string>, conversationId: string): boolean {
  if (route.name !== 'Conversation') {
    return false;
  }
  const params = route.params as MainStackParamList['Conversation'];
  return params.conversationId === conversationId && !params.caseId;
}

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
      if (!navigation.isFocused()) {
        return;
      }
      // Two mounted composers of one chat would overwrite each other's draft.
      const routeDepth = [...navigation.getState().routes]
        .reverse()
        .findIndex(route => isChatRoute(route, conversationId));
      navigation.dispatch(
        routeDepth > 0
          ? StackActions.pop(routeDepth)
          : StackActions[transition]('Conversation', { conversationId }),
      );
    },
  });
}
