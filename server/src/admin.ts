import { parseArgs } from 'node:util';
import { createGatewayCodeDelivery } from './codeDelivery/gatewayCodeDelivery';
import { parseEnvironment } from './config/parseEnvironment';
import { createServerContext } from './context/serverContext';
import { assertDatabaseUsable } from './database/connection';
import { migrateDatabase } from './migrateDatabase';
import { type Command, COMMANDS } from './operator/commands';
import { UsageError } from './operator/parseTarget';
import { createAccountRelay } from './relay/createAccountRelay';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';

const EXIT_CODES = { failure: 1, usage: 2 };
const SUMMARY_COLUMN = 25;

const HELP_TEXT = `Usage: npm run admin -- COMMAND [OPERAND] [--yes]

${COMMANDS.map(
  ({ name, operand, summary }) =>
    `  ${`${name} ${operand}`.padEnd(SUMMARY_COLUMN)}${summary}`,
).join('\n')}

PHONE is a number with its country code. ACCOUNT is a PHONE or a user id.
Commands read the server's environment variables.
Exit status: 0 on success, ${EXIT_CODES.failure} on failure, ${EXIT_CODES.usage} for a usage error.`;

function parseCommandLine() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        help: { type: 'boolean', short: 'h' },
        yes: { type: 'boolean', default: false },
      },
    });
  } catch {
    throw new UsageError('unknown option: expected --help or --yes');
  }
}

async function executeCommand(
  command: Command,
  operand: string,
  isConfirmed: boolean,
): Promise<string | null> {
  const { config, gateways } = parseEnvironment(process.env);
  const context = createServerContext(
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
        isConfirmed,
      },
      operand,
    );
  } finally {
    await context.pool.end();
  }
}

async function runAdmin(): Promise<string | null> {
  const { values, positionals } = parseCommandLine();
  if (values.help) {
    return HELP_TEXT;
  }
  const [commandName, ...operandWords] = positionals;
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new UsageError(
      `COMMAND: expected --help or one of ${COMMANDS.map(({ name }) => name).join(', ')}`,
    );
  }
  // An unquoted phone number arrives as several words.
  const operand = operandWords.join(' ');
  if (!operand && !command.operand.startsWith('[')) {
    throw new UsageError(`${command.name}: ${command.operand} is missing`);
  }
  return executeCommand(command, operand, values.yes);
}

runAdmin().then(
  output => output && console.log(output),
  (error: Error) => {
    console.error(error.message);
    process.exitCode =
      error instanceof UsageError ? EXIT_CODES.usage : EXIT_CODES.failure;
  },
);
