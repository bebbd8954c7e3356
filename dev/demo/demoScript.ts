import { HOUR_MS } from '@wardline/protocol';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import type { HeadlessDevice } from '../headless/headlessDevice';
import { connectDevices } from '../headless/scenarios';
import type { DemoDevices } from './clinicians';
import { createEcgCommunity } from './ecgCommunity';
import { sendReply } from './sendReply';
import { createWardGroup } from './wardGroup';

async function createDirectConversation(
  inviter: HeadlessDevice,
  invitee: HeadlessDevice,
) {
  return getMainTimeline(await connectDevices(inviter, invitee));
}

async function createCardiologyConversation({ amara, tomas }: DemoDevices) {
  const conversation = await createDirectConversation(amara, tomas);
  await sendReply(
    amara,
    conversation,
    'Morning Tomás. Have you a minute for bed 12 on AMU?',
  );
  const question = await sendReply(
    amara,
    conversation,
    '68, new AF at 130 since 06:00. BP 118/74, no chest pain. Echo before or after rate control?',
  );
  await sendReply(
    tomas,
    conversation,
    'Of course. Any signs of failure or sepsis?',
  );
  await sendReply(
    amara,
    conversation,
    'Chest is clear and he is afebrile. Electrolytes and TFTs are on their way.',
  );
  await sendReply(
    tomas,
    conversation,
    'Rate control first. I will bring the scanner up after clinic.',
    {
      quote: { messageId: question.messageId, revision: 0 },
    },
  );
  await sendReply(amara, conversation, 'Thank you 🙏');
  await sendReply(tomas, conversation, 'Call me sooner if his pressure drops.');
}

async function createWardConversation({ amara, priya }: DemoDevices) {
  const conversation = await createDirectConversation(amara, priya);
  await sendReply(
    amara,
    conversation,
    'Bed 4 can go home once physio have seen her.',
  );
  await sendReply(
    priya,
    conversation,
    'Physio are happy. Transport is booked for 15:00.',
  );
  await sendReply(
    priya,
    conversation,
    'Could you sign the discharge letter before then?',
  );
}

async function createPharmacyConversation({ amara, yusuf }: DemoDevices) {
  const conversation = await createDirectConversation(amara, yusuf);
  await sendReply(
    yusuf,
    conversation,
    'The gentamicin level for bed 9 is high. Please hold tonight’s dose.',
  );
  await sendReply(
    amara,
    conversation,
    'Held, and I have asked for a repeat level at 08:00.',
  );
}

async function createDermatologyConversation({ amara, mei }: DemoDevices) {
  const conversation = await createDirectConversation(amara, mei);
  await sendReply(
    mei,
    conversation,
    'How is the forearm you asked about on Monday?',
  );
  await sendReply(
    amara,
    conversation,
    'Much better. The redness is well inside the line now.',
  );
}

async function createTelemetryConversation({ tomas, priya }: DemoDevices) {
  const conversation = await createDirectConversation(tomas, priya);
  await sendReply(
    tomas,
    conversation,
    'Is there a monitored bed free this afternoon?',
  );
  await sendReply(
    priya,
    conversation,
    'Bed 4 from 15:30. Shall I keep it for you?',
  );
}

/**
 * Fills newly registered demo accounts. Every patient is fictional. Later conversations appear higher in the
 * conversation list.
 */
export async function runDemoScript(devices: DemoDevices) {
  const { amara, tomas, mei, callum } = devices;
  await createEcgCommunity(devices);
  await createDermatologyConversation(devices);
  await createPharmacyConversation(devices);
  await createWardConversation(devices);
  await createTelemetryConversation(devices);
  await createCardiologyConversation(devices);
  await createWardGroup(devices);
  await callum.session.contacts.requestConnection(amara.userId);
  const nextHourMs = new Date(
    amara.session.serverClock.getEstimateMs(),
  ).setMinutes(60, 0, 0);
  await amara.session.profiles.setAvailability({
    status: 'on_call',
    endsAt: nextHourMs + 12 * HOUR_MS,
  });
  await tomas.session.profiles.setAvailability({
    status: 'busy',
    endsAt: nextHourMs + 4 * HOUR_MS,
    coverUserId: amara.userId,
  });
  await mei.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: nextHourMs + 72 * HOUR_MS,
  });
}
