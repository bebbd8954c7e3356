import { startDevServer } from '../../../dev/server/startDevServer';
import { isDatabaseUnavailable } from '../../../server/src/database/connection';
import { runRetention } from '../../../server/src/retention/runRetention';
import { createLogger } from '../../../server/src/runtime/logger';

export interface ServerCommand {
  readonly clockOffsetMs: number;
}
export type ServerReport =
  | { readonly type: 'listening'; readonly url: string }
  | { readonly type: 'code'; readonly phone: string; readonly code: string };

const sendReport = (report: ServerReport) => process.send!(report);
let clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);

const startingServer = startDevServer({
  databaseUrl: process.env.DATABASE_URL!,
  mediaDirectory: process.env.MEDIA_DIRECTORY!,
  limits: { databasePoolSize: 5, databaseConnectTimeoutMs: 60_000 },
  clock: { getWallTimeMs: () => Date.now() + clockOffsetMs },
  logger: createLogger('error'),
  codeDelivery: {
    isVoiceAvailable: false,
    deliverCode: async ({ phone, code }) =>
      void sendReport({ type: 'code', phone, code }),
  },
});

void startingServer.then(({ url }) => sendReport({ type: 'listening', url }));
process.on('disconnect', () => process.exit());
process.on('message', async (command: ServerCommand) => {
  clockOffsetMs = command.clockOffsetMs;
  // The job runner's schedule follows real time, so the retention run that the skipped time includes is started here.
  await runRetention((await startingServer).context).catch(error => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
  });
});
