import type { MemberIdentity } from '@wardline/protocol';
import Check from 'lucide-react-native/icons/check';
import { t } from '../../i18n';
import { StatusPill } from '../../ui';
import { useIsKeyChecked } from './useIsKeyChecked';

export function CodeCheckedPill({ userId, identityPublicKey }: MemberIdentity) {
  const isChecked = useIsKeyChecked({ userId, identityPublicKey });
  return isChecked ? (
    <StatusPill label={t('safetyCode.checked')} tone="success" icon={Check} />
  ) : null;
}
