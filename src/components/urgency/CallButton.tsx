import Phone from 'lucide-react-native/icons/phone';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { contactsText } from '../../i18n/contacts';
import { urgencyText } from '../../i18n/urgency';
import { Button } from '../../ui';

/** Only an accepted connection has a number that is known and not in doubt. */
export function CallButton({ userId }: { userId: string }) {
  const startCall = usePhoneCall();
  const { contact, name } = useLiveQuery(
    ({ contacts, names }) => ({
      contact: contacts.getContact(userId),
      name: names.getPersonName(userId),
    }),
    [userId],
  );
  const phone = contact?.state === 'accepted' && contact.phone;
  return phone ? (
    <Button
      variant="inverted"
      size="small"
      icon={Phone}
      label={contactsText.call}
      aria-label={urgencyText.formatCall(name)}
      onPress={() => startCall(phone)}
    />
  ) : null;
}
