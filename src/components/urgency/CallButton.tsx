import Phone from 'lucide-react-native/icons/phone';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { t } from '../../i18n';
import { Button } from '../../ui';

/** Only an accepted connection has a known and confirmed phone number. */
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
      label={t('contacts.call')}
      aria-label={t('urgency.call', { name })}
      onPress={() => startCall(phone)}
    />
  ) : null;
}
