import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { contactsText } from '../../i18n/contacts';
import { StatusPill } from '../../ui';

export function VerificationPill({ isVerified }: { isVerified: boolean }) {
  return isVerified ? (
    <StatusPill
      label={contactsText.verified}
      tone="success"
      icon={BadgeCheck}
    />
  ) : (
    <StatusPill label={contactsText.selfDeclared} />
  );
}
