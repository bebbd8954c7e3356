import { setUpTestDevices } from '../support/testDevices';

const { createPair } = setUpTestDevices({
  limits: { maxSyncPageEventCount: 3 },
});

test('only a failed write is reported as full storage', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { logSync } = bob.session;
  function throwError() {
    throw new Error('injected failure');
  }
  const removeListener = logSync.onLastPage(throwError);
  await expect(logSync.syncConversation(conversationId)).rejects.toThrow();
  expect(logSync.findApplyFailure()).toBe('apply_failed');
  removeListener();
  await logSync.syncConversation(conversationId);

  bob.disk.setWriteHook(throwError);
  await alice.sendText(conversationId, 'K is 6.8');
  await bob.waitUntil(() => logSync.findApplyFailure() === 'storage_full');
  bob.disk.setWriteHook(() => {});
  await logSync.syncConversation(conversationId);
  expect(logSync.findApplyFailure()).toBeUndefined();
  expect(bob.platform.crashReporter.caughtErrors.splice(0)).not.toEqual([]);
});

test('a storage error in one page loses no message, although the next page has been requested', async () => {
  const { alice, bob, conversationId } = await createPair();
  const texts = Array.from({ length: 14 }, (_value, index) => `Bed ${index}`);
  bob.setOnline(false);
  for (const text of texts) {
    await alice.sendText(conversationId, text);
  }

  // The alert index can write between two pages, and it tolerates a failure.
  const { logApplier } = bob.session;
  const { applyEvents } = logApplier;
  let isApplying = false;
  logApplier.applyEvents = events => {
    isApplying = true;
    const result = applyEvents(events);
    isApplying = false;
    return result;
  };
  let failureCount = 0;
  bob.disk.setWriteHook(({ key, value }) => {
    const isThirdPage = isApplying && bob.listTexts(conversationId).length > 6;
    if (key === 'journal' && value && isThirdPage && failureCount === 0) {
      failureCount += 1;
      throw new Error('disk is full');
    }
  });
  bob.setOnline(true);
  await bob.waitUntil(() => bob.listTexts(conversationId).includes('Bed 13'));
  expect(failureCount).toBe(1);
  expect(bob.listTexts(conversationId)).toEqual(texts);
  expect(bob.platform.crashReporter.caughtErrors.splice(0)).not.toEqual([]);
});
