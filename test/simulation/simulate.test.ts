import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdtemp,
  mkdtempDisposable,
  readdir,
  readFile,
  rm,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { PAYLOAD_KINDS } from '@wardline/protocol';
import { waitUntil } from '../support/waitUntil';

const RUN_TIMEOUT_MS = 600_000;
/** In one round, faults can keep a rare kind from the log. A long run fails unless it commits all. */
const MAX_UNSENT_KIND_COUNT = 5;

/** Rejects a promise once the run has its handlers. */
const REJECTING_MODULE = `data:text/javascript,
  process.on('newListener', name =>
    name === 'unhandledRejection' && setImmediate(() => Promise.reject(new Error('injected rejection'))));
`;

function startSimulation(
  commandArguments,
  environment = {},
  nodeArguments = [],
) {
  const child = spawn(
    process.execPath,
    [
      ...nodeArguments,
      '--import',
      'tsx',
      join(__dirname, 'main.ts'),
      ...commandArguments,
    ],
    {
      env: { ...process.env, ...environment },
      timeout: RUN_TIMEOUT_MS,
    },
  );
  const completion = Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'close'),
  ]).then(([stdout, stderr, [exitCode]]) => ({ stdout, stderr, exitCode }));
  return { child, completion };
}

function parseCounts(stderr, label) {
  return JSON.parse(stderr.match(new RegExp(`^${label}: (.*)$`, 'm'))[1]);
}

test(
  'every count is 0 after a round with every payload kind and every kind of fault',
  async () => {
    const { stdout, stderr, exitCode } = await startSimulation([
      '--seed',
      '1',
      '--operations',
      '500',
    ]).completion;

    expect(exitCode === 0 ? '' : stderr).toBe('');
    expect(JSON.parse(stdout)).toEqual({
      operation_count: 500,
      lost_message_count: 0,
      duplicate_message_count: 0,
      reordered_message_count: 0,
      undecryptable_message_count: 0,
      leaked_message_count: 0,
      missed_alert_count: 0,
      diverged_state_count: 0,
      stuck_conversation_count: 0,
      unexplained_error_count: 0,
    });
    expect(Object.keys(parseCounts(stderr, 'faults'))).toEqual(
      expect.arrayContaining([
        'dropped_frames',
        'stalled_frames',
        'duplicated_frames',
        'client_crashes',
        'full_disk_writes',
        'clock_skews',
        'server_kills',
        'database_terminations',
        'database_restores',
        'long_absences',
      ]),
    );
    const payloads = parseCounts(stderr, 'payloads');
    expect(Object.keys(payloads)).toEqual([...PAYLOAD_KINDS.keys()].sort());
    expect(
      Object.values(payloads).filter(count => count === 0).length,
    ).toBeLessThanOrEqual(MAX_UNSENT_KIND_COUNT);
    const outcomes = parseCounts(stderr, 'outcomes');
    expect(outcomes.logged_messages).toBeGreaterThan(200);
    expect(Object.keys(outcomes)).toEqual(
      expect.arrayContaining([
        'checked_alerts',
        'checked_files',
        'checked_values',
        'logged_add_members',
        'logged_suspend_membership',
        'logged_leave_group',
      ]),
    );
  },
  RUN_TIMEOUT_MS,
);

test('an unhandled rejection fails the run, which writes its trace', async () => {
  await using directory = await mkdtempDisposable(
    join(tmpdir(), 'wardline-trace-'),
  );
  const tracePath = join(directory.path, 'trace.log');
  const { stdout, stderr, exitCode } = await startSimulation(
    ['--operations', '1', '--trace', tracePath],
    {},
    ['--import', REJECTING_MODULE],
  ).completion;

  expect(exitCode).toBe(1);
  expect(JSON.parse(stdout).unexplained_error_count).toBe(1);
  expect(stderr).toContain(`trace: ${tracePath}`);
  expect(await readFile(tracePath, 'utf8')).toContain('injected rejection');
});

test('an interrupted run removes its files and prints no result', async () => {
  const temporaryDirectory = await mkdtemp(
    join(tmpdir(), 'wardline-interrupt-'),
  );
  const listRunFiles = async () =>
    (await readdir(temporaryDirectory, { recursive: true })).filter(path =>
      path.startsWith('wardline-'),
    );
  const { child, completion } = startSimulation(['--operations', '100000'], {
    TMPDIR: temporaryDirectory,
  });
  try {
    await waitUntil(async () =>
      (await listRunFiles()).some(path => path.endsWith('media')),
    );
    child.kill('SIGINT');

    expect(await completion).toMatchObject({ exitCode: 130, stdout: '' });
    expect(await listRunFiles()).toEqual([]);
  } finally {
    child.kill('SIGINT');
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
});

test.each([
  [['--seed', 'abc'], '--seed must be an integer'],
  [['--operations', '0'], '--operations must be an integer from 1'],
  [['--steps', '5'], "Unknown option '--steps'"],
])(
  'the arguments %j are rejected with the usage',
  async (commandArguments, expectedMessage) => {
    const { stdout, stderr, exitCode } =
      await startSimulation(commandArguments).completion;
    expect({ stdout, exitCode }).toEqual({ stdout: '', exitCode: 2 });
    expect(stderr).toContain(expectedMessage);
    expect(stderr).toContain('Usage: npm run simulate');
  },
);
