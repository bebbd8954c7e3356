/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter's pattern. */
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as baseTest,
} from '@playwright/test';
import { servePages } from '../../../dev/browser/servePages';
import { createDemoAccounts } from '../../../dev/demo/demoAccounts';
import { getFictionalPhone } from '../../../dev/demo/fictionalPhone';
import {
  DEV_PIN_CODE,
  type HeadlessDevice,
} from '../../../dev/headless/headlessDevice';
import {
  registerDevice,
  type RegistrationOptions,
} from '../../../dev/headless/scenarios';
import type { StorageSnapshot } from '../../../dev/standIns/memoryDisk';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../support/testServer';
import { BrowserDevice } from './browserDevice';
import { collectPageErrors } from './pageErrors';

interface DeviceOptions extends Pick<
  BrowserContextOptions,
  | 'colorScheme'
  | 'locale'
  | 'timezoneId'
  | 'reducedMotion'
  | 'deviceScaleFactor'
> {
  /** Defaults to 390 by 844. */
  width?: number;
  height?: number;
}

type PageServer = TestServer & { pageUrl: string };

interface TestFixtures {
  /**
   * Tests in one worker share a server. `test.use({ serverOptions: {} })` gives each test its own, which it needs
   * in order to advance the server's clock, change limits or search the directory.
   */
  serverOptions: TestServerOptions | undefined;
  /** The real server. `pageUrl` is the origin of the pages, and also the `baseURL` of the `page` fixture. */
  server: PageServer;
  /** Uncaught exceptions and console errors, which fail the test. A test removes those that it expects. */
  pageErrors: string[];
  /** Opens a fresh install, or a cold start on `snapshot`, which `pinCode` unlocks. */
  createDevice(
    name: string,
    options?: DeviceOptions & { snapshot?: StorageSnapshot; pinCode?: string },
  ): Promise<BrowserDevice>;
  /** Registers an account on a device in Node, with a new number and `DEV_PIN_CODE`. */
  createClinician(
    fullName: string,
    options?: Partial<RegistrationOptions>,
  ): Promise<HeadlessDevice>;
  /** Moves `device` into a browser page, unlocked unless `isLocked`. In Node, only its `userId` remains usable. */
  openDevice(
    device: HeadlessDevice,
    options?: DeviceOptions & { isLocked?: boolean },
  ): Promise<BrowserDevice>;
}

/** Lower indexes belong to demo accounts. */
let nextPhoneIndex = 2000;

/** Returns an unused fictional UK number, in E.164, that Phone entry accepts. */
export function generatePhoneNumber() {
  return getFictionalPhone(nextPhoneIndex++);
}

async function provideServer(
  options: TestServerOptions,
  provide: (server: PageServer) => Promise<void>,
) {
  const server = await startTestServer(options);
  try {
    const pages = await servePages(
      process.env.WARDLINE_E2E_BUILD_DIRECTORY!,
      server.url,
      createDemoAccounts(server),
    );
    await provide({ ...server, pageUrl: pages.url });
    await pages.close();
  } finally {
    await server.close();
  }
}

export const test = baseTest.extend<TestFixtures, { workerServer: PageServer }>(
  {
    workerServer: [
      ({}, provide) => provideServer({}, provide),
      { scope: 'worker' },
    ],
    serverOptions: [undefined, { option: true }],
    server: async ({ workerServer, serverOptions }, provide) => {
      await (serverOptions
        ? provideServer(serverOptions, provide)
        : provide(workerServer));
    },
    baseURL: ({ server }, provide) => provide(server.pageUrl),

    pageErrors: async ({}, provide) => {
      const errors: string[] = [];
      await provide(errors);
      expect(errors, 'page and console errors').toEqual([]);
    },

    context: async ({ context, pageErrors }, provide) => {
      collectPageErrors(context, pageErrors);
      await provide(context);
    },

    createDevice: async ({ browser, server, pageErrors }, provide) => {
      const contexts: BrowserContext[] = [];
      await provide(async (name, options = {}) => {
        const {
          width = 390,
          height = 844,
          snapshot,
          pinCode,
          ...contextOptions
        } = options;
        const context = await browser.newContext({
          viewport: { width, height },
          hasTouch: true,
          ...contextOptions,
        });
        contexts.push(context);
        collectPageErrors(context, pageErrors);
        const device = new BrowserDevice(await context.newPage());
        const query = new URLSearchParams({
          device: name,
          ...(pinCode && { pin: pinCode }),
        });
        await device.loadApp(
          new URL(`/device.html?${query}`, server.pageUrl),
          snapshot,
        );
        return device;
      });
      await Promise.all(contexts.map(context => context.close()));
    },

    createClinician: async ({ server }, provide) => {
      const devices: HeadlessDevice[] = [];
      await provide(async (fullName, options) => {
        const device = await registerDevice(server, {
          fullName,
          phone: generatePhoneNumber(),
          ...options,
        });
        devices.push(device);
        return device;
      });
      devices.forEach(device => device.stopApp());
    },

    openDevice: ({ createDevice }, provide) =>
      provide((device, { isLocked, ...options } = {}) => {
        device.stopApp();
        return createDevice(device.userId, {
          ...options,
          snapshot: device.disk.exportSnapshot(),
          pinCode: isLocked ? undefined : DEV_PIN_CODE,
        });
      }),
  },
);
