import { parseArgs } from 'node:util';
import { COUNT_NAMES } from './model/checker';
import { runSimulation, type SimulationResult } from './runSimulation';

const USAGE = `Usage: npm run simulate -- [--seed N] [--operations N] [--cluster] [--trace FILE]
  --seed N        Selects the schedule. Default: 1
  --operations N  The number of user actions and faults. Default: 5000
  --cluster       Uses NATS and a bucket, and kills them too. Needs nats-server and weed on PATH
  --trace FILE    Written when the run fails. Default: test-results/simulation-SEED.log`;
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
        cluster: { type: 'boolean', default: false },
        trace: { type: 'string' },
        help: { type: 'boolean', short: 'h' },
      },
    });
    return {
      isHelpRequested: values.help,
      hasClusterServices: values.cluster,
      tracePath: values.trace ?? `test-results/simulation-${values.seed}.log`,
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
  payloads,
  outcomes,
  errors,
  violations,
}: SimulationResult): void {
  const sumCounts = (counts: Record<string, number>) =>
    Object.values(counts).reduce((sum, count) => sum + count, 0);
  for (const [label, counts] of Object.entries({
    operations,
    faults,
    payloads,
    outcomes,
  })) {
    console.error(`${label}: ${JSON.stringify(counts)}`);
  }
  printDetails(
    'error',
    Object.entries(errors).map(([text, count]) => `count=${count} ${text}`),
  );
  const result: Record<string, number> = {
    operation_count: sumCounts(operations),
  };
  for (const [kind, countName] of Object.entries(COUNT_NAMES)) {
    const ownViolations = violations.filter(
      violation => violation.kind === kind,
    );
    printDetails(
      kind,
      ownViolations.map(violation => violation.description),
    );
    result[countName] = new Set(
      ownViolations.map(violation => violation.subjectId),
    ).size;
  }
  console.log(
    JSON.stringify({ ...result, unexplained_error_count: sumCounts(errors) }),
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
    const result = await runSimulation(options, interruption.signal);
    printResult(result);
    return result.hasFailed ? EXIT_CODES.failed : EXIT_CODES.passed;
  } catch (error) {
    if (interruption.signal.aborted) {
      console.error('simulation interrupted');
      return EXIT_CODES.interrupted;
    }
    console.error((error as Error).stack);
    return EXIT_CODES.failed;
  }
}

void runCommand().then(exitCode => (process.exitCode = exitCode));
