import { t } from '../i18n';
import { useLiveQuery } from './useLiveQuery';
import { usePhoneCall } from './usePhoneCall';

/** Null unless `userId` is an accepted connection, because only those have a known and confirmed phone number. */
export function useContactCall(userId: string | null) {
  const startCall = usePhoneCall();
  const callee = useLiveQuery(
    ({ contacts, names }) => {
      const contact = userId ? contacts.getContact(userId) : undefined;
      return contact?.state === 'accepted' && contact.phone
        ? {
            phone: contact.phone,
            name: names.getPersonName(contact.profile.userId),
          }
        : null;
    },
    [userId],
  );
  return (
    callee && {
      label: t('urgency.call', { name: callee.name }),
      onPress: () => startCall(callee.phone),
    }
  );
}
