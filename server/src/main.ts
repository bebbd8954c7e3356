import { SECOND_MS } from '@wardline/protocol';
import { createGatewayCodeDelivery } from './codeDelivery/gatewayCodeDelivery';
import { parseEnvironment } from './config/parseEnvironment';
import { closeUnresponsiveConnections } from './monitoring/closeUnresponsiveConnections';
import { createPageGateway } from './paging/createPageGateway';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

async function runServer(): Promise<void> {
  const { config, gateways } = parseEnvironment(process.env);
  const logger = createLogger();
  const shutdownSignal = new Promise<string>(resolve => {
    // The handlers stay, because a process group and its npm parent can each deliver the same signal.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const server = await startServer({
    config,
    codeDelivery: createGatewayCodeDelivery(gateways),
    pageGateway: createPageGateway(gateways),
    clock: systemClock,
    logger,
  });
  // After the start, because a migration may take longer.
  closeUnresponsiveConnections(
    server.context.pool,
    config.limits.databaseResponseTimeoutMs,
  );

  logger.info({ signal: await shutdownSignal }, 'shutting down');
  setTimeout(
    () => exitWithError(`shutdown exceeded timeoutMs=${SHUTDOWN_TIMEOUT_MS}`),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
}

runServer().catch(exitWithError);
