import { DAY_MS, HOUR_MS, SECOND_MS } from '@wardline/protocol';
import {
  beginTransfer,
  offerTransfer,
  waitForState,
  waitForTransferStep,
} from '../../../dev/headless/deviceTransfer';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import { runRetention } from '../../../server/src/retention/runRetention';
import { createRouteCaller } from '../../support/apiAccount';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  confirmUntilCommit,
  expectAbort,
  expectCommit,
  expectToExchangeMessages,
  getState,
  pauseAtRequest,
  readSecret,
  REQUEST_NAMES,
  setUpTransferTests,
} from './support';

const server = setUpTestServer();
const { createScenario } = setUpTransferTests(() => server);

const countParts = async () =>
  (await server.context.pool.query('select from transfer_parts')).rowCount;

/** A name for each write that is a step of its own. Records are one step for each store. */
function getWriteName({ area, key, value }) {
  if (area === 'keychain' && key === 'transfer' && value) {
    const { acceptance, isExclusive, isCommitPossible } = JSON.parse(
      Buffer.from(value).toString(),
    ).value;
    return `transfer/${[!!acceptance, isExclusive, isCommitPossible]}`;
  }
  return area.startsWith('store:') && area !== 'store:transfer'
    ? area
    : `${area}/${key}/${!!value}`;
}

describe.each([
  ['the network fails', () => {}],
  [
    'the source is terminated',
    ({ source }) => source.restartApp({ shouldUnlock: false }),
  ],
  [
    'the target is terminated',
    ({ target }) => target.restartApp({ shouldUnlock: false }),
  ],
])('when %s', (_title, injectFault) => {
  test('before and after every request, the transfer completes', async () => {
    const scenario = await createScenario();
    const remainingSteps = new Set(
      REQUEST_NAMES.flatMap(name => [`before ${name}`, `after ${name}`]),
    );
    let fault = Promise.resolve();
    async function failOnce(step) {
      if (remainingSteps.delete(step)) {
        scenario.colleague.queueText(scenario.conversationId, step);
        await (fault = fault.then(() => injectFault(scenario)));
        throw new Error(`connection lost: step=${step}`);
      }
    }
    scenario.interceptRequest = async (name, sendRequest) => {
      await failOnce(`before ${name}`);
      return sendRequest().finally(() => failOnce(`after ${name}`));
    };
    await confirmUntilCommit(scenario);
    await expectCommit(scenario);
    expect([...remainingSteps]).toEqual([]);
  });
});

test.each(['source', 'target'])(
  'the transfer completes when the %s is terminated at every write',
  async role => {
    const scenario = await createScenario();
    const device = scenario[role];
    const failedWrites = new Set();
    let restart = null;
    await confirmUntilCommit(scenario, () =>
      device.disk.setWriteHook(write => {
        const name = getWriteName(write);
        if (!restart && !failedWrites.has(name)) {
          failedWrites.add(name);
          restart = setTimeout(() => {
            device.stopApp();
            restart = setTimeout(() => {
              restart = null;
              void device.restartApp({ shouldUnlock: false });
            }, 20);
          });
        }
        if (restart) {
          throw new Error(`process has ended: write=${name}`);
        }
      }),
    );
    await waitForState(
      scenario.source,
      ({ session }) => !restart && session.phase === 'signedOut',
    );
    device.disk.setWriteHook(null);
    await expectCommit(scenario);
    expect(failedWrites.size).toBeGreaterThan(12);
  },
);

test('a target whose disk fills at every write says so, and continues once there is space', async () => {
  const scenario = await createScenario();
  const { target } = scenario;
  const failedWrites = new Set();
  await confirmUntilCommit(scenario, () =>
    target.disk.setWriteHook(write => {
      const name = getWriteName(write);
      if (
        write.value &&
        !failedWrites.has(name) &&
        target.disk.readValue('keychain', 'transfer')
      ) {
        failedWrites.add(name);
        setTimeout(() => {
          expect(getState(target).transfer.retryCause).toBe('storage');
          target.platform.clock.advanceTime(10 * SECOND_MS);
        }, 20);
        throw new Error(`disk is full: write=${name}`);
      }
    }),
  );
  await expectCommit(scenario);
  expect(failedWrites.size).toBeGreaterThan(12);
});

test('a target whose disk stays full can be abandoned from the source', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  await beginTransfer(source, target);
  target.disk.setWriteHook(({ area, value }) => {
    if (value && area === 'store:main') {
      throw new Error(`disk is full: area=${area}`);
    }
  });
  await waitForState(
    target,
    ({ transfer }) => transfer.retryCause === 'storage',
  );
  source.services.deviceTransfer.cancelTransfer();
  await waitForTransferStep(source, 'aborted');
  target.platform.clock.advanceTime(10 * SECOND_MS);
  expect(await expectAbort(scenario)).toEqual({
    source: 'cancelled',
    target: 'ended',
  });
});

