import type { MemberIdentity } from '@wardline/protocol';
import Check from 'lucide-react-native/icons/check';
import { useIsKeyChecked } from '../../hooks/useIsKeyChecked';
import { safetyCodeText } from '../../i18n/chatInfo';
import { StatusPill } from '../../ui';

export function CodeCheckedPill({ userId, identityPublicKey }: MemberIdentity) {
  const isChecked = useIsKeyChecked({ userId, identityPublicKey });
  return isChecked ? (
    <StatusPill label={safetyCodeText.checked} tone="success" icon={Check} />
  ) : null;
}
