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
/** The prekeys of a page of members arrive and are verified while the previous page is sealed. */
const PAGE_MEMBER_COUNT = 100;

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
  const asyncVerifier = { verifyEd25519: crypto.verifyEd25519Async };

  async function fetchSignedPrekeys(startIndex: number) {
    const pageMembers = members.slice(
      startIndex,
      startIndex + PAGE_MEMBER_COUNT,
    );
    const { keys } = await api.callRoute('queryKeys', {
      userIds: pageMembers.map(member => member.userId),
    });
    const prekeys = new Map(
      keys.map(({ userId, prekey }) => [userId, prekey]),
    ).set(identity.userId, ownPrekey);
    const signedPrekeys = new Map<ChainMember, Prekey>();
    const verifications: Promise<unknown>[] = [];
    await scheduler.forEachInTimeSlices(pageMembers, member => {
      const { userId, identityPublicKey } = member;
      const prekey = prekeys.get(userId);
      if (prekey) {
        verifications.push(
          verifyPrekey(asyncVerifier, userId, identityPublicKey, prekey).then(
            isSigned => isSigned && signedPrekeys.set(member, prekey),
          ),
        );
      }
    });
    await Promise.all(verifications);
    return signedPrekeys;
  }

  const sealedCopies = new Map<ChainMember, SealedKey | null>();

  async function sealToMember([member, prekey]: [ChainMember, Prekey]) {
    const target = { conversationId, epoch, userId: member.userId };
    sealedCopies.set(
      member,
      await sealEpochSecret(crypto, target, prekey, secret),
    );
  }

  let page: Map<ChainMember, Prekey> | null = await fetchSignedPrekeys(0);
  for (let endIndex = PAGE_MEMBER_COUNT; page; endIndex += PAGE_MEMBER_COUNT) {
    const remainingPrekeys: Iterable<[ChainMember, Prekey]> = page.entries();
    [page] = await Promise.all([
      endIndex < members.length ? fetchSignedPrekeys(endIndex) : null,
      ...Array.from({ length: SEAL_CONCURRENCY }, () =>
        scheduler.forEachInTimeSlices(remainingPrekeys, sealToMember),
      ),
    ]);
  }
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
