import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { getFictionalPhone } from '../../dev/demo/fictionalPhone';
import { sendReply } from '../../dev/demo/sendReply';
import { queueCase } from '../../dev/headless/clinical';
import {
  createCommunity,
  joinCommunity,
  submitTeachingCase,
} from '../../dev/headless/communities';
import { createReportPdf, queueDocument } from '../../dev/headless/documents';
import type { HeadlessDevice } from '../../dev/headless/headlessDevice';
import { createEcgJpeg } from '../../dev/headless/photos';
import { createGroup, syncDevices } from '../../dev/headless/scenarios';
import { importRoster } from '../../server/src/operator/importRoster';
import { correctCase } from '../../src/services/features/cases/caseCorrections';
import { EMPTY_CASE_FORM } from '../../src/services/features/cases/caseForm';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { recordVoiceDraft } from '../support/createEveryContent';
import type { TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

type Devices = Readonly<Record<'alice' | 'bob' | 'carol', HeadlessDevice>>;

/** Bob is the admin. Carol has a gap, because she was removed and added again. */
async function createTeamWithGap({ bob, carol }: Devices) {
  const { composer, groups, teams } = bob.session;
  const teamId = await createGroup(bob, 'Cardiology', [carol]);
  await carol.waitForMessage(teamId, bob.queueText(teamId, 'Before the gap'));
  await groups.removeMembers(teamId, [carol.userId]);
  composer.sendAction(teamId, {
    kind: 'set_description',
    description: 'Day team',
  });
  await bob.sendText(teamId, 'In the gap');
  await groups.addMembers(teamId, [carol.userId]);
  await carol.waitUntil(
    ({ conversationSettings }) =>
      conversationSettings.getSettings(teamId).description,
  );
  await teams.setTeam(teamId, true);
  await carol.session.teams.setChoice(teamId, true);
  return teamId;
}

/** The text is long enough for the reaction to be stored as a patch. */
async function postPatchedMessage({ bob, carol }: Devices, teamId: string) {
  const targetMessageId = bob.queueText(teamId, 'Protocol'.padEnd(1024, '.'));
  await carol.waitForMessage(teamId, targetMessageId);
  carol.session.composer.sendAction(teamId, {
    kind: 'reaction',
    targetMessageId,
    emoji: '👍',
  });
}

async function postAttachments({ bob, carol }: Devices, teamId: string) {
  const timeline = getMainTimeline(teamId);
  await queueDocument(bob, timeline, await createReportPdf());
  await recordVoiceDraft(bob, timeline);
  await bob.session.voiceNotes.sendDraft(timeline);
  await syncDevices(teamId, [bob, carol]);
  for (const { messageId } of carol.listMessages(teamId).slice(-2)) {
    const ref = { conversationId: teamId, messageId, attachmentIndex: 0 };
    await carol.waitUntil(
      ({ attachments }) => attachments.getDownloadStatus(ref) === 'stored',
    );
  }
  await recordVoiceDraft(carol, timeline);
}

/** Bob corrects his case, and offers it and its open task to Carol. */
async function postPendingHandover({ bob, carol }: Devices, teamId: string) {
  const { handovers, tasks } = bob.session;
  const details = { ...EMPTY_CASE_FORM, title: 'Fast AF', tags: [] };
  const thread = await queueCase(bob, teamId, {
    ...details,
    patientReference: 'Bed 4',
  });
  await bob.syncConversation(teamId);
  const reply = await sendReply(carol, thread, 'Digoxin 500 mcg once');
  correctCase(bob.session, thread, { ...details, patientReference: 'Bed 7' });
  const completedTaskId = tasks.sendTask(thread, { text: 'ECG' });
  const openTaskId = tasks.sendTask(thread, {
    text: 'Digoxin level',
    assigneeId: bob.userId,
    dueAt: Date.now() + 6 * HOUR_MS,
  });
  carol.session.tasks.completeTask(
    await carol.waitForMessage(teamId, completedTaskId),
    'Rate 140',
  );
  await syncDevices(teamId, [bob, carol]);
  handovers.sendHandover({
    recipientId: carol.userId,
    note: 'Review at midnight',
    cases: [thread],
    tasks: [{ conversationId: teamId, messageId: openTaskId }],
  });
  await syncDevices(teamId, [bob, carol]);
  await carol.session.forwarder.forwardMessage(
    reply,
    getMainTimeline(NOTES_CONVERSATION_ID),
    'patient',
  );
}

async function createCommunityWithLibrary({ bob, carol }: Devices) {
  const communityId = await createCommunity(bob, { name: 'ECG club' });
  await joinCommunity(bob, communityId, [carol]);
  const { photo } = await bob.session.media.renderDraft(
    await createEcgJpeg({ width: 40, height: 12 }),
  );
  const thread = await queueCase(bob, communityId, { title: 'Brugada' }, [
    photo,
  ]);
  await sendReply(bob, thread, {
    kind: 'conclusion',
    text: 'Refer for an ICD',
  });
  await submitTeachingCase(bob, thread);
  await syncDevices(communityId, [bob, carol]);
  return communityId;
}

/** Carol gets the badge from the roster, goes on call and chooses German. */
async function writeAccountState({ context }: TestServer, { carol }: Devices) {
  const row = {
    rowNumber: 2,
    phone: getFictionalPhone(3),
    fullName: 'Carol Weiß',
    profession: 'doctor',
  } as const;
  await importRoster(context, [row], false, () => {});
  await carol.session.profiles.setAvailability({
    status: 'on_call',
    endsAt: Date.now() + DAY_MS,
    onCall: { role: 'Registrar', bleep: '1234', acceptsVerified: true },
  });
  carol.session.preferences.updatePreferences({ language: 'de' });
  await waitUntil(
    async () =>
      (await context.pool.query("select from users where language = 'de'"))
        .rowCount === 1,
  );
}

/** What release 2.0.0 stores and 1.0.0 did not. Alice gets no conversation, so `storedData.test.ts` fits every release. */
export async function createRelease2Data(server: TestServer, devices: Devices) {
  const teamId = await createTeamWithGap(devices);
  await postPatchedMessage(devices, teamId);
  await postAttachments(devices, teamId);
  await postPendingHandover(devices, teamId);
  const communityId = await createCommunityWithLibrary(devices);
  const { code } = await devices.bob.session.groupCodes.createCode({
    conversationIds: [teamId],
    lifetimeMs: 30 * DAY_MS,
    maxUseCount: 20,
    placementEndsAt: null,
  });
  await devices.alice.session.groupCodes.redeemCode(code);
  await writeAccountState(server, devices);
  return { teamId, communityId };
}
