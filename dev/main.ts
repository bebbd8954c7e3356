// Environment variables, all optional:
//   DEV_PORT             the page's port; 5173 by default
//   DEV_SERVER_PORT      the Wardline server's port; 5273 by default, or a free one with another DEV_PORT
//   DATABASE_URL         any existing database on the PostgreSQL server to use
//   DEV_DATABASE_NAME    the database to create and use on that server
//   DEV_CACHE_DIRECTORY  the build cache; node_modules/.cache by default
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import type { PageBackend } from './browser/pageApiPlugin';

const HOST = '127.0.0.1';
const DEFAULT_PAGE_PORT = 5173;
const DEFAULT_SERVER_PORT = 5273;
const DEFAULT_DATABASE_NAME = 'wardline_dev';
const MAX_PORT = 65_535;

async function readAvailablePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const text = process.env[variableName]?.trim() || String(defaultPort);
  const port = Number(text);
  if (!/^\d+$/.test(text) || port > MAX_PORT) {
    throw new Error(
      `${variableName} is invalid: expected a port from 0 to ${MAX_PORT}`,
    );
  }
  const listener = createTcpServer().listen(port, HOST);
  await once(listener, 'listening').catch(({ code }) => {
    const reason =
      code === 'EADDRINUSE' ? 'already in use' : `unavailable (${code})`;
    throw new Error(
      `Port ${port} is ${reason}: set ${variableName} to another port`,
    );
  });
  await once(listener.close(), 'close');
  return port;
}

/**
 * The steps never overlap: the build blocks the event loop, so a concurrent request or query would time out.
 * Each step imports its own modules, because loading them on a cold cache would delay the first line.
 */
async function startDevelopment() {
  const pagePort = await readAvailablePort('DEV_PORT', DEFAULT_PAGE_PORT);
  const serverPort = await readAvailablePort(
    'DEV_SERVER_PORT',
    pagePort === DEFAULT_PAGE_PORT ? DEFAULT_SERVER_PORT : 0,
  );

  console.log('[1/4] Connecting to PostgreSQL');
  const { createDatabase } = await import('./server/database');
  const databaseUrl = await createDatabase(
    process.env.DEV_DATABASE_NAME || DEFAULT_DATABASE_NAME,
  );

  console.log('[2/4] Building the page (the first build can take minutes)');
  const { startPageServer } = await import('./browser/startPageServer');
  const backend = Promise.withResolvers<PageBackend>();
  const pageUrl = await startPageServer(HOST, pagePort, backend.promise);

  console.log('[3/4] Starting the server');
  const { startDevServer } = await import('./server/startDevServer');
  const server = await startDevServer({ port: serverPort, databaseUrl });

  console.log('[4/4] Preparing the demo accounts');
  const { createDemoAccounts } = await import('./demo/demoAccounts');
  const demoAccounts = createDemoAccounts(server);
  const { pinCode } = await demoAccounts.getDirectory();

  backend.resolve({ serverUrl: server.url, demoAccounts });
  console.log(`Wardline is running at ${pageUrl}
  One phone: ${pageUrl}device.html?device=NAME
  Server:    ${server.url}
  Demo PIN:  ${pinCode}`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
