import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { t } from '../../i18n';
import { Notice } from '../../ui';

/** An online sign-out is usually confirmed sooner, and then the warning does not flash. */
const DISPLAY_DELAY_MS = 600;

export function PendingSignOutNotice() {
  const isPending = useAppSelector(state => state.signOut.isPending);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isPending &&
    hasDelayElapsed && (
      <Notice
        tone="warning"
        {...t('presence.pendingSignOut', { returnObjects: true })}
      />
    )
  );
}
