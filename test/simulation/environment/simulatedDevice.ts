import type { MemberIdentity } from '@wardline/protocol';
import {
  createMemoryDisk,
  type MemoryDisk,
  type StorageWrite,
} from '../../../dev/standIns/memoryDisk';
import { createMemorySystemNotifications } from '../../../dev/standIns/systemNotifications';
import type { Session } from '../../../src/bootstrap/session';
import type { SystemNotification } from '../../../src/platform';
import { updateLockState } from '../../../src/redux/features/lockSlice';
import { replacePreferences } from '../../../src/redux/features/preferencesSlice';

import {
  getMainTimeline,
  getTimelineId,
} from '../../../src/services/messaging/model/refs';
import { createDeviceRecords } from '../model/observation';
import { createRandom, type Random } from '../random';
import { type AppProcess, createAppProcess } from './appProcess';
import {
  type Environment,
  InjectedStorageError,
  recordFault,
} from './environment';
import { createFaultyNetwork, type FaultyNetwork } from './faultyNetwork';

const MAX_RESTART_DELAY_MS = 5000;
/** The app formats every displayed notification after each change, which would otherwise dominate a run's cost. */
const NOTIFICATION_COUNT_PER_DISMISSAL = 6;

function copyDisk(disk: MemoryDisk): MemoryDisk {
  const copy = createMemoryDisk();
  disk
    .listEntries()
    .forEach(({ area, key, value }) => copy.writeValue(area, key, value));
  return copy;
}

