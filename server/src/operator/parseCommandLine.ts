import { parseArgs } from 'node:util';
import { type Attribution, attributionSchema } from '../database/auditRecord';
import type { Command, CommandOption, OptionValues } from './command';
import { COMMANDS } from './commands';
import { UsageError } from './parseTarget';

export const EXIT_CODES = { failure: 1, usage: 2 };
const SUMMARY_COLUMN = 27;

const COMMON_OPTIONS: readonly CommandOption[] = [
  {
    name: 'operator',
    valueName: 'NAME',
    summary: 'Who runs the command, for the audit log',
  },
  {
    name: 'reason',
    valueName: 'TEXT',
    summary: 'Why, for the audit log, which is never deleted',
  },
  { name: 'yes', summary: 'Confirm what cannot be undone' },
];

function formatHelpLine(usage: string, summary: string): string {
  return `  ${usage.padEnd(SUMMARY_COLUMN)}${summary}`;
}

function formatOption({ name, valueName = '', summary }: CommandOption) {
  return formatHelpLine(`  --${name} ${valueName}`, summary);
}

export const HELP_TEXT = `Usage: npm run admin -- COMMAND [OPERAND] [OPTIONS]

${COMMANDS.flatMap(({ name, operand, summary, options = [] }) => [
  formatHelpLine(`${name} ${operand}`, summary),
  ...options.map(formatOption),
]).join('\n')}

Every command takes:
${COMMON_OPTIONS.map(formatOption).join('\n')}

PHONE is a number with its country code. ACCOUNT is a PHONE or a user id. SUBJECT is an ACCOUNT or a community's id.
Commands read the server's environment variables.
Exit status: 0 on success, ${EXIT_CODES.failure} on failure, ${EXIT_CODES.usage} for a usage error.`;

export interface Invocation {
  readonly command: Command;
  readonly operand: string;
  readonly options: OptionValues;
  readonly attribution: Attribution;
}

function splitArguments(): { values: OptionValues; positionals: string[] } {
  const options = [
    ...COMMON_OPTIONS,
    ...COMMANDS.flatMap(command => command.options ?? []),
  ];
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        help: { type: 'boolean', short: 'h' },
        ...Object.fromEntries(
          options.map(
            ({ name, valueName }) =>
              [name, { type: valueName ? 'string' : 'boolean' }] as const,
          ),
        ),
      },
    });
  } catch (error) {
    const [firstSentence] = (error as Error).message.split(/\.\s/);
    throw new UsageError(`${firstSentence?.toLowerCase()}; see --help`);
  }
}

/** Returns null for `--help`. */
export function parseCommandLine(): Invocation | null {
  const { values: options, positionals } = splitArguments();
  if (options.help) {
    return null;
  }
  const [commandName, ...operandWords] = positionals;
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new UsageError(
      `COMMAND: expected --help or one of ${COMMANDS.map(({ name }) => name).join(', ')}`,
    );
  }
  // Ignoring another command's option would let `offboard --dry-run` take effect.
  const allowedOptions = [...COMMON_OPTIONS, ...(command.options ?? [])];
  const unknownName = Object.keys(options).find(name =>
    allowedOptions.every(option => option.name !== name),
  );
  if (unknownName) {
    throw new UsageError(`${command.name}: unknown option --${unknownName}`);
  }
  // An unquoted phone number arrives as several words.
  const operand = operandWords.join(' ');
  if (operand && !command.operand) {
    throw new UsageError(`${command.name}: expected only options`);
  }
  if (!operand && /^\w/.test(command.operand)) {
    throw new UsageError(`${command.name}: ${command.operand} is missing`);
  }
  const { data: attribution, error } = attributionSchema.safeParse(options);
  if (error) {
    const [issue] = error.issues;
    throw new UsageError(`--${issue?.path.join()}: ${issue?.message}`);
  }
  return { command, operand, options, attribution };
}
