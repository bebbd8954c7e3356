import { createServer, mergeConfig } from 'vite';
import { createPageApiPlugin, type PageBackend } from './pageApiPlugin';
import { createViteConfig } from './viteConfig';

/** Serves the pages from source. Resolves to their URL once Vite has bundled the dependencies, which it does in the background. */
export async function startPageServer(
  host: string,
  port: number,
  backend: Promise<PageBackend>,
) {
  const pageServer = await createServer(
    mergeConfig(createViteConfig('development'), {
      server: { host, port, strictPort: true },
      plugins: [createPageApiPlugin(backend)],
    }),
  );
  await pageServer.listen();
  const { depsOptimizer } = pageServer.environments.client;
  await depsOptimizer?.scanProcessing;
  for (const dependency of depsOptimizer?.metadata.depInfoList ?? []) {
    await dependency.processing;
  }
  return pageServer.resolvedUrls?.local[0];
}
