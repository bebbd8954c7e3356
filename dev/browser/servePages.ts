import type { AddressInfo } from 'node:net';
import { preview } from 'vite';
import type { DemoAccounts } from '../demo/demoAccounts';
import { createPageApiPlugin } from './pageApiPlugin';

/** Serves the output of `buildPages` on a free loopback port. */
export async function servePages(
  buildDirectory: string,
  serverUrl: string,
  demoAccounts?: DemoAccounts,
) {
  const pageServer = await preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'warn',
    build: { outDir: buildDirectory },
    preview: { host: '127.0.0.1', port: 0 },
    plugins: [createPageApiPlugin({ serverUrl, demoAccounts })],
  });
  const { port } = pageServer.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => pageServer.close() };
}
