import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import type { NotificationTarget } from '../services/features/notifications/notificationTarget';
import type { TimelineRef } from '../services/messaging/model/types';
import type { MainStackParamList } from './routes/types';

export type MainNavigationRef = NavigationContainerRef<MainStackParamList>;

export function getRouteTimeline(
  navigationRef: MainNavigationRef,
): TimelineRef | null {
  const route = navigationRef.getCurrentRoute();
  if (route?.name !== 'Conversation') {
    return null;
  }
  const { conversationId, caseId = null } =
    route.params as MainStackParamList['Conversation'];
  return { conversationId, caseId };
}

/** Opens the target of a tapped system notification once unlocked. The returned function does the same for a banner. */
export function useBannerNavigation(
  navigationRef: MainNavigationRef,
): (target: NotificationTarget) => void {
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const [pendingTarget, setPendingTarget] = useState<NotificationTarget>();
  const { notifications } = useSession();
  const isSetupPending = useLiveQuery(
    session => session.notifications.isSetupPending(),
    [],
  );

  useEffect(
    () => notifications.onNotificationTap(setPendingTarget),
    [notifications],
  );

  useEffect(() => {
    if (isLocked || isSetupPending || pendingTarget === undefined) {
      return;
    }
    setPendingTarget(undefined);
    if (pendingTarget === null || pendingTarget === 'requests') {
      navigationRef.dispatch(
        StackActions.popTo('Tabs', {
          screen: pendingTarget ? 'Contacts' : 'Chats',
        }),
      );
    } else if (pendingTarget === 'joinRequests') {
      navigationRef.navigate('JoinRequests', {});
    } else if (pendingTarget === 'tasks') {
      navigationRef.navigate('Tasks');
    } else if (isEqual(pendingTarget, getRouteTimeline(navigationRef))) {
      // New params close the screen's overlays.
      navigationRef.dispatch(CommonActions.setParams({ messageId: undefined }));
    } else {
      navigationRef.dispatch(StackActions.push('Conversation', pendingTarget));
    }
  }, [isLocked, isSetupPending, navigationRef, pendingTarget]);

  return setPendingTarget;
}
