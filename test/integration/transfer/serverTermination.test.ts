import { setTimeout as sleep } from 'node:timers/promises';
import { createProductionDeployment } from '../../support/productionDeployment';
import {
  confirmUntilCommit,
  expectCommit,
  REQUEST_NAMES,
  setUpTransferTests,
} from './support';

let deployment;
let server;
const { createScenario } = setUpTransferTests(() => server);

beforeAll(async () => {
  deployment = await createProductionDeployment();
  server = await deployment.startServer();
});
afterAll(() => deployment.close());

test('the transfer completes when the server is killed during every request, and after the commit', async () => {
  const scenario = await createScenario();
  const remainingNames = new Set(REQUEST_NAMES);
  let hasLostCommitResponse = false;
  let restart = Promise.resolve();

  async function killServer(name) {
    await (restart = restart.then(async () => {
      await server.stopProcess('SIGKILL');
      server = await deployment.startServer({ PORT: new URL(server.url).port });
    }));
    throw new Error(`server was killed: request=${name}`);
  }

  scenario.interceptRequest = async (name, sendRequest) => {
    await restart;
    const response = sendRequest();
    if (remainingNames.delete(name)) {
      // The delay varies, so that the signal arrives before, during or after the request's transaction.
      await Promise.race([
        response.catch(() => {}),
        sleep(remainingNames.size),
      ]);
      await killServer(name);
    } else if (
      name === 'POST commit' &&
      !hasLostCommitResponse &&
      (await response).status === 200
    ) {
      hasLostCommitResponse = true;
      await killServer(name);
    }
    return response;
  };
  await confirmUntilCommit(scenario);
  // Skips the backoff that its socket has reached.
  await scenario.colleague.restartApp();
  await expectCommit(scenario);
  expect({ remainingNames, hasLostCommitResponse }).toEqual({
    remainingNames: new Set(),
    hasLostCommitResponse: true,
  });
});
