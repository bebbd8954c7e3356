import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { t } from '../../i18n';
import { StatusPill } from '../../ui';

export function VerificationPill({ isVerified }: { isVerified: boolean }) {
  return isVerified ? (
    <StatusPill
      label={t('contacts.verified')}
      tone="success"
      icon={BadgeCheck}
    />
  ) : (
    <StatusPill label={t('contacts.selfDeclared')} />
  );
}
