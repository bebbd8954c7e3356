import { useEffect } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useServices } from '../hooks/useServices';
import type { MainNavigationRef } from './useBannerNavigation';

/** Shows the group link that the user opened, once the app is registered and unlocked. */
export function useGroupLinkNavigation(navigationRef: MainNavigationRef): void {
  const { groupLinks } = useServices();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const codeText = useAppSelector(state => state.groupLink.pendingUrl);
  const isSetupPending = useLiveQuery(
    ({ notifications }) => notifications.isSetupPending(),
    [],
  );
  useEffect(() => {
    if (codeText !== null && !isLocked && !isSetupPending) {
      groupLinks.markLinkShown();
      navigationRef.navigate('JoinGroup', { codeText });
    }
  }, [codeText, groupLinks, isLocked, isSetupPending, navigationRef]);
}
