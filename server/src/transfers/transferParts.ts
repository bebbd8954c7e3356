import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  MAX_TRANSFER_PART_BYTES,
  ProtocolError,
  type Transfer,
} from '@wardline/protocol';
import {
  deleteMediaFile,
  openMediaFile,
  writeMediaFile,
} from '../media/mediaFiles';
import {
  assertVolumeMounted,
  assertVolumeWritable,
  rethrowAsOutage,
} from '../media/mediaVolume';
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
  const { mediaDirectory, limits } = context.config;
  const { transferId, partIndex } = call;
  const transfer = await changeTransfer(context, call, ['source']);
  if (transfer.state !== 'accepted' || transfer.partCount !== partIndex) {
    return transfer;
  }
  await assertVolumeWritable(context);
  const objectKey = randomUUID();
  // Stays true after a commit with an unknown outcome. Retention deletes a file that has no row.
  let mayHaveRow = false;
  try {
    const byteCount = await writeMediaFile(
      mediaDirectory,
      objectKey,
      body,
      MAX_TRANSFER_PART_BYTES,
    ).catch(rethrowAsOutage);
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
  } catch (error) {
    throw body.readableAborted
      ? new ProtocolError('invalid_request', 'body: upload was interrupted', {
          field: 'body',
        })
      : error;
  } finally {
    if (!mayHaveRow) {
      await deleteMediaFile(mediaDirectory, objectKey);
    }
  }
}

export async function openPart(
  context: TransferContext,
  call: PartCall,
): Promise<Readable> {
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
  const body =
    part &&
    (await openMediaFile(context.config.mediaDirectory, part.object_key).catch(
      rethrowAsOutage,
    ));
  if (!body) {
    // The target aborts on `not_found`, so an unmounted volume must not cause it.
    await assertVolumeMounted(context);
    throw new ProtocolError(
      'not_found',
      `part does not exist: transferId=${transferId} partIndex=${partIndex}`,
    );
  }
  return body;
}