/** A device with one installation of the app. Its disk, network and clock outlive the app's processes. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  /** The name of the device that registered its identity. After a transfer, that is an earlier one. */
  identityName: string;
  records = createDeviceRecords();
  disk = createMemoryDisk();
  /** Set when a wipe starts, so that the model can still check what the device had received. */
  diskBeforeWipe: MemoryDisk | null = null;
  process!: AppProcess;
  /** Null until registration is complete. */
  identity: MemberIdentity | null = null;
  /** Set when the user starts to register another device or to delete the account. */
  isReplaced = false;
  /** It was registered when the latest backup was made. */
  isInBackup = false;
  /** A restore may have removed its session. */
  isSessionLost = false;
  /** An absent device is offline, and its user does nothing. */
  isAbsent = false;
  isTransferring = false;
  transferOfferCount = 0;
  hasUnrecordedBanners = false;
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
    this.identityName = name;
    this.random = createRandom(`${environment.seed}/device/${name}`);
    this.network = createFaultyNetwork(environment, name, this.random);
  }

  /** Null unless the app is running and registered. */
  getSession(): Session | null {
    return this.process.isRunning()
      ? this.process.app.services.sessionManager.getSession()
      : null;
  }

  getPhase() {
    return this.process.app.services.appStore.getState().session.phase;
  }

  async startApp(): Promise<void> {
    const { clock, trace } = this.environment;
    const process = createAppProcess(this.environment, {
      deviceName: this.identityName,
      disk: this.disk,
      transport: this.network.transport,
      systemNotifications: {
        ...this.systemNotifications,
        postNotification: notification => this.postNotification(notification),
      },
      onWrite: write => this.injectWriteFault(write),
      getWallTimeMs: () =>
        this.startTimeMs + clock.getElapsedMs() + this.clockSkewMs,
    });
    this.process = process;
    this.setOnline(this.isOnline);
    process.app.platform.appLifecycle.setState('background');
    const { appStore, sessionManager, startServices } = process.app.services;
    let observedSession: Session | null = null;
    let phase = this.getPhase();
    appStore.subscribe(() => {
      const previousPhase = phase;
      phase = appStore.getState().session.phase;
      if (!process.isRunning() || phase === previousPhase) {
        return;
      }
      trace.recordEvent(this.name, 'phase', phase);
      const session = sessionManager.getSession();
      if (session && session !== observedSession) {
        observedSession = session;
        this.observeSession(session);
        this.recordBanners(session);
        this.unlockApp();
        appStore.dispatch(
          replacePreferences({ areSystemPreviewsEnabled: true }),
        );
      } else if (session && phase === 'starting') {
        this.diskBeforeWipe ??= copyDisk(this.disk);
      }
    });
    await startServices();
    // The first start writes to the disk, which may be full. The user then taps "Try again".
    while (
      process.isRunning() &&
      phase === 'startFailed' &&
      this.isWriteRejected
    ) {
      await clock.waitForDelay(MAX_RESTART_DELAY_MS);
      await sessionManager.restoreSession();
    }
    this.unlockApp();
  }

  private unlockApp(): void {
    this.process.app.services.appStore.dispatch(
      updateLockState({ isLocked: false }),
    );
  }

  /** The app is in the foreground only during `readMessages`, so every other message needs a system notification. */
  runInForeground(readMessages: () => void): void {
    const { appLifecycle } = this.process.app.platform;
    appLifecycle.setState('active');
    this.unlockApp();
    try {
      readMessages();
    } finally {
      appLifecycle.setState('background');
    }
  }

  /** A transfer's last step needs the foreground, in which a banner takes the place of a system notification. */
  setForeground(isForeground: boolean): void {
    this.process.app.platform.appLifecycle.setState(
      isForeground ? 'active' : 'background',
    );
    this.hasUnrecordedBanners ||= isForeground;
    const session = this.getSession();
    if (session && !isForeground) {
      this.recordBanners(session);
    }
  }

  private recordBanners({ conversations, cases, timelines }: Session): void {
    for (const conversationId of this.hasUnrecordedBanners
      ? conversations.conversationIds.get()
      : []) {
      for (const timeline of [
        getMainTimeline(conversationId),
        ...cases.listCases(conversationId),
      ]) {
        this.records.notifications.push({
          timelineId: getTimelineId(timeline),
          timelineLength: timelines.getLength(timeline),
          sentTimes: null,
        });
      }
    }
    this.hasUnrecordedBanners = false;
  }

  stopApp(): void {
    this.writeCountBeforeCrash = Infinity;
    this.cancelRestart();
    this.process.killProcess();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.process.setOnline(isOnline && !this.isAbsent);
  }

  private async postNotification(
    notification: SystemNotification,
  ): Promise<void> {
    const session = this.getSession();
    if (session) {
      const [conversationId, caseId = null] = notification.id.split('/');
      const record = {
        timelineId: notification.id,
        timelineLength: session.timelines.getLength({
          conversationId: conversationId!,
          caseId,
        }),
        sentTimes: notification.messages.map(({ sentAt }) => sentAt),
      };
      const postCount = this.records.notifications.push(record);
      if (postCount % NOTIFICATION_COUNT_PER_DISMISSAL === 0) {
        this.systemNotifications.updateState({
          notifications: [],
          playedSounds: [],
          reminder: null,
        });
      }
      this.environment.trace.recordEvent(this.name, 'notification', record);
      await this.systemNotifications.postNotification(notification);
    }
  }

  private injectWriteFault(write: StorageWrite): void {
    const { environment, name } = this;
    const { area, key } = write;
    if (this.writeCountBeforeCrash-- === 0) {
      recordFault(environment, name, 'client_crashes', { area, key });
      this.stopApp();
      this.cancelRestart = environment.clock.startTimer(
        () => this.startApp(),
        this.random.getInteger(1, MAX_RESTART_DELAY_MS),
      );
    } else if (this.isWriteRejected?.(write)) {
      recordFault(environment, name, 'full_disk_writes', { area, key });
      throw new InjectedStorageError(
        `write failed: the disk is full, area=${area} key=${key}`,
      );
    }
  }

  private observeSession({
    conversations,
    identity,
    logApplier,
    epochKeys,
    outbox,
    store,
  }: Session): void {
    const { keyRecorder, trace } = this.environment;
    const { userId, identityPublicKey } = identity;
    this.identity = { userId, identityPublicKey };
    trace.recordEvent(this.name, 'session_opened', this.identity);
    logApplier.onControlEventApplied(({ event: { conversationId, index } }) => {
      const epochKey = epochKeys.get(conversationId);
      if (epochKey) {
        keyRecorder.recordEpochKey(this.identityName, conversationId, epochKey);
      }
      const { body } = conversations.controlEvents.get(
        `${conversationId}/${index}`,
      )!;
      const bodies = this.records.appliedControlBodies;
      store.runAfterCommit(() =>
        bodies.set(body, bodies.get(body) ?? bodies.size),
      );
    });
    outbox.onItemChange(({ item, change }) =>
      store.runAfterCommit(() => {
        const { conversationId, messageId, payload, failure } = item;
        trace.recordEvent(this.name, `outbox_item_${change}`, {
          conversationId,
          messageId,
          ...(change === 'added' ? { payload } : { failure }),
        });
        if (change === 'removed') {
          const { appliedControlBodies, appliedControlCounts } = this.records;
          appliedControlCounts.set(messageId, appliedControlBodies.size);
        }
        if (failure || item.hasUploadFailed) {
          this.records.releasedMessageIds.add(messageId);
        }
      }),
    );
  }
}
