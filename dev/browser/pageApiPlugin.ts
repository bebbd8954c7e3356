import type { Connect, Plugin } from 'vite';
import type { AppConfig } from '../../src/config/appConfig';
import { DEMO_CLINICIAN_IDS } from '../demo/clinicians';
import type { DemoAccounts } from '../demo/demoAccounts';

/** Serves the configuration at run time, so that one build of the pages works with any server. */
export function createPageApiPlugin(
  serverUrl: string,
  demoAccounts?: DemoAccounts,
): Plugin {
  const config: AppConfig = {
    serverUrl,
    downloadUrl: 'https://example.org/wardline',
  };
  const handlers = new Map<string, () => Promise<unknown>>([
    ['GET /api/config', async () => config],
  ]);
  if (demoAccounts) {
    handlers.set('GET /api/demo', demoAccounts.getDirectory);
    for (const clinicianId of DEMO_CLINICIAN_IDS) {
      handlers.set(`POST /api/demo/${clinicianId}`, () =>
        demoAccounts.claimDevice(clinicianId),
      );
    }
  }

  function addMiddleware({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use((request, response, next) => {
      const handleRequest = handlers.get(`${request.method} ${request.url}`);
      if (!handleRequest) {
        return next();
      }
      handleRequest().then(
        body =>
          response
            .setHeader('content-type', 'application/json')
            .end(JSON.stringify(body)),
        next,
      );
    });
  }

  return {
    name: 'page-api',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
