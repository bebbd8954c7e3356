import type { MemberIdentity } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** Whether the user has compared the safety code of `identityPublicKey`. */
export function useIsKeyChecked({
  userId,
  identityPublicKey,
}: MemberIdentity): boolean {
  return useLiveQuery(
    ({ pinnedKeys }) => pinnedKeys.isKeyChecked(userId, identityPublicKey),
    [identityPublicKey, userId],
  );
}
