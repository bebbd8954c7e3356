import { parseArgs } from 'node:util';
import { VIOLATION_KINDS } from './model/checker';
import { countMessages } from './model/findViolations';
import { runSimulation, type SimulationResult } from './runSimulation';

const USAGE = `Usage: npm run simulate -- [--seed N] [--operations N]
  --seed N        Selects the schedule. Default: 1
  --operations N  The number of user actions and faults. Default: 5000`;
const MAX_OPERATION_COUNT = 1_000_000;
const MAX_DETAIL_COUNT = 10;
const EXIT_CODES = { passed: 0, failed: 1, usage: 2, interrupted: 130 };

function parseInteger(
  name: string,
  text: string,
  min: number,
  max: number,
): number {
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
    throw new Error(
      `--${name} must be an integer from ${min} to ${max}: actual="${text}"`,
    );
  }
  return Number(text);
}

function parseOptions() {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', default: '1' },
        operations: { type: 'string', default: '5000' },
        help: { type: 'boolean', short: 'h' },
      },
    });
    return {
      isHelpRequested: values.help,
      seed: parseInteger('seed', values.seed, 0, Number.MAX_SAFE_INTEGER),
      operationCount: parseInteger(
        'operations',
        values.operations,
        1,
        MAX_OPERATION_COUNT,
      ),
    };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    return null;
  }
}

function printDetails(label: string, lines: readonly string[]): void {
  lines
    .slice(0, MAX_DETAIL_COUNT)
    .forEach(line => console.error(`${label}: ${line}`));
  if (lines.length > MAX_DETAIL_COUNT) {
    console.error(`${label}: and ${lines.length - MAX_DETAIL_COUNT} more`);
  }
}

function printResult({
  operations,
  faults,
  outcomes,
  warnings,
  pendingWork,
  violations,
}: SimulationResult): void {
  for (const [label, counts] of Object.entries({
    operations,
    faults,
    outcomes,
  })) {
    console.error(`${label}: ${JSON.stringify(counts)}`);
  }
  printDetails(
    'warning',
    Object.entries(warnings).map(([text, count]) => `count=${count} ${text}`),
  );
  printDetails('not settled', pendingWork);
  for (const kind of VIOLATION_KINDS) {
    printDetails(
      kind,
      violations
        .filter(violation => violation.kind === kind)
        .map(violation => violation.description),
    );
  }
  console.log(
    JSON.stringify({
      operation_count: Object.values(operations).reduce(
        (sum, count) => sum + count,
        0,
      ),
      ...Object.fromEntries(
        VIOLATION_KINDS.map(kind => [
          kind === 'missed_alert' ? `${kind}_count` : `${kind}_message_count`,
          countMessages(violations, kind),
        ]),
      ),
    }),
  );
}

async function runCommand(): Promise<number> {
  const options = parseOptions();
  if (!options) {
    return EXIT_CODES.usage;
  }
  if (options.isHelpRequested) {
    console.log(USAGE);
    return EXIT_CODES.passed;
  }
  const interruption = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => interruption.abort());
  }
  try {
    const result = await runSimulation(
      options.seed,
      options.operationCount,
      interruption.signal,
    );
    printResult(result);
    return result.violations.length + result.pendingWork.length > 0
      ? EXIT_CODES.failed
      : EXIT_CODES.passed;
  } catch (error) {
    if (interruption.signal.aborted) {
      console.error('simulation interrupted');
      return EXIT_CODES.interrupted;
    }
    console.error((error as Error).message);
    return EXIT_CODES.failed;
  }
}

void runCommand().then(exitCode => (process.exitCode = exitCode));
