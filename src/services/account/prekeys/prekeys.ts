import {
  decodeBase64,
  encodeBase64,
  encodePrekeyForSigning,
  MAX_PREKEY_AGE_MS,
  type Prekey,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import type { CryptoProvider } from '../../../platform';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { Identity } from '../../infrastructure/e2ee/identity';
import { createId } from '../../infrastructure/runtime/createId';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { StoredPrekey } from '../../infrastructure/storage/deviceSecrets';

/** Any member can trigger a repair, and each replaced prekey stays in the keychain item for 7 days. */
const MAX_REPAIR_PREKEY_COUNT = 16;

export async function generatePrekey(
  crypto: CryptoProvider,
  identity: Identity,
  createdAt: number,
): Promise<StoredPrekey> {
  const keyPair = await crypto.keySealer.generateKeyPair();
  const unsignedPrekey = {
    prekeyId: createId(crypto),
    publicKey: encodeBase64(keyPair.publicKey),
    createdAt: Math.floor(createdAt),
  };
  const signature = encodeBase64(
    identity.signMessage(
      encodePrekeyForSigning(identity.userId, unsignedPrekey),
    ),
  );
  return {
    prekey: { ...unsignedPrekey, signature },
    privateKey: encodeBase64(keyPair.privateKey),
    replacedAt: null,
  };
}

type PrekeysDependencies = Pick<
  SessionContext,
  'api' | 'crypto' | 'identity' | 'secrets' | 'serverClock'
>;

/** Invariant: a private key is in the keychain before its public key is published. */
export function createPrekeys({
  crypto,
  identity,
  api,
  serverClock,
  secrets,
}: PrekeysDependencies) {
  const runExclusively = pLimit(1);

  async function readPrekeys(): Promise<readonly StoredPrekey[]> {
    return assertDefined(
      await secrets.readSecret('prekeys'),
      'prekeys keychain item',
    );
  }

  async function getCurrentPrekey(): Promise<Prekey> {
    return assertDefined((await readPrekeys()).at(-1), 'current prekey').prekey;
  }

  async function publishNewPrekey(): Promise<void> {
    const newPrekey = await generatePrekey(
      crypto,
      identity,
      serverClock.getEstimateMs(),
    );
    await secrets.writeSecret('prekeys', [...(await readPrekeys()), newPrekey]);
    await api.callRoute('publishPrekey', newPrekey.prekey);
  }

  /** Requires that the current prekey is published. After a restore, `offeredPrekeyId` can be one that was replaced long ago. */
  async function deleteReplacedPrekeys(
    offeredPrekeyId: string | null,
    syncStartedAt: number,
  ): Promise<void> {
    const prekeys = await readPrekeys();
    if (prekeys.length > 1) {
      const retainedPrekeys = prekeys
        .slice(0, -1)
        .map(stored => ({
          ...stored,
          replacedAt:
            stored.prekey.prekeyId === offeredPrekeyId
              ? Math.max(syncStartedAt, serverClock.getEstimateMs())
              : (stored.replacedAt ?? serverClock.getEstimateMs()),
        }))
        .filter(
          stored => syncStartedAt - stored.replacedAt < MAX_PREKEY_AGE_MS,
        );
      await secrets.writeSecret('prekeys', [
        ...retainedPrekeys,
        ...prekeys.slice(-1),
      ]);
    }
  }

  return {
    getCurrentPrekey,

    replacePrekey: () =>
      runExclusively(async () => {
        if ((await readPrekeys()).length < MAX_REPAIR_PREKEY_COUNT) {
          await publishNewPrekey();
        } else {
          await api.callRoute('publishPrekey', await getCurrentPrekey());
        }
      }),

    async findPrivateKey(prekeyId: string): Promise<Uint8Array | null> {
      const stored = (await readPrekeys()).find(
        ({ prekey }) => prekey.prekeyId === prekeyId,
      );
      return stored ? decodeBase64(stored.privateKey) : null;
    },

    /** Call after a sync of every conversation that began at the server time `syncStartedAt`. */
    maintainPrekeys(
      publishedPrekeyId: string | null,
      syncStartedAt: number,
    ): Promise<void> {
      return runExclusively(async () => {
        const currentPrekey = await getCurrentPrekey();
        // The first prekey is dated by the device clock, which may have been ahead.
        if (
          Math.abs(syncStartedAt - currentPrekey.createdAt) >= MAX_PREKEY_AGE_MS
        ) {
          await publishNewPrekey();
        } else if (currentPrekey.prekeyId !== publishedPrekeyId) {
          await api.callRoute('publishPrekey', currentPrekey);
        }
        await deleteReplacedPrekeys(publishedPrekeyId, syncStartedAt);
      });
    },
  };
}

export type Prekeys = ReturnType<typeof createPrekeys>;
