import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_MEDIA_BYTES, MAX_TRANSFER_PART_BYTES } from '@wardline/protocol';
import {
  beginTransfer,
  offerTransfer,
  waitForState,
  waitForTransferStep,
} from '../../../dev/headless/deviceTransfer';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import { waitForPhoto } from '../../../dev/headless/photos';
import { createHandshakeCipher } from '../../../src/services/features/deviceTransfer/transferCipher';
import {
  createApiSession,
  generateIdentity,
  registerApiAccount,
} from '../../support/apiAccount';
import { generateBase64 } from '../../support/rawConversation';
import {
  createAcceptedTransfer,
  fetchTransferPart,
  generateTransferInput,
  signTransferCommit,
} from '../../support/rawTransfer';
import { setUpTestServer } from '../../support/setUpTestServer';
import { dumpRawStorage, findEncodedText } from '../../support/storageDumps';
import { waitUntil } from '../../support/waitUntil';
import {
  alterResponse,
  expectAbort,
  expectCommit,
  expectToExchangeMessages,
  getState,
  pauseAtRequest,
  readSecret,
  setUpTransferTests,
} from './support';

const QUOTA_BYTES = 12_000_000;
const server = setUpTestServer({ limits: { transferQuotaBytes: QUOTA_BYTES } });
const { createScenario } = setUpTransferTests(() => server);

const expectRejection = (call, code) =>
  expect(call).rejects.toMatchObject({ code });

describe('the target checks before it starts', () => {
  test('that the code is right, however it is spaced or whatever its script', async () => {
    const { source, target } = await createScenario();
    const { checkCode, startReceiving } = target.services.deviceTransfer;
    await expect(checkCode('1'.repeat(30))).rejects.toMatchObject({
      reason: 'no_offer',
    });
    const code = await offerTransfer(source);
    expect(code).toMatch(/^\d{30}$/);
    for (const wrongCode of [
      code.slice(1),
      `${code.slice(0, -1)}${(Number(code.at(-1)) + 1) % 10}`,
    ]) {
      await expect(
        startReceiving(wrongCode, DEV_PIN_CODE),
      ).rejects.toMatchObject({ reason: 'wrong_code' });
    }
    expect(getState(target).session.phase).toBe('deviceChoice');
    await checkCode(` ${code.replace(/\d{5}/g, '$& - ')}\n`);
    await checkCode(code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]));
  });

  test('that it has the space, also for a file of the largest size', async () => {
    const scenario = await createScenario();
    const { source, target } = scenario;
    await source.platform.fileStorage.writeFile(
      'large',
      new Uint8Array(MAX_MEDIA_BYTES),
    );
    target.platform.fileStorage.setFreeByteCount(105_000_000);
    const error = await target.services.deviceTransfer
      .startReceiving(await offerTransfer(source), DEV_PIN_CODE)
      .catch(rejection => rejection);
    expect(error.reason).toBe('insufficient_space');
    expect(error.missingByteCount / 1_000_000).toBeCloseTo(5, 0);
    target.platform.fileStorage.setFreeByteCount(
      105_000_000 + error.missingByteCount,
    );
    await beginTransfer(source, target);
    await expectCommit(scenario);
    expect(await target.platform.fileStorage.readFile('large')).toHaveLength(
      MAX_MEDIA_BYTES,
    );
  });

  test('that its release is not earlier than the source’s', async () => {
    const scenario = await createScenario();
    const { source, target } = scenario;
    source.platform.deviceInfo.getAppVersion = () => '1.10.0';
    target.platform.deviceInfo.getAppVersion = () => '1.9.3';
    await expect(beginTransfer(source, target)).rejects.toMatchObject({
      reason: 'outdated_app',
    });

    // The source is updated after its offer.
    target.platform.deviceInfo.getAppVersion = () => '1.10.0';
    source.platform.deviceInfo.getAppVersion = () => '1.11.0';
    await beginTransfer(source, target);
    expect(await expectAbort(scenario)).toEqual({
      source: 'ended',
      target: 'outdated_app',
    });

    target.platform.deviceInfo.getAppVersion = () => '2.0.0';
    await beginTransfer(source, target);
    await expectCommit(scenario);
  });
});

