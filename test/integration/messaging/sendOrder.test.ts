import { SECOND_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import { createEcgJpeg, queuePhotos } from '../../../dev/headless/photos';
import { syncDevices } from '../../../dev/headless/scenarios';
import { setDatabaseAvailable } from '../../support/databaseOutage';
import { createFrameInterceptor } from '../../support/frameInterceptor';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import { createMediaInterceptor, respondWithStatus } from '../photos/support';

const { createPair, getServer } = setUpTestDevices();

/** Advances the device's clock in steps of 250 ms. Resolves to the time that has elapsed on it. */
async function advanceUntil({ platform: { clock } }, isDone) {
  const startMs = clock.getMonotonicTimeMs();
  const getElapsedMs = () => clock.getMonotonicTimeMs() - startMs;
  await waitUntil(() => isDone(getElapsedMs()) || clock.advanceTime(250));
  return getElapsedMs();
}

test('a database outage of 3 s fails no message and keeps their order', async () => {
  const { alice, bob, conversationId } = await createPair();
  const texts = ['start heparin', 'stop heparin'];
  await syncDevices(conversationId, [alice, bob]);
  await setDatabaseAvailable(getServer().databaseUrl, false);
  texts.forEach(text => alice.queueText(conversationId, text));
  await advanceUntil(alice, elapsedMs => elapsedMs >= 3 * SECOND_MS);
  await setDatabaseAvailable(getServer().databaseUrl, true);

  await advanceUntil(alice, () =>
    bob.listTexts(conversationId).includes(texts[1]),
  );
  expect(bob.listTexts(conversationId)).toEqual(texts);
});

test('three rejected attempts span 30 s', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, conversationId } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  const attemptTimesMs = [];
  interceptor.mapClientFrame = frame => {
    if (frame.type !== 'send') {
      return frame;
    }
    attemptTimesMs.push(alice.platform.clock.getMonotonicTimeMs());
    setImmediate(interceptor.injectServerFrame, {
      type: 'error',
      requestId: frame.messageId,
      code: 'unavailable',
      message: 'injected failure',
    });
    return null;
  };
  const messageId = alice.queueText(conversationId, 'start heparin');
  await advanceUntil(
    alice,
    () => alice.session.outbox.getItem({ conversationId, messageId }).failure,
  );

  expect(attemptTimesMs).toHaveLength(3);
  expect(attemptTimesMs[2] - attemptTimesMs[0]).toBeGreaterThanOrEqual(
    30 * SECOND_MS,
  );
});

test('a failing upload blocks later messages for 30 s', async () => {
  const uploads = createMediaInterceptor();
  const { alice, bob, conversationId } = await createPair(uploads.options);
  uploads.handleRequest = respondWithStatus(503);
  await queuePhotos(alice, conversationId);
  alice.queueText(conversationId, 'That is bed 4');

  expect(
    await advanceUntil(alice, () => bob.listTexts(conversationId).length > 0),
  ).toBeGreaterThanOrEqual(29 * SECOND_MS);
});

test.each([
  { hasProgress: false, isUrgent: false, expectedTexts: ['Come now'] },
  { hasProgress: true, isUrgent: true, expectedTexts: ['Come now'] },
  { hasProgress: true, isUrgent: false, expectedTexts: [] },
])(
  'after 40 s of an upload with hasProgress=$hasProgress, a later message with isUrgent=$isUrgent gives $expectedTexts',
  async ({ hasProgress, isUrgent, expectedTexts }) => {
    const uploads = createMediaInterceptor();
    const { alice, bob, conversationId } = await createPair(uploads.options);
    const started = Promise.withResolvers();
    uploads.handleRequest = request =>
      new Promise(() => started.resolve(request));
    await queuePhotos(alice, conversationId);
    const { onProgress } = await started.promise;
    alice.queueText(conversationId, 'Come now', { isUrgent });
    await advanceUntil(alice, elapsedMs => {
      if (hasProgress) {
        onProgress('upload', 1);
      }
      return elapsedMs >= 40 * SECOND_MS;
    });

    await waitUntil(
      () => bob.listTexts(conversationId).length >= expectedTexts.length,
    );
    expect(bob.listTexts(conversationId)).toEqual(expectedTexts);
  },
);

test.each(['alice', 'bob'])(
  'a reply that %s has queued fails when its sent case is deleted',
  async authorName => {
    const pair = await createPair();
    const { alice, bob, conversationId } = pair;
    const caseRef = await queueCase(alice, conversationId, { title: 'Bed 2' });
    await syncDevices(conversationId, [alice, bob]);
    const author = pair[authorName];
    author.setOnline(false);
    const messageId = author.session.composer.sendText(caseRef, 'Give 2 g');
    alice.session.messageDeletion.deleteForEveryone({
      conversationId,
      messageId: caseRef.caseId,
    });
    const receiver = author === alice ? bob : alice;
    await syncDevices(conversationId, [receiver]);
    author.setOnline(true);
    await syncDevices(conversationId, [alice, bob]);

    expect(receiver.listTexts(conversationId, caseRef.caseId)).toEqual([]);
    expect(
      author.session.outbox.getItem({ conversationId, messageId }).failure,
    ).toBe('case_not_sent');
  },
);

describe('after the upload for a case payload has failed', () => {
  const ORDER = 'Give ceftriaxone 2 g';

  async function createScenario() {
    const uploads = createMediaInterceptor();
    const pair = await createPair(uploads.options);
    const { alice, conversationId } = pair;
    uploads.handleRequest = respondWithStatus(413);
    const { photo } = await alice.session.media.renderDraft(
      await createEcgJpeg(),
    );
    const caseRef = await queueCase(alice, conversationId, { title: 'Bed 2' }, [
      photo,
    ]);
    const caseMessageRef = { conversationId, messageId: caseRef.caseId };
    return { ...pair, uploads, caseRef, caseMessageRef };
  }

  test('a reply and a quote wait for the case payload, and other messages do not', async () => {
    const { alice, bob, conversationId, uploads, caseRef, caseMessageRef } =
      await createScenario();
    alice.session.composer.sendText(caseRef, ORDER);
    alice.queueText(conversationId, 'Isolate', {
      quote: { messageId: caseRef.caseId, revision: 0 },
    });
    await bob.waitForMessage(
      conversationId,
      alice.queueText(conversationId, 'Coffee?'),
    );
    expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([]);
    expect(bob.listTexts(conversationId)).toEqual(['Coffee?']);

    uploads.handleRequest = null;
    alice.session.composer.retryMessage(caseMessageRef);
    await syncDevices(conversationId, [alice, bob]);
    expect(bob.listTexts(conversationId)).toEqual([
      'Coffee?',
      'Bed 2',
      'Isolate',
    ]);
    expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([ORDER]);
  });

  test('a reply fails when the case message is deleted', async () => {
    const { alice, bob, conversationId, caseRef, caseMessageRef } =
      await createScenario();
    const { composer, messageDeletion, outbox } = alice.session;
    const messageId = composer.sendText(caseRef, ORDER);
    messageDeletion.deleteForMe(caseMessageRef);
    await syncDevices(conversationId, [alice, bob]);

    expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([]);
    expect(outbox.getItem({ conversationId, messageId }).failure).toBe(
      'case_not_sent',
    );
    expect(alice.listTexts(conversationId)).toEqual([ORDER]);
  });
});
