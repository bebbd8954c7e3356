import type { MemberIdentity } from '@wardline/protocol';
import Check from 'lucide-react-native/icons/check';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { safetyCodeText } from '../../i18n/chatInfo';
import { StatusPill } from '../../ui';

export function CodeCheckedPill({ userId, identityPublicKey }: MemberIdentity) {
  const isChecked = useLiveQuery(
    ({ pinnedKeys }) => pinnedKeys.isKeyChecked(userId, identityPublicKey),
    [identityPublicKey, userId],
  );
  return isChecked ? (
    <StatusPill label={safetyCodeText.checked} tone="success" icon={Check} />
  ) : null;
}
