import {
  beginTransfer,
  transferAccount,
  waitForState,
} from '../../../dev/headless/deviceTransfer';
import { reapplyAuditLog } from '../../../server/src/restore/reapplyAuditLog';
import { createRouteCaller } from '../../support/apiAccount';
import { setUpRestorableServer } from '../restore/support';
import {
  expectAbort,
  expectCommit,
  pauseAtRequest,
  readSecret,
  setUpTransferTests,
} from './support';

const { server, createBackup, restoreBackup } = setUpRestorableServer();
const { createScenario, createTarget } = setUpTransferTests(() => server);

async function listTransferEvents() {
  const { rows } = await server.context.pool.query(`
    select event_id as "eventId", to_json(occurred_at) as "occurredAt", type, actor_id as "actorId",
      user_ids as "userIds", conversation_id as "conversationId", details
    from audit_events where type = 'transfer_device' order by id
  `);
  return rows;
}

test('reapplying the audit log repeats two transfers, and ends the earlier sessions', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const earlierSessions = await Promise.all(
    [source, target].map(device => readSecret(device, 'session')),
  );
  const backup = await createBackup();
  await transferAccount(source, target);
  const lastTarget = await createTarget(scenario.phone);
  await transferAccount(target, lastTarget);
  const events = await listTransferEvents();
  await restoreBackup(backup);
  expect(await reapplyAuditLog(server.context, events)).toMatchObject({
    appliedCount: 2,
  });

  await lastTarget.restartApp();
  await expectCommit({ ...scenario, target: lastTarget });
  for (const { sessionToken } of earlierSessions) {
    await expect(
      createRouteCaller(server.url, sessionToken)('getAccount'),
    ).rejects.toMatchObject({ code: 'session_replaced' });
  }
});

test('a target that holds the only copy keeps it until its lost commit is reapplied', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const backup = await createBackup();
  scenario.interceptRequest = async (name, sendRequest) => {
    const response = await sendRequest();
    return name === 'POST commit' ? new Promise(() => {}) : response;
  };
  await beginTransfer(source, target);
  await waitForState(source, ({ session }) => session.phase === 'signedOut');
  const events = await listTransferEvents();
  await restoreBackup(backup);

  scenario.interceptRequest = (_name, sendRequest) => sendRequest();
  await target.restartApp();
  await waitForState(
    target,
    ({ transfer }) => transfer.retryCause === 'server',
  );
  await reapplyAuditLog(server.context, events);
  await expectCommit(scenario);
});

test('a restore during a transfer aborts it on both devices', async () => {
  const scenario = await createScenario();
  const backup = await createBackup();
  const pause = pauseAtRequest(scenario, 'GET parts/3');
  await beginTransfer(scenario.source, scenario.target);
  const resumeDownload = await pause;
  await restoreBackup(backup);
  resumeDownload();
  expect(await expectAbort(scenario)).toEqual({
    source: 'ended',
    target: 'ended',
  });
});

test('a restore that loses the last parts aborts the transfer', async () => {
  const scenario = await createScenario();
  const { source, target } = scenario;
  const pause = pauseAtRequest(scenario, 'PUT parts/1');
  await beginTransfer(source, target);
  const resumeUpload = await pause;
  const backup = await createBackup();
  const commitPause = pauseAtRequest(scenario, 'POST commit');
  resumeUpload();
  const resumeCommit = await commitPause;
  await restoreBackup(backup);

  await waitForState(
    source,
    ({ transfer }) => transfer.step.kind === 'aborted',
  );
  resumeCommit();
  expect(await expectAbort(scenario)).toEqual({
    source: 'corrupted',
    target: 'ended',
  });
});
