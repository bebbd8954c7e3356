import type { ReactionEmoji } from '@wardline/protocol';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import type { MessageRef } from '../../src/services/messaging/model/types';
import { queueCase } from '../headless/clinical';
import type { HeadlessDevice } from '../headless/headlessDevice';
import { createGroup, syncDevices } from '../headless/scenarios';
import { addCaseTasks } from './addCaseTasks';
import type { DemoDevices } from './clinicians';
import { createEcgPhoto, ECG_LABEL_COVERS } from './ecgPhoto';
import { sendReply } from './sendReply';
import * as openCaseSteps from './openCaseSteps';

function sendReaction(
  device: HeadlessDevice,
  { conversationId, messageId }: MessageRef,
  emoji: ReactionEmoji,
) {
  device.session.composer.sendAction(conversationId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji,
  });
}

async function postResolvedCase(
  { amara, yusuf }: DemoDevices,
  groupId: string,
) {
  const thread = await queueCase(amara, groupId, {
    title: 'Cellulitis with penicillin allergy',
    patientReference: 'Bed 6',
    question: 'Which oral antibiotic should she go home on?',
    situation:
      '57, cellulitis of the left shin. Afebrile and systemically well.',
    background:
      'Anaphylaxis to amoxicillin. Takes simvastatin. Normal renal function.',
    tags: ['antibiotics', 'allergy'],
  });
  await amara.syncConversation(groupId);
  const advice = await sendReply(
    yusuf,
    thread,
    'Avoid clarithromycin with her simvastatin. Doxycycline is the better choice.',
  );
  sendReaction(amara, advice, '🙏');
  await sendReply(amara, thread, {
    kind: 'conclusion',
    text: 'Doxycycline 200 mg today, then 100 mg daily, 7 days in total. Margin marked. Review in 48 hours.',
  });
}

async function postOpenCase(devices: DemoDevices, groupId: string) {
  const { amara, tomas, priya } = devices;
  const { photo } = await amara.session.media.renderDraft(
    await createEcgPhoto(),
    ECG_LABEL_COVERS,
  );
  const thread = await queueCase(
    amara,
    groupId,
    {
      title: 'Syncope on exertion with a murmur',
      patientReference: 'Bed 8',
      question: 'She is keen to go home. Can the echo wait for clinic?',
      situation:
        '79, collapsed while climbing stairs. Quick recovery, no injury.',
      background:
        'Hypertension, on amlodipine. Breathless on hills for three months.',
      assessment:
        'Ejection systolic murmur radiating to the carotids. Sinus rhythm with LVH. BP 132/84, no postural drop. Troponin normal.',
      recommendation:
        'I would keep her on telemetry until severe aortic stenosis is excluded.',
      tags: ['cardiology', 'syncope'],
    },
    [photo],
  );
  await amara.syncConversation(groupId);
  await sendReply(
    priya,
    thread,
    'No pauses or arrhythmia on the monitor so far.',
  );
  for (const runStep of Object.values(openCaseSteps)) {
    await runStep(devices, thread);
  }
  await sendReply(
    tomas,
    thread,
    'Exertional syncope with that murmur needs an echo before she leaves. No GTN in the meantime.',
  );
  await addCaseTasks(devices, thread);
}

async function postWardMessages(
  { amara, priya, yusuf }: DemoDevices,
  groupId: string,
) {
  const conversation = getMainTimeline(groupId);
  const formatDoseAdvice = (doseMg: number) =>
    `Bed 3’s creatinine clearance is 24 ml/min. Prophylactic enoxaparin should be ${doseMg} mg daily.`;
  const advice = await sendReply(yusuf, conversation, formatDoseAdvice(40));
  await amara.waitForMessage(groupId, advice.messageId);
  amara.readTimeline(groupId);
  yusuf.session.composer.sendAction(groupId, {
    kind: 'edit',
    targetMessageId: advice.messageId,
    text: formatDoseAdvice(20),
  });
  await yusuf.syncConversation(groupId);
  sendReaction(priya, advice, '✅');
  await sendReply(
    priya,
    conversation,
    '@Amara Okafor bed 2’s daughter would like an update when you’re free.',
    { mentionedUserIds: [amara.userId] },
  );
  const alert = await sendReply(
    priya,
    conversation,
    'Bed 15: potassium 6.7, not haemolysed. ECG running now. Please come and review.',
    { isUrgent: true },
  );
  yusuf.session.urgency.acknowledgeMessage(
    await yusuf.waitForMessage(groupId, alert.messageId),
  );
}

export async function createWardGroup(devices: DemoDevices) {
  const { amara, tomas, priya, yusuf } = devices;
  const groupId = await createGroup(amara, 'Acute Medical Unit', [
    tomas,
    priya,
    yusuf,
  ]);
  const rota = await sendReply(
    amara,
    getMainTimeline(groupId),
    'Board round 08:30, handover 20:00. The medical registrar is on bleep 417.',
  );
  amara.session.composer.sendAction(groupId, {
    kind: 'pin',
    messageId: rota.messageId,
    isPinned: true,
  });
  [tomas, priya].forEach(device => sendReaction(device, rota, '👍'));
  await postResolvedCase(devices, groupId);
  await postOpenCase(devices, groupId);
  await postWardMessages(devices, groupId);
  await syncDevices(groupId, [amara, tomas, priya, yusuf]);
}
