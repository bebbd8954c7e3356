import { contactsText } from '../i18n/contacts';
import { useOpenLink } from './useOpenLink';

/** Returns a function that opens the system dialler with an E.164 number. */
export function usePhoneCall(): (phone: string) => void {
  const openLink = useOpenLink(contactsText.callFailed);
  return phone => openLink(`tel:${phone}`);
}
