import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useSession } from '../hooks/useServices';
import type { Banner } from '../services/notifications/notifications';
import type { TimelineRef } from '../services/timeline/types';
import type { MainStackParamList } from './types';

type MainNavigationRef = NavigationContainerRef<MainStackParamList>;

function getVisibleTimeline(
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

/** Reports the current route to the notifications service, and returns a function that opens a banner's target once unlocked. */
export function useBannerNavigation(
  navigationRef: MainNavigationRef,
): (target: Banner['target']) => void {
  const { notifications } = useSession();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const [pendingTarget, setPendingTarget] = useState<Banner['target']>();

  useEffect(() => {
    function reportRoute(): void {
      const isReady = navigationRef.isReady();
      notifications.setVisibleTimeline(
        isReady ? getVisibleTimeline(navigationRef) : null,
      );
      // Chats is the initial route.
      notifications.setChatListVisible(
        !isReady || navigationRef.getCurrentRoute()?.name === 'Chats',
      );
    }
    reportRoute();
    return navigationRef.addListener('state', reportRoute);
  }, [navigationRef, notifications]);

  useEffect(() => {
    if (isLocked || pendingTarget === undefined) {
      return;
    }
    setPendingTarget(undefined);
    if (pendingTarget === null) {
      navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Chats' }));
    } else if (!isEqual(pendingTarget, getVisibleTimeline(navigationRef))) {
      navigationRef.dispatch(StackActions.push('Conversation', pendingTarget));
    }
  }, [isLocked, navigationRef, pendingTarget]);

  return setPendingTarget;
}
