import { flushCompileCache } from 'node:module';
import { startDevServer } from '../../../dev/server/startDevServer';
import { isDatabaseUnavailable } from '../../../server/src/database/connection';
import {
  type MediaStore,
  PARTIAL_SUFFIX,
} from '../../../server/src/mediaStore/mediaStore';
import { COMMANDS } from '../../../server/src/operator/commands';
import { runRetention } from '../../../server/src/retention/runRetention';
import { createLogger } from '../../../server/src/runtime/logger';

export type ServerCommand = Readonly<
  | { type: 'set_clock'; clockOffsetMs: number }
  | { type: 'set_kill_before_publication'; isEnabled: boolean }
  | { type: 'run_retention' }
  | { type: 'close' }
  | { type: 'start'; databaseUrl: string }
  | { type: 'run_operator_command'; name: string; operand: string }
>;
export type ServerReport = Readonly<
  | { type: 'listening'; url: string }
  | { type: 'code'; phone: string; code: string }
  | { type: 'log'; line: string }
  | { type: 'result'; commandId: number; output?: unknown; error?: string }
>;

const sendReport = (report: ServerReport) => process.send!(report);
let clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);
let isKilledBeforePublication = false;

async function startServer(databaseUrl: string) {
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: process.env.MEDIA_DIRECTORY!,
    mediaBucketUrl: process.env.MEDIA_BUCKET_URL,
    natsUrl: process.env.NATS_URL,
    wrapSignalBus: bus => ({
      ...bus,
      publishSignal(signal) {
        if (isKilledBeforePublication && signal.type === 'log_appended') {
          process.kill(process.pid, 'SIGKILL');
        }
        return bus.publishSignal(signal);
      },
    }),
    limits: { databasePoolSize: 5, databaseConnectTimeoutMs: 60_000 },
    clock: { getWallTimeMs: () => Date.now() + clockOffsetMs },
    logger: createLogger('warn', {
      write: line => sendReport({ type: 'log', line: line.trim() }),
    }),
    codeDelivery: {
      isVoiceAvailable: false,
      deliverCode: async ({ phone, code }) =>
        void sendReport({ type: 'code', phone, code }),
    },
  });
  // SIGKILL leaves no later chance to write it.
  flushCompileCache();
  sendReport({ type: 'listening', url: server.url });
  return server;
}

let startingServer = startServer(process.env.DATABASE_URL!);

/** A file has the real time of its write, so by the virtual clock an upload in progress is days old. */
const hidePartialWrites = (mediaStore: MediaStore): MediaStore => ({
  ...mediaStore,
  statObject: async key =>
    key.endsWith(PARTIAL_SUFFIX) ? null : mediaStore.statObject(key),
});

/** Repeats the command while the pool hands out connections that the schedule has terminated. */
async function runCommand(command: ServerCommand): Promise<unknown> {
  if (command.type === 'set_clock') {
    ({ clockOffsetMs } = command);
    return clockOffsetMs;
  }
  if (command.type === 'set_kill_before_publication') {
    isKilledBeforePublication = command.isEnabled;
    return isKilledBeforePublication;
  }
  if (command.type === 'start') {
    startingServer = startServer(command.databaseUrl);
    return (await startingServer).url;
  }
  const { context, codeDelivery, close } = await startingServer;
  if (command.type === 'close') {
    return close();
  }
  try {
    return await (command.type === 'run_retention'
      ? runRetention({
          ...context,
          mediaStore: hidePartialWrites(context.mediaStore),
        })
      : COMMANDS.find(({ name }) => name === command.name)!.runCommand(
          { ...context, codeDelivery, options: { yes: true } },
          command.operand,
        ));
  } catch (error) {
    return isDatabaseUnavailable(error)
      ? runCommand(command)
      : Promise.reject(error);
  }
}

process.on('disconnect', () => process.exit());
// A command without a `commandId` gets no report.
process.on(
  'message',
  ({ commandId, ...command }: ServerCommand & { commandId?: number }) =>
    commandId === undefined
      ? runCommand(command)
      : runCommand(command).then(
          output => sendReport({ type: 'result', commandId, output }),
          error =>
            sendReport({ type: 'result', commandId, error: error.stack }),
        ),
);