test.each([
  ['source', 'target'],
  ['target', 'source'],
])(
  'cancelling on the %s at any request leaves the source whole, and a later transfer completes',
  async (role, otherRole) => {
    const scenario = await createScenario();
    const { source, target } = scenario;
    for (const name of REQUEST_NAMES.slice(2)) {
      const pause = pauseAtRequest(scenario, name);
      await beginTransfer(source, target);
      const resumeRequest = await pause;
      scenario[role].services.deviceTransfer.cancelTransfer();
      await waitForTransferStep(scenario[role], 'aborted');
      resumeRequest();
      expect(await expectAbort(scenario)).toEqual({
        [role]: 'cancelled',
        [otherRole]: 'ended',
      });
      expect(await countParts()).toBe(0);
    }
    await beginTransfer(source, target);
    await expectCommit(scenario);
    expect(await countParts()).toBe(0);
  },
);

test.each(['source', 'target'])(
  'cancelling on the %s after an unseen commit completes the transfer',
  async role => {
    const scenario = await createScenario();
    const { source, target } = scenario;
    scenario.interceptRequest = async (name, sendRequest) => {
      if (name !== 'POST commit') {
        return sendRequest();
      }
      source.setOnline(false);
      const response = await sendRequest();
      scenario[role].services.deviceTransfer.cancelTransfer();
      return response;
    };
    await beginTransfer(source, target);
    await waitForTransferStep(target, 'completed');
    await waitForState(
      source,
      ({ transfer }) => transfer.retryCause === 'network',
    );
    expect(getState(source).session.phase).toBe('transferring');
    source.setOnline(true);
    await expectCommit(scenario);
  },
);

test('a source that has not sent the manifest can cancel offline', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const pause = pauseAtRequest(scenario, 'PUT parts/1');
  await beginTransfer(source, target);
  await pause;
  source.setOnline(false);
  source.services.deviceTransfer.cancelTransfer();
  await waitForState(source, ({ session }) => session.phase === 'active');
  expect(getState(source).lock.isLocked).toBe(true);
  source.setOnline(true);
  target.services.deviceTransfer.cancelTransfer();
  expect(await expectAbort(scenario)).toEqual({
    source: 'cancelled_offline',
    target: 'cancelled',
  });
});

test('a request that is withdrawn while the user confirms it is not accepted', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const pause = pauseAtRequest(scenario, 'POST accept');
  await beginTransfer(source, target);
  const resumeAcceptance = await pause;
  target.services.deviceTransfer.cancelTransfer();
  await waitForState(target, ({ session }) => session.phase === 'deviceChoice');
  resumeAcceptance();
  await beginTransfer(source, target);
  await expectCommit(scenario);
});

test('a source in the background keeps its session open', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  await beginTransfer(source, target);
  source.platform.appLifecycle.setState('background');
  await waitForTransferStep(source, 'held');
  await expectToExchangeMessages(source, scenario);
  source.platform.appLifecycle.setState('active');
  await expectCommit(scenario);
});

test('a target that a power failure has left with an empty file does not commit', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const pause = pauseAtRequest(scenario, 'GET parts/3');
  await beginTransfer(source, target);
  const resumeDownload = await pause;
  target.disk.writeValue(
    'files',
    target.disk.listKeys('files')[0],
    new Uint8Array(),
  );
  await target.restartApp();
  resumeDownload();
  expect(await expectAbort(scenario)).toEqual({
    source: 'ended',
    target: 'corrupted',
  });
});

test('a power failure of the target at the commit loses nothing', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const { fileStorage, keyValueStorage } = target.platform;
  const commit = pauseAtRequest(scenario, 'POST commit');
  await beginTransfer(source, target);
  const resumeCommit = await commit;
  target.stopApp();
  fileStorage.dropUnflushedFiles();
  target.disk
    .listKeys('storeIndex')
    .filter(storeId => !keyValueStorage.compactedStoreIds.includes(storeId))
    .forEach(keyValueStorage.deleteStore);
  resumeCommit();
  await target.restartApp({ shouldUnlock: false });
  await expectCommit(scenario);
});

test('a revocation during the last step wipes both devices', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const { sessionToken } = await readSecret(source, 'session');
  const pause = pauseAtRequest(scenario, 'POST commit');
  await beginTransfer(source, target);
  const resumeCommit = await pause;
  await createRouteCaller(server.url, sessionToken)('deleteAccount');
  resumeCommit();
  for (const device of [source, target]) {
    await waitForState(
      device,
      ({ session }) => session.wipeReason === 'revoked',
    );
    expect(device.disk.listEntries()).toEqual([]);
  }
});

test('the code expires after an hour, and an accepted transfer after a day', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const code = await offerTransfer(source);
  server.clock.advanceTime(HOUR_MS);
  await expect(
    target.services.deviceTransfer.startReceiving(code, DEV_PIN_CODE),
  ).rejects.toMatchObject({ reason: 'no_offer' });
  await waitForTransferStep(source, 'aborted');

  const pause = pauseAtRequest(scenario, 'POST commit');
  await beginTransfer(source, target);
  const resumeCommit = await pause;
  source.setOnline(false);
  server.clock.advanceTime(DAY_MS - HOUR_MS);
  await runRetention(server.context);
  expect(await countParts()).toBe(4);
  server.clock.advanceTime(HOUR_MS);
  await runRetention(server.context);
  expect(await countParts()).toBe(0);
  source.setOnline(true);
  resumeCommit();
  expect(await expectAbort(scenario)).toEqual({
    source: 'ended',
    target: 'ended',
  });
});
