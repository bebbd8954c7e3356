// Environment variables, all optional:
//   DEV_PORT           the page's port; 5173 by default
//   DEV_SERVER_PORT    the Wardline server's port; 5273 by default, or a free one with another DEV_PORT
//   DATABASE_URL       any existing database on the PostgreSQL server to use
//   DEV_DATABASE_NAME  the database to create and use on that server
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { createServer as createViteServer, mergeConfig } from 'vite';
import { createPageApiPlugin } from './browser/pageApiPlugin';
import { createViteConfig } from './browser/viteConfig';
import { createDemoAccounts } from './demo/demoAccounts';
import { createDatabase } from './server/database';
import { startDevServer } from './server/startDevServer';

const HOST = '127.0.0.1';
const DEFAULT_PAGE_PORT = 5173;
const DEFAULT_SERVER_PORT = 5273;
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

async function startDevelopment() {
  const pagePort = await readAvailablePort('DEV_PORT', DEFAULT_PAGE_PORT);
  const { DEV_DATABASE_NAME } = process.env;
  const server = await startDevServer({
    port: await readAvailablePort(
      'DEV_SERVER_PORT',
      pagePort === DEFAULT_PAGE_PORT ? DEFAULT_SERVER_PORT : 0,
    ),
    databaseUrl: DEV_DATABASE_NAME
      ? await createDatabase(DEV_DATABASE_NAME)
      : undefined,
  });
  const demoAccounts = createDemoAccounts(server);
  const pageServer = await createViteServer(
    mergeConfig(createViteConfig('development'), {
      server: { host: HOST, port: pagePort, strictPort: true },
      plugins: [createPageApiPlugin(server.url, demoAccounts)],
    }),
  );
  const [{ pin }] = await Promise.all([
    demoAccounts.getDirectory(),
    pageServer.listen(),
  ]);

  const pageUrl = pageServer.resolvedUrls?.local[0];
  console.log(`Wardline is running at ${pageUrl}
  One phone: ${pageUrl}device.html?device=NAME
  Server:    ${server.url}
  Demo PIN:  ${pin}`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
