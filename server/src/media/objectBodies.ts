import type { Readable } from 'node:stream';
import { createFieldError } from '@wardline/protocol';
import type { MediaStore, OpenedObject } from '../mediaStore/mediaStore';
import { assertStoreMarked, type StoreContext } from './storeMarker';

export function assertBodySize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw createFieldError(
      'payload_too_large',
      'body',
      `expected at most ${maxByteCount} bytes`,
    );
  }
}

async function* readRequestBody(request: Readable, maxByteCount: number) {
  let byteCount = 0;
  try {
    // Destroying the request would close the connection before a rejection is sent.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      assertBodySize(byteCount, maxByteCount);
      yield chunk;
    }
  } catch (error) {
    throw request.readableAborted
      ? createFieldError('invalid_request', 'body', 'upload was interrupted')
      : error;
  }
}

/** Returns the byte count. */
export function storeRequestBody(
  mediaStore: MediaStore,
  objectKey: string,
  request: Readable,
  maxByteCount: number,
): Promise<number> {
  return mediaStore.writeObject(
    objectKey,
    readRequestBody(request, maxByteCount),
  );
}

/** Returns null only when the deployment's own store lacks the object. */
export async function findStoredObject<Result>(
  context: StoreContext,
  findObject: (mediaStore: MediaStore) => Promise<Result | null>,
): Promise<Result | null> {
  const object = await findObject(context.mediaStore);
  if (object) {
    return object;
  }
  await assertStoreMarked(context);
  // The store may have returned since the first attempt.
  return findObject(context.mediaStore);
}

export function openStoredObject(
  context: StoreContext,
  objectKey: string,
): Promise<OpenedObject | null> {
  return findStoredObject(context, store => store.openObject(objectKey));
}
