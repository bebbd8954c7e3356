import { createEcgJpeg, waitForPhoto } from '../../dev/headless/photos';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../support/testDevices';
import { CASE_CONTENT } from './photos/support';

const { createPair } = setUpTestDevices();

async function resendLastMessage(
  { alice, bob, conversationId },
  caseId = null,
) {
  await alice.syncConversation(conversationId);
  await alice.session.resender.resendMessage(
    alice.listMessages(conversationId, caseId).at(-1),
  );
  return bob.waitForMessage(
    conversationId,
    alice.listMessages(conversationId, caseId).at(-1).messageId,
  );
}

test('a poll is sent again as a new poll', async () => {
  const pair = await createPair();
  const poll = {
    kind: 'poll',
    question: 'Anticoagulate?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  };
  const messageId = pair.alice.session.composer.sendContent(
    getMainTimeline(pair.conversationId),
    poll,
  );
  const copy = await resendLastMessage(pair);
  expect(copy.content).toEqual(poll);
  expect(copy.messageId).not.toBe(messageId);
});

test('a case keeps its thread and photos, and a conclusion does not resolve a reopened case', async () => {
  const pair = await createPair();
  const { alice, bob, conversationId } = pair;
  const { media, composer } = alice.session;
  const { photo } = await media.renderDraft(await createEcgJpeg());
  const caseId = await media.sendContentWithPhotos(
    getMainTimeline(conversationId),
    CASE_CONTENT,
    [photo],
  );
  const { messageId, content } = await resendLastMessage(pair);
  expect(content).toMatchObject({ ...CASE_CONTENT, caseId });
  expect(
    await waitForPhoto(bob, { conversationId, messageId, attachmentIndex: 0 }),
  ).toEqual(photo.jpeg);
  expect(bob.session.cases.listCases(conversationId)).toHaveLength(1);

  composer.sendContent(
    { conversationId, caseId },
    { kind: 'conclusion', text: 'Flutter' },
  );
  expect((await resendLastMessage(pair, caseId)).content.kind).toBe(
    'conclusion',
  );
  composer.sendAction(conversationId, { kind: 'reopen_case', caseId });
  expect((await resendLastMessage(pair, caseId)).content).toEqual({
    kind: 'text',
    text: 'Flutter',
  });
});
