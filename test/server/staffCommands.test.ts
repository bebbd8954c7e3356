import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { connectAccounts, registerApiAccount } from '../support/apiAccount';
import { createProductionDeployment } from '../support/productionDeployment';
import { RawConversation } from '../support/rawConversation';
import { expectRejection } from './accounts/support';

const STAFF_ROWS = Array.from(
  { length: 500 },
  (_, index) => `${7700900000 + index},Nurse ${index},Nurse,`,
);
let deployment;
let server;

beforeAll(async () => {
  deployment = await createProductionDeployment({
    REGISTRATION_POLICY: 'roster',
  });
  server = await deployment.startServer();
});
afterAll(() => deployment.close());

/** Returns stdout, or the exit status and stderr. */
async function runAdmin(...commandArguments) {
  const { exitCode, stdout, stderr } =
    await deployment.runAdmin(commandArguments);
  return exitCode === 0 ? stdout : `exitCode=${exitCode} ${stderr}`;
}

async function importRows(rows, ...options) {
  await writeFile(
    join(deployment.directory, 'staff.csv'),
    ['phone,name,profession,end_date', ...rows].join('\r\n'),
  );
  return runAdmin('import-roster', 'staff.csv', '--country', 'gb', ...options);
}

const listRecords = async (...options) =>
  JSON.parse(await runAdmin('list', ...options));

const registerNurse = (index, fullName = `Nurse ${index}`) =>
  registerApiAccount(server, {
    phone: `+44${7700900000 + index}`,
    fullName,
    profession: 'nurse',
  });

test('import-roster is atomic and repeatable, and admits only its rows', async () => {
  expect(await importRows([...STAFF_ROWS, '4.477E+11,Al,nurse,'])).toMatch(
    /^exitCode=1 row 502: phone="4.477E\+11"/,
  );
  expect(await importRows(STAFF_ROWS, '--dry-run')).toContain(
    'row 2: change=add phone="+447700900000" name="Nurse 0" profession="nurse"\n',
  );
  expect(await importRows(STAFF_ROWS)).toContain('addedCount=500');
  expect(await importRows(STAFF_ROWS)).toContain('unchangedCount=500');

  const { userId } = await registerNurse(499);
  await expectRejection(registerNurse(500), 'registration_blocked');
  expect(
    await listRecords('--verified', 'yes', '--search', 'NURSE 49'),
  ).toMatchObject([{ userId, status: 'active', isOnRoster: true }]);
});

test('list writes a name that looks like a formula as text', async () => {
  await importRows(['7700900600,Nurse 600,nurse,']);
  await registerNurse(600, '=SUM(1,"2")');
  expect(
    await runAdmin('list', '--status', 'active', '--format', 'csv'),
  ).toContain(`,"'+447700900600","'=SUM(1,""2"")",nurse,,active,false,true,`);
});

test('offboard is recorded with its operator, and a stale list does not readmit the leaver', async () => {
  const rows = ['7700900700,Nurse 700,nurse,', '7700900701,Nurse 701,nurse,'];
  await importRows(rows);
  const [leaver, colleague] = [
    await registerNurse(700),
    await registerNurse(701),
  ];
  await connectAccounts(leaver, colleague);
  const { conversationId } = await RawConversation.create('group', leaver, [
    colleague,
  ]);
  const exportText = await runAdmin('export-account', leaver.phone);
  expect(JSON.parse(exportText)).toMatchObject({
    account: { fullName: 'Nurse 700' },
    connections: [{ requesterId: colleague.userId }],
    memberships: [{ conversationId }],
  });
  expect(exportText).not.toMatch(/Nurse 701|7700900701/);

  expect(await runAdmin('offboard', leaver.phone)).toMatch(
    /^exitCode=2 .*--yes.*Nurse 700/,
  );
  expect(
    await runAdmin('offboard', leaver.phone, '--yes', '--dry-run'),
  ).toMatch(/^exitCode=2 .*unknown option/);
  await runAdmin(
    'offboard',
    leaver.phone,
    '--yes',
    '--operator',
    'J Smith',
    '--reason',
    'HR-42',
  );
  await expectRejection(leaver.callRoute('getAccount'), 'session_revoked');
  const { account, auditEvents } = JSON.parse(
    await runAdmin('export-account', leaver.phone),
  );
  expect(account).toMatchObject({
    status: 'offboarded',
    fullName: 'Nurse 700',
  });
  expect(auditEvents).toContainEqual(
    expect.objectContaining({
      type: 'offboard_account',
      operator: 'J Smith',
      reason: 'HR-42',
    }),
  );

  expect(await importRows(rows)).toContain('Skipped row 2');
  await expectRejection(registerNurse(700), 'registration_blocked');
  await importRows(rows, '--readmit');
  const successor = await registerNurse(700);
  expect(await runAdmin('offboard', leaver.userId, '--yes')).toContain(
    'Already offboarded',
  );
  await runAdmin('delete', leaver.userId, '--yes');
  expect(await listRecords('--search', leaver.phone)).toMatchObject([
    {
      userId: successor.userId,
      status: 'active',
      isOnRoster: true,
      isVerified: false,
    },
  ]);
});

test('a past end date offboards an account only with --yes', async () => {
  await importRows(['7700900800,Nurse 800,nurse,9999-12-31']);
  const account = await registerNurse(800);
  const rows = ['7700900800,Nurse 800,nurse,2020-01-31'];
  expect(await importRows(rows)).toMatch(/^exitCode=2 .*--yes: rows=2/);
  await account.callRoute('getAccount');
  expect(await importRows(rows, '--yes')).toContain('offboardedCount=1');
  await expectRejection(account.callRoute('getAccount'), 'session_revoked');
  expect(await importRows(rows)).toContain('endedCount=1');
});
