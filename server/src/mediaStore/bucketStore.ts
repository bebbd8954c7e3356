/*
 * Every body passes through a temporary file. So a slow device holds no connection to the store, an upload has its
 * length and checksum in advance, and a download that the store interrupts fails before its response begins.
 */
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { BucketConfig } from '../config/serverConfig';
import { createLogger } from '../runtime/logger';
import {
  type MediaStore,
  MediaStoreError,
  type ObjectBody,
} from './mediaStore';
import { spoolBody } from './spoolBody';

const PROBE_KEY = '.wardline-probe';

/** Keeps only the error's code, because a store's message can quote the access key. */
function rethrowAsOutage(error: unknown): never {
  const { code, name } = error as NodeJS.ErrnoException;
  throw error instanceof MediaStoreError
    ? error
    : new MediaStoreError('MEDIA_BUCKET_URL', code ?? name);
}

const ignoreErrorNamed = (name: string) => (error: Error) =>
  error.name === name ? null : rethrowAsOutage(error);

/** The SDK would take an omitted setting from `AWS_*` variables, `~/.aws` or the instance metadata service. */
export function createBucketClient(
  { endpoint, region, credentials }: Omit<BucketConfig, 'bucketName'>,
  timeoutMs: number,
): S3Client {
  return new S3Client({
    endpoint,
    region,
    // The SDK adds properties to this object.
    credentials: { ...credentials },
    forcePathStyle: true,
    defaultsMode: 'standard',
    authSchemePreference: ['sigv4'],
    disableS3ExpressSessionAuth: true,
    useArnRegion: false,
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    userAgentAppId: 'wardline',
    retryMode: 'standard',
    maxAttempts: 2,
    // Not every store accepts the SDK's trailing checksums. Uploads carry `Content-MD5` instead.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    requestHandler: { connectionTimeout: timeoutMs, socketTimeout: timeoutMs },
    logger: createLogger('silent'),
  });
}

export function createBucketStore(
  config: BucketConfig,
  timeoutMs: number,
): MediaStore {
  const client = createBucketClient(config, timeoutMs);
  const toInput = (key: string) => ({ Bucket: config.bucketName, Key: key });
  // S3 has no request that reports free space or write permission.
  let hasLastWriteSucceeded = false;

  async function writeObject(key: string, source: ObjectBody) {
    const { body, byteCount, md5Base64 } = await spoolBody(source);
    try {
      await client.send(
        new PutObjectCommand({
          ...toInput(key),
          Body: body,
          ContentLength: byteCount,
          ContentMD5: md5Base64,
        }),
      );
      hasLastWriteSucceeded = true;
      return byteCount;
    } catch (error) {
      hasLastWriteSucceeded = false;
      rethrowAsOutage(error);
    } finally {
      body.destroy();
    }
  }

  return {
    writeObject,

    openObject: key =>
      client
        .send(new GetObjectCommand(toInput(key)))
        .then(({ Body }) => {
          const response = Body as Readable;
          return spoolBody(response).finally(() => response.destroy());
        })
        .catch(ignoreErrorNamed('NoSuchKey')),

    statObject: key =>
      client.send(new HeadObjectCommand(toInput(key))).then(
        ({ ContentLength = 0, LastModified = new Date() }) => ({
          byteCount: ContentLength,
          modifiedAt: LastModified,
        }),
        ignoreErrorNamed('NotFound'),
      ),

    async deleteObject(key) {
      await client
        .send(new DeleteObjectCommand(toInput(key)))
        .catch(ignoreErrorNamed('NoSuchKey'));
    },

    async *listKeys(prefix) {
      try {
        for await (const { Contents = [] } of paginateListObjectsV2(
          { client },
          { Bucket: config.bucketName, Prefix: prefix, Delimiter: '/' },
        )) {
          yield* Contents.flatMap(({ Key }) =>
            Key && Key !== prefix ? Key : [],
          );
        }
      } catch (error) {
        rethrowAsOutage(error);
      }
    },

    async assertWritable() {
      if (!hasLastWriteSucceeded) {
        await writeObject(PROBE_KEY, [Buffer.from(PROBE_KEY)]);
      }
    },
  };
}
