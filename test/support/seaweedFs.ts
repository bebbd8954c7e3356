import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  HeadBucketCommand,
  PutObjectCommand,
} from '@aws-sdk/client-s3';
import { createBucketClient } from '../../server/src/mediaStore/bucketStore';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { findFreePort, startExternalService } from './externalService';

const FIRST_BUCKET_NAME = 'media';
const REQUEST_TIMEOUT_MS = 60_000;

async function createPortOptions(resources: AsyncDisposableStack) {
  const options: Record<string, number> = {};
  for (const component of ['master', 'volume', 'filer', 's3']) {
    options[`${component}.port`] = await findFreePort();
    const grpcPort = await findFreePort();
    options[`${component}.port.grpc`] = grpcPort;
    // No option moves these sockets.
    resources.defer(() =>
      rm(`/tmp/seaweedfs-${component}-grpc-${grpcPort}.sock`, { force: true }),
    );
  }
  return options;
}

/** An S3-compatible store that requires credentials. */
export async function startSeaweedFs(resources: AsyncDisposableStack) {
  const directory = await createTemporaryDirectory(resources, 'seaweedfs');
  const accessKey = randomBytes(8).toString('hex');
  // Real secret keys contain characters that a URL must escape.
  const secretKey = `${randomBytes(16).toString('hex')}/+`;
  const configPath = join(directory, 's3.json');
  await writeFile(
    configPath,
    JSON.stringify({
      identities: [
        {
          name: 'wardline',
          credentials: [{ accessKey, secretKey }],
          actions: ['Admin'],
        },
      ],
    }),
  );
  const portOptions = await createPortOptions(resources);
  const endpoint = `http://127.0.0.1:${portOptions['s3.port']}`;
  const client = resources.adopt(
    createBucketClient(
      {
        endpoint,
        region: 'us-east-1',
        credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
      },
      REQUEST_TIMEOUT_MS,
    ),
    s3 => s3.destroy(),
  );

  /** Only a write shows readiness: a bucket has no volume before it, and gets none while the master warms up. */
  async function prepareBucket(bucketName: string) {
    const input = { Bucket: bucketName, Key: 'probe' };
    await client
      .send(new HeadBucketCommand(input))
      .catch(() => client.send(new CreateBucketCommand(input)));
    await client.send(
      new PutObjectCommand({ ...input, Body: randomBytes(4096) }),
    );
    return client.send(new DeleteObjectCommand(input));
  }
  const getBucketUrl = (bucketName: string) =>
    Object.assign(new URL(bucketName, endpoint), {
      username: accessKey,
      password: encodeURIComponent(secretKey),
    }).href;

  const service = await startExternalService(resources, {
    command: 'weed',
    commandArguments: [
      '-logtostderr',
      'server',
      ...Object.entries({
        ...portOptions,
        ip: '127.0.0.1',
        dir: directory,
        'master.telemetry': false,
        'master.peers': 'none',
        'master.volumeSizeLimitMB': 256,
        'volume.max': 1000,
        'filer.localSocket': join(directory, 'filer.sock'),
        s3: true,
        's3.config': configPath,
        's3.localSocket': join(directory, 's3.sock'),
        's3.port.iceberg': 0,
      }).map(([name, value]) => `-${name}=${value}`),
    ],
    packageName: 'seaweedfs (conda-forge)',
    isReady: () => prepareBucket(FIRST_BUCKET_NAME),
  });
  return {
    ...service,
    /** A value for `MEDIA_BUCKET_URL`. */
    bucketUrl: getBucketUrl(FIRST_BUCKET_NAME),
    /** Returns the URL of another empty bucket. */
    async createBucket(): Promise<string> {
      const bucketName = `media-${randomBytes(8).toString('hex')}`;
      await prepareBucket(bucketName);
      return getBucketUrl(bucketName);
    },
  };
}
