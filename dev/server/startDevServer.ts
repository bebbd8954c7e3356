import { resolve } from 'node:path';
import { DEFAULT_POLICY, type Policy } from '@wardline/protocol';
import type { Logger } from 'pino';
import type { CodeDelivery } from '../../server/src/codeDelivery/codeDelivery';
import { bucketUrlSchema } from '../../server/src/config/bucketUrlSchema';
import { DEFAULT_LIMITS, type Limits } from '../../server/src/config/limits';
import { MARKER_KEY } from '../../server/src/media/storeMarker';
import { createDirectoryStore } from '../../server/src/mediaStore/directoryStore';
import type { PageGateway } from '../../server/src/paging/pageGateway';
import type { ServerConfig } from '../../server/src/config/serverConfig';
import { type ServerClock, systemClock } from '../../server/src/runtime/clock';
import { createLogger } from '../../server/src/runtime/logger';
import {
  type RunningServer,
  type ServerOptions,
  startServer,
} from '../../server/src/startServer';
import { getDatabaseId } from './database';
import { allowLoopbackOrigins, registerDevRoutes } from './devRoutes';
import {
  createRecordingCodeDelivery,
  type RecordingCodeDelivery,
} from './recordingCodeDelivery';
import {
  createRecordingPageGateway,
  type RecordingPageGateway,
} from './recordingPageGateway';

const DEV_SERVER_SECRET = 'development-secret-for-loopback-only';
/** A browser's preconnected sockets never count as idle. */
const DEV_SHUTDOWN_GRACE_PERIOD_MS = 1000;

export interface DevServerOptions extends Pick<
  ServerOptions,
  'registerExtraRoutes' | 'wrapSignalBus'
> {
  /** Defaults to a free port. */
  readonly port?: number;
  readonly databaseUrl: string;
  readonly natsUrl?: string;
  readonly mediaDirectory?: string;
  /** Takes precedence over `mediaDirectory`. */
  readonly mediaBucketUrl?: string;
  readonly trustedProxies?: readonly string[];
  readonly policy?: Partial<Policy>;
  readonly registrationPolicy?: ServerConfig['registrationPolicy'];
  readonly smsCountries?: ServerConfig['smsCountries'];
  readonly limits?: Partial<Limits>;
  readonly isVoiceAvailable?: boolean;
  /** Delivers codes instead of the recorder. */
  readonly codeDelivery?: CodeDelivery;
  /** Delivers pages instead of the recorder. */
  readonly pageGateway?: PageGateway;
  readonly clock?: ServerClock;
  readonly logger?: Logger;
}

export interface DevServer extends RunningServer {
  readonly codeDelivery: RecordingCodeDelivery;
  readonly pageGateway: RecordingPageGateway;
}

/** Always listens on loopback, because `/dev/codes` lets a caller sign in as anyone. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const { clock = systemClock, logger = createLogger('warn') } = options;
  const codeDelivery = createRecordingCodeDelivery(
    clock,
    options.isVoiceAvailable,
  );
  const pageGateway = createRecordingPageGateway(
    clock,
    options.isVoiceAvailable,
  );
  // A server that found another database's audit copies would report a restore.
  const mediaDirectory =
    options.mediaDirectory ??
    resolve('.dev-data', await getDatabaseId(options.databaseUrl));
  // The development database can outlive a checkout and its media directory.
  const directoryStore = createDirectoryStore(mediaDirectory);
  if (!(await directoryStore.statObject(MARKER_KEY))) {
    await directoryStore.writeObject(MARKER_KEY, []);
  }
  const server = await startServer({
    config: {
      databaseUrl: options.databaseUrl,
      natsUrl: options.natsUrl,
      host: '127.0.0.1',
      port: options.port ?? 0,
      serverSecret: DEV_SERVER_SECRET,
      mediaLocation:
        bucketUrlSchema.optional().parse(options.mediaBucketUrl) ??
        mediaDirectory,
      trustedProxies: options.trustedProxies ?? [],
      metricsPort: null,
      policy: { ...DEFAULT_POLICY, ...options.policy },
      registrationPolicy: options.registrationPolicy ?? 'open',
      smsCountries: options.smsCountries ?? null,
      limits: {
        ...DEFAULT_LIMITS,
        shutdownGracePeriodMs: DEV_SHUTDOWN_GRACE_PERIOD_MS,
        ...options.limits,
      },
    },
    codeDelivery: options.codeDelivery ?? codeDelivery,
    pageGateway: options.pageGateway ?? pageGateway,
    clock,
    logger,
    wrapSignalBus: options.wrapSignalBus,
    registerExtraRoutes(app, context) {
      allowLoopbackOrigins(app);
      registerDevRoutes(app, context, codeDelivery, pageGateway);
      options.registerExtraRoutes?.(app, context);
    },
  });
  return { ...server, codeDelivery, pageGateway };
}
