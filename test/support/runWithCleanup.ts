import { startTestServer, type TestServerOptions } from './testServer';

type Script = (resources: AsyncDisposableStack) => Promise<void>;

async function runUntilInterrupted(runScript: Script): Promise<void> {
  await using resources = new AsyncDisposableStack();
  await new Promise((resolve, reject) => {
    process
      .on('SIGINT', reject)
      .on('SIGTERM', reject)
      .on('uncaughtException', reject);
    runScript(resources).then(resolve, reject);
  });
}

/** For command-line entry points. Disposes of the resources also after an error or a signal, and then exits with code 1. */
export function runWithCleanup(runScript: Script): void {
  runUntilInterrupted(runScript).catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
}

/** Starts a test server that closes with `resources`. */
export function startTemporaryServer(
  resources: AsyncDisposableStack,
  options?: TestServerOptions,
) {
  const serverStart = startTestServer(options);
  // Registered before the server has started, so that an early interrupt also drops the database.
  resources.defer(() =>
    serverStart.then(
      ({ close }) => close(),
      () => {},
    ),
  );
  return serverStart;
}
