import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { idSchema } from '@wardline/protocol';
import {
  assertStoreMarked,
  checkMarker,
  markStore,
} from '../media/storeMarker';
import { createDirectoryStore } from '../mediaStore/directoryStore';
import type { MediaStore } from '../mediaStore/mediaStore';
import { listAuditCopyKeys } from '../restore/auditCopies';
import type { Command } from './command';
import { UsageError } from './parseTarget';

const CONCURRENT_COPY_COUNT = 8;

async function* listStoredKeys(store: MediaStore): AsyncGenerator<string> {
  for await (const key of store.listKeys('')) {
    if (idSchema.safeParse(key).success) {
      yield key;
    }
  }
  yield* await listAuditCopyKeys(store);
}

async function hashObject(store: MediaStore, key: string) {
  const object = await store.openObject(key);
  const hash = createHash('sha256');
  await object?.body.forEach(chunk => void hash.update(chunk));
  return object && hash.digest('hex');
}

/** Objects never change and writes are atomic, so one of equal size is complete. Running servers may delete any. */
async function copyObject(
  source: MediaStore,
  target: MediaStore,
  key: string,
): Promise<'copiedCount' | 'skippedCount'> {
  const targetStats = await target.statObject(key);
  const object = await source.openObject(key);
  try {
    if (!object || object.byteCount === targetStats?.byteCount) {
      return 'skippedCount';
    }
    await target.writeObject(key, object.body);
  } finally {
    object?.body.destroy();
  }
  const expectedHash = await hashObject(source, key);
  if (expectedHash && expectedHash !== (await hashObject(target, key))) {
    await target.deleteObject(key);
    throw new Error(
      `the bucket returned other bytes than it received: key=${key}`,
    );
  }
  return 'copiedCount';
}

export const copyMediaCommand: Command = {
  name: 'copy-media',
  operand: 'DIRECTORY',
  summary: 'Copy the files that MEDIA_BUCKET_URL lacks from a media directory',
  options: [
    {
      name: 'final',
      summary: 'Every server is stopped; let servers use the bucket',
    },
  ],
  async runCommand(context, operand) {
    const { config, mediaStore, options } = context;
    if (typeof config.mediaLocation === 'string') {
      throw new UsageError('copy-media: MEDIA_BUCKET_URL is not set');
    }
    const directory = resolve(operand);
    const source = createDirectoryStore(directory);
    await assertStoreMarked({
      ...context,
      config: { ...config, mediaLocation: directory },
      mediaStore: source,
    });
    await checkMarker(context);
    await mediaStore.assertWritable();
    const counts = { copiedCount: 0, skippedCount: 0 };
    await Readable.from(listStoredKeys(source)).forEach(
      async key => {
        const outcome = await copyObject(source, mediaStore, key);
        counts[outcome]++;
      },
      { concurrency: CONCURRENT_COPY_COUNT },
    );
    if (options.final) {
      await markStore(context);
    }
    return [
      `Copied the media directory: copiedCount=${counts.copiedCount} skippedCount=${counts.skippedCount}`,
      options.final
        ? 'Start every server with MEDIA_BUCKET_URL'
        : 'Stop every server, then repeat the command with --final',
    ].join('\n');
  },
};
