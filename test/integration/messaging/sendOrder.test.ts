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

describe('after the upload for a case card has failed', () => {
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
    const cardRef = { conversationId, messageId: caseRef.caseId };
    return { ...pair, uploads, caseRef, cardRef };
  }

  test('a reply and a quote wait for the card, and other messages do not', async () => {
    const { alice, bob, conversationId, uploads, caseRef, cardRef } =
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
    alice.session.composer.retryMessage(cardRef);
    await syncDevices(conversationId, [alice, bob]);
    expect(bob.listTexts(conversationId)).toEqual([
      'Coffee?',
      'Bed 2',
      'Isolate',
    ]);
    expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([ORDER]);
  });

  test('a reply fails when the card is deleted', async () => {
    const { alice, bob, conversationId, caseRef, cardRef } =
      await createScenario();
    const { composer, messageDeletion, outbox } = alice.session;
    const messageId = composer.sendText(caseRef, ORDER);
    messageDeletion.deleteForMe(cardRef);
    await syncDevices(conversationId, [alice, bob]);

    expect(bob.listTexts(conversationId, caseRef.caseId)).toEqual([]);
    expect(outbox.getItem({ conversationId, messageId }).failure).toBe(
      'case_not_sent',
    );
    expect(alice.listTexts(conversationId)).toEqual([ORDER]);
  });
});
