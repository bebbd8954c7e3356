import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { registerAccountRoutes } from './accounts/accountRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import type { SignalBus } from './cluster/signalBus';
import type { CodeDelivery } from './codeDelivery/codeDelivery';
import { registerCommunityRoutes } from './communities/communityRoutes';
import type { ServerConfig } from './config/serverConfig';
import { registerContactRoutes } from './contacts/contactRoutes';
import type { AccountContext } from './context/accountContext';
import { createServerContext } from './context/serverContext';
import { RosterCache } from './conversations/rosterCache';
import { assertNotificationsArrive } from './database/assertNotificationsArrive';
import { assertDatabaseUsable, closePool } from './database/connection';
import { registerDirectoryRoutes } from './directory/directoryRoutes';
import { registerGroupCodeRoutes } from './groupCodes/groupCodeRoutes';
import { closeApp } from './http/closeApp';
import { createApp } from './http/createApp';
import { listenOnPort } from './http/listenOnPort';
import { registerInviteRoutes } from './invites/inviteRoutes';
import { startJobRunner } from './jobs/startJobRunner';
import { registerJoinRequestRoutes } from './joinRequests/joinRequestRoutes';
import { prepareStore } from './media/storeMarker';
import { registerLibraryRoutes } from './library/libraryRoutes';
import { migrateDatabase } from './migrateDatabase';
import { registerProbeRoutes } from './monitoring/probeRoutes';
import { startMetricsServer } from './monitoring/startMetricsServer';
import type { PageGateway } from './paging/pageGateway';
import { registerPagingRoutes } from './paging/pagingRoutes';
import { type Pager, startPager } from './paging/startPager';
import { registerPolicyRoutes } from './policy/policyRoutes';
import { registerProfileRoutes } from './profiles/profileRoutes';
import { registerWakeRoutes } from './push/wakeTokens';
import { createRelay, type Relay } from './relay/createRelay';
import { registerReportRoutes } from './reports/reportRoutes';
import { startAuditCopying } from './restore/startAuditCopying';
import type { ServerClock } from './runtime/clock';
import { registerTeamRoutes } from './teams/teamRoutes';
import { registerTransferRoutes } from './transfers/transferRoutes';

export interface ServerOptions {
  readonly config: ServerConfig;
  readonly codeDelivery: CodeDelivery;
  readonly pageGateway: PageGateway;
  readonly clock: ServerClock;
  readonly logger: Logger;
  /** Lets an entry point observe or interrupt the publication of signals. */
  readonly wrapSignalBus?: (bus: SignalBus) => SignalBus;
  readonly registerExtraRoutes?: (
    app: FastifyInstance,
    context: AccountContext,
  ) => void;
}

export interface RunningServer {
  readonly url: string;
  readonly context: AccountContext;
  readonly relay: Relay;
  readonly pager: Pager;
  /** Finishes the requests and jobs in flight. Idempotent. */
  close(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { config, codeDelivery, clock, logger } = options;
  const resources = new AsyncDisposableStack();
  try {
    const baseContext = await createServerContext(config, clock, logger);
    resources.defer(() => closePool(baseContext.pool));
    await assertDatabaseUsable(baseContext.pool);
    await assertNotificationsArrive(baseContext);
    await migrateDatabase(baseContext);
    await prepareStore(baseContext);

    // Withholding messages changes no chain head, so a cached roster would not notice it.
    const rosterCache = new RosterCache(baseContext);
    const auditCopier = await startAuditCopying(baseContext, () =>
      rosterCache.evictAll(),
    );
    resources.defer(() => auditCopier.close());

    const jobRunner = await startJobRunner(baseContext, codeDelivery);
    resources.defer(() => jobRunner.stop());

    const pager = startPager(baseContext, options.pageGateway);
    resources.defer(() => pager.close());

    const app = createApp(baseContext);
    resources.defer(() => closeApp(app, config.limits.shutdownGracePeriodMs));
    auditCopier.attachTo(app);

    // Closed first, because open sockets would keep the HTTP server from closing.
    const relay = await createRelay(
      baseContext,
      rosterCache,
      options.wrapSignalBus,
    );
    resources.defer(() => relay.close());

    const context = { ...baseContext, relay };
    options.registerExtraRoutes?.(app, context);
    registerAuthRoutes(app, context, codeDelivery);
    registerAccountRoutes(app, context);
    registerTransferRoutes(app, context);
    registerInviteRoutes(app, context);
    registerContactRoutes(app, context);
    registerGroupCodeRoutes(app, context);
    registerJoinRequestRoutes(app, context);
    registerTeamRoutes(app, context);
    registerDirectoryRoutes(app, context);
    registerProfileRoutes(app, context);
    registerCommunityRoutes(app, context);
    registerReportRoutes(app, context);
    registerLibraryRoutes(app, context);
    registerPolicyRoutes(app, context);
    registerPagingRoutes(app, context, options.pageGateway);
    registerWakeRoutes(app, context);
    registerProbeRoutes(app, context, relay);
    relay.attachTo(app);

    const { host, port, metricsPort } = config;
    const metricsServer = resources.use(
      metricsPort === null
        ? null
        : await startMetricsServer(app, context, relay, metricsPort),
    );
    const url = await listenOnPort(app, { host, port }, 'PORT');
    logger.info({ url, metricsUrl: metricsServer?.url }, 'server started');
    return {
      url,
      context,
      relay,
      pager,
      close: () => resources.disposeAsync(),
    };
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}
