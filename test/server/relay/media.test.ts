import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { idSchema, MAX_MEDIA_BYTES } from '@wardline/protocol';
import { toIdentity } from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import {
  createConversation,
  downloadMedia,
  insertAccounts,
  uploadMedia,
} from './support';

const server = setUpTestServer({ limits: { mediaQuotaBytes: 12_000_000 } });

async function createUploadTarget(memberCount = 2) {
  const { conversation, conversationId, members } = await createConversation(
    memberCount,
    server,
  );
  return {
    conversation,
    members,
    query: { conversationId, messageId: randomUUID() },
  };
}

async function expectError(responsePromise, status, code) {
  const response = await responsePromise;
  expect([response.status, (await response.json()).error.code]).toEqual([
    status,
    code,
  ]);
}

function startUpload(account, query, headers = {}) {
  const upload = request(`${server.url}/media?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: {
      ...headers,
      authorization: `Bearer ${account.sessionToken}`,
      'content-type': 'application/octet-stream',
    },
  });
  upload.write(Buffer.alloc(1000));
  return upload;
}

async function countStoredObjects() {
  const { rowCount } = await server.context.pool.query(
    'select from media_objects',
  );
  const fileNames = await readdir(server.mediaDirectory);
  return (
    rowCount +
    fileNames.filter(name => idSchema.safeParse(name.split('.')[0]).success)
      .length
  );
}

test('the largest object reaches only the members that could receive its message', async () => {
  const {
    conversation,
    query,
    members: [sender, recipient, absent],
  } = await createUploadTarget(3);
  const bytes = randomBytes(MAX_MEDIA_BYTES);
  const { objectKey } = await (
    await uploadMedia(server, sender, query, bytes)
  ).json();
  await expectError(
    downloadMedia(server, recipient, objectKey),
    403,
    'not_member',
  );

  await conversation.submitAction(sender, {
    type: 'remove_members',
    userIds: [absent.userId],
  });
  await sender.socket.sendMessage({ ...conversation.target, ...query });
  await conversation.submitAction(sender, {
    type: 'add_members',
    members: [toIdentity(absent)],
  });
  await conversation.submitAction(recipient, { type: 'leave_group' });

  const response = await downloadMedia(server, recipient, objectKey);
  expect(bytes.equals(await response.bytes())).toBe(true);
  const [stranger] = await insertAccounts(server, 1);
  await expectError(
    downloadMedia(server, absent, objectKey),
    403,
    'not_member',
  );
  await expectError(
    downloadMedia(server, stranger, objectKey),
    403,
    'not_member',
  );
  await expectError(
    downloadMedia(server, { sessionToken: 'unknown' }, objectKey),
    401,
    'unauthenticated',
  );
  await expectError(
    downloadMedia(server, sender, randomUUID()),
    404,
    'not_found',
  );
  await expectError(
    downloadMedia(server, sender, 'photo.jpg'),
    400,
    'invalid_request',
  );
});

test('an invalid upload is rejected by name and stores nothing', async () => {
  const {
    conversation,
    query,
    members: [admin],
  } = await createUploadTarget(3);
  const [stranger] = await insertAccounts(server, 1);
  const initialCount = await countStoredObjects();
  const bytes = randomBytes(100);

  await expectError(
    uploadMedia(server, { sessionToken: 'unknown' }, query, bytes),
    401,
    'unauthenticated',
  );
  await expectError(
    uploadMedia(server, stranger, query, bytes),
    403,
    'not_member',
  );
  await expectError(
    uploadMedia(server, admin, { ...query, messageId: '' }, bytes),
    400,
    'invalid_request',
  );
  await expectError(
    uploadMedia(server, admin, query, ''),
    400,
    'invalid_request',
  );
  await expectError(
    uploadMedia(server, admin, query, '{}', 'application/json'),
    415,
    'unsupported_media_type',
  );
  await expectError(
    uploadMedia(server, admin, query, Buffer.alloc(MAX_MEDIA_BYTES + 1)),
    413,
    'payload_too_large',
  );
  await conversation.submitAction(admin, { type: 'close_group' });
  await expectError(
    uploadMedia(server, admin, query, bytes),
    409,
    'conversation_closed',
  );
  expect(await countStoredObjects()).toBe(initialCount);
});

test.each([
  ['declared', { 'content-length': MAX_MEDIA_BYTES + 1 }, 1],
  ['chunked', {}, MAX_MEDIA_BYTES],
])(
  'a %s oversized body gets 413 before it ends',
  async (_name, headers, byteCount) => {
    const {
      query,
      members: [sender],
    } = await createUploadTarget();
    const initialCount = await countStoredObjects();
    const upload = startUpload(sender, query, headers);
    upload.write(Buffer.alloc(byteCount));
    const [response] = await once(upload, 'response');

    expect(await json(response)).toMatchObject({
      error: { code: 'payload_too_large' },
    });
    upload.destroy();
    expect(await countStoredObjects()).toBe(initialCount);
  },
);

test('an interrupted upload is removed, and is not a server error', async () => {
  const {
    query,
    members: [sender],
  } = await createUploadTarget();
  const initialCount = await countStoredObjects();
  const upload = startUpload(sender, query, { 'content-length': 5000 });
  await waitUntil(
    async () => (await countStoredObjects()) === initialCount + 2,
  );
  await once(upload.destroy(), 'error');

  await waitUntil(async () => (await countStoredObjects()) === initialCount);
  expect(server.getLogText()).not.toContain('request failed');
});

test('the quota holds under concurrent uploads', async () => {
  const {
    query,
    members: [sender],
  } = await createUploadTarget();
  const responses = await Promise.all(
    [1, 2, 3].map(() =>
      uploadMedia(server, sender, query, Buffer.alloc(5_000_000)),
    ),
  );

  expect(responses.filter(response => response.ok)).toHaveLength(2);
  await expectError(
    responses.find(response => !response.ok),
    413,
    'quota_exceeded',
  );
});
