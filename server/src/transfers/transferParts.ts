import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  MAX_TRANSFER_PART_BYTES,
  ProtocolError,
  type Transfer,
} from '@wardline/protocol';
import { openStoredObject, storeRequestBody } from '../media/objectBodies';
import { assertStoreWritable } from '../media/storeMarker';
import type { OpenedObject } from '../mediaStore/mediaStore';
import { createQuotaError } from '../rateLimits/rateLimits';
import {
  changeTransfer,
  type TransferCall,
  type TransferContext,
} from './lockedTransfer';

/** Each part counts as at least this much of the quota, which bounds the number of files. */
const MIN_CHARGED_PART_BYTES = 100_000;

interface PartCall extends TransferCall {
  readonly partIndex: number;
}

/** Parts are stored in order, and never replaced. Any other upload is discarded, and the result shows where to resume. */
export async function storePart(
  context: TransferContext,
  call: PartCall,
  body: Readable,
): Promise<Transfer> {
  const { mediaStore } = context;
  const { limits } = context.config;
  const { transferId, partIndex } = call;
  const transfer = await changeTransfer(context, call, ['source']);
  if (transfer.state !== 'accepted' || transfer.partCount !== partIndex) {
    return transfer;
  }
  await assertStoreWritable(context);
  const objectKey = randomUUID();
  // Stays true after a commit with an unknown outcome. Retention deletes a file that has no row.
  let mayHaveRow = false;
  try {
    const byteCount = await storeRequestBody(
      mediaStore,
      objectKey,
      body,
      MAX_TRANSFER_PART_BYTES,
    );
    return await changeTransfer(
      context,
      call,
      ['source'],
      async (row, transaction) => {
        if (row.part_count !== partIndex) {
          return null;
        }
        const totalByteCount = Number(row.uploaded_byte_count) + byteCount;
        if (
          Math.max(totalByteCount, partIndex * MIN_CHARGED_PART_BYTES) >
          limits.transferQuotaBytes
        ) {
          throw createQuotaError(limits, 'transferQuotaBytes');
        }
        await transaction
          .insertInto('transfer_parts')
          .values({
            transfer_id: transferId,
            part_index: partIndex,
            object_key: objectKey,
          })
          .execute();
        mayHaveRow = true;
        return {
          part_count: partIndex + 1,
          uploaded_byte_count: totalByteCount,
        };
      },
    );
  } finally {
    if (!mayHaveRow) {
      await mediaStore.deleteObject(objectKey);
    }
  }
}

export async function openPart(
  context: TransferContext,
  call: PartCall,
): Promise<OpenedObject> {
  const { transferId, partIndex } = call;
  const { state } = await changeTransfer(context, call, ['target']);
  const part =
    state === 'accepted' &&
    (await context.database
      .selectFrom('transfer_parts')
      .select('object_key')
      .where('transfer_id', '=', transferId)
      .where('part_index', '=', partIndex)
      .executeTakeFirst());
  const object = part && (await openStoredObject(context, part.object_key));
  if (!object) {
    throw new ProtocolError(
      'not_found',
      `part does not exist: transferId=${transferId} partIndex=${partIndex}`,
    );
  }
  return object;
}
