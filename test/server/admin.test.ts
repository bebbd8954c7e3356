import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { COMMANDS } from '../../server/src/operator/commands';
import {
  connectAccounts,
  createRouteCaller,
  generatePhone,
  registerApiAccount,
} from '../support/apiAccount';
import { createProductionDeployment } from '../support/productionDeployment';
import { RawConversation } from '../support/rawConversation';
import { RawSocket } from '../support/rawSocket';
import { expectRejection } from './accounts/support';

let deployment;
let server;

beforeAll(async () => {
  deployment = await createProductionDeployment();
  server = await deployment.startServer();
});
afterAll(() => deployment.close());

async function runAdmin(...commandArguments) {
  const { stdout, ...result } = await deployment.runAdmin(commandArguments);
  expect(result).toEqual({ exitCode: 0, stderr: '' });
  return stdout;
}

async function expectFailure(
  commandArguments,
  exitCode,
  message,
  environment = {},
) {
  const result = await deployment.runAdmin(commandArguments, environment);
  expect(result).toEqual({
    exitCode,
    stdout: '',
    stderr: expect.stringMatching(/^.+\n$/),
  });
  expect(result.stderr).toContain(message);
}

test('--help lists every command and needs no configuration', async () => {
  const { exitCode, stdout } = await deployment.runAdmin(['--help'], {
    DATABASE_URL: '',
  });
  expect(exitCode).toBe(0);
  COMMANDS.forEach(({ name }) => expect(stdout).toContain(`  ${name} `));
});

test.each([
  [[], 2, 'COMMAND: expected'],
  [['constructor'], 2, 'COMMAND: expected'],
  [['revoke'], 2, 'ACCOUNT is missing'],
  [['revoke', '--all'], 2, 'unknown option'],
  [['revoke', '07700 900123'], 2, 'country code'],
  [['revoke', '+447700900999'], 1, 'no account has this phone number'],
  [['unblock', '+447700900999'], 1, 'not blocked'],
  [['reapply-audit', 'missing.jsonl'], 1, 'no such file'],
])('%j exits with %i and one line', (commandArguments, exitCode, message) =>
  expectFailure(commandArguments, exitCode, message),
);

test('a test code goes through each gateway and cannot register', async () => {
  const phone = generatePhone();
  const output = await runAdmin('test-sms', phone);
  const code = await deployment.waitForCode(phone);
  expect(output).toContain(code);
  await expectRejection(
    createRouteCaller(server.url)('verifyCode', { phone, code }),
    'invalid_code',
  );
  expect(await runAdmin('test-voice', phone)).toContain(
    deployment.gateways.calls[0].code,
  );

  deployment.gateways.rejectNextRequests(1);
  await expectFailure(
    ['test-sms', phone],
    1,
    'gateway request failed: channel=sms',
  );
  await expectFailure(
    ['test-voice', phone],
    1,
    'VOICE_GATEWAY_URL is not set',
    { VOICE_GATEWAY_URL: '' },
  );
});

test('verify and unverify take an unquoted number or a user id', async () => {
  const account = await registerApiAccount(server, { phone: '+447700900123' });
  const isVerified = async () =>
    (await account.callRoute('getAccount')).profile.isVerified;
  await runAdmin('verify', '+44', '(0)7700', '900-123');
  expect(await isVerified()).toBe(true);
  expect(JSON.parse(await runAdmin('show', '0044 7700 900123'))).toMatchObject({
    userId: account.userId,
    isVerified: true,
  });
  await runAdmin('unverify', account.userId.toUpperCase());
  expect(await isVerified()).toBe(false);
});

test('suspend, revoke and delete close a live socket, and the first two can be reversed', async () => {
  async function expectSocketClosed(
    { sessionToken },
    code,
    ...commandArguments
  ) {
    const socket = await RawSocket.connect(server.url, sessionToken);
    await runAdmin(...commandArguments);
    await socket.waitForClose();
    expect(socket.frames.at(-1)).toMatchObject({ code });
  }
  const account = await registerApiAccount(server);
  const { phone, userId } = account;

  await expectSocketClosed(account, 'account_suspended', 'suspend', phone);
  await runAdmin('unsuspend', phone);

  await expectSocketClosed(account, 'session_revoked', 'revoke', phone);
  await expectRejection(
    registerApiAccount(server, { phone }),
    'registration_blocked',
  );
  await expectFailure(['unsuspend', phone], 1, 'use unblock');
  await runAdmin('unblock', userId);
  const replacement = await registerApiAccount(server, { phone });

  await expectFailure(['delete', phone], 2, '--yes');
  await expectSocketClosed(
    replacement,
    'session_revoked',
    'delete',
    phone,
    '--yes',
  );
  await expectFailure(['show', userId], 1, 'no account has this user id');
});

