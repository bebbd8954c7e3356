import { HOUR_MS } from '@wardline/protocol';
import type { SendOptions } from '../../src/services/messaging/composer';
import type { HeadlessDevice } from '../headless/headlessDevice';
import { connectDevices } from '../headless/scenarios';
import type { DemoClinicianId } from './clinicians';

export type DemoDevices = Readonly<Record<DemoClinicianId, HeadlessDevice>>;

/** Reads the chat and then sends, as a person does. */
async function sendReply(
  device: HeadlessDevice,
  conversationId: string,
  text: string,
  options?: SendOptions,
) {
  await device.syncConversation(conversationId);
  device.readTimeline(conversationId);
  return device.sendText(conversationId, text, options);
}

async function createCardiologyChat({ amara, tomas }: DemoDevices) {
  const chatId = await connectDevices(amara, tomas);
  await sendReply(
    amara,
    chatId,
    'Morning Tomás. Have you a minute for bed 12 on AMU?',
  );
  const question = await sendReply(
    amara,
    chatId,
    '68, new AF at 130 since 06:00. BP 118/74, no chest pain. Echo before or after rate control?',
  );
  await sendReply(tomas, chatId, 'Of course. Any signs of failure or sepsis?');
  await sendReply(
    amara,
    chatId,
    'Chest is clear and he is afebrile. Electrolytes and TFTs are on their way.',
  );
  await sendReply(
    tomas,
    chatId,
    'Rate control first. I will bring the scanner up after clinic.',
    {
      quote: { messageId: question.messageId, revision: 0 },
    },
  );
  await sendReply(amara, chatId, 'Thank you 🙏');
  await sendReply(tomas, chatId, 'Call me sooner if his pressure drops.');
}

async function createWardChat({ amara, priya }: DemoDevices) {
  const chatId = await connectDevices(amara, priya);
  await sendReply(
    amara,
    chatId,
    'Bed 4 can go home once physio have seen her.',
  );
  await sendReply(
    priya,
    chatId,
    'Physio are happy. Transport is booked for 15:00.',
  );
  await sendReply(
    priya,
    chatId,
    'Could you sign the discharge letter before then?',
  );
}

async function createPharmacyChat({ amara, yusuf }: DemoDevices) {
  const chatId = await connectDevices(amara, yusuf);
  await sendReply(
    yusuf,
    chatId,
    'The gentamicin level for bed 9 is high. Please hold tonight’s dose.',
  );
  await sendReply(
    amara,
    chatId,
    'Held, and I have asked for a repeat level at 08:00.',
  );
}

async function createDermatologyChat({ amara, mei }: DemoDevices) {
  const chatId = await connectDevices(amara, mei);
  await sendReply(mei, chatId, 'How is the forearm you asked about on Monday?');
  await sendReply(
    amara,
    chatId,
    'Much better. The redness is well inside the line now.',
  );
}

async function createTelemetryChat({ tomas, priya }: DemoDevices) {
  const chatId = await connectDevices(tomas, priya);
  await sendReply(
    tomas,
    chatId,
    'Is there a monitored bed free this afternoon?',
  );
  await sendReply(priya, chatId, 'Bed 4 from 15:30. Shall I keep it for you?');
}

/** Fills newly registered demo accounts. Every patient is fictional. Later chats appear higher in the chat list. */
export async function runDemoScript(devices: DemoDevices) {
  const { amara, tomas, callum } = devices;
  await createDermatologyChat(devices);
  await createPharmacyChat(devices);
  await createWardChat(devices);
  await createTelemetryChat(devices);
  await createCardiologyChat(devices);
  await callum.session.contacts.requestConnection(amara.userId);
  await tomas.session.profiles.setAvailability({
    status: 'on_call',
    endsAt: Date.now() + 12 * HOUR_MS,
  });
}