describe('a dishonest server', () => {
  const replaceIndex = (request, index) => ({
    url: request.url.replace(/\d+$/, index),
  });

  test('cannot alter, truncate, withhold, reorder or replay a part, or replace the secret', async () => {
    const scenario = await createScenario();
    let earlierPart;
    const faults = [
      [
        'GET parts/0',
        async send => {
          earlierPart = await send();
          return {
            status: 200,
            body: earlierPart.body.map(
              (byte, index) => byte ^ Number(index === 99),
            ),
          };
        },
      ],
      ['GET parts/0', () => earlierPart],
      [
        'GET parts/2',
        async send => ({
          status: 200,
          body: (await send()).body.subarray(0, -1),
        }),
      ],
      ['GET parts/2', (send, request) => send(replaceIndex(request, 99))],
      ['GET parts/2', (send, request) => send(replaceIndex(request, 1))],
      [
        'GET parts/2',
        (send, request) =>
          waitUntil(async () => {
            const manifest = await send(replaceIndex(request, 3));
            return manifest.status === 200 && manifest;
          }),
      ],
      ['GET parts/3', (send, request) => send(replaceIndex(request, 2))],
      [
        'POST request',
        async send =>
          alterResponse(await send(), () => ({
            sealedSecret: generateBase64(1168),
          })),
      ],
    ];
    for (const [faultyName, sendFaultyRequest] of faults) {
      const names = [];
      scenario.interceptRequest = async (name, send, request) => {
        names.push(name);
        return name === faultyName ? sendFaultyRequest(send, request) : send();
      };
      await beginTransfer(scenario.source, scenario.target);
      expect(await expectAbort(scenario)).toEqual({
        source: 'ended',
        target: 'corrupted',
      });
      expect(names).not.toContain('POST commit');
    }
  });

  test('receives neither the code, a key nor any content', async () => {
    const scenario = await createScenario();
    const { source, target, photo } = scenario;
    const requestBodies = [];
    scenario.interceptRequest = (_name, send, { url, body = '' }) => {
      requestBodies.push(Buffer.from(url), Buffer.from(body));
      return send();
    };
    const commit = pauseAtRequest(scenario, 'POST commit');
    await beginTransfer(source, target);
    await commit;
    const { code, acceptance } = await readSecret(source, 'transfer');
    const { identityPrivateKey, dbKey } = await readSecret(source, 'keys');
    const files = (
      await readdir(server.mediaDirectory, { withFileTypes: true })
    ).filter(entry => entry.isFile());
    const dump = Buffer.concat([
      ...requestBodies,
      ...(await Promise.all(
        files.map(({ name }) => readFile(join(server.mediaDirectory, name))),
      )),
      Buffer.from((await server.dumpDatabase()) + server.getLogText()),
    ]);
    for (const text of [
      code,
      acceptance.transferKey,
      identityPrivateKey,
      dbKey,
      'Potassium 6.8',
      `${photo.messageId}_0`,
    ]) {
      expect(findEncodedText(dump, text)).toEqual([]);
    }
    expect(
      findEncodedText(
        dumpRawStorage(target.disk.exportSnapshot()),
        'Potassium 6.8',
      ),
    ).toEqual([]);
  });

  test('that claims a commit without the receipt leaves the history readable, and no key', async () => {
    const scenario = await createScenario();
    const { source, target, conversationId } = scenario;
    const expectedTexts = source.listTexts(conversationId);
    const commit = pauseAtRequest(scenario, 'POST commit');
    await beginTransfer(source, target);
    await commit;
    scenario.interceptRequest = async (_name, send) =>
      alterResponse(await send(), () => ({
        state: 'committed',
        receipt: generateBase64(32),
      }));
    await waitForState(source, ({ session }) => session.phase === 'replaced');
    await source.restartApp();
    expect(getState(source).session.phase).toBe('replaced');
    expect(source.listTexts(conversationId)).toEqual(expectedTexts);
    expect(await waitForPhoto(source, scenario.photo)).toEqual(scenario.jpeg);
    expect((await readSecret(source, 'keys')).identityPrivateKey).toBeNull();
    expect(await readSecret(source, 'prekeys')).toEqual([]);
  });

  test('that claims a commit before the manifest changes nothing', async () => {
    const scenario = await createScenario();
    await offerTransfer(scenario.source);
    scenario.interceptRequest = async (_name, send) =>
      alterResponse(await send(), () => ({ state: 'committed' }));
    await waitForTransferStep(scenario.source, 'aborted');
    await expectToExchangeMessages(scenario.source, scenario);
  });
});

