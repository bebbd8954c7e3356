import { decodeBase64, type Transfer } from '@wardline/protocol';
import { deriveIdentity } from '../../infrastructure/e2ee/identity';
import { createId } from '../../infrastructure/runtime/createId';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { createEncryptedStores } from '../../infrastructure/storage/encryptedStores';
import type { SourceTransfer } from '../../infrastructure/storage/storedTransfer';
import { RECORD_STORE_IDS } from '../../infrastructure/storage/storeLayout';
import { sumByteCounts } from './archiveFormat';
import { createArchiveWriter } from './archiveWriter';
import { createPartUploader } from './partUploader';
import { getReleaseVersions } from './releaseVersions';
import { createHandshakeCipher, createPartCipher } from './transferCipher';
import { generateTransferCode } from './transferCode';
import { TransferError } from './transferError';
import type { TransferContext, TransferRun, TransferSide } from './transferRun';

/** The user's decisions, which a run reads at each poll. */
export interface SourceControls {
  /** Called for each authentic request while it is displayed. */
  isRequestConfirmed(request: string): boolean;
  isFinalStepHeld(): boolean;
}

async function openStores({ platform, secrets }: TransferContext) {
  const keys = assertDefined(
    await secrets.readSecret('keys'),
    'keys keychain item',
  );
  return createEncryptedStores(platform, decodeBase64(keys.dbKey));
}

/** Publishes the size and versions of this device's data, under a new code. */
export async function offerTransfer(
  context: TransferContext,
): Promise<SourceTransfer> {
  const { crypto, clock, fileStorage, deviceInfo } = context.platform;
  const stores = await openStores(context);
  let recordByteCount = 0;
  for (const storeId of RECORD_STORE_IDS.filter(stores.hasStore)) {
    recordByteCount += stores.getRawStore(storeId).getByteCount();
    await clock.yieldToEventLoop();
  }
  const fileByteCount = sumByteCounts(await fileStorage.listFiles());
  const stored: SourceTransfer = {
    role: 'source',
    transferId: createId(crypto),
    code: generateTransferCode(crypto),
    isExclusive: false,
    isCommitPossible: false,
    acceptance: null,
  };
  await context.api.callRoute('createTransfer', {
    transferId: stored.transferId,
    expectedByteCount: fileByteCount + recordByteCount,
    offer: createHandshakeCipher(crypto, stored).encryptHandshake('offer', {
      versions: getReleaseVersions(deviceInfo, context.catalogue),
      fileByteCount,
      recordByteCount,
    }),
  });
  return stored;
}

/** Without a receipt, only the server claims that the target has everything. The history stays, but no key that acts. */
async function retireDevice({ platform, secrets }: TransferContext) {
  const session = await secrets.readSecret('session');
  const keys = await secrets.readSecret('keys');
  if (session && keys?.identityPrivateKey) {
    const { identityPublicKey } = deriveIdentity(
      platform.crypto,
      session.userId,
      decodeBase64(keys.identityPrivateKey),
    );
    await secrets.writeSecret('session', { ...session, phase: 'replaced' });
    await secrets.writeSecret('prekeys', []);
    await secrets.writeSecret('keys', {
      dbKey: keys.dbKey,
      identityPrivateKey: null,
      identityPublicKey,
    });
  }
}

export function createSourceSide(
  context: TransferContext,
  initialTransfer: SourceTransfer,
  controls: SourceControls,
): TransferSide {
  const { api, secrets, sessionManager } = context;
  const { crypto } = context.platform;
  const { transferId, code } = initialTransfer;
  const getTransfer = () => api.callRoute('getTransfer', { transferId });
  let stored = initialTransfer;

  async function saveChanges(
    run: TransferRun,
    changes: Partial<SourceTransfer>,
  ) {
    const changed = { ...stored, ...changes };
    await run.runWrite(() => secrets.writeSecret('transfer', changed));
    stored = changed;
  }

  /** A request that was not made with the code is never displayed. */
  async function confirmRequest(run: TransferRun): Promise<void> {
    const cipher = createHandshakeCipher(crypto, stored);
    const findDevice = ({ request }: Transfer) => {
      const device = request && cipher.decryptHandshake('request', request);
      return device ? { ...device, request } : null;
    };
    const transfer = await run.pollTransfer(getTransfer, current => {
      const device = findDevice(current);
      const isConfirmed =
        !!device && controls.isRequestConfirmed(device.request);
      if (!isConfirmed) {
        run.updateState({
          step: device
            ? { kind: 'confirmingDevice', deviceName: device.deviceName }
            : { kind: 'showingCode', code },
        });
      }
      return isConfirmed;
    });
    const { request, publicKey } = assertDefined(
      findDevice(transfer),
      'confirmed request',
    );
    await saveChanges(run, {
      acceptance: { request, ...(await cipher.sealTransferKey(publicKey)) },
    });
  }

  /** Starts again when the confirmed request has been withdrawn or replaced. */
  async function acceptRequest(run: TransferRun) {
    for (;;) {
      if (!stored.acceptance) {
        await confirmRequest(run);
      }
      const { transferKey, ...handshake } = assertDefined(
        stored.acceptance,
        'acceptance',
      );
      const transfer = await run.fetchTransfer(() =>
        api.callRoute('acceptTransfer', { transferId, ...handshake }),
      );
      if (transfer.state === 'accepted') {
        return { transfer, transferKey };
      }
      if (stored.isExclusive) {
        throw new TransferError('corrupted', 'state=open expected=accepted');
      }
      await saveChanges(run, { acceptance: null });
    }
  }

  return {
    async runTransfer(run) {
      const { transfer, transferKey } = await acceptRequest(run);
      run.showProgress(transfer);
      const uploader = createPartUploader(context, run, transferKey, transfer);
      const archive = createArchiveWriter(
        context,
        run,
        await openStores(context),
        transferId,
        uploader.writePart,
      );
      await archive.writeEarlyParts();
      await uploader.waitForUploads();

      if (!stored.isExclusive) {
        // The session stays open until the target has caught up, so it is closed only for the final parts.
        await run.pollTransfer(getTransfer, current => {
          const hasCaughtUp =
            current.storedByteCount >= current.uploadedByteCount;
          if (hasCaughtUp && controls.isFinalStepHeld()) {
            run.updateState({ step: { kind: 'held' } });
            return false;
          }
          run.showProgress(current);
          return hasCaughtUp;
        });
        await saveChanges(run, { isExclusive: true });
      }
      await run.runWrite(sessionManager.suspendSession);
      await archive.writeFinalParts(() =>
        saveChanges(run, { isCommitPossible: true }),
      );
      await uploader.waitForUploads();
      return run.pollTransfer(getTransfer, current => {
        run.showProgress(current);
        return false;
      });
    },

    async applyCommit({ receipt }) {
      const transferKey = stored.acceptance?.transferKey;
      await (transferKey &&
      receipt === createPartCipher(crypto, transferKey).receipt
        ? sessionManager.wipeDevice('transferred')
        : retireDevice(context));
    },
  };
}
