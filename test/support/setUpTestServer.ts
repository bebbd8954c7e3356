import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** Starts a server for the enclosing test file or `describe` block. The returned object is filled in before the first test. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
