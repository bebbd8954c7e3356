import type { Connect, Plugin } from 'vite';
import type { AppConfig } from '../../src/config/appConfig';
import { DEMO_CLINICIAN_IDS } from '../demo/clinicians';
import type { DemoAccounts } from '../demo/demoAccounts';

export interface PageBackend {
  readonly serverUrl: string;
  readonly demoAccounts?: DemoAccounts;
}

function createHandlers({ serverUrl, demoAccounts }: PageBackend) {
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
  return handlers;
}

/** Serves the configuration at run time, so that one build of the pages works with any server. Every request waits for `backend`. */
export function createPageApiPlugin(
  backend: PageBackend | Promise<PageBackend>,
): Plugin {
  const handlers = Promise.resolve(backend).then(createHandlers);

  function addMiddleware({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use(async (request, response, next) => {
      const handleRequest = (await handlers).get(
        `${request.method} ${request.url}`,
      );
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
