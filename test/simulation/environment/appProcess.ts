import { hash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import type { MemoryDisk, WriteHook } from '../../../dev/standIns/memoryDisk';
import { createMemoryNetworkMonitor } from '../../../dev/standIns/networkMonitor';
import { createSwitchableTransport } from '../../../dev/standIns/switchableTransport';
import type {
  CryptoProvider,
  SystemNotifications,
  Transport,
} from '../../../src/platform';
import {
  type Environment,
  InjectedStorageError,
  isInjectedStorageError,
  recordUnexplainedError,
} from './environment';
import { SERVER_URL } from './faultyNetwork';
import { blankImageCodec } from './photos';

interface AppProcessOptions {
  readonly deviceName: string;
  readonly disk: MemoryDisk;
  readonly transport: Transport;
  readonly systemNotifications: SystemNotifications;
  readonly onWrite: WriteHook;
  readonly getWallTimeMs: () => number;
}

/** Every member verifies the same signatures. */
const verificationResults = new Map<string, boolean>();

function observeCrypto(
  { clock, keyRecorder }: Environment,
  deviceName: string,
  crypto: CryptoProvider,
): CryptoProvider {
  const keySealer = keyRecorder.observeKeySealer(deviceName, crypto.keySealer);
  return {
    ...crypto,
    verifyEd25519(...parameters) {
      const cacheKey = parameters
        .map(bytes => hash('sha256', bytes, 'base64'))
        .join();
      const isValid =
        verificationResults.get(cacheKey) ??
        crypto.verifyEd25519(...parameters);
      verificationResults.set(cacheKey, isValid);
      return isValid;
    },
    verifyEd25519Async: (...parameters) =>
      clock.trackWork(crypto.verifyEd25519Async(...parameters)),
    // No PIN is ever entered, so the cost of its hash would only slow each registration.
    deriveScrypt: (password, salt, parameters) =>
      clock.trackWork(
        crypto.deriveScrypt(password, salt, { ...parameters, N: 2 }),
      ),
    keySealer: {
      generateKeyPair: () => clock.trackWork(keySealer.generateKeyPair()),
      sealSecret: (...parameters) =>
        clock.trackWork(keySealer.sealSecret(...parameters)),
      openSecret: (...parameters) =>
        clock.trackWork(keySealer.openSecret(...parameters)),
    },
  };
}

/**
 * One process of the app. JavaScript cannot stop its pending tasks, so after `killProcess`
 * they lose every effect instead: no write, frame, request or timer of theirs succeeds.
 */
export function createAppProcess(
  environment: Environment,
  options: AppProcessOptions,
) {
  const { clock } = environment;
  const { deviceName, disk } = options;
  const exit = Promise.withResolvers<undefined>();
  // Separate from the app's own monitor, so that disconnecting the link runs no app code.
  const link = createMemoryNetworkMonitor();
  let isRunning = true;

  const app = new HeadlessDevice({
    serverUrl: SERVER_URL,
    disk: {
      ...disk,
      writeValue(area, key, value) {
        if (isRunning) {
          options.onWrite({ area, key, value });
        }
        if (!isRunning) {
          throw new InjectedStorageError(
            `write failed: the process has ended, area=${area} key=${key}`,
          );
        }
        disk.writeValue(area, key, value);
      },
    },
    overridePlatform: ({ crypto, crashReporter }) => ({
      crypto: observeCrypto(environment, deviceName, crypto),
      systemNotifications: options.systemNotifications,
      imageCodec: blankImageCodec,
      transport: createSwitchableTransport(options.transport, link),
      clock: {
        getWallTimeMs: options.getWallTimeMs,
        getMonotonicTimeMs: () => clock.getElapsedMs() + performance.now(),
        startTimer: (callback, delayMs) =>
          clock.startTimer(() => isRunning && callback(), delayMs),
        yieldToEventLoop: () => yieldToEventLoop(),
      },
      crashReporter: {
        ...crashReporter,
        reportError(error) {
          if (isRunning && !isInjectedStorageError(error)) {
            recordUnexplainedError(environment, deviceName, error);
          }
        },
      },
    }),
  });

  return {
    app,
    isRunning: () => isRunning,
    /** Resolves to undefined when the process ends before `task` does. */
    raceWithExit: <Result>(task: Promise<Result>) =>
      Promise.race([task, exit.promise]),

    setOnline(isOnline: boolean): void {
      link.setOnline(isOnline && isRunning);
      app.setOnline(isOnline && isRunning);
    },

    killProcess(): void {
      isRunning = false;
      link.setOnline(false);
      queueMicrotask(() => app.stopApp());
      setImmediate(exit.resolve, undefined);
    },
  };
}

export type AppProcess = ReturnType<typeof createAppProcess>;
