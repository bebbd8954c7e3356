import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { registerDevice, syncDevices } from '../../../dev/headless/scenarios';
import { COMMANDS } from '../../../server/src/operator/commands';
import { generatePhone } from '../../support/apiAccount';
import { createTestDatabase, startTestServer } from '../../support/testServer';

const runProgram = promisify(execFile);

/** Registers Jest hooks for a server whose database can be replaced by a dump. No audit log is exported or reapplied. */
export function setUpRestorableServer() {
  const server = {};
  const devices = [];
  let directory;
  let database;
  let clockOffsetMs = 0;

  async function startServer(port) {
    Object.assign(
      server,
      await startTestServer({
        port,
        databaseUrl: database.url,
        mediaDirectory: join(directory, 'media'),
        clock: { getWallTimeMs: () => Date.now() + clockOffsetMs },
      }),
    );
  }

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'wardline-restore-'));
    database = await createTestDatabase();
    await startServer(0);
  });
  afterEach(() => {
    const testDevices = devices.splice(0);
    testDevices.forEach(device => device.stopApp());
    expect(
      testDevices.flatMap(device => device.platform.crashReporter.caughtErrors),
    ).toEqual([]);
  });
  afterAll(async () => {
    await server.close();
    await database[Symbol.asyncDispose]();
    await rm(directory, { recursive: true, force: true });
  });

  async function createDevice(fullName, phone = generatePhone()) {
    const device = await registerDevice(server, { fullName, phone });
    devices.push(device);
    return device;
  }

  return {
    server,
    createDevice,
    createDevices: (...names) =>
      Promise.all(names.map(name => createDevice(name))),

    runCommand: (name, operand = '', options = {}) =>
      COMMANDS.find(command => command.name === name).runCommand(
        { ...server.context, options },
        operand,
      ),

    advanceServerTime(durationMs) {
      clockOffsetMs += durationMs;
    },

    async createBackup() {
      const dumpPath = join(directory, `${randomUUID()}.dump`);
      await runProgram('pg_dump', [
        '--format=custom',
        `--file=${dumpPath}`,
        database.url,
      ]);
      return dumpPath;
    },

    /** Every device is offline afterwards. */
    async restoreBackup(dumpPath, { hasAuditCopies = true } = {}) {
      devices.forEach(device => device.setOnline(false));
      await server.close();
      await database[Symbol.asyncDispose]();
      if (!hasAuditCopies) {
        await rm(join(server.mediaDirectory, 'audit'), { recursive: true });
      }
      database = await createTestDatabase();
      await runProgram('pg_restore', [
        '--single-transaction',
        '--no-owner',
        `--dbname=${database.url}`,
        dumpPath,
      ]);
      await startServer(Number(new URL(server.url).port));
    },
  };
}

/** Connects and syncs `devices` one after another. */
export async function reconnectDevices(conversationId, devices) {
  for (const device of devices) {
    device.setOnline(false);
    device.setOnline(true);
    await device.waitUntil(({ socket }) => socket.isConnected());
    await device.session.logSync.syncConversation(conversationId);
  }
}

export function listNotices(device, conversationId, kind) {
  return device.session.timelineReader
    .listItems({ conversationId, caseId: null }, 0)
    .flatMap(({ entry }) => (entry.notice?.kind === kind ? entry.notice : []));
}

export function waitForMembers(device, conversationId, expectedMembers) {
  const formatIds = members =>
    String(members.map(member => member.userId).sort());
  return device.waitUntil(
    ({ conversations }) =>
      formatIds(conversations.chains.get(conversationId)?.members ?? []) ===
      formatIds(expectedMembers),
  );
}

/** Each member sends a message, which every member must decrypt. */
export async function expectWorkingConversation(conversationId, members) {
  for (const member of members) {
    expect(
      member.session.conversations.getConversation(conversationId).fault,
    ).toBeNull();
  }
  await syncDevices(conversationId, members);
  for (const sender of members) {
    const text = randomUUID();
    const { messageId } = await sender.sendText(conversationId, text);
    for (const member of members) {
      await member.waitForMessage(conversationId, messageId);
      expect(member.listTexts(conversationId).at(-1)).toBe(text);
    }
  }
}
