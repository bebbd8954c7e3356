import { createGatewayCodeDelivery } from './codeDelivery/gatewayCodeDelivery';
import { parseEnvironment } from './config/parseEnvironment';
import { createServerContext } from './context/serverContext';
import { assertDatabaseUsable } from './database/connection';
import { migrateDatabase } from './migrateDatabase';
import {
  EXIT_CODES,
  HELP_TEXT,
  type Invocation,
  parseCommandLine,
} from './operator/parseCommandLine';
import { UsageError } from './operator/parseTarget';
import { createAccountRelay } from './relay/createAccountRelay';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';

async function executeCommand({
  command,
  operand,
  options,
  attribution,
}: Invocation): Promise<string | null> {
  const { config, gateways } = parseEnvironment(process.env);
  const context = await createServerContext(
    config,
    systemClock,
    createLogger('silent'),
  );
  try {
    await assertDatabaseUsable(context.pool);
    // A restored database can be from an earlier release.
    await migrateDatabase(context);
    return await command.runCommand(
      {
        ...context,
        relay: createAccountRelay(context),
        codeDelivery: createGatewayCodeDelivery(gateways),
        options,
        attribution,
      },
      operand,
    );
  } finally {
    await context.pool.end();
  }
}

async function runAdmin(): Promise<string | null> {
  const invocation = parseCommandLine();
  return invocation ? executeCommand(invocation) : HELP_TEXT;
}

runAdmin().then(
  output => output && console.log(output),
  (error: Error) => {
    console.error(error.message);
    process.exitCode =
      error instanceof UsageError ? EXIT_CODES.usage : EXIT_CODES.failure;
  },
);
