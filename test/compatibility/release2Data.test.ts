// A failure here means that an update would lose users' data. Add a migration; do not change the fixture.
import { HOUR_MS } from '@wardline/protocol';
import { REPORT_TEXT } from '../../dev/headless/documents';
import { syncDevices, waitForEpochKey } from '../../dev/headless/scenarios';
import { getStaffRecords } from '../../server/src/operator/staffRecords';
import { getCaseOwnerId } from '../../src/services/features/cases/caseOwner';
import { listPartRefs } from '../../src/services/messaging/attachments/attachmentRef';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { inspectImage } from '../support/photoFixtures';
import { listFixtureVersions } from './fixtureFiles';
import { findMessage, openFixture } from './openFixture';

const versions = listFixtureVersions().filter(version => version !== '1.0.0');

async function readAttachmentText(device, { conversationId, messageId }) {
  const { attachments, attachmentFiles } = device.session;
  const ref = { conversationId, messageId, attachmentIndex: 0 };
  await device.waitUntil(() => attachments.getDownloadStatus(ref) === 'stored');
  const [partRef] = listPartRefs(ref, attachments.getAttachment(ref));
  const bytes = await attachmentFiles.readPlaintext(partRef, 'full');
  return Buffer.from(bytes).toString('latin1');
}

