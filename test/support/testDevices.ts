import type { HeadlessDevice } from '../../dev/headless/headlessDevice';
import {
  connectDevices,
  registerDevice,
  type RegistrationOptions,
} from '../../dev/headless/scenarios';
import { generatePhone } from './apiAccount';
import { setUpTestServer } from './setUpTestServer';
import type { TestServerOptions } from './testServer';

/**
 * Registers Jest hooks for one real server per test file. After each test, its devices are stopped,
 * and it fails if one of them reported an unexpected error.
 */
export function setUpTestDevices(serverOptions?: TestServerOptions) {
  const server = setUpTestServer(serverOptions);
  const devices: HeadlessDevice[] = [];

  afterEach(() => {
    const testDevices = devices.splice(0);
    testDevices.forEach(device => device.stopApp());
    expect(
      testDevices.flatMap(device => device.platform.crashReporter.caughtErrors),
    ).toEqual([]);
  });

  async function createDevice(
    fullName: string,
    options: Partial<RegistrationOptions> = {},
  ) {
    const device = await registerDevice(server, {
      phone: generatePhone(),
      fullName,
      ...options,
    });
    devices.push(device);
    return device;
  }

  async function createPair(
    aliceOptions?: Partial<RegistrationOptions>,
    bobOptions?: Partial<RegistrationOptions>,
  ) {
    const [alice, bob] = await Promise.all([
      createDevice('Alice', aliceOptions),
      createDevice('Bob', bobOptions),
    ]);
    return { alice, bob, conversationId: await connectDevices(alice, bob) };
  }

  return { getServer: () => server, createDevice, createPair };
}
