import { contactsText } from '../i18n/contacts';
import { showToast } from '../ui';
import { useServices } from './useServices';

/** Returns a function that opens the system dialler with an E.164 number. */
export function usePhoneCall(): (phone: string) => void {
  const { links } = useServices().platform;
  return phone =>
    links
      .openUrl(`tel:${phone}`)
      .catch(() => showToast({ tone: 'error', text: contactsText.callFailed }));
}
