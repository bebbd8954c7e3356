import {
  decodeUtf8,
  parseInput,
  parseJson,
  routes,
  type Transfer,
} from '@wardline/protocol';
import { encodePart } from './archiveFormat';
import type { PartWriter } from './archiveWriter';
import { createPartCipher } from './transferCipher';
import { TransferError } from './transferError';
import type { TransferContext, TransferRun } from './transferRun';

/** Skips the parts that the server already has. Each upload overlaps the preparation of the next part. */
export function createPartUploader(
  { api, platform: { crypto } }: TransferContext,
  run: TransferRun,
  transferKey: string,
  { transferId, partCount: uploadedCount }: Transfer,
) {
  const cipher = createPartCipher(crypto, transferKey);
  let nextIndex = 0;
  let upload = Promise.resolve();

  async function uploadPart(partIndex: number, body: Uint8Array) {
    const path = `/transfers/${transferId}/parts/${partIndex}`;
    const transfer = await run.fetchTransfer(async () => {
      const response = await api.sendRequest({ method: 'PUT', path, body });
      return parseInput(
        routes.getTransfer.output,
        parseJson(decodeUtf8(response)),
        'unavailable',
      );
    });
    // A restore has lost the acceptance.
    if (transfer.partCount <= partIndex) {
      throw new TransferError(
        'corrupted',
        `partIndex=${partIndex} partCount=${transfer.partCount}`,
      );
    }
    run.showProgress(transfer);
  }

  const writePart: PartWriter = async loadEntries => {
    const partIndex = nextIndex++;
    if (partIndex >= uploadedCount) {
      const entries = await loadEntries();
      // A part's encryption cannot yield, so it gets a task of its own.
      await run.scheduler.yieldToEventLoop();
      const body = cipher.encryptPart(partIndex, encodePart(entries));
      await Promise.all([upload, run.scheduler.yieldToEventLoop()]);
      upload = uploadPart(partIndex, body);
      // The next call, or `waitForUploads`, rejects with this error.
      upload.catch(() => {});
    }
  };
  return { writePart, waitForUploads: () => upload };
}
