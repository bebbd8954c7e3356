import {
  type ChainMember,
  type ChainState,
  type ControlSubmission,
  getNextRotationEpoch,
  type Prekey,
  type SealedKey,
  signControlEvent,
  type SignedControlEvent,
  verifyPrekey,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { KEY_BYTES } from '../../infrastructure/e2ee/aead';
import {
  computeEpochCommitment,
  deriveEpochKey,
  sealEpochSecret,
} from '../../infrastructure/e2ee/epochSecret';
import {
  encryptTitle,
  type SaltedTitle,
} from '../../infrastructure/e2ee/titleCipher';

/** Each step of a seal is a separate WebCrypto operation, so one seal at a time leaves the thread mostly idle. */
export const SEAL_CONCURRENCY = 3;

/**
 * Builds the `rotate_key` event that follows `chain`, with a sealed copy of a new secret for each of its members.
 * A prekey counts only if the member's key in the chain signed it, so the server cannot insert a reader.
 */
export async function buildRotation(
  {
    api,
    crypto,
    identity,
    scheduler,
  }: Pick<SessionContext, 'api' | 'crypto' | 'identity' | 'scheduler'>,
  chain: ChainState,
  ownPrekey: Prekey,
  title: SaltedTitle | null,
): Promise<{
  event: SignedControlEvent;
  sealedKeys: ControlSubmission['sealedKeys'];
}> {
  const { conversationId, members } = chain;
  const epoch = getNextRotationEpoch(chain);
  const secret = crypto.getRandomBytes(KEY_BYTES);
  const { keys } = await api.callRoute('queryKeys', {
    userIds: members.map(member => member.userId),
  });
  const prekeys = new Map(
    keys.map(({ userId, prekey }) => [userId, prekey]),
  ).set(identity.userId, ownPrekey);

  async function sealToMember({ userId, identityPublicKey }: ChainMember) {
    const prekey = prekeys.get(userId);
    return prekey && verifyPrekey(crypto, userId, identityPublicKey, prekey)
      ? sealEpochSecret(
          crypto,
          { conversationId, epoch, userId },
          prekey,
          secret,
        )
      : null;
  }

  const sealedCopies = new Map<ChainMember, SealedKey | null>();
  const remainingMembers = members.values();
  await Promise.all(
    Array.from({ length: SEAL_CONCURRENCY }, () =>
      scheduler.forEachInTimeSlices(remainingMembers, async member =>
        sealedCopies.set(member, await sealToMember(member)),
      ),
    ),
  );
  const sealedKeys = members.flatMap(member => {
    const sealedKey = sealedCopies.get(member);
    return sealedKey ? { userId: member.userId, ...sealedKey } : [];
  });
  const omittedUserIds = members
    .filter(member => !sealedCopies.get(member))
    .map(member => member.userId);

  const event = signControlEvent(conversationId, chain, identity, {
    type: 'rotate_key',
    epoch,
    commitment: computeEpochCommitment(crypto, conversationId, epoch, secret),
    encryptedTitle:
      title &&
      encryptTitle(
        crypto,
        conversationId,
        deriveEpochKey(crypto, identity, { ...chain, epoch }, secret),
        title,
      ),
    omittedUserIds,
  });
  return { event, sealedKeys };
}
