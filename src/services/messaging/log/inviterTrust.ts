import type { MemberIdentity } from '@wardline/protocol';
import { ChainFaultError } from '../conversations/conversationStore';
import type { MessageStores } from '../stores/messageStores';

/** The author of the control event that admits this device. */
export interface Inviter extends MemberIdentity {
  /** An admin who approves a replacement device's return to a group need not be a connection. */
  readonly isGroupApproval: boolean;
  /** Nor need the admin of a community that this user has asked to join. */
  readonly isRequestedAdmission?: boolean;
}

export type InviterTrust = 'trusted' | 'not_connected' | 'key_mismatch';

export class UntrustedInviterError extends ChainFaultError {
  readonly inviter: Inviter;

  constructor(inviter: Inviter, conversationId: string) {
    super('untrusted_inviter', conversationId);
    this.inviter = inviter;
  }
}

export function getInviterTrust(
  {
    contacts,
    pinnedKeys,
    profiles,
  }: Pick<MessageStores, 'contacts' | 'pinnedKeys' | 'profiles'>,
  { userId, identityPublicKey, isGroupApproval, isRequestedAdmission }: Inviter,
): InviterTrust {
  const state = contacts.getContact(userId)?.state;
  // A pinned key outlives its connection, so a group that a since deleted account created still opens.
  const isConnected =
    state === 'unconfirmed' ||
    (state !== 'blocked' && pinnedKeys.getPinnedKey(userId) !== null);
  if (
    !isConnected &&
    !isRequestedAdmission &&
    !(isGroupApproval && profiles.isReplacementDevice())
  ) {
    return 'not_connected';
  }
  return pinnedKeys.conflictsWithPinnedKey(userId, identityPublicKey)
    ? 'key_mismatch'
    : 'trusted';
}
