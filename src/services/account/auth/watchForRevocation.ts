import type { SessionContext } from '../../infrastructure/context/sessionContext';

/** A replaced session has no socket, so it detects its revocation only from the rejection of a request. */
export function watchForRevocation({
  platform: { appLifecycle, networkMonitor },
  api,
  scheduler,
}: Pick<SessionContext, 'api' | 'platform' | 'scheduler'>): void {
  function checkSession(): void {
    scheduler.runInBackground(() => api.callRoute('getAccount', {}));
  }

  scheduler.addCleanup(
    networkMonitor.addListener(isOnline => isOnline && checkSession()),
  );
  scheduler.addCleanup(
    appLifecycle.addListener(state => state === 'active' && checkSession()),
  );
  checkSession();
}
