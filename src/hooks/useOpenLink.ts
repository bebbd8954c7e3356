import { t } from '../i18n';
import { showToast } from '../ui';
import { useServices } from './useServices';

/** Returns a function that opens a URL in another app, and shows `failureText` when none opens it. */
export function useOpenLink(
  failureText: string = t('message.links.openFailed'),
): (url: string) => void {
  const { links } = useServices().platform;
  return url =>
    links
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', text: failureText }));
}
