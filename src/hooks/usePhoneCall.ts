import { t } from '../i18n';
import { useOpenLink } from './useOpenLink';

/** Returns a function that opens the system dialler with an E.164 number. */
export function usePhoneCall(): (phone: string) => void {
  const openLink = useOpenLink(t('contacts.callFailed'));
  return phone => openLink(`tel:${phone}`);
}
