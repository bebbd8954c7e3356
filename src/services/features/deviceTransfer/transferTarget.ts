import {
  decodeBase64,
  encodeBase64,
  encodeTransferCommitForSigning,
  encodeUtf8,
} from '@wardline/protocol';
import { getDeviceName } from '../../account/auth/getDeviceName';
import { generatePrekey } from '../../account/prekeys/prekeys';
import { generateKey } from '../../infrastructure/e2ee/aead';
import { deriveIdentity } from '../../infrastructure/e2ee/identity';
import {
  assertDefined,
  ignoreErrorCode,
} from '../../infrastructure/runtime/errors';
import type { TargetTransfer } from '../../infrastructure/storage/storedTransfer';
import { ALL_STORE_IDS } from '../../infrastructure/storage/storeLayout';
import { decodePart, type Manifest, PART_BYTES } from './archiveFormat';
import { createArchiveReader } from './archiveReader';
import { assertCanOpen, getReleaseVersions } from './releaseVersions';
import { createHandshakeCipher, createPartCipher } from './transferCipher';
import { parseTransferCode } from './transferCode';
import { TransferError } from './transferError';
import {
  isTransientError,
  isUnknownTransferError,
  type TransferContext,
  type TransferRun,
  type TransferSide,
} from './transferRun';

/** MMKV doubles a file that is full, and compacts it through a padding of the same size. */
const RECORD_SPACE_FACTOR = 3;
/** For what the source receives during the transfer, and for the first use. */
const SPARE_BYTES = 100_000_000;

/** Rejects with a `TransferError` unless this device can take the open transfer. Changes nothing. */
export async function inspectOffer(
  { api, platform, catalogue }: TransferContext,
  enteredCode: string,
) {
  const open = await api
    .callRoute('getTransferOffer', {})
    .catch(ignoreErrorCode('not_found'));
  if (!open) {
    throw new TransferError('no_offer', 'route=getTransferOffer');
  }
  const { transferId } = open;
  const code = parseTransferCode(enteredCode);
  const offer = createHandshakeCipher(platform.crypto, {
    transferId,
    code,
  }).decryptHandshake('offer', open.offer);
  if (!offer) {
    throw new TransferError('wrong_code', `transferId=${transferId}`);
  }
  assertCanOpen(
    getReleaseVersions(platform.deviceInfo, catalogue),
    offer.versions,
  );
  const requiredByteCount =
    offer.fileByteCount +
    RECORD_SPACE_FACTOR * offer.recordByteCount +
    SPARE_BYTES;
  const freeByteCount = await platform.fileStorage.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new TransferError(
      'insufficient_space',
      `required=${requiredByteCount} free=${freeByteCount}`,
      requiredByteCount - freeByteCount,
    );
  }
  return { transferId, code };
}

export async function createTargetTransfer(
  context: TransferContext,
  enteredCode: string,
): Promise<TargetTransfer> {
  const { crypto, deviceInfo } = context.platform;
  const offer = await inspectOffer(context, enteredCode);
  const keyPair = await crypto.keySealer.generateKeyPair();
  return {
    ...offer,
    role: 'target',
    isExclusive: true,
    isCommitPossible: false,
    request: createHandshakeCipher(crypto, offer).encryptHandshake('request', {
      publicKey: encodeBase64(keyPair.publicKey),
      deviceName: await getDeviceName(deviceInfo),
    }),
    privateKey: encodeBase64(keyPair.privateKey),
    dbKey: generateKey(crypto),
    commit: null,
  };
}

