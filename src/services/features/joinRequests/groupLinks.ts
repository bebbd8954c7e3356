import { APP_JOIN_URL } from '@wardline/protocol';
import type { Platform, Unsubscribe } from '../../../platform';
import { setPendingGroupLink } from '../../../redux/features/groupLinkSlice';
import type { AppStore } from '../../../redux/store';
import { createDeviceSecrets } from '../../infrastructure/storage/deviceSecrets';

/** Any app or page can open a link of any length. */
const MAX_URL_LENGTH = 200;

/**
 * Receives group links. One that arrives without an open session is also stored, because the process can end during
 * registration. `platform` must be the unguarded one, which accepts a write before registration.
 */
export function createGroupLinks(
  {
    crashReporter,
    incomingLinks,
    secureStorage,
  }: Pick<Platform, 'crashReporter' | 'incomingLinks' | 'secureStorage'>,
  appStore: AppStore,
) {
  const secrets = createDeviceSecrets(secureStorage);
  const reportError = (error: unknown) => crashReporter.reportError(error);

  function receiveUrl(fullUrl: string | null): void {
    const url = fullUrl?.slice(0, MAX_URL_LENGTH);
    if (url?.toLowerCase().startsWith(APP_JOIN_URL)) {
      appStore.dispatch(setPendingGroupLink(url));
      if (appStore.getState().session.phase !== 'active') {
        secrets.writeSecret('pendingGroupLink', url).catch(reportError);
      }
    }
  }

  async function loadInitialLink(): Promise<void> {
    const launchUrl = await incomingLinks.getLaunchUrl();
    receiveUrl(launchUrl);
    const storedUrl =
      !launchUrl && (await secrets.readSecret('pendingGroupLink'));
    if (storedUrl && appStore.getState().groupLink.pendingUrl === null) {
      appStore.dispatch(setPendingGroupLink(storedUrl));
    }
  }

  return {
    /** Call whenever the UI mounts, because Android can start a new activity with a link in a running process. */
    startReceiving(): Unsubscribe {
      loadInitialLink().catch(reportError);
      return incomingLinks.addListener(receiveUrl);
    },

    markLinkShown(): void {
      appStore.dispatch(setPendingGroupLink(null));
    },

    deleteStoredLink(): void {
      secureStorage.removeItem('pendingGroupLink').catch(reportError);
    },
  };
}
