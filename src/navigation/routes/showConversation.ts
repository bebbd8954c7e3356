import { type Route, StackActions } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainStackParamList } from './types';

function isConversationRoute(
  route: Route<string>,
  conversationId: string,
): boolean {
  if (route.name !== 'Conversation') {
    return false;
  }
  const params = route.params as MainStackParamList['Conversation'];
  return params.conversationId === conversationId && !params.caseId;
}

/**
 * Returns to the conversation if it is in the stack, because two mounted composers would overwrite each other's draft.
 */
export function showConversation(
  navigation: NativeStackNavigationProp<MainStackParamList>,
  conversationId: string,
  transition: 'push' | 'replace' = 'push',
): void {
  const routeDepth = [...navigation.getState().routes]
    .reverse()
    .findIndex(route => isConversationRoute(route, conversationId));
  navigation.dispatch(
    routeDepth > 0
      ? StackActions.pop(routeDepth)
      : StackActions[transition]('Conversation', { conversationId }),
  );
}
