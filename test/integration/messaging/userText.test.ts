import { createHash } from 'node:crypto';
import { sendPhotos } from '../../../dev/headless/photos';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import {
  createProfileDraft,
  parseProfileDraft,
} from '../../../src/services/account/auth/profileDraft';
import {
  EMPTY_CASE_FORM,
  parseCaseForm,
} from '../../../src/services/features/cases/caseForm';
import { parsePollForm } from '../../../src/services/features/polls/pollForm';
import { getGroupTitleError } from '../../../src/services/infrastructure/e2ee/groupTitle';
import { completePayload } from '../../../src/services/messaging/outbox/completePayload';
import { setUpTestDevices } from '../../support/testDevices';
import { queueCase } from './support';

const { createPair } = setUpTestDevices();

const TABLE = '\tMon\tTue\nK\t4.1\t6.2';
const HISTORY = 'note '.repeat(26);
/** The 140th character is the 5. */
const ORDER = `${HISTORY}digoxin 250 micrograms`;
const INVISIBLE_TEXTS = ['\u200b', ' \u2060\n\u200e', '\u3164', '\u2800\ufe0f'];

test('a quote ends with an ellipsis before a dose that does not fit', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { messageId } = await alice.sendText(conversationId, ORDER);
  await alice.sendText(conversationId, 'Given?', {
    quote: { messageId, revision: 0 },
  });
  await bob.syncConversation(conversationId);
  const { quote } = bob.listMessages(conversationId).at(-1)!;
  expect(
    bob.session.timelineReader.resolveQuote(conversationId, quote!)?.snippet,
  ).toBe(`${HISTORY}digoxin…`);
});

test.each([ORDER, `\t${ORDER}`])(
  'a quote carries and accepts the snippet and hash of release 1.0.0, which trims the original (%#)',
  async text => {
    const { alice, bob, conversationId } = await createPair();
    const { messageId } = await alice.sendText(conversationId, text);
    const quote = { messageId, revision: 0 };
    expect(
      completePayload(alice.session, {
        conversationId,
        payload: { kind: 'text', text: 'Given?', quote },
      }),
    ).toMatchObject({
      quote: {
        snippet: `${HISTORY}digoxin 25`,
        textHash: createHash('sha256').update(ORDER).digest('base64'),
      },
    });
    await alice.sendText(conversationId, 'Given?', { quote });
    await bob.syncConversation(conversationId);
    expect(bob.listMessages(conversationId).at(-1)?.quote).toEqual(quote);
  },
);

test('the indentation of the first line arrives in a text, correction, caption, case and conclusion', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { composer } = alice.session;
  await alice.sendText(conversationId, ` \n${TABLE}\n`);
  const { messageId } = await alice.sendText(conversationId, TABLE.trim());
  composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: TABLE,
  });
  await sendPhotos(alice, conversationId, { caption: TABLE });
  const caseId = queueCase(
    alice,
    conversationId,
    parseCaseForm({ ...EMPTY_CASE_FORM, title: ' AKI ', background: TABLE })
      .details!,
  );
  composer.sendContent(
    { conversationId, caseId },
    { kind: 'conclusion', text: TABLE },
  );
  await syncDevices(conversationId, [alice, bob]);

  expect(
    bob.listMessages(conversationId).map(message => message.content),
  ).toMatchObject([
    { text: TABLE },
    { text: TABLE },
    { text: TABLE },
    { details: { title: 'AKI', background: TABLE } },
  ]);
  expect(
    bob.session.timelines.getEntry({ conversationId, caseId }, 0),
  ).toMatchObject({ content: { text: TABLE } });
});

test('a returning member accepts an indented pinned message from a 1.0.0 admin', async () => {
  const { alice, bob } = await createPair();
  const { composer, groups, timelines } = alice.session;
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const { messageId } = await bob.sendText(groupId, TABLE);
  timelines.replaceMessage({
    ...(await alice.waitForMessage(groupId, messageId)),
    content: { kind: 'text', text: TABLE.trim() },
  });
  await groups.removeMembers(groupId, [bob.userId]);
  composer.sendAction(groupId, { kind: 'pin', messageId, isPinned: true });
  await alice.syncConversation(groupId);
  await groups.addMembers(groupId, [bob.userId]);
  await syncDevices(groupId, [alice, bob]);

  expect(bob.listTexts(groupId)).toEqual([TABLE]);
  expect(
    bob.session.conversationSettings.getSettings(groupId).pinnedMessageIds,
  ).toEqual([messageId]);
});

test('the composer rejects invisible text, and drops an invisible caption', async () => {
  const { alice, conversationId } = await createPair();
  const { composer } = alice.session;
  const { messageId } = await sendPhotos(alice, conversationId, {
    caption: '\u200b',
  });
  for (const text of INVISIBLE_TEXTS) {
    expect(() =>
      composer.sendText({ conversationId, caseId: null }, text),
    ).toThrow(/text/);
    expect(() =>
      composer.sendAction(conversationId, {
        kind: 'edit',
        targetMessageId: messageId,
        text,
      }),
    ).toThrow(/text/);
  }
  await alice.sendText(conversationId, '👩\u200d⚕\ufe0f');
  expect(alice.listMessages(conversationId)).toMatchObject([
    { content: { text: '' } },
    { content: { text: '👩\u200d⚕\ufe0f' } },
  ]);
});

test.each(INVISIBLE_TEXTS)('every form treats %j as empty', text => {
  expect(parseCaseForm({ ...EMPTY_CASE_FORM, title: text }).errors).toEqual({
    title: 'required',
  });
  expect(
    parseCaseForm({
      ...EMPTY_CASE_FORM,
      title: 'AKI',
      patientReference: text,
      tags: `renal,${text}`,
    }).details,
  ).toMatchObject({ patientReference: '', tags: ['renal'] });
  expect(
    parsePollForm({
      question: text,
      options: ['Yes', text],
      isMultipleChoice: false,
    }),
  ).toEqual({ questionError: 'required', optionErrors: [null, 'required'] });
  expect(getGroupTitleError(text)).toBe('empty');
  expect(
    parseProfileDraft({ ...createProfileDraft(null), fullName: text }).errors
      .fullName,
  ).toBe('required');
});
