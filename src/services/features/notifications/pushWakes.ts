import { createId } from '../../infrastructure/runtime/createId';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';

export const pushWakesTables = {
  pushToken: defineTable<string | null>({
    name: 'pushToken',
    version: 1,
    scope: 'device',
    defaultValue: null,
  }),
};

type PushWakesDependencies = Pick<
  MessagingServices,
  | 'api'
  | 'conversations'
  | 'crypto'
  | 'logSync'
  | 'platform'
  | 'scheduler'
  | 'socket'
  | 'store'
>;

/** Registers for wakes, where the platform has a channel, and calls `onWake` after trying to sync each one's conversation. */
export function startPushWakes(
  services: PushWakesDependencies,
  onWake: (conversationId: string, hasSyncFailed: boolean) => void,
): void {
  const { store, socket, api, scheduler, crypto, conversations, logSync } =
    services;
  const { pushChannel } = services.platform;
  if (!pushChannel) {
    return;
  }
  const pushToken = store.openRecord(pushWakesTables.pushToken);
  let isRegistered = false;

  // Runs once in each process, so a restored server database regains the token.
  const registerToken = createRetryingTask(services, async () => {
    const token = pushToken.get() ?? createId(crypto);
    pushToken.set(token);
    await pushChannel.register(token);
    await api.callRoute('registerPushToken', { token });
    isRegistered = true;
  });
  socket.onFrame(['ready'], () => isRegistered || registerToken());

  async function handleWake(conversationId: string): Promise<void> {
    let hasSyncFailed = false;
    try {
      await socket.waitUntilConnected();
      await logSync.waitUntilSynced(conversationId);
      // The payload is unauthenticated, and a sync of an unknown conversation would be retried forever.
      if (conversations.isMember(conversationId)) {
        await logSync.syncConversation(conversationId);
      }
    } catch (error) {
      hasSyncFailed = true;
      scheduler.reportUnexpectedError(error);
    }
    if (conversations.isMember(conversationId)) {
      onWake(conversationId, hasSyncFailed);
    }
  }

  scheduler.addCleanup(
    pushChannel.onWake(conversationId =>
      scheduler.runInBackground(() => handleWake(conversationId)),
    ),
  );
}
