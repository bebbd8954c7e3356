import type { MemberIdentity } from '@wardline/protocol';
import Check from 'lucide-react-native/icons/check';
import { useIsKeyChecked } from '../../hooks/useIsKeyChecked';
import { t } from '../../i18n';
import { StatusPill } from '../../ui';

export function CodeCheckedPill({ userId, identityPublicKey }: MemberIdentity) {
  const isChecked = useIsKeyChecked({ userId, identityPublicKey });
  return isChecked ? (
    <StatusPill label={t('safetyCode.checked')} tone="success" icon={Check} />
  ) : null;
}