test('revoke-replaced revokes every earlier device, and neither the current one nor the number', async () => {
  const first = await registerApiAccount(server);
  const { phone } = first;
  const showAccount = async () => JSON.parse(await runAdmin('show', phone));
  await expectFailure(['revoke-replaced', phone], 1, 'no replaced phone');
  const second = await registerApiAccount(server, { phone });
  const current = await registerApiAccount(server, { phone });
  expect(await showAccount()).toMatchObject({ replacedDeviceCount: 2 });

  await runAdmin('revoke-replaced', phone);
  await expectRejection(first.callRoute('getAccount'), 'session_revoked');
  await expectRejection(second.callRoute('getAccount'), 'session_revoked');
  await current.callRoute('getAccount');
  expect(await showAccount()).toMatchObject({
    deviceRegisteredAt: expect.any(String),
    replacedDeviceCount: 0,
    isRegistrationBlocked: false,
  });
});

test('show tells apart two devices that have the same name', async () => {
  const phone = generatePhone();
  const deviceCodes = [];
  for (let index = 0; index < 2; index++) {
    await registerApiAccount(server, { phone });
    deviceCodes.push(JSON.parse(await runAdmin('show', phone)).deviceCode);
  }
  expect(deviceCodes.join(' ')).toMatch(/^[\dA-F]{6} [\dA-F]{6}$/);
  expect(deviceCodes[0]).not.toBe(deviceCodes[1]);
});

test('the exported audit log is content-free, and never replaces a file', async () => {
  const alice = await registerApiAccount(server, { fullName: 'Alice Okafor' });
  const bob = await registerApiAccount(server);
  await connectAccounts(alice, bob);
  await RawConversation.create('group', bob, [alice]);
  await runAdmin('revoke', alice.phone);

  const text = await runAdmin('export-audit');
  const records = text
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(
    records
      .filter(record => record.userIds.includes(alice.userId))
      .map(record => record.type),
  ).toEqual([
    'register_account',
    'create_conversation',
    'suspend_membership',
    'revoke_device',
  ]);
  for (const secret of ['Okafor', alice.phone.slice(1), alice.sessionToken]) {
    expect(text).not.toContain(secret);
  }
  await runAdmin('export-audit', 'audit.jsonl');
  await expectFailure(['export-audit', 'audit.jsonl'], 1, 'already exists');
  expect(
    await readFile(join(deployment.directory, 'audit.jsonl'), 'utf8'),
  ).toBe(text);
});

describe('reapply-audit', () => {
  let account;
  let line;
  const writeLog = content =>
    writeFile(join(deployment.directory, 'lost.jsonl'), content);

  beforeEach(async () => {
    account = await registerApiAccount(server);
    // The literal form of version 1, which every later release must read.
    line = `{"version":1,"eventId":"${account.userId}","occurredAt":"${new Date().toISOString()}","type":"suspend_account","actorId":null,"userIds":["${account.userId}"],"conversationId":null,"details":{}}`;
  });

  test.each([
    ['a BOM and CRLF', () => `\ufeff${line}\r\n\r\n`],
    ['UTF-16', () => Buffer.from(`\ufeff${line}\r\n`, 'utf16le')],
    [
      'the npm banner',
      () => `\n> wardline@1.0.0 admin\n> node admin.js\n\n${line}`,
    ],
    ['overlapping exports', () => `${line}\n${line}\n`],
  ])('reads a file with %s', async (_, createContent) => {
    await writeLog(createContent());
    expect(await runAdmin('reapply-audit', 'lost.jsonl')).toContain(
      'importedCount=1 appliedCount=1',
    );
    await expectRejection(account.callRoute('getAccount'), 'account_suspended');
  });

  test('does not repeat an event that the database has', async () => {
    await writeLog(line);
    await runAdmin('reapply-audit', 'lost.jsonl');
    await runAdmin('unsuspend', account.phone);
    expect(await runAdmin('reapply-audit', 'lost.jsonl')).toContain(
      'importedCount=0',
    );
    await account.callRoute('getAccount');
  });

  test.each([
    [
      'at line 2: expected a JSON object',
      () => `${line}\n${line.slice(0, 90)}`,
    ],
    [
      'at line 2: type is invalid',
      () => `${line}\n${line.replace('suspend', 'suspnd')}`,
    ],
    ['is empty', () => '\n'],
  ])('changes nothing and reports "%s"', async (message, createContent) => {
    await writeLog(createContent());
    await expectFailure(['reapply-audit', 'lost.jsonl'], 1, message);
    await account.callRoute('getAccount');
  });
});
