import {
  type ChainMember,
  type ChainState,
  type ControlSubmission,
  getNextRotationEpoch,
  type Prekey,
  signControlEvent,
  type SignedControlEvent,
  verifyPrekey,
} from '@wardline/protocol';
import { KEY_BYTES } from '../e2ee/aead';
import {
  computeEpochCommitment,
  deriveEpochKey,
  sealEpochSecret,
} from '../e2ee/epochSecret';
import { encryptTitle, type SaltedTitle } from '../e2ee/titleCipher';
import type { SessionContext } from '../sessionContext';

/**
 * Builds the `rotate_key` event that follows `chain`, with a sealed copy of a new secret for each of its members.
 * A prekey counts only if the member's key in the chain signed it, so the server cannot insert a reader.
 */
export async function buildRotation(
  { api, crypto, identity, scheduler }: SessionContext,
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

  const sealedKeys: ControlSubmission['sealedKeys'] = [];
  const omittedUserIds: string[] = [];
  await scheduler.forEachInTimeSlices(members, async member => {
    const sealedKey = await sealToMember(member);
    if (sealedKey) {
      sealedKeys.push({ userId: member.userId, ...sealedKey });
    } else {
      omittedUserIds.push(member.userId);
    }
  });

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
