import { HOUR_MS } from '@wardline/protocol';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import type { HeadlessDevice } from '../headless/headlessDevice';
import { connectDevices } from '../headless/scenarios';
import type { DemoDevices } from './clinicians';
import { sendReply } from './sendReply';
import { createWardGroup } from './wardGroup';

async function createDirectChat(
  inviter: HeadlessDevice,
  invitee: HeadlessDevice,
) {
  return getMainTimeline(await connectDevices(inviter, invitee));
}

async function createCardiologyChat({ amara, tomas }: DemoDevices) {
  const chat = await createDirectChat(amara, tomas);
  await sendReply(
    amara,
    chat,
    'Morning Tomás. Have you a minute for bed 12 on AMU?',
  );
  const question = await sendReply(
    amara,
    chat,
    '68, new AF at 130 since 06:00. BP 118/74, no chest pain. Echo before or after rate control?',
  );
  await sendReply(tomas, chat, 'Of course. Any signs of failure or sepsis?');
  await sendReply(
    amara,
    chat,
    'Chest is clear and he is afebrile. Electrolytes and TFTs are on their way.',
  );
  await sendReply(
    tomas,
    chat,
    'Rate control first. I will bring the scanner up after clinic.',
    {
      quote: { messageId: question.messageId, revision: 0 },
    },
  );
  await sendReply(amara, chat, 'Thank you 🙏');
  await sendReply(tomas, chat, 'Call me sooner if his pressure drops.');
}

async function createWardChat({ amara, priya }: DemoDevices) {
  const chat = await createDirectChat(amara, priya);
  await sendReply(amara, chat, 'Bed 4 can go home once physio have seen her.');
  await sendReply(
    priya,
    chat,
    'Physio are happy. Transport is booked for 15:00.',
  );
  await sendReply(
    priya,
    chat,
    'Could you sign the discharge letter before then?',
  );
}

async function createPharmacyChat({ amara, yusuf }: DemoDevices) {
  const chat = await createDirectChat(amara, yusuf);
  await sendReply(
    yusuf,
    chat,
    'The gentamicin level for bed 9 is high. Please hold tonight’s dose.',
  );
  await sendReply(
    amara,
    chat,
    'Held, and I have asked for a repeat level at 08:00.',
  );
}

async function createDermatologyChat({ amara, mei }: DemoDevices) {
  const chat = await createDirectChat(amara, mei);
  await sendReply(mei, chat, 'How is the forearm you asked about on Monday?');
  await sendReply(
    amara,
    chat,
    'Much better. The redness is well inside the line now.',
  );
}

async function createTelemetryChat({ tomas, priya }: DemoDevices) {
  const chat = await createDirectChat(tomas, priya);
  await sendReply(tomas, chat, 'Is there a monitored bed free this afternoon?');
  await sendReply(priya, chat, 'Bed 4 from 15:30. Shall I keep it for you?');
}

/** Fills newly registered demo accounts. Every patient is fictional. Later chats appear higher in the chat list. */
export async function runDemoScript(devices: DemoDevices) {
  const { amara, tomas, mei, callum } = devices;
  await createDermatologyChat(devices);
  await createPharmacyChat(devices);
  await createWardChat(devices);
  await createTelemetryChat(devices);
  await createCardiologyChat(devices);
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
