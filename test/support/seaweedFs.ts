import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { findFreePort, startExternalService } from './externalService';

const PROBE_OBJECT = { Bucket: 'probe', Key: 'probe' };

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
    new S3({
      endpoint,
      region: 'us-east-1',
      forcePathStyle: true,
      defaultsMode: 'standard',
      maxAttempts: 1,
      credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    }),
    s3 => s3.destroy(),
  );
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
        // A restarted master waits this long before it elects itself.
        'master.electionTimeout': '500ms',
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
    // The gateway listens before the volume server has registered, so only a write shows readiness.
    async isReady() {
      await client
        .headBucket(PROBE_OBJECT)
        .catch(() => client.createBucket(PROBE_OBJECT));
      return client.putObject({ ...PROBE_OBJECT, Body: randomBytes(4096) });
    },
  });
  return {
    ...service,
    /** Returns a value for `MEDIA_BUCKET_URL`. */
    async createBucket(): Promise<string> {
      const bucketName = `media-${randomBytes(8).toString('hex')}`;
      await client.createBucket({ Bucket: bucketName });
      return Object.assign(new URL(bucketName, endpoint), {
        username: accessKey,
        password: encodeURIComponent(secretKey),
      }).href;
    },
  };
}