describe.each(versions)(
  'data added since 1.0.0, saved by release %s',
  version => {
    const resources = new AsyncDisposableStack();
    let alice, bob, carol, server, fixture, teamId, communityId, caseRef;

    const findLastOfKind = (device, kind) =>
      device
        .listMessages(teamId)
        .findLast(({ content }) => content.kind === kind);

    beforeAll(async () => {
      const opened = await openFixture(version, resources);
      ({ server, fixture } = opened);
      ({ teamId, communityId } = fixture);
      alice = await opened.startOfflineDevice(fixture.snapshots.alice);
      bob = await opened.startOfflineDevice(fixture.snapshots.bob);
      carol = await opened.startOfflineDevice(fixture.snapshots.carol);
      caseRef = {
        conversationId: teamId,
        caseId: findLastOfKind(carol, 'case').messageId,
      };
    });
    afterEach(() => {
      for (const device of [alice, bob, carol]) {
        expect(device.platform.crashReporter.caughtErrors).toEqual([]);
      }
    });
    afterAll(() => resources.disposeAsync());

    // These run first, so that a sync cannot repair a record that failed to open.
    describe('offline', () => {
      test('a patch in a content store is applied', () => {
        expect(fixture.snapshots.carol).toContainEqual(
          expect.objectContaining({
            area: expect.stringMatching(/^store:content-/),
            key: expect.stringMatching(/^entry:.*#0$/),
          }),
        );
        expect(
          findMessage(carol, teamId, 'Protocol'.padEnd(1024, '.')).reactions,
        ).toMatchObject({ [carol.userId]: { emoji: '👍' } });
      });

      test('only the message before the gap is out of date, and the settings are confirmed', () => {
        const { conversationSettings, gaps } = carol.session;
        expect(
          carol
            .listMessages(teamId)
            .filter(entry => gaps.isEntryOutOfDate(entry)),
        ).toMatchObject([{ content: { text: 'Before the gap' } }]);
        expect(gaps.isStateOutOfDate(getMainTimeline(teamId))).toBe(false);
        expect(conversationSettings.getSettings(teamId).description).toBe(
          'Day team',
        );
      });

      test('the document and the voice note decrypt', async () => {
        const document = findLastOfKind(carol, 'document');
        expect(document.content.fileName).toBe('report.pdf');
        expect(await readAttachmentText(carol, document)).toContain(
          REPORT_TEXT,
        );
        const voiceNote = findLastOfKind(carol, 'voice');
        expect(voiceNote.content.recordings).toMatchObject([
          { durationMs: 7000 },
        ]);
        expect(await readAttachmentText(carol, voiceNote)).toContain(
          'synthetic recording',
        );
      });

      test('the corrected case has both revisions, and a forward names it', () => {
        expect(findLastOfKind(carol, 'case')).toMatchObject({
          content: { details: { patientReference: 'Bed 7' } },
          edit: {
            earlierRevisions: [{ details: { patientReference: 'Bed 4' } }],
          },
        });
        expect(carol.listMessages(NOTES_CONVERSATION_ID)).toMatchObject([
          {
            content: { text: 'Digoxin 500 mcg once' },
            forwardedFrom: {
              caseName: { title: 'Fast AF', patientReference: 'Bed 7' },
            },
          },
        ]);
      });

      test('the tasks and the pending handover are listed', () => {
        const { handovers, tasks } = carol.session;
        const openTasks = tasks.listOpenTasks().map(ref => tasks.findTask(ref));
        expect(openTasks).toMatchObject([
          { content: { text: 'Digoxin level', assigneeId: bob.userId } },
        ]);
        expect(
          (openTasks[0].content.dueAt - Date.parse(fixture.savedAt)) / HOUR_MS,
        ).toBeCloseTo(6, 0);
        expect(
          findMessage(carol, teamId, 'ECG', caseRef.caseId).content,
        ).toMatchObject({
          status: 'completed',
          steps: [{ senderId: carol.userId, change: { note: 'Rate 140' } }],
        });
        expect(handovers.listPendingBatches()).toMatchObject([
          [{ senderId: bob.userId, content: { note: 'Review at midnight' } }],
        ]);
      });

      test('the group code, library index, policy and language are kept', () => {
        expect(bob.session.groupCodes.listCodes(teamId)).toMatchObject([
          { maxUseCount: 20 },
        ]);
        expect(
          carol.session.teachingLibrary.listEntries(communityId),
        ).toMatchObject([{ isAccepted: true }]);
        expect(carol.session.appStore.getState()).toMatchObject({
          policy: {
            operatorName: 'Northfield Trust',
            isExportAllowed: false,
            idleLockMinutes: 30,
          },
          preferences: { language: 'de' },
        });
      });

      test('the server has the roster entry, badge and language', async () => {
        const { database, pool } = server.context;
        expect(await getStaffRecords(database, carol.userId)).toMatchObject([
          { isOnRoster: true, isVerified: true },
        ]);
        const { rows } = await pool.query(
          "select id from users where language = 'de'",
        );
        expect(rows).toEqual([{ id: carol.userId }]);
      });
    });

    describe('online', () => {
      beforeAll(async () => {
        for (const device of [alice, bob, carol]) {
          device.setOnline(true);
          await device.waitUntil(({ socket }) => socket.isConnected());
        }
      });

      test('the server has the listing, team choice and on-call status', async () => {
        expect(
          await alice.session.communities.loadListing(communityId),
        ).toMatchObject({ name: 'ECG club', memberCount: 2 });
        expect(await carol.session.teams.getTeam(teamId)).toEqual({
          isTeam: true,
          isOptedIn: true,
        });
        const { profiles } = await bob.session.api.callRoute('queryProfiles', {
          userIds: [carol.userId],
        });
        expect(profiles).toMatchObject([
          { availability: { onCall: { role: 'Registrar', bleep: '1234' } } },
        ]);
      });

      test('the teaching case and its photo decrypt', async () => {
        const { teachingLibrary } = carol.session;
        const [{ entryId }] = teachingLibrary.listEntries(communityId);
        const cases = await teachingLibrary.loadCases(communityId, [entryId]);
        expect(cases[entryId]).toMatchObject({
          details: { title: 'Brugada' },
          conclusion: 'Refer for an ICD',
        });
        const jpeg = await teachingLibrary.loadPhoto(
          { conversationId: communityId, entryId },
          cases[entryId],
          0,
        );
        expect((await inspectImage(jpeg)).width).toBe(40);
      });

      test('accepting the handover moves the case and its task', async () => {
        const { handovers } = carol.session;
        handovers.closeHandover(handovers.listPendingBatches()[0], 'accepted');
        await syncDevices(teamId, [bob, carol]);
        expect(getCaseOwnerId(bob.session, caseRef)).toBe(carol.userId);
        expect(
          findMessage(bob, teamId, 'Digoxin level', caseRef.caseId).content,
        ).toMatchObject({ assigneeId: carol.userId });
      });

      test('the voice draft can be sent', async () => {
        await carol.session.voiceNotes.sendDraft(getMainTimeline(teamId));
        await syncDevices(teamId, [bob, carol]);
        const voiceNote = findLastOfKind(bob, 'voice');
        expect(voiceNote.senderId).toBe(carol.userId);
        expect(await readAttachmentText(bob, voiceNote)).toContain(
          'synthetic recording',
        );
      });

      test('the pending join request verifies under the stored code, and can be approved', async () => {
        const { joinRequests } = bob.session;
        const request = await bob.waitUntil(
          () => joinRequests.listRequests()[0],
        );
        expect(request).toMatchObject({
          userId: alice.userId,
          status: 'verified',
        });
        await joinRequests.approveRequests([request]);
        await waitForEpochKey(teamId, [alice]);
        const messageId = alice.queueText(teamId, 'Hello');
        expect(
          (await carol.waitForMessage(teamId, messageId)).content.text,
        ).toBe('Hello');
      });
    });
  },
);