export function createTargetSide(
  context: TransferContext,
  stored: TargetTransfer,
): TransferSide {
  const { api, secrets, platform } = context;
  const { crypto } = platform;
  const { transferId, request, dbKey } = stored;
  const readSession = async () =>
    assertDefined(await secrets.readSecret('session'), 'session keychain item');

  async function waitForAcceptance(run: TransferRun) {
    const deviceName = await getDeviceName(platform.deviceInfo);
    const { sealedSecret } = await run.pollTransfer(
      () => api.callRoute('requestTransfer', { transferId, request }),
      ({ state }) => {
        if (state === 'open') {
          run.updateState({
            step: { kind: 'awaitingConfirmation', deviceName },
          });
        }
        return state === 'accepted';
      },
    );
    return createPartCipher(
      crypto,
      await createHandshakeCipher(crypto, stored).openTransferKey(
        stored.privateKey,
        sealedSecret ?? '',
      ),
    );
  }

  /** Each download overlaps the storing of the previous part. */
  async function receiveArchive(
    run: TransferRun,
    cipher: ReturnType<typeof createPartCipher>,
  ): Promise<Manifest> {
    const archive = createArchiveReader(context, run, dbKey);

    async function downloadPart(partIndex: number): Promise<Uint8Array> {
      const reportProgress = () =>
        api.callRoute('reportTransferProgress', {
          transferId,
          storedByteCount: archive.getCursor().byteCount,
        });
      await run.pollTransfer(reportProgress, transfer => {
        run.showProgress(transfer);
        return transfer.partCount > partIndex;
      });
      const path = `/transfers/${transferId}/parts/${partIndex}`;
      const encrypted = await run
        .sendRequest(() =>
          api.sendRequest({
            method: 'GET',
            path,
            responseByteCount: PART_BYTES,
          }),
        )
        .catch(ignoreErrorCode('not_found'));
      if (!encrypted) {
        // An abort deletes the parts too.
        await run.fetchTransfer(reportProgress);
        throw new TransferError('corrupted', `missingPartIndex=${partIndex}`);
      }
      return encrypted;
    }

    let partIndex = archive.getCursor().partCount;
    let encrypted = await downloadPart(partIndex);
    for (;;) {
      const entries = decodePart(cipher.decryptPart(partIndex, encrypted));
      if (entries[0]?.type === 'manifest') {
        return archive.verifyManifest(entries[0]);
      }
      [encrypted] = await Promise.all([
        downloadPart(++partIndex),
        archive.storePart(entries, encrypted.length),
      ]);
    }
  }

  /** The session publishes the fresh prekey after its first sync. The others open what was sealed until then. */
  async function prepareCommit(run: TransferRun) {
    const cipher = await waitForAcceptance(run);
    const { identityPrivateKey, prekeys } = await receiveArchive(run, cipher);
    const { userId, sessionToken } = await readSession();
    const identity = deriveIdentity(
      crypto,
      userId,
      decodeBase64(identityPrivateKey),
    );
    const freshPrekey = await generatePrekey(
      crypto,
      identity,
      platform.clock.getWallTimeMs(),
    );
    const signature = identity.signMessage(
      encodeTransferCommitForSigning(
        transferId,
        crypto.computeSha256(encodeUtf8(sessionToken)),
      ),
    );
    const commit = {
      signature: encodeBase64(signature),
      receipt: cipher.receipt,
      deviceName: await getDeviceName(platform.deviceInfo),
    };
    await run.runWrite(async () => {
      await secrets.writeSecret('keys', { identityPrivateKey, dbKey });
      await secrets.writeSecret('prekeys', [...prekeys, freshPrekey]);
      await secrets.writeSecret('transfer', {
        ...stored,
        isCommitPossible: true,
        commit,
      });
    });
    return commit;
  }

  return {
    async runTransfer(run) {
      const commit = stored.commit ?? (await prepareCommit(run));
      // After a restore this device may hold the only copy, so it waits until the operator has reapplied the commit.
      const { state } = await run.fetchTransfer(
        () => api.callRoute('commitTransfer', { transferId, ...commit }),
        error => isTransientError(error) || isUnknownTransferError(error),
      );
      throw new TransferError('corrupted', `state=${state} expected=committed`);
    },

    async applyCommit() {
      await secrets.writeSecret('session', {
        ...(await readSession()),
        phase: 'active',
      });
    },

    async applyAbort() {
      for (const name of ['keys', 'prekeys', 'pin']) {
        await platform.secureStorage.removeItem(name);
      }
      ALL_STORE_IDS.forEach(storeId =>
        platform.keyValueStorage.deleteStore(storeId),
      );
      await platform.fileStorage.deleteAllFiles();
    },
  };
}