describe('someone who has only the SIM', () => {
  test('cannot start, prompt for, accept, abort or commit a transfer', async () => {
    const scenario = await createScenario();
    const { source, phone } = scenario;
    const { callRoute, sessionToken, userId } = await createApiSession(
      server,
      phone,
    );
    await expectRejection(
      callRoute('createTransfer', generateTransferInput()),
      'registration_incomplete',
    );
    const code = await offerTransfer(source);
    const { transferId } = await callRoute('getTransferOffer');
    const input = {
      ...generateTransferInput(),
      transferId,
      signature: signTransferCommit(
        generateIdentity(userId),
        transferId,
        sessionToken,
      ),
      request: createHandshakeCipher(source.platform.crypto, {
        transferId,
        code: '0'.repeat(30),
      }).encryptHandshake('request', {
        publicKey: generateBase64(1216),
        deviceName: 'Alice’s new phone',
      }),
    };
    await callRoute('requestTransfer', input);
    await expectRejection(callRoute('acceptTransfer', input), 'not_found');
    expect(await callRoute('commitTransfer', input)).toMatchObject({
      state: 'open',
    });
    await source.restartApp();
    expect(await waitForTransferStep(source, 'showingCode')).toMatchObject({
      code,
    });
    expect(await callRoute('abortTransfer', input)).toMatchObject({
      state: 'open',
    });
    await expectToExchangeMessages(source, scenario);
  });

  test('gets no part of a running transfer, which ends with the source whole', async () => {
    const scenario = await createScenario();
    const commit = pauseAtRequest(scenario, 'POST commit');
    await beginTransfer(scenario.source, scenario.target);
    const resumeCommit = await commit;
    const stored = await readSecret(scenario.target, 'transfer');
    const holder = await createApiSession(server, scenario.phone);
    expect((await fetchTransferPart(server.url, holder, stored)).status).toBe(
      404,
    );
    await expectRejection(
      holder.callRoute('commitTransfer', {
        transferId: stored.transferId,
        ...stored.commit,
      }),
      'not_found',
    );
    resumeCommit();
    expect(await expectAbort(scenario)).toEqual({
      source: 'ended',
      target: 'ended',
    });
  });

  test('who registers during a transfer does not wipe the source', async () => {
    const scenario = await createScenario();
    const { source, conversationId } = scenario;
    const commit = pauseAtRequest(scenario, 'POST commit');
    await beginTransfer(source, scenario.target);
    const resumeCommit = await commit;
    await registerApiAccount(server, { phone: scenario.phone });
    resumeCommit();
    await waitForTransferStep(scenario.target, 'aborted');
    await waitForState(source, ({ session }) => session.phase === 'replaced');
    expect(source.listTexts(conversationId)).toContain('Potassium 6.8');
  });
});

describe('the server', () => {
  async function createSessions() {
    const source = await registerApiAccount(server);
    const target = await createApiSession(server, source.phone);
    return {
      source,
      target,
      input: await createAcceptedTransfer(source, target),
    };
  }

  test('commits only with the identity key’s signature for that transfer and session', async () => {
    const { source, target, input } = await createSessions();
    for (const signature of [
      signTransferCommit(
        generateIdentity(source.userId),
        input.transferId,
        target.sessionToken,
      ),
      signTransferCommit(
        source,
        generateTransferInput().transferId,
        target.sessionToken,
      ),
      signTransferCommit(source, input.transferId, source.sessionToken),
    ]) {
      await expectRejection(
        target.callRoute('commitTransfer', { ...input, signature }),
        'invalid_signature',
      );
    }
    await expectRejection(
      target.callRoute('listContacts'),
      'registration_incomplete',
    );
  });

  test('gives a concurrent commit and abort one outcome, and one working session', async () => {
    for (let delayMs = 0; delayMs < 6; delayMs++) {
      const { source, target, input } = await createSessions();
      const signature = signTransferCommit(
        source,
        input.transferId,
        target.sessionToken,
      );
      const [{ state }, abortResult] = await Promise.all([
        sleep(delayMs).then(() =>
          target.callRoute('commitTransfer', { ...input, signature }),
        ),
        sleep(2).then(() => source.callRoute('abortTransfer', input)),
      ]);
      expect(abortResult.state).toBe(state);
      const results = await Promise.allSettled(
        [source, target].map(({ callRoute }) => callRoute('listContacts')),
      );
      expect(results.map(({ status }) => status === 'fulfilled')).toEqual([
        state === 'aborted',
        state === 'committed',
      ]);
    }
  });

  test('stores parts once, in order and within the limits', async () => {
    const { source, target, input } = await createSessions();
    const uploadPart = async (partIndex, body) =>
      (
        await fetchTransferPart(
          server.url,
          source,
          { ...input, partIndex },
          body,
        )
      ).json();
    const fileCount = (await readdir(server.mediaDirectory)).length;
    expect(await uploadPart(1, 'early')).toMatchObject({ partCount: 0 });
    expect(await uploadPart(0, 'first')).toMatchObject({ partCount: 1 });
    expect(await uploadPart(0, 'second')).toMatchObject({
      partCount: 1,
      uploadedByteCount: 5,
    });
    expect(
      await (await fetchTransferPart(server.url, target, input)).text(),
    ).toBe('first');
    expect(
      await uploadPart(1, 'x'.repeat(MAX_TRANSFER_PART_BYTES + 1)),
    ).toMatchObject({ error: { code: 'payload_too_large' } });
    await uploadPart(1, 'x'.repeat(QUOTA_BYTES / 2));
    expect(await uploadPart(2, 'x'.repeat(QUOTA_BYTES / 2))).toMatchObject({
      error: { code: 'quota_exceeded' },
    });
    await expectRejection(
      source.callRoute('createTransfer', {
        ...generateTransferInput(),
        expectedByteCount: QUOTA_BYTES + 1,
      }),
      'quota_exceeded',
    );
    await source.callRoute('abortTransfer', input);
    expect(await readdir(server.mediaDirectory)).toHaveLength(fileCount);
  });
});
