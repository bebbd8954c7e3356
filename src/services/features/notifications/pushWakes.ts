import {
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
  WAKE_SOCKET_PATH,
} from '@wardline/protocol';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { AlertServices } from './alertRules';

/** How long a wake task outlasts its sync, so that batched notifications are posted and receipts are sent. */
const WAKE_GRACE_PERIOD_MS = SECOND_MS;

export const pushWakesTables = {
  wakeToken: defineTable<string | null>({
    name: 'pushToken',
    version: 1,
    scope: 'device',
    isHardwareBound: true,
    defaultValue: null,
  }),
};

type PushWakesDependencies = Pick<
  AlertServices,
  | 'api'
  | 'config'
  | 'contacts'
  | 'conversations'
  | 'joinRequests'
  | 'logSync'
  | 'platform'
  | 'scheduler'
  | 'socket'
  | 'store'
>;

/**
 * Registers for wakes, where the platform has a channel, and syncs on each. `onWake` follows the attempt to sync a
 * wake's conversation, and the wake task awaits its result.
 */
export function startPushWakes(
  services: PushWakesDependencies,
  onWake: (conversationId: string, hasSyncFailed: boolean) => unknown,
): void {
  const { store, socket, api, scheduler, conversations, logSync } = services;
  const { pushChannel } = services.platform;
  if (!pushChannel) {
    return;
  }
  const storedToken = store.openRecord(pushWakesTables.wakeToken);
  let isRegistered = false;

  // The server replaces `currentToken` unless it belongs to this session.
  const registerToken = createRetryingTask(services, async () => {
    const { wakeToken } = await api.callRoute('issueWakeToken', {
      currentToken: storedToken.get(),
    });
    // Throws after a wipe, which therefore leaves no registration.
    storedToken.set(wakeToken);
    await pushChannel.register(
      wakeToken,
      services.config.serverUrl.replace(/^http/, 'ws') + WAKE_SOCKET_PATH,
    );
    isRegistered = true;
  });
  socket.onFrame(['ready'], () => isRegistered || registerToken());

  /** A socket can fail unnoticed while timers are paused. The client closes it when its ping times out. */
  async function waitForResponsiveSocket(): Promise<void> {
    if (socket.isConnected()) {
      socket.checkConnection();
      let subscriptions: (() => void)[] = [];
      await new Promise<unknown>(resolve => {
        subscriptions = [
          socket.onFrame(['pong', 'ready'], resolve),
          scheduler.startTimer(() => resolve(null), REQUEST_TIMEOUT_MS),
        ];
      });
      subscriptions.forEach(unsubscribe => unsubscribe());
    }
    await socket.waitUntilConnected();
  }

  async function syncAfterWake(conversationId: string | null): Promise<void> {
    await waitForResponsiveSocket();
    if (conversationId === null) {
      await Promise.all([
        services.contacts.refreshContacts(),
        services.joinRequests.refreshRequests(),
        registerToken(),
      ]);
    } else {
      await logSync.waitUntilSynced(conversationId);
      // The payload is unauthenticated, and a sync of an unknown conversation would be retried forever.
      if (conversations.isMember(conversationId)) {
        await logSync.syncConversation(conversationId);
      }
    }
  }

  async function handleWake(conversationId: string | null): Promise<void> {
    let hasSyncFailed = false;
    try {
      await syncAfterWake(conversationId);
    } catch (error) {
      hasSyncFailed = true;
      scheduler.reportUnexpectedError(error);
    }
    if (conversationId && conversations.isMember(conversationId)) {
      await onWake(conversationId, hasSyncFailed);
    }
    await Promise.allSettled(
      logSync.listUnsyncedIds().map(logSync.waitUntilSynced),
    );
    await scheduler.waitForDelay(WAKE_GRACE_PERIOD_MS);
  }

  scheduler.addCleanup(
    pushChannel.onWake(conversationId =>
      handleWake(conversationId).catch(scheduler.reportUnexpectedError),
    ),
  );
}
