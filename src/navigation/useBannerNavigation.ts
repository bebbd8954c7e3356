import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import type { Banner } from '../services/features/notifications/notifications';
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

/** Returns a function that opens a banner's target once unlocked. */
export function useBannerNavigation(
  navigationRef: MainNavigationRef,
): (target: Banner['target']) => void {
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const [pendingTarget, setPendingTarget] = useState<Banner['target']>();

  useEffect(() => {
    if (isLocked || pendingTarget === undefined) {
      return;
    }
    setPendingTarget(undefined);
    if (pendingTarget === null) {
      navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Chats' }));
    } else if (isEqual(pendingTarget, getRouteTimeline(navigationRef))) {
      // New params close the screen's overlays.
      navigationRef.dispatch(CommonActions.setParams({ messageId: undefined }));
    } else {
      navigationRef.dispatch(StackActions.push('Conversation', pendingTarget));
    }
  }, [isLocked, navigationRef, pendingTarget]);

  return setPendingTarget;
}
