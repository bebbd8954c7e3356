import { type Route, StackActions } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainStackParamList } from './types';

type Navigation = NativeStackNavigationProp<MainStackParamList>;
type TimelineParams = Pick<
  MainStackParamList['Conversation'],
  'conversationId' | 'caseId' | 'messageId'
>;
type Transition = 'push' | 'replace';

function isTimelineRoute(
  route: Route<string>,
  { conversationId, caseId = null }: TimelineParams,
): boolean {
  if (route.name !== 'Conversation') {
    return false;
  }
  const params = route.params as TimelineParams;
  return (
    params.conversationId === conversationId &&
    (params.caseId ?? null) === caseId
  );
}

/** Returns to the timeline if it is in the stack, because two mounted composers would overwrite each other's draft. */
export function showTimeline(
  navigation: Navigation,
  timeline: TimelineParams,
  transition: Transition = 'push',
): void {
  const routeDepth = [...navigation.getState().routes]
    .reverse()
    .findIndex(route => isTimelineRoute(route, timeline));
  navigation.dispatch(
    routeDepth > 0
      ? StackActions.pop(routeDepth)
      : StackActions[transition]('Conversation', timeline),
  );
}

export function showConversation(
  navigation: Navigation,
  conversationId: string,
  transition?: Transition,
): void {
  showTimeline(navigation, { conversationId }, transition);
}
