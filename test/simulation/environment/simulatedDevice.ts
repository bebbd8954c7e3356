import type { MemberIdentity } from '@wardline/protocol';
import {
  createMemoryDisk,
  type StorageWrite,
} from '../../../dev/standIns/memoryDisk';
import { createMemorySystemNotifications } from '../../../dev/standIns/systemNotifications';
import type { Session } from '../../../src/bootstrap/session';
import { updateLockState } from '../../../src/redux/features/lockSlice';
import { replacePreferences } from '../../../src/redux/features/preferencesSlice';
import type { PostedNotification } from '../model/observation';
import { createRandom, type Random } from '../random';
import { type AppProcess, createAppProcess } from './appProcess';
import { type Environment, InjectedStorageError } from './environment';
import { createFaultyNetwork, type FaultyNetwork } from './faultyNetwork';

const MAX_RESTART_DELAY_MS = 5000;

/** A device with one installation of the app. Its disk, network and clock outlive the app's processes. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  /** The messages that this device has shown as failed, or whose upload has failed. */
  readonly releasedMessageIds = new Set<string>();
  readonly postedNotifications: PostedNotification[] = [];
  readonly seenMessageIds = new Set<string>();
  disk = createMemoryDisk();
  process!: AppProcess;
  /** Null until registration is complete. */
  identity: MemberIdentity | null = null;
  /** Set when the user starts to register another device. */
  isReplaced = false;
  clockSkewMs = 0;
  /** Selects the writes that fail. Null while the disk has space. */
  isWriteRejected: ((write: StorageWrite) => boolean) | null = null;
  writeCountBeforeCrash = Infinity;

  private readonly random: Random;
  private readonly startTimeMs = Date.now();
  private readonly systemNotifications = createMemorySystemNotifications({
    getWallTimeMs: Date.now,
  });
  private isOnline = true;
  private cancelRestart = () => {};

  constructor(
    private readonly environment: Environment,
    readonly name: string,
    readonly phone: string,
  ) {
    this.random = createRandom(`${environment.seed}/device/${name}`);
    this.network = createFaultyNetwork(environment, this.random);
  }

  /** Null unless the app is running and registered. */
  getSession(): Session | null {
    return this.process.isRunning()
      ? this.process.app.services.sessionManager.getSession()
      : null;
  }

  async startApp(): Promise<void> {
    const process = createAppProcess(this.environment, {
      deviceName: this.name,
      disk: this.disk,
      transport: this.network.transport,
      systemNotifications: {
        ...this.systemNotifications,
        postNotification: notification => {
          this.postedNotifications.push({
            id: notification.id,
            lines: notification.messages.map(
              ({ text }) => /message \d+$/.exec(text)?.[0] ?? text,
            ),
          });
          return this.systemNotifications.postNotification(notification);
        },
      },
      onWrite: write => this.injectWriteFault(write),
      getWallTimeMs: () =>
        this.startTimeMs +
        this.environment.clock.getElapsedMs() +
        this.clockSkewMs,
    });
    this.process = process;
    process.setOnline(this.isOnline);
    process.app.platform.appLifecycle.setState('background');
    const { appStore, sessionManager, startServices } = process.app.services;
    const unsubscribe = appStore.subscribe(() => {
      const session = sessionManager.getSession();
      if (session) {
        unsubscribe();
        this.observeSession(session);
        appStore.dispatch(
          replacePreferences({ areSystemPreviewsEnabled: true }),
        );
      }
    });
    await startServices();
    // The first start writes to the disk, which may be full. The user then taps "Try again".
    while (
      process.isRunning() &&
      appStore.getState().session.phase === 'startFailed' &&
      this.isWriteRejected
    ) {
      await this.environment.clock.waitForDelay(MAX_RESTART_DELAY_MS);
      await sessionManager.restoreSession();
    }
    this.unlockApp();
  }

  /** Entering the PIN would spend most of the run on scrypt. */
  private unlockApp(): void {
    this.process.app.services.appStore.dispatch(
      updateLockState({ isLocked: false }),
    );
  }

  /** The app is in the foreground only during `readMessages`, so every other message needs a system notification. */
  openConversation(conversationId: string, readMessages: () => void): void {
    const { app } = this.process;
    app.platform.appLifecycle.setState('active');
    this.unlockApp();
    app
      .listMessages(conversationId)
      .forEach(({ messageId }) => this.seenMessageIds.add(messageId));
    try {
      readMessages();
    } finally {
      app.platform.appLifecycle.setState('background');
    }
  }

  stopApp(): void {
    this.writeCountBeforeCrash = Infinity;
    this.cancelRestart();
    this.process.killProcess();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.process.setOnline(isOnline);
  }

  private injectWriteFault(write: StorageWrite): void {
    const { clock, faults } = this.environment;
    if (this.writeCountBeforeCrash-- === 0) {
      faults.incrementCount('client_crashes');
      this.stopApp();
      this.cancelRestart = clock.startTimer(
        () => this.startApp(),
        this.random.getInteger(1, MAX_RESTART_DELAY_MS),
      );
    } else if (this.isWriteRejected?.(write)) {
      faults.incrementCount('full_disk_writes');
      throw new InjectedStorageError(
        `write failed: the disk is full, area=${write.area} key=${write.key}`,
      );
    }
  }

  private observeSession({
    identity,
    logApplier,
    epochKeys,
    outbox,
    store,
  }: Session): void {
    const { userId, identityPublicKey } = identity;
    this.identity = { userId, identityPublicKey };
    logApplier.onControlEventApplied(({ chain }) => {
      const epochKey = epochKeys.get(chain.conversationId);
      if (epochKey) {
        this.environment.keyRecorder.recordKey(this.name, epochKey.key);
      }
    });
    outbox.onItemChange(({ item }) => {
      if (item.failure || item.hasUploadFailed) {
        store.runAfterCommit(() => this.releasedMessageIds.add(item.messageId));
      }
    });
  }
}
