import { randomUUID } from 'node:crypto';
import {
  decodePayload,
  encodeFields,
  encodePayload,
  foldSearchText,
  PAYLOAD_KINDS,
} from '..';
import * as limits from '../limits';
import { MAX_GROUP_DESCRIPTION_LENGTH } from '../payloads/groupSettings';
import { MAX_LIBRARY_ENTRY_COUNT } from '../payloads/teachingLibrary';

test.each([
  '{"version":1,"kind":"voice_note"}',
  '{"version":2,"kind":"text","text":"hello"}',
  '{"version":1,"kind":"text","text":"hello","profession":"midwife"}',
  '{"version":1,"kind":"text","text":"hello","requiredFields":["isViewOnce"]}',
])('a payload from a later release is kept: %s', json => {
  expect(decodePayload(json)).toEqual({
    kind: 'unsupported',
    json,
    isAction: false,
    envelope: {},
  });
});

const decodeFields = fields =>
  decodePayload(JSON.stringify({ version: 1, ...fields }));

test('an unsupported payload keeps each valid envelope field, and rounds expiryDays up', () => {
  const envelope = {
    isUrgent: true,
    mentionedUserIds: [randomUUID()],
    thread: { caseId: randomUUID(), authorId: randomUUID(), title: 'Syncope' },
    writtenAt: 1000,
  };
  expect(
    decodeFields({ kind: 'text', text: 'hello', ...envelope, expiryDays: 14 })
      .envelope,
  ).toEqual({
    ...envelope,
    expiryDays: 30,
  });
  expect(
    decodeFields({ kind: 'voice_note', ...envelope, quote: 'invalid' })
      .envelope,
  ).toEqual(envelope);
});

test.each([
  { kind: 'take_task', targetMessageId: randomUUID() },
  { kind: 'set_topic', isAction: true },
  { kind: 'set_expiry', expiryDays: 14 },
  { kind: 'reaction', targetMessageId: randomUUID(), emoji: '🎉' },
])('an unsupported $kind is an action', fields => {
  expect(decodeFields(fields)).toMatchObject({
    kind: 'unsupported',
    isAction: true,
    targetMessageId: fields.targetMessageId,
  });
});

test('unknown fields are ignored, and a known required field is supported', () => {
  expect(
    decodeFields({
      kind: 'text',
      text: 'hello',
      colour: 1,
      requiredFields: ['isUrgent'],
    }),
  ).toEqual({
    kind: 'text',
    text: 'hello',
  });
});

test.each([
  '',
  'null',
  '[]',
  '{"kind":"text","text":"hello"}',
  '{"version":1,"kind":"text","text":" "}',
  '['.repeat(100_000),
])('malformed payload %# is rejected', json => {
  expect(decodePayload(json)).toBeNull();
});

test('the largest valid payloads fit the ciphertext limit', () => {
  const createText = length => '\u0001'.repeat(length);
  const createBase64 = byteCount => Buffer.alloc(byteCount).toString('base64');
  const id = randomUUID();
  const userIds = Array(limits.MAX_GROUP_MEMBER_COUNT).fill(id);
  const caseField = createText(limits.MAX_CASE_FIELD_LENGTH);
  const title = createText(limits.MAX_CASE_TITLE_LENGTH);
  const payloads = [
    {
      kind: 'shared_state',
      recipientIds: userIds,
      expiryDays: 90,
      isUrgencyRestricted: false,
      description: createText(MAX_GROUP_DESCRIPTION_LENGTH),
      libraryEntries: Array(MAX_LIBRARY_ENTRY_COUNT).fill({
        entryId: id,
        authorId: id,
        contentKey: createBase64(32),
        isOutdated: true,
      }),
      pinnedMessages: Array(limits.MAX_PINNED_MESSAGE_COUNT).fill({
        messageId: id,
        senderId: id,
        sentAt: Date.now(),
        text: createText(limits.MAX_TEXT_LENGTH),
        expiryDays: 90,
      }),
    },
    {
      kind: 'case',
      mentionedUserIds: userIds,
      quote: {
        messageId: id,
        revision: 0,
        snippet: createText(limits.MAX_QUOTE_SNIPPET_LENGTH),
      },
      details: {
        title,
        question: caseField,
        situation: caseField,
        background: caseField,
        assessment: caseField,
        recommendation: caseField,
        patientReference: createText(limits.MAX_PATIENT_REFERENCE_LENGTH),
        tags: Array(limits.MAX_TAG_COUNT).fill(
          createText(limits.MAX_TAG_LENGTH),
        ),
      },
      photos: Array(limits.MAX_PHOTO_COUNT).fill({
        objectKey: id,
        contentKey: createBase64(32),
        width: 2048,
        height: 2048,
        byteCount: limits.MAX_MEDIA_BYTES,
        preview: createBase64(limits.MAX_PHOTO_PREVIEW_BYTES),
      }),
    },
  ];
  const maxOverheadBytes = 17 * 1024;
  for (const payload of payloads) {
    expect(
      Buffer.byteLength(
        encodePayload(
          PAYLOAD_KINDS.get(payload.kind).wireSchema.parse(payload),
        ),
      ),
    ).toBeLessThan(limits.MAX_CIPHERTEXT_BYTES - maxOverheadBytes);
  }
});

test('field boundaries are part of a signed encoding', () => {
  expect(encodeFields('title', 'ab', 'c')).not.toEqual(
    encodeFields('title', 'a', 'bc'),
  );
  expect(Buffer.from(encodeFields('title', 7)).toString('latin1')).toBe(
    '\0\0\0\x11wardline/v1/title\0\0\0\x017',
  );
});

test.each([
  ['Müller', 'MULLER'],
  ['Œdème', 'oedeme'],
  ['Straße', 'STRASSE'],
  ['O’Brien', "o'brien"],
  ['ΠΌΝΟΣ', 'πονοσ'],
  ['İLAÇ', 'ilac'],
  ['ＥＣＧ', 'ecg'],
  ['دَوَاء', 'دواء'],
])('%s and %s fold to the same search text', (left, right) => {
  expect(foldSearchText(left)).toBe(foldSearchText(right));
});
