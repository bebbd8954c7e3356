import { useContext, useEffect } from 'react';
import { useSession } from '../hooks/useServices';
import { BeneathOverlayContext } from '../ui';
import {
  getRouteTimeline,
  type MainNavigationRef,
} from './useBannerNavigation';

/** Tells the notifications service which screen the user sees. A screen beneath an overlay suppresses no banner. */
export function RouteReporter({
  navigationRef,
}: {
  navigationRef: MainNavigationRef;
}) {
  const { notifications } = useSession();
  const isUncovered = !useContext(BeneathOverlayContext);

  useEffect(() => {
    function reportRoute(): void {
      const isReady = navigationRef.isReady();
      notifications.setVisibleTimeline(
        isUncovered && isReady ? getRouteTimeline(navigationRef) : null,
      );
      // Chats is the initial route.
      notifications.setChatListVisible(
        isUncovered &&
          (!isReady || navigationRef.getCurrentRoute()?.name === 'Chats'),
      );
    }
    reportRoute();
    return navigationRef.addListener('state', reportRoute);
  }, [isUncovered, navigationRef, notifications]);

  return null;
}
