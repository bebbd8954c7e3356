import { setImmediate as flushTasks } from 'node:timers/promises';
import { sendReply } from '../../dev/demo/sendReply';
import { queueCase } from '../../dev/headless/clinical';
import { createReportPdf, queueDocument } from '../../dev/headless/documents';
import type { HeadlessDevice } from '../../dev/headless/headlessDevice';
import { sendPhotos, waitForPhoto } from '../../dev/headless/photos';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../dev/headless/scenarios';
import { toggleVote } from '../../src/services/features/polls/polls';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import type { TimelineRef } from '../../src/services/messaging/model/types';

interface People {
  readonly owner: HeadlessDevice;
  readonly colleague: HeadlessDevice;
  readonly blocked: HeadlessDevice;
}

export async function recordVoiceDraft(
  device: HeadlessDevice,
  timeline: TimelineRef,
) {
  const outcome = device.session.voiceNotes.recordDraft(timeline);
  await flushTasks();
  device.platform.audioRecorder.getHandlers()?.onProgress(7000, -10);
  await device.session.voiceNotes.stopRecording('stopped');
  await outcome;
}

/** Gives `owner` every kind of message, and every kind of data that only its device has. */
export async function createEveryContent(
  { owner, colleague, blocked }: People,
  documentByteCount = 0,
) {
  const directId = await connectDevices(owner, colleague);
  const groupId = await createGroup(owner, 'Ward 7', [colleague]);
  const direct = getMainTimeline(directId);
  const group = getMainTimeline(groupId);
  const { session } = owner;

  const photo = await sendPhotos(colleague, directId, {
    caption: 'ECG, bed 4',
  });
  await waitForPhoto(owner, photo);
  const pdf = await createReportPdf({ paddingByteCount: documentByteCount });
  const document = await queueDocument(owner, direct, pdf);
  await owner.waitForMessage(directId, document.messageId);
  await recordVoiceDraft(owner, direct);
  await session.voiceNotes.sendDraft(direct);

  const dose = await sendReply(colleague, group, 'Enoxaparin 40 mg');
  const targetMessageId = dose.messageId;
  colleague.session.composer.sendAction(groupId, {
    kind: 'edit',
    targetMessageId,
    text: 'Enoxaparin 20 mg',
  });
  await syncDevices(groupId, [owner, colleague]);
  session.composer.sendAction(groupId, {
    kind: 'reaction',
    targetMessageId,
    emoji: '✅',
  });
  session.composer.sendAction(groupId, {
    kind: 'pin',
    messageId: targetMessageId,
    isPinned: true,
  });
  const thread = await queueCase(owner, groupId, {
    title: 'Syncope',
    patientReference: 'Bed 8',
  });
  const poll = await sendReply(owner, thread, {
    kind: 'poll',
    question: 'Where to scan?',
    options: ['Inpatient', 'Clinic'],
    isMultipleChoice: false,
  });
  await sendReply(colleague, thread, 'Echo before discharge');
  toggleVote(colleague.session, poll, 0);
  await sendReply(
    owner,
    await queueCase(owner, groupId, { title: 'Swollen calf' }),
    { kind: 'conclusion', text: 'DVT confirmed' },
  );
  session.tasks.sendTask(group, {
    text: 'Repeat the troponin',
    assigneeId: owner.userId,
  });
  await syncDevices(groupId, [owner, colleague]);
  session.handovers.sendHandover({
    recipientId: colleague.userId,
    cases: [thread],
    tasks: [],
  });
  await owner.sendText(NOTES_CONVERSATION_ID, 'Chase the cultures');

  await connectDevices(blocked, owner);
  await session.contacts.setBlocked(blocked.userId, true);
  session.pinnedKeys.setCheckedKey(
    colleague.userId,
    colleague.session.identity.identityPublicKey,
  );
  session.drafts.updateDraft(group, { text: 'Bed 2 needs' });
  await recordVoiceDraft(owner, getMainTimeline(NOTES_CONVERSATION_ID));
  session.chatList.setFlag(directId, 'pinned', true);
  session.preferences.updatePreferences({ arePreviewsEnabled: true });
  await syncDevices(directId, [owner, colleague]);
  await syncDevices(groupId, [owner, colleague]);
  return { directId, groupId };
}
