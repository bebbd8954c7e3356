import pLimit from 'p-limit';
import type { Platform } from '../../../platform';
import type { AppStore } from '../../../redux/store';
import { createId } from '../runtime/createId';
import { runAllSteps } from '../runtime/errors';
import type { Scheduler } from '../runtime/scheduler';

/** The file was closed by its owner, or revoked by the lock, backgrounding or the end of the session. */
export class PlaintextFileClosedError extends Error {
  override readonly name = 'PlaintextFileClosedError';

  constructor() {
    super('operation rejected: plaintext file is closed');
  }
}

/** Operations run in call order. After the file is closed or revoked, they reject with `PlaintextFileClosedError`. */
export interface PlaintextFile {
  /** Absolute, without a URI scheme. */
  readonly path: string;
  appendBytes(data: Uint8Array): Promise<void>;
  /** Returns fewer than `maxByteCount` bytes only at the end of the file. */
  readBytes(offset: number, maxByteCount: number): Promise<Uint8Array>;
  getByteCount(): Promise<number>;
  /**
   * For the share sheet, which backgrounds the app on Android and settles before the receiving app has read the file.
   * Backgrounding does not revoke the file meanwhile. Resolves once `operation` has resolved and the app is active.
   */
  runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Deletes the file. Idempotent, and never rejects. */
  closeFile(): Promise<void>;
}

interface PlaintextFileOptions {
  /** Native libraries and receiving apps derive the media type from it. */
  readonly extension: 'pdf' | 'm4a' | 'tmp';
  /** Called on the lock and on backgrounding. The file stays usable until the result settles, and is then deleted. */
  readonly onRevoke?: () => unknown;
}

interface OpenFile {
  systemUiCount: number;
  revokeFile(): void;
  closeFile(): Promise<void>;
}

interface PlaintextFileDependencies {
  readonly platform: Pick<
    Platform,
    'plaintextCache' | 'appLifecycle' | 'crypto'
  >;
  readonly appStore: AppStore;
  readonly scheduler: Scheduler;
}

/** Deletes the files of a terminated process. Runs at every start, whether or not a session can be opened. */
export function deleteStalePlaintextFiles({
  plaintextCache,
  crashReporter,
}: Pick<Platform, 'plaintextCache' | 'crashReporter'>): Promise<void> {
  return plaintextCache.deleteAllFiles().catch(crashReporter.reportError);
}

/** Owns every decrypted file, for the native libraries that accept only a path. */
export function createPlaintextFiles({
  platform: { plaintextCache, appLifecycle, crypto },
  appStore,
  scheduler,
}: PlaintextFileDependencies) {
  const openFiles = new Set<OpenFile>();
  const stateWaiters: (() => void)[] = [];

  const isLocked = () => appStore.getState().lock.isLocked;
  const isBackgrounded = () => appLifecycle.getState() === 'background';
  const canOpenFiles = () =>
    !scheduler.isStopped() && !isLocked() && !isBackgrounded();

  function handleStateChange(): void {
    for (const openFile of openFiles) {
      if (scheduler.isStopped()) {
        void openFile.closeFile();
      } else if (
        isLocked() ||
        (isBackgrounded() && openFile.systemUiCount === 0)
      ) {
        openFile.revokeFile();
      }
    }
    stateWaiters.splice(0).forEach(resolve => resolve());
  }

  async function waitUntil(isSatisfied: () => boolean): Promise<void> {
    while (!scheduler.isStopped() && !isSatisfied()) {
      await new Promise<void>(resolve => stateWaiters.push(resolve));
    }
    if (scheduler.isStopped()) {
      throw new PlaintextFileClosedError();
    }
  }

  function trackFile(
    path: string,
    onRevoke: PlaintextFileOptions['onRevoke'],
  ): PlaintextFile {
    // An append that overlapped the deletion would create the file again.
    const runExclusively = pLimit(1);
    let deletion: Promise<void> | null = null;
    let isRevoked = false;

    const runWhileOpen = <Result>(operation: () => Promise<Result>) =>
      runExclusively(() =>
        deletion ? Promise.reject(new PlaintextFileClosedError()) : operation(),
      );

    function closeFile(): Promise<void> {
      openFiles.delete(openFile);
      deletion ??= runExclusively(() => plaintextCache.deleteFile(path)).catch(
        scheduler.reportUnexpectedError,
      );
      return deletion;
    }

    const openFile: OpenFile = {
      systemUiCount: 0,
      closeFile,
      revokeFile() {
        if (!isRevoked) {
          isRevoked = true;
          scheduler.runInBackground(() =>
            runAllSteps([() => onRevoke?.(), closeFile]),
          );
        }
      },
    };
    openFiles.add(openFile);

    return {
      path,
      closeFile,
      appendBytes: data =>
        runWhileOpen(() => plaintextCache.appendBytes(path, data)),
      readBytes: (offset, maxByteCount) =>
        runWhileOpen(() =>
          plaintextCache.readBytes(path, offset, maxByteCount),
        ),
      getByteCount: () => runWhileOpen(() => plaintextCache.getByteCount(path)),

      async runWithSystemUi(operation) {
        if (isRevoked || deletion) {
          throw new PlaintextFileClosedError();
        }
        openFile.systemUiCount += 1;
        try {
          const result = await operation();
          await waitUntil(() => appLifecycle.getState() === 'active');
          return result;
        } finally {
          openFile.systemUiCount -= 1;
          handleStateChange();
        }
      },
    };
  }

  /** Creates an empty file. Waits until the app is unlocked and in the foreground, which it may not be after a picker. */
  async function createFile(
    options: PlaintextFileOptions,
  ): Promise<PlaintextFile> {
    await waitUntil(canOpenFiles);
    const path = await plaintextCache.createFile(
      `${createId(crypto)}.${options.extension}`,
    );
    if (canOpenFiles()) {
      return trackFile(path, options.onRevoke);
    }
    await plaintextCache.deleteFile(path);
    return createFile(options);
  }

  scheduler.addCleanup(appStore.subscribe(handleStateChange));
  scheduler.addCleanup(appLifecycle.addListener(handleStateChange));
  scheduler.addCleanup(handleStateChange);

  return { createFile };
}

export type PlaintextFiles = ReturnType<typeof createPlaintextFiles>;
