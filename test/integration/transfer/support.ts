import { createHash } from 'node:crypto';
import { decodeBase64 } from '@wardline/protocol';
import {
  offerTransfer,
  startTargetDevice,
  waitForState,
  waitForTransferStep,
} from '../../../dev/headless/deviceTransfer';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import {
  connectDevices,
  registerDevice,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { createMemoryPlatform } from '../../../dev/standIns/createMemoryPlatform';
import { TABLE_CATALOGUE } from '../../../src/bootstrap/openSession';
import { createChangeTracker } from '../../../src/services/infrastructure/runtime/changeTracker';
import { createDeviceSecrets } from '../../../src/services/infrastructure/storage/deviceSecrets';
import { createEncryptedStores } from '../../../src/services/infrastructure/storage/encryptedStores';
import { openJournaledStores } from '../../../src/services/infrastructure/storage/journaledStores';
import { openRecordStore } from '../../../src/services/infrastructure/storage/recordStore';
import { generatePhone } from '../../support/apiAccount';

/** The requests of a transfer whose files fit one part. Part 1 has the final files, 2 the records and 3 the manifest. */
export const REQUEST_NAMES = [
  'POST request',
  'POST accept',
  'PUT progress',
  ...[0, 1, 2, 3].flatMap(index => [
    `PUT parts/${index}`,
    `GET parts/${index}`,
  ]),
  'POST commit',
];

export const getState = device => device.services.appStore.getState();
export const readSecret = (device, name) =>
  createDeviceSecrets(device.platform.secureStorage).readSecret(name);

/** The records of every table, and the hash of every file, as a session would read them from `snapshot`. */
export async function readStorage(snapshot, isIncluded = _table => true) {
  const platform = createMemoryPlatform();
  platform.disk.importSnapshot(snapshot);
  const { dbKey } = await readSecret({ platform }, 'keys');
  const store = openRecordStore(
    openJournaledStores(createEncryptedStores(platform, decodeBase64(dbKey))),
    TABLE_CATALOGUE,
    createChangeTracker(),
  );
  const readTable = table =>
    Object.fromEntries(
      store
        .listRecordIds(table)
        .map(id => [id, store.openTable(table).get(id)]),
    );
  return {
    tables: Object.fromEntries(
      [...TABLE_CATALOGUE.values()]
        .filter(isIncluded)
        .map(table => [table.name, readTable(table)]),
    ),
    files: Object.fromEntries(
      snapshot
        .filter(({ area }) => area === 'files')
        .map(({ key, value }) => [
          key,
          createHash('sha256').update(value).digest('hex'),
        ]),
    ),
  };
}

/** Each sends a text, and both then show the same messages. */
export async function expectToExchangeMessages(
  device,
  { colleague, conversationId },
) {
  const expectedTexts = [
    ...colleague.listTexts(conversationId),
    'Ping',
    'Pong',
  ];
  await device.sendText(conversationId, 'Ping');
  await colleague.sendText(conversationId, 'Pong');
  await syncDevices(conversationId, [device, colleague]);
  expect(colleague.listTexts(conversationId)).toEqual(expectedTexts);
  expect(device.listTexts(conversationId)).toEqual(expectedTexts);
}

async function expectToWork(device, scenario) {
  await waitForState(device, ({ session }) => session.phase === 'active');
  await device.services.appLock.unlockWithPinCode(DEV_PIN_CODE);
  await scenario.colleague.syncConversation(scenario.conversationId);
  await expectToExchangeMessages(device, scenario);
  expect(await waitForPhoto(device, scenario.photo)).toEqual(scenario.jpeg);
  expect(device.platform.screenWakeLock.isHeld()).toBe(false);
  expect(await readSecret(device, 'transfer')).toBeNull();
}

const listStoredKeys = device =>
  device.disk
    .listEntries()
    .filter(
      ({ area }) => area !== 'storeIndex' && area !== 'store:installation',
    )
    .map(({ area, key }) => `${area}/${key}`);

export async function expectCommit(scenario) {
  await expectToWork(scenario.target, scenario);
  await waitForState(
    scenario.source,
    ({ session }) => session.phase === 'signedOut',
  );
  expect(listStoredKeys(scenario.source)).toEqual([]);
}

/** Resolves to the reason that each device shows. */
export async function expectAbort(scenario) {
  const { source, target } = scenario;
  const reasons = {
    source: (await waitForTransferStep(source, 'aborted')).reason,
    target: (await waitForTransferStep(target, 'aborted')).reason,
  };
  await expectToWork(source, scenario);
  await waitForState(target, ({ session }) => session.phase === 'deviceChoice');
  expect(listStoredKeys(target)).toEqual(['keychain/session']);
  return reasons;
}

/** Registers the hook that stops each test's devices, and fails the test if one has reported an error. */
export function setUpTransferTests(getServer) {
  const devices = [];
  afterEach(() => {
    const testDevices = devices.splice(0);
    testDevices.forEach(device => device.stopApp());
    expect(
      testDevices.flatMap(device => device.platform.crashReporter.caughtErrors),
    ).toEqual([]);
  });

  async function trackDevice(starting) {
    const device = await starting;
    devices.push(device);
    return device;
  }

  const createDevice = (fullName, options = {}) =>
    trackDevice(
      registerDevice(getServer(), {
        fullName,
        phone: generatePhone(),
        ...options,
      }),
    );
  const createTarget = (phone, options?) =>
    trackDevice(startTargetDevice(getServer(), phone, options));

  /** Every request of either device for a transfer goes through the result's `interceptRequest`, which a test replaces. */
  async function createDevices() {
    const scenario = {
      phone: generatePhone(),
      interceptRequest: (_name, sendRequest) => sendRequest(),
    };
    const overridePlatform = ({ transport }) => ({
      transport: {
        ...transport,
        sendRequest(request) {
          const sendRequest = changes =>
            transport.sendRequest({ ...request, ...changes });
          const path = /\/transfers\/[^/]+\/?(.*)/.exec(request.url)?.[1];
          return path === undefined
            ? sendRequest({})
            : scenario.interceptRequest(
                `${request.method} ${path || 'state'}`,
                sendRequest,
                request,
              );
        },
      },
    });
    const [source, colleague] = await Promise.all([
      createDevice('Alice', { phone: scenario.phone, overridePlatform }),
      createDevice('Bob'),
    ]);
    const target = await createTarget(scenario.phone, { overridePlatform });
    return Object.assign(scenario, { source, colleague, target });
  }

  /** The source has one conversation with a text and a photo. */
  async function createScenario() {
    const scenario = await createDevices();
    const { source, colleague } = scenario;
    const conversationId = await connectDevices(source, colleague);
    await source.sendText(conversationId, 'Potassium 6.8');
    const photo = await sendPhotos(colleague, conversationId);
    const jpeg = await waitForPhoto(source, photo);
    return Object.assign(scenario, { conversationId, photo, jpeg });
  }

  return { createDevice, createTarget, createDevices, createScenario };
}

/** Resolves when the first request called `expectedName` is about to be sent, to the function that lets all such pass. */
export function pauseAtRequest(scenario, expectedName) {
  const arrival = Promise.withResolvers();
  const release = Promise.withResolvers();
  const { interceptRequest } = scenario;
  scenario.interceptRequest = async (name, ...parameters) => {
    if (name === expectedName) {
      arrival.resolve(release.resolve);
      await release.promise;
    }
    return interceptRequest(name, ...parameters);
  };
  return arrival.promise;
}

/** Applies `changeFields` to the JSON of a response. */
export function alterResponse(response, changeFields) {
  const fields = JSON.parse(Buffer.from(response.body).toString());
  return {
    ...response,
    body: Buffer.from(JSON.stringify({ ...fields, ...changeFields(fields) })),
  };
}

/** Enters the code, calls `onStart`, and confirms the device whenever the source asks, until the target is active. */
export async function confirmUntilCommit(
  { source, target },
  onStart = () => {},
) {
  await target.services.deviceTransfer.startReceiving(
    await offerTransfer(source),
    DEV_PIN_CODE,
  );
  onStart();
  await waitForState(target, ({ session }) => {
    source.services.deviceTransfer.confirmDevice();
    return session.phase === 'active';
  });
}
