import {
  createServices,
  type Services,
} from '../../src/bootstrap/createServices';
import type { Session } from '../../src/bootstrap/session';
import { createFormatterFactory } from '../../src/components/notifications/describeNotification';
import type { Platform } from '../../src/platform';
import { assertDefined } from '../../src/services/infrastructure/runtime/errors';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import type { MessageEntry } from '../../src/services/messaging/model/types';
import type { DeliveryState } from '../../src/services/messaging/receipts/delivery';
import type { SendOptions } from '../../src/services/messaging/sending/composer';
import {
  createMemoryPlatform,
  type MemoryPlatform,
} from '../standIns/createMemoryPlatform';
import { createMemoryDisk, type MemoryDisk } from '../standIns/memoryDisk';
import { payloadTexts } from './payloadTexts';

export const DEV_PIN_CODE = '246810';
const WAIT_TIMEOUT_MS = 90_000;

export interface HeadlessDeviceOptions {
  readonly serverUrl: string;
  readonly disk?: MemoryDisk;
  /** Replaces members of each process's platform, for example to wrap its transport. */
  readonly overridePlatform?: (platform: MemoryPlatform) => Partial<Platform>;
}

/** The real client services on in-memory stand-ins, without screens. */
export class HeadlessDevice {
  readonly disk: MemoryDisk;
  private readonly options: HeadlessDeviceOptions;
  private process: { platform: MemoryPlatform; services: Services };

  constructor(options: HeadlessDeviceOptions) {
    this.options = options;
    this.disk = options.disk ?? createMemoryDisk();
    this.process = this.createProcess();
  }

  private createProcess() {
    const { serverUrl, overridePlatform } = this.options;
    const platform = createMemoryPlatform({ disk: this.disk });
    const services = createServices(
      { ...platform, ...overridePlatform?.(platform) },
      { serverUrl, downloadUrl: 'https://example.org/wardline' },
      createFormatterFactory(payloadTexts),
    );
    return { platform, services };
  }

  get platform(): MemoryPlatform {
    return this.process.platform;
  }

  get services(): Services {
    return this.process.services;
  }

  get session(): Session {
    return assertDefined(
      this.services.sessionManager.getSession(),
      'session of the headless device',
    );
  }

  get userId(): string {
    return (this.lastUserId =
      this.services.sessionManager.getSession()?.userId ?? this.lastUserId);
  }

  private lastUserId = '';

  /** Ends the screens, as Android does. The wake socket stays open. */
  closeScreens(): void {
    this.lastUserId = this.userId;
    this.platform.appLifecycle.setState('background');
    this.services.stopServices();
  }

  /** Ends the process and its wake socket. Storage is kept. */
  stopApp(): void {
    this.lastUserId = this.userId;
    this.services.terminateServices();
    void this.platform.pushChannel.unregister();
    this.platform.clock.cancelAllTimers();
    this.platform.transport.dropConnections();
  }

  /** Starts a new process on the same storage, with the same network state and notifications, and enters the PIN. */
  async restartApp({ shouldUnlock = true } = {}): Promise<void> {
    const isOnline = this.platform.networkMonitor.isOnline();
    this.stopApp();
    this.setOnline(false);
    const notificationState = this.platform.systemNotifications.getState();
    this.process = this.createProcess();
    this.platform.systemNotifications.updateState(notificationState);
    this.setOnline(isOnline);
    await this.services.startServices();
    if (shouldUnlock && this.services.sessionManager.getSession()) {
      await this.services.appLock.unlockWithPinCode(DEV_PIN_CODE);
    }
  }

  setOnline(isOnline: boolean): void {
    this.platform.networkMonitor.setOnline(isOnline);
  }

  /** Resolves to the first truthy result of a live query. */
  waitUntil<Value>(
    runQuery: (session: Session) => Value,
    timeoutMs = WAIT_TIMEOUT_MS,
  ): Promise<NonNullable<Value>> {
    const { session } = this;
    const liveQuery = session.changeTracker.createLiveQuery(() =>
      runQuery(session),
    );
    const timeoutError = new Error(
      `condition not met: timeoutMs=${timeoutMs} condition=${runQuery}`,
    );
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => {
        removeListener();
        timeoutError.cause = this.platform.crashReporter.caughtErrors.at(-1);
        reject(timeoutError);
      }, timeoutMs);
      const removeListener = liveQuery.subscribe(checkCondition);
      function checkCondition(): void {
        const value = liveQuery.getSnapshot();
        if (value) {
          clearTimeout(timeout);
          removeListener();
          resolve(value);
        }
      }
      checkCondition();
    });
  }

  waitForMessage(
    conversationId: string,
    messageId: string,
  ): Promise<MessageEntry> {
    return this.waitUntil(({ timelines }) =>
      timelines.findMessage(conversationId, messageId),
    );
  }

  async waitForDeliveryState(
    message: MessageEntry,
    expectedState: DeliveryState,
  ): Promise<void> {
    await this.waitUntil(
      ({ delivery }) =>
        delivery.getDeliveryStatus(message)?.state === expectedState,
    );
  }

  /** Sends whatever is queued, and then applies everything that the server has. */
  async syncConversation(conversationId: string): Promise<void> {
    await this.waitUntil(
      ({ socket, outbox }) =>
        socket.isConnected() &&
        outbox.listItems(conversationId).every(item => item.failure),
    );
    await this.session.logSync.syncConversation(conversationId);
  }

  /** Works offline. Returns the message id. */
  queueText(
    conversationId: string,
    text: string,
    options?: SendOptions,
  ): string {
    return this.session.composer.sendText(
      getMainTimeline(conversationId),
      text,
      options,
    );
  }

  /** Resolves when the message is in the log. */
  sendText(
    conversationId: string,
    text: string,
    options?: SendOptions,
  ): Promise<MessageEntry> {
    return this.waitForMessage(
      conversationId,
      this.queueText(conversationId, text, options),
    );
  }

  /** The messages that the screen would show, queued ones included. */
  listMessages(
    conversationId: string,
    caseId: string | null = null,
  ): MessageEntry[] {
    return this.session.timelineReader
      .listItems({ conversationId, caseId }, 0)
      .flatMap(({ entry }) => (entry.type === 'message' ? entry : []));
  }

  /** A placeholder or tombstone is listed as its kind in brackets. */
  listTexts(conversationId: string, caseId: string | null = null): string[] {
    return this.listMessages(conversationId, caseId).map(
      ({ content }) =>
        this.session.payloads.getPrimaryText(content) ?? `[${content.kind}]`,
    );
  }

  /** Displays the whole timeline. */
  readTimeline(conversationId: string, caseId: string | null = null): void {
    const timeline = { conversationId, caseId };
    const { receipts, timelines } = this.session;
    receipts.markDisplayed(timeline, [
      ...Array(timelines.getLength(timeline)).keys(),
    ]);
  }
}
