import { decodeBase64, decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { syncDevices } from '../../../dev/headless/scenarios';
import { decryptBytes } from '../../../src/services/infrastructure/e2ee/aead';
import type { Composer } from '../../../src/services/messaging/sending/composer';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { waitUntil } from '../../support/waitUntil';
import { CASE_CONTENT } from '../photos/support';

export type Action = Parameters<Composer['sendAction']>[1];

/** Returns a function that sends an action and waits until all `devices` have applied it. */
export function createActionSender(
  conversationId: string,
  devices: readonly HeadlessDevice[],
) {
  return (sender: HeadlessDevice, action: Action) => {
    sender.session.composer.sendAction(conversationId, action);
    return syncDevices(conversationId, devices);
  };
}

export function queueCase(
  device: HeadlessDevice,
  conversationId: string,
  details: object,
) {
  return device.session.composer.sendContent(
    { conversationId, caseId: null },
    {
      kind: 'case',
      details: { ...CASE_CONTENT.details, ...details },
      photos: [],
    },
  );
}

export const getUnreadCount = (
  device: HeadlessDevice,
  conversationId: string,
) => device.session.chatList.getChatSummary(conversationId).unreadCount;

export const dumpRecords = (device: HeadlessDevice) =>
  dumpDecryptedRecords(device.disk.exportSnapshot());

/** The decrypted values that were overwritten since `retainStaleEntries` and are still in the store's file. */
export async function dumpStaleEntries({ session, platform }: HeadlessDevice) {
  const dbKey = decodeBase64((await session.secrets.readSecret('keys'))!.dbKey);
  return platform.keyValueStorage
    .listStaleEntries()
    .filter(({ area }) => area !== 'store:installation')
    .map(({ key, value }) =>
      decodeUtf8(decryptBytes(platform.crypto, dbKey, value, encodeUtf8(key))!),
    )
    .join('\n');
}

/** Leaving the app runs a compaction that is due. */
export async function waitForCompaction({ platform }: HeadlessDevice) {
  const compactionCount = platform.keyValueStorage.compactedStoreIds.length;
  platform.appLifecycle.setState('background');
  await waitUntil(
    () => platform.keyValueStorage.compactedStoreIds.length > compactionCount,
  );
  platform.appLifecycle.setState('active');
}
