import { DEFAULT_LIMITS } from '../../../server/src/config/limits';
import { startNatsServer } from '../../support/natsServer';
import { startSeaweedFs } from '../../support/seaweedFs';

const OUTAGE_LOG_TEXTS = {
  nats: 'NATS is unavailable',
  bucket: 'MEDIA_BUCKET_URL is not usable',
};
/** Covers both attempts of a request that began during the outage. */
const MAX_OUTAGE_LOG_DELAY_MS = 2 * DEFAULT_LIMITS.mediaBucketTimeoutMs;

export type ServiceName = keyof typeof OUTAGE_LOG_TEXTS;

/** The NATS server and the bucket of `--cluster`. */
export async function startClusterServices(resources: AsyncDisposableStack) {
  const services = {
    nats: await startNatsServer(resources),
    bucket: await startSeaweedFs(resources),
  };
  /** Infinity while the service is down. */
  const restartTimesMs = new Map<ServiceName, number>();

  return {
    variables: {
      NATS_URL: services.nats.url,
      MEDIA_BUCKET_URL: services.bucket.bucketUrl,
    },

    async killService(name: ServiceName): Promise<void> {
      restartTimesMs.set(name, Infinity);
      await services[name].kill();
    },

    /** Does nothing while the service runs. */
    async restartService(name: ServiceName): Promise<void> {
      if (restartTimesMs.get(name) === Infinity) {
        await services[name].start();
        restartTimesMs.set(name, performance.now());
      }
    },

    isOutageLogLine: (line: string) =>
      // The schedule polls this probe until the servers have reconnected.
      line.includes('"route":"/health/signals"') ||
      restartTimesMs
        .entries()
        .some(
          ([name, restartTimeMs]) =>
            line.includes(OUTAGE_LOG_TEXTS[name]) &&
            performance.now() < restartTimeMs + MAX_OUTAGE_LOG_DELAY_MS,
        ),
  };
}

export type ClusterServices = Awaited<ReturnType<typeof startClusterServices>>;
