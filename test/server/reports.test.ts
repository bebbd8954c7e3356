import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { registerApiAccount } from '../support/apiAccount';
import { createProductionDeployment } from '../support/productionDeployment';
import { createRawCommunity, RAW_LISTING } from '../support/rawCommunity';
import { expectRejection } from './accounts/support';

let deployment;
let server;

beforeAll(async () => {
  deployment = await createProductionDeployment();
  server = await deployment.startServer();
});
afterAll(() => deployment.close());

/** Returns stdout, or the exit status and stderr. */
async function runAdmin(...commandArguments) {
  const { exitCode, stdout, stderr } =
    await deployment.runAdmin(commandArguments);
  return exitCode === 0 ? stdout : `exitCode=${exitCode} ${stderr}`;
}

const listReports = async () => JSON.parse(await runAdmin('list-reports'));
const registerAccounts = () =>
  Promise.all(
    ['Reporter', 'Impostor'].map(fullName =>
      registerApiAccount(server, { fullName, isListed: true }),
    ),
  );

test('the operator reads a report with the text that was reported, and unlists the community across a restore', async () => {
  const [reporter, admin] = await registerAccounts();
  const { conversationId } = await createRawCommunity(admin);
  const report = {
    subjectKind: 'community',
    subjectId: conversationId,
    reason: 'spam',
    comment: 'Sells "cures"',
  };
  await reporter.callRoute('createReport', report);
  await reporter.callRoute('createReport', report);
  const saveListing = () =>
    admin.callRoute('setListing', {
      ...RAW_LISTING,
      conversationId,
      name: 'Renamed',
    });
  await saveListing();
  expect(await listReports()).toMatchObject([
    {
      ...report,
      reporterId: reporter.userId,
      subject: { name: RAW_LISTING.name, adminIds: [admin.userId] },
    },
  ]);

  const searchListings = async () =>
    (await reporter.callRoute('searchCommunities', { query: '' })).listings;
  expect(await runAdmin('unlist', conversationId.toUpperCase())).toContain(
    'Unlisted',
  );
  expect(await listReports()).toEqual([]);
  expect(await searchListings()).toEqual([]);
  await expectRejection(saveListing(), 'invalid_state');
  await expectRejection(
    reporter.callRoute('requestCommunityAdmission', { conversationId }),
    'not_found',
  );
  expect(await admin.callRoute('getListing', { conversationId })).toMatchObject(
    {
      listing: { isUnlistedByOperator: true },
    },
  );

  const database = new Client(deployment.databaseUrl);
  await database.connect();
  await runAdmin('export-audit', 'audit.jsonl');
  await database
    .query(
      "delete from unlisted_subjects; delete from audit_events where type = 'unlist_subject'",
    )
    .finally(() => database.end());
  expect(await searchListings()).toHaveLength(1);
  await runAdmin('reapply-audit', 'audit.jsonl');
  expect(await searchListings()).toEqual([]);
  await runAdmin('relist', conversationId);
  expect(await searchListings()).toHaveLength(1);
});

test('an unlisted profile stays out of the directory until relist', async () => {
  const [reporter, subject] = await registerAccounts();
  const searchDirectory = async () =>
    (await reporter.callRoute('searchDirectory', { query: subject.phone }))
      .profiles;
  const listProfile = () =>
    subject.callRoute('updateProfile', {
      fullName: 'Impostor',
      profession: 'doctor',
      isListed: true,
    });
  await reporter.callRoute('createReport', {
    subjectKind: 'profile',
    subjectId: subject.userId,
    reason: 'impersonation',
  });
  expect(await runAdmin('dismiss-reports', subject.userId)).toContain(
    'Dismissed',
  );
  expect(await searchDirectory()).toHaveLength(1);

  await runAdmin('unlist', subject.phone);
  await expectRejection(listProfile(), 'invalid_state');
  expect(await searchDirectory()).toEqual([]);
  await runAdmin('relist', subject.userId);
  await listProfile();
  expect(await searchDirectory()).toHaveLength(1);
  expect(await runAdmin('unlist', randomUUID())).toMatch(
    /^exitCode=1 no community or account/,
  );
});
